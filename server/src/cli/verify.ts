import { readFile } from 'node:fs/promises';

import {
  type Checkpoint,
  describeFinding,
  type Finding,
  type IntegrityReport,
  parseCheckpoint,
} from '@safety/domain/audit/integrity';
import { foreignCheckpoint } from '@safety/domain/audit/refusals';

import { signingKey } from '../audit/seals';
import { fingerprintOf } from '../audit/signing';
import type { Database } from '../platform/db/tables';
import { SetupError } from '../platform/settings';
import { checkPack, PackFault } from '../records/paper/check-pack';
import { verifyRecord } from '../records/verify/record';
import { withServices } from './task';

/** Told apart from 1, which means that the check could not be made. */
const EXIT_TAMPERED = 2;

interface Options {
  org?: string;
  checkpoint?: string;
  fingerprint?: string;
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

function failure(finding: Finding, publicUrl: string): string {
  const { zh, en } = describeFinding(finding);
  const lines = [`FAILED. ${en}`, zh, ...(finding.path ? [publicUrl + finding.path] : [])];
  // The text may be forged, so control characters must not reach the terminal.
  return lines.map((line) => line.replace(/\p{Cc}/gu, ' ')).join('\n  ');
}

function verdictOn(
  { finding, checkpoint, ...verified }: IntegrityReport,
  publicUrl: string,
): string {
  if (finding) return failure(finding, publicUrl);
  const counts = Object.entries(verified).map(([things, count]) => `${count} ${things}`);
  return `intact. ${counts.join(', ')}.${checkpoint ? ` Matches checkpoint ${checkpoint}.` : ''}`;
}

/** Anyone can sign a pack with a key of their own, so a check with no fingerprint proves nothing. */
async function verifyPack(path: string, options: Options): Promise<void> {
  const fingerprint = options.fingerprint?.replace(/[\s:]/g, '').toLowerCase() ?? '';
  if (options.org || options.checkpoint || !/^[\da-f]{64}$/.test(fingerprint)) {
    throw new SetupError(
      'A pack takes one option, --fingerprint: the 64 hex digits on the Integrity tab of the audit log.',
    );
  }
  try {
    const { manifest, events } = await checkPack(path, fingerprint);
    const { hazard, organisation, files, madeAt } = manifest;
    const counts = `${events} events, ${Object.keys(files).length} files`;
    console.log(`${hazard.number} of ${organisation.name}: intact. ${counts}, signed ${madeAt}.`);
    const missing = Object.keys(manifest.missing).join(', ');
    if (missing) console.log(`Promised with the report and not received: ${missing}.`);
  } catch (error) {
    const { message } = error as Error;
    if (!(error instanceof PackFault))
      throw new SetupError(`The pack could not be read: ${message}`);
    console.log(`FAILED. ${message}`);
    process.exitCode = EXIT_TAMPERED;
  }
}

export async function verify(options: Options, pack?: string): Promise<void> {
  if (pack) return verifyPack(pack, options);
  if (options.fingerprint) throw new SetupError('--fingerprint needs a pack to check.');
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
      console.log(
        `${names.get(orgId) ?? 'Unknown'} (${orgId}): ${verdictOn(report, services.publicUrl())}`,
      );
      if (report.finding) process.exitCode = EXIT_TAMPERED;
    }
  });
}
