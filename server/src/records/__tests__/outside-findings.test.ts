import { execFileSync } from 'node:child_process';

import { paperApi } from '@safety/domain/audit/paper-api';
import { DAY } from '@safety/domain/common/time';
import { hazardApi } from '@safety/domain/hazards/api';
import { afterEach, beforeEach, expect, test } from 'vitest';

import { createPlant } from '../../__tests__/support/plant';
import { startServer } from '../../__tests__/support/server';
import { accept, detail, move, rectify } from '../../hazards/__tests__/support';
import { verifyRecord } from '../verify/record';
import { exportedSheet } from './sheet-support';

const reason = 'Looked again';
const ORDER = {
  source: 'government',
  finder: 'District bureau',
  foundOn: '2027-03-08',
  documentNumber: 'No. 17',
  orderedDeadline: '2027-03-31',
};
let server, plant;

beforeEach(async () => {
  server = await startServer();
  plant = await createPlant(server);
});
afterEach(() => server.close());

const refused = (call, code) => expect(call).rejects.toMatchObject({ code });

async function register(order = {}, more = {}, by = plant.officer) {
  const body = await plant.reportBody(by, { ...more, outside: { ...ORDER, ...order } });
  return by.call(hazardApi.report, { body });
}

async function close(hazard) {
  await move(plant.officer, 'assign', hazard, { assigneeId: plant.rectifier.id });
  await move(plant.rectifier, 'start', hazard);
  await rectify(plant.rectifier, hazard);
  await accept(plant.leader, hazard);
}

const start = (by, kind, { id }) =>
  by.call(paperApi.start, { body: { kind, language: 'en', hazardId: id } });

async function printed(kind, hazard) {
  const { id } = await start(plant.officer, kind, hazard);
  await server.sweep();
  const file = await plant.officer.send(paperApi.file, { params: { id } });
  const input = Buffer.from(await file.arrayBuffer());
  return execFileSync('pdftotext', ['-layout', '-', '-'], { input })
    .toString()
    .replace(/\s+/g, ' ');
}

test('only an overseer registers one, and not for a day that has yet to come', async () => {
  await refused(register({}, {}, plant.head), 'officer_needed');
  await refused(register({ foundOn: '2027-03-11' }), 'day_in_future');
  await refused(register({ orderedDeadline: '2027-03-07' }), 'invalid_input');
  expect(await register({ orderedDeadline: '2027-03-09' })).toMatchObject({ overdue: true });
});

test('whoever typed the ordered deadline cannot take the work on with it', async () => {
  const hazard = await register();
  const own = { assigneeId: plant.officer.id, reason };
  await refused(move(plant.officer, 'assign', hazard, own), 'own_deadline');
  await move(plant.officer, 'assign', hazard, { assigneeId: plant.rectifier.id });
  await refused(move(plant.officer, 'reassign', hazard, own), 'own_deadline');
  expect((await move(plant.leader, 'reassign', hazard, own)).deadline).toBe('2027-03-31');
});

test.each([
  ['2027-03-31', '2027-03-17'],
  ['2027-03-12', '2027-03-12'],
])('one ordered for %s that its registrar fixes on the spot is due on %s', async (ordered, due) => {
  const fix = { media: [await plant.officer.photo()] };
  const hazard = await register({ orderedDeadline: ordered }, { fix });
  await move(plant.leader, 'reject', hazard, { reason });
  expect(await detail(plant.officer, hazard)).toMatchObject({
    state: 'rectifying',
    deadline: due,
    orderedDeadline: ordered,
  });
  await server.sweep();
  expect((await verifyRecord(server.services, plant.orgId)).finding).toBeNull();
});

test('a downgrade gives back the ordered deadline, and never more', async () => {
  const regrade = async (hazard, level) =>
    (await move(plant.leader, 'regrade', hazard, { level, reason })).deadline;
  const mistaken = await register();
  expect(await regrade(mistaken, 'major')).toBe('2027-03-13');
  expect(await regrade(mistaken, 'general')).toBe('2027-03-31');
  const urgent = await register({ orderedDeadline: '2027-03-12' }, { level: 'major' });
  expect(await regrade(urgent, 'general')).toBe('2027-03-12');
});

test("one reply covers a document's findings, and claims no more than was done", async () => {
  const done = await register({}, { title: 'Dark sign' });
  const open = await register({ documentNumber: 'No. 71' }, { title: 'Missing guard' });
  const wrong = await register({}, { title: 'Entered twice' });
  await register({ documentNumber: 'No. 18' }, { title: 'Another order' });
  await move(plant.officer, 'correct', open, { documentNumber: 'No. 17', reason });
  await move(plant.officer, 'dismiss', wrong, { reason });
  await close(done);
  server.clock.advance(22 * DAY);

  await refused(start(plant.head, 'reply', done), 'officer_needed');
  await refused(start(plant.officer, 'reply', await plant.hazard()), 'paper_not_due');
  const [summary, first, second, third, ...more] = (await printed('reply', open)).split(/\d\. H-/);
  expect(more).toEqual([]);
  expect(summary).toContain('3 in all: 1 rectified and accepted, 1 unfinished, 1 dismissed.');
  expect(first).toMatch(/Dark sign.*Lee Leader.*Before.*After/);
  expect(first).not.toContain('Not accepted by');
  expect(second).toMatch(/Missing guard.*Not accepted by the ordered deadline/);
  expect(second).not.toContain('After');
  expect(third).toContain(reason);
});

test('the ledger and the dossier give its source, its clause, who was told and its re-check', async () => {
  const hazard = await register({ source: 'expert' }, { level: 'major' });
  await refused(
    move(plant.head, 'disclose', hazard, { congressToldOn: '2027-03-11' }),
    'day_in_future',
  );
  await move(plant.head, 'disclose', hazard, { clause: 'Article 3' });
  await close(hazard);
  await move(plant.head, 'disclose', hazard, { regulatorToldOn: '2027-03-09' });
  for (const days of [15, 15]) {
    server.clock.advance(days * DAY);
    await plant.officer.call(hazardApi.counts);
  }
  await move(plant.officer, 'recheck', hazard, { media: [await plant.officer.photo()] });

  const { rows } = await exportedSheet(server, plant.officer, { kind: 'ledger', language: 'en' });
  expect(rows).toMatchObject([
    {
      Source: 'Outside expert',
      Reporter: 'District bureau',
      'Date found': '2027-03-08',
      'Document number': 'No. 17',
      Clause: 'Article 3',
      'Regulator told': '2027-03-09',
      'Result of re-check': 'The fix held',
    },
  ]);
  const dossier = await printed('dossier', hazard);
  expect(dossier).toMatch(/Article 3.*The fix held.*C-1/);
  expect(dossier).not.toContain('2027-03-08 00:00');
});
