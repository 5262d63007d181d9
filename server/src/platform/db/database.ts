import { mkdirSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';

import { Kysely, type Migration, Migrator, sql } from 'kysely';
import type { Logger } from 'pino';

import { type Settings, SetupError } from '../settings';
import * as platform from './migrations/010-platform';
import * as organisations from './migrations/020-organisations';
import * as audit from './migrations/030-audit';
import * as evidence from './migrations/040-evidence';
import * as alerts from './migrations/050-alerts';
import * as hazards from './migrations/060-hazards';
import * as inspections from './migrations/070-inspections';
import * as exportJobs from './migrations/075-exports';
import * as devices from './migrations/080-devices';
import * as liveView from './migrations/085-live-view';
import * as exams from './migrations/090-exams';
import * as grid from './migrations/100-grid';
import * as emergency from './migrations/110-emergency';
import * as signIns from './migrations/140-sign-ins';
import * as entrusting from './migrations/150-entrusting';
import * as cameraPasswords from './migrations/151-camera-passwords';
import * as outages from './migrations/152-outages';
import * as severalMachines from './migrations/170-several-machines';
import * as largePlants from './migrations/180-large-plants';
import * as alarmPeaks from './migrations/200-alarm-peaks';
import * as sensors from './migrations/205-sensors';
import * as alertQueue from './migrations/210-alert-queue';
import * as serverProblems from './migrations/220-server-problems';
import * as journal from './migrations/230-journal';
import * as hazardFacts from './migrations/240-hazard-facts';
import * as figures from './migrations/250-figures';
import * as agencyOfInvitation from './migrations/260-agency-of-invitation';
import * as obligations from './migrations/300-obligations';
import * as checklists from './migrations/400-checklists';
import * as schedules from './migrations/410-schedules';
import * as equipment from './migrations/420-equipment';
import * as proof from './migrations/430-proof';
import * as promisedFiles from './migrations/500-promised-files';
import * as lists from './migrations/510-lists';
import * as closure from './migrations/520-closure';
import * as followUp from './migrations/530-follow-up';
import * as channelSettings from './migrations/600-channel-settings';
import * as routing from './migrations/610-routing';
import * as checklistUse from './migrations/630-checklist-use';
import type { Database, Tables } from './tables';

/** In order. One that has been released is never edited: add another. */
const MIGRATIONS: Record<string, Migration> = {
  '010-platform': platform,
  '020-organisations': organisations,
  '030-audit': audit,
  '040-evidence': evidence,
  '050-alerts': alerts,
  '060-hazards': hazards,
  '070-inspections': inspections,
  '075-exports': exportJobs,
  '080-devices': devices,
  '085-live-view': liveView,
  '090-exams': exams,
  '100-grid': grid,
  '110-emergency': emergency,
  '140-sign-ins': signIns,
  '150-entrusting': entrusting,
  '151-camera-passwords': cameraPasswords,
  '152-outages': outages,
  '170-several-machines': severalMachines,
  '180-large-plants': largePlants,
  '200-alarm-peaks': alarmPeaks,
  '205-sensors': sensors,
  '210-alert-queue': alertQueue,
  '220-server-problems': serverProblems,
  '230-journal': journal,
  '240-hazard-facts': hazardFacts,
  '250-figures': figures,
  '260-agency-of-invitation': agencyOfInvitation,
  '300-obligations': obligations,
  '400-checklists': checklists,
  '410-schedules': schedules,
  '420-equipment': equipment,
  '430-proof': proof,
  '500-promised-files': promisedFiles,
  '510-lists': lists,
  '520-closure': closure,
  '530-follow-up': followUp,
  '600-channel-settings': channelSettings,
  '610-routing': routing,
  '630-checklist-use': checklistUse,
};

export const MIGRATION_NAMES = Object.keys(MIGRATIONS);

export const SQLITE_FILE = 'safety.db';

/** An upgrade can be undone by putting this copy back. */
async function copyBeforeUpgrade(db: Database, migrator: Migrator, path: string): Promise<void> {
  const migrations = await migrator.getMigrations();
  const pending = migrations.find(({ executedAt }) => !executedAt);
  if (!pending || pending === migrations[0]) return;
  const copy = `${path}.before-${pending.name}`;
  await rm(copy, { force: true });
  await sql`vacuum into ${copy}`.execute(db);
}

/** Empty for a new database, and for one that cannot be read, which the migrator then explains. */
async function migrationsDone(db: Database): Promise<string[]> {
  const done = sql<{ name: string }>`select name from kysely_migration`;
  const { rows } = await done.execute(db).catch(() => ({ rows: [] }));
  return rows.map(({ name }) => name).sort();
}

async function migrate(db: Database, sqlitePath: string | null): Promise<void> {
  const provider = { getMigrations: () => Promise.resolve(MIGRATIONS) };
  const migrator = new Migrator({ db, provider });
  if (sqlitePath) await copyBeforeUpgrade(db, migrator, sqlitePath);
  const { error } = await migrator.migrateToLatest();
  if (!error) return;
  await db.destroy();
  const { message, code } = error as NodeJS.ErrnoException;
  throw new SetupError(
    /previously executed migration .* is missing/.test(message)
      ? 'This database was written by a newer version. Upgrade before opening it.'
      : `The database could not be opened: ${message || code}`,
    { cause: error },
  );
}

async function connect(
  { DATABASE_URL, DATA_DIR }: Settings,
  log: Logger,
  sqlitePath: string,
): Promise<Database> {
  mkdirSync(DATA_DIR, { recursive: true, mode: 0o700 });
  const dialect = DATABASE_URL
    ? (await import('./postgres')).postgresDialect(DATABASE_URL, log)
    : (await import('./sqlite')).sqliteDialect(sqlitePath);
  return new Kysely<Tables>({ dialect });
}

/** Opens PostgreSQL if it is set, else SQLite, and brings the schema up to date. */
export async function openDatabase(
  settings: Settings,
  log: Logger,
  sqlitePath = join(settings.DATA_DIR, SQLITE_FILE),
): Promise<Database> {
  const db = await connect(settings, log, sqlitePath);
  await migrate(db, settings.DATABASE_URL ? null : sqlitePath);
  return db;
}

/** Whether an earlier version wrote the database, so that opening it would upgrade it. */
export async function awaitsUpgrade(settings: Settings, log: Logger): Promise<boolean> {
  const db = await connect(settings, log, join(settings.DATA_DIR, SQLITE_FILE));
  const { length } = await migrationsDone(db).finally(() => db.destroy());
  return length > 0 && length < Object.keys(MIGRATIONS).length;
}
