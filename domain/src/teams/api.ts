import { z } from 'zod';

import { endpoint } from '../common/endpoint';
import { day, id, instant, pageOf, pageQuery, requiredText } from '../common/fields';
import { withMessage } from '../common/validation';
import { evidence, mediaKey } from '../evidence/api';
import { HAZARD_LEVELS, HAZARD_STATES } from '../hazards/model';
import { taskApi } from '../inspections/api';
import { task } from '../inspections/views';
import { TEAM_STATES } from './model';

export const MOST_PARTS = 100;
export const MAX_CONCLUSION_LENGTH = 2000;

/** One checklist in one area, which becomes one round. */
const part = z.object({ areaId: id, checklistId: id, assigneeId: id });

export const teamFields = z.object({
  title: requiredText(100),
  leaderId: id,
  /** The leader and whoever is given a part are members without being listed. */
  memberIds: z.array(id).max(50).default([]),
  startDate: day,
  dueDate: day,
});

export const endsAfterItStarts = [
  ({ startDate, dueDate }: { startDate: string; dueDate: string }): boolean => startDate <= dueDate,
  withMessage({ zh: '不能早于开始日', en: 'This cannot be before the first day' }, ['dueDate']),
] as const;

const newTeam = teamFields
  .extend({ parts: z.array(part).min(1).max(MOST_PARTS) })
  .refine(...endsAfterItStarts);
export type NewTeam = z.output<typeof newTeam>;

const teamSummary = z.object({
  id,
  title: z.string(),
  leaderId: id,
  leaderName: z.string().nullable(),
  startDate: day,
  dueDate: day,
  state: z.enum(TEAM_STATES),
  partCount: z.number(),
  /** Those that are neither done nor waived. */
  partsLeft: z.number(),
});
export type TeamSummary = z.output<typeof teamSummary>;

const finding = z.object({
  id,
  number: z.string(),
  title: z.string(),
  level: z.enum(HAZARD_LEVELS),
  state: z.enum(HAZARD_STATES),
  area: z.string(),
  assigneeName: z.string().nullable(),
  deadline: day.nullable(),
  /** The points that it was found at. */
  points: z.array(z.string()),
  /** Being on the team opens no hazard that the caller could not otherwise see. */
  canOpen: z.boolean(),
});
export type TeamFinding = z.output<typeof finding>;

const teamInspection = teamSummary.extend({
  /** The leader comes first. */
  members: z.array(
    z.object({
      id,
      name: z.string(),
      hasLeft: z.boolean(),
      signedAt: instant.nullable(),
      signature: evidence.nullable(),
    }),
  ),
  rounds: z.array(task),
  findings: z.array(finding),
  conclusion: z.string().nullable(),
  cancelReason: z.string().nullable(),
  /** What the caller can do now. */
  moves: z.array(z.enum(['conclude', 'sign', 'cancel'])),
});
export type TeamInspection = z.output<typeof teamInspection>;

export const teamApi = {
  list: endpoint({
    method: 'GET',
    path: '/team-inspections',
    summary: 'List the team inspections that the caller is on or oversees, newest first',
    access: 'member',
    query: pageQuery,
    response: pageOf(teamSummary),
  }),
  get: endpoint({
    method: 'GET',
    path: '/team-inspections/:id',
    summary: 'One team inspection, with its rounds, findings and signatures',
    access: 'member',
    response: teamInspection,
  }),
  create: endpoint({
    method: 'POST',
    path: '/team-inspections',
    summary: 'Plan a team inspection, and issue a round for each of its parts',
    access: 'template.manage',
    body: newTeam,
    response: teamSummary,
    creates: true,
  }),
  conclude: endpoint({
    method: 'POST',
    path: '/team-inspections/:id/conclude',
    summary: 'As its leader, write the conclusion and sign, once every round is done or waived',
    access: 'member',
    body: z.object({ conclusion: requiredText(MAX_CONCLUSION_LENGTH), signatureKey: mediaKey }),
    response: teamSummary,
  }),
  sign: endpoint({
    method: 'POST',
    path: '/team-inspections/:id/sign',
    summary: 'As a member, sign the report that the leader has concluded',
    access: 'member',
    body: z.object({ signatureKey: mediaKey }),
    response: teamSummary,
  }),
  cancel: endpoint({
    method: 'POST',
    path: '/team-inspections/:id/cancel',
    summary: 'Call off a team inspection that has no conclusion, and waive its unfinished rounds',
    access: 'template.manage',
    body: z.object({ reason: requiredText(200) }),
    response: teamSummary,
  }),
  file: endpoint({
    ...taskApi.file,
    path: '/team-inspections/:id/media/:evidenceId',
    summary: 'A signature on the report',
  }),
};
