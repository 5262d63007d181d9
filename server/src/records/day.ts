import { type DayFilter, type HazardOnDay, recordsApi } from '@safety/domain/audit/records-api';
import { replayHazard } from '@safety/domain/audit/replay';
import { dayOf, endOfDay, toIso } from '@safety/domain/common/time';
import {
  type Expression,
  expressionBuilder,
  type SelectQueryBuilder,
  sql,
  type SqlBool,
} from 'kysely';

import { historiesOf } from '../audit/history';
import type { HazardRow } from '../hazards/views';
import { overdueAtInstant, pageOfTasks } from '../inspections/queries';
import type { Database, Tables } from '../platform/db/tables';
import type { Caller } from '../platform/http/caller';
import { numberBelow, pageFrom } from '../platform/http/paging';
import { respond, type Route } from '../platform/http/routes';
import { departmentsInView } from './search';

/** The day's last instant, or now if that has not come. */
function closeOf({ directory, now }: Caller, { day }: DayFilter): number {
  return Math.min(endOfDay(day, directory.organisation.timeZone) - 1, now);
}

function inView(caller: Caller, { departmentId, areaId }: DayFilter): Expression<SqlBool> {
  const eb = expressionBuilder<Tables, 'hazards' | 'tasks'>();
  const departments = departmentsInView(caller, departmentId);
  if (departments?.length === 0) return sql`1 = 0`;
  const place = eb.and({ orgId: caller.orgId, areaId });
  return departments ? place.and('departmentId', 'in', departments) : place;
}

/** Closing is final, so a hazard's two times say whether it was open. Its events say how. */
function openHazards(
  db: Database,
  caller: Caller,
  filter: DayFilter,
): SelectQueryBuilder<Tables, 'hazards', object> {
  const close = closeOf(caller, filter);
  return db
    .selectFrom('hazards')
    .where(inView(caller, filter))
    .where('createdAt', '<=', close)
    .where((eb) => eb('closedAt', 'is', null).or('closedAt', '>', close));
}

function overdueRounds(
  db: Database,
  caller: Caller,
  filter: DayFilter,
): SelectQueryBuilder<Tables, 'tasks', object> {
  const tasks = db.selectFrom('tasks').where(inView(caller, filter));
  return overdueAtInstant(tasks, closeOf(caller, filter));
}

async function viewerAsOf(
  db: Database,
  caller: Caller,
  close: number,
  rows: HazardRow[],
): Promise<(row: HazardRow) => HazardOnDay> {
  const ids = rows.map(({ id }) => id);
  const histories = await historiesOf(db, caller.orgId, 'hazard', ids, close + 1);
  const day = dayOf(close, caller.directory.organisation.timeZone);
  return ({ id, number, title, area, createdAt, closedAt }) => {
    const then = replayHazard(histories.get(id) ?? []);
    if (!then) throw new Error(`${number} has no report in the record. Run verify.`);
    const { state, level, deadline, assignee, report } = then;
    return {
      ...{ id, number, title, area, state, level, deadline },
      reportedAt: toIso(createdAt),
      overdue: deadline < day,
      assigneeName: assignee,
      departmentName: report.detail.department ?? null,
      closedAt: toIso(closedAt),
    };
  };
}

/** "What was open on that day?" */
export function dayRoutes(db: Database): Route[] {
  const total = db.fn.countAll<number>().as('total');
  return [
    respond(recordsApi.openHazards, async ({ caller, query }) => {
      // As a sum, so that the index of dates is read and not every hazard in order.
      const ordinal = sql<number>`ordinal + 0`;
      const newest = openHazards(db, caller, query)
        .select('ordinal')
        .where(ordinal, '<', numberBelow(query.cursor))
        .orderBy(ordinal, 'desc')
        .limit(query.limit + 1);
      const rows = await db
        .selectFrom('hazards')
        .selectAll()
        .where('orgId', '=', caller.orgId)
        .where('ordinal', 'in', newest)
        .orderBy('ordinal', 'desc')
        .execute();
      const view = await viewerAsOf(db, caller, closeOf(caller, query), rows);
      return pageFrom(rows, query.limit, ({ ordinal }) => ordinal, view);
    }),
    respond(recordsApi.overdueRounds, ({ caller, query }) =>
      pageOfTasks(db, [overdueRounds(db, caller, query)], caller, query),
    ),
    respond(recordsApi.dayTotals, async ({ caller, query }) => {
      const hazards = await openHazards(db, caller, query).select(total).executeTakeFirstOrThrow();
      const tasks = await overdueRounds(db, caller, query).select(total).executeTakeFirstOrThrow();
      return { hazards: hazards.total, tasks: tasks.total };
    }),
  ];
}
