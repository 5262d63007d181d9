import { buffer } from 'node:stream/consumers';

import { Pdf } from '../../platform/print/pdf';
import { drawGrid, type Grid } from './grid';

const MARGIN = 48;
const INK = '#1e293b';
const GREY = '#556274';
const RULE = '#cbd5e1';
const LABEL_WIDTH = 104;
const GAP = 10;
const PICTURES_ACROSS = 3;
const PICTURE_HEIGHT = 128;
const CAPTION_HEIGHT = 30;
const HEADING_HEIGHT = 32;
const UNBROKEN_HEIGHT = 80;
const TEXT_SIZE = 10;
const LABEL_COLUMN = { width: LABEL_WIDTH - GAP };
export const SIGNATURE_HEIGHT = 48;

export type Fact = [label: string, value: string | null | undefined];

type Cell = [label: string, value: string];
type Row = [Cell, ...Cell[]];

export interface Statement {
  heading: string;
  /** Of any length. */
  words: Fact[];
  /** What was decided, by whom and when. */
  decision: Fact[];
}

export interface Picture {
  jpeg: Buffer | null;
  caption: string;
}

/** A4 sheets that flow from top to bottom, in the few shapes that the forms are set in. */
export class Pages {
  private readonly pdf: PDFKit.PDFDocument;
  private readonly width: number;

  constructor(
    organisation: string,
    title: string,
    private readonly number: string,
    layout: 'portrait' | 'landscape' = 'portrait',
  ) {
    const info = { Title: `${title} ${number}` };
    this.pdf = new Pdf({
      size: 'A4',
      layout,
      margin: MARGIN,
      bufferPages: true,
      info,
    });
    this.width = this.pdf.page.width - 2 * MARGIN;
    const centred = { align: 'center' } as const;
    this.type(11, GREY).text(organisation, centred);
    this.type(22).text(title, centred);
    this.type(11, GREY).text(number, centred);
  }

  private type(size: number, colour = INK): PDFKit.PDFDocument {
    return this.pdf.fontSize(size).fillColor(colour);
  }

  private need(height: number): void {
    if (this.pdf.y + height > this.pdf.page.maxY()) this.pdf.addPage();
  }

  private rule(colour: string, weight: number): void {
    const { pdf } = this;
    pdf
      .moveTo(MARGIN, pdf.y)
      .lineTo(MARGIN + this.width, pdf.y)
      .lineWidth(weight)
      .stroke(colour);
  }

  /** `overPictures` keeps it on one page with their first row. */
  heading(text: string, overPictures = false): void {
    this.need(HEADING_HEIGHT + (overPictures ? PICTURE_HEIGHT + CAPTION_HEIGHT : UNBROKEN_HEIGHT));
    const top = this.pdf.y;
    this.type(13).text(text, MARGIN, top + 11);
    this.pdf.y = top + HEADING_HEIGHT;
    this.rule(INK, 0.8);
  }

  /** Empty values are left out. With `paired`, two short ones share a row. */
  private rowsOf(facts: Fact[], paired: boolean): Row[] {
    const room = this.width / 2 - LABEL_WIDTH - GAP;
    const isShort = ([, value]: Cell): boolean =>
      !value.includes('\n') && this.type(TEXT_SIZE).widthOfString(value) <= room;
    const rows: Row[] = [];
    for (const cell of facts.filter((fact): fact is Cell => Boolean(fact[1]))) {
      const last = rows.at(-1);
      if (paired && last?.length === 1 && isShort(last[0]) && isShort(cell)) last.push(cell);
      else rows.push([cell]);
    }
    return rows;
  }

  private valueColumn(row: Row): PDFKit.Mixins.TextOptions {
    return { width: this.width / row.length - LABEL_WIDTH, lineGap: 1.5 };
  }

  private heightOf(rows: Row[], size = TEXT_SIZE): number {
    const heights = rows.map((row) =>
      Math.max(
        ...row.flatMap(([label, value]) => [
          this.type(9).heightOfString(label, LABEL_COLUMN) + 1,
          this.type(size).heightOfString(value, this.valueColumn(row)),
        ]),
      ),
    );
    return heights.reduce((sum, height) => sum + height + 5, 0);
  }

