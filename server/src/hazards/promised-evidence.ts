import { found } from '@safety/domain/common/refusal';
import { evidenceReused, notPromised, unknownMedia } from '@safety/domain/evidence/refusals';
import { hazardApi } from '@safety/domain/hazards/api';

import type { Intake } from '../evidence/intake';
import type { UploadedFile } from '../evidence/media-keys';
import { fulfil, missingFilesOf, type PromisedFile } from '../evidence/promises';
import type { Database } from '../platform/db/tables';
import { updateAll, type Write } from '../platform/db/writes';
import { emit } from '../platform/events';
import type { Caller } from '../platform/http/caller';
import { retryLostRaces } from '../platform/http/retry';
import { respond, type Route } from '../platform/http/routes';
import type { Platform } from '../platform/services';
import { authorIn } from './report';
import { aboutHazard, type HazardRow } from './views';

/** A grid officer's report is in the enterprise's record, and its files follow it there. */
async function loadOwnReport(db: Database, caller: Caller, id: string): Promise<HazardRow> {
  return found(
    await db
      .selectFrom('hazards')
      .selectAll()
      .where((eb) => eb.and({ id, reporterId: caller.userId }))
      .where((eb) => eb.or({ orgId: caller.orgId, source: 'grid' }))
      .executeTakeFirst(),
  );
}

/** Leaves the hazard's version alone, so that an arriving file makes nobody's move stale. */
async function arrival(
  db: Database,
  caller: Caller,
  hazard: HazardRow,
  promised: PromisedFile,
  file: UploadedFile,
): Promise<Write[]> {
  const { id, orgId, sha256, attemptId } = promised;
  const entered = await db
    .selectFrom('evidence')
    .select('id')
    .where((eb) => eb.and({ sha256, orgId }))
    .executeTakeFirst();
  if (entered?.id === id) return [];
  if (entered) throw evidenceReused();
  const cover = updateAll('hazards', { id: hazard.id, coverId: '' }, { coverId: id });
  return [
    ...fulfil(promised, file, caller.now),
    ...(attemptId ? [] : [cover]),
    emit('hazard.receive', {
      author: authorIn(orgId, caller),
      ...aboutHazard(hazard),
      detail: { evidence: [sha256], rectificationId: attemptId },
    }),
  ];
}

export function promisedEvidenceRoute(platform: Platform, intake: Intake): Route {
  const { db, files, commit, clock } = platform;
  return respond(hazardApi.sendEvidence, async ({ caller, params, request }) => {
    const hazard = await loadOwnReport(db, caller, params.id);
    const { id: ownerId, orgId } = hazard;
    const { claims, store } = await intake(caller, request);
    const promised = await db
      .selectFrom('promisedFiles')
      .selectAll()
      .where((eb) => eb.and({ ownerId, orgId, sha256: claims.sha256 }))
      .executeTakeFirst();
    if (!promised) throw notPromised();
    const file = await store(promised);
    if (!(await files.keep(file.sha256))) throw unknownMedia();
    // The transfer may have taken minutes.
    const sender = { ...caller, now: clock() };
    await retryLostRaces(null, async () =>
      commit(await arrival(db, sender, hazard, promised, file)),
    );
    return { id: promised.id, evidencePending: (await missingFilesOf(db, orgId, ownerId)).length };
  });
}
