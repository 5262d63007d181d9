import type { Language } from '../common/language';
import { categoryName } from '../organisations/categories';
import type { FilterField, List, ListView } from './model';

export interface FilterPart<Row> {
  key: string;
  field: FilterField<Row>;
}

export function fieldsOf<Row, View>(list: List<Row, View>): FilterPart<Row>[] {
  const fields = list.filters as Record<string, FilterField<Row>>;
  return Object.entries(fields).map(([key, field]) => ({ key, field }));
}

/** The view with these parts changed, and without those that depended on them. */
export function changeView<Row, View extends ListView>(
  list: List<Row, View>,
  view: View,
  change: ListView,
): View {
  const stale = fieldsOf(list).filter(({ field }) => {
    const parent = field.kind === 'choice' && field.dependsOn;
    return parent && parent in change && change[parent] !== view[parent];
  });
  return { ...view, ...Object.fromEntries(stale.map(({ key }) => [key, undefined])), ...change };
}

/** Where the names behind a filter's ids come from. */
export interface Names<Row> {
  department(id: string): string | null | undefined;
  area(id: string): string | null | undefined;
  person(id: string): string | null | undefined;
  firstRow: Row | undefined;
}

/** What a part of the filter is set to. Nothing for a flag, or for an id whose name is unknown. */
export function valueName<Row>(
  { key, field }: FilterPart<Row>,
  view: ListView,
  names: Names<Row>,
  language: Language,
): string | null | undefined {
  const value = String(view[key]);
  switch (field.kind) {
    case 'flag':
      return null;
    case 'text':
    case 'day':
      return value;
    case 'category':
      return categoryName(value)[language];
    case 'choice':
      return field.options(view)[value]?.[language] ?? value;
    case 'subject':
      return names.firstRow && field.nameIn(names.firstRow);
    case 'person':
      return names.person(value) ?? (names.firstRow && field.nameIn?.(names.firstRow, value));
    default:
      return names[field.kind](value);
  }
}

/** `Level: Major`, or `From 2027-01-01`. */
export function namedValue<Row>(
  { name, kind }: Pick<FilterField<Row>, 'name' | 'kind'>,
  value: string,
  language: Language,
): string {
  const joint = { zh: '：', en: kind === 'day' ? ' ' : ': ' }[language];
  return name[language] + joint + value;
}
