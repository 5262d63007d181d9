import { execFileSync } from 'node:child_process';

import { auditApi } from '@safety/domain/audit/api';
import { paperApi } from '@safety/domain/audit/paper-api';
import { DAY } from '@safety/domain/common/time';
import { dashboardApi } from '@safety/domain/dashboard/api';
import { alarmApi } from '@safety/domain/devices/alarm-api';
import { deviceApi } from '@safety/domain/devices/api';
import { hazardApi } from '@safety/domain/hazards/api';
import { labelApi, taskApi } from '@safety/domain/inspections/api';
import { organisationApi } from '@safety/domain/organisations/api';
import { peopleApi } from '@safety/domain/organisations/people-api';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { programOrSkip } from '../../../../testing/programs';
import { createPlant, nextPhone } from '../../__tests__/support/plant';
import { startServer } from '../../__tests__/support/server';
import { createTemplate } from '../../inspections/__tests__/support';
import { exportedSheet } from './sheet-support';

let server, plant, top, middle, bottom, bottomHead;

/** Works > Assembly > Paint. Assembly, Paint and the separate workshop each have one of everything. */
beforeAll(async () => {
  server = await startServer();
  plant = await createPlant(server);
  const { admin } = plant;
  const department = (body) => admin.call(organisationApi.createDepartment, { body });
  bottomHead = await plant.add('Pat Painter', ['worker']);
  top = await department({ name: 'Works' });
  middle = await department({ name: 'Assembly', parentId: top.id });
  bottom = await department({ name: 'Paint', parentId: middle.id, headUserId: bottomHead.id });
  const { areas } = await admin.call(organisationApi.structure);
  for (const { id: departmentId, name } of [middle, bottom, plant.workshop]) {
    const areaId = areas.find((area) => area.departmentId === departmentId).id;
    await plant.hazard('awaiting_acceptance', { areaId });
    await createTemplate(plant, { departmentId, areaId, recurrence: 'weekly', dueWeekday: 3 });
    const body = { name: `New in ${name}`, phone: nextPhone(), roles: ['worker'], departmentId };
    await admin.call(peopleApi.invite, { body });
    const { key } = await admin.call(deviceApi.register, { body: { name, areaId } });
    await fetch(`${server.url}/api/ingest/alarms`, {
      method: 'POST',
      headers: { authorization: `Bearer ${key}`, 'content-type': 'application/json' },
      body: JSON.stringify({ type: 'smoke', value: 1 }),
    });
  }
  server.clock.advance(DAY);
});
afterAll(() => server.close());

const sheet = (body, by = plant.leader) => exportedSheet(server, by, body);

test.each([
  ['hazards', hazardApi.list, {}],
  ['rounds', taskApi.list, {}],
  ['devices', deviceApi.list, {}],
  ['alarms', alarmApi.list, {}],
  ['people', peopleApi.list, {}],
  ['events', auditApi.search, { entity: 'hazard', action: 'report' }],
])('a department’s %s include those beneath it', async (_, list, more) => {
  const count = async ({ id }) =>
    (await plant.admin.call(list, { query: { ...more, departmentId: id } })).items.length;
  expect(await Promise.all([top, middle, bottom, { id: 'unknown' }].map(count))).toEqual([
    2, 2, 1, 0,
  ]);
});

test('invite slips and labels include the departments beneath', async (context) => {
  const pdftotext = programOrSkip('pdftotext', context);
  const textOf = (input) => execFileSync(pdftotext, ['-', '-'], { input }).toString();
  const chosen = { departmentId: top.id };
  const { count, pdf } = await plant.admin.call(peopleApi.codeSheet, { body: chosen });
  expect(count).toBe(2);
  expect(textOf(Buffer.from(pdf, 'base64'))).toContain('Works (with those beneath it)');
  const labels = await plant.admin.send(labelApi.sheet, { query: chosen });
  expect(textOf(Buffer.from(await labels.arrayBuffer())).match(/Scan to/g)).toHaveLength(3);
});

