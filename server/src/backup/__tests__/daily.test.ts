import { appendFileSync, readdirSync, rmSync, statSync } from 'node:fs';
import { basename, join } from 'node:path';

import { DAY } from '@safety/domain/common/time';
import { monitoringApi } from '@safety/domain/monitoring/api';
import { expect, onTestFinished, test } from 'vitest';

import { command } from '../../__tests__/support/command';
import { createPlant } from '../../__tests__/support/plant';
import { createInstallation, startServer } from '../../__tests__/support/server';
import { apiClient } from '../../client/api-client';
import { evidenceName } from '../../platform/files/store';
import { createDailyBackup, dailyBackups } from '../daily';

async function emptyInstallation() {
  const installation = await createInstallation();
  installation.env.LOG_LEVEL = 'silent';
  onTestFinished(installation.destroy);
  return installation;
}

async function working(env = {}, now = undefined) {
  const installation = await emptyInstallation();
  const server = await startServer({ installation, env, now });
  onTestFinished(() => server.close());
  const plant = await createPlant(server);
  await plant.hazard();
  const { sha256 } = await server.db.selectFrom('evidence').select('sha256').executeTakeFirst();
  await server.sweep();
  return { installation, server, plant, sha256, backUp: () => createDailyBackup(server.services) };
}

test('serve takes a backup by default, and tells the operator how it went', async () => {
  const { installation, server, plant, sha256 } = await working({}, Date.now());
  await server.close();
  const { DATA_DIR } = installation.env;
  async function statusOnce(isReady, env = {}) {
    const serving = command(['serve'], { ...installation.env, BACKUPS_KEPT: '', ...env });
    const operator = apiClient(await serving.printed(/running at (\S+)/), plant.admin.tokens);
    const status = () => operator.call(monitoringApi.status);
    try {
      await expect
        .poll(async () => isReady((await status()).backup), { timeout: 60_000 })
        .toBeTruthy();
      return await status();
    } finally {
      await serving.stop();
    }
  }

  const { backup } = await statusOnce(({ last }) => last);
  expect(backup).toMatchObject({ kept: 7, onAnotherDisk: false, last: { damaged: 0 } });
  // The evidence takes no more of the disk.
  expect(statSync(join(DATA_DIR, 'backups', evidenceName(sha256))).ino).toBe(
    statSync(join(DATA_DIR, evidenceName(sha256))).ino,
  );

  const failed = await statusOnce(({ failure }) => failure, {
    BACKUP_DIR: join(DATA_DIR, 'other'),
    DISK_FLOOR_MB: '1e12',
  });
  expect(failed.backup).toMatchObject({ last: null, failure: expect.stringContaining('free in') });
  expect(failed.problems.map(({ kind }) => kind)).toContain('backup_failed');
});

test('backups rotate, copy only new evidence, and each restores', async () => {
  const BACKUP_DIR = (await emptyInstallation()).env.DATA_DIR;
  const { server, plant, sha256, backUp } = await working({ BACKUP_DIR, BACKUPS_KEPT: '2' });
  const copy = join(BACKUP_DIR, evidenceName(sha256));
  await backUp();
  const { ino, mtimeMs } = statSync(copy);
  for (let day = 0; day < 2; day++) {
    server.clock.advance(DAY);
    await plant.hazard();
    await server.sweep();
    await backUp();
  }
  const folders = await dailyBackups(server.services.settings);
  expect(folders.map((folder) => basename(folder))).toEqual([
    '2027-03-12T010000Z',
    '2027-03-11T010000Z',
  ]);
  expect(statSync(copy)).toMatchObject({ ino, mtimeMs, nlink: 1 });

  const restore = async (folder) => {
    const { env } = await emptyInstallation();
    return { env, ...(await command(['restore', folder], env).finished) };
  };
  const { env } = await restore(folders[1]);
  expect((await command(['verify'], env).finished).stdout).toContain('intact');
  appendFileSync(copy, '!');
  expect(await restore(folders[0])).toMatchObject({
    status: 2,
    stderr: expect.stringContaining(sha256),
  });
  rmSync(join(BACKUP_DIR, 'evidence'), { recursive: true });
  expect((await restore(folders[0])).stderr).toContain('needs the evidence folder beside it');
});

test('no backup is rotated away while records are missing, or by another installation', async () => {
  const BACKUP_DIR = (await emptyInstallation()).env.DATA_DIR;
  const { server, sha256, backUp } = await working({ BACKUP_DIR, BACKUPS_KEPT: '1' });
  appendFileSync(await server.services.files.localPath(sha256), '!');
  expect((await backUp()).damaged).toEqual([sha256]);
  await server.db.insertInto('installation').values({ id: 'lostUpTo', mark: '1' }).execute();
  server.clock.advance(DAY);
  await backUp();
  await expect((await working({ BACKUP_DIR })).backUp()).rejects.toThrow('with other keys');
  expect(readdirSync(BACKUP_DIR).filter((name) => name.startsWith('2027'))).toHaveLength(2);
});
