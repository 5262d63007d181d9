import type { OpenHazard } from '@safety/domain/hazards/views';
import { type ExpressionBuilder, sql, type SqlBool } from 'kysely';

import type { Database, Tables } from '../platform/db/tables';
import type { Caller } from '../platform/http/caller';
import { claimsOf, type Condition } from './access';

const MOST_OPEN_HAZARDS = 200;

/**
 * Names what is already open at a place, newest first, so that nobody reports it again. That
 * includes hazards which the caller may not open, so the route decides who may ask.
 */
export async function openHazards(
  db: Database,
  caller: Caller,
  at: (eb: ExpressionBuilder<Tables, 'hazards'>) => Condition,
): Promise<OpenHazard[]> {
  const claims = claimsOf(db, caller);
  const rows = await db
    .selectFrom('hazards')
    .select(['id', 'number', 'title', 'level', 'state', 'equipmentId'])
    .select((eb) => eb.parens(claims ? eb.or(claims) : sql<SqlBool>`1 = 1`).as('canOpen'))
    .where('orgId', '=', caller.orgId)
    .where('closedAt', 'is', null)
    .where(at)
    .orderBy('ordinal', 'desc')
    .limit(MOST_OPEN_HAZARDS)
    .execute();
  return rows.map((row) => ({ ...row, canOpen: Boolean(row.canOpen) }));
}
