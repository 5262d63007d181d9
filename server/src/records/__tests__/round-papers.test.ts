import { execFileSync } from 'node:child_process';

import { paperApi } from '@safety/domain/audit/paper-api';
import { checklistApi } from '@safety/domain/checklists/api';
import { DAY, HOUR, MINUTE, toIso } from '@safety/domain/common/time';
import { taskApi } from '@safety/domain/inspections/api';
import { expect, onTestFinished, test } from 'vitest';

import { createPlant } from '../../__tests__/support/plant';
import { startServer } from '../../__tests__/support/server';
import { createTemplate, roundsOf, walk } from '../../inspections/__tests__/support';
import { conclude, planTeam, signTeam, walkedTeam } from '../../inspections/__tests__/team-support';
import { dropGuards, edit, erase } from './tampering';

const POINTS = [
  { id: 'valve', text: 'Valve is shut' },
  { id: 'pressure', text: 'Pressure', kind: 'number', unit: 'MPa', max: 0.8 },
];

async function setUp() {
  const server = await startServer();
  onTestFinished(server.close);
  const plant = await createPlant(server);
  /** Its text with every run of white space as one space, or why there is no paper. */
  async function print(request, by = plant.officer) {
    const { id } = await by.call(paperApi.start, { body: { ...request, language: 'en' } });
    await server.sweep();
    const { failure } = await by.call(paperApi.get, { params: { id } });
    if (failure) return failure;
    const file = await by.send(paperApi.file, { params: { id } });
    const input = Buffer.from(await file.arrayBuffer());
    return execFileSync('pdftotext', ['-layout', '-', '-'], { input })
      .toString()
      .replace(/\s+/g, ' ');
  }
  async function gauges(fields = {}) {
    const { id } = await plant.officer.call(checklistApi.create, {
      body: { title: 'Air', points: POINTS },
    });
    return createTemplate(plant, { checklistId: id, ...fields });
  }
  function read(round, value, { hazardId = undefined, ...more } = {}) {
    const markedAt = toIso(server.clock.now());
    const marks = [
      { pointId: 'valve', result: 'ok', markedAt },
      { pointId: 'pressure', result: hazardId ? 'hazard' : 'ok', value, hazardId, markedAt },
    ];
    return walk(plant.worker, round, server.clock.now(), { marks, ...more });
  }
  async function pass(time) {
    server.clock.advance(time);
    await server.sweep();
  }
  const latest = async (template) => (await roundsOf(plant, template)).at(-1);
  return { server, plant, print, gauges, read, pass, latest };
}

const march = ({ id }) => ({ kind: 'month', templateId: id, month: '2027-03' });

test('a round’s record holds its readings, flags and both signatures', async () => {
  const { plant, print, gauges, read, latest } = await setUp();
  const round = await latest(await gauges({ requires: ['scan', 'signature', 'countersignature'] }));
  const media = [await plant.worker.signature()];
  await read(round, 0.65, { signed: true, media, noScanReason: 'Label is torn' });
  const request = { kind: 'round', taskId: round.id };
  expect(await print(request)).toContain('Done · Not scanned · Awaiting countersignature');
  const body = { signatureKey: await plant.head.signature(), note: 'New label ordered' };
  await plant.head.call(taskApi.countersign, { params: { id: round.id }, body });
  const text = await print(request);
  expect(text).toContain('2 Pressure ≤ 0.8 MPa 0.65 MPa · OK 03-10 09:00:00');
  expect(text).toContain('The label was not scanned: Label is torn');
  expect(text).toMatch(/New label ordered.*Inspector · Wen Worker Countersigned by · Hugh Head/);
  await expect(print(request, plant.otherHead)).rejects.toMatchObject({ status: 404 });
});

test('a month’s sheet shows each day as done, missed, waived or late', async () => {
  const { plant, print, gauges, read, pass, latest } = await setUp();
  const template = await gauges();
  await read(await latest(template), 0.65);
  await pass(2 * DAY);
  const waived = { params: { id: (await latest(template)).id }, body: { reason: 'Shutdown' } };
  await plant.officer.call(taskApi.waive, waived);
  await pass(DAY + 11 * HOUR);
  await read(await latest(template), 0.95, { hazardId: (await plant.hazard()).id });
  await pass(12 * HOUR);

  const text = await print(march(template));
  expect(text).toContain('Done 1 · Done late 1 · Missed 1 · Waived 1 · Pending 1');
  expect(text).toContain('Valve is shut √ M W √ Pressure (≤ 0.8 MPa) 0.65 M W 0.95');
  expect(text).toContain('[1] 03-12 Waived · Shutdown · Olive Officer');
  expect(text).toContain(
    '[2] 03-13 Done late · 2027-03-13 20:00 Pressure · 0.95 MPa · Hazard · H-2027-0001',
  );
  const refusal = { code: 'no_rounds_in_month' };
  await expect(print({ ...march(template), month: '2027-02' })).rejects.toMatchObject(refusal);
  await expect(print(march(template), plant.otherHead)).rejects.toMatchObject(refusal);
});

test('rounds that share a day each have their own rows', async () => {
  const { print, gauges, read, pass, latest } = await setUp();
  const template = await gauges({ recurrence: 'hourly', everyHours: 2, graceHours: 0 });
  await read(await latest(template), 0.61);
  await pass(4 * HOUR + MINUTE);
  await read(await latest(template), 0.63);
  expect(await print(march(template))).toMatch(
    /08:00 .* 0\.61 .* 10:00 Valve is shut M .* 12:00 .* 0\.63/,
  );
});

test('a team’s report is a draft until it is concluded, and says who has not signed', async () => {
  const { server, plant, print } = await setUp();
  const team = await walkedTeam(server, plant);
  const request = { kind: 'team', teamId: team.id };
  expect(await print(request)).toContain('This is a draft.');
  await conclude(plant.leader, team);
  await signTeam(plant.worker, team);
  const text = await print(request);
  expect(text).toContain('OK 4');
  expect(text).toContain('Fit for the holiday');
  expect(text).toContain('Wen Worker · 2027-03-10 09:00 Ray Rectifier · Not signed');
});

test('no paper is made from a round or a team that was changed outside the system', async () => {
  const { server, plant, print, gauges, read, pass, latest } = await setUp();
  const templates = [await gauges(), await gauges(), await gauges()];
  const [changed, deleted, moved] = await Promise.all(templates.map(latest));
  const teams = [await planTeam(plant), await planTeam(plant)];
  await read(changed, 0.65);
  await pass(DAY);
  await dropGuards(server.db);
  await edit('tasks', changed.id, { completedById: plant.head.id })(server.db);
  await erase('tasks', deleted.id)(server.db);
  await edit('tasks', moved.id, { periodEnd: '2027-02-01' })(server.db);
  await edit('teamInspections', teams[0].id, { conclusion: 'All good' })(server.db);
  await erase('tasks', teams[1].rounds[0].id)(server.db);
  for (const request of [
    { kind: 'round', taskId: changed.id },
    ...templates.map(march),
    ...teams.map(({ id }) => ({ kind: 'team', teamId: id })),
  ]) {
    expect(await print(request)).toContain('differs from what was sealed');
  }
});
