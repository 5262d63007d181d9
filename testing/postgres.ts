import { type ChildProcess, execFile, execFileSync, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { chown, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { requireProgram } from '../scripts/lib/programs.js';
import { freePort } from './ports';

/** Migrated once for a run of the tests, and copied for each server. */
export const MIGRATED_DATABASE = 'migrated';

const FOR_TESTS = { fsync: 'off', full_page_writes: 'off', max_connections: '300' };
const READY = 'database system is ready to accept connections';

/** PostgreSQL refuses to run as root. */
function unprivilegedUser(): { uid: number; gid: number } | undefined {
  if (process.getuid?.() !== 0) return undefined;
  const idOfNobody = (flag: string) => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: idOfNobody('-u'), gid: idOfNobody('-g') };
}

function untilReady(server: ChildProcess): Promise<void> {
  return new Promise((resolve, reject) => {
    let log = '';
    const read = (chunk: Buffer) => {
      log += chunk;
      if (!log.includes(READY)) return;
      server.stderr?.off('data', read).resume();
      resolve();
    };
    server.stderr?.on('data', read);
    server.once('error', reject);
    server.once('exit', () => reject(new Error(`PostgreSQL did not start:\n${log}`)));
  });
}

/**
 * A throwaway PostgreSQL on loopback. `stop` and `start` keep its data and address; `close`
 * deletes it. Benchmarks pass `{ settings: {} }` for PostgreSQL's own durable defaults.
 */
export async function startPostgres({
  settings = FOR_TESTS,
}: { settings?: Record<string, string> } = {}) {
  const [initdb, postgres] = [requireProgram('initdb'), requireProgram('postgres')];
  const folder = await mkdtemp(join(tmpdir(), 'safety-postgres-'));
  const user = unprivilegedUser();
  if (user) await chown(folder, user.uid, user.gid);
  const options = { ...user, cwd: folder };
  const password = randomUUID();
  await writeFile(join(folder, 'password'), password);
  await promisify(execFile)(
    initdb,
    [
      ...['--pgdata=data', '--username=postgres', '--pwfile=password', '--auth=scram-sha-256'],
      ...['--encoding=UTF8', '--lc-messages=C', '--no-sync'],
      `--locale=${process.platform === 'darwin' ? 'en_US' : 'C'}.UTF-8`,
    ],
    options,
  );

  const port = await freePort();
  const flags = Object.entries({
    ...settings,
    port,
    listen_addresses: '127.0.0.1',
    unix_socket_directories: '',
  }).map(([name, value]) => `--${name}=${value}`);
  let server: ChildProcess | undefined;
  const abandon = () => server?.kill('SIGQUIT');

  async function start() {
    server = spawn(postgres, ['-D', 'data', ...flags], {
      ...options,
      stdio: ['ignore', 'ignore', 'pipe'],
    });
    await untilReady(server);
  }

  /** With `crash`, there is no checkpoint, so the next start has to recover. */
  async function stop({ crash = false } = {}) {
    if (server?.kill(crash ? 'SIGQUIT' : 'SIGINT')) await once(server, 'exit');
  }

  async function close() {
    await stop({ crash: true });
    process.off('exit', abandon);
    await rm(folder, { recursive: true, force: true });
  }

  process.once('exit', abandon);
  await start();
  const url = `postgres://postgres:${password}@127.0.0.1:${port}/postgres`;
  return { url, folder, start, stop, close };
}
