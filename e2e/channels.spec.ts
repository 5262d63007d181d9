import { startOfficialAccount } from '../server/src/alerts/__tests__/support/official-account';
import { startSmsReceiver } from '../server/src/alerts/__tests__/support/sms-receiver';
import { expect, test } from './support/fixtures';
import { showScreen } from './support/screens';

const connected = test.extend<{
  sms: Awaited<ReturnType<typeof startSmsReceiver>>;
  wechat: Awaited<ReturnType<typeof startOfficialAccount>>;
}>({
  sms: async ({}, provide) => {
    const sms = await startSmsReceiver();
    await provide(sms);
    await sms.close();
  },
  wechat: async ({}, provide) => {
    const wechat = await startOfficialAccount();
    await provide(wechat);
    await wechat.close();
  },
  serverOptions: ({ sms, wechat }, provide) => provide({ env: { ...sms.env, ...wechat.env } }),
});

test('with no gateway an admin is warned, and messages show as recorded only', async ({
  open,
  plant,
}) => {
  await plant.hazard();
  const page = await open(plant.admin, '/', { locale: 'zh-CN' });
  const warning = page.getByTestId('channel-warning');
  await expect(warning).toContainText('短信、微信提醒尚未接入');
  await showScreen(page, 'channel-warning');
  await warning.getByRole('button', { name: '查看' }).click();
  await expect(page.getByTestId('outgoing-message')).toContainText('仅记录，未发送');
  await expect(page.getByTestId('channel-status')).toHaveText(['未接入', '未接入']);
  await showScreen(page, 'channels-off');

  await page.goBack();
  await page.getByTestId('dismiss-channel-warning').click();
  await expect(warning).toBeHidden();
  await Promise.all([page.waitForResponse('**/api/channels'), page.reload()]);
  await expect(page.getByTestId('screen-title')).toBeVisible();
  await expect(warning).toBeHidden();
});

connected(
  'an admin links WeChat, resends a failure, sends a test and unlinks',
  async ({ open, plant, server, sms, wechat }) => {
    sms.answer = () => ({ status: 422 });
    await plant.hazard();
    await server.sweep();
    sms.answer = () => ({});

    const page = await open(plant.admin, '/settings');
    await page.getByTestId('wechat-binding').click();
    await expect(page.getByRole('img', { name: /links your WeChat/ })).toBeVisible();
    await showScreen(page, 'wechat-code');
    await wechat.scan(server, 'openid-admin');
    await expect(page.getByTestId('wechat-sheet')).toBeHidden();
    await expect(page.getByTestId('wechat-binding')).toContainText('Linked');

    await page.goto('/');
    await expect(page.getByTestId('channel-warning')).toContainText('Alerts are failing: SMS');
    await page.getByTestId('channel-warning').getByRole('button', { name: 'View' }).click();
    const messages = page.getByTestId('outgoing-message');
    await page.getByTestId('messages-failing').click();
    await expect(messages).toContainText('The gateway refused this message');
    await showScreen(page, 'channels-failing');
    await page.getByTestId('resend').click();
    await expect(page.getByText('No failures')).toBeVisible();

    await page.getByTestId('messages-recent').click();
    await page.getByTestId('channel-wechat').getByTestId('send-test').click();
    await expect.poll(() => [sms.messages.length, wechat.messages.length]).toEqual([1, 1]);
    await server.sweep();
    await wechat.receipt(server, wechat.messages[0]);
    await expect(messages.filter({ hasText: 'Ada Admin · WeChat' })).toContainText('Delivered');
    await expect(page.getByTestId('channel-status')).toHaveText(['Working', 'Working']);
    await showScreen(page, 'channels-working');

    await page.goto('/settings');
    await page.getByTestId('wechat-binding').click();
    await page.getByTestId('confirm-yes').click();
    await expect(page.getByTestId('wechat-binding')).toContainText('Not linked');
  },
);
