import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import { create, type Font as FontFile } from 'fontkit';

import FILES from './font-files.json' with { type: 'json' };

export interface Font {
  path: string;
  family: string;
  /** From the top of a line to its baseline, as a share of the font's size. */
  ascent: number;
  lineHeight: number;
  characters: Set<string>;
}

/** A stretch of text that one font can draw. */
export interface TextRun {
  font: Font;
  text: string;
}

const INVISIBLE = /\p{Default_Ignorable_Code_Point}/u;
const BETWEEN_WORDS = /^[\p{Zs}\p{P}]+$/u;
const graphemes = new Intl.Segmenter();
const opened: Font[] = [];

function open(file: string): Font {
  const path = createRequire(import.meta.url).resolve(`#fonts/${file}`);
  const { familyName, ascent, descent, unitsPerEm, characterSet } = create(
    readFileSync(path),
  ) as FontFile;
  return {
    path,
    family: familyName ?? '',
    ascent: ascent / unitsPerEm,
    lineHeight: (ascent - descent) / unitsPerEm,
    characters: new Set(['\n', ...characterSet.map((code) => String.fromCodePoint(code))]),
  };
}

/** The first that passes. A font is opened only once those before it have fallen short. */
function findFont(passes: (font: Font) => boolean): Font | undefined {
  return opened[FILES.findIndex((file, index) => passes((opened[index] ??= open(file))))];
}

/** Noto Sans SC, so that Chinese draws the same on a server with no fonts installed. */
export function mainFont(): Font {
  return findFont(() => true) as Font;
}

const draws = ({ characters }: Font, text: string): boolean =>
  [...text].every((character) => characters.has(character) || INVISIBLE.test(character));

function runsOfGrapheme(grapheme: string): TextRun[] {
  const characters = [...grapheme];
  const font = findFont((candidate) => draws(candidate, grapheme));
  if (font) return [{ font, text: characters.filter((one) => font.characters.has(one)).join('') }];
  if (characters.length > 1) return characters.flatMap(runsOfGrapheme);
  const code = grapheme.codePointAt(0)?.toString(16).toUpperCase().padStart(4, '0');
  return [{ font: mainFont(), text: `[U+${code}]` }];
}

/** Splits text by the font that can draw it. What none can draw becomes its code point. */
export function runsOf(typed: string): TextRun[] {
  const text = typed.replace(/(?!\n)[\p{Cc}\p{Zl}\p{Zp}]/gu, ' ');
  const main = mainFont();
  if ([...text].every((one) => main.characters.has(one))) return [{ font: main, text }];
  const runs: TextRun[] = [];
  for (const { segment } of graphemes.segment(text)) {
    for (const next of runsOfGrapheme(segment)) {
      const [before, gap] = [runs.at(-2), runs.at(-1)];
      // A name written from right to left keeps its order only while it stays in one run.
      if (gap && before?.font === next.font && BETWEEN_WORDS.test(gap.text)) {
        if (draws(next.font, gap.text)) before.text += runs.pop()?.text;
      }
      const last = runs.at(-1);
      if (last?.font === next.font) last.text += next.text;
      else if (next.text) runs.push(next);
    }
  }
  return runs;
}
