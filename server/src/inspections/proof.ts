import type { PointResult } from '@safety/domain/checklists/marks';
import { DAY } from '@safety/domain/common/time';
import { isSilenceType } from '@safety/domain/devices/model';
import type { NewRun } from '@safety/domain/inspections/api';
import { countersignersOf } from '@safety/domain/inspections/countersigners';
import {
  fastFlag,
  type Proof,
  scanNeeded,
  signatureNeeded,
  type WalkFlag,
} from '@safety/domain/inspections/proof';
import { timeWalked } from '@safety/domain/inspections/run';
import type { Run } from '@safety/domain/inspections/views';

import { attachSignature } from '../evidence/attach';
import { fromJson } from '../platform/db/json';
import type { Database } from '../platform/db/tables';
import type { Write } from '../platform/db/writes';
import { emit } from '../platform/events';
import type { Caller } from '../platform/http/caller';
import type { Platform } from '../platform/services';
import type { TaskRow } from './views';

const TO_COUNTERSIGN = DAY;

interface Finished {
  round: TaskRow;
  /** By the version of the template that was walked, which may not be the round's own. */
  requires: readonly Proof[];
  body: NewRun;
  recorded: { results: PointResult[]; detail: { evidence?: string[] } };
  completedAt: number;
}

interface Proven {
  run: Pick<Run, 'flags' | 'signatureId'>;
  columns: Pick<TaskRow, 'flaggedAt' | 'countersignDueAt'>;
  writes: Write[];
  /** For the audit event, whose `evidence` seals the signature with the photos. */
  detail: Record<string, unknown>;
}

/** The request as the marks see it. */
export function withoutSignature(body: NewRun): NewRun {
  return body.signed ? { ...body, media: body.media?.slice(0, -1) } : body;
}

/** A silent device shows an inspector nothing, and a false or test alarm is no hazard. */
async function alarmFlags(db: Database, walk: Finished): Promise<WalkFlag[]> {
  const { round, body, recorded, completedAt } = walk;
  if (!round.areaId || recorded.results.some(({ hazardId }) => hazardId)) return [];
  const beganAt = completedAt - timeWalked(body, recorded.results);
  const alarms = await db
    .selectFrom('alarms')
    .select(['id', 'deviceName', 'type', 'outcome'])
    .where((eb) => eb.and({ orgId: round.orgId, areaId: round.areaId }))
    .where('at', '<=', completedAt)
    .where((eb) => eb('clearedAt', 'is', null).or('clearedAt', '>', beganAt))
    .where(({ not, exists, selectFrom }) =>
      not(exists(selectFrom('hazards').select('hazards.id').where('sourceId', '=', round.id))),
    )
    .orderBy('at')
    .execute();
  return alarms
    .filter(({ type }) => !isSilenceType(type) && !['motion', 'test'].includes(type))
    .filter(({ outcome }) => outcome !== 'false_alarm' && outcome !== 'test')
    .map(({ id, deviceName, type }) => ({ kind: 'alarm', alarmId: id, device: deviceName, type }));
}

/** Refuses a run that lacks what its walker was asked for, and flags whatever else is doubtful. */
export async function recordProof(
  platform: Platform,
  caller: Caller,
  walk: Finished,
): Promise<Proven> {
  const { round, requires, body, recorded } = walk;
  const { orgId, userId: authorId, directory, now } = caller;
  const signatureKey = body.signed ? body.media?.at(-1) : undefined;
  if (requires.includes('scan') && !body.scannedAt && !body.noScanReason) throw scanNeeded();
  if ((requires.includes('signature') || body.signed) && !signatureKey) throw signatureNeeded();

  // Naming a laxer version of the template avoids nothing.
  const required = new Set([...requires, ...(fromJson(round.requires) ?? [])]);
  const flags = [...fastFlag(body, recorded.results), ...(await alarmFlags(platform.db, walk))];
  if (required.has('scan') && !body.scannedAt) {
    flags.push({ kind: 'unscanned', reason: body.noScanReason || null });
  }
  if (required.has('signature') && !signatureKey) flags.push({ kind: 'unsigned' });
  const task = { ...round, completedById: authorId };
  const awaits =
    required.has('countersignature') && countersignersOf(directory, task, now).length > 0;
  if (required.has('countersignature') && !awaits) flags.push({ kind: 'no_countersigner' });

  const target = { orgId, ownerId: round.id, attemptId: null, authorId, receivedAt: now };
  const signature = signatureKey
    ? await attachSignature(platform, caller, signatureKey, target)
    : undefined;
  return {
    run: { flags: flags.length > 0 ? flags : undefined, signatureId: signature?.rows[0]?.id },
    columns: {
      flaggedAt: flags.length > 0 ? now : null,
      countersignDueAt: awaits ? now + TO_COUNTERSIGN : null,
    },
    writes: [
      ...(signature?.writes ?? []),
      ...(awaits
        ? [emit('round.await_countersignature', { author: caller, directory, task })]
        : []),
    ],
    detail: {
      ...(flags.length > 0 && { flags: [...new Set(flags.map(({ kind }) => kind))] }),
      ...(signature && { evidence: [...(recorded.detail.evidence ?? []), ...signature.hashes] }),
    },
  };
}
