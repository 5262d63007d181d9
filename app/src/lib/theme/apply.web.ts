import { COLORS, type Scheme } from './colors';

/** A page cannot change its media query, so a chosen scheme overrides the variables instead. */
export function applyTheme(choice: Scheme | 'system'): void {
  const { style } = document.documentElement;
  const followsSystem = choice === 'system';
  style.colorScheme = followsSystem ? 'light dark' : choice;
  for (const [token, color] of Object.entries(COLORS[followsSystem ? 'light' : choice])) {
    style.setProperty(`--${token}`, followsSystem ? null : color);
  }
}
