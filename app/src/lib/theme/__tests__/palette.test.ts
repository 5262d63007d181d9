import { COLORS } from '../colors';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(one, other) {
  const [darker, lighter] = [luminance(one), luminance(other)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const TONES = ['neutral', 'info', 'success', 'warning', 'error', 'selection'];
const TEXT_ON_GROUND = [
  ...['page', 'card', 'inset'].flatMap((ground) =>
    ['heading', 'body', 'muted', ...TONES].map((text) => [text, ground]),
  ),
  ...TONES.flatMap((tone) => [
    [tone, `${tone}-tint`],
    ['heading', `${tone}-tint`],
    ['on-solid', `${tone}-solid`],
  ]),
  ['muted', 'selection-tint'],
  ['on-solid', 'primary'],
  ['on-major', 'major'],
  ['on-general', 'general'],
];

test.each(['light', 'dark'])('all text has a contrast of 4.5 in the %s theme', (scheme) => {
  const colors = COLORS[scheme];
  const readable = TEXT_ON_GROUND.filter(
    ([text, ground]) => contrast(colors[text], colors[ground]) >= 4.5,
  );
  expect(readable).toEqual(TEXT_ON_GROUND);
});
