import { DAY, HOUR } from '@safety/domain/common/time';
import { deviceApi } from '@safety/domain/devices/api';
import { feedApi } from '@safety/domain/devices/feed-api';
import { templateApi } from '@safety/domain/inspections/api';

import { addItem } from '../server/src/equipment/__tests__/support';
import { createTemplate } from '../server/src/inspections/__tests__/support';
import { expect, test } from './support/fixtures';
import { showScreen } from './support/screens';

test('Home lists what waits, most urgent first, and each button begins its action', async ({
  open,
  passTime,
  plant,
  server,
}) => {
  const general = await plant.hazard('reported', { title: 'Loose step' });
  await plant.hazard('awaiting_acceptance', { level: 'major', title: 'Open panel' });
  await createTemplate(plant, { assigneeId: plant.officer.id });
  const { key } = await plant.admin.call(deviceApi.register, {
    body: { name: 'Detector', area: 'Cellar' },
  });
  await server.anonymous.call(feedApi.alarms, {
    headers: { authorization: `Bearer ${key}` },
    body: { type: 'gas', value: 40 },
  });

  const page = await open(plant.officer, '/tasks');
  const home = page.getByTestId('tasks-screen');
  await expect(home.getByTestId(/^count-/)).toHaveText([
    '1Alarms',
    '2Hazards',
    '1Rounds',
    '0Exams',
  ]);
  const cards = home.getByTestId(/^(waiting-(alarm|hazard)|task)-/);
  await expect(cards).toHaveText([
    /Detector.*just now.*Acknowledge/,
    /Open panel.*Major.*Accept/,
    /Fire round/,
    /Loose step.*Due 03-\d\d.*Assign/,
  ]);
  await showScreen(page, 'home');

  await home.getByTestId(`waiting-hazard-${general.id}`).getByTestId('waiting-action').click();
  await expect(page.getByTestId('field-assignee-id')).toBeVisible();
  await expect(page).toHaveURL(new RegExp(`/hazards/${general.id}$`));

  const leader = await open(plant.leader, '/tasks');
  const alarm = leader.getByTestId(/^waiting-alarm-/);
  await expect(alarm).toContainText('just now');
  await expect(leader.getByText('No tasks yet', { exact: true })).toBeHidden();
  await alarm.getByTestId('waiting-action').click();
  await expect(leader.getByTestId('field-note')).toBeVisible();

  const offline = await open(plant.officer, '/tasks');
  await expect(offline.getByTestId(/^waiting-alarm-/)).toContainText('just now');
  await offline.context().setOffline(true);
  await passTime(2.5 * HOUR);
  await expect(offline.getByTestId(/^waiting-alarm-/)).toContainText('2 h ago', {
    timeout: 20_000,
  });
  await expect(offline.getByText('Fire round')).toBeVisible();
});

test("an overdue hazard stands between an older missed round and today's", async ({
  open,
  passTime,
  plant,
  server,
}) => {
  const assigneeId = plant.officer.id;
  const { id } = await createTemplate(plant, { assigneeId, title: 'Missed round' });
  await plant.officer.call(templateApi.update, { params: { id }, body: { active: false } });
  await plant.hazard('awaiting_acceptance', { title: 'Loose step' });
  await passTime(9 * DAY);
  await server.sweep();
  await createTemplate(plant, { assigneeId });

  const page = await open(plant.officer, '/tasks');
  await expect(page.getByTestId('tasks-screen').getByTestId(/^(waiting-hazard|task)-/)).toHaveText([
    /Missed round/,
    /Loose step/,
    /Fire round/,
  ]);
});

test('a worker who keeps an item goes from Home to the form for its service', async ({
  open,
  plant,
}) => {
  await addItem(plant, { nextInspectionDate: '2027-03-12' });
  const page = await open(plant.worker, '/tasks');
  await page
    .getByTestId(/^waiting-equipment-/)
    .getByTestId('waiting-action')
    .click();
  await expect(page.getByTestId('field-note')).toBeVisible();
});

test('what the server will only refuse again has no Retry', async ({ open, plant }) => {
  const page = await open(plant.worker, '/hazards/no-such-hazard');
  await expect(page.getByTestId('error-state')).toContainText('This does not exist');
  await expect(page.getByTestId('retry')).toBeHidden();
});
