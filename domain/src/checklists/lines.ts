const NUMERALS = '一二三四五六七八九';
const NUMBER = `(\\d{1,3}|[${NUMERALS}十]{1,3})`;
// "1." "2、" "(3)" "④" "五、" and "a)". "1.5 m" and "-5 °C" are none of them.
const MARKER = new RegExp(
  `^(?:${NUMBER}\\s*(?:[、)）\\t]|[.．](?!\\d))|[(（]${NUMBER}[)）]|([a-z])[.)]\\s|([①-⑳]))\\s*`,
  'i',
);
const BULLET = /^(?:[•·●○■□☐▪◆]|[-*–]\s)\s*/;
// "1、2号空压机" names two machines, unless its neighbours show that "1、" is numbering.
const ENUMERATION = new RegExp(`^${NUMBER}\\s*、\\s*[\\d${NUMERALS}十]`);

interface Marker {
  line: number;
  length: number;
  number: number;
  /** The marker without its number, so that "1、" and "2、" are alike. */
  style: string;
  doubtful: boolean;
}

function numberOf(digits: string): number {
  if (/\d/.test(digits)) return Number(digits);
  const [tens = '', ones] = digits.split('十');
  const digit = (numeral: string): number => (numeral ? NUMERALS.indexOf(numeral) + 1 : 0);
  return ones === undefined ? digit(tens) : 10 * (digit(tens) || 1) + digit(ones);
}

function markerIn(text: string, line: number): Marker | [] {
  const [whole, bare, bracketed, letter, circled = ''] = MARKER.exec(text) ?? [];
  if (!whole) return [];
  const digits = bare ?? bracketed ?? circled.normalize('NFKC');
  return {
    line,
    length: whole.length,
    number: letter ? parseInt(letter, 36) - 9 : numberOf(digits),
    style: whole
      .trim()
      .replace(/\d+/, '1')
      .replace(/\p{Script=Han}+/u, '一'),
    doubtful: ENUMERATION.test(text),
  };
}

function countsUpwards(marker: Marker, before?: Marker, after?: Marker): boolean {
  const { number, style, doubtful } = marker;
  if (doubtful) {
    const is = (other: Marker | undefined, step: number): boolean =>
      other?.style === style && other.number === number + step;
    return is(before, -1) || is(after, 1);
  }
  // A gap is only a line that was deleted.
  return number === 1 || (before?.number ?? number) < number || (after?.number ?? 0) > number;
}

/** The same lines without bullets, and without numbering where it really counts upwards. */
export function withoutNumbering(lines: readonly string[]): string[] {
  const plain = lines.map((line) => line.trim().replace(BULLET, ''));
  const markers = plain.flatMap(markerIn);
  markers.forEach((marker, at) => {
    if (!countsUpwards(marker, markers[at - 1], markers[at + 1])) return;
    plain[marker.line] = plain[marker.line]?.slice(marker.length) ?? '';
  });
  return plain.map((line) => line.replace(/\s+/g, ' '));
}

/** Check points from text typed or pasted a line each. */
export function checkPointsFrom(pasted: string): string[] {
  return withoutNumbering(pasted.split(/[\r\n\u2028\u2029]+/)).filter(Boolean);
}

/** The reverse. Numbers show where each point begins once long ones wrap. */
export function checkPointsAsText(points: readonly string[]): string {
  return points.map((point, index) => `${index + 1}. ${point}`).join('\n');
}
