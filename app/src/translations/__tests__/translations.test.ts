import { translations } from '..';

function outline(words: object, prefix = ''): string[] {
  return Object.entries(words).flatMap(([key, value]) =>
    typeof value === 'string' ? [prefix + key] : outline(value, `${prefix}${key}.`),
  );
}

test('Chinese and English have the same keys', () => {
  expect(outline(translations.zh).sort()).toEqual(outline(translations.en).sort());
});
