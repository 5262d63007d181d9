import { DAY, HOUR } from '@safety/domain/common/time';
import { dashboardApi } from '@safety/domain/dashboard/api';
import { hazardApi } from '@safety/domain/hazards/api';
import { obligationApi } from '@safety/domain/obligations/api';
import { organisationApi } from '@safety/domain/organisations/api';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';

import { createPlant } from '../../__tests__/support/plant';
import { startServer } from '../../__tests__/support/server';
import { exportedSheet } from '../../records/__tests__/sheet-support';
import { verifyRecord } from '../../records/verify/record';
import { detail, move, rectify, toldOf, waitingOfKind } from './support';

const reason = 'Looked again';
let server, plant;

beforeEach(async () => {
  server = await startServer();
  plant = await createPlant(server);
});
afterEach(() => server.close());

const refused = (call, code) => expect(call).rejects.toMatchObject({ code });
const told = (hazard, event) => toldOf(server, plant, hazard, event);

async function warehouseArea() {
  const { areas } = await plant.admin.call(organisationApi.structure);
  return areas.find(({ departmentId }) => departmentId === plant.warehouse.id);
}

describe('a correction', () => {
  test('keeps both values, and tells the new head, who then manages it', async () => {
    const [hazard, { id: areaId }] = [await plant.hazard(), await warehouseArea()];
    await refused(move(plant.head, 'correct', hazard, { reason }), 'nothing_corrected');
    await move(plant.head, 'correct', hazard, { title: 'Locked door', areaId, reason });
    const shown = await detail(plant.otherHead, hazard);
    expect(shown).toMatchObject({ title: 'Locked door', departmentName: 'Warehouse' });
    expect(shown.moves).toContain('assign');
    expect(shown.timeline.at(-1).detail).toMatchObject({
      reason,
      before: { title: 'Blocked fire exit', department: 'Workshop' },
      after: { title: 'Locked door', department: 'Warehouse' },
    });
    expect(await told(hazard, 'hazard_moved')).toEqual(['otherHead']);
    expect((await detail(plant.head, hazard)).moves).toEqual([]);

    const typed = { area: 'East gate', departmentId: plant.workshop.id, reason };
    expect(await move(plant.officer, 'correct', hazard, typed)).toMatchObject({
      areaId: null,
      area: 'East gate',
      departmentName: 'Workshop',
    });
    await server.sweep();
    expect((await verifyRecord(server.services, plant.orgId)).finding).toBeNull();
  });

  test('leaves the figures and rows of a past period as they were', async () => {
    const hazard = await plant.hazard('awaiting_acceptance');
    const march = { from: '2027-03-01', to: '2027-03-31' };
    async function figures(person, query) {
      const { departments } = await person.call(dashboardApi.get, { query });
      return departments
        .filter(({ carriedOut }) => carriedOut > 0)
        .map(({ name, reported, costYuan }) => [name, reported, costYuan]);
    }
    async function rows(person, { id: departmentId }) {
      const query = { ...march, departmentId, figure: 'reported' };
      return (await person.call(hazardApi.list, { query })).items.length;
    }
    const quarter = { kind: 'statistics', language: 'en', year: 2027, quarter: 1 };
    const past = async () => [
      await figures(plant.leader, march),
      await figures(plant.head, march),
      await figures(plant.otherHead, march),
      await rows(plant.head, plant.workshop),
      await rows(plant.leader, plant.warehouse),
      (await exportedSheet(server, plant.leader, quarter)).rows,
    ];
    server.clock.advance(25 * DAY);
    const printed = await past();
    expect(printed[0]).toEqual([['Workshop', 1, 120.5]]);
    await move(plant.officer, 'correct', hazard, { departmentId: plant.warehouse.id, reason });
    server.clock.advance(HOUR);
    await move(plant.officer, 'correct', hazard, { category: 'plant', reason });
    expect(await past()).toEqual(printed);
    const april = { from: '2027-04-01', to: '2027-04-30' };
    expect(await figures(plant.leader, april)).toEqual([['Warehouse', 0, 0]]);
  });
});

test('a comment reaches those in the conversation, and can follow closure', async () => {
  const hazard = await plant.hazard('closed');
  await move(plant.leader, 'comment', hazard, { text: 'Who paid?' });
  expect(await told(hazard, 'hazard_commented')).toEqual(['officer', 'rectifier', 'worker']);
  await move(plant.rectifier, 'comment', hazard, { text: 'We did' });
  expect(await told(hazard, 'hazard_commented')).toContain('leader');
  const { state, timeline } = await detail(plant.worker, hazard);
  expect([state, timeline.at(-1).detail.comment]).toEqual(['closed', 'We did']);
});

