import type { Language } from '../common/language';
import { headlineOf, type Occurrence } from './routing';

/** What a message says, in one language and in the parts that a gateway's template asks for. */
export interface Facts {
  level: string | null;
  number: string | null;
  place: string;
  headline: string;
  summary: string;
}

/** A line break or a change of direction would let typed text pass for a message's own link. */
function oneLine(typed: string): string {
  return typed.replace(/[\p{Cc}\p{Zl}\p{Zp}\p{Bidi_Control}]+/gu, ' ');
}

/** Leads with level, number and place, which is all that a lock screen shows. */
export function messageFor(
  occurrence: Occurrence,
  language: Language,
): { title: string; body: string; facts: Facts } {
  const { number, event } = occurrence;
  const place = oneLine(occurrence.place);
  const level = occurrence.level?.[language] ?? null;
  const headline = headlineOf(event)[language];
  const summary = oneLine(occurrence.title[language]);
  return {
    title: [level && `[${level}]`, number, place].filter(Boolean).join(' '),
    body: [headline, summary].join(language === 'zh' ? '：' : ': '),
    facts: { level, number, place, headline, summary },
  };
}
