import { chainApi } from '@safety/domain/alerts/chain-api';
import { DAY, HOUR, MINUTE, SECOND, toIso } from '@safety/domain/common/time';
import { alarmApi } from '@safety/domain/devices/alarm-api';
import { deviceApi } from '@safety/domain/devices/api';
import { organisationApi } from '@safety/domain/organisations/api';
import { describe, expect, onTestFinished, test } from 'vitest';

import { refused } from '../../__tests__/support/expectations';
import { createPlant } from '../../__tests__/support/plant';
import { startServer } from '../../__tests__/support/server';
import { startSmsReceiver } from '../../alerts/__tests__/support/sms-receiver';
import { addDevice, textedAbout } from './support';

const TWO_LEVELS = [
  { type: 'gas', raiseAt: 10, clearAt: 5, severity: 'warning' },
  { type: 'gas', raiseAt: 25, clearAt: 20 },
];
const GAS = { type: 'gas', value: 30, unit: '%LEL' };
const WARNING = { ...GAS, severity: 'warning' };
const ALL_CLEAR = { type: 'gas', cleared: true };
/** The head, step 1 and the safety officer. */
const CRITICAL = ['head', 'leader', 'officer'];

/** One detector in a plant whose chain is the leader, a bystander and the admin. */
async function setUp(thresholds = [], type = 'gas', env = {}) {
  const server = await startServer({ env });
  onTestFinished(server.close);
  const plant = await createPlant(server);
  const steps = [plant.leader, plant.bystander, plant.admin].map(({ id }) => ({
    userId: id,
    afterHours: 4,
  }));
  await plant.admin.call(chainApi.set, { body: { steps } });
  // Its pauses raise no sensor fault, which would be the newest alarm.
  const device = await addDevice(server, plant, { thresholds, staleAfterMinutes: 2880 });
  const seen = new Map();

  /** The newest alarm, with who has been texted about it since the last look. */
  async function look() {
    const [{ id }] = await device.alarms();
    const all = await textedAbout(server, plant, id);
    const texted = all.slice(seen.get(id) ?? 0);
    seen.set(id, all.length);
    server.clock.advance(SECOND);
    return { ...(await plant.admin.call(alarmApi.get, { params: { id } })), texted };
  }
  async function read(...values) {
    for (const value of values) {
      server.clock.advance(SECOND);
      await device.read({ type, value, unit: '%LEL' });
    }
    return look();
  }
  async function send(...messages) {
    for (const message of messages) await device.alarm(message);
    return look();
  }
  /** Time passes, with the device alive but saying nothing of its alarm. */
  async function after(time) {
    server.clock.advance(time);
    await device.beat();
    await server.sweep();
    return look();
  }
  async function acknowledge(outcome = 'resolved', who = plant.head) {
    const [{ id }] = await device.alarms();
    return who.call(alarmApi.acknowledge, {
      params: { id },
      body: { outcome, note: 'Valve shut' },
    });
  }
  const textsTo = ({ id }) =>
    server.db
      .selectFrom('alerts')
      .select(['title', 'body', 'state'])
      .where((eb) => eb.and({ userId: id, channel: 'sms' }))
      .orderBy('createdAt')
      .execute();
  return { server, plant, device, steps, look, read, send, after, acknowledge, textsTo };
}

const actionsOf = ({ timeline }) => timeline.map(({ action }) => action);

