import { z } from 'zod';

import { auditEvent } from '../audit/api';
import { day, id, instant } from '../common/fields';
import { evidence, missingFile } from '../evidence/api';
import { RECHECK_RESULTS } from './follow-up';
import { HAZARD_LEVELS, HAZARD_SOURCES, HAZARD_STATES, VERDICTS } from './model';
import { HAZARD_MOVES } from './moves';
import { PLAN_PARTS } from './plan';

export const hazard = z.object({
  id,
  number: z.string(),
  title: z.string(),
  description: z.string(),
  level: z.enum(HAZARD_LEVELS),
  category: z.string(),
  state: z.enum(HAZARD_STATES),
  source: z.enum(HAZARD_SOURCES),
  /** The task instance, alarm, grid cell or re-checked hazard that it came from. */
  sourceId: id.nullable(),
  taskInstanceId: id.nullable(),
  departmentId: id.nullable(),
  departmentName: z.string().nullable(),
  areaId: id.nullable(),
  area: z.string(),
  /** The item of equipment that it is about, with its code and type. */
  equipmentId: id.nullable(),
  equipmentName: z.string().nullable(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  reporterId: id,
  reporterName: z.string(),
  assigneeId: id.nullable(),
  assigneeName: z.string().nullable(),
  deadline: day,
  /** The deadline at assignment, or the earlier one if that had been missed by then. */
  originalDeadline: day,
  overdue: z.boolean(),
  /** With `figure=cost`: the part of its cost that falls in the period. */
  spentYuan: z.number().optional(),
  /** Given by the list and the detail. */
  repeat: z.boolean().optional(),
  escalationLevel: z.number(),
  costYuan: z.number(),
  /** When its first photo or video was taken. */
  foundAt: instant,
  /** When the server received it. Deadlines and escalation count from this. */
  createdAt: instant,
  closedAt: instant.nullable(),
  /** Null until one of the report's files has arrived. */
  thumbnailUrl: z.string().nullable(),
  /** Send it back with a move, to be refused if someone else acted in between. */
  version: z.number(),
});
export type Hazard = z.output<typeof hazard>;

/** Enough to know that a fault has been reported already. */
export const openHazard = hazard
  .pick({ id: true, number: true, title: true, level: true, state: true, equipmentId: true })
  .extend({
    /** Whether the caller may see the rest of it. */
    canOpen: z.boolean(),
  });
export type OpenHazard = z.output<typeof openHazard>;

const rectification = z.object({
  id,
  byId: id,
  byName: z.string(),
  note: z.string(),
  costYuan: z.number(),
  media: z.array(evidence),
  submittedAt: instant,
  verdict: z.enum(VERDICTS),
  verdictById: id.nullable(),
  verdictByName: z.string().nullable(),
  verdictAt: instant.nullable(),
  /** Why it was rejected, or the acceptor's opinion. */
  reason: z.string().nullable(),
  signature: evidence.nullable(),
});
export type Rectification = z.output<typeof rectification>;

const link = hazard.pick({ id: true, number: true, title: true, state: true });

/** Only hazards that the caller can open. */
const relatedHazards = z.object({
  /** What it is a duplicate of. */
  original: link.nullable(),
  /** The hazard whose re-check found this one, and the one that its own re-check found. */
  recurrenceOf: link.nullable(),
  recurrence: link.nullable(),
  /** The latest few. */
  repeats: z.array(link),
  sameDocument: z.array(link),
});
export type RelatedHazards = z.output<typeof relatedHazards>;

const recheck = z.object({
  opensOn: day,
  result: z.enum(RECHECK_RESULTS).nullable(),
  byName: z.string().nullable(),
  at: instant.nullable(),
  note: z.string(),
  media: z.array(evidence),
  recurrenceId: id.nullable(),
});

export const hazardDetail = hazard.extend({
  /** Those that have arrived. */
  media: z.array(evidence),
  /** How many promised files have not arrived. `missingFiles` lists them. */
  evidencePending: z.number(),
  missingFiles: z.array(missingFile),
  /** The reporter submitted the first attempt with the report. */
  fixedOnTheSpot: z.boolean(),
  /** Oldest first. */
  rectifications: z.array(rectification),
  /** What the rules gave, whatever a manager then chose. */
  defaultDeadline: day,
  /** Those that had passed when they were replaced, oldest first. */
  missedDeadlines: z.array(day),
  /** What the assignee was told to do, with who wrote it. */
  instructions: z
    .object({ text: z.string(), byName: z.string().nullable(), at: instant })
    .nullable(),
  plan: z.partialRecord(z.enum(PLAN_PARTS), z.string()),
  duplicateOf: z.object({ id, number: z.string() }).nullable(),
  /** These three are set on a finding from outside, of whose `foundAt` only the day is known. */
  finder: z.string().nullable(),
  documentNumber: z.string().nullable(),
  orderedDeadline: day.nullable(),
  /** What makes it a major hazard. */
  clause: z.string().nullable(),
  regulatorToldOn: day.nullable(),
  congressToldOn: day.nullable(),
  /** The assignee's request for more time, until it is answered. */
  timeRequest: z.object({ deadline: day, reason: z.string() }).nullable(),
  recheck: recheck.nullable(),
  /** Not given to grid officers. */
  related: relatedHazards.optional(),
  /** Oldest first. */
  timeline: z.array(auditEvent),
  /** What the caller can do with it now. */
  moves: z.array(z.enum(HAZARD_MOVES)),
});
export type HazardDetail = z.output<typeof hazardDetail>;
