import { DAY, MINUTE, SECOND, toIso } from '@safety/domain/common/time';
import { alarmApi } from '@safety/domain/devices/alarm-api';
import { taskApi } from '@safety/domain/inspections/api';
import { obligationApi } from '@safety/domain/obligations/api';
import { handoverApi } from '@safety/domain/organisations/handover-api';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { createPlant } from '../../__tests__/support/plant';
import { startServer } from '../../__tests__/support/server';
import { addDevice } from '../../devices/__tests__/support';
import { verifyRecord } from '../../records/verify/record';
import { createTemplate, editTemplate, roundsOf, walk } from './support';

let server, plant;

beforeAll(async () => {
  server = await startServer();
  plant = await createPlant(server);
});
afterAll(() => server.close());

const now = () => server.clock.now();
const lines = (count) => Array.from({ length: count }, (_, at) => `Point ${at}`);
const roundWith = async (fields = {}) =>
  (await roundsOf(plant, await createTemplate(plant, { dueTime: '23:59', ...fields })))[0];
const codeOf = (request) =>
  request.then(
    () => 'accepted',
    ({ code }) => code,
  );
const seenBy = (person, { id }) => person.call(taskApi.get, { params: { id } });
const countersign = async (person, { id }, note?) =>
  person.call(taskApi.countersign, {
    params: { id },
    body: { signatureKey: await person.signature(), note },
  });

/** Who has the round in their list of things to countersign. */
async function asked({ id }) {
  const names = [];
  for (const [name, person] of Object.entries(plant.people)) {
    const { items } = await person.call(obligationApi.mine, { query: { limit: 200 } });
    if (items.some((item) => item.id === id && item.kind === 'countersignature')) names.push(name);
  }
  return names;
}

describe('a required scan', () => {
  test('is asked for, and a reason takes its place with a flag', async () => {
    const round = await roundWith({ requires: ['scan'] });
    expect(await codeOf(walk(plant.worker, round, now()))).toBe('scan_needed');
    const { run } = await walk(plant.worker, round, now(), { noScanReason: 'Label is torn' });
    expect(run.flags).toEqual([{ kind: 'unscanned', reason: 'Label is torn' }]);
    const other = await roundWith({ requires: ['scan'] });
    const scanned = await walk(plant.worker, other, now(), { scannedAt: toIso(now() - MINUTE) });
    expect(scanned.run.flags).toBeUndefined();
  });

  test('needs a place that has a label', async () => {
    const fields = { requires: ['scan'], areaId: null, area: 'Yard' };
    expect(await codeOf(createTemplate(plant, fields))).toBe('label_needed');
  });
});

test('a required signature is sealed with the round, and a photo is not one', async () => {
  const round = await roundWith({ requires: ['signature'] });
  const signedWith = (key) => walk(plant.worker, round, now(), { signed: true, media: [key] });
  expect(await codeOf(walk(plant.worker, round, now()))).toBe('signature_needed');
  expect(await codeOf(signedWith(await plant.worker.photo()))).toBe('wrong_media');
  const { run } = await signedWith(await plant.worker.signature());
  const { evidence } = await seenBy(plant.head, round);
  expect(evidence).toMatchObject([{ id: run.signatureId, kind: 'signature' }]);
  await server.sweep();
  expect(await verifyRecord(server.services, plant.orgId)).toMatchObject({
    finding: null,
    files: 1,
  });
});

test('naming a laxer version of the template is flagged, and still needs the supervisor', async () => {
  const round = await roundWith({ requires: ['scan', 'signature', 'countersignature'] });
  const { version } = await editTemplate(plant, { id: round.templateId }, { requires: [] });
  const done = await walk(plant.worker, round, now(), { templateVersion: version });
  expect(done.run.flags.map(({ kind }) => kind)).toEqual(['unscanned', 'unsigned']);
  expect(done.countersignDueAt).not.toBeNull();
});

describe('a countersignature', () => {
  test('waits on the head, is given once, and then waits on nobody', async () => {
    const round = await roundWith({ requires: ['countersignature'] });
    expect(await codeOf(countersign(plant.head, round))).toBe('nothing_to_countersign');
    const done = await walk(plant.worker, round, now());
    expect(done).toMatchObject({ state: 'done', countersignDueAt: toIso(now() + DAY) });
    expect(await asked(round)).toEqual(['head']);
    const alerts = server.db
      .selectFrom('alerts')
      .select('userId')
      .where('subjectId', '=', round.id);
    expect(await alerts.execute()).toEqual([{ userId: plant.head.id }]);

    const { countersignature } = await countersign(plant.head, round);
    expect(countersignature).toMatchObject({ byName: 'Hugh Head' });
    expect(await codeOf(countersign(plant.officer, round))).toBe('already_countersigned');
    expect(await asked(round)).toEqual([]);
  });

  test.each([
    ['head', ['officer']],
    ['admin', ['head']],
  ])('is never given by the %s who walked it', async (name, expected) => {
    const round = await roundWith({ requires: ['countersignature'] });
    await walk(plant[name], round, now());
    expect((await seenBy(plant[name], round)).canCountersign).toBe(false);
    expect(await codeOf(countersign(plant[name], round))).toBe('own_walk');
    expect(await codeOf(countersign(plant.worker, round))).toBe('not_a_supervisor');
    expect(await asked(round)).toEqual(expected);
  });
});