describe('after a person has concluded an alarm', () => {
  test('severity steps down, and a second leak alerts and needs a new acknowledgement', async () => {
    const { plant, read, acknowledge } = await setUp(TWO_LEVELS);
    const { id, texted } = await read(30);
    expect(texted).toEqual(CRITICAL);
    await acknowledge();
    expect(await read(22)).toMatchObject({ severity: 'critical', value: 22, texted: [] });
    expect(await read(12, 6)).toMatchObject({ severity: 'warning', value: 6, texted: [] });
    const again = { id, severity: 'critical', waiting: true, outcome: null, texted: CRITICAL };
    expect(await read(95)).toMatchObject(again);

    await acknowledge('false_alarm', plant.officer);
    expect((await read(95)).timeline).toMatchObject([
      { action: 'raise' },
      { actorId: plant.head.id, detail: { alarmOutcome: 'resolved', note: 'Valve shut' } },
      { action: 'ease', detail: { severity: 'warning' } },
      { action: 'worsen', detail: { severity: 'critical' } },
      { actorId: plant.officer.id, detail: { alarmOutcome: 'false_alarm' } },
    ]);
  });

  test.each([
    ['a new peak', [30], [30, 29, 30], 31, CRITICAL],
    ['a rise below the peak', [95, 26], [26, 27, 26], 60, CRITICAL],
    ['a warning that comes back', [30], [12, 6], 11, ['head']],
  ])('%s alerts, and steady readings do not', async (_, before, steady, rise, texted) => {
    const { read, acknowledge } = await setUp(TWO_LEVELS);
    await read(...before);
    await acknowledge();
    expect(await read(...steady)).toMatchObject({ outcome: 'resolved', texted: [] });
    expect(await read(rise)).toMatchObject({ outcome: null, waiting: true, texted });
  });

  test('a hazard report that waited offline does not acknowledge a later alert', async () => {
    const { plant, read, look, acknowledge } = await setUp(TWO_LEVELS);
    const { id } = await read(30);
    await acknowledge();
    const body = await plant.reportBody(plant.head);
    await read(95);
    const hazard = await plant.head.call(alarmApi.reportHazard, { params: { id }, body });
    expect(await look()).toMatchObject({ hazardId: hazard.id, waiting: true, outcome: null });
  });

  test("a device's own alarm alerts when its value or its severity rises again", async () => {
    const { send, acknowledge } = await setUp();
    await send(GAS);
    await acknowledge();
    expect(await send(GAS, WARNING)).toMatchObject({ severity: 'warning', texted: [] });
    expect(await send(GAS)).toMatchObject({ waiting: true, texted: CRITICAL });
    await acknowledge();
    expect(await send({ ...GAS, value: 95 })).toMatchObject({ waiting: true, texted: CRITICAL });
  });
});

describe('an alarm that is no longer reported', () => {
  test('stays active, says that its state is unknown, and climbs until acknowledged', async () => {
    const { plant, send, after, acknowledge, textsTo } = await setUp();
    await send(GAS);
    expect(await after(9 * MINUTE)).toMatchObject({ quietAt: null, texted: ['bystander'] });
    const unknown = { clearedAt: null, quietAt: expect.any(String) };
    expect(await after(5 * MINUTE)).toMatchObject({ ...unknown, texted: ['admin'] });
    expect(await textsTo(plant.admin)).toMatchObject([
      { body: 'Escalated to you: Gas 30 %LEL, no longer reported: state unknown (Gas detector)' },
    ]);
    expect(await after(30 * MINUTE)).toMatchObject({ ...unknown, texted: ['admin'] });
    await acknowledge('checking');
    expect(await after(DAY)).toMatchObject({ ...unknown, texted: [] });
    expect(await acknowledge()).toMatchObject({ clearCause: 'person', quietAt: null });
  });

  test('is unknown too when its readings stop, and known again when they return', async () => {
    const { read, after, acknowledge } = await setUp(TWO_LEVELS);
    await read(12);
    await acknowledge('checking');
    expect(await after(10 * MINUTE)).toMatchObject({ quietAt: expect.any(String) });
    expect(await read(7)).toMatchObject({ quietAt: null, clearedAt: null, texted: [] });
    expect(await read(12)).toMatchObject({ outcome: null, waiting: true, texted: ['head'] });
  });

  test.each(['checking', 'resolved'])(
    'alerts afresh at its next signal, though %s',
    async (outcome) => {
      const { server, send, acknowledge } = await setUp();
      await send(GAS);
      await acknowledge(outcome);
      server.clock.advance(10 * MINUTE);
      expect(await send(GAS)).toMatchObject({ outcome: null, waiting: true, texted: CRITICAL });
    },
  );

  test('reaches the top of the chain though its device reports only every 15 minutes', async () => {
    const { server, send, after } = await setUp();
    await send(WARNING);
    for (let reports = 0; reports < 8; reports++) {
      server.clock.advance(15 * MINUTE);
      expect((await send(WARNING)).texted).toEqual(['head']);
      await after(0);
    }
    expect(await after(0)).toMatchObject({ escalationLevel: 2 });
  });

  test('is cleared by a person once concluded, but never against its readings', async () => {
    const { plant, read, send, acknowledge } = await setUp(TWO_LEVELS);
    const clear = ({ id }) => plant.head.call(alarmApi.clear, { params: { id }, body: {} });
    const gas = await read(30);
    await acknowledge();
    await refused(clear(gas), 409, 'still_reported');

    const smoke = await send({ type: 'smoke' });
    await refused(clear(smoke), 409, 'not_concluded');
    expect(await acknowledge()).toMatchObject({ clearedAt: null });
    expect(await clear(smoke)).toMatchObject({ clearCause: 'person' });
    expect(await send({ type: 'smoke' })).toMatchObject({ count: 1, texted: CRITICAL });
  });

  test('shuts out no alarm of another type', async () => {
    const { server, send } = await setUp();
    await send(...Array.from({ length: 20 }, (_, zone) => ({ type: `zone ${zone}` })));
    server.clock.advance(10 * MINUTE);
    expect(await send(GAS)).toMatchObject({ type: 'gas', texted: CRITICAL });
  });
});

