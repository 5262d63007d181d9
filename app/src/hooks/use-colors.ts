import { useColorScheme } from 'react-native';

import { COLORS, type Colors, type Scheme } from '@/lib/theme/colors';
import { usePreferences } from '@/stores/preferences';

export function useScheme(): Scheme {
  const choice = usePreferences((preferences) => preferences.theme);
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  return choice === 'system' ? system : choice;
}

/** The palette for what a class cannot reach: icons, drawings and other libraries' props. */
export function useColors(): Colors {
  return COLORS[useScheme()];
}
