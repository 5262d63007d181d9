import { accountApi } from '@safety/domain/accounts/api';
import { emergencyApi } from '@safety/domain/emergency/api';
import { hazardApi } from '@safety/domain/hazards/api';
import { peopleApi } from '@safety/domain/organisations/people-api';

import { createAgency } from '../server/src/organisations/__tests__/agency-support';
import { expect, test } from './support/fixtures';
import { showScreen } from './support/screens';

test('an admin follows a set-up step to the emergency page, which a worker reads offline', async ({
  open,
  plant,
}) => {
  const page = await open(plant.admin, '/tasks');
  await expect(page.getByTestId('setup-steps')).toContainText(
    'escalation, first round, who to call',
  );
  await showScreen(page, 'setup-steps');
  await page.getByTestId('open-steps').click();
  await page.getByTestId('step-emergency').click();
  await page.getByTestId('add-contact').click();
  await page.getByLabel('Name or post').fill('Gatehouse');
  await page.getByLabel('Phone').fill('ask Wang');
  await page.getByTestId('field-plan').fill('Meet at the south gate.');
  await page.getByTestId('form-submit').click();
  await expect(page.getByText('Give a number that can be dialled')).toBeVisible();
  await showScreen(page, 'emergency-editor');
  await page.getByLabel('Phone').fill('8001');
  await page.getByTestId('form-submit').click();
  await expect(page.getByTestId('setup-steps')).not.toContainText('who to call');
  await page.getByTestId('open-steps').click();
  await page.getByTestId('hide-steps').click();
  await expect(page.getByTestId('setup-steps')).toBeHidden();

  const worker = await open(plant.worker, '/tasks', { locale: 'zh-CN' });
  await worker.waitForFunction(() => JSON.stringify(localStorage).includes('south gate'));
  await worker.route('**/api/**', (route) => route.abort());
  await worker.goto('/emergency');
  await expect(worker.getByTestId('emergency-contact')).toContainText('8001');
  await expect(worker.getByText('Meet at the south gate.')).toBeVisible();
  await showScreen(worker, 'emergency-zh');
});

test('an admin hands over a leaver’s work, invites an inspector, prints codes and founds a body', async ({
  open,
  plant,
  server,
}) => {
  const { id } = await plant.hazard('assigned');
  const page = await open(plant.admin, `/admin/people/${plant.rectifier.id}`);
  await page.getByTestId('deactivate').click();
  await expect(page.getByTestId('holdings')).toContainText('Open hazards1');
  await page.getByTestId('field-successor-id').click();
  await expect(page.getByRole('radio', { name: /Bo Bystander/ })).toBeVisible();
  await expect(page.getByRole('radio', { name: /Quinn Author/ })).toBeHidden();
  await page.getByRole('radio', { name: /Bo Bystander/ }).click();
  await showScreen(page, 'handover');
  await page.getByTestId('handover-sheet').getByTestId('form-submit').click();
  await page.getByTestId('reactivate').click();
  await expect(page.getByTestId('deactivate')).toBeVisible();
  const hazard = await plant.admin.call(hazardApi.get, { params: { id } });
  expect(hazard.assigneeId).toBe(plant.bystander.id);

  await page.goto('/admin');
  await page.getByTestId('admin-agency').click();
  await page.getByTestId('field-login').fill((await createAgency(server)).phone);
  await page.getByTestId('field-last-day').fill('2027-06-30');
  await showScreen(page, 'agency');
  await page.getByTestId('form-submit').click();
  await expect(page.getByText('From Safe Hands, through 2027-06-30')).toBeVisible();
  await page.getByTestId('code-done').click();

  await page.getByTestId('admin-codes').click();
  await page.getByTestId('print-codes').click();
  const download = page.waitForEvent('download');
  await page.getByTestId('confirm-yes').click();
  expect((await download).suggestedFilename()).toBe('Print invite codes.pdf');
  await expect(page.getByText('New codes in the file: 1.')).toBeVisible();

  await page.goto('/settings');
  await page.getByTestId('settings-operator').click();
  await page.getByTestId('add').click();
  await page.getByTestId('field-name').fill('Township');
  await page.getByTestId('field-type-government').click();
  await page.getByTestId('field-admin-name').fill('Gao');
  await page.getByTestId('field-admin-phone').fill('13900000077');
  await page.getByTestId('form-submit').click();
  await expect(page.getByTestId('invite-code')).toHaveText(/^\w{4}-\w{4}$/);
  await page.getByTestId('sheet-close').last().click();
  await expect(page.getByTestId('organisation').filter({ hasText: 'Township' })).toBeVisible();
  await showScreen(page, 'operator');
});

