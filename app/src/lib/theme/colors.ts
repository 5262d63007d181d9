import palette from './palette.json';

export type Scheme = 'light' | 'dark';
export type ColorToken = keyof typeof palette;
export type Colors = Record<ColorToken, string>;

/** Each tone has three tokens: itself for text, `-tint` behind that text, `-solid` behind white. */
export type Tone = 'neutral' | 'info' | 'success' | 'warning' | 'error' | 'selection';

function colorsOf(scheme: Scheme): Colors {
  const entries = Object.entries(palette).map(([token, shades]) => [token, shades[scheme]]);
  return Object.fromEntries(entries) as Colors;
}

export const COLORS: Record<Scheme, Colors> = { light: colorsOf('light'), dark: colorsOf('dark') };
