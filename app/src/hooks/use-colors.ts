import { useSyncExternalStore } from 'react';
import { Appearance } from 'react-native';

import { COLORS, type Colors, type Scheme } from '@/lib/theme/colors';
import { usePreferences } from '@/stores/preferences';

// react-native-web's useColorScheme subscribes anew at each render, and so can miss a change.
function watchSystem(onChange: () => void): () => void {
  const subscription = Appearance.addChangeListener(onChange);
  return () => subscription.remove();
}

function systemScheme(): Scheme {
  return Appearance.getColorScheme() === 'dark' ? 'dark' : 'light';
}

export function useScheme(): Scheme {
  const choice = usePreferences((preferences) => preferences.theme);
  const system = useSyncExternalStore(watchSystem, systemScheme);
  return choice === 'system' ? system : choice;
}

/** The palette for what a class cannot reach: icons, drawings and other libraries' props. */
export function useColors(): Colors {
  return COLORS[useScheme()];
}
