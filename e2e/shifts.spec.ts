import * as XLSX from '@e965/xlsx';
import type { Locator, Page } from '@playwright/test';
import { checklistApi } from '@safety/domain/checklists/api';
import { HOUR, MINUTE } from '@safety/domain/common/time';
import { XLSX_TYPE } from '@safety/domain/imports/api';
import { taskApi } from '@safety/domain/inspections/api';
import { organisationApi } from '@safety/domain/organisations/api';

import { createTemplate, roundsOf, walk } from '../server/src/inspections/__tests__/support';
import { createCrews, ON_DUTY } from '../server/src/shifts/__tests__/support';
import { expect, test } from './support/fixtures';
import { showScreen } from './support/screens';

const shown = (page: Page, testId: string | RegExp) =>
  page.getByTestId(testId).filter({ visible: true });
const cards = (page: Page) => shown(page, /^task-/);

test('a night crew walks a two-hourly round with a reading, offline since before its shift', async ({
  open,
  plant,
  server,
  passTime,
}) => {
  await createCrews(plant);
  const points = [
    { id: 'pressure', text: 'Outlet pressure', kind: 'number', unit: 'MPa', min: 0.4, max: 0.8 },
    { id: 'leaks', text: 'No leaks', kind: 'verdict' },
  ];
  const checklist = await plant.officer.call(checklistApi.create, {
    body: { title: 'Pumps', points },
  });
  await passTime(10 * HOUR);
  const fields = {
    ...ON_DUTY,
    title: 'Pump patrol',
    recurrence: 'hourly',
    checklistId: checklist.id,
  };
  const template = await createTemplate(plant, fields);

  const night = await open(plant.bystander, '/tasks');
  await expect(night.getByText('No tasks')).toBeVisible();
  await night.waitForLoadState('networkidle');
  await night.context().setOffline(true);
  await passTime(5 * HOUR + 20 * MINUTE);
  await night.getByTestId('open-history').click();
  await night.getByTestId('back').click();
  await expect(cards(night)).toHaveText([
    /Overdue.*Yesterday 22:00–00:00.*Crew B/,
    /Pending.*Today 00:00–02:00.*Crew B/,
  ]);
  await showScreen(night, 'tasks-night');
  await cards(night).last().click();
  await night.getByTestId('point-0-value').fill('0.62');
  await night.getByTestId('point-1-ok').click();
  await night.getByTestId('submit-round').click();
  await expect(night.getByTestId('run-queued')).toBeVisible();

  await passTime(8 * HOUR);
  await server.sweep();
  await night.context().setOffline(false);
  await expect(night.getByTestId('run-received')).toContainText('2027-03-11 08:');
  await expect(night.getByTestId('round-state')).toHaveText('Done');
  expect((await roundsOf(plant, template)).find(({ run }) => run)).toMatchObject({
    id: `${template.id}_2027-03-11T0000`,
    late: false,
    crewName: 'Crew B',
    run: { byName: 'Bo Bystander' },
    results: [{ value: 0.62, result: 'ok' }, { result: 'ok' }],
  });
});

test('shifts, a crew and a round for whoever is on duty are set up from nothing, and waived', async ({
  open,
  plant,
}) => {
  const admin = await open(plant.admin, '/tasks/templates/new');
  await expect(admin.getByTestId('field-assignee-id')).toBeVisible();
  await expect(admin.getByText(/crew|shift/i)).toHaveCount(0);

  await admin.goto('/tasks/templates');
  await admin.getByTestId('open-shifts').click();
  await admin.getByTestId('edit-shifts').click();
  await admin.getByTestId('preset-two').click();
  await showScreen(admin, 'shift-times');
  await shown(admin, 'form-submit').click();
  await expect(admin.getByTestId('edit-shifts')).toContainText('Night 20:00–08:00');
  await shown(admin, 'add').click();
  await admin.getByTestId('field-name').fill('Crew A');
  await admin.getByTestId('field-member-ids').click();
  await admin.getByRole('checkbox', { name: 'Wen Worker' }).click();
  await admin.getByTestId('field-member-ids-done').click();
  for (const day of ['0', '1', 'off']) await admin.getByTestId(`pattern-${day}`).click();
  await showScreen(admin, 'crew');
  await shown(admin, 'form-submit').click();
  await expect(admin.getByTestId('on-duty')).toContainText('Wen Worker');
  await admin.getByTestId('add-swap').click();
  for (const [side, name] of [
    ['first', 'Wen Worker'],
    ['second', 'Bo Bystander'],
  ]) {
    await admin.getByTestId(`field-${side}-id`).click();
    await admin.getByRole('radio', { name }).click();
    await expect(admin.getByTestId('person-sheet')).toBeHidden();
  }
  await shown(admin, 'form-submit').click();
  await expect(admin.getByTestId('on-duty')).toContainText('Bo Bystander');
  await showScreen(admin, 'shifts');

  await admin.goto('/tasks/templates');
  await shown(admin, 'add').click();
  await admin.getByTestId('starter-fire').click();
  await admin.getByTestId('field-area-id').click();
  await admin.getByRole('option', { name: 'Workshop' }).click();
  await admin.getByTestId('field-assign-to-duty').click();
  await admin.getByTestId('field-recurrence-other').click();
  await admin.getByTestId('more-options').click();
  await admin.getByTestId('field-working-days-only').click();
  await expect(shown(admin, 'missing-years')).toContainText('no holidays for 2027');
  await showScreen(admin, 'template-hourly');
  await shown(admin, 'form-submit').click();
  await expect(admin.getByTestId('template')).toContainText(
    /Every 2 hours \(working days\).*Whoever is on duty/,
  );
  await showScreen(admin, 'templates-hourly');

  await admin.getByTestId('template').click();
  await admin.getByTestId('field-active').click();
  await admin.getByTestId('field-waive-reason').fill('Line stopped');
  await shown(admin, 'form-submit').click();
  await expect(admin.getByTestId('template')).toContainText('Paused');
  await admin.goto('/tasks/all?state=waived');
  await cards(admin).click();
  await expect(admin.getByTestId('waived')).toContainText(/Ada Admin.*Line stopped/);
  await showScreen(admin, 'round-waived');

  await admin.goto('/admin/calendar');
  await admin.getByTestId('fill-holidays').click();
  await expect(admin.getByText('does not know the holidays of 2027')).toBeVisible();
  await admin.getByTestId('year-2026').click();
  await admin.getByTestId('fill-holidays').click();
  await expect(admin.getByText('2026-02-15 – 2026-02-23')).toBeVisible();
  await showScreen(admin, 'calendar');
});

