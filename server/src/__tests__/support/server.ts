import { randomUUID } from 'node:crypto';
import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import pg from 'pg';

import { MIGRATED_DATABASE } from '../../../../testing/postgres';
import { launchServer, type ServerOptions } from '../../app';
import { apiClient } from '../../client/api-client';
import { unannouncedDirectoryChanges } from './directory-changes';

/** 09:00 on a Wednesday in Shanghai. */
export const START = Date.parse('2027-03-10T01:00:00Z');

async function onPostgres(statement: string) {
  const client = new pg.Client(process.env.TEST_POSTGRES_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty data folder and, in the PostgreSQL run, an empty database or a copy of one. */
export async function createInstallation(template = 'template1') {
  const env: Record<string, string> = {
    DATA_DIR: mkdtempSync(join(tmpdir(), 'safety-')),
    PORT: '0',
    LOG_LEVEL: 'error',
    // So that no test or benchmark depends on this machine's disk, or waits for a backup.
    DISK_WARNING_MB: '0',
    DISK_FLOOR_MB: '0',
    UPLOAD_MB_A_DAY: '1000000',
    BACKUPS_KEPT: '0',
  };
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  if (process.env.TEST_POSTGRES_URL) {
    await onPostgres(`create database ${name} template ${template}`);
    env.DATABASE_URL = Object.assign(new URL(process.env.TEST_POSTGRES_URL), {
      pathname: name,
    }).href;
  }
  return {
    env,
    async destroy() {
      if (env.DATABASE_URL) await onPostgres(`drop database ${name} with (force)`);
      rmSync(env.DATA_DIR, { recursive: true, force: true, maxRetries: 3 });
    },
  };
}

/** The same installation from a data folder that holds only its keys, and is destroyed with it. */
export function onAnotherMachine(installation: Awaited<ReturnType<typeof createInstallation>>) {
  const { env } = installation;
  const DATA_DIR = mkdtempSync(join(env.DATA_DIR, 'machine-'));
  cpSync(join(env.DATA_DIR, 'keys'), join(DATA_DIR, 'keys'), { recursive: true });
  return { ...installation, env: { ...env, DATA_DIR } };
}

export interface TestServerOptions {
  webDir?: string;
  command?: string[];
  obligationKinds?: ServerOptions['obligationKinds'];
  env?: Record<string, string>;
  /** The clock stands still at this time. With `ticking`, it runs on from there. */
  now?: number;
  ticking?: boolean;
  /** Keeps the data on disk, so that a later server can open it. The test destroys it. */
  installation?: Awaited<ReturnType<typeof createInstallation>>;
}

/** The real server on loopback, with a clock that the test sets and no timers of its own. */
export async function startServer(options: TestServerOptions = {}) {
  const installation = options.installation ?? (await createInstallation(MIGRATED_DATABASE));
  const elapsed = () => (options.ticking ? Date.now() : 0);
  let offset = (options.now ?? START) - elapsed();
  const clock = {
    now: () => offset + elapsed(),
    set: (to: number | string) => void (offset = new Date(to).getTime() - elapsed()),
    advance: (ms: number) => void (offset += ms),
  };
  const server = await launchServer({
    env: { ...installation.env, ...options.env },
    clock: clock.now,
    passwordCost: { memoryCost: 8, timeCost: 1 },
    sqlitePath: options.installation ? undefined : ':memory:',
    webDir: options.webDir,
    command: options.command,
    obligationKinds: options.obligationKinds,
  });
  const stale: string[] = [];
  server.services.onCommit((writes) => stale.push(...unannouncedDirectoryChanges(writes)));
  return {
    ...server,
    clock,
    db: server.services.db,
    anonymous: apiClient(server.url),
    /** Runs every background job once, at the clock's time, and waits for it. */
    sweep: () => server.scheduler.runAll(),
    async close() {
      const closing = server.close();
      server.http.server.closeAllConnections();
      await closing;
      if (!options.installation) await installation.destroy();
      if (stale.length > 0)
        throw new Error(`Changed with no event to renew its directory: ${stale}`);
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startServer>>;

/** Where an upload waits until a report names it. */
export const uploadPath = ({ services }: TestServer, sha256: string) =>
  join(services.settings.DATA_DIR, 'evidence', 'uploads', sha256);
