import { z } from 'zod';

import { type Endpoint, endpoint } from '../common/endpoint';
import { day, id, pageOf, pageQuery, requiredText, text } from '../common/fields';
import { evidenceApi, mediaKey, mediaKeys } from '../evidence/api';
import { person } from '../organisations/people-api';
import { hazardListView } from './filter';
import { HAZARD_LEVELS } from './model';
import { documentNumber } from './outside';
import { PLAN_PARTS } from './plan';
import { attemptFields, newHazard, reportFields } from './report';
import { hazard, hazardDetail } from './views';

const reason = requiredText(1000);
const instructions = text(1000).optional();

const seen = z.object({ version: z.number().int().optional() });

export const assignmentFields = z.object({
  assigneeId: id,
  deadline: day.optional(),
  /** Needed for a major hazard's deadline past the default. */
  reason: text(1000).optional(),
  note: instructions,
});

export const MOST_ASSIGNED_AT_ONCE = 200;

const candidateQuery = pageQuery.extend({
  /** Part of a name or of its pinyin, its pinyin initials, or part of a phone number or e-mail address. */
  q: text(100).optional(),
  /** Whoever was chosen last, who follows the caller. */
  lastId: id.optional(),
  /** Whose members come next. By default the hazard's, or the caller's own. */
  departmentId: id.optional(),
});
export type CandidateQuery = z.output<typeof candidateQuery>;

/** With the hazards that they have yet to rectify. */
const candidate = person.extend({ openHazards: z.number(), overdueHazards: z.number() });
export type Candidate = z.output<typeof candidate>;

interface MoveEndpoint<Name extends string, Body extends z.ZodType> extends Endpoint {
  method: 'POST';
  path: `/hazards/:id/${Name}`;
  access: 'member';
  body: Body;
  response: typeof hazard;
}

/** Any member may ask; the hazard's own rules then decide. */
function move<Name extends string, Body extends z.ZodType>(
  name: Name,
  summary: string,
  body: Body,
): MoveEndpoint<Name, Body> {
  const path = `/hazards/:id/${name}` as const;
  return { method: 'POST', path, summary, access: 'member', body, response: hazard };
}