test('the dashboard rolls departments up, and its total counts nothing twice', async () => {
  const { total, departments } = await plant.leader.call(dashboardApi.get);
  expect(total).toMatchObject({ open: 3, reported: 3, overdue: 3, costYuan: 361.5 });
  expect(departments.map(({ name, open }) => `${name} ${open}`).slice(-4)).toEqual(
    expect.arrayContaining(['Works 2', 'Assembly 2', 'Paint 1']),
  );
  expect(departments.find(({ id }) => id === top.id)).toMatchObject({
    costYuan: 241,
    overdueBy: [{ name: 'Wen Worker', count: 2 }],
    pressing: [{ departmentId: middle.id }, { departmentId: bottom.id }],
  });
  expect((await bottomHead.call(dashboardApi.get)).departments).toMatchObject([{ id: bottom.id }]);
});

test('the statistics roll departments up, and show what is a parent’s own', async () => {
  const found = async (by) =>
    (await sheet({ kind: 'statistics', year: 2027 }, by)).rows.map(
      (row) => `${row.Department.trim()} ${row['General Found']}`,
    );
  expect((await found(plant.leader)).filter((row) => row !== 'Workshop 1')).toEqual([
    'Works (with those beneath it) 2',
    'Assembly (with those beneath it) 2',
    'Assembly (itself) 1',
    'Paint 1',
    'Total 3',
  ]);
  expect(await found(bottomHead)).toEqual(['Paint 1', 'Total 1']);
});

test('a spreadsheet names its filter, and a head’s says that it is not the whole', async () => {
  const filter = { departmentId: top.id, level: 'general', state: 'open', from: '2027-03-01' };
  const ledger = await sheet({ kind: 'ledger', filter });
  expect(ledger.rows).toHaveLength(2);
  expect(ledger.title).toBe('Riverside Works Works Hazard ledger');
  expect(ledger.subtitle).toMatch(
    /^State: Open · Level: General · Department: Works \(with those beneath it\) · From 2027-03-01 · Exported/,
  );
  expect((await sheet({ kind: 'ledger', filter, language: 'zh' })).subtitle).toContain(
    '部门：Works（含下级部门）',
  );
  expect((await sheet({ kind: 'ledger' })).subtitle).toMatch(/^Exported/);
  expect((await sheet({ kind: 'ledger' }, bottomHead)).subtitle).toMatch(
    /^Only what the exporter may see/,
  );

  const [{ id, number }] = (await plant.leader.call(hazardApi.list)).items;
  const search = { q: 'fire', entity: 'hazard', entityId: id, personId: plant.worker.id };
  expect((await sheet({ kind: 'events', filter: search })).subtitle).toContain(
    `Involving: Wen Worker · Kind: Hazards · History of: ${number} Blocked fire exit · Searched for: fire`,
  );
});

test('reversed dates are refused at the last day', async () => {
  const reversed = { from: '2027-03-10', to: '2027-03-09' };
  const message = expect.stringContaining('This cannot be before the first day');
  const refusal = (call) =>
    call.then(
      () => null,
      (error) => ({ ...error, message: error.message }),
    );
  for (const list of [hazardApi.list, taskApi.list, auditApi.search, dashboardApi.get]) {
    expect(await refusal(plant.leader.call(list, { query: reversed }))).toMatchObject({
      field: 'to',
      message,
    });
  }
  const beyondThisMonth = plant.leader.call(dashboardApi.get, { query: { from: '2027-04-01' } });
  expect(await refusal(beyondThisMonth)).toMatchObject({ field: 'to', message });
  for (const kind of ['ledger', 'events']) {
    const start = plant.leader.call(paperApi.start, { body: { kind, filter: reversed } });
    expect(await refusal(start)).toMatchObject({ field: 'filter.to', message });
  }
});
