import { execFileSync } from 'node:child_process';

import type { Page } from '@playwright/test';
import { checklistApi } from '@safety/domain/checklists/api';
import { checksOf } from '@safety/domain/checklists/checks';
import { MINUTE, toIso } from '@safety/domain/common/time';
import { taskApi, templateApi } from '@safety/domain/inspections/api';

import { addItem } from '../server/src/equipment/__tests__/support';
import { createTemplate, roundsOf, walk } from '../server/src/inspections/__tests__/support';
import { teamSeenBy } from '../server/src/inspections/__tests__/team-support';
import { programOrSkip } from '../testing/programs';
import { sign } from './support/evidence';
import { expect, test } from './support/fixtures';
import { showScreen } from './support/screens';

const shown = (page: Page, testId: string | RegExp) =>
  page.getByTestId(testId).filter({ visible: true });

const POINTS = [
  { id: 'seal', text: 'Seal is intact' },
  { id: 'gauge', text: 'Pressure', kind: 'number' as const, unit: 'MPa', min: 1, max: 1.4 },
];

async function printed(page: Page, kind: string) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    shown(page, `export-${kind}`).click(),
  ]);
  const text = execFileSync('pdftotext', ['-layout', await download.path(), '-']).toString();
  return { name: download.suggestedFilename(), text: text.replace(/\s+/g, ' ') };
}

test('a head prints a month of extinguisher checks', async ({ open, plant, server }) => {
  programOrSkip('pdftotext', test);
  for (const code of ['FE-01', 'FE-02', 'FE-03']) await addItem(plant, { code });
  const body = { title: 'Extinguishers', points: POINTS };
  const { id: checklistId } = await plant.officer.call(checklistApi.create, { body });
  const fields = { checklistId, equipmentType: 'Extinguisher', recurrence: 'monthly' };
  const template = await createTemplate(plant, { title: 'Extinguisher check', ...fields });
  const [round] = await roundsOf(plant, template);
  const hazard = await plant.hazard();
  const now = server.clock.now();
  const marks = checksOf(round).map(({ point, item, index }) => ({
    pointId: point.id,
    itemId: item.id,
    result: 'ok',
    value: point.kind === 'number' ? 1.2 : undefined,
    markedAt: toIso(now - (6 - index) * MINUTE),
    ...(index === 3 && { result: 'hazard', value: 0.7, hazardId: hazard.id }),
  }));
  await walk(plant.worker, round, now, { marks });

  const page = await open(plant.head, `/tasks/${round.id}`);
  const { name, text } = await printed(page, 'month');
  expect(name).toBe('Monthly-round-sheet-2027-03.pdf');
  expect(text).toContain('Extinguisher check');
  expect(text).toMatch(/FE-01 .*√.* 1\.2 .*FE-02 .*√.* 0\.7 .*FE-03 .*√.* 1\.2 /);
  expect(text).toContain(`FE-02 Extinguisher · Pressure · 0.7 MPa · Hazard · ${hazard.number}`);
  expect(text).toContain('#1 Wen Worker');
});

test('a round is signed offline, flagged for its missing scan, and countersigned', async ({
  open,
  plant,
}) => {
  const template = await createTemplate(plant);
  const officer = await open(plant.officer, '/tasks/templates');
  await officer.getByTestId('template').click();
  await officer.getByTestId('show-proof').click();
  for (const proof of ['scan', 'signature', 'countersignature']) {
    await officer.getByTestId(`field-requires-${proof}`).click();
  }
  await showScreen(officer, 'template-proof');
  await officer.getByTestId('form-submit').click();
  await expect(shown(officer, 'template')).toBeVisible();
  const { requires } = await plant.officer.call(templateApi.get, { params: { id: template.id } });
  const [round] = await roundsOf(plant, await createTemplate(plant, { requires }));

  const worker = await open(plant.worker, `/tasks/${round.id}`);
  await expect(worker.getByText('This round requires: Scan on the spot')).toBeVisible();
  await worker.context().setOffline(true);
  for (const at of [0, 1]) await worker.getByTestId(`point-${at}-ok`).click();
  await worker.getByTestId('submit-round').click();
  await worker.getByTestId('field-no-scan-reason').fill('The label is torn');
  await sign(worker);
  await showScreen(worker, 'round-finish');
  await worker.getByTestId('form-submit').click();
  await expect(worker.getByTestId('round-state')).toHaveText('Done');
  await worker.context().setOffline(false);
  await expect(worker.getByTestId('signature')).toBeVisible();
  await expect(worker.getByTestId('countersign')).toBeHidden();

  const head = await open(plant.head, `/tasks/${round.id}`);
  await expect(head.getByTestId('round-flag')).toContainText('The label is torn');
  await showScreen(head, 'round-flagged');
  await head.getByTestId('countersign').click();
  await head.getByTestId('field-words').fill('A new label is up');
  await sign(head);
  await head.getByTestId('form-submit').click();
  await expect(head.getByTestId('signature')).toHaveCount(2);
  await expect(head.getByText('To countersign')).toBeHidden();
});

test('a team inspection is planned, walked, concluded and signed', async ({ open, plant }) => {
  const body = { title: 'Shutdown', points: POINTS.slice(0, 1) };
  await plant.officer.call(checklistApi.create, { body });
  const officer = await open(plant.officer, '/tasks');
  await officer.getByTestId('open-teams').click();
  await shown(officer, 'add').click();
  await officer.getByTestId('field-title').fill('Before the holiday');
  await officer.getByTestId('field-leader-id').click();
  await officer.getByRole('radio', { name: 'Lee Leader' }).click();
  await officer.getByTestId(/^field-shares.*assignee-id$/).click();
  await officer.getByRole('radio', { name: 'Wen Worker' }).click();
  for (const [field, name] of [
    ['area-ids', 'Workshop'],
    ['checklist-ids', 'Shutdown'],
  ]) {
    await officer.getByTestId(new RegExp(`^field-shares.*${field}$`)).click();
    await officer.getByRole('checkbox', { name }).click();
    await officer.getByTestId(new RegExp(`${field}-done$`)).click();
  }
  await showScreen(officer, 'team-new');
  await officer.getByTestId('form-submit').click();
  await expect(officer.getByTestId('team')).toContainText('0 of 1 parts finished');

  const [{ id, teamId }] = (await plant.worker.call(taskApi.agenda)).items;
  const worker = await open(plant.worker, `/tasks/${id}`);
  await worker.getByTestId('point-0-ok').click();
  await worker.getByTestId('submit-round').click();
  await worker.getByTestId('open-team').click();
  await expect(worker.getByTestId('team-state')).toHaveText('Awaiting the leader');

  const leader = await open(plant.leader, `/tasks/teams/${teamId}`);
  await leader.getByTestId('sign-team').click();
  await leader.getByTestId('field-words').fill('Fit for the holiday');
  await sign(leader);
  await leader.getByTestId('form-submit').click();
  await worker.getByTestId('sign-team').click();
  await sign(worker);
  await worker.getByTestId('form-submit').click();
  await expect(leader.getByTestId('team-state')).toHaveText('Signed');
  await showScreen(leader, 'team');
  expect((await teamSeenBy(plant.leader, { id: teamId })).conclusion).toBe('Fit for the holiday');
});
