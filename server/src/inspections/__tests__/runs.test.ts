import { randomUUID } from 'node:crypto';

import { DAY, HOUR, toIso } from '@safety/domain/common/time';
import { hazardApi } from '@safety/domain/hazards/api';
import { roundsAt } from '@safety/domain/inspections/agenda';
import { taskApi } from '@safety/domain/inspections/api';
import { handoverApi } from '@safety/domain/organisations/handover-api';
import { EMPTY_ROSTER } from '@safety/domain/shifts/roster';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';

import { refused } from '../../__tests__/support/expectations';
import { createPlant } from '../../__tests__/support/plant';
import { START, startServer } from '../../__tests__/support/server';
import { overdueAtInstant } from '../queries';
import { createTemplate, editTemplate, roundsOf, sweepRounds, walk } from './support';

let server, plant, template, round;
beforeAll(async () => {
  server = await startServer();
  plant = await createPlant(server);
});
afterAll(() => server.close());
beforeEach(async () => {
  server.clock.set(START);
  if (template) await editTemplate(plant, template, { archived: true });
  template = await createTemplate(plant);
  [round] = await roundsOf(plant, template);
});

const pass = (ms) => {
  server.clock.advance(ms);
  return sweepRounds(server.services, server.clock.now());
};
const ours = (rounds) => rounds.filter(({ templateId }) => templateId === template.id);
const agendaOf = async (person) =>
  ours((await person.call(taskApi.agenda)).items).map(
    (r) => `${r.periodStart.slice(8)} ${r.state}`,
  );
const TIMETABLE = { timeZone: 'Asia/Shanghai', roster: EMPTY_ROSTER };

/** The round that the worker's phone shows at that instant, if it goes offline now. */
const seenOffline = async (at) =>
  ours(roundsAt(await plant.worker.call(taskApi.agenda), at, TIMETABLE)).findLast(
    ({ periodStart }) => Date.parse(`${periodStart}T00:00+08:00`) > START,
  );

test('a hazard reported from a round is linked both ways, and each mark keeps its time', async () => {
  const params = { id: round.id };
  const hazard = await plant.worker.call(taskApi.report, {
    params,
    body: await plant.reportBody(),
  });
  expect(hazard.taskInstanceId).toBe(round.id);
  expect(await plant.head.call(hazardApi.get, { params: { id: hazard.id } })).toMatchObject({
    source: 'inspection',
    taskInstanceId: round.id,
  });

  const [first, second] = [toIso(START - 60_000), toIso(START)];
  const marks = [
    { ok: false, markedAt: first, hazardId: hazard.id },
    { ok: true, markedAt: second },
  ];
  await walk(plant.worker, round, START, { marks, scannedAt: first });
  expect(await plant.head.call(taskApi.get, { params })).toMatchObject({
    state: 'done',
    late: false,
    offered: false,
    results: [
      { point: 'Exits are clear', ok: false, markedAt: first, hazardNumber: hazard.number },
      { point: 'Extinguishers are charged', ok: true, markedAt: second, hazardId: null },
    ],
    run: { byName: 'Wen Worker', scannedAt: first, clockSuspect: false },
  });
});

test('a run needs every point marked, and a real hazard for each that is not OK', async () => {
  const ok = { ok: true, markedAt: toIso(START) };
  const submit = (...marks) => walk(plant.worker, round, START, { marks });
  await refused(submit(ok), 400, 'points_unmarked');
  await refused(submit(ok, { ...ok, ok: false }), 400, 'invalid_input');
  await refused(submit(ok, { ...ok, ok: false, hazardId: 'lost' }), 400, 'hazard_missing');
  expect(await agendaOf(plant.worker)).toEqual(['10 pending']);
});

test('an overdue round that is then run is done, and stays marked late', async () => {
  await pass(11 * HOUR);
  expect(await walk(plant.worker, round, server.clock.now())).toMatchObject({
    state: 'done',
    late: true,
  });
});

test('one finished offline in time is on time though the sweep marked it, and keeps both times', async () => {
  await pass(2 * DAY);
  expect(await walk(plant.worker, round, START + HOUR)).toMatchObject({
    state: 'done',
    late: false,
    completedAt: toIso(START + HOUR),
    run: { finishedAt: toIso(START + HOUR), receivedAt: toIso(START + 2 * DAY) },
  });
});

test('only the newest overdue round is offered, but a run for any is accepted', async () => {
  await pass(3 * DAY);
  expect(await agendaOf(plant.worker)).toEqual(['12 overdue', '13 pending']);
  expect((await plant.worker.call(taskApi.get, { params: round })).offered).toBe(false);

  await walk(plant.worker, (await roundsOf(plant, template))[2], server.clock.now());
  expect(await agendaOf(plant.worker)).toEqual(['13 pending', '12 done']);
  expect((await walk(plant.worker, round, server.clock.now())).state).toBe('done');
});

test("a phone offline past midnight works out the server's own round, and can beat the sweep", async () => {
  const later = START + 2 * DAY;
  const derived = await seenOffline(later);
  server.clock.set(later);
  const done = await walk(plant.worker, derived, later);
  await pass(0);
  const rounds = await roundsOf(plant, template);
  expect(rounds.map(({ state }) => state)).toEqual(['overdue', 'overdue', 'done']);
  const { results, run, completedAt } = done;
  expect(rounds[2]).toEqual({ ...derived, state: 'done', results, run, completedAt });
});

