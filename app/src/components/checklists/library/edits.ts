import { compactPoint, type Point } from '@safety/domain/checklists/point';

import { newId } from '@/lib/runtime/ids';

/** Short, since every round stores a copy. */
export const newPointId = (): string => newId().slice(-12);

/** Replaces the point with its id. One that is new, or changed section, ends that section. */
export function withPoint(points: Point[], point: Point): Point[] {
  const was = points.find(({ id }) => id === point.id);
  const others = points.filter((other) => other !== was);
  const end = others.findLastIndex(({ section }) => section === point.section);
  if (was && (was.section === point.section || end < 0)) {
    return points.map((other) => (other === was ? point : other));
  }
  const at = end < 0 ? others.length : end + 1;
  return [...others.slice(0, at), point, ...others.slice(at)];
}

/** Points that waited for its answer are then always shown. */
export function withoutPoint(points: Point[], id: string): Point[] {
  return points
    .filter((point) => point.id !== id)
    .map((point) =>
      point.showIf?.pointId === id ? compactPoint({ ...point, showIf: null }) : point,
    );
}

/** The first point of a section moves up into the section before it. */
export function movedUp(points: Point[], at: number): Point[] {
  const [above, point] = [points[at - 1], points[at]];
  if (!above || !point) return points;
  const pair =
    above.section === point.section
      ? [point, above]
      : [above, compactPoint({ ...point, section: above.section })];
  return [...points.slice(0, at - 1), ...pair, ...points.slice(at + 1)];
}

/** Pasted points take new ids where theirs are in use. */
export function withPasted(points: Point[], pasted: Point[]): Point[] {
  const taken = new Set(points.map(({ id }) => id));
  return [
    ...points,
    ...pasted.map((each) => (taken.has(each.id) ? { ...each, id: newPointId() } : each)),
  ];
}
