import { z } from 'zod';

import { id } from '../common/fields';
import { type Point, withIds } from './point';

/** One of the things that a checklist is repeated for, such as an extinguisher. */
export const item = z.object({
  id,
  code: z.string(),
  name: z.string(),
  place: z.string().nullish(),
});
export type Item = z.output<typeof item>;

/** One point, to be marked once: for the whole round, or for one of its items. */
export interface Check {
  key: string;
  /** Its place among all of the round's checks, hidden ones included. */
  index: number;
  point: Point;
  item?: Item;
}

/** What a template or round has to be checked. `points` is missing where lines were typed. */
export interface Checkable {
  checkPoints: readonly string[];
  points?: readonly Point[] | null;
  items?: readonly Item[] | null;
}

export function pointsOf({ points, checkPoints }: Checkable): readonly Point[] {
  return points ?? withIds(checkPoints.map((text) => ({ text, kind: 'verdict' })));
}

export function checkKey(pointId: string, itemId?: string | null): string {
  return itemId ? `${itemId}:${pointId}` : pointId;
}

/** The points in order, repeated for each item. */
export function checksOf(round: Checkable): Check[] {
  const points = pointsOf(round);
  const items = round.items?.length ? round.items : [undefined];
  return items.flatMap((item, at) =>
    points.map((point, index) => ({
      key: checkKey(point.id, item?.id),
      index: at * points.length + index,
      point,
      item,
    })),
  );
}

/** Those whose conditions hold. An answer to a point that is itself hidden counts for nothing. */
export function shownChecks(
  checks: readonly Check[],
  answerAt: (key: string) => { result?: string; value?: unknown } | undefined,
): Check[] {
  const shown = new Map<string, Check>();
  for (const check of checks) {
    const { showIf } = check.point;
    if (showIf) {
      const asked = shown.get(checkKey(showIf.pointId, check.item?.id));
      const answer = asked && answerAt(asked.key);
      const given = asked?.point.kind === 'choice' ? answer?.value : answer?.result;
      if (!showIf.answers.some((wanted) => wanted === given)) continue;
    }
    shown.set(check.key, check);
  }
  return [...shown.values()];
}

export function itemName({ code, name }: Item): string {
  return `${code} ${name}`.trim();
}

/** Names a check where no heading says which item it belongs to. */
export function checkName(text: string, of: Item | undefined): string {
  return of ? `${itemName(of)} · ${text}` : text;
}
