import { buffer } from 'node:stream/consumers';

import { Pdf } from '../../platform/print/pdf';

const MARGIN = 56;
const INK = '#1e293b';
const GREY = '#556274';
const RULE = '#cbd5e1';
const LABEL_WIDTH = 104;
const GAP = 10;
const PICTURES_ACROSS = 3;
const PICTURE_HEIGHT = 150;

export type Fact = [label: string, value: string | null | undefined];

export interface Picture {
  jpeg: Buffer | null;
  caption: string;
}

/** Control characters have no glyph, and would print as boxes. */
const printable = (text: string): string => text.replace(/(?!\n)\p{Cc}/gu, ' ');

/** A4 sheets that flow from top to bottom, in the few shapes that the forms are set in. */
export class Pages {
  private readonly pdf: PDFKit.PDFDocument;
  private readonly width: number;

  constructor(
    organisation: string,
    title: string,
    private readonly number: string,
  ) {
    const info = { Title: `${title} ${number}` };
    this.pdf = new Pdf({
      size: 'A4',
      margin: MARGIN,
      bufferPages: true,
      info,
    });
    this.width = this.pdf.page.width - 2 * MARGIN;
    const centred = { align: 'center' } as const;
    this.type(11, GREY).text(printable(organisation), centred);
    this.type(22).text(title, centred);
    this.type(11, GREY).text(number, centred);
  }

  private type(size: number, colour = INK): PDFKit.PDFDocument {
    return this.pdf.fontSize(size).fillColor(colour);
  }

  need(height: number): void {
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
    this.need(overPictures ? PICTURE_HEIGHT + 90 : 90);
    this.type(13).text(text, MARGIN, this.pdf.y + 16);
    this.pdf.y += 3;
    this.rule(INK, 0.8);
  }

  /** Empty values are left out. A short one stays whole, and a long one runs on to the next page. */
  facts(facts: Fact[], size = 10): void {
    const { pdf } = this;
    const column = { width: this.width - LABEL_WIDTH, lineGap: 1.5 };
    for (const [label, value] of facts) {
      if (!value) continue;
      const text = printable(value);
      this.need(Math.min(this.type(size).heightOfString(text, column), 80) + 22);
      const { page, y } = pdf;
      this.type(9, GREY).text(label, MARGIN, y + 5, { width: LABEL_WIDTH - GAP });
      const labelEnd = pdf.y;
      this.type(size).text(text, MARGIN + LABEL_WIDTH, y + 4, column);
      pdf.y = (pdf.page === page ? Math.max(pdf.y, labelEnd) : pdf.y) + 3;
      this.rule(RULE, 0.4);
    }
  }

  /** Never cropped, since the watermark is at the edge. */
  pictures(pictures: Picture[], height = PICTURE_HEIGHT): void {
    const width = (this.width - GAP * (PICTURES_ACROSS - 1)) / PICTURES_ACROSS;
    for (let first = 0; first < pictures.length; first += PICTURES_ACROSS) {
      this.need(height + 36);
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
        this.type(7.5, GREY).text(printable(caption), left, top + height + 3, {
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
    this.need(76);
    const width = this.width / labels.length;
    const y = this.pdf.y + 52;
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
      this.type(8, GREY).text(printable(imprint), MARGIN, y, {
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
