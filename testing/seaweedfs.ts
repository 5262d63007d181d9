import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { AwsClient } from 'aws4fetch';

import { requireProgram } from '../scripts/lib/programs.js';
import { freePort } from './ports';

const PARTS = ['master', 'volume', 'filer', 's3'];

/** An empty bucket in a throwaway store, with every port on loopback and no telemetry. */
export async function startSeaweed() {
  const folder = await mkdtemp(join(tmpdir(), 'safety-seaweed-'));
  const [accessKey, secretKey] = [randomUUID(), randomUUID()];
  const identity = { name: 'safety', credentials: [{ accessKey, secretKey }], actions: ['Admin'] };
  await writeFile(join(folder, 's3.json'), JSON.stringify({ identities: [identity] }));

  const flags: Record<string, unknown> = {
    dir: folder,
    ip: '127.0.0.1',
    'ip.bind': '127.0.0.1',
    'master.telemetry': false,
    // Alone, it need not wait for an election.
    'master.peers': 'none',
    'volume.max': 50,
    'volume.minFreeSpace': '100MiB',
    'filer.localSocket': join(folder, 'filer.sock'),
    s3: true,
    's3.config': 's3.json',
    's3.localSocket': join(folder, 's3.sock'),
    's3.port.iceberg': 0,
  };
  for (const name of PARTS.flatMap((part) => [`${part}.port`, `${part}.port.grpc`])) {
    flags[name] = await freePort();
  }
  const weed = spawn(
    requireProgram('weed'),
    [
      '-logtostderr',
      'server',
      ...Object.entries(flags).map(([name, value]) => `-${name}=${value}`),
    ],
    { cwd: folder, env: { HOME: folder, TMPDIR: folder }, stdio: ['ignore', 'ignore', 'pipe'] },
  );
  let log = '';
  weed.stderr?.on('data', (chunk) => (log = (log + chunk).slice(-4000)));
  const abandon = () => weed.kill('SIGKILL');
  process.once('exit', abandon);

  const url = `http://127.0.0.1:${flags['s3.port']}/safety`;
  const account = { accessKeyId: accessKey, secretAccessKey: secretKey };
  const client = new AwsClient({ ...account, service: 's3', retries: 0 });

  /** Its parts come up one after another, so the first calls can fail. */
  async function insist(method: string, body?: string) {
    while (!(await client.fetch(`${url}/ready`, { method, body }).catch(() => null))?.ok) {
      if (weed.exitCode !== null) throw new Error(`SeaweedFS did not start:\n${log}`);
      await sleep(100);
    }
  }

  // An admin's first write makes the bucket.
  await insist('PUT', 'yes');
  await insist('DELETE');
  return {
    env: { S3_BUCKET_URL: url, S3_ACCESS_KEY_ID: accessKey, S3_SECRET_ACCESS_KEY: secretKey },
    async close() {
      if (abandon()) await once(weed, 'exit');
      process.off('exit', abandon);
      // No flag moves these sockets.
      const sockets = PARTS.map(
        (part) => `/tmp/seaweedfs-${part}-grpc-${flags[`${part}.port.grpc`]}.sock`,
      );
      for (const path of [folder, ...sockets]) await rm(path, { recursive: true, force: true });
    },
  };
}
