import { DAY, toIso } from '@safety/domain/common/time';
import { alarmApi } from '@safety/domain/devices/alarm-api';
import { obligationApi } from '@safety/domain/obligations/api';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';

import { refused } from '../../__tests__/support/expectations';
import { createPlant } from '../../__tests__/support/plant';
import { startServer } from '../../__tests__/support/server';
import { addDevice } from '../../devices/__tests__/support';
import { addQuestions, setUpExam } from '../../exams/__tests__/support';
import { move } from '../../hazards/__tests__/support';
import { createTemplate, roundsOf, walk } from '../../inspections/__tests__/support';

let server, plant;
beforeAll(async () => void (server = await startServer()));
beforeEach(async () => void (plant = await createPlant(server)));
afterAll(() => server.close());

const mine = (person, query = {}) => person.call(obligationApi.mine, { query });
const lines = async (person) =>
  (await mine(person)).items.map(({ action, title }) => `${action.name} ${title}`);

test('every kind is in one list, most urgent first, and leaves it once it is dealt with', async () => {
  const { head } = plant;
  await addQuestions(plant, 1);
  await setUpExam(plant, [head]);
  const template = await createTemplate(plant, { assigneeId: head.id });
  await plant.hazard('awaiting_acceptance', { title: 'Fixed' });
  const major = await plant.hazard('reported', { title: 'Leak', level: 'major' });
  const device = await addDevice(server, plant);
  await device.alarm({ type: 'smoke', severity: 'warning' });
  await device.alarm({ type: 'gas', severity: 'critical' });

  expect(await lines(head)).toEqual([
    'acknowledge Gas (Gas detector)',
    'assign Leak',
    'acknowledge Smoke (Gas detector)',
    'walk Fire round',
    'accept Fixed',
    'sit Safety basics',
  ]);
  const first = await mine(head, { limit: 2 });
  expect(first.counts).toMatchObject({ hazard: 2, alarm: 2, round: 1, exam: 1 });
  expect(first.items[1]).toMatchObject({
    kind: 'hazard',
    path: `/hazards/${major.id}`,
    number: major.number,
    departmentName: 'Workshop',
    action: { label: 'Assign' },
    urgency: 'major',
    dueAt: toIso(Date.parse(`${major.deadline}T00:00+08:00`) + DAY),
    overdue: false,
  });
  expect(await lines(plant.otherHead)).toEqual([]);
  expect(await lines(plant.rectifier)).toEqual([]);

  const params = { id: first.items[0].id };
  await head.call(alarmApi.acknowledge, { params, body: { outcome: 'checking' } });
  await move(head, 'assign', major, { assigneeId: plant.rectifier.id });
  await walk(head, (await roundsOf(plant, template))[0], server.clock.now());
  const rest = await mine(head, { cursor: first.next });
  expect(rest.items.map(({ kind }) => kind)).toEqual(['alarm', 'hazard', 'exam']);
  expect(rest).toMatchObject({ next: null, counts: { hazard: 1, alarm: 1, round: 0 } });
  expect(await lines(plant.rectifier)).toEqual(['rectify Leak']);
  await refused(mine(head, { cursor: 'nonsense' }), 400, 'invalid_input');
});

test('of the rounds that were missed, only the latest still waits', async () => {
  await createTemplate(plant);
  server.clock.advance(3 * DAY);
  await server.sweep();
  expect((await mine(plant.worker)).items.map(({ overdue }) => overdue)).toEqual([true, false]);
});
