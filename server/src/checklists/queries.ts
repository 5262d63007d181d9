import type { Checklist, ChecklistSummary } from '@safety/domain/checklists/api';
import type { Point } from '@safety/domain/checklists/point';
import { found } from '@safety/domain/common/refusal';
import { toIso } from '@safety/domain/common/time';

import { fromJson } from '../platform/db/json';
import type { Database, Row } from '../platform/db/tables';

export type StoredChecklist = Row<'checklists'> & { points: Point[] };

/** The checklist as that version was, or as it is now. */
export async function findChecklist(
  db: Database,
  orgId: string,
  id: string,
  version?: number,
): Promise<StoredChecklist | undefined> {
  const row = await db
    .selectFrom('checklists')
    .innerJoin('checklistVersions as saved', 'saved.checklistId', 'checklists.id')
    .select(['id', 'orgId', 'createdAt', 'archivedAt', 'saved.title', 'saved.version'])
    .select(['lastUse', 'saved.points', 'saved.savedAt as updatedAt'])
    .where((eb) => eb.and({ id, orgId }))
    .where((eb) => eb('saved.version', '=', version ?? eb.ref('checklists.version')))
    .executeTakeFirst();
  if (!row) return undefined;
  const points = fromJson(row.points);
  return { ...row, points, pointCount: points.length };
}

export async function loadChecklist(
  ...which: Parameters<typeof findChecklist>
): Promise<StoredChecklist> {
  return found(await findChecklist(...which));
}

/** How many templates in use name each of these checklists. */
export async function templateCounts(db: Database, ids: string[]): Promise<Map<string, number>> {
  if (ids.length === 0) return new Map();
  const rows = await db
    .selectFrom('taskTemplates')
    .select(['checklistId', (eb) => eb.fn.countAll<number>().as('count')])
    .where('checklistId', 'in', ids)
    .where('archivedAt', 'is', null)
    .groupBy('checklistId')
    .execute();
  return new Map(rows.map(({ checklistId, count }) => [checklistId ?? '', Number(count)]));
}

export function summaryView(row: Row<'checklists'>, templateCount = 0): ChecklistSummary {
  const { id, title, pointCount, version } = row;
  const archived = row.archivedAt !== null;
  return {
    id,
    title,
    pointCount,
    templateCount,
    archived,
    updatedAt: toIso(row.updatedAt),
    version,
  };
}

export async function checklistView(db: Database, stored: StoredChecklist): Promise<Checklist> {
  const counts = await templateCounts(db, [stored.id]);
  return { ...summaryView(stored, counts.get(stored.id)), points: stored.points };
}
