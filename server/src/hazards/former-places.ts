import { expressionBuilder, type SelectQueryBuilder } from 'kysely';

import type { Database, Tables } from '../platform/db/tables';
import type { Caller } from '../platform/http/caller';
import type { Condition } from './access';

/** A period counts a hazard where it stood when the period ended, whatever was corrected since. */

const eb = expressionBuilder<Tables, 'hazards'>();

/** One row for each hazard that has been corrected since that instant. */
export function formerPlacesAt(
  db: Database,
  orgId: string,
  at: number,
): SelectQueryBuilder<Tables, 'formerPlaces', object> {
  return db
    .selectFrom('formerPlaces')
    .where('orgId', '=', orgId)
    .where('leftAt', '>=', at)
    .where('enteredAt', '<', at);
}

/** Applies conditions on `departmentId`, `areaId` and `category` as those stood at an instant. */
export function placedAt(
  db: Database,
  { orgId, now }: Caller,
  at: number,
  conditions: Condition[],
): Condition {
  const wanted = eb.and(conditions);
  if (at > now || conditions.length === 0) return wanted;
  const corrected = formerPlacesAt(db, orgId, at).select('hazardId');
  return eb.or([
    eb.and([wanted, eb('id', 'not in', corrected)]),
    eb('id', 'in', corrected.where(wanted)),
  ]);
}