test('a hazard is nudged once in four hours, whoever tries and however quickly', async () => {
  const hazard = await plant.hazard('assigned');
  const tries = [plant.head, plant.leader].map((by) => move(by, 'nudge', hazard));
  const outcomes = (await Promise.allSettled(tries)).map((one) => one.reason?.code ?? 'sent');
  expect(outcomes.sort()).toEqual(['just_nudged', 'sent']);
  expect((await detail(plant.officer, hazard)).moves).not.toContain('nudge');
  server.clock.advance(4 * HOUR);
  await move(plant.officer, 'nudge', hazard);
  expect(await told(hazard, 'hazard_nudged')).toEqual(['rectifier', 'rectifier']);
});

describe('a request for more time', () => {
  const ask = (by, hazard) => move(by, 'ask_time', hazard, { deadline: '2027-04-01', reason });
  const waiting = (person) => waitingOfKind(person, 'time_request');

  test('waits on the managers, and changes nothing until one grants it', async () => {
    const hazard = await plant.hazard('rectifying');
    expect((await ask(plant.rectifier, hazard)).deadline).toBe('2027-03-17');
    await refused(ask(plant.rectifier, hazard), 'already_asked');
    expect(await told(hazard, 'time_asked')).toEqual(['officer']);
    expect([await waiting(plant.head), await waiting(plant.otherHead)]).toEqual([[hazard.id], []]);
    await move(plant.head, 'refuse_time', hazard, { reason });
    expect(await told(hazard, 'time_refused')).toEqual(['rectifier']);
    expect(await waiting(plant.head)).toEqual([]);

    await ask(plant.rectifier, hazard);
    await move(plant.head, 'extend', hazard, { deadline: '2027-03-25', reason });
    expect(await told(hazard, 'time_granted')).toEqual(['rectifier']);
    expect(await detail(plant.head, hazard)).toMatchObject({
      deadline: '2027-03-25',
      timeRequest: null,
    });
  });

  test('cannot be answered by the manager who made it', async () => {
    const hazard = await plant.hazard();
    await move(plant.officer, 'assign', hazard, { assigneeId: plant.head.id });
    await ask(plant.head, hazard);
    expect(await waiting(plant.head)).toEqual([]);
    const granted = { deadline: '2027-04-01', reason };
    await refused(move(plant.head, 'extend', hazard, granted), 'own_assignment');
  });

  test('lapses when the work is submitted or passed on', async () => {
    const [done, passed] = [await plant.hazard('rectifying'), await plant.hazard('rectifying')];
    for (const hazard of [done, passed]) await ask(plant.rectifier, hazard);
    await rectify(plant.rectifier, done);
    await move(plant.head, 'reassign', passed, { assigneeId: plant.worker.id, reason });
    expect((await plant.head.call(obligationApi.mine)).counts.time_request).toBe(0);
  });
});

test('opening, commenting and nudging make no decision stale, but another decision does', async () => {
  const hazard = await plant.hazard('assigned');
  const extend = (deadline) =>
    move(plant.head, 'extend', hazard, { version: hazard.version, deadline, reason });
  await move(plant.rectifier, 'start', hazard);
  await move(plant.leader, 'nudge', hazard);
  expect((await extend('2027-03-20')).deadline).toBe('2027-03-20');
  await move(plant.worker, 'comment', hazard, { text: 'Still there' });
  await expect(extend('2027-03-21')).rejects.toMatchObject({
    code: 'conflict',
    message: expect.stringContaining('Hugh Head'),
  });
});

test('a downgraded hazard gets its seven days, unless a manager chose fewer than three', async () => {
  const major = () => plant.hazard('reported', { level: 'major' });
  const [mistaken, hurried] = [await major(), await major()];
  const assigneeId = plant.rectifier.id;
  await move(plant.head, 'assign', hurried, { assigneeId, deadline: '2027-03-11' });
  server.clock.advance(DAY);
  const downgrade = (hazard) => move(plant.leader, 'regrade', hazard, { level: 'general', reason });
  expect((await downgrade(hurried)).deadline).toBe('2027-03-11');
  await downgrade(mistaken);
  expect(await detail(plant.head, mistaken)).toMatchObject({
    deadline: '2027-03-17',
    defaultDeadline: '2027-03-17',
  });
});

test("a duplicate's reporter can open its original, and others are offered no link", async () => {
  const original = await plant.hazard();
  const { id: areaId } = await warehouseArea();
  const body = await plant.reportBody(plant.bystander, { areaId });
  const duplicate = await plant.bystander.call(hazardApi.report, { body });
  await refused(detail(plant.bystander, original), 'not_found');
  await move(plant.officer, 'dismiss', duplicate, { reason, duplicateOfId: original.id });
  expect((await detail(plant.bystander, duplicate)).related.original.id).toBe(original.id);
  expect((await detail(plant.bystander, original)).number).toBe(original.number);
  expect((await detail(plant.rectifier, duplicate)).related.original).toBeNull();
});
