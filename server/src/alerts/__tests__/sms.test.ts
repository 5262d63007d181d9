import { accountApi } from '@safety/domain/accounts/api';
import { channelApi as api, smsReceiptApi } from '@safety/domain/alerts/channels-api';
import { RETRY_SPAN } from '@safety/domain/alerts/delivery';
import { auditApi } from '@safety/domain/audit/api';
import { HOUR, MINUTE } from '@safety/domain/common/time';
import { peopleApi } from '@safety/domain/organisations/people-api';
import { afterAll, beforeAll, beforeEach, expect, onTestFinished, test } from 'vitest';

import { createOrganisation, createPlant } from '../../__tests__/support/plant';
import { startServer } from '../../__tests__/support/server';
import { updateAll } from '../../platform/db/writes';
import { withdrawReminders } from '../withdrawal';
import { actionsOn, healthOf, messageAbout } from './support/scene';
import { startSmsReceiver } from './support/sms-receiver';

let server, plant, sms;
beforeAll(async () => {
  sms = await startSmsReceiver();
  server = await startServer({ env: { ...sms.env, SMS_SIGNATURE: '【江畔】' } });
  plant = await createPlant(server);
  await plant.head.call(accountApi.setLanguage, { body: { language: 'zh' } });
});
afterAll(() => server.close().then(sms.close));
beforeEach(() => {
  Object.assign(sms, { answer: () => ({}), attempts: [], messages: [] });
  server.clock.advance(MINUTE);
});

const report = async (fields = {}) => {
  const hazard = await plant.hazard('reported', fields);
  return Object.assign(() => messageAbout(server, hazard), {
    hazard,
    first: await messageAbout(server, hazard),
  });
};
const wait = (ms) => (server.clock.advance(ms), server.sweep());

test('the head gets a signed SMS, and only its own receipt address can mark it delivered', async () => {
  const message = await report();
  const { number } = message.hazard;
  expect(message.first).toMatchObject({ state: 'sent', sentAt: server.clock.now() });
  const [sent] = sms.messages;
  expect(sent).toMatchObject({
    id: message.first.id,
    to: `+86${plant.head.phone}`,
    text: `【江畔】安全提醒：新隐患。级别：一般，编号：${number}，地点：Workshop，内容：Blocked fire exit，补充：无。请在应用中查看。`,
    variables: { number, summary: 'Blocked fire exit' },
    template: 'hazard_reported',
    params: {
      number,
      place: 'Workshop',
      time: '2027-03-10 09:01',
      link: '',
    },
  });

  expect((await sms.confirm({ receiptUrl: `${sent.receiptUrl}x` })).status).toBe(404);
  expect((await message()).state).toBe('sent');
  for (const status of ['delivered', 'delivered', 'failed']) {
    expect((await sms.confirm(sent, { status })).status).toBe(200);
  }
  expect(await message()).toMatchObject({ state: 'delivered', deliveredAt: server.clock.now() });
  expect(await actionsOn(server, sent)).toEqual(['send', 'deliver']);
  const { items } = await plant.head.call(auditApi.search, { query: { q: number } });
  expect(items).toContainEqual(expect.objectContaining({ entity: 'alert', action: 'send' }));
  expect(await healthOf(plant, 'sms')).toMatchObject({
    status: 'working',
    counts: { delivered: 1 },
  });
});

test("a receipt that overtakes the gateway's answer stands", async () => {
  sms.answer = (sent) => sms.confirm(sent).then(() => ({}));
  expect((await report()).first).toMatchObject({ state: 'delivered', runAt: null });
});

test("Kannel's late 'accepted' changes nothing", async () => {
  const message = await report();
  const params = { token: sms.messages[0].receiptUrl.split('/').at(-1) };
  for (const type of ['1', '8'])
    await server.anonymous.call(smsReceiptApi.kannel, { params, query: { type } });
  expect((await message()).state).toBe('delivered');
});

