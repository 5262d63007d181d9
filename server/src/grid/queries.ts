import { actsFor } from '@safety/domain/alerts/recipients';
import { found } from '@safety/domain/common/refusal';
import { OPEN_STATES } from '@safety/domain/hazards/model';
import type { SelectQueryBuilder } from 'kysely';

import type { HazardRow } from '../hazards/views';
import { enterprisesOf, possibleRaisers } from '../organisations/cells';
import type { Database, Tables } from '../platform/db/tables';
import type { Caller } from '../platform/http/caller';
import { olderThan } from '../platform/http/paging';

type HazardQuery = SelectQueryBuilder<Tables, 'hazards', HazardRow>;

/** All that an officer sees of what enterprises found themselves. */
export function watchedHazards(db: Database, officer: Caller): HazardQuery {
  return db
    .selectFrom('hazards')
    .selectAll()
    .where('orgId', 'in', enterprisesOf(db, officer).clearSelect().select('id'))
    .where('state', 'in', OPEN_STATES)
    .where('level', '=', 'major');
}

/** What they, or someone they stand in for, raised for this government, at any level and state. */
function raisedHazards(db: Database, { userId, orgId, directory, now }: Caller): HazardQuery {
  const covered = possibleRaisers(directory, now)
    .filter((raiser) => actsFor(directory, userId, raiser, now))
    .map((raiser) => raiser.userId);
  return db
    .selectFrom('hazards')
    .selectAll()
    .where((eb) => eb.or(covered.map((raiserId) => eb('reporterId', '=', raiserId))))
    .where('source', '=', 'grid')
    .where('sourceId', 'in', db.selectFrom('gridCells').select('id').where('orgId', '=', orgId));
}

export async function loadGridHazard(
  db: Database,
  officer: Caller,
  id: string,
): Promise<HazardRow> {
  return found(
    (await watchedHazards(db, officer).where('id', '=', id).executeTakeFirst()) ??
      (await raisedHazards(db, officer).where('id', '=', id).executeTakeFirst()),
  );
}

export function raisedCursor({ createdAt, id }: HazardRow): string {
  return `${createdAt}.${id}`;
}

export function newestRaised(
  db: Database,
  officer: Caller,
  { cursor, limit }: { cursor?: string; limit: number },
): Promise<HazardRow[]> {
  return raisedHazards(db, officer)
    .where('reporterId', '=', officer.userId)
    .where(olderThan('createdAt', cursor))
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit)
    .execute();
}
