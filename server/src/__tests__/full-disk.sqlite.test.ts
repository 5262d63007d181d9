import { spawnSync } from 'node:child_process';
import { rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { hazardApi } from '@safety/domain/hazards/api';
import { expect, onTestFinished, test } from 'vitest';

import { apiClient } from '../client/api-client';
import { command } from './support/command';
import { refused } from './support/expectations';
import { reportTo } from './support/load';
import { createPlant } from './support/plant';
import { createInstallation, startServer } from './support/server';

const OWN_MOUNTS = ['unshare', '--map-root-user', '--mount'];

test('a full disk gives a clear error, and clearing it needs no restart', async ({ skip }) => {
  skip(
    spawnSync(OWN_MOUNTS[0], [...OWN_MOUNTS.slice(1), 'true']).status !== 0,
    'needs Linux namespaces',
  );
  const [original, small] = [await createInstallation(), await createInstallation()];
  onTestFinished(() => Promise.all([original.destroy(), small.destroy()]));
  const first = await startServer({ installation: original, now: Date.now() });
  const plant = await createPlant(first);
  const uploadedEarlier = await plant.reportBody();
  await first.close();

  // The server alone sees a 16 MB disk at its data folder.
  const onSmallDisk =
    'mount -t tmpfs -o size=16m none "$DATA_DIR" && cp -r "$0"/* "$DATA_DIR" && exec "$@"';
  const serving = command(['serve'], small.env, [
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

  const filler = join(`/proc/${serving.pid}/root`, small.env.DATA_DIR, 'filler');
  expect(() => writeFileSync(filler, Buffer.alloc(17e6))).toThrow('ENOSPC');
  await refused(reportTo(url, plant), 507, 'storage_full');
  await refused(worker.call(hazardApi.report, { body: uploadedEarlier }), 507, 'storage_full');
  expect((await worker.call(hazardApi.list)).items).toMatchObject([{ id: kept.id }]);

  rmSync(filler);
  expect((await worker.call(hazardApi.report, { body: uploadedEarlier })).number).toMatch(/-0002$/);
  await reportTo(url, plant);
});