test("a stale form keeps what was typed, and does not undo another admin's change", async ({
  open,
  plant,
}) => {
  const { admin } = plant;
  const params = { id: (await plant.add('Dee Deputy', ['admin', 'worker'])).id };
  const page = await open(admin, `/admin/people/${params.id}`);
  const save = () => page.getByTestId('form-submit').click();
  await page.getByTestId('field-name').fill('Dee Renamed');
  await page.getByRole('checkbox', { name: /^Leader/ }).click();
  await admin.call(peopleApi.update, { params, body: { roles: ['worker'] } });
  await save();
  await expect(page.getByTestId('form-notice')).toContainText('their changes and yours');
  await expect(page.getByRole('checkbox', { name: /^Admin/ })).not.toBeChecked();
  await showScreen(page, 'stale-form');
  await save();
  await expect
    .poll(() => admin.call(peopleApi.get, { params }))
    .toMatchObject({ name: 'Dee Renamed', roles: ['worker', 'leader'] });

  const other = await open(admin, '/admin/emergency');
  await other.getByTestId('field-plan').fill('Meet at the south gate.');
  const contacts = [{ name: 'Gatehouse', phone: '8001' }];
  await admin.call(emergencyApi.set, { body: { contacts, plan: 'Meet at the north gate.' } });
  await other.getByTestId('form-submit').click();
  await expect(other.getByText('Someone else changed this too')).toBeVisible();
  await expect(other.getByLabel('Name or post')).toHaveValue('Gatehouse');
  await other.getByTestId('form-submit').click();
  await expect
    .poll(() => admin.call(emergencyApi.get))
    .toMatchObject({ contacts, plan: 'Meet at the south gate.' });
});

test('the operator confirms a new number, and hands the role over in order to leave', async ({
  open,
  plant,
}) => {
  const founder = plant.admin;
  const heir = await plant.add('Hal Heir', ['admin']);
  const page = await open(heir, `/admin/people/${founder.id}`);
  await page.getByTestId('field-phone').fill('13900000007');
  await page.getByTestId('form-submit').click();
  await expect(page.getByTestId('toast')).toContainText('Saved for alerts only');
  await page.goto(`/admin/people/${founder.id}`);
  await expect(page.getByTestId('sign-in-differs')).toBeVisible();
  await showScreen(page, 'sign-in-differs');
  await page.getByTestId('deactivate').click();
  await expect(page.getByTestId('handover-sheet')).toContainText('must first hand that over');

  const own = await open(founder, '/settings');
  await own.getByTestId('new-login').click();
  await own.getByTestId('field-current-password').fill(founder.password);
  await showScreen(own, 'new-login');
  await own.getByTestId('form-submit').click();
  await expect(own.getByTestId('new-login')).toBeHidden();
  expect((await founder.call(accountApi.me)).phone).toBe('+8613900000007');

  await own.getByText('All organisations').click();
  await own.getByTestId('hand-over').click();
  await own.getByTestId('field-login').fill(heir.phone);
  await own.getByTestId('field-current-password').fill(founder.password);
  await showScreen(own, 'hand-over');
  await own.getByTestId('form-submit').click();
  await expect(own.getByTestId('operator-screen')).toBeHidden();
  await expect(own.getByText('All organisations')).toBeHidden();
  expect((await heir.call(accountApi.me)).isOperator).toBe(true);
});
