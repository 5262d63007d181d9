import { can } from '@safety/domain/accounts/access';
import { found } from '@safety/domain/common/refusal';
import type { SelectQueryBuilder } from 'kysely';

import { fromJson, type Json } from '../../platform/db/json';
import type { Database, Row, Tables } from '../../platform/db/tables';
import type { Caller } from '../../platform/http/caller';
import { inBatches } from '../../platform/jobs/each-row';

export type TeamRow = Row<'teamInspections'>;
type TeamQuery = SelectQueryBuilder<Tables, 'teamInspections', object>;

/** A team with how far its rounds have got. */
export type Team = TeamRow & { partsLeft: number };

export function teamsOf(db: Database, orgId: string, userId: string): TeamQuery {
  return db
    .selectFrom('teamInspections')
    .where('teamInspections.orgId', '=', orgId)
    .where('memberIds', 'like', `%"${userId}"%` as Json<string[]>);
}

export function visibleTeams(db: Database, caller: Caller): TeamQuery {
  return can(caller, 'scope.all')
    ? db.selectFrom('teamInspections').where('orgId', '=', caller.orgId)
    : teamsOf(db, caller.orgId, caller.userId);
}

export async function withProgress(db: Database, rows: TeamRow[]): Promise<Team[]> {
  const open = rows.filter(({ conclusion }) => conclusion === null);
  const left: (string | null)[] = [];
  for (const ids of inBatches(open.flatMap(({ taskIds }) => fromJson(taskIds)))) {
    const rounds = await db
      .selectFrom('tasks')
      .select('teamId')
      .where('id', 'in', ids)
      .where('state', 'in', ['pending', 'overdue'])
      .execute();
    left.push(...rounds.map(({ teamId }) => teamId));
  }
  return rows.map((row) => ({ ...row, partsLeft: left.filter((id) => id === row.id).length }));
}

export async function loadTeam(db: Database, caller: Caller, id: string): Promise<Team> {
  const rows = await visibleTeams(db, caller).selectAll().where('id', '=', id).execute();
  return found((await withProgress(db, rows))[0]);
}

/** In the order in which they were planned. */
export async function roundsOfTeam(db: Database, team: TeamRow): Promise<Row<'tasks'>[]> {
  const ids = fromJson(team.taskIds);
  const rows = await db.selectFrom('tasks').selectAll().where('id', 'in', ids).execute();
  return rows.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
}
