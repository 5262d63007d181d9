import { DAY, HOUR, MINUTE } from '@safety/domain/common/time';
import { deviceApi } from '@safety/domain/devices/api';
import { sittingApi } from '@safety/domain/exams/api';
import { expect, onTestFinished, test } from 'vitest';

import { startSmsReceiver } from '../alerts/__tests__/support/sms-receiver';
import { addDevice } from '../devices/__tests__/support';
import { addQuestions, setUpExam } from '../exams/__tests__/support';
import { alertsAbout, rowOf, setChain } from '../hazards/__tests__/support';
import { createTemplate, roundsOf } from '../inspections/__tests__/support';
import { verifyRecord } from '../records/verify/record';
import { createPlant } from './support/plant';
import { createInstallation, START, startServer } from './support/server';

async function setUp(options = {}) {
  const server = await startServer(options);
  onTestFinished(server.close);
  const plant = await createPlant(server);
  // Times that are reset must not read as tampering. This runs before the server closes.
  onTestFinished(async () => {
    expect((await verifyRecord(server.services, plant.orgId)).finding).toBeNull();
  });
  /** Does `act` while the clock is a day fast, and then sets it right. */
  async function aDayAhead(act) {
    server.clock.advance(DAY);
    const result = await act();
    server.clock.advance(-DAY);
    return result;
  }
  async function sweepAfter(ms: number) {
    server.clock.advance(ms);
    await server.sweep();
  }
  return { server, plant, aDayAhead, sweepAfter };
}

const eventsAbout = async (server, subject) =>
  (await alertsAbout(server, subject)).map(({ event }) => event);

test('a detector last heard in the future is offline, and alerts unless it reports again', async () => {
  const { server, plant, aDayAhead, sweepAfter } = await setUp();
  const [dead, alive] = [await addDevice(server, plant), await addDevice(server, plant)];
  await aDayAhead(() => Promise.all([dead.beat(), alive.beat()]));
  expect(await dead.view()).toMatchObject({ status: 'offline' });
  expect(await plant.admin.call(deviceApi.counts)).toMatchObject({ offline: 2 });

  await sweepAfter(0);
  await sweepAfter(MINUTE);
  await alive.beat();
  await sweepAfter(4 * MINUTE);
  expect(await dead.alarms()).toMatchObject([{ type: 'offline', waiting: true }]);
  expect(await alive.alarms()).toEqual([]);

  await sweepAfter(DAY - 4 * MINUTE);
  expect(await dead.alarms()).toMatchObject([{ type: 'offline', clearedAt: null }]);
});

test('an SMS that failed under a fast clock is retried at once, and its alarm climbs on time', async () => {
  const gateway = await startSmsReceiver();
  onTestFinished(gateway.close);
  const { server, plant, aDayAhead, sweepAfter } = await setUp({ env: gateway.env });
  const device = await addDevice(server, plant);
  gateway.answer = () => ({ status: 503 });
  await aDayAhead(() => device.alarm({ type: 'gas', value: 80 }).then(server.sweep));
  gateway.answer = () => ({});

  await sweepAfter(0);
  expect(gateway.messages[0]?.text).toContain('80');
  await sweepAfter(10 * MINUTE);
  expect((await device.alarms()).at(-1)).toMatchObject({
    escalationLevel: 1,
    quietAt: expect.any(String),
  });
});

test('readings and maintenance from the future count from now', async () => {
  const { server, plant, aDayAhead, sweepAfter } = await setUp();
  const device = await addDevice(server, plant);
  const { params } = device;
  await aDayAhead(async () => {
    await device.read({ type: 'gas', value: 7 });
    const body = { minutes: 60, reason: 'Calibration' };
    await plant.admin.call(deviceApi.startMaintenance, { params, body });
  });
  await sweepAfter(0);
  const [now, inAnHour] = [START, START + HOUR].map((at) => new Date(at).toISOString());
  expect(await device.view()).toMatchObject({
    readings: [{ at: now }],
    maintenance: { until: inAnHour },
  });
  const series = await plant.admin.call(deviceApi.readings, { params, query: { type: 'gas' } });
  expect(series.points).toMatchObject([{ at: now, value: 7 }]);
});

test('hazards reported or escalated under a fast clock go on climbing', async () => {
  const { server, plant, aDayAhead, sweepAfter } = await setUp();
  await setChain(plant, [plant.otherHead, 4], [plant.bystander, 4], [plant.leader, 4]);
  const earlier = await plant.hazard();
  const during = await aDayAhead(() =>
    server.sweep().then(() => plant.hazard('reported', { level: 'major' })),
  );
  const levels = () =>
    Promise.all([earlier, during].map(async (each) => (await rowOf(server, each)).escalationLevel));

  await sweepAfter(0);
  expect(await levels()).toEqual([1, 0]);
  expect(await eventsAbout(server, during)).toContain('hazard_unopened');
  await sweepAfter(4 * HOUR);
  expect(await levels()).toEqual([2, 1]);
});

test('a round that a fast clock marked overdue alerts when it really is', async () => {
  const { server, plant, aDayAhead, sweepAfter } = await setUp();
  const [round] = await roundsOf(plant, await createTemplate(plant));
  await aDayAhead(server.sweep);
  await sweepAfter(0);
  const before = await eventsAbout(server, round);
  await sweepAfter(10 * HOUR);
  expect((await eventsAbout(server, round)).length).toBeGreaterThan(before.length);
});

test('an exam begun under a fast clock ends after its own minutes', async () => {
  const { server, plant, aDayAhead, sweepAfter } = await setUp();
  await addQuestions(plant, 1);
  const { id } = await setUpExam(plant, [plant.worker]);
  await aDayAhead(() => plant.worker.call(sittingApi.start, { params: { id }, body: {} }));
  await sweepAfter(0);
  await sweepAfter(11 * MINUTE);
  expect(await server.db.selectFrom('examAttempts').select('score').execute()).toEqual([
    { score: 0 },
  ]);
});

test('a clock that was set right while the server was stopped is noticed at the start', async () => {
  const installation = await createInstallation();
  const before = await startServer({ installation, now: START + DAY });
  const device = await addDevice(before, await createPlant(before));
  await device.beat();
  await before.sweep();
  await before.close();

  const server = await startServer({ installation });
  onTestFinished(() => server.close().then(installation.destroy));
  await server.sweep();
  server.clock.advance(5 * MINUTE);
  await server.sweep();
  expect(await server.db.selectFrom('alarms').select('type').execute()).toEqual([
    { type: 'offline' },
  ]);
});
