import type { Bilingual, Language } from '../common/language';

/** The words between an event's actor and its subject. `alone` phrases take no subject. */
export interface Phrase extends Bilingual {
  alone?: boolean;
}

/** How each action on one kind of thing reads. */
export type EventWording<Action extends string = string> = Record<Action, Phrase>;

export const SYSTEM_NAME: Bilingual = { zh: '系统', en: 'The system' };

export function sentenceOf(
  actorName: string | null,
  phrase: Phrase,
  subject: string,
  language: Language,
): string {
  const opening = `${actorName ?? SYSTEM_NAME[language]} ${phrase[language]}`;
  if (phrase.alone) return opening;
  return opening.endsWith('：') ? opening + subject : `${opening} ${subject}`;
}

/** A value in an event's detail that people read. Ids and hashes have none, and stay hidden. */
export interface DetailField extends Bilingual {
  show?: (value: unknown, language: Language) => string;
}

export type DetailFields = Record<string, DetailField>;

/** Throws if two groups define one key, since the later would relabel the other's events. */
export function mergeFields(groups: readonly DetailFields[]): DetailFields {
  const merged: DetailFields = {};
  for (const [key, field] of groups.flatMap((group) => Object.entries(group))) {
    if (key in merged) throw new Error(`The audit field "${key}" is defined twice`);
    merged[key] = field;
  }
  return merged;
}

export function namedBy(names: Record<string, Bilingual>): DetailField['show'] {
  return (value, language) => names[String(value)]?.[language] ?? String(value);
}
