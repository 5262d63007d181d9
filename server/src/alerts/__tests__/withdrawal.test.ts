import { channelApi } from '@safety/domain/alerts/channels-api';
import { inboxApi } from '@safety/domain/alerts/inbox-api';
import { standInApi } from '@safety/domain/alerts/stand-in-api';
import { DAY, dayOf, HOUR, MINUTE } from '@safety/domain/common/time';
import { alarmApi } from '@safety/domain/devices/alarm-api';
import { taskApi } from '@safety/domain/inspections/api';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { createPlant } from '../../__tests__/support/plant';
import { startServer } from '../../__tests__/support/server';
import { addDevice } from '../../devices/__tests__/support';
import { move, setChain } from '../../hazards/__tests__/support';
import { createTemplate, editTemplate, roundsOf, walk } from '../../inspections/__tests__/support';
import { startSmsReceiver } from './support/sms-receiver';

let server, plant, sms;
beforeAll(async () => {
  sms = await startSmsReceiver();
  server = await startServer({ env: { ...sms.env, PUBLIC_URL: 'https://safety.example.com' } });
  plant = await createPlant(server);
  await setChain(plant, [plant.officer, 4], [plant.leader, 4]);
});
afterAll(() => server.close().then(sms.close));
beforeEach(() => gatewayAnswers(200));

const reason = 'Because';
const gatewayAnswers = (status) => void (sms.answer = () => ({ status }));
const wait = (ms) => (server.clock.advance(ms), server.sweep());
const recover = async () => (await server.sweep(), gatewayAnswers(200), wait(5 * MINUTE));

/** Who was texted what about a hazard or round, in alphabetical order. */
function texts({ id }, people = plant.people) {
  const nameOf = (to) => Object.keys(people).find((name) => to.endsWith(people[name].phone));
  return sms.messages
    .filter(({ params }) => params.link.includes(id))
    .map(({ to, template }) => `${nameOf(to)} ${template}`)
    .sort();
}

async function messageTo({ name }, { number }, words) {
  const { items } = await plant.admin.call(channelApi.messages, { query: { limit: 200 } });
  return items.find(
    ({ recipientName, title, body }) =>
      recipientName === name && title.includes(number) && body.includes(words),
  );
}

const resend = ({ id }) => plant.admin.call(channelApi.resend, { params: { id } });
const reassign = (hazard, { id }) =>
  move(plant.officer, 'reassign', hazard, { assigneeId: id, reason });

async function standsIn(colleague, away, days = 0) {
  const day = (ahead) => dayOf(server.clock.now() + ahead * DAY, 'Asia/Shanghai');
  await away.call(standInApi.set, {
    body: { userId: colleague.id, from: day(0), to: day(days) },
  });
}

describe('after an outage', () => {
  test('only the order that still stands goes out', async () => {
    gatewayAnswers(503);
    const hazard = await plant.hazard();
    await wait(4 * HOUR);
    await move(plant.officer, 'assign', hazard, { assigneeId: plant.rectifier.id });
    await reassign(hazard, plant.bystander);
    await recover();
    expect(texts(hazard)).toEqual(['bystander hazard_assigned', 'head hazard_reported']);
    const { items } = await plant.rectifier.call(inboxApi.list, { query: {} });
    expect(items.filter(({ path }) => path.includes(hazard.id))).toMatchObject([
      { event: 'hazard_passed_on' },
    ]);
  });

  test.each(['dismissed', 'closed'])('nothing goes out about a hazard since %s', async (end) => {
    gatewayAnswers(503);
    const hazard = await plant.hazard(end === 'closed' ? end : 'assigned', { level: 'major' });
    if (end === 'dismissed') await move(plant.leader, 'dismiss', hazard, { reason });
    await recover();
    expect(texts(hazard)).toEqual([]);
  });

  test('an overdue hazard still escalates after a reassignment, but not after an extension', async () => {
    const [reassigned, extended] = [await plant.hazard('assigned'), await plant.hazard('assigned')];
    await server.sweep();
    gatewayAnswers(503);
    await wait(8 * DAY);
    await reassign(reassigned, plant.bystander);
    await move(plant.leader, 'extend', extended, { deadline: '2027-12-31', reason });
    await recover();
    expect(texts(reassigned)).toContain('leader escalated');
    expect(texts(extended)).not.toContain('leader escalated');
  });

  test('a device that came back and an alarm that is over and answered are not announced', async () => {
    const [silent, answered, unanswered] = await Promise.all(
      [1, 2, 3].map(() => addDevice(server, plant)),
    );
    await silent.beat();
    gatewayAnswers(503);
    await wait(6 * MINUTE);
    await silent.beat();
    for (const device of [answered, unanswered]) {
      await device.alarm({ type: 'gas' });
      await device.alarm({ type: 'gas', cleared: true });
    }
    const alarms = await Promise.all(
      [silent, answered, unanswered].map(async (device) => (await device.alarms())[0]),
    );
    const body = { outcome: 'resolved' };
    await plant.head.call(alarmApi.acknowledge, { params: { id: alarms[1].id }, body });
    await recover();
    expect(alarms.map((alarm) => texts(alarm).length > 0)).toEqual([false, false, true]);
  });

  test('nobody is told that a hazard is unopened once it has been opened', async () => {
    const hazard = await plant.hazard('reported', { level: 'major' });
    await server.sweep();
    gatewayAnswers(503);
    await wait(30 * MINUTE);
    await plant.head.call(inboxApi.opened, { body: { subjectId: hazard.id } });
    await recover();
    expect(texts(hazard).join()).not.toContain('hazard_unopened');
  });
});

