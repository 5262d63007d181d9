export type GridCell = string | { text: string; isBad?: boolean };

/** A heading spans every column, and is repeated if its rows run on to another page. */
export type GridRow = { heading: string } | { cells: GridCell[] };

export interface Grid {
  /** Those with no width share what is left. */
  columns: { title: string; width?: number; centred?: boolean }[];
  rows: GridRow[];
  size?: number;
  /** Starts a new page rather than part a heading's rows, where one page can hold them. */
  keepGroups?: boolean;
}

const INK = '#1e293b';
const RED = '#b91c1c';
const RULE = '#94a3b8';
const FILLS = { header: '#e2e8f0', heading: '#f1f5f9', bad: '#fee2e2' };
const PADDING = 3;
const SMALLEST = 4;

interface Box {
  text: string;
  width: number;
  size: number;
  centred?: boolean;
  colour: string;
  fill?: string;
}

/** A ruled table from the current position down. Its header is repeated on every page. */
export function drawGrid(pdf: PDFKit.PDFDocument, grid: Grid, left: number, width: number): void {
  const { columns, rows, size = 9 } = grid;
  const fixed = columns.reduce((sum, column) => sum + (column.width ?? 0), 0);
  const share = (width - fixed) / columns.filter((column) => !column.width).length;
  const innerWidth = (box: Box): number => box.width - (box.centred ? 1 : 2 * PADDING);
  const textHeight = (box: Box): number =>
    box.text ? pdf.fontSize(box.size).heightOfString(box.text, { width: innerWidth(box) }) : 0;
  const measured = (boxes: Box[]): { boxes: Box[]; height: number } => ({
    boxes,
    height: Math.max(size * 1.4, ...boxes.map(textHeight)) + PADDING,
  });

  function boxOf(cell: GridCell, at: number, fill?: string): Box {
    const { text, isBad } = typeof cell === 'string' ? { text: cell, isBad: false } : cell;
    const { width: own = share, centred } = columns[at] ?? {};
    // A reading broken over two lines would read as two, so centred text shrinks first.
    const needed = centred && text ? pdf.fontSize(size).widthOfString(text) : 0;
    const fitted = Math.max(SMALLEST, size * Math.min(1, (own - 2) / needed));
    const colours = isBad ? { colour: RED, fill: FILLS.bad } : { colour: INK, fill };
    return { text, width: own, size: fitted, centred, ...colours };
  }

  function draw({ boxes, height }: ReturnType<typeof measured>): void {
    const top = pdf.y;
    let x = left;
    for (const box of boxes) {
      pdf.rect(x, top, box.width, height).lineWidth(0.4);
      if (box.fill) pdf.fillAndStroke(box.fill, RULE);
      else pdf.stroke(RULE);
      if (box.text) {
        const [inner, y] = [innerWidth(box), top + (height - textHeight(box)) / 2];
        // A height keeps the last row from starting a page of its own.
        const options = {
          width: inner,
          height: height + size,
          align: box.centred ? 'center' : 'left',
        } as const;
        pdf.fillColor(box.colour).text(box.text, x + (box.width - inner) / 2, y, options);
      }
      x += box.width;
    }
    pdf.y = top + height;
  }

  const header = measured(columns.map(({ title }, at) => boxOf(title, at, FILLS.header)));
  const groups: { heading?: typeof header; lines: (typeof header)[] }[] = [];
  for (const row of rows) {
    if ('heading' in row) {
      const box = { text: row.heading, width, size, colour: INK, fill: FILLS.heading };
      groups.push({ heading: measured([box]), lines: [] });
    } else {
      if (groups.length === 0) groups.push({ lines: [] });
      groups.at(-1)?.lines.push(measured(row.cells.map((cell, at) => boxOf(cell, at))));
    }
  }

  const pageHeight = pdf.page.maxY() - pdf.page.margins.top - header.height;
  let hasHeader = false;
  for (const { heading, lines } of groups) {
    const whole = lines.reduce((sum, { height }) => sum + height, heading?.height ?? 0);
    for (const [at, line] of lines.entries()) {
      const opening =
        grid.keepGroups && hasHeader && whole <= pageHeight
          ? whole
          : line.height + (heading?.height ?? 0);
      const needed = (at === 0 ? opening : line.height) + (hasHeader ? 0 : header.height);
      const breaks = pdf.y + needed > pdf.page.maxY();
      if (breaks) pdf.addPage();
      if (breaks || !hasHeader) draw(header);
      if (heading && (breaks || at === 0)) draw(heading);
      hasHeader = true;
      draw(line);
    }
  }
}
