import { z } from 'zod';

import { endpoint } from '../common/endpoint';
import { day, id, instant, nothing, pageOf, pageQuery } from '../common/fields';
import { HAZARD_LEVELS, HAZARD_STATES } from '../hazards/model';
import { task } from '../inspections/views';
import { checkpoint, integrityReport } from './integrity';

export const dayFilter = z.object({
  /** Answers are as of the end of this day, or of now if it has not ended. */
  day,
  /** Includes the departments beneath it. */
  departmentId: id.optional(),
  areaId: id.optional(),
});
export type DayFilter = z.output<typeof dayFilter>;

const hazardOnDay = z.object({
  id,
  number: z.string(),
  title: z.string(),
  area: z.string(),
  reportedAt: instant,
  /** These are as they stood on that day. */
  state: z.enum(HAZARD_STATES),
  level: z.enum(HAZARD_LEVELS),
  deadline: day,
  overdue: z.boolean(),
  assigneeName: z.string().nullable(),
  departmentName: z.string().nullable(),
  /** When it was closed or dismissed, if it has been since. */
  closedAt: instant.nullable(),
});
export type HazardOnDay = z.output<typeof hazardOnDay>;

const verification = z.object({
  askerName: z.string(),
  startedAt: instant,
  /** From 0 to 1. */
  progress: z.number(),
  /** Both are null while it runs. */
  finishedAt: instant.nullable(),
  report: integrityReport.nullable(),
});
export type Verification = z.output<typeof verification>;

export const recordsApi = {
  openHazards: endpoint({
    method: 'GET',
    path: '/audit/day/hazards',
    summary: 'The hazards that were open on a day, in the state that they had then',
    access: 'records.read',
    query: pageQuery.extend(dayFilter.shape),
    response: pageOf(hazardOnDay),
  }),
  overdueRounds: endpoint({
    method: 'GET',
    path: '/audit/day/tasks',
    summary: 'The inspection rounds that were overdue on a day',
    access: 'records.read',
    query: pageQuery.extend(dayFilter.shape),
    response: pageOf(task),
  }),
  dayTotals: endpoint({
    method: 'GET',
    path: '/audit/day',
    summary: 'How many hazards were open on a day, and how many rounds overdue',
    access: 'records.read',
    query: dayFilter,
    response: z.object({ hazards: z.number(), tasks: z.number() }),
  }),
  integrity: endpoint({
    method: 'GET',
    path: '/audit/integrity',
    summary: "The signing key's fingerprint, the newest seal and the latest check",
    access: 'records.verify',
    response: z.object({
      fingerprint: z.string(),
      sealed: checkpoint.pick({ events: true, sealedAt: true }).nullable(),
      verification: verification.nullable(),
    }),
  }),
  verify: endpoint({
    method: 'POST',
    path: '/audit/verifications',
    summary: 'Start checking the record, optionally against a saved checkpoint',
    access: 'records.verify',
    body: z.object({ checkpoint: checkpoint.optional() }),
    response: verification,
    unaudited: 'The check writes its own event when it ends, with the result.',
  }),
  saveCheckpoint: endpoint({
    method: 'POST',
    path: '/audit/checkpoints',
    summary: 'A signed checkpoint of everything recorded so far, to keep away from this server',
    access: 'records.verify',
    body: nothing,
    response: checkpoint,
  }),
  checkpointFile: endpoint({
    method: 'GET',
    path: '/audit/checkpoints/:hash',
    summary: 'An earlier checkpoint again, as a file',
    access: 'records.verify',
    produces: 'application/json',
  }),
};
