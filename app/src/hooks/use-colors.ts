import { useSyncExternalStore } from 'react';
import { Appearance } from 'react-native';

import { COLORS, type Colors, type Scheme } from '@/lib/theme/colors';
import { watchSystemScheme } from '@/lib/theme/watch';
import { usePreferences } from '@/stores/preferences';

function systemScheme(): Scheme {
  return Appearance.getColorScheme() === 'dark' ? 'dark' : 'light';
}

export function useScheme(): Scheme {
  const choice = usePreferences((preferences) => preferences.theme);
  const system = useSyncExternalStore(watchSystemScheme, systemScheme);
  return choice === 'system' ? system : choice;
}

/** The palette for what a class cannot reach: icons, drawings and other libraries' props. */
export function useColors(): Colors {
  return COLORS[useScheme()];
}
