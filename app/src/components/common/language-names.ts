import { type Language, LANGUAGES } from '@safety/domain/common/language';

/** Each in its own script, so that it can be found from the wrong language. */
export const LANGUAGE_NAMES: Record<Language, string> = { zh: '简体中文', en: 'English' };

export const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));
