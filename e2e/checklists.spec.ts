import type { Page } from '@playwright/test';
import { checklistApi } from '@safety/domain/checklists/api';
import { DAY, HOUR, toIso } from '@safety/domain/common/time';
import { hazardApi } from '@safety/domain/hazards/api';

import { createChecklist, POINTS } from '../server/src/checklists/__tests__/support';
import { createTemplate, roundsOf, walk } from '../server/src/inspections/__tests__/support';
import { takePhotos } from './support/evidence';
import { expect, test } from './support/fixtures';
import { showScreen } from './support/screens';

const shown = (page: Page, testId: string) => page.getByTestId(testId).filter({ visible: true });

test('a checklist is written from a starter, a paste and the editor, then copied and scheduled', async ({
  open,
  plant,
}) => {
  const officer = await open(plant.officer, '/tasks');
  await officer.getByTestId('open-checklists').click();
  await shown(officer, 'add').click();
  await showScreen(officer, 'checklist-new');
  await officer.getByTestId('starter-extinguishers').click();
  await officer.getByTestId('paste-points').click();
  await officer
    .getByTestId('paste-text')
    .fill('Section\tCheck point\nCabinet\tWeight ____ kg (3.8~4.2)\n\tGlass is whole');
  await officer.getByTestId('paste-preview').click();
  await expect(officer.getByRole('dialog')).toContainText('Number 3.8 ~ 4.2 kg');
  await showScreen(officer, 'checklist-paste');
  await officer.getByTestId('paste-add').click();

  await officer.getByTestId('add-point').click();
  const sheet = officer.getByTestId('point-sheet');
  await sheet.getByTestId('field-text').fill('Refill');
  await sheet.getByTestId('field-kind-choice').click();
  await sheet.getByTestId('field-options-0-label').fill('Ordered');
  await sheet.getByTestId('field-options-1-label').fill('Not ordered');
  await sheet.getByTestId('field-options-1-fails').click();
  await showScreen(officer, 'checklist-point');
  await sheet.getByTestId('field-show-if').click();
  await officer.getByRole('option', { name: 'Where the gauge points' }).click();
  await sheet.getByRole('checkbox', { name: 'Red (low)' }).click();
  await sheet.getByTestId('form-submit').click();
  await expect(sheet).toBeHidden();
  await officer.getByTestId('remove-0').click();
  await showScreen(officer, 'checklist-edit');
  await officer.getByTestId('form-submit').click();

  await officer.getByTestId('checklist').click();
  await officer.getByTestId('copy-checklist').click();
  await expect(shown(officer, 'field-title')).toHaveValue('Monthly extinguisher check (copy)');
  await shown(officer, 'form-submit').click();
  await officer.getByTestId('schedule-checklist').click();
  await expect(shown(officer, 'field-checklist-id')).toContainText('Monthly extinguisher check');
  await shown(officer, 'field-area-id').click();
  await officer.getByRole('option', { name: 'Workshop' }).click();
  await shown(officer, 'field-assignee-id').click();
  await officer.getByRole('radio', { name: 'Wen Worker' }).click();
  await showScreen(officer, 'template-with-checklist');
  await shown(officer, 'form-submit').click();
  await expect(officer.getByText('Changes apply to their later rounds')).toBeVisible();
  await shown(officer, 'back').click();
  await expect(officer.getByTestId('checklist')).toHaveCount(2);
  await showScreen(officer, 'checklists');

  const [{ id }] = (await plant.officer.call(checklistApi.list, { query: { q: 'copy' } })).items;
  const { points } = await plant.officer.call(checklistApi.get, { params: { id } });
  expect(points.slice(-3)).toMatchObject([
    { section: 'Cabinet', text: 'Weight', unit: 'kg', min: 3.8, max: 4.2 },
    { text: 'Glass is whole' },
    {
      options: [{ fails: false }, { label: 'Not ordered', fails: true }],
      showIf: { pointId: 'gauge', answers: ['Red (low)'] },
    },
  ]);
});

