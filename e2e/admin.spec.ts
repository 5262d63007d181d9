import { organisationApi } from '@safety/domain/organisations/api';
import { peopleApi } from '@safety/domain/organisations/people-api';

import { createTemplate } from '../server/src/inspections/__tests__/support';
import { expect, test } from './support/fixtures';
import { showScreen } from './support/screens';

test('a department is moved and given a head found by search', async ({ open, plant }) => {
  const page = await open(plant.admin, '/admin/departments');
  await page.getByRole('button', { name: /^Warehouse/ }).click();
  await expect(page.getByTestId('field-head-user-id')).toHaveText('Otto Keeper');
  await showScreen(page, 'department');
  await page.getByTestId('field-parent-id').click();
  await expect(page.getByRole('option')).toHaveText(['None', 'Workshop']);
  await page.getByRole('option', { name: 'Workshop' }).click();
  await page.getByTestId('field-head-user-id').click();
  await showScreen(page, 'person-picker');
  await page.getByTestId('person-search').fill('ray');
  await expect(page.getByRole('radio')).toHaveCount(1);
  await page.getByRole('radio', { name: /Ray Rectifier/ }).click();
  await page.getByTestId('form-submit').click();
  await expect(page.getByText('Workshop · Head: Ray Rectifier')).toBeVisible();
});

test('an area is refused a taken name, then added, archived and restored, but kept while in use', async ({
  open,
  plant,
}) => {
  const page = await open(plant.admin, '/admin/areas');
  await page.getByTestId('add').click();
  await page.getByTestId('field-name').fill('Workshop');
  await page.getByTestId('form-submit').click();
  await expect(page.getByText('This is required')).toBeVisible();
  await page.getByTestId('field-department-id').click();
  await page.getByRole('option', { name: 'Workshop' }).click();
  await page.getByTestId('form-submit').click();
  await expect(page.getByText('“Workshop” already exists.')).toBeVisible();
  await page.getByTestId('field-name').fill('Paint booth');
  await page.getByTestId('form-submit').click();

  const row = page.getByRole('button', { name: /Paint booth/ });
  const archived = page.getByRole('heading', { name: 'Archived' });
  await row.click();
  await page.getByTestId('archive').click();
  await page.getByTestId('confirm-yes').click();
  await expect(archived).toBeVisible();
  await showScreen(page, 'areas');
  await row.click();
  await page.getByTestId('restore').click();
  await expect(archived).toBeHidden();

  await createTemplate(plant);
  await page.getByRole('button', { name: /^Workshop/ }).click();
  await page.getByTestId('archive').click();
  await page.getByTestId('confirm-yes').click();
  await expect(page.getByTestId('form-notice')).toContainText('templates: Fire round.');
  await showScreen(page, 'area-in-use');
});

test('a save whose answers were lost is stored once', async ({ open, plant }) => {
  const page = await open(plant.admin, '/admin/job-types');
  await page.route('**/api/job-types', async (route) => {
    await route.fetch();
    await route.abort();
  });
  await page.getByTestId('add').click();
  await page.getByTestId('field-name').fill('Welder');
  await page.getByTestId('form-submit').click();
  await expect(page.getByTestId('sheet')).toContainText('cannot be reached');
  await page.unrouteAll();
  await page.getByTestId('form-submit').click();
  await expect(page.getByRole('button', { name: 'Welder' })).toBeVisible();
  await expect(page.getByTestId('sheet')).toBeHidden();
});

test('a person is edited, and gets back in with a reset code', async ({ open, plant }) => {
  await plant.admin.call(organisationApi.createJobType, { body: { name: '焊工' } });
  const page = await open(plant.admin, '/admin/people', { locale: 'zh-CN' });
  await expect(page.getByText('Bo Bystander')).toBeVisible();
  await showScreen(page, 'people-zh');
  await page.getByTestId('search').fill('wen');
  await expect(page.getByTestId('person-row').filter({ visible: true })).toHaveCount(1);
  await page.getByText('Wen Worker').click();
  await page.getByTestId('field-roles-safety_officer').click();
  await page.getByTestId('field-job-type-ids').click();
  await page.getByRole('checkbox', { name: '焊工' }).click();
  await page.getByTestId('field-job-type-ids-done').click();
  await page.getByTestId('issue-code').click();
  const code = await page.getByTestId('invite-code').innerText();
  await showScreen(page, 'reset-code-zh');
  await page.getByTestId('sheet-close').click();
  await showScreen(page, 'person-zh');
  await page.getByTestId('form-submit').click();
  await expect(page.getByText('员工 · 安全员')).toBeVisible();
  const saved = await plant.admin.call(peopleApi.get, { params: { id: plant.worker.id } });
  expect(saved.jobTypeIds).toHaveLength(1);

  const worker = await open(null, `/join?code=${code}`);
  await worker.getByLabel('New password').fill('battery staple');
  await worker.getByTestId('join-submit').click();
  await expect(worker.getByText('No tasks yet')).toBeVisible();
});

test('categories, name and time zone are changed', async ({ open, plant }) => {
  const page = await open(plant.admin, '/admin');
  await page.getByTestId('admin-categories').click();
  await page.getByTestId('field-categories-funding').click();
  await page.getByTestId('field-own').fill('Dust');
  await page.getByTestId('add').click();
  await expect(page.getByRole('checkbox', { name: 'Dust' })).toBeChecked();
  await page.getByTestId('field-own').fill('Noise');
  await showScreen(page, 'categories');
  await page.getByTestId('form-submit').click();

  await page.getByTestId('admin-organisation').click();
  await page.getByLabel('Time zone').fill('Mars/Olympus');
  await page.getByTestId('form-submit').click();
  await expect(page.getByText('This is not a time zone')).toBeVisible();
  await showScreen(page, 'organisation');
  await page.getByTestId('form-cancel').click();
  await page.getByTestId('confirm-no').click();
  await page.getByLabel('Time zone').fill('Asia/Urumqi');
  await page.getByTestId('form-submit').click();
  await expect(page.getByTestId('admin-screen')).toBeVisible();

  const { categories, timeZone } = await plant.admin.call(organisationApi.structure);
  expect(timeZone).toBe('Asia/Urumqi');
  expect(categories.slice(-2)).toEqual(['Dust', 'Noise']);
  expect(categories).not.toContain('funding');
});

test('an invitation is copied, and the next person starts in the same department', async ({
  open,
  plant,
}) => {
  const page = await open(plant.admin, '/admin/people/new', {
    viewport: { width: 320, height: 568 },
  });
  await page.getByTestId('field-name').fill('Pat Painter');
  await page.getByTestId('field-phone').fill(plant.worker.phone);
  await page.getByTestId('field-department-id').click();
  await page.getByRole('option', { name: 'Warehouse' }).click();
  await page.getByTestId('form-submit').click();
  await expect(page.getByText('Wen Worker already has this phone or e-mail.')).toBeInViewport();
  await page.getByTestId('field-phone').fill('13900000003');
  await page.getByTestId('form-submit').click();

  const code = await page.getByTestId('invite-code').innerText();
  await expect(page.getByText('This address works only on this computer.')).toBeVisible();
  await page.getByTestId('copy-code').click();
  await expect(page.getByTestId('toast')).toHaveText('Copied');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(
    `${code}. Enter it in the app`,
  );
  await page.getByTestId('add-another').click();
  await expect(page.getByTestId('field-name')).toHaveValue('');
  await expect(page.getByTestId('field-department-id')).toHaveText('Warehouse');
});