describe('the climb', () => {
  test('of a critical alarm takes five minutes a step, with a reminder every thirty', async () => {
    const { plant, send, after, acknowledge } = await setUp();
    const { id, texted } = await send(GAS);
    expect(texted).toEqual(CRITICAL);
    await refused(plant.bystander.call(alarmApi.get, { params: { id } }), 404, 'not_found');
    const heard = [];
    for (const minutes of [4, 1, 4, 1, 29, 1, 30])
      heard.push((await after(minutes * MINUTE)).texted);
    expect(heard).toEqual([[], ['bystander'], [], ['admin'], [], ['admin'], ['admin']]);

    const seen = await plant.bystander.call(alarmApi.get, { params: { id } });
    expect(seen).toMatchObject({ canOpenDevice: false, cameraId: null });
    await acknowledge('checking', plant.bystander);
    expect((await after(HOUR)).texted).toEqual([]);
  });

  test("follows the admin's minutes, which saving only the steps keeps", async () => {
    const { plant, steps, send, after } = await setUp();
    const save = (body) => plant.admin.call(chainApi.set, { body });
    await refused(save({ steps, criticalMinutes: 0 }), 400, 'invalid_input');
    await save({ steps, criticalMinutes: 2 });
    await save({ steps: steps.slice(0, 2) });
    expect(await plant.admin.call(chainApi.get)).toMatchObject({ criticalMinutes: 2 });
    await send(GAS);
    expect((await after(2 * MINUTE)).texted).toEqual(['bystander']);
  });

  test('of a warning takes an hour a step, and starts again when it turns critical', async () => {
    const { send, after } = await setUp();
    expect((await send(WARNING)).texted).toEqual(['head']);
    expect((await after(59 * MINUTE)).texted).toEqual([]);
    expect((await after(MINUTE)).texted).toEqual(['bystander', 'leader']);
    expect((await after(HOUR)).texted).toEqual(['admin']);
    expect(await send(GAS)).toMatchObject({ escalationLevel: 0, texted: CRITICAL });
    expect((await after(5 * MINUTE)).texted).toEqual(['bystander']);
  });

  test('keeps its pace when a critical alarm eases, and each step hears once after it clears', async () => {
    const { plant, read, after, textsTo } = await setUp(TWO_LEVELS);
    await read(30, 12);
    expect((await after(5 * MINUTE)).texted).toEqual(['bystander']);
    await read(0);
    expect((await after(5 * MINUTE)).texted).toEqual(['admin']);
    expect((await textsTo(plant.admin))[0].body).toContain('since cleared');
    expect((await after(HOUR)).texted).toEqual([]);
  });

  test('loses no queued message when the alarm clears', async () => {
    const { server, plant, send, after, textsTo } = await setUp();
    await send(GAS);
    await after(5 * MINUTE);
    // As a gateway that is down leaves it.
    const retrying = { state: 'queued', runAt: server.clock.now() + HOUR } as const;
    await server.db.updateTable('alerts').set(retrying).where('channel', '=', 'sms').execute();
    await send(ALL_CLEAR);
    expect(await textsTo(plant.bystander)).toMatchObject([{ state: 'queued' }]);
  });
});

