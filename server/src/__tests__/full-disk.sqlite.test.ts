import { spawnSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { rmSync, statfsSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { accountApi } from '@safety/domain/accounts/api';
import { paperApi } from '@safety/domain/audit/paper-api';
import { feedApi } from '@safety/domain/devices/feed-api';
import { evidenceApi } from '@safety/domain/evidence/api';
import { hazardApi } from '@safety/domain/hazards/api';
import { monitoringApi } from '@safety/domain/monitoring/api';
import { expect, onTestFinished, test } from 'vitest';

import { apiClient } from '../client/api-client';
import { addDevice } from '../devices/__tests__/support';
import { command } from './support/command';
import { refused } from './support/expectations';
import { reportTo } from './support/load';
import { photoBytes, uploadForm } from './support/media';
import { createPlant } from './support/plant';
import { createInstallation, startServer } from './support/server';

const OWN_MOUNTS = ['unshare', '--map-root-user', '--mount'];

test('a filling disk refuses videos and exports, then photos, and alarms last', async ({
  skip,
}) => {
  skip(
    spawnSync(OWN_MOUNTS[0], [...OWN_MOUNTS.slice(1), 'true']).status !== 0,
    'needs Linux namespaces',
  );
  const [original, small] = [await createInstallation(), await createInstallation()];
  onTestFinished(() => Promise.all([original.destroy(), small.destroy()]));
  const first = await startServer({ installation: original, now: Date.now() });
  const plant = await createPlant(first);
  const [uploadedEarlier, atTheFloor] = [await plant.reportBody(), await plant.reportBody()];
  const sensor = await addDevice(first, plant);
  await first.close();

  // The server alone sees a 32 MB disk at its data folder.
  const onSmallDisk =
    'mount -t tmpfs -o size=32m none "$DATA_DIR" && cp -r "$0"/* "$DATA_DIR" && exec "$@"';
  const serving = command(['serve'], { ...small.env, DISK_WARNING_MB: '20', DISK_FLOOR_MB: '16' }, [
    ...OWN_MOUNTS,
    'sh',
    '-c',
    onSmallDisk,
    original.env.DATA_DIR,
  ]);
  onTestFinished(() => serving.stop());
  const url = await serving.printed(/running at (\S+)/);
  const worker = apiClient(url, plant.worker.tokens);
  const kept = await reportTo(url, plant);

  const disk = join(`/proc/${serving.pid}/root`, small.env.DATA_DIR);
  const filler = join(disk, 'filler');
  const freeMb = () => (statfsSync(disk).bavail * statfsSync(disk).bsize) / 2 ** 20;
  // Guards the machine's own disk, should the mount not be the one that is seen here.
  expect(freeMb()).toBeLessThan(32);
  const fillTo = (megabytes) =>
    writeFileSync(filler, Buffer.alloc((freeMb() - megabytes) * 2 ** 20), { flag: 'a' });
  const problems = async () => (await worker.call(monitoringApi.health)).problems;
  const upload = async (kind) => {
    const file = Buffer.concat([await photoBytes(), randomBytes(1e6)]);
    return worker.call(evidenceApi.upload, uploadForm(file, { kind }));
  };
  const officer = apiClient(url, plant.officer.tokens);
  const startExport = () =>
    officer.call(paperApi.start, { body: { kind: 'dossier', hazardId: kept.id } });

  expect(await problems()).toEqual([]);
  fillTo(19);
  expect(await problems()).toEqual(['disk_low']);
  fillTo(15);
  expect(await problems()).toEqual(['disk_floor']);
  await refused(upload('video'), 507, 'storage_full');
  await refused(startExport(), 507, 'storage_full');
  await reportTo(url, plant);

  await Promise.allSettled(Array.from({ length: 30 }, () => upload('photo')));
  expect(freeMb()).toBeGreaterThan(3.5);
  fillTo(3.5);
  expect(await problems()).toEqual(['disk_full']);
  await refused(reportTo(url, plant), 507, 'storage_full');
  const headers = { authorization: `Bearer ${sensor.key}` };
  await apiClient(url).call(feedApi.alarms, { body: { type: 'gas' }, headers });
  const { phone: login, password } = plant.head;
  await apiClient(url).call(accountApi.signIn, { body: { login, password } });
  await worker.call(hazardApi.report, { body: atTheFloor });

  // Something other than the server takes the rest.
  expect(() => writeFileSync(filler, Buffer.alloc(5e6), { flag: 'a' })).toThrow('ENOSPC');
  await refused(worker.call(hazardApi.report, { body: uploadedEarlier }), 507, 'storage_full');
  expect((await worker.call(hazardApi.list)).items).toHaveLength(3);

  rmSync(filler);
  expect((await worker.call(hazardApi.report, { body: uploadedEarlier })).number).toMatch(/-0004$/);
  await reportTo(url, plant);
  await startExport();
});
