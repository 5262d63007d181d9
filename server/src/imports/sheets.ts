import { once } from 'node:events';
import { createRequire } from 'node:module';
import { Worker } from 'node:worker_threads';

import { MOST_ROWS } from '@safety/domain/imports/api';
import {
  type FarRow,
  rowTooFarDown,
  tableTooLarge,
  unclosedQuote,
  unreadableTable,
} from '@safety/domain/imports/refusals';
import type { Sheet } from '@safety/domain/imports/table';

import { SHEET_WORKER } from './sheet-worker';

const LIMITS = {
  // Leaves room for a title, and for a blank row after each one.
  rows: 2 * MOST_ROWS + 100,
  rowsInAll: 10 * MOST_ROWS,
  columns: 200,
  sheets: 100,
  characters: 12_000_000,
  unpackedBytes: 40 * 1024 * 1024,
};
/** Offered every encoding, chardet takes a few Chinese names for Latin-1 or Big5. */
const ENCODINGS = ['UTF-8', 'UTF-16LE', 'UTF-16BE', 'GB18030'];
const MOST_HEAP_MB = 512;
const MOST_MILLISECONDS = 20_000;
const PAST_A_LIMIT = ['TOO_LARGE', 'ERR_BUFFER_TOO_LARGE', 'ERR_WORKER_OUT_OF_MEMORY', 'ABORT_ERR'];

/** A workbook stays bytes. Anything else is decoded as text. */
async function sourceOf(content: Buffer): Promise<Buffer | string> {
  const [{ fileTypeFromBuffer }, { default: chardet }, { default: iconv }] = await Promise.all([
    import('file-type'),
    import('chardet'),
    import('iconv-lite'),
  ]);
  const type = await fileTypeFromBuffer(content);
  if (['xlsx', 'xlsm', 'ods', 'zip', 'cfb'].includes(type?.ext ?? '')) return content;
  const likeliest = chardet
    .analyse(content.subarray(0, 256 * 1024))
    .find(({ name }) => ENCODINGS.includes(name));
  return iconv.decode(content, likeliest?.name ?? 'UTF-8');
}

interface Contents {
  holdsPhones?: boolean;
  /** A date cell is read as 2027-03-15, however it is formatted. */
  holdsDates?: boolean;
}

async function open(source: Buffer | string, contents: Contents): Promise<Sheet[]> {
  const library = createRequire(import.meta.url).resolve('@e965/xlsx');
  const worker = new Worker(SHEET_WORKER, {
    eval: true,
    execArgv: [],
    workerData: { library, source, limits: LIMITS, ...contents },
    resourceLimits: { maxOldGenerationSizeMb: MOST_HEAP_MB },
  });
  try {
    const signal = AbortSignal.timeout(MOST_MILLISECONDS);
    const [sheets] = await once(worker, 'message', { signal });
    return sheets;
  } finally {
    await worker.on('error', () => undefined).terminate();
  }
}

/** The parser takes everything after an unclosed quote as one last cell, and says nothing. */
function checkQuotesClosed({ rows }: Sheet): void {
  if (/^"[^"]*\n\s*\S/.test(rows.at(-1)?.at(-1) ?? '')) throw unclosedQuote(rows.length);
}

let turn: Promise<unknown> = Promise.resolve();

/** The visible sheets of an .xlsx, .xls or CSV file. Files take turns, which bounds memory. */
export async function readSheets(content: Buffer, contents: Contents = {}): Promise<Sheet[]> {
  const reading = turn.then(async () => open(await sourceOf(content), contents));
  turn = Promise.allSettled([reading]).then(() => undefined);
  const sheets = await reading.catch(({ code, farRow }: { code?: string; farRow?: FarRow }) => {
    if (farRow) throw rowTooFarDown(farRow);
    throw PAST_A_LIMIT.includes(code ?? '') ? tableTooLarge() : unreadableTable();
  });
  sheets.forEach(checkQuotesClosed);
  return sheets;
}

/** Every cell is formatted as text, so that a spreadsheet does not round a phone number. */
export async function writeSheet(rows: string[][]): Promise<Buffer> {
  const { utils, write } = await import('@e965/xlsx');
  const header = rows[0] ?? [];
  const lines = Array.from({ length: 1000 }, (_, at) =>
    header.map((__, column) => ({ t: 's', v: rows[at]?.[column] ?? '', z: '@' })),
  );
  const sheet = { ...utils.aoa_to_sheet(lines), '!cols': header.map(() => ({ wch: 24 })) };
  return write(utils.book_new(sheet), { type: 'buffer', bookType: 'xlsx', compression: true });
}