describe('a flapping sensor', () => {
  test('reopens its one alarm, with no new message until it is more severe', async () => {
    const { device, send, after, acknowledge } = await setUp();
    const pairs = Array.from({ length: 30 }, () => [WARNING, ALL_CLEAR]).flat();
    const flapped = await send(...pairs);
    expect(flapped).toMatchObject({
      count: 30,
      waiting: true,
      texted: ['head'],
      omittedEvents: 39,
    });
    await acknowledge('checking');
    const reopened = { id: flapped.id, clearedAt: null, outcome: 'checking', texted: [] };
    expect(await send(WARNING)).toMatchObject(reopened);
    expect(await send(ALL_CLEAR, GAS)).toMatchObject({ waiting: true, texted: CRITICAL });

    await send(ALL_CLEAR);
    await acknowledge('checking');
    await after(10 * MINUTE);
    expect(await send(GAS)).toMatchObject({ id: flapped.id, waiting: true, texted: CRITICAL });
    await send(ALL_CLEAR);
    await after(DAY);
    await send(GAS);
    expect(await device.alarms()).toHaveLength(2);
  });

  test('sends no more for readings that swing across both thresholds', async () => {
    const { device, read } = await setUp(TWO_LEVELS);
    expect((await read(30, 12, 30, 0, 12, 30, 0, 30)).texted).toEqual(CRITICAL);
    expect(await device.alarms()).toMatchObject([{ severity: 'critical', clearedAt: null }]);
  });

  test('never hides a real leak behind the alarm of a calibration', async () => {
    const { plant, device, send } = await setUp();
    const { params } = device;
    await plant.head.call(deviceApi.startMaintenance, {
      params,
      body: { minutes: 5, reason: 'Span gas' },
    });
    await send({ ...GAS, value: 50 }, ALL_CLEAR);
    await plant.head.call(deviceApi.endMaintenance, { params, body: {} });
    expect(await send(GAS)).toMatchObject({ peak: 30, texted: CRITICAL });
  });
});

describe('the worst value', () => {
  test('is kept with its time, beside the first and the latest, and told up the chain', async () => {
    const { server, plant, read, after, textsTo } = await setUp(TWO_LEVELS);
    const peakAt = toIso(server.clock.now() + 2 * SECOND);
    const alarm = await read(30, 90, 55, 26, 12, 4);
    const values = { firstValue: 30, peak: 90, peakAt, value: 4 };
    expect(alarm).toMatchObject({ ...values, severity: 'critical', clearCause: 'normal' });
    expect(alarm.timeline.at(-1).detail).toMatchObject({ peakReading: '90 %LEL' });
    await after(5 * MINUTE);
    expect((await textsTo(plant.bystander))[0].body).toMatch(
      /Gas peak 90 %LEL at 03-10 09:00, first 30, latest 4, since cleared/,
    );
  });

  test('includes a spike while the threshold waited out its duration', async () => {
    const { read } = await setUp([{ type: 'gas', raiseAt: 25, clearAt: 20, forSeconds: 2 }]);
    expect(await read(99, 0, 30, 90, 26)).toMatchObject({ firstValue: 26, peak: 90 });
  });

  test('is the lowest under a low threshold, and each end of a band has its own alarm', async () => {
    const band = [
      { type: 'oxygen', direction: 'below', raiseAt: 19.5, clearAt: 20 },
      { type: 'oxygen', raiseAt: 23.5, clearAt: 23 },
    ];
    const { device, read } = await setUp(band, 'oxygen');
    expect(await read(19, 15, 18)).toMatchObject({ direction: 'below', peak: 15 });
    expect(await read(25)).toMatchObject({ direction: 'above', peak: 25, texted: CRITICAL });
    await read(17, 24);
    expect(await device.alarms()).toMatchObject([
      { peak: 25, count: 2, clearedAt: null },
      { peak: 15, count: 4, clearCause: 'reversed' },
    ]);
  });
});

describe('an active alarm follows its device', () => {
  test('to another area, whose head is told and alone hears when it worsens', async () => {
    const { plant, device, send, look } = await setUp();
    const { id } = await send(WARNING);
    const body = { areaId: null, area: 'Warehouse' };
    await plant.admin.call(deviceApi.edit, { params: device.params, body });
    expect(await look()).toMatchObject({ area: 'Warehouse', texted: ['otherHead'] });
    const worse = await send(GAS);
    expect(worse.texted).toEqual(['leader', 'officer', 'otherHead']);
    expect(actionsOf(worse)).toEqual(['raise', 'move', 'worsen']);
    expect(await plant.otherHead.call(alarmApi.list)).toMatchObject({ items: [{ id }] });
  });

  test('when its area passes to another department', async () => {
    const { plant, send, after } = await setUp();
    const { id } = await send(WARNING);
    const { items } = await plant.admin.call(organisationApi.departments);
    const { id: departmentId } = items.find(({ headUserId }) => headUserId === plant.otherHead.id);
    const params = { id: plant.area.id };
    await plant.admin.call(organisationApi.updateArea, { params, body: { departmentId } });
    expect((await after(SECOND)).texted).toEqual(['otherHead']);
    expect((await after(SECOND)).texted).toEqual([]);
    expect(await plant.otherHead.call(alarmApi.get, { params: { id } })).toMatchObject({ id });
  });
});

