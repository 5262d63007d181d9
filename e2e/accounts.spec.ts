import type { Page } from '@playwright/test';
import { accountApi } from '@safety/domain/accounts/api';
import { HOUR } from '@safety/domain/common/time';
import { peopleApi } from '@safety/domain/organisations/people-api';

import { createOrganisation } from '../server/src/__tests__/support/plant';
import { expect, test } from './support/fixtures';
import { showScreen } from './support/screens';

async function signIn(page: Page, login: string, password: string) {
  await page.getByTestId('sign-in-login').fill(login);
  await page.getByTestId('sign-in-password').fill(password);
  await page.getByTestId('sign-in-submit').click();
}

const expectTasks = (page: Page) => expect(page.getByText('No tasks yet')).toBeVisible();
const back = (page: Page) => page.getByTestId('back').filter({ visible: true }).click();

/** A second organisation that has invited `phone`. */
async function invitedElsewhere(server, phone: string) {
  const admin = await createOrganisation(server, { name: 'Hillside Depot' });
  const body = { name: 'Wen at the depot', phone, roles: ['safety_officer' as const] };
  return (await admin.call(peopleApi.invite, { body })).inviteCode;
}

test('check 1: the admin adds a department and a worker, who joins and sees no tasks', async ({
  open,
  server,
}) => {
  const admin = await open(null, (await server.setupLink())!);
  await admin.getByLabel('Organisation name').fill('Riverside Works');
  await admin.getByLabel('Your name').fill('Ada Admin');
  await admin.getByLabel('New password').fill('correct horse');
  await admin.getByLabel('Your phone').fill('12');
  await admin.getByTestId('setup-submit').click();
  await expect(admin.getByLabel('Your phone')).toHaveAttribute('aria-invalid', 'true');
  await showScreen(admin, 'setup');
  await admin.getByLabel('Your phone').fill('139 0000 0001');
  await admin.getByTestId('setup-submit').click();

  await expect(admin.getByText('Start here')).toBeVisible();
  await showScreen(admin, 'admin');
  await admin.getByTestId('admin-departments').click();
  await expect(admin.getByText('No departments yet')).toBeVisible();
  await admin.getByTestId('add').click();
  await admin.getByTestId('field-name').fill('Welding shop');
  await admin.getByTestId('form-submit').click();
  await expect(admin.getByRole('button', { name: /Welding shop/ })).toBeVisible();
  await back(admin);

  await admin.getByTestId('admin-people').click();
  await admin.getByRole('button', { name: 'Add person' }).click();
  await admin.getByTestId('field-name').fill('Wen Worker');
  await admin.getByTestId('field-phone').fill('13900000002');
  await admin.getByTestId('field-department-id').click();
  await admin.getByRole('option', { name: 'Welding shop' }).click();
  await showScreen(admin, 'person-new');
  await admin.getByTestId('form-submit').click();
  const code = await admin.getByTestId('invite-code').innerText();
  await showScreen(admin, 'invite-code');
  await admin.getByTestId('code-done').click();
  await expect(
    admin.getByRole('button', { name: /Wen Worker.*Welding shop.*Invited/ }),
  ).toBeVisible();

  const worker = await open(null);
  await worker.getByTestId('use-code').click();
  await worker.getByLabel('Invite or reset code').fill(code.toLowerCase());
  await worker.getByLabel('New password').fill('battery staple');
  await showScreen(worker, 'join');
  await worker.getByTestId('join-submit').click();
  await expect(worker.getByText('No tasks yet', { exact: true })).toBeVisible();
});

test('a wrong password is explained, and the link that was opened survives it', async ({
  open,
  plant,
}) => {
  const page = await open(null, '/settings');
  await signIn(page, plant.worker.phone, 'wrong horse');
  await expect(page.getByTestId('form-failure')).toHaveText(
    'The phone, e-mail or password is wrong.',
  );
  await showScreen(page, 'sign-in');
  await expect(page.getByTestId('sign-in-login')).toHaveValue(plant.worker.phone);
  await signIn(page, `+86 ${plant.worker.phone}`, plant.worker.password);
  await expect(page.getByTestId('settings-screen')).toBeVisible();
});

