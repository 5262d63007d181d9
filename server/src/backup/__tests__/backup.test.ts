import { appendFileSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { auditApi } from '@safety/domain/audit/api';
import { hazardApi } from '@safety/domain/hazards/api';
import { sql } from 'kysely';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';

import { command } from '../../__tests__/support/command';
import { createPlant } from '../../__tests__/support/plant';
import { createInstallation, startServer } from '../../__tests__/support/server';
import { apiClient } from '../../client/api-client';
import { isPostgres } from '../../platform/db/dialect';
import { coreSettings } from '../../platform/settings';
import { verifyRecord } from '../../records/verify/record';
import { createBackup } from '../backup';
import { restoreBackup } from '../restore';

let installation, server, plant, scratch;
beforeAll(async () => {
  scratch = mkdtempSync(join(tmpdir(), 'safety-backups-'));
  installation = await createInstallation();
  server = await startServer({ installation });
  plant = await createPlant(server);
  await plant.hazard('closed', { title: '配电箱未上锁', lat: 31.123456789012 });
  await server.sweep();
});
afterAll(async () => {
  await server.close();
  await installation.destroy();
  rmSync(scratch, { recursive: true });
});

async function elsewhere() {
  const other = await createInstallation();
  onTestFinished(other.destroy);
  return other;
}
async function backUp(name) {
  const result = await createBackup(server.services, join(scratch, name));
  return { ...result, folder: join(scratch, name) };
}
const restore = ({ env }, folder) =>
  restoreBackup(coreSettings.parse(env), server.services.log, folder);

async function everything(db) {
  const tables = (await db.introspection.getTables()).filter(
    ({ name }) => !name.includes('_terms'),
  );
  const rows = {};
  for (const { name } of tables) {
    const all = (await sql`select * from ${sql.table(name)}`.execute(db)).rows;
    rows[name] = all.map((row) => JSON.stringify({ ...row, terms: undefined })).sort();
  }
  return rows;
}

/** The copy verifies, is searchable, honours sign-ins, and goes on where the original was. */
async function expectWorking(target, rows) {
  const copy = await startServer({ installation: target });
  try {
    if (rows) expect(await everything(copy.db)).toEqual(rows);
    const officer = apiClient(copy.url, plant.officer.tokens);
    const { items } = await officer.call(auditApi.search, {
      query: { q: '电箱', entity: 'hazard' },
    });
    expect(items).toHaveLength(5);
    const [{ id }] = (await officer.call(hazardApi.list, { query: { state: 'reported' } })).items;
    await officer.call(hazardApi.dismiss, { params: { id }, body: { reason: 'After the move' } });
    await copy.sweep();
    expect(await verifyRecord(copy.services, plant.orgId, {})).toMatchObject({ finding: null });
  } finally {
    await copy.close();
  }
}

test('the commands restore every row and file elsewhere', async () => {
  await plant.hazard();
  await server.sweep();
  const [folder, target] = [join(scratch, 'whole'), await elsewhere()];
  expect(await command(['backup', folder], installation.env).finished).toMatchObject({ status: 0 });
  expect(await command(['restore', folder], target.env).finished).toMatchObject({ status: 0 });
  await expectWorking(target, await everything(server.db));
});

test('a backup taken amid writes is whole, and restores to SQLite from either engine', async () => {
  let busy = true;
  const writing = (async () => {
    for (let i = 0; busy && i < 200; i++) await plant.hazard('assigned');
  })();
  const { folder } = await backUp('busy');
  busy = false;
  await writing;
  const target = await elsewhere();
  const onSqlite = { env: { ...target.env, DATABASE_URL: undefined } };
  await restore(onSqlite, folder);
  await expectWorking(onSqlite);
});

test('a damaged backup is refused by name, and leaves nothing behind', async () => {
  const target = await elsewhere();
  const { folder } = await backUp('damaged');
  const photo = readdirSync(folder, { recursive: true }).find((path) => /[0-9a-f]{64}$/.test(path));
  appendFileSync(join(folder, photo), '!');
  await expect(restore(target, folder)).rejects.toThrow(`${photo} is changed`);
  rmSync(join(folder, 'safety.db'));
  await expect(restore(target, folder)).rejects.toThrow('safety.db is missing');
  rmSync(join(folder, 'backup.json'));
  await expect(restore(target, folder)).rejects.toThrow('not a finished backup');
  expect(readdirSync(target.env.DATA_DIR)).toEqual([]);
});

test('nothing in use is overwritten', async () => {
  const { folder } = await backUp('twice');
  await expect(backUp('twice')).rejects.toThrow('is in use');
  await expect(restore(installation, folder)).rejects.toThrow('is in use');
  if (!isPostgres(server.db)) return;
  const env = { ...installation.env, DATA_DIR: join(scratch, 'empty') };
  await expect(restore({ env }, folder)).rejects.toThrow('DATABASE_URL is in use');
  expect(existsSync(join(env.DATA_DIR, 'keys'))).toBe(false);
});

test('a backup says which evidence was already damaged', async () => {
  const [{ sha256 }] = await server.db.selectFrom('evidence').select('sha256').execute();
  rmSync(await server.services.files.localPath(sha256));
  expect((await backUp('incomplete')).damaged).toEqual([sha256]);
});