describe('nobody is left believing that a danger is over', () => {
  test('a step that heard "since cleared" hears when it is back, and not at each flap', async () => {
    const { plant, read, after, textsTo } = await setUp(TWO_LEVELS);
    await read(30, 4);
    await after(5 * MINUTE);
    expect(await read(95)).toMatchObject({ clearedAt: null, texted: ['bystander'] });
    expect((await read(4, 95, 4, 95)).texted).toEqual([]);
    const [first, second] = await textsTo(plant.bystander);
    expect(first.body).toContain('since cleared');
    expect(second.body).toMatch(/latest 95 \(Gas detector\)$/);
    expect(second.state).not.toBe('withdrawn');
  });

  test('a "since cleared" that the gateway has not taken yet is withdrawn', async () => {
    const sms = await startSmsReceiver();
    onTestFinished(sms.close);
    sms.answer = () => ({ status: 503 });
    const { read, after } = await setUp(TWO_LEVELS, 'gas', sms.env);
    await read(30, 4);
    await after(5 * MINUTE);
    await read(95);
    sms.answer = () => ({});
    await after(4 * MINUTE);
    const escalations = sms.messages.filter(({ template }) => template === 'escalated');
    expect(escalations).toMatchObject([{ text: expect.stringContaining('latest 95') }]);
  });

  test.each([
    ['creeps up', [27, 28], 29],
    ['clears and comes back worse', [4, 26, 4, 26], 95],
  ])('a leak that someone is checking alerts again when it %s', async (_, steady, worse) => {
    const { read, acknowledge } = await setUp(TWO_LEVELS);
    const { id } = await read(26);
    await acknowledge('checking');
    expect(await read(...steady)).toMatchObject({ outcome: 'checking', texted: [] });
    expect(await read(worse)).toMatchObject({ id, waiting: true, texted: CRITICAL });
  });

  test('removing its threshold or retiring its device leaves the state unknown', async () => {
    const { plant, device, read, send, look, after, textsTo } = await setUp(TWO_LEVELS);
    const { params } = device;
    await read(95);
    await plant.admin.call(deviceApi.edit, { params, body: { thresholds: [] } });
    await after(5 * MINUTE);
    expect(await textsTo(plant.bystander)).toMatchObject([
      { body: expect.stringContaining('state unknown') },
    ]);
    await send({ type: 'smoke' });
    await plant.admin.call(deviceApi.retire, { params });
    expect(await look()).toMatchObject({ clearCause: 'retired', quietAt: expect.any(String) });
  });

  test('an all clear waits for readings that are still past a threshold', async () => {
    const { read, send } = await setUp(TWO_LEVELS);
    await send(GAS);
    await read(95);
    expect(await send(ALL_CLEAR)).toMatchObject({ clearedAt: null });
    expect(await read(4)).toMatchObject({ clearCause: 'normal' });
  });
});

describe('a threshold', () => {
  test('that the current reading is already past alarms when it is saved', async () => {
    const { plant, device, look, read } = await setUp();
    await device.read({ type: 'gas', value: 80 });
    const body = { thresholds: TWO_LEVELS };
    await plant.admin.call(deviceApi.edit, { params: device.params, body });
    expect(await look()).toMatchObject({ peak: 80, severity: 'critical', texted: CRITICAL });
    expect(await read(4)).toMatchObject({ clearCause: 'normal' });
  });

  test('is not shut out by twenty other types of reading', async () => {
    const { device, read } = await setUp(TWO_LEVELS);
    for (let n = 0; n < 20; n++) await device.read({ type: `other ${n}`, value: 0 });
    expect((await read(80)).texted).toEqual(CRITICAL);
  });
});

describe('an unacknowledged alarm goes on climbing', () => {
  test('after its device is retired', async () => {
    const { server, plant, device, read, look } = await setUp(TWO_LEVELS);
    await read(95);
    await plant.admin.call(deviceApi.retire, { params: device.params });
    server.clock.advance(5 * MINUTE);
    await server.sweep();
    expect((await look()).texted).toEqual(['bystander']);
  });

  test('after maintenance in which it worsened and cleared', async () => {
    const { plant, device, read, after } = await setUp(TWO_LEVELS);
    await read(12);
    const body = { minutes: 10, reason: 'Calibration' };
    await plant.admin.call(deviceApi.startMaintenance, { params: device.params, body });
    await read(50, 0);
    expect((await after(HOUR)).texted).toContain('bystander');
  });
});
