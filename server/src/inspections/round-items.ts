import { type Checkable, checksOf, type Item, shownChecks } from '@safety/domain/checklists/checks';
import { type Mark, type PointResult, upgradeResults } from '@safety/domain/checklists/marks';
import type { Bilingual } from '@safety/domain/common/language';
import { found } from '@safety/domain/common/refusal';
import { toIso } from '@safety/domain/common/time';
import { itemChecksApi, overallResult } from '@safety/domain/equipment/checks';
import type { NewRun } from '@safety/domain/inspections/api';
import { asItem, type Coverage, coveredItems, itemsIn } from '@safety/domain/inspections/items';
import { unknownChoice } from '@safety/domain/organisations/refusals';

import { fromJson } from '../platform/db/json';
import type { Database } from '../platform/db/tables';
import { insert, type Write } from '../platform/db/writes';
import type { Caller } from '../platform/http/caller';
import { olderThan, pageFrom } from '../platform/http/paging';
import { respond, type Route } from '../platform/http/routes';
import type { Platform } from '../platform/services';
import { recordMarks } from './results';

const NOT_LISTED: Bilingual = {
  zh: '未列入巡检人当时的清单',
  en: 'It was not on the inspector’s list at the time',
};

/** Those that the register had by the end of the walk, and the run says nothing of. */
async function itemsLeftOut(
  db: Database,
  { orgId }: Caller,
  unnamed: Item[],
  finishedAt: string,
): Promise<Item[]> {
  if (unnamed.length === 0) return [];
  const later = await db
    .selectFrom('equipment')
    .select('id')
    .where('orgId', '=', orgId)
    .where('createdAt', '>', Date.parse(finishedAt))
    .execute();
  const laterIds = new Set(later.map(({ id }) => id));
  return unnamed.filter(({ id }) => !laterIds.has(id));
}

/**
 * Records a run's marks, for each item if the round goes over equipment. A phone with no signal may
 * have walked an older list of items, so whatever it checked is kept, and whatever it missed is
 * recorded as not checked.
 */
export async function recordRun(
  platform: Platform,
  caller: Caller,
  walked: Checkable & Coverage,
  body: NewRun,
  taskId: string,
): ReturnType<typeof recordMarks> {
  const { directory, userId } = caller;
  const covered = coveredItems(directory, walked);
  if (!walked.equipmentType || body.marks.some(({ pointId }) => !pointId)) {
    return recordMarks(platform, caller, checksOf({ ...walked, items: covered }), body, taskId);
  }
  const namedIds = new Set(body.marks.flatMap(({ itemId }) => itemId ?? []));
  const named = [...namedIds].map((id) => {
    const item = directory.equipment.get(id);
    if (!item) throw unknownChoice('itemId');
    return asItem(directory, item);
  });
  const unnamed = covered.filter(({ id }) => !namedIds.has(id));
  const leftOut = await itemsLeftOut(platform.db, caller, unnamed, body.finishedAt);
  const missed = leftOut.length > 0 ? checksOf({ ...walked, items: leftOut }) : [];
  const unchecked = {
    result: 'unchecked',
    reason: NOT_LISTED[directory.members.get(userId)?.language ?? 'zh'],
    markedAt: body.finishedAt,
  } as const;
  const added = shownChecks(missed, () => unchecked).map(({ point, item }): Mark => ({
    pointId: point.id,
    itemId: item?.id,
    ...unchecked,
  }));
  const checks = [...checksOf({ ...walked, items: named }), ...missed];
  return recordMarks(
    platform,
    caller,
    checks,
    { ...body, marks: [...body.marks, ...added] },
    taskId,
  );
}

function resultsFor(itemId: string, results: readonly PointResult[]): PointResult[] {
  return results.filter(({ item }) => item?.id === itemId);
}

/** For the round's event, so that a search for an item's code finds it. */
export function itemsDetail(results: readonly PointResult[]): Record<string, unknown> {
  const itemResults = itemsIn(results)?.map(({ id, code }) => ({
    code,
    result: overallResult(resultsFor(id, results)),
  }));
  return { itemResults };
}

/** Lists the round in the history of each item that it checked. */
export function listInHistories(
  id: string,
  completedAt: number,
  results: readonly PointResult[],
): Write[] {
  return (itemsIn(results) ?? []).map((item) =>
    insert('equipmentChecks', { equipmentId: item.id, completedAt, id }),
  );
}

/** Any member may read it, as they could the tag that hangs on an extinguisher. */
export function itemChecksRoute(db: Database): Route {
  return respond(itemChecksApi.list, async ({ caller, params, query: { cursor, limit } }) => {
    const item = found(caller.directory.equipment.get(params.id));
    const page = db
      .selectFrom('equipmentChecks')
      .select(['id', 'completedAt'])
      .where('equipmentId', '=', item.id)
      .where(olderThan('completedAt', cursor))
      .orderBy('completedAt', 'desc')
      .orderBy('id', 'desc')
      .limit(limit + 1);
    const rows = await db
      .selectFrom(page.as('page'))
      .innerJoin('tasks', 'tasks.id', 'page.id')
      .select(['page.id', 'page.completedAt', 'title', 'results', 'run'])
      .orderBy('page.completedAt', 'desc')
      .orderBy('page.id', 'desc')
      .execute();
    return pageFrom(
      rows,
      limit,
      ({ completedAt, id }) => `${completedAt}.${id}`,
      (row) => {
        const results = resultsFor(item.id, upgradeResults(fromJson(row.results)));
        return {
          taskId: row.id,
          title: row.title,
          completedAt: toIso(row.completedAt),
          byName: fromJson(row.run)?.byName ?? '',
          result: overallResult(results),
          results,
        };
      },
    );
  });
}
