/**
 * The thread that opens a workbook, where its memory and time can be bounded. It is kept as
 * source text so that it runs alike from the bundle, tsx and the tests.
 */
export const SHEET_WORKER = `
const { parentPort, workerData } = require('node:worker_threads');
const zlib = require('node:zlib');
const { library, source, limits, holdsPhones, holdsDates } = workerData;
const XLSX = require(library);

// A zip can lie about its sizes, so what it really unpacks to is counted.
let unpackable = limits.unpackedBytes;
XLSX.CFB.utils.use_zlib({
  InflateRaw: class extends zlib.InflateRaw {
    constructor() {
      super({ maxOutputLength: Math.max(unpackable, 1) });
    }
    get bytesRead() {
      return this.bytesWritten;
    }
    _processChunk(...chunk) {
      const unpacked = super._processChunk(...chunk);
      unpackable -= unpacked.length;
      return unpacked;
    }
  },
});

function textOf(cell) {
  if (!cell) return '';
  if (holdsDates && cell.t === 'n' && cell.z && XLSX.SSF.is_date(cell.z)) {
    return XLSX.SSF.format('yyyy-mm-dd', cell.v, { date1904: book.Workbook?.WBProps?.date1904 });
  }
  if (cell.t !== 'n' || cell.v < 1e10) return String(cell.w ?? cell.v ?? '');
  // A long number is read in full, but a phone with no more digits than survive rounding is suspect.
  return holdsPhones && cell.v % 1e5 === 0 ? cell.v.toExponential() : String(cell.v);
}

function refuse(why = { code: 'TOO_LARGE' }) {
  throw Object.assign(new Error(), why);
}

const isFilled = (cell) => textOf(cell).trim() !== '';

let characters = 0;
let lines = 0;
function rowsOf(name, sheet) {
  // Only empty cells are cut off: spreadsheets save formatting far beyond a table's edge.
  const data = sheet['!data'] ?? [];
  data.forEach((row, at) => {
    if (at >= limits.rows && row.some(isFilled)) refuse({ farRow: { sheet: name, row: at + 1 } });
    if (row.slice(limits.columns).some(isFilled)) refuse();
  });
  const rows = Array.from(data.slice(0, limits.rows), (row = []) =>
    Array.from(row.slice(0, limits.columns), textOf),
  );
  // A cell merged downwards, such as a department, applies to each of its rows.
  for (const { s, e } of sheet['!merges'] ?? []) {
    if (s.c >= limits.columns) continue;
    for (const row of rows.slice(s.r + 1, e.r + 1)) {
      while (row.length <= s.c) row.push('');
      row[s.c] = rows[s.r][s.c] ?? '';
    }
  }
  // Shared strings and merges let a small file repeat a long text without end.
  for (const row of rows) for (const cell of row) characters += cell.length + 1;
  lines += rows.length;
  if (characters > limits.characters || lines > limits.rowsInAll) refuse();
  return rows;
}

const isText = typeof source === 'string';
if (isText && source.split(/\\r\\n?|\\n/, limits.rowsInAll + 1).length > limits.rowsInAll) refuse();
const book = XLSX.read(isText ? source : Buffer.from(source), {
  type: isText ? 'string' : 'buffer',
  raw: true,
  dense: true,
  cellFormula: false,
  cellHTML: false,
  cellNF: holdsDates,
});
const names = book.SheetNames.filter((name, at) => !book.Workbook?.Sheets?.[at]?.Hidden);
if (names.length > limits.sheets) refuse();
parentPort.postMessage(names.map((name) => ({ name, rows: rowsOf(name, book.Sheets[name] ?? {}) })));
`;
