import { z } from 'zod';

import { type PointResult, pointResult, type Result, RESULTS } from '../checklists/marks';
import { endpoint } from '../common/endpoint';
import { id, instant, pageOf, pageQuery } from '../common/fields';

const WORST_FIRST = ['hazard', 'unchecked', 'ok'] as const;

/** How an item came out of a round, taking all of its checks together. */
export function overallResult(results: readonly PointResult[]): Result {
  const worst = WORST_FIRST.find((wanted) => results.some(({ result }) => result === wanted));
  return worst ?? 'not_applicable';
}

const itemCheck = z.object({
  taskId: id,
  title: z.string(),
  completedAt: instant,
  byName: z.string(),
  result: z.enum(RESULTS),
  results: z.array(pointResult),
});
export type ItemCheck = z.output<typeof itemCheck>;

export const itemChecksApi = {
  list: endpoint({
    method: 'GET',
    path: '/equipment/:id/checks',
    summary: 'What each round found of one item, newest first',
    access: 'member',
    query: pageQuery,
    response: pageOf(itemCheck),
  }),
};
