import { z } from 'zod';

import { endpoint } from '../common/endpoint';
import { id, instant } from '../common/fields';
import { checkKey } from './checks';
import type { PointResult } from './marks';

const reading = z.object({
  taskId: z.string(),
  pointId: id,
  itemId: id.nullable(),
  value: z.number(),
  unit: z.string().nullable(),
  at: instant,
});
export type Reading = z.output<typeof reading>;

/** The numbers among a round's results. */
export function readingsOf(taskId: string, results: readonly Partial<PointResult>[]): Reading[] {
  return results.flatMap(({ pointId, item, value, unit = null, markedAt: at }) =>
    pointId && at && typeof value === 'number'
      ? { taskId, pointId, itemId: item?.id ?? null, value, unit, at }
      : [],
  );
}

/** The newest for each check, by its key. */
export function latestReadings(readings: readonly Reading[]): Map<string, Reading> {
  const inOrder = [...readings].sort((a, b) => Date.parse(a.at) - Date.parse(b.at));
  return new Map(inOrder.map((each) => [checkKey(each.pointId, each.itemId), each]));
}

const readings = z.object({ items: z.array(reading) });

export const readingApi = {
  latest: endpoint({
    method: 'GET',
    path: '/task-templates/:id/readings',
    summary: "The last value of each number on a template's rounds",
    access: 'member',
    response: readings,
  }),
  history: endpoint({
    method: 'GET',
    path: '/task-templates/:id/readings/:pointId',
    summary: "One number over a template's latest rounds, oldest first",
    access: 'member',
    query: z.object({
      itemId: id.optional(),
      rounds: z.coerce.number<number>().int().min(1).max(400).default(30),
    }),
    response: readings,
  }),
};
