import { auditApi } from '@safety/domain/audit/api';
import { recordsApi } from '@safety/domain/audit/records-api';
import { DAY } from '@safety/domain/common/time';
import { hazardApi } from '@safety/domain/hazards/api';
import { templateApi } from '@safety/domain/inspections/api';
import { organisationApi } from '@safety/domain/organisations/api';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { refused } from '../../__tests__/support/expectations';
import { createPlant } from '../../__tests__/support/plant';
import { startServer } from '../../__tests__/support/server';

let server, plant, cabinet, dock;

// 10 March: the cabinet is reported, assigned and started. 11 March: it is rectified, rejected
// and regraded, and the dock is reported. 20 March: the dock is dismissed.
beforeAll(async () => {
  server = await startServer();
  plant = await createPlant(server);
  const rival = await createPlant(server, { name: 'Rival' });
  await rival.hazard('reported', { title: '配电箱' });
  const { admin, officer, rectifier, bystander } = plant;
  await officer.call(templateApi.create, {
    body: {
      title: 'Evening walk',
      departmentId: plant.workshop.id,
      areaId: plant.area.id,
      checkPoints: ['Doors'],
      recurrence: 'daily',
      dueTime: '18:00',
      graceHours: 1,
      assigneeId: plant.worker.id,
    },
  });
  cabinet = await plant.hazard('rectifying', { title: '配电箱 100% ＯＰＥＮ' });
  const params = { id: cabinet.id };
  server.clock.advance(DAY);
  const attempt = { note: '已加锁', costYuan: 5, media: [await rectifier.photo()] };
  await rectifier.call(hazardApi.rectify, { params, body: attempt });
  await officer.call(hazardApi.reject, { params, body: { reason: 'The "padlock" is rusty' } });
  await officer.call(hazardApi.regrade, { params, body: { level: 'major', reason: 'Live wires' } });
  const body = await plant.reportBody(bystander, { title: 'Oil', areaId: null, area: 'Dock' });
  dock = await bystander.call(hazardApi.report, { body });
  server.clock.advance(9 * DAY);
  await admin.call(hazardApi.dismiss, { params: { id: dock.id }, body: { reason: 'Only rain' } });
  await server.sweep();
});
afterAll(() => server.close());

const WHOLE = 'regrade reject rectify start assign report';

/** People's own steps on hazards, without what the sweep adds. */
async function steps(query, reader = plant.leader) {
  const { items } = await reader.call(auditApi.search, { query: { entity: 'hazard', ...query } });
  return items.flatMap(({ action, actorId }) => (actorId ? action : [])).join(' ');
}

describe('the audit log', () => {
  test.each([
    ['电', WHOLE],
    ['H-2027-0001', WHOLE],
    ['001 open', WHOLE],
    ['%', WHOLE],
    ['_', ''],
    ['pen', ''],
    ['"pad', 'reject'],
    ['加锁', 'rectify'],
    ['驳回', 'reject'],
    ['ray', 'rectify start assign'],
    ['dock', 'report'],
    ['电 dock', ''],
  ])('%s finds: %s', async (q, expected) => {
    expect(await steps({ q })).toBe(expected);
  });

  test('filters combine with words and with each other', async () => {
    expect(await steps({ q: '电', action: 'reject' })).toBe('reject');
    expect(await steps({ q: '电', to: '2027-03-10' })).toBe('start assign report');
    expect(await steps({ from: '2027-03-12' })).toBe('dismiss');
    await refused(steps({ from: '2027-03-12', to: '2027-03-01' }), 400, 'invalid_input');
    expect(await steps({ areaId: plant.area.id, actorId: plant.worker.id })).toBe('report');
    expect(await steps({ entityId: dock.id, q: 'rain' })).toBe('dismiss');
    await refused(steps({ personId: 'nobody' }), 400, 'invalid_input');
  });

  test("a person's history has what they did, and what was done or assigned to them", async () => {
    const personId = plant.rectifier.id;
    expect(await steps({ personId })).toBe('regrade reject rectify start assign');
    expect(await steps({ personId, entity: 'user' })).toContain('invite');
  });

  test('a head reads only their own departments, whatever they ask for', async () => {
    expect(await steps({}, plant.head)).toBe(WHOLE);
    expect(await steps({}, plant.otherHead)).toBe('dismiss report');
    for (const query of [
      { q: '电' },
      { entityId: cabinet.id },
      { departmentId: plant.workshop.id },
    ]) {
      expect(await steps(query, plant.otherHead)).toBe('');
    }
  });

  test('pages follow one another', async () => {
    const page = (cursor?) =>
      plant.leader.call(auditApi.search, {
        query: { q: 'ray', entity: 'hazard', actorId: plant.rectifier.id, limit: 1, cursor },
      });
    const first = await page();
    expect(first.items).toMatchObject([{ action: 'rectify' }]);
    expect(await page(first.next)).toMatchObject({ items: [{ action: 'start' }], next: null });
  });
});

describe('what was open on a day', () => {
  const openOn = async (day, more = {}, reader = plant.leader) =>
    (await reader.call(recordsApi.openHazards, { query: { day, ...more } })).items;

  test('hazards are shown in the state that they had then', async () => {
    expect(await openOn('2027-03-09')).toEqual([]);
    expect(await openOn('2027-03-10')).toMatchObject([
      {
        state: 'rectifying',
        level: 'general',
        deadline: '2027-03-17',
        assigneeName: 'Ray Rectifier',
      },
    ]);
    expect(await openOn('2027-03-14')).toMatchObject([
      { id: dock.id, state: 'reported', assigneeName: null, closedAt: '2027-03-20T01:00:00.000Z' },
      { level: 'major', deadline: '2027-03-14', overdue: false },
    ]);
    expect(await openOn('2027-03-20')).toMatchObject([{ id: cabinet.id, overdue: true }]);
  });

  test('it narrows by place, and keeps to the scope', async () => {
    const day = '2027-03-15';
    expect(await openOn(day, { areaId: plant.area.id })).toMatchObject([{ id: cabinet.id }]);
    expect(await openOn(day, {}, plant.otherHead)).toMatchObject([{ id: dock.id }]);
    expect(await openOn(day, { departmentId: plant.workshop.id }, plant.otherHead)).toEqual([]);
  });

  test('rounds count from when they fell overdue', async () => {
    const query = { day: '2027-03-11' };
    const { items } = await plant.head.call(recordsApi.overdueRounds, { query });
    expect(items.map(({ periodStart }) => periodStart)).toEqual(['2027-03-11', '2027-03-10']);
    expect(await plant.leader.call(recordsApi.dayTotals, { query })).toEqual({
      hazards: 2,
      tasks: 2,
    });
    expect(await plant.otherHead.call(recordsApi.dayTotals, { query })).toEqual({
      hazards: 1,
      tasks: 0,
    });
  });

  test('a department takes in those beneath it', async () => {
    await plant.admin.call(organisationApi.updateDepartment, {
      params: { id: plant.warehouse.id },
      body: { parentId: plant.workshop.id },
    });
    const departmentId = plant.workshop.id;
    expect(await openOn('2027-03-15', { departmentId })).toHaveLength(2);
    expect(await steps({ departmentId, action: 'report' })).toBe('report report');
  });
});
