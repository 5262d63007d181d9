import { spawnSync } from 'node:child_process';
import {
  cpSync,
  existsSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  utimesSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { Readable } from 'node:stream';

import { DAY } from '@safety/domain/common/time';
import { monitoringApi } from '@safety/domain/monitoring/api';
import { expect, onTestFinished, test } from 'vitest';

import { command } from '../../__tests__/support/command';
import { createPlant } from '../../__tests__/support/plant';
import { createInstallation, startServer } from '../../__tests__/support/server';
import { coreSettings } from '../../platform/settings';
import { createBackup } from '../backup';
import { restoreBackup } from '../restore';

async function emptyInstallation() {
  const installation = await createInstallation();
  installation.env.LOG_LEVEL = 'silent';
  onTestFinished(installation.destroy);
  return installation;
}
const run = (args, { env }) => command(args, env).finished;

/** An installation with one hazard, and a backup of it. */
async function backedUp(options = {}) {
  const installation = await emptyInstallation();
  const server = await startServer({ installation, ...options });
  onTestFinished(() => server.close());
  const plant = await createPlant(server);
  await plant.hazard();
  await server.sweep();
  const folder = join(installation.env.DATA_DIR, 'copy');
  await createBackup(server.services, folder);
  return { installation, server, plant, folder };
}

test('an older database deletes no evidence, and is named until its loss is accepted', async () => {
  const { installation, server, plant, folder } = await backedUp({ now: Date.now() - 30 * DAY });
  await plant.hazard('closed');
  const { files, log } = server.services;
  const stored = await Readable.from(files.list()).toArray();
  const paths = await Promise.all(stored.map(files.localPath));
  for (const path of paths) utimesSync(path, new Date(), new Date(Date.now() - 8 * DAY));
  await server.close();
  const older = await emptyInstallation();
  await restoreBackup(coreSettings.parse(older.env), log, folder);
  const { DATA_DIR } = installation.env;
  if (!older.env.DATABASE_URL)
    cpSync(join(older.env.DATA_DIR, 'safety.db'), join(DATA_DIR, 'safety.db'));
  const mixed = { ...older, env: { ...older.env, DATA_DIR } };

  const serving = command(['serve'], mixed.env);
  await serving.printed(/(running)/);
  const { stderr } = await serving.stop();
  const later = await startServer({ installation: mixed });
  onTestFinished(() => later.close());
  await createPlant(later);
  await later.sweep();
  expect(paths.filter(existsSync)).toHaveLength(4);
  expect(stderr).toContain('The database is older than its evidence');
  expect((await later.anonymous.call(monitoringApi.health)).problems).toEqual(['database_behind']);

  await run(['adopt'], mixed);
  await later.sweep().then(later.sweep);
  expect((await later.anonymous.call(monitoringApi.health)).problems).toEqual([]);
});

test('an empty database beside used evidence is refused, until the loss is accepted', async () => {
  const { installation, server } = await backedUp();
  await server.close();
  const { DATA_DIR } = installation.env;
  rmSync(join(DATA_DIR, 'safety.db'), { force: true });
  const empty = await emptyInstallation();
  const bereft = { ...empty, env: { ...empty.env, DATA_DIR } };
  for (const args of [['serve'], ['verify']]) {
    expect(await run(args, bereft)).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('whose database is missing'),
    });
  }
  await run(['adopt'], bereft);
  await (await startServer({ installation: bereft })).close();
});

test('a killed restore is not served, and can be run again', async () => {
  const { folder } = await backedUp();
  const target = await emptyInstallation();
  const { DATA_DIR } = target.env;
  // Reading a pipe that nobody writes to holds the restore at this file.
  const key = join(folder, 'keys', 'secret.key');
  renameSync(key, `${key}.aside`);
  spawnSync('mkfifo', [key]);
  const restoring = command(['restore', folder], target.env);
  await expect
    .poll(() => existsSync(join(DATA_DIR, 'restoring', 'safety.db')), { timeout: 30_000 })
    .toBe(true);
  await restoring.stop('SIGKILL');
  renameSync(`${key}.aside`, key);
  const marker = readFileSync(join(DATA_DIR, 'restore-unfinished'));

  expect(await run(['serve'], target)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('Run restore again'),
  });
  expect(await run(['restore', folder], target)).toMatchObject({ status: 0 });
  // As if killed at the very end, with the database already loaded.
  writeFileSync(join(DATA_DIR, 'restore-unfinished'), marker);
  expect(await run(['restore', folder], target)).toMatchObject({ status: 0 });
  expect(readdirSync(DATA_DIR).join()).not.toMatch(/restor|lock/);
  expect((await run(['verify'], target)).stdout).toContain('intact');
});

test('a second server on one SQLite folder is refused, and a killed one leaves no lock', async () => {
  const env = { ...(await emptyInstallation()).env, DATABASE_URL: '' };
  const first = command(['serve'], env);
  onTestFinished(() => first.stop());
  await first.printed(/(running)/);
  const second = command(['serve'], env);
  onTestFinished(() => second.stop());
  await expect(second.printed(/(running)/)).rejects.toThrow('Another server');
  await first.stop('SIGKILL');
  const third = command(['serve'], env);
  await third.printed(/(running)/).finally(third.stop);
});

test('a DATA_DIR that cannot be written is explained in one line', async () => {
  const { env } = await emptyInstallation();
  writeFileSync(join(env.DATA_DIR, 'file'), '');
  const { status, stderr } = await run(['serve'], {
    env: { ...env, DATA_DIR: join(env.DATA_DIR, 'file', 'data') },
  });
  expect(status).toBe(1);
  expect(stderr).toMatch(/file\/data cannot be used .*may write there.*\n$/);
  expect(stderr).not.toContain('    at ');
});
