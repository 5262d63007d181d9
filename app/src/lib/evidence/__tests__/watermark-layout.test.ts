import { layOutWatermark } from '../watermark-layout';

const measure = (text: string, fontSize: number) =>
  [...text].reduce((width, character) => width + (character > '~' ? 1 : 0.55) * fontSize, 0);

const LONG_NAMES = [
  '新疆生产建设兵团第八师石河子市天业化工集团氯碱分公司安全环保部'.repeat(2),
  'The Greater Northern Consolidated Chemical and Fertiliser Manufacturing Company',
  `a ${'𠮷'.repeat(80)}`,
];

describe.each([
  { width: 1920, height: 1440 },
  { width: 1080, height: 1920 },
  { width: 320, height: 240 },
])('on a picture of $width × $height', (picture) => {
  test.each(LONG_NAMES)('a long name wraps inside the band and loses nothing (%#)', (name) => {
    const text = `2027-01-06 09:30:00 UTC+08:00\nGPS unavailable\n张伟\n${name}`;
    const { band, lines, fontSize } = layOutWatermark(text, picture, measure);

    const drawn = lines.map((line) => line.text).join('');
    expect(drawn.replace(/\s/g, '')).toBe(text.replace(/\s/g, ''));
    expect(band.y).toBeGreaterThanOrEqual(0);
    for (const line of lines) {
      expect(line.x + measure(line.text, fontSize)).toBeLessThan(picture.width);
      expect(line.middle - fontSize / 2).toBeGreaterThan(band.y);
      expect(line.middle + fontSize / 2).toBeLessThan(picture.height);
    }
  });
});

test('English breaks between words', () => {
  const { lines } = layOutWatermark(LONG_NAMES[1]!, { width: 320, height: 240 }, measure);

  expect(lines.length).toBeGreaterThan(1);
  expect(lines.map((line) => line.text).join(' ')).toBe(LONG_NAMES[1]);
});
