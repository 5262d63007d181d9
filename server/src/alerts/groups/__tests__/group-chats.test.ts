import { groupChatApi as api } from '@safety/domain/alerts/group-api';
import { MINUTE, SECOND } from '@safety/domain/common/time';
import { afterAll, afterEach, beforeAll, beforeEach, expect, test } from 'vitest';

import { refused } from '../../../__tests__/support/expectations';
import { createPlant } from '../../../__tests__/support/plant';
import { startServer } from '../../../__tests__/support/server';
import { alertsAbout, move } from '../../../hazards/__tests__/support';
import { serveOnLoopback } from '../../__tests__/support/loopback';
import { chatBody } from './support';

let server, plant, group, received, answer;
beforeAll(async () => {
  server = await startServer();
  plant = await createPlant(server);
  group = await serveOnLoopback((request, body) => {
    received.push({ path: request.url, key: request.headers['x-key'], ...JSON.parse(body) });
    return answer;
  });
});
beforeEach(() => {
  received = [];
  answer = { body: '{"errcode":0}' };
  return grant('127.0.0.1');
});
afterEach(async () => {
  for (const { id } of await chats()) await plant.admin.call(api.remove, { params: { id } });
});
afterAll(() => Promise.all([server.close(), group.close()]));

const grant = (...hosts) =>
  plant.admin.call(api.setHosts, { params: { id: plant.orgId }, body: { hosts } });
const chats = async () => (await plant.admin.call(api.list)).items;
const addChat = (more = {}, url = `${group.url}/secret`) =>
  plant.admin.call(api.create, { body: chatBody(url, more) });
function sweepAfter(ms) {
  server.clock.advance(ms);
  return server.sweep();
}

test('one post mentions who must act, names no reporter and tells no person', async () => {
  const without = await plant.hazard();
  await addChat({ departmentId: plant.workshop.id });
  await addChat({ departmentId: plant.warehouse.id }, `${group.url}/other`);
  const hazard = await plant.hazard('assigned', { title: 'A "quoted" {{mobiles}}' });
  await sweepAfter(MINUTE);
  await sweepAfter(MINUTE);
  expect(received).toMatchObject([{ path: '/secret', mention: [plant.head.phone] }]);
  expect(received[0].content).toContain(hazard.number);
  expect(received[0].content).toContain('A "quoted" {{mobiles}}');
  expect(received[0].content).not.toContain('Wen Worker');
  const reported = async (each) =>
    (await alertsAbout(server, each)).filter(({ event }) => event === 'hazard_reported');
  expect(await reported(hazard)).toHaveLength((await reported(without)).length);
});

test('a post calls on who must act with no set-up, and typed text calls on nobody', async () => {
  await addChat({ body: '{"content":"{{text}}"}' });
  await plant.hazard('reported', { title: '<at id="all"> @all [Open](//a.example)' });
  await server.sweep();
  expect(received[0].content).toContain('＜at id="all"＞ ＠all [Open] (//a.example)');
  expect(received[0].content).toMatch(/\nTo act: @\w/);
});

test('what waits for a group is dropped when the group no longer follows it', async () => {
  const params = { id: (await addChat()).id };
  const waitingAfter = async (more) =>
    (await plant.admin.call(api.update, { params, body: chatBody('', more) })).waiting;
  answer = { body: '{"errcode":45009}' };
  await plant.hazard();
  expect(await waitingAfter({ name: 'Renamed' })).toBe(1);
  expect(await waitingAfter({ events: ['escalated'] })).toBe(0);
  await waitingAfter({});
  await plant.hazard();
  expect(await waitingAfter({ departmentId: plant.warehouse.id })).toBe(0);
  expect(await chats()).toMatchObject([{ waiting: 0 }]);
});

test('a burst is merged, within the size of a message and a gap after each', async () => {
  await addChat();
  const numbers = [];
  for (let n = 0; n < 9; n++) {
    numbers.push((await plant.hazard('reported', { title: '漏'.repeat(60) })).number);
  }
  await server.sweep();
  const { runAt, postedAt } = await server.db
    .selectFrom('groupChats')
    .selectAll()
    .executeTakeFirst();
  expect([received.length, runAt - postedAt]).toEqual([1, 4 * SECOND]);
  await sweepAfter(4 * SECOND);
  expect(received).toHaveLength(2);
  for (const { content } of received) expect(Buffer.byteLength(content)).toBeLessThan(2048);
  const all = received.map(({ content }) => content).join();
  expect(numbers.map((number) => all.split(number).length - 1)).toEqual(Array(9).fill(1));
});

test('a refusal under HTTP 200 is shown and retried, without what has stopped being true', async () => {
  await addChat();
  answer = { body: '{"errcode":45009}' };
  const [kept, dismissed] = [await plant.hazard(), await plant.hazard()];
  await server.sweep();
  expect(await chats()).toMatchObject([{ waiting: 2, fault: { code: 'code 45009' } }]);
  await move(plant.officer, 'dismiss', dismissed, { reason: 'Not a hazard' });
  answer = { body: '{"errcode":0}' };
  await sweepAfter(MINUTE);
  expect(received[1].content).toContain(kept.number);
  expect(received[1].content).not.toContain(dismissed.number);
  expect(await chats()).toMatchObject([{ waiting: 0, fault: null }]);
});

test('only a granted host is reached, and a wide network does not include the server itself', async () => {
  await refused(addChat({}, group.url.replace('127.0.0.1', 'localhost')), 400, 'host_not_granted');
  await addChat();
  await refused(addChat(), 409, 'address_in_use');
  await grant('0.0.0.0/0');
  await refused(addChat({}, `${group.url}/other`), 400, 'host_not_granted');
  await plant.hazard();
  await server.sweep();
  expect(received).toEqual([]);
  expect(await chats()).toMatchObject([{ fault: { code: 'HOST_NOT_GRANTED' } }]);
});

test('a redirect is not followed', async () => {
  const { id } = await addChat();
  answer = { status: 307, headers: { location: `${group.url}/elsewhere` } };
  await plant.admin.call(api.test, { params: { id } });
  await server.sweep();
  expect(received.map(({ path }) => path)).toEqual(['/secret']);
  expect(await chats()).toMatchObject([{ waiting: 0, fault: { code: 'HTTP 307' } }]);
});

test('the address and headers are never shown, and the headers do not follow a new address', async () => {
  const params = { id: (await addChat({ headers: 'X-Key: secret' })).id };
  const stored = await server.db.selectFrom('groupChats').selectAll().execute();
  expect(JSON.stringify([await chats(), stored])).not.toContain('secret');
  for (const url of ['', `${group.url}/new`]) {
    await plant.admin.call(api.update, { params, body: chatBody(url) });
    await plant.admin.call(api.test, { params });
    await sweepAfter(MINUTE);
  }
  expect(received).toMatchObject([
    { path: '/secret', key: 'secret' },
    { path: '/new', key: undefined },
  ]);
});