test('the only supervisor’s own round waits on nobody, and says why', async () => {
  const { admin, officer, leader, head, ...small } = await createPlant(server);
  const fields = { dueTime: '23:59', requires: ['countersignature'], assigneeId: admin.id };
  const firm = { ...small, officer: admin };
  for (const { id } of [officer, leader, head]) {
    await admin.call(handoverApi.deactivate, { params: { id }, body: { successorId: admin.id } });
  }
  const [round] = await roundsOf(firm, await createTemplate(firm, fields));
  expect(await walk(admin, round, now())).toMatchObject({
    countersignDueAt: null,
    run: { flags: [{ kind: 'no_countersigner' }] },
  });
});

describe('a fast round', () => {
  const ticked = async (points, { took, marking }) => {
    const round = await roundWith({ checkPoints: lines(points) });
    const marks = lines(points).map((_, at) => ({
      ok: true,
      markedAt: toIso(now() - marking + (marking * at) / (points - 1)),
    }));
    return walk(plant.worker, round, now(), { marks, startedAt: toIso(now() - took) });
  };

  test.each([
    [30, 9 * SECOND, 9 * SECOND, 9],
    [30, 10 * MINUTE, 9 * SECOND, 9],
    [5, 9.9 * SECOND, 4 * SECOND, 9],
    [5, 10 * SECOND, 4 * SECOND, undefined],
    [4, SECOND, SECOND, undefined],
    [30, 10 * MINUTE, 30 * SECOND, undefined],
  ])('of %i points in %i ms, marked in %i', async (points, took, marking, seconds) => {
    const { state, run } = await ticked(points, { took, marking });
    expect(state).toBe('done');
    expect(run.flags).toEqual(seconds && [{ kind: 'fast', points, seconds }]);
  });

  test('is listed as flagged, and a supervisor answers it in words', async () => {
    const round = await ticked(30, { took: SECOND, marking: SECOND });
    const { items } = await plant.head.call(taskApi.list, { query: { flagged: true } });
    expect(items.map(({ id }) => id)).toContain(round.id);
    expect(items.every(({ run }) => run.flags.length > 0)).toBe(true);
    expect(await codeOf(countersign(plant.head, round))).toBe('explanation_needed');
    const answered = await countersign(plant.head, round, 'Walked again with him');
    expect(answered.run.flags).toEqual(round.run.flags);
  });
});

test('a round with no hazard is flagged only while a sensor in its area is in alarm', async () => {
  const flagsOf = async (fields = {}, more = {}) =>
    (await walk(plant.worker, await roundWith(fields), now(), more)).run.flags;
  const device = await addDevice(server, plant);
  await device.alarm({ type: 'gas', value: 30 });
  const [{ id }] = await device.alarms();
  const flagged = [{ kind: 'alarm', alarmId: id, device: 'Gas detector', type: 'gas' }];
  expect(await flagsOf()).toEqual(flagged);
  expect(await flagsOf({ areaId: null, area: 'Yard' })).toBeUndefined();
  const markedAt = toIso(now());
  const marks = [
    { ok: true, markedAt },
    { ok: false, hazardId: (await plant.hazard()).id, markedAt },
  ];
  expect(await flagsOf({}, { marks })).toBeUndefined();

  const reported = await roundWith();
  await plant.worker.call(taskApi.report, {
    params: { id: reported.id },
    body: await plant.reportBody(),
  });
  expect((await walk(plant.worker, reported, now())).run.flags).toBeUndefined();

  // A walk that was made offline is judged by its own time.
  const offline = await roundWith();
  const walkedAt = now();
  server.clock.advance(MINUTE);
  await device.alarm({ type: 'gas', cleared: true });
  server.clock.advance(11 * MINUTE);
  expect(await flagsOf()).toBeUndefined();
  expect((await walk(plant.worker, offline, walkedAt)).run.flags).toEqual(flagged);

  await device.alarm({ type: 'smoke' });
  const [smoke] = await device.alarms();
  await plant.head.call(alarmApi.acknowledge, {
    params: { id: smoke.id },
    body: { outcome: 'false_alarm', note: 'Steam' },
  });
  expect(await flagsOf()).toBeUndefined();
});
