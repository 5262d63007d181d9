import { execFileSync } from 'node:child_process';

import type { Page } from '@playwright/test';
import { DAY, HOUR, MINUTE } from '@safety/domain/common/time';
import { templateApi } from '@safety/domain/inspections/api';

import { addItem, editItem } from '../server/src/equipment/__tests__/support';
import {
  createTemplate,
  editTemplate,
  roundsOf,
  walk,
} from '../server/src/inspections/__tests__/support';
import { programOrSkip } from '../testing/programs';
import { holdUp, takePhotos } from './support/evidence';
import { expect, test } from './support/fixtures';
import { showScreen } from './support/screens';

const shown = (page: Page, testId: string | RegExp) =>
  page.getByTestId(testId).filter({ visible: true });
const cards = (page: Page) => shown(page, /^task-/);

test("check 2: a daily template's round appears each day, and is overdue after its grace", async ({
  open,
  plant,
  server,
  passTime,
}) => {
  const officer = await open(plant.officer, '/tasks');
  await expect(officer.getByText('No tasks yet – create a template')).toBeVisible();
  await showScreen(officer, 'tasks-empty');
  await officer.getByTestId('create-template').click();
  await officer.getByTestId('form-submit').click();
  await expect(officer.getByText('Pick an area or type the place')).toBeVisible();
  await officer.getByTestId('field-check-points').fill('1. Gas valve is shut\n\n2、Floor is dry');
  await officer.getByTestId('starter-fire').click();
  await officer.getByTestId('field-area-id').click();
  await officer.getByRole('option', { name: 'Workshop' }).click();
  await officer.getByTestId('field-assignee-id').click();
  await officer.getByRole('radio', { name: 'Wen Worker' }).click();
  await officer.getByTestId('field-due-time').fill('17:00');
  await officer.getByTestId('field-grace-hours').fill('2');
  await expect(officer.getByText('marked in red')).toBeHidden();
  await showScreen(officer, 'template-new');
  await officer.getByTestId('form-submit').click();
  await officer.getByTestId('open-templates').click();
  await expect(officer.getByTestId('template')).toContainText('Daily by 17:00');
  await showScreen(officer, 'templates');
  const [template] = (await plant.officer.call(templateApi.list)).items;
  expect(template.checkPoints.slice(0, 2)).toEqual(['Gas valve is shut', 'Floor is dry']);

  const worker = await open(plant.worker, '/tasks');
  await expect(cards(worker)).toHaveText([/Pending.*Due today 17:00.*Fire safety round/]);
  await passTime(DAY);
  await server.sweep();
  await worker.reload();
  await expect(cards(worker)).toHaveText([/Overdue.*Due yesterday/, /Pending.*Due today/]);
  await expect(worker.getByLabel('Tasks, 2 waiting')).toBeVisible();
  await showScreen(worker, 'tasks');
  await passTime(10 * HOUR);
  await server.sweep();
  await worker.reload();
  await expect(cards(worker)).toHaveText([/Overdue.*Due today 17:00/]);

  await officer.getByTestId('template').click();
  await showScreen(officer, 'template-edit');
  await officer.getByTestId('field-active').click();
  await officer.getByTestId('form-submit').click();
  await expect(officer.getByTestId('template')).toContainText('Paused');

  const filter = `state=overdue&departmentId=${plant.workshop.id}&to=2027-03-10`;
  await officer.goto(`/tasks/all?${filter}`);
  await expect(cards(officer)).toHaveText([/Overdue.*Due yesterday.*Wen Worker/]);
  await showScreen(officer, 'tasks-all');
  await cards(officer).click();
  await expect(officer.getByText('This round was missed')).toBeVisible();
});