test('an hour of outage loses nothing, keeps the id, and leaves two events', async () => {
  sms.answer = () => ({ status: 503, body: `no route to ${plant.head.phone}` });
  const message = await report();
  for (let minutes = 0; minutes < 60; minutes += 3) await wait(3 * MINUTE);
  expect(await message()).toMatchObject({ state: 'queued', faultCode: 'HTTP 503' });
  expect(await healthOf(plant, 'sms')).toMatchObject({
    status: 'failing',
    fault: { kind: 'unavailable' },
  });

  sms.answer = () => ({});
  await wait(5 * MINUTE);
  expect(await message()).toMatchObject({ state: 'sent', fault: null });
  expect(sms.attempts.length).toBeGreaterThan(10);
  expect(new Set(sms.attempts.map(({ id }) => id))).toEqual(new Set([message.first.id]));
  expect(await actionsOn(server, message.first)).toEqual(['retry', 'send']);
  expect((await healthOf(plant, 'sms')).status).toBe('working');
});

test('Retry-After holds back the whole gateway, and a redirect is not followed', async () => {
  sms.answer = () => ({ status: 429, headers: { 'retry-after': '600' } });
  const messages = [await report(), await report()];
  await wait(9 * MINUTE);
  expect(sms.attempts).toHaveLength(1);

  sms.answer = () => ({ status: 307, headers: { location: sms.env.SMS_WEBHOOK_URL } });
  await wait(MINUTE);
  expect(sms.attempts).toHaveLength(3);
  expect(await messages[1]()).toMatchObject({ state: 'queued', fault: 'setup' });
  sms.answer = () => ({});
  await wait(MINUTE);
  expect(sms.messages).toHaveLength(2);
});

test('a send that hangs holds up no other', async () => {
  let release;
  sms.answer = () => (release ? {} : new Promise((resolve) => (release = resolve)));
  await plant.hazard();
  await expect.poll(() => sms.attempts).toHaveLength(1);
  const { number } = await plant.hazard();
  await expect.poll(() => sms.messages.map(({ params }) => params.number)).toEqual([number]);
  release({});
  await server.sweep();
});

test.each(['waiting', 'being refused'])(
  'a reminder that is %s when its subject closes is never sent',
  async (when) => {
    const { id: subjectId } = await plant.hazard('reported');
    await server.sweep();
    const close = () => server.services.commit(withdrawReminders(plant.orgId, subjectId));
    sms.answer = async () => (when === 'waiting' || (await close()), { status: 503 });
    const reminder = { event: 'reminder', state: 'queued', runAt: 0 };
    await server.services.commit([updateAll('alerts', { subjectId, channel: 'sms' }, reminder)]);
    await server.sweep();
    await close();

    Object.assign(sms, { answer: () => ({}), attempts: [] });
    await wait(10 * MINUTE);
    expect(sms.attempts).toEqual([]);
    expect((await messageAbout(server, { id: subjectId })).state).toBe('withdrawn');
  },
);

test('a failure is listed for its own admin alone, who resends it once, to the corrected number', async () => {
  const message = await report();
  await sms.confirm(sms.messages[0], { status: 'failed', code: `UNDELIV:${plant.head.phone}` });
  const failing = async (admin) =>
    (await admin.call(api.messages, { query: { failing: true } })).items;
  expect(await failing(plant.admin)).toMatchObject([
    {
      recipientName: 'Hugh Head',
      state: 'failed',
      fault: { kind: 'undelivered', code: 'UNDELIV:…' },
      canResend: true,
    },
  ]);
  const params = { id: message.first.id };
  const rival = await createOrganisation(server, { name: 'Rival' });
  expect(await failing(rival)).toEqual([]);
  await expect(rival.call(api.resend, { params })).rejects.toMatchObject({ status: 404 });

  await plant.admin.call(peopleApi.update, {
    params: { id: plant.head.id },
    body: { phone: '13900001111' },
  });
  const copy = await plant.admin.call(api.resend, { params });
  await server.sweep();
  expect(sms.messages[1]).toMatchObject({
    id: copy.id,
    to: '+8613900001111',
    text: sms.messages[0].text,
  });
  expect(copy.id).not.toBe(params.id);
  expect(await failing(plant.admin)).toEqual([]);
  await expect(plant.admin.call(api.resend, { params })).rejects.toMatchObject({
    code: 'not_resendable',
  });
});

