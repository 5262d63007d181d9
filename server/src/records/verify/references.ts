import type { StoredEvent } from '../../audit/stored-event';
import { fromJson } from '../../platform/db/json';
import { storedHash } from '../../platform/files/store';
import { aboutEvent } from './findings';
import type { VerifyRun } from './run';

export function hashesIn({ detail }: StoredEvent): string[] {
  if (!detail.includes('"evidence":')) return [];
  return (fromJson(detail).evidence as string[] | undefined) ?? [];
}

/** The files that were to follow. Each one that came is in `hashesIn` of a later event. */
export function promisesIn({ detail }: StoredEvent): string[] {
  return (fromJson(detail).promised as string[] | undefined) ?? [];
}

async function checkFiles(run: VerifyRun, events: StoredEvent[]): Promise<void> {
  const { db, files, orgId } = run;
  const sealed = events.flatMap((event) => hashesIn(event).map((sha256) => ({ event, sha256 })));
  if (sealed.length === 0) return;
  const rows = await db
    .selectFrom('evidence')
    .select(['sha256', 'ownerId'])
    .where('orgId', '=', orgId)
    .where(
      'sha256',
      'in',
      sealed.map(({ sha256 }) => sha256),
    )
    .execute();
  const owners = new Map(rows.map(({ sha256, ownerId }) => [sha256, ownerId]));
  for (const { event, sha256 } of sealed) {
    const actual = await storedHash(files, sha256);
    if (actual !== sha256) {
      throw await aboutEvent(run, actual ? 'file_changed' : 'file_missing', event, sha256);
    }
    if (owners.get(sha256) !== event.entityId) {
      throw await aboutEvent(run, 'evidence_differs', event, sha256);
    }
    run.verified.files++;
    await run.pause();
  }
}

async function checkHazardsExist(run: VerifyRun, events: StoredEvent[]): Promise<void> {
  const reports = events.filter(({ entity, action }) => entity === 'hazard' && action === 'report');
  if (reports.length === 0) return;
  const rows = await run.db
    .selectFrom('hazards')
    .select(['id', 'orgId'])
    .where(
      'id',
      'in',
      reports.map(({ entityId }) => entityId),
    )
    .execute();
  const homes = new Map(rows.map(({ id, orgId }) => [id, orgId]));
  const orphan = reports.find(({ entityId, orgId }) => homes.get(entityId) !== orgId);
  if (orphan) throw await aboutEvent(run, 'hazard_missing', orphan);
}

/** What events name must still be there: their files, and the hazards that they reported. */
export async function checkReferences(run: VerifyRun, events: StoredEvent[]): Promise<void> {
  await checkFiles(run, events);
  await checkHazardsExist(run, events);
}
