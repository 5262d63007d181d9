import { type Period, spanOf } from '@safety/domain/common/period';
import type { Trends } from '@safety/domain/dashboard/api';
import { figuresOf, twelveMonthsTo } from '@safety/domain/dashboard/figures';
import type { HazardFilter } from '@safety/domain/hazards/filter';

import { hazardsDuring } from '../hazards/figures';
import { filteredHazards } from '../hazards/filters';
import type { Database } from '../platform/db/tables';
import type { Caller } from '../platform/http/caller';

const TOP_SHOWN = 5;

type Place = Pick<HazardFilter, 'departmentId' | 'group'>;

/** The commonest of some values, each with how often it occurs. */
function top<Value extends object>(values: Value[]): (Value & { count: number })[] {
  const counted = new Map<string, Value & { count: number }>();
  for (const value of values) {
    const key = JSON.stringify(value);
    counted.set(key, { ...value, count: (counted.get(key)?.count ?? 0) + 1 });
  }
  return [...counted]
    .sort(([keyA, a], [keyB, b]) => b.count - a.count || (keyA < keyB ? -1 : 1))
    .slice(0, TOP_SHOWN)
    .map(([, value]) => value);
}

export async function trends(
  db: Database,
  caller: Caller,
  period: Period,
  place: Place,
): Promise<Trends> {
  const { areas, organisation } = caller.directory;
  const listed = (filter: HazardFilter): ReturnType<typeof filteredHazards> =>
    filteredHazards(db, caller, { ...place, group: place.group ?? 'overseen', ...filter });
  const count = async (filter: HazardFilter): Promise<number> => {
    const counting = listed(filter).select(({ fn }) => fn.countAll<number>().as('count'));
    return (await counting.executeTakeFirstOrThrow()).count;
  };
  const months = [];
  for (const month of twelveMonthsTo(period.to)) {
    const [reported, fixed] = await Promise.all([
      count({ ...month, figure: 'reported' }),
      count({ ...month, figure: 'fixed' }),
    ]);
    months.push({ ...month, reported, fixed });
  }

  const span = spanOf(period, organisation.timeZone);
  const during = await hazardsDuring(db, caller, span, place);
  const found = during.filter((hazard) => figuresOf(hazard, span).reported);
  const inAreas = found.flatMap(({ id, areaId, category }) =>
    areaId ? { id, areaId, areaName: areas.get(areaId)?.name ?? '', category } : [],
  );
  const repeats = await listed({ ...period, repeat: true })
    .select('id')
    .execute();
  const repeatIds = new Set(repeats.map(({ id }) => id));
  return {
    months,
    categories: top(found.map(({ category }) => ({ category }))),
    areas: top(inAreas.map(({ areaId, areaName }) => ({ areaId, areaName }))),
    repeats: top(inAreas.flatMap(({ id, ...kind }) => (repeatIds.has(id) ? kind : []))),
  };
}
