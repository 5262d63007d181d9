import { channelApi } from '@safety/domain/alerts/channels-api';
import { inboxApi } from '@safety/domain/alerts/inbox-api';
import { DAY, HOUR, MINUTE } from '@safety/domain/common/time';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';

import { createPlant } from '../../__tests__/support/plant';
import { startServer } from '../../__tests__/support/server';
import { healthOf } from './support/scene';
import { startSmsReceiver } from './support/sms-receiver';

let server, plant, sms;
beforeAll(async () => {
  sms = await startSmsReceiver();
  server = await startServer({ env: sms.env });
  plant = await createPlant(server);
});
afterAll(() => server.close().then(sms.close));
beforeEach(() => {
  sms.answer = () => ({});
  return wait(2 * DAY);
});

const wait = (ms) => (server.clock.advance(ms), server.sweep());
const status = async () => (await healthOf(plant, 'sms')).status;

async function sendTest(receipt?) {
  server.clock.advance(1000);
  await plant.admin.call(channelApi.sendTest, { body: { channel: 'sms' } });
  await server.sweep();
  if (receipt) await sms.confirm(sms.messages.at(-1), { status: receipt });
}

test('a channel fails when most of its messages do not arrive, until most do', async () => {
  await sendTest('failed');
  expect(await status()).not.toBe('failing');
  for (const receipt of ['failed', 'failed', 'failed', 'delivered', null]) await sendTest(receipt);
  expect(await healthOf(plant, 'sms')).toMatchObject({
    status: 'failing',
    fault: { kind: 'undelivered' },
  });
  for (const receipt of ['delivered', 'delivered']) await sendTest(receipt);
  expect(await status()).toBe('working');
});

test('a retry that gets through ends the failure, and its hazard shows the failure till then', async () => {
  sms.answer = () => ({ status: 503 });
  const { id } = await plant.hazard();
  await sendTest();
  expect(await status()).toBe('failing');
  const { told } = await plant.head.call(inboxApi.ofHazard, { params: { id } });
  expect(told.flatMap(({ channels }) => channels)).toContainEqual(
    expect.objectContaining({ channel: 'sms', state: 'queued', fault: 'unavailable' }),
  );

  sms.answer = () => ({});
  await wait(MINUTE);
  expect(await status()).toBe('working');
});

test.each([
  [503, 'idle'],
  [401, 'failing'],
])('an hour after a lone test met HTTP %i, the channel is %s', async (answer, expected) => {
  sms.answer = () => ({ status: answer });
  await sendTest();
  expect(await status()).toBe('failing');
  server.clock.advance(HOUR);
  expect(await status()).toBe(expected);
});

test('a pause and a failure from a clock that was ahead end when it is put back', async () => {
  server.clock.advance(DAY);
  sms.answer = () => ({ status: 429, headers: { 'retry-after': '600' } });
  await sendTest();
  server.clock.advance(-DAY);
  sms.answer = () => ({});
  const sent = sms.messages.length;
  await sendTest();
  expect(sms.messages.length).toBeGreaterThan(sent);
  expect(await status()).toBe('working');
});
