import { afterAll, beforeAll, expect, test } from 'vitest';

import { startServer } from '../../__tests__/support/server';
import { insert, lock, LostRace, remove, update, updateAll } from '../db/writes';

let server;
beforeAll(async () => {
  server = await startServer();
});
afterAll(() => server.close());

const counter = (name) => insert('counters', { name, value: 1, expiresAt: null });
const stored = async (prefix) =>
  (
    await server.db
      .selectFrom('counters')
      .select('name')
      .where('name', 'like', `${prefix}%`)
      .orderBy('name')
      .execute()
  ).map(({ name }) => name);

test("a write that fails takes all of its own rows with it, and none of its neighbours'", async () => {
  const { commit } = server.services;
  const orphan = insert('sessions', { id: 's', userId: 'nobody', generation: 0, expiresAt: 0 });
  const results = await Promise.allSettled([
    commit([counter('a1')]),
    commit([counter('a2'), counter('a1')]),
    commit([counter('a3'), update('counters', { name: 'missing' }, { value: 2 })]),
    commit([counter('a4'), orphan]),
    commit([counter('a5')]),
  ]);
  expect(results.map(({ status }) => status === 'fulfilled')).toEqual([
    true,
    false,
    false,
    false,
    true,
  ]);
  expect(results[2].reason).toBeInstanceOf(LostRace);
  expect(await stored('a')).toEqual(['a1', 'a5']);
});

test('a large write goes in whole', async () => {
  await server.services.commit(Array.from({ length: 12_000 }, (_, i) => counter(`b${i}`)));
  expect(await stored('b')).toHaveLength(12_000);
});

test('listeners hear only what was stored', async () => {
  const heard = [];
  const stop = server.services.onCommit((writes) =>
    heard.push(...writes.map(({ row }) => row.name)),
  );
  await Promise.allSettled([1, 2].map(() => server.services.commit([counter('c')])));
  stop();
  expect(heard).toEqual(['c']);
});

test('writes that share a transaction act as if one followed another', async () => {
  const { commit } = server.services;
  await Promise.all([
    commit([counter('d1'), counter('d2')]),
    commit([remove('counters', { name: ['d1', 'd3'], expiresAt: null })]),
    commit([counter('d3')]),
  ]);
  expect(await stored('d')).toEqual(['d2', 'd3']);
});

test('the writes of one decision take effect in the order written', async () => {
  const { commit, db } = server.services;
  await commit([
    counter('e1'),
    counter('e2'),
    update('counters', { name: 'e1' }, { value: 2 }),
    remove('counters', { name: ['e2', 'e3'] }),
    counter('e3'),
    lock('counters', { name: 'e3' }),
  ]);
  const rows = db.selectFrom('counters').select(['name', 'value']).where('name', 'like', 'e_');
  expect(await rows.orderBy('name').execute()).toEqual([
    { name: 'e1', value: 2 },
    { name: 'e3', value: 1 },
  ]);
  const freedTooLate = [counter('e1'), remove('counters', { name: 'e1' })];
  await expect(commit(freedTooLate)).rejects.toBeInstanceOf(LostRace);
});

test('a lock loses its race once the row is no longer as it was read', async () => {
  const { commit } = server.services;
  await commit([counter('f')]);
  const asRead = lock('counters', { name: 'f', value: 1 });
  const [before, , after] = await Promise.allSettled([
    commit([asRead, counter('f1')]),
    commit([update('counters', { name: 'f' }, { value: 2 })]),
    commit([asRead, counter('f2')]),
  ]);
  expect(before.status).toBe('fulfilled');
  expect(after.reason).toBeInstanceOf(LostRace);
  expect(await stored('f')).toEqual(['f', 'f1']);
});

test('updates that are joined keep their conditions and their order', async () => {
  const { commit, db } = server.services;
  const row = (id) => insert('wechatReceipts', { id, fault: null, at: 0, runAt: null });
  await commit([...'abcd'].map(row));
  const move = (id, from, to) =>
    commit([updateAll('wechatReceipts', { id, at: from }, { at: to })]);
  await Promise.all([
    move('a', 0, 1),
    move('b', 0, 1),
    move('a', 1, 2),
    move('c', 1, 2),
    move('c', 0, 1),
  ]);
  const rows = await db.selectFrom('wechatReceipts').select('at').orderBy('id').execute();
  expect(rows.map(({ at }) => at)).toEqual([2, 1, 1, 0]);
});
