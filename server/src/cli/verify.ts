import { readFile } from 'node:fs/promises';

import {
  type Checkpoint,
  describeFinding,
  type IntegrityReport,
  parseCheckpoint,
} from '@safety/domain/audit/integrity';
import { foreignCheckpoint } from '@safety/domain/audit/refusals';

import { signingKey } from '../audit/seals';
import { fingerprintOf } from '../audit/signing';
import type { Database } from '../platform/db/tables';
import { SetupError } from '../platform/settings';
import { verifyRecord } from '../records/verify/record';
import { withServices } from './task';

/** Told apart from 1, which means that the check could not be made. */
const EXIT_TAMPERED = 2;

interface Options {
  org?: string;
  checkpoint?: string;
}

async function readCheckpoint(path: string): Promise<Checkpoint> {
  const text = await readFile(path, 'utf8').catch((error: Error) => {
    throw new SetupError(`The checkpoint could not be read: ${error.message}`);
  });
  return parseCheckpoint(text);
}

/** Names by id. A record whose organisation's row was deleted is still checked. */
async function organisationsIn(db: Database): Promise<Map<string, string>> {
  const sealed = await db.selectFrom('auditSeals').select('orgId').distinct().execute();
  const named = await db.selectFrom('organisations').select(['id', 'name']).execute();
  return new Map([
    ...sealed.map(({ orgId }) => [orgId, 'Unknown'] as const),
    ...named.map(({ id, name }) => [id, name] as const),
  ]);
}

function verdictOn({ finding, checkpoint, ...sound }: IntegrityReport): string {
  if (finding) return `FAILED. ${describeFinding(finding).en}`;
  const counts = Object.entries(sound).map(([things, count]) => `${count} ${things}`);
  return `intact. ${counts.join(', ')}.${checkpoint ? ` Matches checkpoint ${checkpoint}.` : ''}`;
}

export async function verify(options: Options): Promise<void> {
  const checkpoint = options.checkpoint ? await readCheckpoint(options.checkpoint) : undefined;
  const only = options.org ?? checkpoint?.orgId;
  if (checkpoint && checkpoint.orgId !== only) throw foreignCheckpoint();
  await withServices(async (services) => {
    const names = await organisationsIn(services.db);
    // With a checkpoint, an organisation that is wholly gone is a finding.
    if (!checkpoint && (only ? !names.has(only) : names.size === 0)) {
      const which = only ? `with the id ${only}` : 'here';
      throw new SetupError(`There is no organisation ${which}. Check DATA_DIR and DATABASE_URL.`);
    }
    console.log(`Key fingerprint: ${fingerprintOf((await signingKey(services)).publicKey)}`);
    for (const orgId of only ? [only] : names.keys()) {
      const report = await verifyRecord(services, orgId, { checkpoint });
      console.log(`${names.get(orgId) ?? 'Unknown'} (${orgId}): ${verdictOn(report)}`);
      if (report.finding) process.exitCode = EXIT_TAMPERED;
    }
  });
}
