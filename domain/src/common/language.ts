export const LANGUAGES = ['zh', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Words that server and app both show, so they live beside the rule that they explain. */
export type Bilingual = Readonly<Record<Language, string>>;

/** Reads a locale tag or an Accept-Language header. With none, the product speaks Chinese. */
export function languageOf(tag: string | null | undefined): Language {
  return !tag || tag === '*' || /^zh/i.test(tag) ? 'zh' : 'en';
}

/** Users' own text, which reads the same in every language. */
export function verbatim(text: string): Bilingual {
  return { zh: text, en: text };
}