export const hazardApi = {
  report: endpoint({
    method: 'POST',
    path: '/hazards',
    summary: 'Report a hazard',
    access: 'hazard.report',
    body: newHazard,
    response: hazard,
    creates: true,
  }),
  list: endpoint({
    method: 'GET',
    path: '/hazards',
    summary: 'List the hazards that the caller may see, newest first unless sorted',
    access: 'member',
    query: hazardListView.safeExtend(pageQuery.shape),
    response: pageOf(hazard),
  }),
  counts: endpoint({
    method: 'GET',
    path: '/hazards/counts',
    summary: 'Open hazards that the caller may see by state, and those waiting on them',
    access: 'member',
    response: z.object({
      reported: z.number(),
      assigned: z.number(),
      rectifying: z.number(),
      awaiting_acceptance: z.number(),
      open: z.number(),
      major: z.number(),
      overdue: z.number(),
      waiting: z.number(),
    }),
  }),
  get: endpoint({
    method: 'GET',
    path: '/hazards/:id',
    summary: 'One hazard with its evidence, attempts and timeline',
    access: 'member',
    response: hazardDetail,
  }),
  assignees: endpoint({
    method: 'GET',
    path: '/hazards/:id/assignees',
    summary: 'The people to choose from, for anyone who manages this hazard',
    access: 'member',
    query: candidateQuery,
    response: pageOf(candidate),
  }),
  candidates: endpoint({
    method: 'GET',
    path: '/assignees',
    summary: 'The people to choose from, likeliest first, with their open hazards',
    access: 'people.read',
    query: candidateQuery,
    response: pageOf(candidate),
  }),
  assignMany: endpoint({
    method: 'POST',
    path: '/hazards/assignments',
    summary:
      'Assign many hazards to one person, who gets one message. Lists those that were refused',
    access: 'hazard.manage',
    body: assignmentFields.extend({
      hazards: z.array(seen.extend({ id })).min(1).max(MOST_ASSIGNED_AT_ONCE),
    }),
    response: z.object({
      assigned: z.array(hazard),
      /** The number is null for a hazard that the caller may not see. */
      failed: z.array(
        z.object({ id, number: z.string().nullable(), code: z.string(), message: z.string() }),
      ),
    }),
  }),
  file: endpoint({
    method: 'GET',
    path: '/hazards/:id/media/:evidenceId',
    summary: 'A photo, video or signature of this hazard',
    access: 'member',
    query: z.object({ size: z.enum(['thumbnail', 'full', 'original']).default('full') }),
    produces: 'application/octet-stream',
  }),
  sendEvidence: endpoint({
    method: 'POST',
    path: '/hazards/:id/evidence',
    summary: "Upload a file that the caller's report promised. Safe to repeat",
    access: 'hazard.report',
    upload: evidenceApi.upload.upload,
    response: z.object({ id, evidencePending: z.number() }),
    creates: true,
    unaudited: 'The handler streams the file, and then commits its event itself',
  }),
  assign: move(
    'assign',
    'Name the rectifier, and optionally change the deadline',
    seen.extend(assignmentFields.shape),
  ),
  start: move('start', 'The assignee has opened it. Safe to repeat', seen),
  rectify: move(
    'rectifications',
    'Submit a rectification for acceptance',
    seen.extend({ ...attemptFields.shape, id: id.optional(), media: mediaKeys }),
  ),
  reject: move('reject', 'Send it back to the rectifier', seen.extend({ reason })),
  accept: move(
    'accept',
    'Sign off the rectification and close the hazard',
    seen.extend({ signatureKey: mediaKey, opinion: text(1000).optional() }),
  ),
  reassign: move(
    'reassign',
    'Name another rectifier. A note replaces the instructions, which otherwise stay',
    seen.extend({ assigneeId: id, reason, note: instructions }),
  ),
  extend: move('extend', 'Move the deadline later', seen.extend({ deadline: day, reason })),
  regrade: move(
    'regrade',
    'Change the level',
    seen.extend({ level: z.enum(HAZARD_LEVELS), reason }),
  ),
  dismiss: move(
    'dismiss',
    'End it as a false report or, with duplicateOfId, as the duplicate of an open hazard',
    seen.extend({ reason, duplicateOfId: id.nullish() }),
  ),
  plan: move(
    'plan',
    "Record the cause, the measures and a major hazard's plan. Parts left out stay as they are",
    seen.extend({ plan: z.partialRecord(z.enum(PLAN_PARTS), text(2000)) }),
  ),
  correct: move(
    'correct',
    'Correct how it was filed. Parts left out stay, but the department follows a new area',
    seen.extend({
      title: reportFields.shape.title.optional(),
      category: reportFields.shape.category.optional(),
      areaId: reportFields.shape.areaId,
      area: reportFields.shape.area,
      departmentId: id.nullish(),
      documentNumber: documentNumber.optional(),
      reason,
    }),
  ),
  comment: move('comments', 'Add a comment to its timeline', z.object({ text: reason })),
  nudge: move('nudge', 'Press the assignee', seen.extend({ note: text(200).optional() })),
  ask_time: move(
    'ask-time',
    'The assignee asks for a later deadline. Extending grants it',
    seen.extend({ deadline: day, reason }),
  ),
  refuse_time: move('refuse-time', 'Refuse the request for more time', seen.extend({ reason })),
  disclose: move(
    'disclose',
    "Record a major hazard's clause, and when the regulator and the workers' congress were told",
    seen.extend({
      clause: text(500).optional(),
      regulatorToldOn: day.nullish(),
      congressToldOn: day.nullish(),
    }),
  ),
  recheck: move(
    'recheck',
    'Confirm that the fix of a closed major hazard has held',
    seen.extend({ note: text(1000).default(''), media: mediaKeys }),
  ),
  reportRecurrence: endpoint({
    method: 'POST',
    path: '/hazards/:id/recurrence',
    summary: 'Report that a closed hazard has come back, which fails its re-check',
    access: 'hazard.report',
    body: newHazard,
    response: hazard,
    creates: true,
  }),
};
