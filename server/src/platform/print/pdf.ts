import PDFDocument from 'pdfkit';

import { type Font, mainFont, runsOf } from './fonts';

type Options = PDFKit.Mixins.TextOptions;
type Placed = [x?: number, y?: number, options?: Options];

const words = new Intl.Segmenter(undefined, { granularity: 'word' });
const graphemes = new Intl.Segmenter();
const INDENT: Record<string, number> = { center: 0.5, right: 1 };

const split = (segmenter: Intl.Segmenter, text: string): string[] =>
  Array.from(segmenter.segment(text), ({ segment }) => segment);

/** Breaks between words, and within one that no line can hold. */
function wrap(paragraph: string, fits: (line: string) => boolean): string[] {
  const lines: string[] = [];
  let line = '';
  for (const word of split(words, paragraph)) {
    for (const piece of fits(word) ? [word] : split(graphemes, word)) {
      if (line && !fits((line + piece).trimEnd())) {
        lines.push(line.trimEnd());
        line = '';
      }
      line += piece;
    }
  }
  return [...lines, line.trimEnd()];
}

/** PDFKit sets a text in one font. This one sets text that needs several line by line. */
export class Pdf extends PDFDocument {
  /** PDFKit measures through `widthOfString` while it draws a run. */
  private inRun = false;

  constructor(options: PDFKit.PDFDocumentOptions) {
    super({ ...options, font: mainFont().path });
  }

  private inFont<T>({ path }: Font, use: () => T): T {
    this.font(path).inRun = true;
    const result = use();
    this.font(mainFont().path).inRun = false;
    return result;
  }

  override widthOfString(text: string, options?: Options): number {
    if (this.inRun) return super.widthOfString(text, options);
    return runsOf(text)
      .map((run) => this.inFont(run.font, () => super.widthOfString(run.text, options)))
      .reduce((sum, width) => sum + width, 0);
  }

  private drawLine(line: string, left: number, top: number): void {
    const { ascent, lineHeight } = mainFont();
    const y = top + (this.currentLineHeight() * ascent) / lineHeight;
    // With features named, a run is shaped whole, so words from right to left keep their order.
    const options: Options = { lineBreak: false, baseline: 'alphabetic', features: [] };
    this.x = left;
    for (const { font, text } of runsOf(line)) {
      this.inFont(font, () => super.text(text, this.x, y, options));
    }
  }

  private drawLines(text: string, x: number, y: number, options: Options): this {
    const { width = this.page.width - x - this.page.margins.right, height, align = '' } = options;
    const fits = (line: string): boolean => this.widthOfString(line) <= width;
    const step = this.currentLineHeight(true) + (options.lineGap ?? 0);
    const all = text.split('\n').flatMap((paragraph) => wrap(paragraph, fits));
    const lines = all.slice(0, Math.max(1, Math.floor((height ?? Infinity) / step)));
    if (options.ellipsis && lines.length < all.length) {
      lines.push(`${wrap(lines.pop() ?? '', (line) => fits(`${line}…`))[0]}…`);
    }
    let top = y;
    for (const line of lines) {
      if (height === undefined && top + step > this.page.maxY()) top = this.continueOnNewPage().y;
      this.drawLine(line, x + (width - this.widthOfString(line)) * (INDENT[align] ?? 0), top);
      top += step;
    }
    return Object.assign(this, { x, y: top });
  }

  override text(text: string, ...where: [Options?] | Placed): this {
    const placed = typeof where[0] === 'object' ? [undefined, undefined, where[0]] : where;
    const [x = this.x, y = this.y, options = {}] = placed as Placed;
    const runs = runsOf(text);
    if (runs.some(({ font }) => font !== mainFont())) return this.drawLines(text, x, y, options);
    return this.inFont(mainFont(), () => super.text(runs[0]?.text ?? '', x, y, options));
  }
}
