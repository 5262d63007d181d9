import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';

import { startServer } from '../../__tests__/support/server';
import { insert, lock, LostRace } from '../db/writes';

test('a lock waits for a change that is under way', async () => {
  const server = await startServer();
  onTestFinished(() => server.close());
  const { commit, db } = server.services;
  await commit([insert('counters', { name: 'g', value: 1, expiresAt: null })]);
  const other = await db.startTransaction().execute();
  await other.updateTable('counters').set({ value: 2 }).where('name', '=', 'g').execute();

  const locking = commit([lock('counters', { name: 'g', value: 1 })]).catch((error) => error);

  const waiters = sql`select 1 from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`;
  await expect.poll(async () => (await waiters.execute(db)).rows).toHaveLength(1);
  await other.commit().execute();
  expect(await locking).toBeInstanceOf(LostRace);
});