test.each([
  ['edited', () => ({ checkPoints: ['Something else'] })],
  ['paused', () => ({ active: false })],
  ['archived', () => ({ archived: true })],
  ['reassigned', () => ({ assigneeId: plant.rectifier.id })],
  ['made monthly', () => ({ recurrence: 'monthly' })],
])('a run and its hazard arrive though the template was %s meanwhile', async (_, edit) => {
  const later = START + 2 * DAY;
  const derived = await seenOffline(later);
  await editTemplate(plant, template, edit());
  await pass(2 * DAY);

  const params = { id: derived.id };
  const hazard = await plant.worker.call(taskApi.report, {
    params,
    body: await plant.reportBody(),
  });
  const marks = [false, true].map((ok) => ({
    ok,
    markedAt: toIso(later),
    hazardId: ok ? null : hazard.id,
  }));
  await walk(plant.worker, derived, later, { marks });
  const stored = await plant.worker.call(taskApi.get, { params });
  expect(stored).toMatchObject({ state: 'done', late: false, run: { byId: plant.worker.id } });
  expect(stored.results.map(({ point }) => point)).toEqual(template.checkPoints);
});

test('a run for a period that never was, or has not begun, is refused', async () => {
  const on = (day) => walk(plant.worker, { ...round, id: `${template.id}_${day}` }, START);
  await refused(on('2027-03-09'), 404, 'not_found');
  await refused(on('2027-02-30'), 404, 'not_found');
  await refused(on('2027-03-11'), 409, 'round_not_begun');
});

test('repeats of one run all succeed, and a second person is told who finished it', async () => {
  const id = randomUUID();
  const answers = await Promise.all([1, 2, 3].map(() => walk(plant.worker, round, START, { id })));
  expect(answers).toEqual(answers.map(() => answers[0]));
  await expect(walk(plant.officer, round, START)).rejects.toMatchObject({
    status: 409,
    message: expect.stringContaining('Wen Worker already finished this round, at 2027-03-10 09:00'),
  });
  const events = server.db.selectFrom('auditEvents').select('action');
  expect(await events.where('entityId', '=', round.id).execute()).toEqual([{ action: 'complete' }]);
});

test('of two people who finish together, one wins', async () => {
  const both = [plant.worker, plant.head].map((person) => walk(person, round, START));
  const outcomes = await Promise.allSettled(both);
  expect(outcomes.map(({ reason }) => reason?.code ?? 'won').sort()).toEqual([
    'already_done',
    'won',
  ]);
});

test('one round can go to a stand-in, whose run still arrives if it is passed on again', async () => {
  const giveTo = ({ id }) =>
    plant.officer.call(taskApi.reassign, { params: round, body: { assigneeId: id } });
  await giveTo(plant.bystander);
  expect([await agendaOf(plant.worker), await agendaOf(plant.bystander)]).toEqual([
    [],
    ['10 pending'],
  ]);
  await giveTo(plant.otherHead);
  expect((await walk(plant.bystander, round, START)).state).toBe('done');
  await refused(giveTo(plant.worker), 409, 'already_done');
});

test("the list filters by state, department and due day, within the caller's scope", async () => {
  await walk(plant.worker, round, START);
  await pass(3 * DAY);
  const list = async (person, query) =>
    ours((await person.call(taskApi.list, { query })).items).map((r) => r.periodStart.slice(8));
  expect(await list(plant.leader, { state: 'overdue' })).toEqual(['12', '11']);
  expect(await list(plant.head, { state: 'pending' })).toEqual(['13']);
  expect(await list(plant.worker, { state: 'done' })).toEqual(['10']);
  expect(await list(plant.leader, { from: '2027-03-11', to: '2027-03-11' })).toEqual(['11']);
  expect(await list(plant.leader, { departmentId: plant.warehouse.id })).toEqual([]);
  expect(await list(plant.otherHead, {})).toEqual([]);
});

test('what was overdue at an instant is known after it has been done', async () => {
  await pass(DAY);
  await walk(plant.worker, round, START + DAY);
  const tasks = server.db.selectFrom('tasks').where('templateId', '=', template.id);
  const at = (instant) => overdueAtInstant(tasks, instant).select('id').execute();
  expect(await at(START + 9 * HOUR)).toEqual([]);
  expect(await at(START + 12 * HOUR)).toEqual([{ id: round.id }]);
  expect(await at(START + DAY)).toEqual([]);
});

test('a handover moves templates and unfinished rounds, and leaves finished ones', async () => {
  await walk(plant.worker, round, START);
  await pass(DAY);
  const people = { from: plant.worker.id, to: plant.rectifier.id };
  await plant.admin.call(handoverApi.deactivate, {
    params: { id: people.from },
    body: { successorId: people.to },
  });
  await pass(DAY);
  expect((await roundsOf(plant, template)).map(({ assigneeId }) => assigneeId)).toEqual([
    people.from,
    people.to,
    people.to,
  ]);
});
