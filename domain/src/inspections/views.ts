import { z } from 'zod';

import { item } from '../checklists/checks';
import { pointResult } from '../checklists/marks';
import { point } from '../checklists/point';
import { day, id, instant } from '../common/fields';
import { TASK_STATES } from './model';
import { RECURRENCES } from './schedule';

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
  assigneeId: id,
  assigneeName: z.string().nullable(),
  recurrence: z.enum(RECURRENCES),
});

export const taskTemplate = copied.extend({
  checklistTitle: z.string().nullish(),
  dueTime: z.string(),
  dueWeekday: z.number(),
  dueDayOfMonth: z.number(),
  graceHours: z.number(),
  active: z.boolean(),
  archived: z.boolean(),
  /** The day that its next round begins. Null while it is paused or archived. */
  nextPeriod: day.nullable(),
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
});
export type Run = z.output<typeof run>;

/** One round, which the API calls a task. */
export const task = copied.extend({
  templateId: id,
  templateVersion: z.number(),
  /** What its points are repeated for, if anything. */
  items: z.array(item).nullish(),
  periodStart: day,
  periodEnd: day,
  dueAt: instant,
  /** `dueAt` plus the grace period. */
  overdueAt: instant,
  state: z.enum(TASK_STATES),
  late: z.boolean(),
  /** Who held it when it fell overdue. Null unless it is overdue or was done late. */
  missedById: id.nullable(),
  missedByName: z.string().nullable(),
  completedAt: instant.nullable(),
  /** The points as they were walked. */
  results: z.array(pointResult),
  run: run.nullable(),
});
export type Task = z.output<typeof task>;

export const agenda = z.object({
  items: z.array(task),
  /** The caller's running templates, from which an offline phone works out later rounds. */
  templates: z.array(taskTemplate),
});
export type Agenda = z.output<typeof agenda>;
