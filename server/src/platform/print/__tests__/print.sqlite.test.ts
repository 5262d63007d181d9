import { execFileSync } from 'node:child_process';
import { buffer } from 'node:stream/consumers';

import { expect, test } from 'vitest';

import { programOrSkip } from '../../../../../testing/programs';
import { look } from '../../../evidence/__tests__/pixels';
import { watermarkBand } from '../../../evidence/watermark';
import { runsOf } from '../fonts';
import { Pdf } from '../pdf';

const drawn = (text) => runsOf(text).map((run) => [run.font.family, run.text]);

test.each([
  ['₂', 'Noto Sans'],
  ['𠮷', 'Noto Sans JP'],
  ['👷‍♀️', 'Noto Emoji'],
  ['ئابدۇللا · مۇھەممەت', 'Noto Sans Arabic'],
  ['བཀྲ་ཤིས', 'Noto Serif Tibetan'],
  ['ᠪᠠᠲᠤ', 'Noto Sans Mongolian'],
  ['ꆈꌠ', 'Noto Sans Yi'],
  ['김 민수', 'Noto Sans KR'],
])('%s is drawn whole in %s', (text, family) => {
  expect(drawn(`甲${text}乙`)).toEqual([
    ['Noto Sans SC', '甲'],
    [family, text],
    ['Noto Sans SC', '乙'],
  ]);
});

test('what no font has is given by its code point, and what is invisible stays so', () => {
  expect(drawn('甲𓀀\u200e乙\u0007丙')).toEqual([['Noto Sans SC', '甲[U+13000]乙 丙']]);
});

test('a PDF holds each character, centred on one line with its neighbours', async (context) => {
  const pdf = new Pdf({ size: [400, 200], margin: 0 });
  pdf.fontSize(12).text('CO₂ 𠮷 김 𓀀', 0, 20, { width: 400, align: 'center' });
  pdf.text('next');
  pdf.end();
  const input = await buffer(pdf);
  const read = (...options) =>
    execFileSync(programOrSkip('pdftotext', context), [...options, '-', '-'], { input }).toString();

  expect(
    read('-layout')
      .trim()
      .split(/\s*\n\s*/)
      .map((line) => line.replaceAll(' ', '')),
  ).toEqual(['CO₂𠮷김[U+13000]', 'next']);
  const words = [...read('-bbox').matchAll(/xMin="(.*?)".*xMax="(.*?)".*>(?!next)(.+)<\/word/g)];
  expect((Number(words[0][1]) + Number(words.at(-1)[2])) / 2).toBeCloseTo(200, -1);
});

test('a watermark draws a code point where it has no glyph', async () => {
  const seen = async (text) => (await look(await watermarkBand(text, 900, 900))).lines;
  expect(await seen('𓀀')).toEqual(await seen('[U+13000]'));
  expect((await seen('ꆈ'))[0].ink).not.toBe((await seen('ꌠ'))[0].ink);
});
