import { DAY, formatInZone, HOUR } from '@safety/domain/common/time';
import { taskApi, templateApi } from '@safety/domain/inspections/api';
import { organisationApi } from '@safety/domain/organisations/api';
import { afterAll, beforeAll, beforeEach, expect, onTestFinished, test } from 'vitest';

import { refused } from '../../__tests__/support/expectations';
import { createPlant } from '../../__tests__/support/plant';
import { createInstallation, START, startServer } from '../../__tests__/support/server';
import { createTemplate, editTemplate, roundsOf, sweepRounds, walk } from './support';

let server, plant;
beforeAll(async () => {
  server = await startServer();
  plant = await createPlant(server);
});
afterAll(() => server.close());
beforeEach(async () => {
  server.clock.set(START);
  const { items } = await plant.officer.call(templateApi.list);
  for (const template of items) await editTemplate(plant, template, { archived: true });
});

const sweepAt = (shanghaiTime) => {
  server.clock.set(`2027-${shanghaiTime}+08:00`);
  return sweepRounds(server.services, server.clock.now());
};
const days = async (template, of = plant) =>
  (await roundsOf(of, template)).map(
    ({ periodStart, state }) => `${periodStart.slice(5)} ${state}`,
  );
const eventsOf = async (db, { id }) =>
  db
    .selectFrom('auditEvents')
    .select(['entityId', 'action', 'actorId'])
    .where('entityId', 'like', `${id}%`)
    .orderBy('id')
    .execute();
const textsOf = (db, { id }) =>
  db
    .selectFrom('alerts')
    .select(['subjectId', 'userId'])
    .where('subjectId', 'like', `${id}%`)
    .where('channel', '=', 'sms')
    .execute();

test('check 2: the next day brings a pending round, which is overdue after its grace', async () => {
  const template = await createTemplate(plant);
  await walk(plant.worker, (await roundsOf(plant, template))[0], START);
  await sweepAt('03-10T23:59:59');
  expect(await days(template)).toEqual(['03-10 done']);
  await sweepAt('03-11T00:00');
  await sweepAt('03-11T18:59:59');
  expect(await days(template)).toEqual(['03-10 done', '03-11 pending']);

  server.clock.advance(1000);
  expect(await days(template)).toEqual(['03-10 done', '03-11 overdue']);
  await server.sweep();
  await server.sweep();
  const id = `${template.id}_2027-03-11`;
  expect((await eventsOf(server.db, { id })).filter(({ action }) => action === 'overdue')).toEqual([
    { entityId: id, action: 'overdue', actorId: null },
  ]);
  expect((await textsOf(server.db, template)).map(({ userId }) => userId).sort()).toEqual(
    [plant.worker.id, plant.head.id].sort(),
  );
});

test("saving creates the current period's round unless its due time has passed", async () => {
  const template = await createTemplate(plant, { dueTime: '08:00' });
  expect([await days(template), template.nextPeriod]).toEqual([[], '2027-03-11']);
  await editTemplate(plant, template, { dueTime: '18:00' });
  await editTemplate(plant, template, { dueTime: '19:00' });
  expect(await days(template)).toEqual(['03-10 pending']);
});

test('editing changes no round that has begun, even one that the sweep has yet to issue', async () => {
  const template = await createTemplate(plant);
  const was = { title: 'Fire round', assigneeId: plant.worker.id, departmentId: plant.workshop.id };
  const is = { title: 'Exits', assigneeId: plant.rectifier.id, departmentId: plant.warehouse.id };
  server.clock.advance(DAY);
  await editTemplate(plant, template, { ...is, checkPoints: ['Door opens'] });
  await sweepAt('03-12T00:00');
  const { checkPoints } = template;
  expect(await roundsOf(plant, template)).toMatchObject([
    { ...was, checkPoints },
    { ...was, checkPoints },
    { ...is, checkPoints: ['Door opens'] },
  ]);
});

test('days on which it was paused are not back-filled', async () => {
  const template = await createTemplate(plant);
  await editTemplate(plant, template, { active: false });
  await sweepAt('03-13T09:00');
  await editTemplate(plant, template, { active: true });
  await sweepAt('03-14T09:00');
  expect(await days(template)).toEqual(['03-10 overdue', '03-13 overdue', '03-14 pending']);
  const own = (await eventsOf(server.db, template)).filter((e) => e.entityId === template.id);
  expect(own.map(({ action }) => action)).toEqual(['create', 'pause', 'resume']);
});

