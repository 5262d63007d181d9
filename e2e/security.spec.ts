import type { Page } from '@playwright/test';
import { accountApi } from '@safety/domain/accounts/api';
import { MINUTE } from '@safety/domain/common/time';
import { peopleApi } from '@safety/domain/organisations/people-api';

import { authenticatorCode } from '../server/src/accounts/__tests__/support';
import { apiClient } from '../server/src/client/api-client';
import { expect, test } from './support/fixtures';
import { showScreen } from './support/screens';

async function submitSheet(page: Page, password: string, code?: string) {
  await page.getByTestId('field-current-password').fill(password);
  if (code) await page.getByTestId('field-code').fill(code);
  await page.getByTestId('form-submit').click();
}

test('two-step sign-in is turned on, asked for at sign-in, and turned off', async ({
  open,
  plant,
  server,
  passTime,
}) => {
  const { phone, password } = plant.worker;
  const page = await open(plant.worker, '/settings');
  await page.getByRole('button', { name: /Two-step sign-in.*Off/ }).click();
  const key = await page.getByTestId('authenticator-key').innerText();
  // The next step's code, which stays good for a whole minute however slow the machine is.
  async function freshCode() {
    await passTime(MINUTE);
    return authenticatorCode(key, server.clock.now() + MINUTE / 2);
  }
  await showScreen(page, 'two-step-on');
  await submitSheet(page, password, await freshCode());
  await expect(page.getByTestId('two-step')).toContainText('On');

  const other = await open(null, '/settings', { locale: 'zh-CN' });
  const code = other.getByLabel('6 位动态码');
  await other.getByTestId('sign-in-login').fill(phone);
  await other.getByTestId('sign-in-password').fill(password);
  await expect(code).toBeHidden();
  await other.getByTestId('sign-in-submit').click();
  await expect(code).toBeFocused();
  await showScreen(other, 'two-step-sign-in-zh');
  await code.fill('12345');
  await code.press('Enter');
  await expect(other.getByText('动态码不正确')).toBeVisible();
  await code.fill(await freshCode());
  await other.getByTestId('sign-in-submit').click();

  await other.getByRole('button', { name: /两步验证.*已开启/ }).click();
  await showScreen(other, 'two-step-off-zh');
  await submitSheet(other, password, await freshCode());
  await expect(other.getByTestId('two-step')).toContainText('未开启');
  await expect(page.getByText('Your sign-in has ended.')).toBeVisible();
  await server.anonymous.call(accountApi.signIn, { body: { login: phone, password } });
});

test('a person sees where they are signed in, and signs out one device, then the rest', async ({
  open,
  plant,
  server,
}) => {
  const { phone: login, password } = plant.worker;
  const signIn = { body: { login, password }, headers: { 'user-agent': 'okhttp/4.12.0' } };
  const lost = apiClient(server.url, await server.anonymous.call(accountApi.signIn, signIn));
  const statuses = () =>
    Promise.all([lost, plant.worker].map(async (each) => (await each.send(accountApi.me)).status));
  const page = await open(plant.worker, '/settings');
  const cards = page.getByTestId('sign-in-card').filter({ visible: true });
  await page.getByTestId('sign-ins').click();
  await expect(cards).toHaveCount(3);
  await showScreen(page, 'sign-ins');

  await page.getByRole('button', { name: 'Sign out Android' }).click();
  await submitSheet(page, 'wrong horse');
  await expect(page.getByText('The current password is wrong.')).toBeVisible();
  await showScreen(page, 'sign-ins-end');
  await submitSheet(page, password);
  await expect(page.getByTestId('end-sign-in-sheet')).toHaveCount(0);
  await expect(cards).toHaveCount(2);
  expect(await statuses()).toEqual([401, 200]);

  await page.getByTestId('end-other-sign-ins').click();
  await submitSheet(page, password);
  await expect(cards).toHaveText([/This device/]);
  expect(await statuses()).toEqual([401, 401]);
});

test('an admin signs out a lost phone, which then keeps none of the records', async ({
  open,
  plant,
}) => {
  const { title } = await plant.hazard();
  const lost = await open(plant.worker, '/hazards');
  const stored = () => lost.evaluate(() => Object.values(localStorage).join());
  await expect.poll(stored).toContain(title);

  const admin = await open(plant.admin, `/admin/people/${plant.worker.id}`);
  await admin.getByTestId('sign-out-member').click();
  await showScreen(admin, 'sign-out-member');
  await admin.getByTestId('confirm-yes').click();
  await expect(lost.getByText('Your sign-in has ended.')).toBeVisible();
  await expect.poll(stored).not.toContain(title);
});

test('a common password is refused on joining, and the code still works', async ({
  open,
  plant,
}) => {
  const body = { name: 'Nia', phone: '13900000009', roles: ['worker' as const] };
  const { inviteCode } = await plant.admin.call(peopleApi.invite, { body });
  const page = await open(null, `/join?code=${inviteCode}`);
  await page.getByLabel('New password').fill('Password123');
  await page.getByTestId('join-submit').click();
  await expect(page.getByText('This is too easy to guess.')).toBeVisible();
  await page.getByLabel('New password').fill('battery staple');
  await page.getByTestId('join-submit').click();
  await expect(page.getByText('No tasks yet', { exact: true })).toBeVisible();
});

test("people's markup shows as text, and the app asks nothing of any other host", async ({
  open,
  plant,
  server,
}) => {
  const markup = '<img id=planted src=/x>{{name}} $t(common:save)';
  const { id } = await plant.hazard('closed', { title: markup, description: markup });
  const params = { id: plant.worker.id };
  await plant.admin.call(peopleApi.update, { params, body: { name: markup } });
  const page = await open(plant.admin, '/api/health');
  const origins = new Set<string>();
  page.context().on('request', (request) => origins.add(new URL(request.url()).origin));

  for (const path of [`/hazards/${id}`, '/audit', `/admin/people/${params.id}`]) {
    await page.goto(path);
    await expect(page.getByText(markup).filter({ visible: true }).first()).toBeVisible();
    await expect(page.locator('#planted')).toHaveCount(0);
  }
  await page.getByTestId('sign-out-member').click();
  await expect(page.getByText(`Sign ${markup} out of every device?`)).toBeVisible();
  expect([...origins]).toEqual([server.url]);
});