test('a changed password signs other devices out, and is the one that works', async ({
  open,
  plant,
}) => {
  const { phone, password } = plant.worker;
  const other = await open(plant.worker);
  await expectTasks(other);
  const page = await open(plant.worker, '/settings');
  await page.getByTestId('change-password').click();
  await page.getByLabel('Current password').fill('wrong horse');
  await page.getByLabel('New password').fill('battery staple');
  await page.getByTestId('form-submit').click();
  await expect(page.getByText('The current password is wrong.')).toBeVisible();
  await showScreen(page, 'password');
  await page.getByLabel('Current password').fill(password);
  await page.getByTestId('form-submit').click();
  await expect(page.getByTestId('toast')).toHaveText('Password changed');

  await other.reload();
  await expect(other.getByText('Your sign-in has ended.')).toBeVisible();
  await signIn(other, phone, 'battery staple');
  await expectTasks(other);
});

test('an existing account signs in to join a second organisation, then picks between them', async ({
  open,
  plant,
  server,
}) => {
  const { phone, password } = plant.worker;
  const code = await invitedElsewhere(server, phone);
  const page = await open(null, `/join?code=${code}`);
  await page.getByLabel('New password').fill('battery staple');
  await page.getByTestId('join-submit').click();
  await expect(page.getByText('You already have an account.')).toBeVisible();
  await signIn(page, phone, password);
  await expectTasks(page);

  await page.goto('/settings');
  await expect(page.getByTestId('settings-organisation')).toContainText('Hillside Depot');
  await page.getByTestId('sign-out').click();
  await signIn(page, phone, password);
  await expect(page.getByRole('radio')).toHaveCount(2);
  await showScreen(page, 'organisations');
  await page.getByRole('radio', { name: /Riverside Works/ }).click();
  await expectTasks(page);
  await page.goto('/settings');
  await expect(page.getByTestId('settings-organisation')).toContainText('Riverside Works');
});

test('someone signed in joins by code, and keeps no cache of the first organisation', async ({
  open,
  plant,
  server,
}) => {
  const code = await invitedElsewhere(server, plant.worker.phone);
  const page = await open(plant.worker, '/settings');
  await page.getByTestId('settings-organisation').click();
  await page.getByTestId('join-another').click();
  await page.getByLabel('Invite code').fill(code);
  await page.getByTestId('join-confirm').click();
  await expectTasks(page);
  const stored = () => page.evaluate(() => Object.keys(localStorage).join());
  await expect.poll(stored).toContain('queries|');
  expect(await stored()).not.toContain(plant.orgId);
});

test('two tabs outlive their token together, and sign out together', async ({
  open,
  plant,
  passTime,
}) => {
  const first = await open(plant.admin, '/admin/departments');
  const second = await first.context().newPage();
  await second.goto('/admin/departments');
  await expect(second.getByText('Head: Hugh Head')).toBeVisible();
  await passTime(3 * HOUR);
  await Promise.all([first, second].map((tab) => tab.goto('/admin/people')));
  for (const tab of [first, second]) await expect(tab.getByText('Bo Bystander')).toBeVisible();

  await first.goto('/settings');
  await first.getByTestId('sign-out').click();
  await expect(second.getByTestId('sign-in-screen')).toBeVisible();
});

test('what was loaded is still there when the server cannot be reached', async ({
  open,
  plant,
}) => {
  const page = await open(plant.admin, '/admin/people');
  await expect
    .poll(() => page.evaluate(() => Object.values(localStorage).join()))
    .toContain('Bo Bystander');
  await page.route('**/api/**', (route) => route.abort());
  await page.reload();
  await expect(page.getByTestId('stale-banner').filter({ visible: true })).toBeVisible();
  await expect(page.getByText('Bo Bystander')).toBeVisible();
});

test('the chosen language stays, and alerts follow it', async ({ open, plant }) => {
  const language = async () => (await plant.worker.call(accountApi.me)).language;
  const page = await open(plant.worker, '/settings');
  await expect.poll(language).toBe('en');
  await page.getByTestId('language').click();
  await page.getByTestId('language-zh').click();
  await expect.poll(language).toBe('zh');
  await page.reload();
  await expect(page.getByTestId('sign-out')).toHaveText('退出登录');
  await showScreen(page, 'settings-zh');
});
