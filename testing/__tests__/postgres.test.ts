import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';

import { startPostgres } from '../postgres';
import { programOrSkip } from '../programs';

async function query(url: string, sql: string) {
  const client = new pg.Client(url);
  await client.connect();
  return (await client.query(sql).finally(() => client.end())).rows;
}

test('a throwaway PostgreSQL keeps its address and data across a crash', async (context) => {
  programOrSkip('postgres', context);
  const postgres = await startPostgres({ settings: {} });
  onTestFinished(postgres.close);
  expect(await query(postgres.url, 'show fsync')).toEqual([{ fsync: 'on' }]);
  await query(postgres.url, `create table kept as select '隐患' as word`);

  await postgres.stop({ crash: true });
  await expect(query(postgres.url, 'select 1')).rejects.toThrow('ECONNREFUSED');

  await postgres.start();
  expect(await query(postgres.url, 'select length(word) from kept')).toEqual([{ length: 2 }]);
});
