import { DAY, HOUR } from '@safety/domain/common/time';
import { dashboardApi } from '@safety/domain/dashboard/api';
import { taskApi, templateApi } from '@safety/domain/inspections/api';
import { obligationApi } from '@safety/domain/obligations/api';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';

import { refused } from '../../__tests__/support/expectations';
import { createPlant } from '../../__tests__/support/plant';
import { START, startServer } from '../../__tests__/support/server';
import { createTemplate, editTemplate, roundsOf, walk } from './support';

let server, plant;
beforeAll(async () => {
  server = await startServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  server.clock.set(START);
  plant = await createPlant(server);
});

const waive = ({ id }) =>
  plant.officer.call(taskApi.waive, { params: { id }, body: { reason: 'Line stopped' } });
const states = async (template) => (await roundsOf(plant, template)).map(({ state }) => state);
async function pass(time: number) {
  server.clock.advance(time);
  await server.sweep();
}
const alertsAbout = ({ id }) =>
  server.db
    .selectFrom('alerts')
    .select(['event', 'userId'])
    .distinct()
    .where('subjectId', '=', id)
    .execute();

test('a waived round counts as neither done nor missed, and alerts nobody', async () => {
  const template = await createTemplate(plant, { remindMinutes: 60 });
  await walk(plant.worker, (await roundsOf(plant, template))[0], START);
  await pass(2 * DAY);
  const [, missed, pending] = await roundsOf(plant, template);
  expect(await waive(missed)).toMatchObject({
    state: 'waived',
    missedById: null,
    waiver: { byName: 'Olive Officer', reason: 'Line stopped' },
  });
  await waive(pending);
  await refused(waive(pending), 409, 'already_waived');
  await pass(12 * HOUR);

  const { departments } = await plant.leader.call(dashboardApi.get);
  expect(departments.find(({ id }) => id === plant.workshop.id)).toMatchObject({
    ...{ done: 1, pending: 0, overdue: 0, late: 0 },
    overdueBy: [],
  });
  const listedAs = async (state) =>
    (await plant.leader.call(taskApi.list, { query: { state } })).items;
  expect([await listedAs('overdue'), await listedAs('waived')].map(({ length }) => length)).toEqual(
    [0, 2],
  );
  expect((await plant.worker.call(taskApi.agenda)).items).toEqual([]);
  expect(await alertsAbout(pending)).toEqual([]);
});

test('a round that was really walked offline counts, though it was waived meanwhile', async () => {
  const [round] = await roundsOf(plant, await createTemplate(plant));
  await waive(round);
  expect(await walk(plant.worker, round, START)).toMatchObject({ state: 'done', waiver: null });
  await refused(waive(round), 409, 'already_done');
});

test('pausing or archiving waives what is outstanding only if given a reason', async () => {
  const [kept, paused, archived] = [
    await createTemplate(plant),
    await createTemplate(plant),
    await createTemplate(plant),
  ];
  server.clock.advance(DAY);
  await editTemplate(plant, kept, { active: false, waiveReason: '' });
  await editTemplate(plant, paused, { active: false, waiveReason: 'Overhaul' });
  await editTemplate(plant, archived, { archived: true, waiveReason: 'Line removed' });
  expect(await states(kept)).toEqual(['overdue', 'pending']);
  expect(await plant.officer.call(templateApi.get, { params: kept })).toMatchObject({
    outstanding: 2,
  });
  expect([...(await states(paused)), ...(await states(archived))]).toEqual(Array(4).fill('waived'));
});

test('a round cannot be walked before its window opens', async () => {
  const [round] = await roundsOf(plant, await createTemplate(plant, { windowMinutes: 120 }));
  expect(round.opensAt).toBe('2027-03-10T07:00:00.000Z');
  await refused(walk(plant.worker, round, START), 409, 'round_not_begun');
  expect((await plant.worker.call(obligationApi.mine)).items).toEqual([]);
  await pass(6 * HOUR);
  expect(await walk(plant.worker, round, server.clock.now())).toMatchObject({ state: 'done' });
});

test('a single round is issued once, and cannot be due in the past', async () => {
  const once = { recurrence: 'once', startDate: '2027-03-11', dueDate: '2027-03-12' };
  await refused(
    createTemplate(plant, { ...once, dueDate: '2027-03-09' }),
    400,
    'due_date_not_ahead',
  );
  const template = await createTemplate(plant, once);
  expect(await states(template)).toEqual([]);
  await pass(DAY);
  await editTemplate(plant, template, { title: 'Before the restart' });
  await pass(5 * DAY);
  expect(await editTemplate(plant, template, { graceHours: 1 })).toMatchObject({
    nextPeriod: null,
  });
  expect(await states(template)).toEqual(['overdue']);
});

test('passing on a pending round tells both people', async () => {
  const [round] = await roundsOf(plant, await createTemplate(plant));
  const params = { id: round.id };
  await plant.officer.call(taskApi.reassign, { params, body: { assigneeId: plant.rectifier.id } });
  expect(await alertsAbout(round)).toEqual(
    expect.arrayContaining([
      { event: 'round_passed_on', userId: plant.worker.id },
      { event: 'round_assigned', userId: plant.rectifier.id },
    ]),
  );
  await walk(plant.rectifier, round, START);
  expect(await plant.worker.call(taskApi.get, { params })).toMatchObject({ state: 'done' });
});

test('a monthly round still alerts after its template has turned daily', async () => {
  const template = await createTemplate(plant, { recurrence: 'monthly', dueDayOfMonth: 13 });
  const [monthly] = await roundsOf(plant, template);
  await editTemplate(plant, template, { recurrence: 'daily', dueTime: '12:00' });
  await pass(3 * DAY + 11 * HOUR);
  expect(await alertsAbout(monthly)).toContainEqual({
    event: 'round_overdue',
    userId: plant.worker.id,
  });
  expect((await plant.worker.call(taskApi.agenda)).items.map(({ id }) => id)).toContain(monthly.id);
});

test('a template whose area was archived before that was refused issues nothing', async () => {
  const template = await createTemplate(plant);
  await server.db
    .updateTable('areas')
    .set({ archivedAt: START })
    .where('id', '=', plant.area.id)
    .execute();
  await server.db
    .updateTable('organisations')
    .set((eb) => ({ revision: eb('revision', '+', 1) }))
    .execute();
  await pass(2 * DAY);
  expect(await states(template)).toEqual(['overdue']);
  expect((await plant.worker.call(taskApi.agenda)).templates).toEqual([]);
  expect(await plant.officer.call(templateApi.get, { params: template })).toMatchObject({
    placeArchived: true,
  });
});
