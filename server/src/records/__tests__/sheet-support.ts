import { read, utils } from '@e965/xlsx';
import { paperApi } from '@safety/domain/audit/paper-api';

/** A spreadsheet's lines above and below its table, and its rows keyed by heading. */
export async function exportedSheet(server, person, body) {
  const { id } = await person.call(paperApi.start, { body });
  await server.sweep();
  const file = await (await person.send(paperApi.file, { params: { id } })).arrayBuffer();
  const [sheet] = Object.values(read(Buffer.from(file)).Sheets);
  const [[title], [subtitle], headings, ...rest] = utils.sheet_to_json<string[]>(sheet, {
    header: 1,
  });
  const named = (cell, column) => [headings[column].replace('\n', ' '), cell];
  return {
    title,
    subtitle,
    rows: rest
      .filter((row) => row.length > 1)
      .map((row) => Object.fromEntries(Array.from(row, named))),
    notes: rest.filter((row) => row.length === 1).flat(),
  };
}
