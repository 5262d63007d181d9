import { scopeOf } from '@safety/domain/accounts/access';
import { found } from '@safety/domain/common/refusal';
import { type Expression, expressionBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely';

import { subjectsAlertedTo } from '../alerts/queue';
import { inDepartments } from '../organisations/department-groups';
import type { Database, Tables } from '../platform/db/tables';
import type { Caller } from '../platform/http/caller';
import type { HazardRow } from './views';

export type Condition = Expression<SqlBool>;
export type HazardQuery = SelectQueryBuilder<Tables, 'hazards', object>;

const eb = expressionBuilder<Tables, 'hazards'>();

export function ownedBy(userId: string): Condition[] {
  return [eb('reporterId', '=', userId), eb('assigneeId', '=', userId)];
}

export function attemptsBy(
  db: Database,
  userId: string,
): SelectQueryBuilder<Tables, 'rectifications', { subjectId: string }> {
  return db.selectFrom('rectifications').select('hazardId as subjectId').where('byId', '=', userId);
}

/** Any one of these lets the caller see a hazard. Null if they see them all. */
export function claimsOf(db: Database, caller: Caller): Condition[] | null {
  const { userId, departmentId } = caller;
  const scope = scopeOf(caller);
  if (scope === 'all') return null;
  // Whoever reported a duplicate follows its original.
  const originals = db
    .selectFrom('hazards')
    .select(({ ref }) => ref('duplicateOfId').$notNull().as('subjectId'))
    .where('reporterId', '=', userId)
    .where('duplicateOfId', 'is not', null);
  // A head's past figures still count what has been moved away.
  const movedAway = db
    .selectFrom('formerPlaces')
    .select('hazardId as subjectId')
    .where(inDepartments(scope));
  const involved = [
    subjectsAlertedTo(db, caller),
    originals,
    ...(scope.length > 0 ? [movedAway] : []),
  ];
  return [
    inDepartments(departmentId ? [departmentId, ...scope] : scope),
    ...ownedBy(userId),
    eb('id', 'in', attemptsBy(db, userId).unionAll(involved)),
  ];
}

/** The hazards that the caller may see. */
export function visibleHazards(db: Database, caller: Caller): HazardQuery {
  const hazards = db.selectFrom('hazards').where('orgId', '=', caller.orgId);
  const claims = claimsOf(db, caller);
  return claims ? hazards.where(eb.or(claims)) : hazards;
}

export async function loadHazard(db: Database, caller: Caller, id: string): Promise<HazardRow> {
  return found(
    await visibleHazards(db, caller).selectAll().where('id', '=', id).executeTakeFirst(),
  );
}
