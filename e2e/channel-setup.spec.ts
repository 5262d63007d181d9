import { KEY, startHttpGateway } from '../server/src/alerts/__tests__/support/http-gateway';
import { startOfficialAccount } from '../server/src/alerts/__tests__/support/official-account';
import { expect, test as base } from './support/fixtures';
import { showScreen } from './support/screens';

const test = base.extend({
  serverOptions: ({}, provide) => provide({ env: { PUBLIC_URL: 'https://safety.example.com' } }),
});

test('the operator tries an SMS gateway, saves it, and never sees its key again', async ({
  open,
  plant,
}) => {
  const gateway = await startHttpGateway();
  const page = await open(plant.admin, '/operator');
  await page.getByTestId('set-up-sms').click();
  await page.getByTestId('field-url').fill(gateway.settings.url);
  await page.getByTestId('field-secret').fill(KEY);
  await showScreen(page, 'sms-setup');
  await page.getByTestId('field-signature').fill('江畔');
  await expect(page.getByTestId('sms-template')).toContainText('【江畔】安全提醒：{headline}');

  gateway.answer = () => ({ body: '{"code":3,"msg":"no balance"}' });
  await page.getByTestId('field-phone').fill('13800138000');
  await page.getByTestId('run-test').click();
  await expect(page.getByTestId('step-answer')).toContainText('no balance');
  await expect(page.getByTestId('step-verdict')).toContainText('Failed');
  await page.getByTestId('step-verdict').scrollIntoViewIfNeeded();
  await showScreen(page, 'sms-setup-test');

  gateway.reset();
  await page.getByTestId('form-submit').click();
  await expect(page.getByTestId('set-up-sms')).toHaveText(/Connected/);
  await plant.hazard();
  await expect.poll(() => gateway.requests).toHaveLength(1);
  await page.getByTestId('set-up-sms').click();
  await expect(page.getByTestId('field-url')).toHaveValue(gateway.settings.url);
  await expect(page.getByTestId('field-secret')).toHaveValue('');
  await page.getByTestId('disconnect').click();
  await page.getByTestId('confirm-yes').click();
  await expect(page.getByTestId('set-up-sms')).toContainText('Not connected');
  await gateway.close();
});

test('the operator picks a WeChat template and fills its keys', async ({ open, plant }) => {
  const wechat = await startOfficialAccount();
  const { apiUrl, appId, appSecret, callbackToken, aesKey } = wechat.settings;
  const page = await open(plant.admin, '/operator', { locale: 'zh-CN' });
  await page.getByTestId('set-up-wechat').click();
  const typed = {
    'api-url': apiUrl,
    'app-id': appId,
    'app-secret': appSecret,
    'callback-token': callbackToken,
    'aes-key': aesKey,
  };
  for (const [name, value] of Object.entries(typed))
    await page.getByTestId(`field-${name}`).fill(value);
  await page.getByTestId('list-templates').click();
  await page.getByTestId('field-template-id').click();
  await page.getByText('隐患整改通知').click();

  await page.getByTestId('field-fields-0-facts').click();
  await page.getByRole('checkbox', { name: '标题' }).click();
  await page.keyboard.press('Escape');
  await page.getByTestId('field-fields-1-words').fill('编号');
  await page.getByTestId('field-fields-2-words').fill('厂区');
  await expect(page.getByText('character_string2 只能填写')).toBeVisible();
  await showScreen(page, 'wechat-setup');
  await page.getByTestId('field-fields-1-words').fill('EHS');
  await page.getByTestId('field-fields-4-words').fill('安全隐患');
  await page.getByTestId('run-test').click();
  await expect(page.getByTestId('step-mapping')).toContainText('通过');
  await page.getByTestId('form-submit').click();
  await expect(page.getByTestId('set-up-wechat')).toContainText('已接入');

  await page.goto('/settings');
  await page.getByTestId('wechat-binding').click();
  await expect(
    page.getByTestId('wechat-sheet').locator('img[src^="data:image/png"]'),
  ).toBeVisible();
  await showScreen(page, 'wechat-code-image');
  await wechat.close();
});
