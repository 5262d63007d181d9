import { afterAll, beforeAll, expect, test } from 'vitest';

import { startServer } from '../../__tests__/support/server';
import { createCommitter } from '../db/committer';
import { insert } from '../db/writes';
import { emit, on } from '../events';

let server, commit;
const counter = (name) => insert('counters', { name, value: 1, expiresAt: null });
const stored = async (prefix) =>
  (await server.db.selectFrom('counters').select('name').orderBy('name').execute())
    .map(({ name }) => name)
    .filter((name) => name.startsWith(prefix));

beforeAll(async () => {
  server = await startServer();
  const { db, keys, log } = server.services;
  ({ commit } = createCommitter(db, keys, log, [
    on(['test.count'], ({ name }) => [counter(name)]),
    on(['test.relay'], (payload) => [emit('test.count', payload)]),
    on(['test.fail'], () => {
      throw new Error('The listener failed');
    }),
  ]));
});
afterAll(() => server.close());

test('an event reaches the listeners of its name, also when a listener emits it', async () => {
  await commit([
    counter('a1'),
    emit('test.relay', { name: 'a2' }),
    emit('test.other', { name: 'a3' }),
  ]);
  expect(await stored('a')).toEqual(['a1', 'a2']);
});

test('a decision falls with its listener or its listener’s writes, and its neighbours stand', async () => {
  const results = await Promise.allSettled([
    commit([counter('b1'), emit('test.fail', {})]),
    commit([counter('b2'), emit('test.count', { name: 'b2' })]),
    commit({
      counter: { name: 'numbers' },
      withNumber: () => ({ writes: [counter('b3'), emit('test.fail', {})] }),
    }),
    commit([counter('b4'), emit('test.count', { name: 'b5' })]),
  ]);
  expect(results.map(({ status }) => status)).toEqual([
    'rejected',
    'rejected',
    'rejected',
    'fulfilled',
  ]);
  expect(await stored('b')).toEqual(['b4', 'b5']);
});
