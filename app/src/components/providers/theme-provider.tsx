import { DarkTheme, DefaultTheme, ThemeProvider as NavigationTheme } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useLayoutEffect } from 'react';

import { useColors, useScheme } from '@/hooks/use-colors';
import { applyTheme } from '@/lib/theme/apply';
import { usePreferences } from '@/stores/preferences';

export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const choice = usePreferences((preferences) => preferences.theme);
  const dark = useScheme() === 'dark';
  const { page } = useColors();
  useLayoutEffect(() => applyTheme(choice), [choice]);

  const base = dark ? DarkTheme : DefaultTheme;
  return (
    <NavigationTheme value={{ ...base, colors: { ...base.colors, background: page } }}>
      <StatusBar style={dark ? 'light' : 'dark'} />
      {children}
    </NavigationTheme>
  );
}