test('a change of recurrence neither doubles nor loses a period', async () => {
  const template = await createTemplate(plant);
  await editTemplate(plant, template, { recurrence: 'weekly' });
  await sweepAt('03-16T09:00');
  await editTemplate(plant, template, { recurrence: 'daily' });
  await sweepAt('03-17T09:00');
  const rounds = await roundsOf(plant, template);
  expect(rounds.map((r) => `${r.periodStart.slice(8)}-${r.periodEnd.slice(8)}`).sort()).toEqual([
    '10-10',
    '11-14',
    '15-21',
    '17-17',
  ]);
});

test('at 00:30 in Shanghai it is the new month, and the 31st does not drift', async () => {
  server.clock.set('2027-01-31T16:30Z');
  const template = await createTemplate(plant, { recurrence: 'monthly', dueDayOfMonth: 31 });
  await sweepAt('03-01T00:30');
  const rounds = await roundsOf(plant, template);
  expect(rounds.map(({ periodStart, dueAt }) => [periodStart, dueAt])).toEqual([
    ['2027-02-01', '2027-02-28T09:00:00.000Z'],
    ['2027-03-01', '2027-03-31T09:00:00.000Z'],
  ]);
});

test("rounds follow each organisation's own zone through daylight saving", async () => {
  const timeZone = 'America/New_York';
  const abroad = await createPlant(server, { name: 'Hudson Works' });
  await abroad.admin.call(organisationApi.update, { body: { timeZone } });
  server.clock.set('2027-03-13T08:00-05:00');
  const template = await createTemplate(abroad);
  await sweepAt('03-15T11:59');
  const due = (await roundsOf(abroad, template)).map(({ dueAt }) => Date.parse(dueAt));
  expect(due.map((at) => formatInZone(at, timeZone))).toEqual([
    '2027-03-13 17:00',
    '2027-03-14 17:00',
  ]);
  expect(due[1] - due[0]).toBe(23 * HOUR);
});

test('after three days down, two processes issue every missed round once', async () => {
  const installation = await createInstallation();
  const before = await startServer({ installation });
  const template = await createTemplate(await createPlant(before));
  await before.close();

  const now = START + 3 * DAY;
  const both = [await startServer({ installation, now }), await startServer({ installation, now })];
  onTestFinished(() => Promise.all(both.map((one) => one.close())).then(installation.destroy));
  // Two SQLite connections in one thread would wait for each other for ever.
  if (installation.env.DATABASE_URL) await Promise.all(both.map((one) => one.sweep()));
  else await Promise.all([1, 2].map(() => sweepRounds(both[0].services, now)));
  await both[1].sweep();

  const { db } = both[0];
  const rows = await db.selectFrom('tasks').select(['id', 'state']).orderBy('id').execute();
  const ids = [10, 11, 12, 13].map((day) => `${template.id}_2027-03-${day}`);
  expect(rows).toEqual(ids.map((id, index) => ({ id, state: index < 3 ? 'overdue' : 'pending' })));
  const marked = (await eventsOf(db, template)).filter(({ action }) => action === 'overdue');
  expect(marked.map(({ entityId }) => entityId).sort()).toEqual(ids.slice(0, 3));
  expect((await textsOf(db, template)).map(({ subjectId }) => subjectId)).toEqual([ids[2], ids[2]]);
});

test('a long downtime is back-filled over several batches, and the list pages through it', async () => {
  const template = await createTemplate(plant);
  await sweepRounds(server.services, START + 119 * DAY);
  const query = { templateId: template.id, limit: 70 };
  const first = await plant.head.call(taskApi.list, { query });
  const second = await plant.head.call(taskApi.list, { query: { ...query, cursor: first.next } });
  expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(120);
  expect(second.next).toBeNull();
  expect(await textsOf(server.db, template)).toHaveLength(2);
});

test('a template with no place, a bad time or an unfit inspector is refused by field', async () => {
  for (const [field, more] of [
    ['area', { areaId: null }],
    ['dueTime', { dueTime: '24:00' }],
    ['checkPoints', { checkPoints: [] }],
    ['assigneeId', { assigneeId: plant.author.id }],
    ['departmentId', { departmentId: 'elsewhere' }],
  ]) {
    await expect(createTemplate(plant, more)).rejects.toMatchObject({ status: 400, field });
  }
});

test('an edit of an outdated version is refused', async () => {
  const template = await createTemplate(plant);
  await editTemplate(plant, template, { title: 'First', version: 1 });
  await refused(editTemplate(plant, template, { title: 'Second', version: 1 }), 409, 'conflict');
});