test('readings, conditions and photos are taken offline, and one out of range opens its report', async ({
  open,
  plant,
  server,
  passTime,
}) => {
  const { id: checklistId } = await createChecklist(plant);
  const template = await createTemplate(plant, { checklistId });
  const now = server.clock.now();
  const values = { door: undefined, heat: 28.5, work: 'None', gloves: '2030-01-01' };
  const marks = Object.entries(values).map(([pointId, value]) => ({
    ...{ pointId, value, ok: true },
    markedAt: toIso(now),
  }));
  await walk(plant.worker, (await roundsOf(plant, template))[0], now, { marks });
  await passTime(DAY);
  await server.sweep();

  const worker = await open(plant.worker, '/tasks');
  await expect
    .poll(() => worker.evaluate(() => Object.values(localStorage).join().includes('/readings')))
    .toBe(true);
  await worker.context().setOffline(true);
  await worker.getByTestId(`task-${template.id}_2027-03-11`).click();
  await expect(worker.getByTestId('point-1-last')).toContainText('28.5 ℃');
  await worker.getByTestId('point-0-more').click();
  await showScreen(worker, 'round-more');
  await worker.getByTestId('reason-locked').click();
  await worker.getByTestId('point-1-value').fill('41.5');
  await expect(worker.getByTestId('round-progress').last()).toHaveText('1 of 4 marked');
  await showScreen(worker, 'round-reading');
  await worker.getByTestId('point-1-value').press('Enter');
  await expect(worker.getByTestId('field-title')).toHaveValue('Temperature: 41.5 ℃');
  await expect(worker.getByTestId('field-description')).toHaveValue(/Limits: 0 ~ 35 ℃/);
  await takePhotos(worker);
  await worker.getByTestId('form-submit').click();

  await expect(worker.getByTestId('point-3')).toBeHidden();
  await worker.getByTestId('point-2-value-Going on').click();
  await worker.getByTestId('point-3-ok').click();
  await worker.getByTestId('camera-shutter').click();
  await worker.getByTestId('camera-done').click();
  await worker.getByTestId('next-unmarked').click();
  await worker.getByTestId('point-4-value').fill('2030-01-01');
  await showScreen(worker, 'round-photo');
  await worker.getByTestId('submit-round').click();
  await expect(worker.getByTestId('run-queued')).toBeVisible();

  await worker.context().setOffline(false);
  await expect(worker.getByTestId('run-received')).toContainText('2027-03-11');
  await expect(worker.getByTestId('result-photo-0').locator('img')).toBeVisible();
  await showScreen(worker, 'round-results');
  await worker.getByTestId('open-chart').click();
  await expect(worker.getByTestId('point-chart')).toContainText('from 28.5 to 41.5 ℃');
  await showScreen(worker, 'round-chart');
  const [hazard] = (await plant.officer.call(hazardApi.list)).items;
  expect(hazard.category).toBe('electrical');
  expect((await roundsOf(plant, template))[1].results).toMatchObject([
    { result: 'unchecked', reason: 'Locked' },
    { value: 41.5, hazardId: hazard.id },
    { value: 'Going on' },
    { photos: [expect.any(String)] },
    { value: '2030-01-01' },
  ]);
});

test('a point says that its report was refused, and correcting it does not make the round late', async ({
  open,
  plant,
  passTime,
}) => {
  const { id: checklistId } = await createChecklist(plant, {
    points: [{ ...POINTS[0], category: 'electrical' }],
  });
  const template = await createTemplate(plant, { checklistId });
  const [round] = await roundsOf(plant, template);
  const worker = await open(plant.worker, `/tasks/${round.id}`);
  await expect(worker.getByTestId('point-0')).toBeVisible();
  await worker.context().setOffline(true);
  await worker.getByTestId('point-0-hazard').click();
  await takePhotos(worker);
  await worker.getByTestId('form-submit').click();
  await worker.getByTestId('submit-round').click();
  await expect(worker.getByTestId('run-queued')).toBeVisible();

  await worker.route('**/api/tasks/*/hazards', (route) =>
    route.continue({ postData: { ...route.request().postDataJSON(), areaId: 'gone' } }),
  );
  await passTime(12 * HOUR);
  await worker.context().setOffline(false);
  await expect(worker.getByTestId('hazard-refused')).toContainText('Failed: Door is shut');
  await showScreen(worker, 'round-hazard-refused');

  await worker.goto('/outbox');
  await worker.getByTestId('outbox-discard').first().click();
  await worker.getByTestId('confirm-yes').click();
  await worker.goto(`/tasks/${round.id}`);
  await expect(worker.getByTestId('run-refused')).toBeVisible();
  await expect(worker.getByTestId('submit-round')).toBeDisabled();
  await worker.getByTestId('point-0-ok').click();
  await worker.getByTestId('submit-round').click();
  await expect(worker.getByTestId('run-received')).toContainText('2027-03-10 21:');
  expect(await roundsOf(plant, template)).toMatchObject([{ state: 'done', late: false }]);
});