describe('an order that was texted', () => {
  test('is cancelled by text, and cannot be resent', async () => {
    const hazard = await plant.hazard('assigned');
    await server.sweep();
    await reassign(hazard, plant.bystander);
    await server.sweep();
    await move(plant.leader, 'dismiss', hazard, { reason });
    await server.sweep();
    expect(texts(hazard)).toEqual([
      'bystander hazard_assigned',
      'bystander hazard_dismissed',
      'head hazard_reported',
      'rectifier hazard_assigned',
      'rectifier hazard_passed_on',
    ]);
    const order = await messageTo(plant.rectifier, hazard, 'Yours to rectify');
    expect(order).toMatchObject({ state: 'sent', outdated: true, canResend: false });
    await expect(resend(order)).rejects.toMatchObject({ code: 'not_resendable' });
  });

  test('is cancelled even if it was in mid-send', async () => {
    const hazard = await plant.hazard();
    await server.sweep();
    let release;
    sms.answer = () => (release ? {} : new Promise((resolve) => (release = resolve)));
    await move(plant.officer, 'assign', hazard, { assigneeId: plant.rectifier.id });
    await expect.poll(() => release).toBeDefined();
    await reassign(hazard, plant.bystander);
    await expect.poll(() => texts(hazard)).toContain('bystander hazard_assigned');
    release({});
    await server.sweep();
    await wait(MINUTE);
    expect(texts(hazard)).toContain('rectifier hazard_passed_on');
  });

  test('is cancelled for a stand-in whose days are over, and not for one who takes it on', async () => {
    const [away, cover] = [
      await plant.add('Away', ['worker']),
      await plant.add('Cover', ['worker']),
    ];
    await standsIn(cover, away);
    const [passed, taken] = [await plant.hazard(), await plant.hazard()];
    for (const hazard of [passed, taken]) {
      await move(plant.officer, 'assign', hazard, { assigneeId: away.id });
    }
    await server.sweep();
    await reassign(taken, cover);
    await wait(DAY);
    await reassign(passed, plant.bystander);
    await server.sweep();
    expect(texts(passed, { cover })).toContain('cover hazard_passed_on');
    expect(texts(taken, { cover })).not.toContain('cover hazard_passed_on');
  });
});

test('a failed escalation can be resent for as long as it is true', async () => {
  const hazard = await plant.hazard();
  await server.sweep();
  gatewayAnswers(422);
  await wait(4 * HOUR);
  gatewayAnswers(200);
  await resend(await messageTo(plant.leader, hazard, 'Escalated'));
  await server.sweep();
  expect(texts(hazard)).toContain('leader escalated');

  const other = await messageTo(plant.officer, hazard, 'Escalated');
  expect(other).toMatchObject({ state: 'failed', canResend: true });
  await move(plant.officer, 'assign', hazard, { assigneeId: plant.rectifier.id });
  await expect(resend(other)).rejects.toMatchObject({ code: 'not_resendable' });
});

test('step 1 hears at the first level unless they had opened it or were texted', async () => {
  const [unread, opened] = [await plant.hazard(), await plant.hazard()];
  const texted = await plant.hazard('reported', { level: 'major' });
  await plant.officer.call(inboxApi.opened, { body: { subjectId: opened.id } });
  await server.sweep();
  await wait(4 * HOUR);
  const heard = [unread, opened, texted].map((each) => texts(each).includes('officer escalated'));
  expect(heard).toEqual([true, false, false]);
});

describe('an overdue round', () => {
  async function overdueRound() {
    server.clock.advance(HOUR);
    const template = await createTemplate(plant, { dueTime: '23:59', graceHours: 0 });
    await server.sweep();
    const [round] = await roundsOf(plant, template);
    server.clock.set(Date.parse(round.overdueAt));
    await server.sweep();
    await editTemplate(plant, template, { archived: true });
    return round;
  }

  test('is not announced once it has been walked', async () => {
    gatewayAnswers(503);
    const round = await overdueRound();
    await walk(plant.worker, round, server.clock.now());
    await recover();
    expect(texts(round)).toEqual([]);
  });

  test('is called off for its inspector when another is given it', async () => {
    const round = await overdueRound();
    const body = { assigneeId: plant.bystander.id };
    await plant.officer.call(taskApi.reassign, { params: { id: round.id }, body });
    await server.sweep();
    expect(texts(round)).toEqual([
      'bystander round_taken_over',
      'head round_overdue',
      'worker round_overdue',
      'worker round_passed_on',
    ]);
  });

  test('can be opened and walked by a stand-in who was alerted', async () => {
    await standsIn(plant.rectifier, plant.worker, 2);
    const round = await overdueRound();
    const get = (person) => person.call(taskApi.get, { params: { id: round.id } });
    expect(await get(plant.rectifier)).toMatchObject({ state: 'overdue', offered: true });
    await expect(get(plant.bystander)).rejects.toMatchObject({ status: 404 });
    expect(await walk(plant.rectifier, round, server.clock.now())).toMatchObject({ state: 'done' });
  });
});
