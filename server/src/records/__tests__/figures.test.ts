import { DAY, toIso } from '@safety/domain/common/time';
import { dashboardApi } from '@safety/domain/dashboard/api';
import { hazardApi } from '@safety/domain/hazards/api';
import { PLAN_PARTS } from '@safety/domain/hazards/plan';
import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';

import { createPlant } from '../../__tests__/support/plant';
import { startServer } from '../../__tests__/support/server';
import { accept, move, rectify } from '../../hazards/__tests__/support';
import { exportedSheet } from './sheet-support';

const COST = 'Cost (yuan)';
const WHOLE_PLAN = Object.fromEntries(PLAN_PARTS.map((part) => [part, 'Written']));

async function plantAt(time) {
  const server = await startServer({ now: Date.parse(time) });
  onTestFinished(() => server.close());
  const plant = await createPlant(server);
  const sheet = (body) => exportedSheet(server, plant.leader, body);
  return {
    server,
    plant,
    sheet,
    statistics: async (year, quarter?) => (await sheet({ kind: 'statistics', year, quarter })).rows,
    dashboard: async (from, to) =>
      (await plant.leader.call(dashboardApi.get, { query: { from, to } })).total,
  };
}

test('a hazard found in December and fixed in January is carried over, with its cost', async () => {
  const { server, plant, sheet, statistics, dashboard } = await plantAt('2027-12-30T09:00+08:00');
  const hazard = await plant.hazard('rectifying');
  await move(plant.leader, 'dismiss', await plant.hazard(), { reason: 'Not a hazard' });
  server.clock.advance(4 * DAY);
  await rectify(plant.rectifier, hazard, 80_000);
  await accept(plant.officer, hazard);

  expect((await statistics(2027)).at(-1)).toMatchObject({
    'General Carried in': 0,
    'General Found': 2,
    'General Dismissed': 1,
    'General Fixed': 0,
    'General Carried out': 1,
    [COST]: 0,
  });
  expect((await statistics(2028)).at(-1)).toMatchObject({
    'General Carried in': 1,
    'General Found': 0,
    'General Fixed': 1,
    'General Carried out': 0,
    'General Rate': 1,
    [COST]: 80_000,
  });
  expect(await dashboard('2027-12-01', '2027-12-31')).toMatchObject({ reported: 2, costYuan: 0 });
  expect(await dashboard('2028-01-01', '2028-01-31')).toMatchObject({ fixed: 1, costYuan: 80_000 });
  const ledger = await sheet({ kind: 'ledger', filter: { from: '2028-01-01', figure: 'fixed' } });
  expect(ledger.rows).toMatchObject([{ Number: hazard.number }]);
  expect(ledger.notes).toEqual([
    'Carried in 1 · Found 0 · Dismissed 0 · Fixed 1 · Carried out 0 · Money spent ¥80,000.00',
  ]);
});

test('a later regrade, plan or offline report leaves a past quarter as it was', async () => {
  const { server, plant, sheet, statistics } = await plantAt('2027-03-31T22:00+08:00');
  const [general, major] = [
    await plant.hazard(),
    await plant.hazard('reported', { level: 'major' }),
  ];
  const printed = await statistics(2027, 1);
  const takenAt = toIso(server.clock.now());
  server.clock.advance(DAY);
  await move(plant.leader, 'regrade', general, { level: 'major', reason: 'Worse than it looked' });
  await move(plant.leader, 'plan', major, { plan: WHOLE_PLAN });
  await plant.hazard('reported', { media: [await plant.worker.photo({ takenAt })] });

  expect(await statistics(2027, 1)).toEqual(printed);
  expect((await statistics(2027, 2)).at(-1)).toMatchObject({
    'General Carried in': 1,
    'General Found': 1,
    'Major Found': 0,
    'Major Carried out': 2,
    Upgraded: 1,
    'Major, carried out under a plan': 1,
  });
  const april = await sheet({ kind: 'ledger', filter: { from: '2027-04-01', level: 'general' } });
  expect(april.rows).toMatchObject([{ 'Date found': '2027-03-31', 'Date received': '2027-04-01' }]);
  expect(april.notes).toEqual([
    'Carried in 1 · Found 1 · Dismissed 0 · Fixed 0 · Carried out 1 · Money spent ¥0.00 · Upgraded 1',
  ]);
});

test('the ledger keeps a missed deadline on show, and calls no dismissed attempt completed', async () => {
  const { server, plant, sheet } = await plantAt('2027-03-01T09:00+08:00');
  const hazard = await plant.hazard('rectifying');
  server.clock.advance(10 * DAY);
  await move(plant.officer, 'extend', hazard, { deadline: '2027-03-20', reason: 'Parts are late' });
  await rectify(plant.rectifier, hazard, 50);
  await move(plant.leader, 'dismiss', hazard, { reason: 'The line was scrapped' });
  const [row] = (await sheet({ kind: 'ledger' })).rows;
  expect(row).toMatchObject({
    Deadline: '2027-03-20',
    'Default deadline': '2027-03-08',
    'Missed deadlines': '2027-03-08',
    Completed: undefined,
  });
});

