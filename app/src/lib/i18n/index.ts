import { type Language, languageOf } from '@safety/domain/common/language';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';

import { translations } from '@/translations';

type Resources = typeof translations.en;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: Resources;
    // Naming every namespace here lets a bare `useTranslation()` check keys like `admin:title`.
    defaultNS: ['common', ...(keyof Resources)[]];
  }
}

export function deviceLanguage(): Language {
  return languageOf(getLocales()[0]?.languageTag);
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: translations,
  lng: deviceLanguage(),
  fallbackLng: 'zh',
  defaultNS: 'common',
  initAsync: false,
  interpolation: { escapeValue: false },
});

export function currentLanguage(): Language {
  return languageOf(i18n.language);
}

export function useLanguage(): Language {
  return languageOf(useTranslation().i18n.language);
}
