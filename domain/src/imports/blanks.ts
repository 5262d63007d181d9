import type { Point } from '../checklists/point';

type Limits = Pick<Point, 'min' | 'max'>;
type Asked = Pick<Point, 'text' | 'kind' | 'unit' | 'standard' | 'expires'> & Limits;

const BLANK = /[_＿]{2,}|[(（][\s_＿]+[)）]/;
const NUMBER = '([-+]?\\d+(?:\\.\\d+)?)';
const UNIT = '([^\\d~±,;]*?)';
const AT_MOST = '≤|≦|<=|不得?(?:高于|大于|超过)|最高|最大|上限|max\\.?|atmost|upto';
const AT_LEAST = '≥|≧|>=|不得?(?:低于|小于|少于)|最低|最小|下限|min\\.?|atleast';

const rounded = (value: number): number => Number(value.toPrecision(12));
const form = (pattern: string): RegExp =>
  new RegExp(`^(?:正常|标准|范围|要求|应|须|值|为|在|:)*(?:${pattern})$`, 'i');
const plain = (words: string): string =>
  words
    .normalize('NFKC')
    .replace(/\s|。$/g, '')
    .replaceAll('−', '-');

/** Each way to write limits, and what its numbers mean. The last group is always the unit. */
const FORMS: [RegExp, (first: number, second: number, unit: string) => Limits][] = [
  [
    form(`${NUMBER}[^\\d~±,;]*?(?:[~〜–—-]|至|到|to)${NUMBER}${UNIT}(?:之间)?`),
    (min, max) => ({ min, max }),
  ],
  [
    form(`${NUMBER}[^\\d~±,;]*?±${NUMBER}${UNIT}`),
    (middle, by, unit) => {
      const spread = unit === '%' ? (Math.abs(middle) * by) / 100 : by;
      return { min: rounded(middle - spread), max: rounded(middle + spread) };
    },
  ],
  [form(`(?:${AT_MOST}|<|低于|小于|below)${NUMBER}()${UNIT}`), (max) => ({ max })],
  [form(`(?:${AT_LEAST}|>|高于|大于|above)${NUMBER}()${UNIT}`), (min) => ({ min })],
  [form(`${NUMBER}()${UNIT}及?(?:以下|以内)`), (max) => ({ max })],
  [form(`${NUMBER}()${UNIT}及?以上`), (min) => ({ min })],
];

/** Limits such as "不高于35" or "360～420V". Null for other words, and for another unit. */
export function limitsIn(words: string, unit: string): Limits | null {
  const [written, own] = [plain(words), plain(unit)];
  for (const [pattern, meaning] of FORMS) {
    const [, first, second, given = ''] = pattern.exec(written) ?? [];
    if (first === undefined) continue;
    const isShare = written.includes('±') && given === '%' && own !== '%';
    if (given && given !== own && !isShare) return null;
    return meaning(Number(first), Number(second), isShare ? '%' : '');
  }
  return null;
}

const withoutEnding = (words: string): string => words.replace(/[\s:：,，]+$/, '').trim();

/** What a line with a blank to fill in asks for, such as "室内温度 ____℃（不高于35）". */
export function askedBy(line: string): Asked {
  const [before = '', ...rest] = line.split(BLANK);
  const text = withoutEnding(before);
  if (rest.length === 0) return { text: line, kind: 'verdict' };
  const after = rest.join(' ').trim();
  const isDate = /^年\s*月\s*日$/.test(after) || (!after && /日期|有效期|date/i.test(text));
  if (text && isDate) {
    return { text, kind: 'date', expires: /有效期|到期|下次|报废|expir|next/i.test(text) };
  }
  const [, unit, note = ''] =
    /^([^\s(（,，;；]{0,8})[\s,，;；]*(?:[(（]([^()（）]*)[)）]|([^()（）]*))[。.]?$/
      .exec(after)
      ?.filter((group) => group !== undefined) ?? [];
  // A blank in mid-sentence, or several, is left for the inspector to answer in words.
  const isProse = unit === undefined || /\p{Script=Han}{4}/u.test(unit);
  if (!text || rest.length > 1 || isProse) return { text: line, kind: 'text' };
  const limits = limitsIn(note, unit);
  if (!unit && !limits) return { text, kind: 'text', standard: note };
  return { text, kind: 'number', unit, ...limits, standard: limits ? '' : note };
}