test('a half-walked round leaves the list once a colleague finishes it, or a shift after it is superseded', async ({
  open,
  plant,
  server,
  passTime,
}) => {
  const [taken] = await roundsOf(plant, await createTemplate(plant, { title: 'Taken over' }));
  const [left] = await roundsOf(plant, await createTemplate(plant, { title: 'Left' }));
  const worker = await open(plant.worker, '/tasks');
  for (const { id } of [taken, left]) {
    await worker.getByTestId(`task-${id}`).click();
    await shown(worker, 'point-0-ok').click();
    await shown(worker, 'back').click();
  }
  const body = { assigneeId: plant.rectifier.id };
  await plant.officer.call(taskApi.reassign, { params: { id: taken.id }, body });
  await walk(plant.rectifier, taken, server.clock.now());
  await worker.reload();
  await expect(cards(worker)).toHaveText([/Left/]);

  await passTime(48 * HOUR);
  await server.sweep();
  await worker.goto(`/tasks/${left.id}`);
  await expect(worker.getByText('This round was missed')).toBeVisible();
});

test('forty checklists are set up for sixty areas in under 60 clicks', async ({
  open,
  plant,
  server,
}) => {
  test.slow();
  // Each department has an area of its own name already.
  for (let number = 3; number <= 60; number++) {
    const body = { name: `Bay ${number}`, departmentId: plant.workshop.id };
    await plant.admin.call(organisationApi.createArea, { body });
  }
  const workbook = XLSX.utils.book_new();
  for (let number = 1; number <= 40; number++) {
    const rows = [['检查内容'], [`Guard ${number} is in place`], ['Floor is dry']];
    XLSX.utils.book_append_sheet(workbook, XLSX.utils.aoa_to_sheet(rows), `Checklist ${number}`);
  }
  const buffer = XLSX.write(workbook, { type: 'buffer' });

  let clicks = 0;
  const click = (target: Locator) => target.click().then(() => clicks++);
  const officer = await open(plant.officer, '/tasks');
  await click(officer.getByTestId('open-checklists'));
  await click(shown(officer, 'import-checklists'));
  const chooser = officer.waitForEvent('filechooser');
  await click(officer.getByTestId('import-choose'));
  await (await chooser).setFiles({ name: 'checklists.xlsx', mimeType: XLSX_TYPE, buffer });
  await click(officer.getByTestId('import-confirm'));
  await click(officer.getByTestId('import-next'));
  await click(shown(officer, 'back'));
  await click(officer.getByTestId('open-templates'));
  await click(officer.getByTestId('open-bulk'));
  for (const field of ['field-checklist-ids', 'field-area-ids']) {
    for (const part of ['', '-all', '-done']) await click(officer.getByTestId(field + part));
  }
  await expect(officer.getByTestId('bulk-count')).toContainText('2400');
  await showScreen(officer, 'templates-bulk');
  await click(shown(officer, 'form-submit'));
  await expect(officer.getByText('Templates created: 2400')).toBeVisible({ timeout: 60_000 });

  const rounds = server.db.selectFrom('tasks').select(['checklistId', 'areaId']).distinct();
  expect(await rounds.where('orgId', '=', plant.officer.orgId).execute()).toHaveLength(2400);
  expect(clicks).toBe(15);
});