  /** A short row stays whole, and a long one runs on to the next page. */
  private table(rows: Row[], size = TEXT_SIZE): void {
    const { pdf } = this;
    for (const row of rows) {
      const height = this.heightOf([row], size);
      this.need(Math.min(height, UNBROKEN_HEIGHT));
      const { page, y } = pdf;
      row.forEach(([label, value], index) => {
        const left = MARGIN + (index * this.width) / 2;
        this.type(9, GREY).text(label, left, y + 4, LABEL_COLUMN);
        this.type(size).text(value, left + LABEL_WIDTH, y + 3, this.valueColumn(row));
      });
      pdf.y = Math.max(pdf.y + 2, pdf.page === page ? y + height : 0);
      this.rule(RULE, 0.4);
    }
  }

  facts(facts: Fact[]): void {
    this.table(this.rowsOf(facts, true));
  }

  /** Entries to be read in order, one a row in small type. */
  list(entries: Fact[]): void {
    this.table(this.rowsOf(entries, false), 9);
  }

  grid(grid: Grid): void {
    if (grid.rows.length === 0) return;
    this.pdf.y += GAP / 2;
    drawGrid(this.pdf, grid, MARGIN, this.width);
  }

  /**
   * Keeps a signature on one page with all that it signs. If the words alone are longer than a
   * page, it stays with the decision.
   */
  signed({ heading, words, decision }: Statement, sign: () => void): void {
    const [above, beside] = [this.rowsOf(words, false), this.rowsOf(decision, true)];
    const ending = this.heightOf(beside) + SIGNATURE_HEIGHT + CAPTION_HEIGHT + 1;
    const whole = HEADING_HEIGHT + this.heightOf(above) + ending;
    if (whole <= this.pdf.page.maxY() - MARGIN) this.need(whole);
    this.heading(heading);
    this.table(above);
    this.need(ending);
    this.table(beside);
    sign();
  }

  /** Never cropped, since the watermark is at the edge. */
  pictures(pictures: Picture[], height = PICTURE_HEIGHT): void {
    const width = (this.width - GAP * (PICTURES_ACROSS - 1)) / PICTURES_ACROSS;
    for (let first = 0; first < pictures.length; first += PICTURES_ACROSS) {
      this.need(height + CAPTION_HEIGHT);
      const top = this.pdf.y + GAP;
      pictures.slice(first, first + PICTURES_ACROSS).forEach(({ jpeg, caption }, index) => {
        const left = MARGIN + index * (width + GAP);
        if (jpeg)
          this.pdf.image(jpeg, left, top, {
            fit: [width, height],
            align: 'center',
            valign: 'center',
          });
        this.pdf.rect(left, top, width, height).lineWidth(0.4).stroke(RULE);
        this.type(7.5, GREY).text(caption, left, top + height + 3, {
          width,
          height: 23,
          ellipsis: true,
        });
      });
      this.pdf.y = top + height + 20;
    }
  }

  /** Lines to sign by hand. */
  blanks(labels: string[]): void {
    this.need(SIGNATURE_HEIGHT + CAPTION_HEIGHT);
    const width = this.width / labels.length;
    const y = this.pdf.y + SIGNATURE_HEIGHT;
    labels.forEach((label, index) => {
      const left = MARGIN + index * width;
      this.pdf
        .moveTo(left, y)
        .lineTo(left + width - 2 * GAP, y)
        .lineWidth(0.5)
        .stroke(INK);
      this.type(9, GREY).text(label, left, y + 4, { width });
    });
  }

  /** Every sheet carries its number and count, so that a missing one shows. */
  finish(imprint: string): Promise<Buffer> {
    const { pdf, width } = this;
    const { count } = pdf.bufferedPageRange();
    for (let index = 0; index < count; index++) {
      pdf.switchToPage(index);
      const y = pdf.page.height - 40;
      // A height keeps text beneath the margin from starting a new page.
      this.type(8, GREY).text(imprint, MARGIN, y, {
        width: width - 120,
        height: 14,
        ellipsis: true,
      });
      pdf.text(`${this.number} · ${index + 1} / ${count}`, MARGIN, y, {
        width,
        height: 14,
        align: 'right',
      });
    }
    pdf.end();
    return buffer(pdf);
  }
}
