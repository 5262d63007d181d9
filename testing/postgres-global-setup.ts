import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import pg from 'pg';
import { pino } from 'pino';
import type { TestProject } from 'vitest/node';

import { openDatabase } from '../server/src/platform/db/database';
import { coreSettings } from '../server/src/platform/settings';
import { MIGRATED_DATABASE, startPostgres } from './postgres';

declare module 'vitest' {
  interface ProvidedContext {
    postgresUrl: string;
  }
}

async function migrateOnce(url: string) {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(`create database ${MIGRATED_DATABASE}`).finally(() => client.end());
  const DATABASE_URL = Object.assign(new URL(url), { pathname: MIGRATED_DATABASE }).href;
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'safety-'));
  const settings = coreSettings.parse({ DATABASE_URL, DATA_DIR });
  await (await openDatabase(settings, pino({ level: 'silent' }))).destroy();
  rmSync(DATA_DIR, { recursive: true });
}

export default async function setUp(project: TestProject) {
  const postgres = await startPostgres();
  await migrateOnce(postgres.url);
  project.provide('postgresUrl', postgres.url);
  return postgres.close;
}
