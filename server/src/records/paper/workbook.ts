import { Readable } from 'node:stream';

import { ZipFile } from 'yazl';

// The spreadsheet libraries hold every row in memory. This holds one batch, however many follow.

export type Cell = string | number | null | undefined | { yuan: number } | { share: number };

interface Sheet {
  name: string;
  /** Lines above and below the table. The first is the title. */
  above: string[];
  below?: string[];
  columns: [heading: string, width: number][];
  batches: AsyncIterable<Cell[][]> | Iterable<Cell[][]>;
}

const LONGEST_CELL = 32_767;
const STYLE = { text: 1, heading: 2, title: 3, yuan: 4, share: 5, count: 6, note: 7 };
const SCHEMAS = 'http://schemas.openxmlformats.org';
const MAIN = `xmlns="${SCHEMAS}/spreadsheetml/2006/main"`;
const RELATIONS = `${SCHEMAS}/officeDocument/2006/relationships`;
const PROLOGUE = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>';

/** XML cannot hold control characters, so they take the format's own `_xHHHH_` escape. */
function escaped(text: string): string {
  return text
    .replace(/[&<>"]/g, (mark) => `&#${mark.charCodeAt(0)};`)
    .replace(
      /_(?=x[\da-f]{4}_)|[^\t\n\u0020-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/giu,
      (mark) => `_x${mark.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`,
    );
}

/** Text is an inline string in a cell formatted as text, so it is never taken for a formula. */
function cellXml(cell: Cell, at: string, textStyle: number): string {
  const numeric = (style: number, value: number): string =>
    `<c r="${at}" s="${style}"><v>${value}</v></c>`;
  if (typeof cell === 'number') return numeric(STYLE.count, cell);
  if (!cell) return `<c r="${at}" s="${textStyle}"/>`;
  if (typeof cell === 'object') {
    return 'yuan' in cell ? numeric(STYLE.yuan, cell.yuan) : numeric(STYLE.share, cell.share);
  }
  const text = `<t xml:space="preserve">${escaped(cell.slice(0, LONGEST_CELL))}</t>`;
  return `<c r="${at}" s="${textStyle}" t="inlineStr"><is>${text}</is></c>`;
}

/** A to Z, then AA, AB and so on. */
function letterOf(column: number): string {
  const first = column < 26 ? '' : letterOf(Math.floor(column / 26) - 1);
  return first + String.fromCharCode(65 + (column % 26));
}

async function* sheetXml({ above, below = [], columns, batches }: Sheet): AsyncGenerator<string> {
  let rows = 0;
  const merged: string[] = [];
  const sheetWidth = columns.reduce((sum, [, width]) => sum + width, 0);
  function row(cells: Cell[], style = STYLE.text, height = ''): string {
    rows++;
    const xml = cells.map((cell, column) => cellXml(cell, letterOf(column) + rows, style));
    return `<row r="${rows}"${height}>${xml.join('')}</row>`;
  }
  function line(text: string, style: number): string {
    merged.push(`<mergeCell ref="A${rows + 1}:${letterOf(columns.length - 1)}${rows + 1}"/>`);
    // A merged cell does not grow to fit. No character is wider than its bytes.
    const lines = Math.ceil(Buffer.byteLength(text) / sheetWidth);
    return row([text], style, ` ht="${Math.max(28, 15 * lines)}" customHeight="1"`);
  }
  const frozen = `<pane ySplit="${above.length + 1}" topLeftCell="A${above.length + 2}" activePane="bottomLeft" state="frozen"/>`;
  const widths = columns.map(
    ([, width], index) =>
      `<col min="${index + 1}" max="${index + 1}" width="${width}" customWidth="1"/>`,
  );
  yield `${PROLOGUE}<worksheet ${MAIN}><sheetPr><pageSetUpPr fitToPage="1"/></sheetPr>`;
  yield `<sheetViews><sheetView workbookViewId="0">${frozen}</sheetView></sheetViews>`;
  yield `<cols>${widths.join('')}</cols><sheetData>`;
  yield above.map((text, index) => line(text, index === 0 ? STYLE.title : STYLE.note)).join('');
  yield row(
    columns.map(([heading]) => heading),
    STYLE.heading,
  );
  for await (const batch of batches) yield batch.map((cells) => row(cells)).join('');
  yield below.map((text) => line(text, STYLE.note)).join('');
  yield `</sheetData><mergeCells>${merged.join('')}</mergeCells>`;
  yield '<pageSetup paperSize="9" orientation="landscape" fitToHeight="0"/></worksheet>';
}

function stylesXml(): string {
  const font = (size: number, bold = ''): string =>
    `<font>${bold}<sz val="${size}"/><name val="Calibri"/></font>`;
  const fill = (pattern: string, colour = ''): string =>
    `<fill><patternFill patternType="${pattern}">${colour}</patternFill></fill>`;
  const edges = ['left', 'right', 'top', 'bottom'].map((edge) => `<${edge} style="thin"/>`);
  const style = (format: number, fontId = 0, fillId = 0, borderId = 1): string =>
    `<xf numFmtId="${format}" fontId="${fontId}" fillId="${fillId}" borderId="${borderId}" applyNumberFormat="1" applyAlignment="1"><alignment vertical="center" wrapText="1"/></xf>`;
  // In the order of STYLE. The built-in formats: 49 is text, 4 is 1,234.50 and 10 is 12.50%.
  const styles = [
    style(0, 0, 0, 0),
    style(49),
    style(49, 1, 2),
    style(49, 2, 0, 0),
    style(4),
    style(10),
    style(1),
    style(49, 0, 0, 0),
  ];
  return `<styleSheet ${MAIN}>
    <fonts>${font(11)}${font(11, '<b/>')}${font(16, '<b/>')}</fonts>
    <fills>${fill('none')}${fill('gray125')}${fill('solid', '<fgColor rgb="FFE2E8F0"/>')}</fills>
    <borders><border/><border>${edges.join('')}</border></borders>
    <cellStyleXfs><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>
    <cellXfs>${styles.join('')}</cellXfs></styleSheet>`;
}

function relationsXml(targets: Record<string, string>): string {
  const relations = Object.entries(targets).map(
    ([type, target]) =>
      `<Relationship Id="${type}" Type="${RELATIONS}/${type}" Target="${target}"/>`,
  );
  return `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${relations.join('')}</Relationships>`;
}

function fixedParts(name: string): Record<string, string> {
  const override = (part: string, type: string): string =>
    `<Override PartName="/xl/${part}.xml" ContentType="application/vnd.openxmlformats-officedocument.spreadsheetml.${type}+xml"/>`;
  return {
    '[Content_Types].xml': `<Types xmlns="${SCHEMAS}/package/2006/content-types">
      <Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
      <Default Extension="xml" ContentType="application/xml"/>
      ${override('workbook', 'sheet.main')}${override('styles', 'styles')}
      ${override('worksheets/sheet1', 'worksheet')}</Types>`,
    '_rels/.rels': relationsXml({ officeDocument: 'xl/workbook.xml' }),
    'xl/_rels/workbook.xml.rels': relationsXml({
      worksheet: 'worksheets/sheet1.xml',
      styles: 'styles.xml',
    }),
    'xl/workbook.xml': `<workbook ${MAIN} xmlns:r="${RELATIONS}"><sheets><sheet name="${escaped(name)}" sheetId="1" r:id="worksheet"/></sheets></workbook>`,
    'xl/styles.xml': stylesXml(),
  };
}

/** An XLSX file of one sheet, whose rows are asked for only as fast as it is read. */
export function workbook(sheet: Sheet): Readable {
  const zip = new ZipFile();
  const output = zip.outputStream as Readable;
  for (const [path, xml] of Object.entries(fixedParts(sheet.name))) {
    zip.addBuffer(Buffer.from(PROLOGUE + xml), path);
  }
  const rows = Readable.from(sheetXml(sheet), { objectMode: false });
  rows.on('error', (error) => output.destroy(error));
  zip.addReadStream(rows, 'xl/worksheets/sheet1.xml');
  zip.end();
  return output;
}
