import type { Bilingual, Language } from '../common/language';
import type { AuditEvent } from './api';
import { detailField } from './fields';
import type { DetailField } from './wording';

const YES: Bilingual = { zh: '是', en: 'Yes' };
const NO: Bilingual = { zh: '否', en: 'No' };

function show(field: DetailField, value: unknown, language: Language): string {
  if (value === null || value === undefined || value === '') return '';
  if (typeof value === 'boolean') return (value ? YES : NO)[language];
  if (!Array.isArray(value)) return field.show?.(value, language) ?? String(value);
  return value.map((each) => show(field, each, language)).join(language === 'zh' ? '、' : ', ');
}

export interface DetailLine {
  key: string;
  label: string;
  /** For a change, `old → new`. */
  value: string;
}

/** An event's detail as lines for people, on screen and on paper. */
export function detailLines(
  { entity, detail }: { entity: string; detail: Record<string, unknown> },
  language: Language,
): DetailLine[] {
  const { before, after, ...facts } = detail;
  const earlier = (before ?? {}) as Record<string, unknown>;
  return Object.entries({ ...(after as object | undefined), ...facts }).flatMap(([key, value]) => {
    const field = detailField(entity, key);
    if (!field) return [];
    const was = show(field, earlier[key], language);
    const is = show(field, value, language);
    if (!was && !is) return [];
    return { key, label: field[language], value: was ? `${was} → ${is || '—'}` : is };
  });
}

export function detailText(event: AuditEvent, language: Language): string[] {
  const colon = language === 'zh' ? '：' : ': ';
  return detailLines(event, language).map(({ label, value }) => label + colon + value);
}
