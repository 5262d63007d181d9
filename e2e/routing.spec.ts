import { groupChatApi } from '@safety/domain/alerts/group-api';

import { serveOnLoopback } from '../server/src/alerts/__tests__/support/loopback';
import { switchLanguage } from './support/app-storage';
import { expect, test } from './support/fixtures';
import { showScreen } from './support/screens';

test('an admin changes who is told, and the drill shows it', async ({ open, plant }) => {
  const page = await open(plant.admin, '/admin/routing');
  await page.getByTestId('rule-hazard_reported').click();
  await expect(page.getByTestId('tell-head-sms')).toBeDisabled();
  await page.getByTestId('tell-onDuty-sms').click();
  await showScreen(page, 'rule');
  await page.getByTestId('form-submit').click();
  await expect(page.getByTestId('rule-hazard_reported')).toContainText('on duty (App, SMS)');
  await showScreen(page, 'routing');

  await page.goto('/admin/drill');
  await page.getByTestId('field-area-id').click();
  await page.getByRole('option', { name: plant.area.name }).click();
  const general = page.getByTestId('drill-hazard_reported');
  await expect(general).toContainText('Whoever is on duty: nobody');
  await expect(general.getByTestId('drill-person').first()).toContainText(
    /Hugh Head.*Cannot be reached by SMS or WeChat/,
  );
  await showScreen(page, 'drill');

  await page.goto('/admin/chain');
  await page.getByTestId('department-chain').click();
  await page.getByRole('option', { name: 'Workshop' }).click();
  await expect(page.getByText('This chain is for Workshop')).toBeVisible();

  await page.goto('/settings');
  await page.getByTestId('quiet-hours').click();
  await page.getByTestId('field-enabled').click();
  await showScreen(page, 'quiet-hours');
  await page.getByTestId('form-submit').click();
  await expect(page.getByTestId('quiet-hours')).toContainText('22:00 – 07:00');
});

test('an admin adds a group chat, and its test post arrives', async ({ open, plant }) => {
  const posts = [];
  const group = await serveOnLoopback((_, body) => {
    posts.push(JSON.parse(body).text.content);
    return { body: '{"errcode":0}' };
  });
  try {
    const grant = { params: { id: plant.orgId }, body: { hosts: ['127.0.0.1'] } };
    await plant.admin.call(groupChatApi.setHosts, grant);
    const page = await open(plant.admin, '/admin/group-chats');
    await page.getByTestId('add').click();
    await page.getByTestId('field-name').fill('Safety group');
    await page.getByTestId('field-url').fill(`${group.url}/hook`);
    await showScreen(page, 'group-chat');
    await page.getByTestId('form-submit').click();
    await page.getByTestId('test-post').click();
    await expect(page.getByTestId('group-chat')).toContainText('Last posted');
    expect(posts).toEqual(['Test message · Riverside Works']);
    await switchLanguage(page, 'zh');
    await expect(page.getByTestId('group-chat')).toContainText('全单位');
    await showScreen(page, 'group-chats');
  } finally {
    await group.close();
  }
});
