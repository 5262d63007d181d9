import { REPEAT } from '@safety/domain/hazards/follow-up';
import type { Hazard } from '@safety/domain/hazards/views';
import { expressionBuilder, sql } from 'kysely';

import type { Database, Tables } from '../platform/db/tables';
import type { Condition } from './access';
import type { HazardRow } from './views';

/** Repeats are worked out on reading, so a dismissal or a correction never leaves a false mark. */

const PLACES = ['areaId', 'equipmentId'] as const;

const eb = expressionBuilder<Tables, 'hazards'>();
const within = sql.lit(REPEAT.within);

function repeatsIn(place: (typeof PLACES)[number]): Condition {
  const alike = (alias: string): Condition =>
    sql`${sql.id(alias, place)} = ${sql.id('hazards', place)}
      and ${sql.id(alias, 'category')} = hazards.category
      and ${sql.id(alias, 'state')} <> 'dismissed'`;
  // Some window that holds this hazard starts at an `opener` and holds enough of them.
  return sql`(select 1 from hazards as opener
    where ${alike('opener')}
      and opener."foundAt" between hazards."foundAt" - ${within} and hazards."foundAt"
      and (select 1 from hazards as fellow
        where ${alike('fellow')}
          and fellow."foundAt" between opener."foundAt" and opener."foundAt" + ${within}
        limit 1 offset ${sql.lit(REPEAT.count - 1)}) is not null
    limit 1) is not null`;
}

export const isRepeat: Condition = eb.and([
  eb('state', '!=', 'dismissed'),
  eb.or(PLACES.map(repeatsIn)),
]);

export async function withRepeats<View extends Hazard>(
  db: Database,
  hazards: View[],
): Promise<View[]> {
  if (hazards.length === 0) return [];
  const ids = hazards.map(({ id }) => id);
  const rows = await db
    .selectFrom('hazards')
    .select('id')
    .where('id', 'in', ids)
    .where(isRepeat)
    .execute();
  const repeats = new Set(rows.map(({ id }) => id));
  return hazards.map((hazard) => ({ ...hazard, repeat: repeats.has(hazard.id) }));
}

/** The hazards of its category and place that were found near enough in time to count with it. */
export function alikeTo(hazard: HazardRow): Condition {
  const { category, foundAt } = hazard;
  return eb.and([
    eb.or(PLACES.flatMap((place) => (hazard[place] ? eb(place, '=', hazard[place]) : []))),
    eb('category', '=', category),
    eb.between('foundAt', foundAt - REPEAT.within, foundAt + REPEAT.within),
    eb('state', '!=', 'dismissed'),
  ]);
}
