import { z } from 'zod';

import { endpoint } from '../common/endpoint';
import { flag, nothing } from '../common/fields';

export const XLSX_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
export const MOST_ROWS = 10_000;
export const MOST_MEGABYTES = 10;
export const MOST_PREVIEWED = 100;

/** As the person's spreadsheet numbers it. */
const row = z.number().int();

const importResult = z.object({
  imported: z.number().int(),
  skipped: z.array(z.object({ row, reason: z.string() })),
  /** The first rows that are added, as they were understood. */
  preview: z.array(z.object({ row, title: z.string(), detail: z.string() })),
  newDepartments: z.array(z.string()),
  newJobTypes: z.array(z.string()),
  ignoredColumns: z.array(z.string()),
});
export type ImportResult = z.output<typeof importResult>;

const importing = {
  method: 'POST',
  query: z.object({ dryRun: flag.default(false) }),
  upload: nothing,
  response: importResult,
} as const;

export const importApi = {
  staff: endpoint({
    ...importing,
    path: '/users/import',
    summary: 'Add people from an .xlsx, .xls or CSV table. A dry run changes nothing',
    access: 'organisation.manage',
  }),
  questions: endpoint({
    ...importing,
    path: '/questions/import',
    summary: 'Add questions from an .xlsx, .xls or CSV table. A dry run changes nothing',
    access: 'question.manage',
  }),
  checklists: endpoint({
    ...importing,
    path: '/checklists/import',
    summary:
      'Add a checklist from each sheet of an .xlsx, .xls or CSV file. A dry run changes nothing',
    access: 'template.manage',
  }),
  equipment: endpoint({
    ...importing,
    path: '/equipment/import',
    summary: 'Add equipment from an .xlsx, .xls or CSV table. A dry run changes nothing',
    access: 'template.manage',
  }),
};
export type ImportKind = keyof typeof importApi;

export const importTemplateApi = {
  checklists: endpoint({
    method: 'GET',
    path: '/checklists/import/template',
    summary: 'A checklist to fill in',
    access: 'template.manage',
    produces: XLSX_TYPE,
  }),
  equipment: endpoint({
    method: 'GET',
    path: '/equipment/import/template',
    summary: 'An equipment table to fill in',
    access: 'template.manage',
    produces: XLSX_TYPE,
  }),
  staff: endpoint({
    method: 'GET',
    path: '/users/import/template',
    summary: 'A staff table to fill in',
    access: 'organisation.manage',
    produces: XLSX_TYPE,
  }),
  questions: endpoint({
    method: 'GET',
    path: '/questions/import/template',
    summary: 'A question table to fill in',
    access: 'question.manage',
    produces: XLSX_TYPE,
  }),
};
