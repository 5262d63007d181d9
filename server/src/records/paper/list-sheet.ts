import type { Readable } from 'node:stream';

import { type ListExport, MOST_ROWS, tooManyRows } from '@safety/domain/audit/paper-api';
import { PAPER_NAMES } from '@safety/domain/audit/paper-events';
import type { Page } from '@safety/domain/common/fields';
import { ALARM_LIST } from '@safety/domain/lists/alarms';
import { EQUIPMENT_LIST } from '@safety/domain/lists/equipment';
import { EVENT_LIST } from '@safety/domain/lists/events';
import { HAZARD_LIST } from '@safety/domain/lists/hazards';
import type { List, ListView } from '@safety/domain/lists/model';
import { PEOPLE_LIST } from '@safety/domain/lists/people';
import { ROUND_LIST } from '@safety/domain/lists/rounds';

import { eventView } from '../../audit/history';
import { listAlarms } from '../../devices/alarms/list';
import { listEquipment } from '../../equipment/list';
import { listHazards } from '../../hazards/list';
import { listRounds } from '../../inspections/list';
import { listPeople } from '../../organisations/people-list';
import { searchRecord } from '../search';
import type { ExportContext } from './context';
import { listSubtitle } from './filter-text';
import { type Cell, workbook } from './workbook';

const BATCH = 500;
const POINTS_A_CHARACTER = 7;

async function sheetOf<Row, View extends ListView>(
  context: ExportContext,
  { kind, filter }: { kind: ListExport['kind']; filter: View },
  list: List<Row, View>,
  pageOf: (query: View & { cursor?: string; limit: number }) => Page<Row> | Promise<Page<Row>>,
): Promise<Readable> {
  const { language } = context;
  const { name: organisation, timeZone } = context.caller.directory.organisation;
  const first = await pageOf({ ...filter, limit: BATCH });
  async function* batches(): AsyncGenerator<Cell[][]> {
    for (let page = first, rows = 0; ;) {
      rows += page.items.length;
      if (rows > MOST_ROWS) throw tooManyRows();
      yield page.items.map((row) =>
        list.columns.map((column) => column.value(row, { language, timeZone })),
      );
      if (!page.next) return;
      await context.pause(null);
      page = await pageOf({ ...filter, cursor: page.next, limit: BATCH });
    }
  }
  const name = PAPER_NAMES[kind][language];
  return workbook({
    name,
    above: [`${organisation} ${name}`, listSubtitle(context, list, filter, first.items[0])],
    columns: list.columns.map((column) => [
      column.name[language],
      Math.ceil(column.width / POINTS_A_CHARACTER),
    ]),
    batches: batches(),
  });
}

/** A table as it is shown: the same rows, columns and order, through all of its pages. */
export function listSheet(context: ExportContext, request: ListExport): Promise<Readable> {
  const { caller, language } = context;
  const { db } = context.platform;
  switch (request.kind) {
    case 'hazards':
      return sheetOf(context, request, HAZARD_LIST, (query) =>
        listHazards(db, caller, query, language),
      );
    case 'alarms':
      return sheetOf(context, request, ALARM_LIST, (query) =>
        listAlarms(db, caller, query, language),
      );
    case 'rounds':
      return sheetOf(context, request, ROUND_LIST, (query) => listRounds(db, caller, query));
    case 'equipment':
      return sheetOf(context, request, EQUIPMENT_LIST, (query) =>
        listEquipment(caller, query, language),
      );
    case 'people':
      return sheetOf(context, request, PEOPLE_LIST, (query) =>
        listPeople(caller, { ...query, includeDeactivated: true }, language),
      );
    case 'events':
      return sheetOf(context, request, EVENT_LIST, (query) =>
        searchRecord(db, caller, query, eventView),
      );
  }
}
