import { z } from 'zod';

import { item } from '../checklists/checks';
import { pointResult } from '../checklists/marks';
import { point } from '../checklists/point';
import { day, id, instant } from '../common/fields';
import { roster } from '../shifts/roster';
import { TASK_STATES } from './model';
import { countersignature, proofs, walkFlag } from './proof';
import { ASSIGNMENTS, RECURRENCES, scheduleFields } from './schedule-fields';

const copied = z.object({
  id,
  title: z.string(),
  departmentId: id,
  departmentName: z.string().nullable(),
  areaId: id.nullable(),
  area: z.string(),
  /** The text of each point. */
  checkPoints: z.array(z.string()),
  /** These three come from a library checklist. Typed lines have none. */
  points: z.array(point).nullish(),
  checklistId: id.nullish(),
  checklistVersion: z.number().nullish(),
  equipmentType: z.string().nullish(),
  /** The equipment that its points are repeated for: the register's until it is walked. */
  items: z.array(item).nullish(),
  assignTo: z.enum(ASSIGNMENTS),
  assigneeId: id.nullable(),
  assigneeName: z.string().nullable(),
  /** Of a round for whoever is on duty, the crew that answers for it. */
  crewId: id.nullable(),
  crewName: z.string().nullable(),
  /** The crews whose members may walk it. */
  crewIds: z.array(id),
  recurrence: z.enum(RECURRENCES),
  requires: proofs.optional(),
});

export const taskTemplate = copied.extend({
  checklistTitle: z.string().nullish(),
  ...scheduleFields.shape,
  active: z.boolean(),
  archived: z.boolean(),
  /** Its department or area is archived, so it issues nothing. */
  placeArchived: z.boolean(),
  /** Where its next period begins: a day, or `2027-01-06T0800`. Null while it is paused or over. */
  nextPeriod: z.string().nullable(),
  /** The same, past any days off. */
  nextRound: z.string().nullable(),
  /** Send it back with an edit, to be refused if someone else saved in between. */
  version: z.number(),
});
export type TaskTemplate = z.output<typeof taskTemplate>;

const run = z.object({
  byId: id,
  byName: z.string(),
  /** As the phone tells them, like each `markedAt`. */
  startedAt: instant,
  finishedAt: instant,
  /** When the area's label was scanned, if it was. */
  scannedAt: instant.nullable(),
  receivedAt: instant,
  clockSuspect: z.boolean(),
  /** Missing when there are none. */
  flags: z.array(walkFlag).optional(),
  /** Among the round's `evidence`. */
  signatureId: id.optional(),
});
export type Run = z.output<typeof run>;

const waiver = z.object({ byId: id, byName: z.string(), at: instant, reason: z.string() });
export type Waiver = z.output<typeof waiver>;

/** One round, which the API calls a task. */
export const task = copied.extend({
  templateId: id,
  templateVersion: z.number(),
  periodStart: day,
  periodEnd: day,
  /** It cannot be walked before this. */
  opensAt: instant,
  dueAt: instant,
  /** `dueAt` plus the grace period. */
  overdueAt: instant,
  state: z.enum(TASK_STATES),
  late: z.boolean(),
  /** The person or crew that held it when it fell overdue. Null unless it is overdue or was done late. */
  missedById: id.nullable(),
  missedByName: z.string().nullable(),
  completedAt: instant.nullable(),
  /** The points as they were walked. */
  results: z.array(pointResult),
  run: run.nullable(),
  waiver: waiver.nullable(),
  /** Set while it awaits its countersignature. */
  countersignDueAt: instant.nullable(),
  countersignature: countersignature.nullable(),
  /** The team inspection that it is a part of. */
  teamId: id.nullable(),
});
export type Task = z.output<typeof task>;

export const agenda = z.object({
  items: z.array(task),
  /** The caller's running templates, from which an offline phone works out later rounds. */
  templates: z.array(taskTemplate),
  /** Other crews' rounds that could become the caller's at a change of shift. */
  crewRounds: z.array(task),
  /** The calendar, the shifts, and the crews that those templates and rounds go to. */
  roster,
});
export type Agenda = z.output<typeof agenda>;
