import { cpSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { pino } from 'pino';
import { expect, onTestFinished, test } from 'vitest';

import { createPlant } from '../../__tests__/support/plant';
import { createInstallation, startServer } from '../../__tests__/support/server';
import { adoptRows } from '../../audit/adopt-rows';
import { adoptSqlite } from '../../backup/restore';
import { currentCoverage, journalEntry } from '../../platform/db/journal';
import { COVERAGE } from '../../platform/db/journalled';
import { insert } from '../../platform/db/writes';
import { coreSettings } from '../../platform/settings';
import { verifyRecord } from '../verify/record';
import { dropGuards, edit, findingAfter } from './tampering';

const RELEASE = join(import.meta.dirname, '../../backup/__tests__/releases/0.1.0');
const then = JSON.parse(readFileSync(join(RELEASE, 'answers.json'), 'utf8'));

async function installed() {
  const installation = await createInstallation();
  const servers = [];
  onTestFinished(async () => {
    await servers.pop()?.close();
    await installation.destroy();
  });
  /** Stops the server that is running, if one is, and starts another. */
  async function restart(now?) {
    await servers.pop()?.close();
    servers.push(await startServer({ installation, now }));
    return servers[0];
  }
  return { env: installation.env, restart };
}

/** The data of 0.1.0, changed by this statement before it is upgraded. */
async function released(forgery = '') {
  const { env, restart } = await installed();
  cpSync(RELEASE, env.DATA_DIR, { recursive: true });
  const path = join(env.DATA_DIR, 'safety.db');
  new Sqlite(path).exec(forgery).close();
  await adoptSqlite(coreSettings.parse(env), pino({ level: 'silent' }), path);
  return () => restart(then.now);
}

const findingOf = async (server, orgId = then.orgId) =>
  (await verifyRecord(server.services, orgId)).finding;

test('rows from before the journal are protected from the upgrade on', async () => {
  const restart = await released();
  const server = await restart();
  expect(await findingOf(server)).toBeNull();
  const forge = (db) => db.updateTable('alerts').set({ openedAt: 5 }).execute();
  expect(await findingAfter(server, then.orgId, forge)).toMatchObject({ clue: 'openedAt' });
  await forge(server.db);
  expect(await findingOf(await restart())).toMatchObject({ clue: 'openedAt' });
});

test.each([
  ['hazards', 'plan', '{"measures":"Forged"}'],
  ['hazards', 'category', 'forged'],
  ['hazards', 'reporterName', 'Forged'],
  ['rectifications', 'verdictByName', 'Forged'],
  ['rectifications', 'reason', 'Forged'],
])('the upgrade does not make good a forged %s.%s', async (table, column, value) => {
  const restart = await released(`update ${table} set "${column}" = '${value}'`);
  expect(await findingOf(await restart())).toMatchObject({ problem: 'row_differs', clue: column });
});

test('a later upgrade takes in its new column, and no forgery in the others', async () => {
  const server = await (await installed()).restart();
  const plant = await createPlant(server);
  const { id } = await plant.hazard('assigned');
  const { db, keys, commit } = server.services;
  // As an earlier version would have left it.
  const coverage = { ...(await currentCoverage(db)), version: 'earlier' };
  await dropGuards(db);
  await db.deleteFrom('journal').where('subjectId', '=', COVERAGE).execute();
  await db.deleteFrom('unsealedJournal').execute();
  await commit([
    insert('journal', journalEntry(keys, plant.orgId, COVERAGE, { changes: [], coverage })),
  ]);
  await sql`alter table hazards add column later text default 'filled in'`.execute(db);
  await edit('hazards', id, { title: 'Forged' })(db);

  await adoptRows(server.services);
  expect(await findingOf(server, plant.orgId)).toMatchObject({ clue: 'title' });
  await edit('hazards', id, { title: 'Blocked fire exit' })(db);
  expect(await findingOf(server, plant.orgId)).toBeNull();
  await edit('hazards', id, { later: 'Forged' })(db);
  await adoptRows(server.services);
  expect(await findingOf(server, plant.orgId)).toMatchObject({ clue: 'later' });
});

test('a server that is stopped seals all that it wrote', async () => {
  const { restart } = await installed();
  await (await createPlant(await restart())).hazard('reported');
  const { db } = await restart();
  for (const queue of ['unsealedEvents', 'unsealedJournal']) {
    expect(await db.selectFrom(queue).selectAll().execute()).toEqual([]);
  }
});
