import { oversees } from '@safety/domain/accounts/access';
import { checkKey } from '@safety/domain/checklists/checks';
import type { Reading } from '@safety/domain/checklists/readings';
import { latestReadings, readingApi, readingsOf } from '@safety/domain/checklists/readings';
import { found } from '@safety/domain/common/refusal';

import { fromJson } from '../platform/db/json';
import type { Database } from '../platform/db/tables';
import type { Caller } from '../platform/http/caller';
import { respond, type Route } from '../platform/http/routes';
import { loadTemplate, openableTasks } from './queries';
import { fieldsOf } from './views';

// Far enough back to pass over a few rounds on which a gauge could not be read.
const ROUNDS_FOR_LAST = 10;

/**
 * From the template's latest rounds, for anyone who may open one of them. They are read from the
 * results themselves, so a chart shows nothing that verification does not cover.
 */
async function recentReadings(
  db: Database,
  caller: Caller,
  templateId: string,
  rounds: number,
): Promise<Reading[]> {
  const { assigneeId, departmentId } = fieldsOf(await loadTemplate(db, caller.orgId, templateId));
  if (assigneeId !== caller.userId && !oversees(caller, departmentId)) {
    const openable = openableTasks(db, caller).select('id').where('templateId', '=', templateId);
    found(await openable.limit(1).executeTakeFirst());
  }
  const rows = await db
    .selectFrom('tasks')
    .select(['id', 'results'])
    .where('templateId', '=', templateId)
    .where('completedAt', 'is not', null)
    .orderBy('completedAt', 'desc')
    .limit(rounds)
    .execute();
  return rows.reverse().flatMap(({ id, results }) => readingsOf(id, fromJson(results)));
}

export function readingRoutes(db: Database): Route[] {
  return [
    respond(readingApi.latest, async ({ caller, params }) => {
      const readings = await recentReadings(db, caller, params.id, ROUNDS_FOR_LAST);
      return { items: [...latestReadings(readings).values()] };
    }),
    respond(readingApi.history, async ({ caller, params, query }) => {
      const wanted = checkKey(params.pointId, query.itemId);
      const readings = await recentReadings(db, caller, params.id, query.rounds);
      return {
        items: readings.filter(({ pointId, itemId }) => checkKey(pointId, itemId) === wanted),
      };
    }),
  ];
}
