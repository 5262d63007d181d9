export interface Size {
  width: number;
  height: number;
}

interface WatermarkLayout {
  fontSize: number;
  /** The darkened strip along the bottom, which keeps the text readable on any scene. */
  band: Size & { x: number; y: number };
  /** `middle` is the height of the line's centre. */
  lines: { text: string; x: number; middle: number }[];
}

type Measure = (text: string, fontSize: number) => number;

// These end up in files, so they do not follow the theme.
export const WATERMARK_COLOURS = { band: 'rgba(0, 0, 0, 0.55)', text: '#FFFFFF' };

const SMALLEST_FONT = 12;
const LINE_HEIGHT = 1.35;

/** Breaks at the last space where there is one. Chinese has none, and breaks anywhere. */
function wrap(text: string, fits: (line: string) => boolean): string[] {
  if (fits(text)) return [text];
  const lines: string[] = [];
  let line = '';
  for (const character of text) {
    while (line && !fits(line + character)) {
      const end = line.lastIndexOf(' ') + 1 || line.length;
      lines.push(line.slice(0, end).trimEnd());
      line = line.slice(end);
    }
    line += character;
  }
  return [...lines, line];
}

/** Where each line of a watermark goes on a picture. Long lines wrap, and nothing is cut. */
export function layOutWatermark(text: string, picture: Size, measure: Measure): WatermarkLayout {
  const shortSide = Math.min(picture.width, picture.height);
  const fontSize = Math.max(SMALLEST_FONT, Math.round(shortSide / 28));
  const margin = Math.round(fontSize * 0.75);
  const step = Math.round(fontSize * LINE_HEIGHT);
  const fits = (line: string): boolean => measure(line, fontSize) <= picture.width - 2 * margin;
  const lines = text.split('\n').flatMap((line) => wrap(line, fits));
  const height = lines.length * step + margin;
  const top = picture.height - height;
  return {
    fontSize,
    band: { x: 0, y: top, width: picture.width, height },
    lines: lines.map((line, index) => ({
      text: line,
      x: margin,
      middle: top + margin / 2 + (index + 0.5) * step,
    })),
  };
}