test('a due day is picked, and a round is passed on and then found by its new inspector', async ({
  open,
  plant,
}) => {
  const template = await createTemplate(plant);
  const [round] = await roundsOf(plant, template);
  await createTemplate(plant, { title: 'Crane round' });
  const officer = await open(plant.officer, `/tasks/${round.id}`);
  await officer.getByTestId('reassign-round').click();
  await officer.getByTestId('field-assignee-id').click();
  await officer.getByRole('radio', { name: 'Ray Rectifier' }).click();
  await showScreen(officer, 'round-reassign');
  await officer.getByTestId('form-submit').click();
  await expect(officer.getByTestId('form-submit')).toBeHidden();

  await officer.goto('/tasks/all');
  await expect(cards(officer)).toHaveCount(2);
  await officer.getByTestId('open-filters').click();
  await officer.getByTestId('filter-from').fill('2027-03-10');
  await officer.getByTestId('filter-assigneeId').click();
  await officer.getByRole('radio', { name: 'Ray Rectifier' }).click();
  await showScreen(officer, 'tasks-filter');
  await officer.getByTestId('filter-apply').click();
  await expect(cards(officer)).toHaveText([/Fire round.*Ray Rectifier/]);
  await expect(officer.getByTestId('pill-part')).toHaveCount(2);

  await officer.goto('/tasks');
  await officer.getByTestId('open-templates').click();
  const card = officer.getByTestId('template').filter({ hasText: 'Fire round' });
  for (const [recurrence, day, described] of [
    ['weekly', 'Friday', 'Every Friday by 17:00'],
    ['monthly', /30/, 'Monthly, day 30 by 17:00'],
  ] as const) {
    await card.click();
    await officer.getByTestId(`field-recurrence-${recurrence}`).click();
    await officer.getByTestId('field-due-day').click();
    await showScreen(officer, `template-${recurrence}`);
    await officer.getByRole('option', { name: day }).click();
    await officer.getByTestId('form-submit').click();
    await expect(card).toContainText(described);
  }
});

test('a printed label opens the round due there, or else a report for that area', async ({
  open,
  plant,
}) => {
  const pdftoppm = programOrSkip('pdftoppm', test);
  const template = await createTemplate(plant);
  const known = await plant.hazard();
  const officer = await open(plant.officer, '/labels');
  await officer.getByTestId('labels-area').click();
  await officer.getByRole('option', { name: 'Workshop' }).click();
  await showScreen(officer, 'labels');
  const saving = officer.waitForEvent('download');
  await officer.getByTestId('print-labels').click();
  const label = execFileSync(pdftoppm, [
    '-png',
    '-W',
    '640',
    '-H',
    '640',
    await (await saving).path(),
  ]);

  const worker = await open(plant.worker, '/tasks');
  await holdUp(worker, label);
  await shown(worker, 'scan').click();
  await expect(worker.getByTestId('scanned')).toBeVisible();
  await worker.getByTestId('point-0-hazard').click();
  await showScreen(worker, 'round-link');
  await worker.getByRole('radio', { name: known.number }).click();
  await expect(worker.getByTestId('submit-round')).toBeDisabled();
  await showScreen(worker, 'round');

  await worker.reload();
  await expect(shown(worker, 'point-0')).toContainText(known.number);
  await worker.getByTestId('point-1-ok').click();
  await worker.getByTestId('submit-round').click();
  await expect(worker.getByTestId('run-received')).toContainText('2027-03-10');
  await showScreen(worker, 'round-done');
  expect(await roundsOf(plant, template)).toMatchObject([
    { results: [{ hazardId: known.id }, { ok: true }], run: { scannedAt: expect.any(String) } },
  ]);

  await worker.goto(`/scan/${plant.area.id}`);
  await expect(worker.getByTestId('report-screen')).toBeVisible();
});

test('a scan that nothing follows lapses, and a scanned round offers a plain report', async ({
  open,
  plant,
  passTime,
}) => {
  const template = await createTemplate(plant, { recurrence: 'monthly' });
  const worker = await open(plant.worker, `/scan/${plant.area.id}`);
  await expect(worker.getByTestId('scanned')).toContainText('09:00');
  await expect(shown(worker, 'scan')).toBeVisible();
  await showScreen(worker, 'round-scanned');
  await worker.getByTestId('report-here').click();
  await expect(worker.getByTestId('field-area-id')).toContainText('Workshop');

  await passTime(19 * DAY);
  const [round] = await roundsOf(plant, template);
  await worker.goto(`/tasks/${round.id}`);
  await expect(shown(worker, 'scan')).toBeVisible();
  await expect(worker.getByTestId('scanned')).toBeHidden();
  await worker.getByTestId('point-0-ok').click();
  await worker.getByTestId('point-1-ok').click();
  await worker.getByTestId('submit-round').click();
  await expect(worker.getByTestId('run-received')).toContainText('2027-03-29');
  expect(await roundsOf(plant, template)).toMatchObject([
    { run: { scannedAt: null, startedAt: expect.stringContaining('2027-03-29') } },
  ]);
});