test('pages of messages neither skip nor repeat', async () => {
  for (let count = 0; count < 3; count++) await report();
  const page = (query) => plant.admin.call(api.messages, { query });
  const first = await page({ limit: 2 });
  const rest = await page({ cursor: first.next });
  expect([...first.items, ...rest.items]).toEqual((await page({})).items);
});

test('a test message gets its verdict at once, and tests are limited', async () => {
  const sendTest = () => plant.admin.call(api.sendTest, { body: { channel: 'sms' } });
  sms.answer = () => ({ status: 401 });
  await sendTest();
  await server.sweep();
  expect(sms.attempts).toMatchObject([{ to: `+86${plant.admin.phone}`, template: 'test' }]);
  expect(await healthOf(plant, 'sms')).toMatchObject({
    status: 'failing',
    fault: { kind: 'setup', code: 'HTTP 401' },
  });
  for (let count = 1; count < 20; count++) await sendTest();
  await expect(sendTest()).rejects.toMatchObject({ status: 429 });
  await server.sweep();
});

test('it gives up after three days, and says so', async () => {
  sms.answer = () => ({ status: 500 });
  const message = await report();
  await wait(RETRY_SPAN - HOUR);
  expect((await message()).state).toBe('queued');
  await wait(HOUR);
  expect((await message()).state).toBe('failed');
  expect(await actionsOn(server, message.first)).toEqual(['retry', 'fail']);
});

test('under a rate limit, a major hazard overtakes those that were waiting', async () => {
  const slow = await startServer({ env: { ...sms.env, SMS_PER_SECOND: '1' } });
  onTestFinished(slow.close);
  const works = await createPlant(slow);
  sms.answer = () => ({ status: 429, headers: { 'retry-after': '60' } });
  await messageAbout(slow, await works.hazard());
  slow.clock.advance(1);
  await works.hazard('reported', { level: 'major' });

  sms.answer = () => ({});
  slow.clock.advance(MINUTE);
  await slow.sweep();
  const levels = sms.messages.map(({ params }) => params.level);
  expect(levels).toEqual(['Major', 'Major', 'Major', 'General']);
});

test("one organisation's backlog does not hold up another's message", async () => {
  const slow = await startServer({ env: { ...sms.env, SMS_PER_SECOND: '1' } });
  onTestFinished(slow.close);
  const [flooded, other] = [await createPlant(slow), await createOrganisation(slow)];
  sms.answer = () => ({ status: 429, headers: { 'retry-after': '60' } });
  await messageAbout(slow, await flooded.hazard());
  for (let count = 0; count < 5; count++) await flooded.hazard('reported', { level: 'major' });
  slow.clock.advance(1);
  await other.call(api.sendTest, { body: { channel: 'sms' } });

  sms.answer = () => ({});
  slow.clock.advance(MINUTE);
  void slow.sweep();
  await expect.poll(() => sms.messages.length, { timeout: 20_000 }).toBeGreaterThan(1);
  expect(sms.messages.slice(0, 2).map(({ template }) => template)).toContain('test');
});

test('with no gateway an alert is recorded only, and nothing claims to have sent it', async () => {
  const local = await startServer();
  onTestFinished(local.close);
  const works = await createPlant(local);
  const message = await messageAbout(local, await works.hazard());
  expect(message).toMatchObject({ state: 'recorded', sentAt: null });
  expect(await actionsOn(local, message)).toEqual([]);
  expect(await healthOf(works, 'sms')).toMatchObject({ status: 'off', counts: { recorded: 1 } });
  await expect(works.admin.call(api.sendTest, { body: { channel: 'sms' } })).rejects.toMatchObject({
    code: 'channel_not_connected',
  });
});
