import { z } from 'zod';

import { endpoint } from '../common/endpoint';
import { flag, id, instant, pageOf, pageQuery, requiredText, text } from '../common/fields';
import { versioned, versionRead } from '../common/version';
import { point, points } from './point';

export const checklistFields = z.object({ title: requiredText(100), points });
export type ChecklistFields = z.output<typeof checklistFields>;

const summary = z.object({
  id,
  title: z.string(),
  pointCount: z.number(),
  /** How many templates use it, archived ones aside. */
  templateCount: z.number(),
  archived: z.boolean(),
  updatedAt: instant,
  /** Counts up from 1, with each change to its title or points. */
  ...versioned,
});
export type ChecklistSummary = z.output<typeof summary>;

const checklist = summary.extend({ points: z.array(point) });
export type Checklist = z.output<typeof checklist>;

const savedVersion = z.object({ version: z.number(), savedAt: instant, savedByName: z.string() });

const pasted = z.object({
  title: z.string().nullable(),
  points: z.array(point),
  skipped: z.array(z.object({ row: z.number(), reason: z.string() })),
});
export type PastedPoints = z.output<typeof pasted>;

const access = 'template.manage';

export const checklistApi = {
  list: endpoint({
    method: 'GET',
    path: '/checklists',
    summary: 'List the library of checklists, newest first',
    access,
    query: pageQuery.extend({ archived: flag.default(false), q: text(100).optional() }),
    response: pageOf(summary),
  }),
  get: endpoint({
    method: 'GET',
    path: '/checklists/:id',
    summary: 'One checklist, as it is now or as an earlier version was',
    access,
    query: z.object({ version: z.coerce.number<number>().int().min(1).max(1e9).optional() }),
    response: checklist,
  }),
  versions: endpoint({
    method: 'GET',
    path: '/checklists/:id/versions',
    summary: 'Who saved each version of a checklist, and when',
    access,
    query: pageQuery,
    response: pageOf(savedVersion),
  }),
  create: endpoint({
    method: 'POST',
    path: '/checklists',
    summary: 'Add a checklist to the library',
    access,
    body: checklistFields,
    response: checklist,
    creates: true,
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/checklists/:id',
    summary: 'Save a new version, which later rounds of its templates use, or archive it',
    access,
    body: checklistFields.extend({ archived: z.boolean(), ...versionRead }).partial(),
    response: checklist,
  }),
  readPasted: endpoint({
    method: 'POST',
    path: '/checklists/pasted',
    summary: 'Read points from lines, or from cells copied out of a spreadsheet. Stores nothing',
    access,
    unaudited: 'It only reads the text that it is given',
    body: z.object({ text: z.string().min(1).max(200_000) }),
    response: pasted,
  }),
};