test("an extinguisher's label opens its checks with no signal, and its hazard names it", async ({
  open,
  plant,
}) => {
  const pdftoppm = programOrSkip('pdftoppm', test);
  const officer = await open(plant.officer, '/equipment');
  await expect(officer.getByText('No equipment yet')).toBeVisible();
  await showScreen(officer, 'equipment-empty');
  await addItem(plant, { code: 'FE-1', place: 'East door', scrapDate: '2027-03-20' });
  await officer.goto('/equipment/new');
  await officer.getByTestId('field-code').fill('FE-2');
  await officer.getByRole('button', { name: 'Extinguisher' }).click();
  await officer.getByTestId('field-area-id').click();
  await officer.getByRole('option', { name: 'Workshop' }).click();
  await showScreen(officer, 'equipment-new');
  await officer.getByTestId('form-submit').click();
  await expect(officer.getByText('Saved')).toBeVisible();
  await officer.goto('/equipment');
  await expect(shown(officer, 'item')).toHaveText([/Due soon.*FE-1/, /In use.*FE-2/]);
  await showScreen(officer, 'equipment');
  await shown(officer, 'item').last().click();
  const saving = officer.waitForEvent('download');
  await officer.getByTestId('print-label').click();
  const crop = ['-png', '-W', '640', '-H', '640'];
  const label = execFileSync(pdftoppm, [...crop, await (await saving).path()]);
  await createTemplate(plant, { equipmentType: 'Extinguisher', checkPoints: ['It is sealed'] });

  const worker = await open(plant.worker, '/tasks');
  await expect(cards(worker)).toHaveCount(1);
  // A browser fetches its reader at the first scan.
  await shown(worker, 'scan').click();
  await worker.getByTestId('scanner').locator('video').waitFor();
  await worker.getByRole('button', { name: 'Close' }).click();
  await worker.context().setOffline(true);
  await holdUp(worker, label);
  await shown(worker, 'scan').click();
  await expect(worker.getByTestId('item-facts')).toContainText('FE-2 Extinguisher');
  await showScreen(worker, 'item-offline');
  await cards(worker).click();
  await expect(worker.getByTestId('item-picker')).toContainText('FE-2');
  await worker.getByTestId('item-before').click();
  await shown(worker, /^point-\d-ok$/).click();
  await showScreen(worker, 'round-items');
  await shown(worker, 'scan').click();
  await expect(worker.getByTestId('item-picker')).toContainText('FE-2');
  await shown(worker, /^point-\d-hazard$/).click();
  await takePhotos(worker);
  await worker.getByTestId('quick-category-fire').click();
  await worker.getByTestId('field-title').fill('The seal is broken');
  await showScreen(worker, 'report-item');
  await worker.getByTestId('form-submit').click();
  await worker.getByTestId('submit-round').click();
  await worker.context().setOffline(false);
  await expect(worker.getByTestId('run-received')).toContainText('2027-03-10');

  await officer.reload();
  await expect(officer.getByTestId('item-hazards')).toContainText('The seal is broken');
  await expect(officer.getByTestId('item-check')).toContainText(/Wen Worker.*Hazard/s);
  await showScreen(officer, 'item');
  await officer.getByTestId('service-item').click();
  await officer.getByTestId('field-next-inspection-date').fill('2028-03-10');
  await showScreen(officer, 'item-service');
  await officer.getByTestId('form-submit').click();
  await expect(officer.getByTestId('item-facts')).toContainText('2028-03-10');
});

