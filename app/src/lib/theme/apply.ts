import { Appearance } from 'react-native';

import type { Scheme } from './colors';

/** Classes and the system's own dialogs both follow `Appearance`. */
export function applyTheme(choice: Scheme | 'system'): void {
  Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
}