const QUARTERS = [
  ['2027-01-01', '2027-03-31'],
  ['2027-04-01', '2027-06-30'],
  ['2027-07-01', '2027-09-30'],
  ['2027-10-01', '2027-12-31'],
];

/** Does the step to an open hazard, and returns the hazard as it then is. */
async function act(plant, hazard, { action, fen }) {
  const reason = 'Looked again';
  if (action === 'dismiss') return move(plant.leader, 'dismiss', hazard, { reason });
  if (action === 'plan') return move(plant.leader, 'plan', hazard, { plan: WHOLE_PLAN });
  if (action === 'regrade') {
    const level = hazard.level === 'major' ? 'general' : 'major';
    return move(plant.leader, 'regrade', hazard, { level, reason });
  }
  if (hazard.state === 'rectifying') return rectify(plant.rectifier, hazard, fen / 100);
  return fen % 3
    ? accept(plant.officer, hazard)
    : move(plant.officer, 'reject', hazard, { reason });
}

test('periods add up, agree on screen and paper, and never change once they are over', async () => {
  const { server, plant, statistics, dashboard } = await plantAt('2027-01-01T00:00+08:00');
  const step = fc.record({
    action: fc.constantFrom(
      'report',
      'report',
      'work',
      'work',
      'work',
      'work',
      'regrade',
      'dismiss',
      'plan',
    ),
    pick: fc.nat(),
    fen: fc.integer({ min: 1, max: 9_999_999 }),
  });
  const hazards = [];
  const printed = [];
  for (const [quarter, [from, to]] of QUARTERS.entries()) {
    // Steps fall on the quarter's first and last millisecond, and between them.
    const [first, last] = [
      Date.parse(`${from}T00:00+08:00`),
      Date.parse(`${to}T23:59:59.999+08:00`),
    ];
    for (const [index, each] of fc.sample(step, { seed: quarter, numRuns: 24 }).entries()) {
      server.clock.set(
        first + ((last - first + 1) * Math.floor(index / 6)) / 3 - Number(index >= 18),
      );
      const open = hazards.filter(({ closedAt }) => !closedAt);
      const hazard = open[each.pick % open.length];
      if (hazard && each.action !== 'report') Object.assign(hazard, await act(plant, hazard, each));
      else
        hazards.push(
          await plant.hazard('rectifying', { level: each.pick % 2 ? 'major' : 'general' }),
        );
    }
    printed.push((await statistics(2027, quarter + 1)).at(-1));
  }

  const both = (row, figure) => row[`General ${figure}`] + row[`Major ${figure}`];
  const sum = (rows, key) =>
    rows.reduce((total, row) => total + Math.round(row[key] * 100), 0) / 100;
  const inState = (state) => hazards.filter((hazard) => hazard.state === state).length;
  const year = (await statistics(2027)).at(-1);
  expect([both(year, 'Found'), both(year, 'Fixed'), both(year, 'Dismissed'), year[COST]]).toEqual([
    hazards.length,
    inState('closed'),
    inState('dismissed'),
    sum(hazards, 'costYuan'),
  ]);
  for (const key of [
    'General Found',
    'General Fixed',
    'Major Found',
    'Major Fixed',
    'General Dismissed',
    COST,
  ]) {
    expect(year[key]).toBeGreaterThan(0);
    expect(sum(printed, key)).toBe(year[key]);
  }
  for (const [quarter, row] of printed.entries()) {
    expect((await statistics(2027, quarter + 1)).at(-1)).toEqual(row);
    for (const [level, sign] of [
      ['General', -1],
      ['Major', 1],
    ]) {
      const own = (figure) => row[`${level} ${figure}`];
      const entered = own('Carried in') + own('Found') + sign * (row.Upgraded - row.Downgraded);
      expect(entered - own('Dismissed') - own('Fixed')).toBe(own('Carried out'));
      expect(row[`${level} Carried in`]).toBe(printed[quarter - 1]?.[`${level} Carried out`] ?? 0);
    }
    const [from, to] = QUARTERS[quarter];
    const shown = await dashboard(from, to);
    expect(shown).toMatchObject({
      carriedIn: both(row, 'Carried in'),
      reported: both(row, 'Found'),
      fixed: both(row, 'Fixed'),
      carriedOut: both(row, 'Carried out'),
      dismissed: both(row, 'Dismissed'),
      costYuan: row[COST],
    });
    const listed = async (figure) =>
      (await plant.leader.call(hazardApi.list, { query: { from, to, figure } })).items;
    for (const figure of ['carriedIn', 'reported', 'fixed', 'carriedOut', 'dismissed']) {
      expect(await listed(figure)).toHaveLength(shown[figure]);
    }
    expect(sum(await listed('cost'), 'costYuan')).toBeGreaterThanOrEqual(shown.costYuan);
  }
});
