import type { Bilingual } from '@safety/domain/common/language';
import { equipmentName } from '@safety/domain/equipment/model';
import { LEVEL_NAMES, SOURCE_NAMES, STATE_NAMES } from '@safety/domain/hazards/model';
import { categoryName, DEFAULT_CATEGORIES } from '@safety/domain/organisations/categories';
import type { Directory } from '@safety/domain/organisations/directory';
import { expressionBuilder, sql } from 'kysely';

import { contains } from '../platform/db/dialect';
import type { Tables } from '../platform/db/tables';
import { searchable, searchPatterns } from '../platform/search-text';
import type { Condition } from './access';
import type { HazardRow } from './views';

/**
 * A hazard is searched as it stands. Its own words are stored on its row. Names that can change
 * without it, such as its area's or its assignee's, are looked up at the time of the search.
 */

const eb = expressionBuilder<Tables, 'hazards'>();

export function searchTextOf(hazard: HazardRow): string {
  const { number, title, description, area, reporterName, finder, documentNumber } = hazard;
  const words = [number, title, description, area, reporterName, finder, documentNumber];
  // An organisation's own category stays on its hazards after it has been taken off the list.
  const category = !DEFAULT_CATEGORIES.includes(hazard.category) && hazard.category;
  return searchable([...words, category].filter(Boolean).join('\n'));
}

type Named = [value: string, searchableName: string];

function inBothLanguages(names: [string, Bilingual][]): Named[] {
  return names.map(([value, { zh, en }]) => [value, searchable(`${zh}\n${en}`)]);
}

function byId(things: ReadonlyMap<string, { name: string }>): Named[] {
  return Array.from(things, ([id, { name }]) => [id, searchable(name)]);
}

const namesByDirectory = new WeakMap<Directory, Record<string, Named[]>>();

/** For each column that holds a key or an id, what its values are called today. */
function namesIn(directory: Directory): Record<string, Named[]> {
  const categories = new Set([...DEFAULT_CATEGORIES, ...directory.organisation.categories]);
  const names = namesByDirectory.get(directory) ?? {
    state: inBothLanguages(Object.entries(STATE_NAMES)),
    level: inBothLanguages(Object.entries(LEVEL_NAMES)),
    source: inBothLanguages(Object.entries(SOURCE_NAMES)),
    category: inBothLanguages([...categories].map((key) => [key, categoryName(key)])),
    areaId: byId(directory.areas),
    departmentId: byId(directory.departments),
    assigneeId: byId(directory.members),
    equipmentId: Array.from(directory.equipment, ([id, item]): Named => [
      id,
      searchable(equipmentName(item)),
    ]),
  };
  namesByDirectory.set(directory, names);
  return names;
}

const OVERDUE_NAME = searchable('已逾期\nOverdue');

/** Every word is somewhere on the hazard, though not all in the same place. */
export function hasWords(directory: Directory, q: string, isOverdue: Condition): Condition {
  const columns = Object.entries(namesIn(directory));
  return eb.and(
    searchPatterns(q).map((pattern) => {
      const named = columns.flatMap(([column, names]): Condition[] => {
        const values = names.filter(([, name]) => name.includes(pattern));
        // Written out, since short words can name more people or items than a query takes parameters.
        const list = values.map(([value]) => (column.endsWith('Id') ? sql.lit(value) : value));
        return list.length > 0 ? [sql`${sql.ref(column)} in (${sql.join(list)})`] : [];
      });
      if (OVERDUE_NAME.includes(pattern)) named.push(isOverdue);
      return eb.or([...named, contains('searchText', pattern)]);
    }),
  );
}