test('a round is walked offline past midnight, and arrives though its template was paused', async ({
  open,
  plant,
  server,
  passTime,
}) => {
  const template = await createTemplate(plant);
  const worker = await open(plant.worker, '/tasks');
  await expect(cards(worker)).toHaveCount(1);
  await worker.waitForLoadState('networkidle');
  await worker.context().setOffline(true);
  await editTemplate(plant, template, { active: false, checkPoints: ['Something else'] });
  await passTime(DAY);

  const id = `${template.id}_2027-03-11`;
  await worker.getByTestId('open-history').click();
  await worker.getByTestId('back').click();
  await worker.getByTestId(`task-${id}`).click();
  await worker.getByTestId('point-0-hazard').click();
  await expect(worker.getByTestId('field-description')).toHaveValue(/Exits are clear/);
  await takePhotos(worker);
  await worker.getByTestId('quick-category-fire').click();
  await worker.getByTestId('field-title').fill('Pallets at the exit');
  await worker.getByTestId('form-submit').click();
  await expect(shown(worker, 'point-0')).toContainText('Pallets at the exit');
  await passTime(12 * MINUTE);
  await worker.getByTestId('point-1-ok').click();
  await worker.getByTestId('submit-round').click();
  await expect(worker.getByTestId('run-queued')).toBeVisible();
  await showScreen(worker, 'round-queued');

  await passTime(12 * HOUR);
  await server.sweep();
  await worker.context().setOffline(false);
  await expect(worker.getByTestId('run-received')).toContainText('2027-03-11 21:');
  await expect(worker.getByTestId('run-finished')).toContainText('2027-03-11 09:');
  await expect(worker.getByTestId('run-took')).toContainText(/1[23] min/);
  await expect(worker.getByTestId('round-state')).toHaveText('Done');
  await worker.getByRole('button', { name: 'Open H-2027-0001' }).click();
  await expect(worker.getByTestId('round-origin')).toContainText('Exits are clear');
  await showScreen(worker, 'round-origin');
});

test('a hazard that is already open can be linked offline, though Tasks was never opened', async ({
  open,
  plant,
}) => {
  await createTemplate(plant);
  const known = await plant.hazard();
  const worker = await open(plant.worker, '/settings');
  await worker.waitForFunction(() =>
    Object.values(localStorage).join().includes(':id/open-hazards'),
  );
  await worker.route('**/api/**', (route) => route.abort());
  await worker.goto(`/scan/${plant.area.id}`);
  await worker.getByTestId('point-0-hazard').click();
  await worker.getByRole('radio', { name: known.number }).click();
  await expect(shown(worker, 'point-0')).toContainText(known.number);
});

test('someone whose round a colleague finished first is told so, in Chinese', async ({
  open,
  plant,
  server,
}) => {
  const [round] = await roundsOf(plant, await createTemplate(plant));
  const worker = await open(plant.worker, `/tasks/${round.id}`, { locale: 'zh-CN' });
  await worker.getByTestId('point-0-ok').click();
  await worker.getByTestId('back').click();
  await expect(cards(worker)).toContainText('已检查 1 / 2');
  await showScreen(worker, 'tasks-zh');
  await cards(worker).click();
  await worker.getByTestId('point-1-ok').click();
  await worker.waitForLoadState('networkidle');

  await walk(plant.officer, round, server.clock.now());
  await worker.getByTestId('submit-round').click();
  await expect(worker.getByTestId('run-refused')).toContainText('Olive Officer');
  await expect(worker.getByTestId('run-by')).toContainText('Olive Officer');
  await showScreen(worker, 'round-refused');
  await worker.getByRole('button', { name: '丢弃我的记录' }).click();
  await expect(worker.getByTestId('run-refused')).toBeHidden();
});

test('an item that is scrapped in mid-walk drops out, unless it has a mark', async ({
  open,
  plant,
}) => {
  const items = [];
  for (const code of ['FE-1', 'FE-2', 'FE-3']) items.push(await addItem(plant, { code }));
  const fields = { equipmentType: 'Extinguisher', checkPoints: ['It is sealed'] };
  const template = await createTemplate(plant, fields);
  const [round] = await roundsOf(plant, template);
  const worker = await open(plant.worker, `/tasks/${round.id}`);
  await worker.getByTestId('point-0-ok').click();
  for (const item of items.slice(0, 2)) await editItem(plant, item, { status: 'scrapped' });
  await worker.reload();
  await expect(shown(worker, 'round-progress')).toHaveText('1 of 2 marked');
  await worker.getByTestId('point-2-ok').click();
  await worker.getByTestId('submit-round').click();
  await expect(worker.getByTestId('run-received')).toContainText('2027-03-10');
  const [{ results }] = await roundsOf(plant, template);
  expect(results.map(({ item }) => item.code)).toEqual(['FE-1', 'FE-3']);
});
