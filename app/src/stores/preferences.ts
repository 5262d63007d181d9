import type { Language } from '@safety/domain/common/language';
import { create } from 'zustand';

import { deviceLanguage, i18n } from '@/lib/i18n';
import { readJson, writeJson } from '@/lib/storage';

export const THEME_CHOICES = ['system', 'light', 'dark'] as const;

interface Choices {
  theme: (typeof THEME_CHOICES)[number];
  language: Language | 'system';
}

interface Preferences extends Choices {
  setTheme: (theme: Choices['theme']) => void;
  setLanguage: (language: Choices['language']) => void;
}

const KEY = 'preferences';

export const usePreferences = create<Preferences>((set) => ({
  theme: 'system',
  language: 'system',
  ...readJson<Choices>(KEY),
  setTheme: (theme) => set({ theme }),
  setLanguage: (language) => set({ language }),
}));

export function applyLanguage(): void {
  const { language } = usePreferences.getState();
  const wanted = language === 'system' ? deviceLanguage() : language;
  if (wanted !== i18n.language) void i18n.changeLanguage(wanted);
}

applyLanguage();
usePreferences.subscribe(({ theme, language }) => {
  writeJson(KEY, { theme, language });
  applyLanguage();
});
