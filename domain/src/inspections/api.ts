import { z } from 'zod';

import { marksFields } from '../checklists/marks';
import { MAX_POINTS } from '../checklists/point';
import { endpoint } from '../common/endpoint';
import { day, flag, id, instant, pageOf, pageQuery, requiredText, text } from '../common/fields';
import { isReversed, periodFilter, REVERSED_PERIOD } from '../common/period';
import { withMessage } from '../common/validation';
import { versionRead } from '../common/version';
import { equipmentFilter, equipmentType } from '../equipment/api';
import { evidence, mediaKey } from '../evidence/api';
import { hazardApi } from '../hazards/api';
import { newHazard } from '../hazards/report';
import { hazard, openHazard } from '../hazards/views';
import { sortBy } from '../lists/model';
import { departmentGroup } from '../organisations/department-groups';
import { TASK_STATES } from './model';
import { MAX_NOTE_LENGTH, proofs } from './proof';
import { RECURRENCES } from './schedule-fields';
import { SCHEDULE_DEFAULTS, scheduleFields, scheduleInput } from './schedule-fields';
import { agenda, task, type TaskTemplate, taskTemplate } from './views';

export const templateFields = z.object({
  title: requiredText(100),
  departmentId: id,
  areaId: id.nullable(),
  /** A place in words, when it is none of the listed areas. */
  area: text(100),
  /** Typed lines, unless `checklistId` names a checklist in the library. */
  checkPoints: z.array(requiredText(300)).max(MAX_POINTS),
  checklistId: id.nullish(),
  /** Repeats the points for each item of this type in the area, or else in the department. */
  equipmentType: equipmentType.nullish(),
  requires: proofs.optional(),
  ...scheduleFields.shape,
  active: z.boolean(),
});
export type TemplateContent = Pick<
  TaskTemplate,
  'checkPoints' | 'checklistId' | 'checklistVersion' | 'checklistTitle' | 'points'
>;
/** As it is stored: with a copy of the library checklist that it names. */
export type TemplateFields = z.output<typeof templateFields> & TemplateContent;

export const TEMPLATE_DEFAULTS = {
  ...SCHEDULE_DEFAULTS,
  areaId: null,
  area: '',
  requires: [],
  active: true,
};

/** Given with a pause or an archiving, it waives the template's unfinished rounds. */
export const waiveReason = text(200);

const { shape } = templateFields;
const newTemplate = templateFields.extend({
  areaId: shape.areaId.default(TEMPLATE_DEFAULTS.areaId),
  area: shape.area.default(TEMPLATE_DEFAULTS.area),
  checkPoints: shape.checkPoints.default([]),
  ...scheduleInput.shape,
  active: shape.active.default(TEMPLATE_DEFAULTS.active),
});

const newRun = z
  .object({
    id: id.optional(),
    /** The version of the template that was walked, if it may not be the round's own. */
    templateVersion: z.number().int().min(1).max(1e9).optional(),
    ...marksFields,
    startedAt: instant,
    finishedAt: instant,
    /** The phone's uncorrected clock at `finishedAt`. */
    deviceTime: instant.optional(),
    scannedAt: instant.nullish(),
    /** Stands in for a scan that is required, and flags the round. */
    noScanReason: text(MAX_NOTE_LENGTH).optional(),
    /** The last of `media` is the inspector's signature. */
    signed: z.boolean().optional(),
  })
  .refine(
    ({ startedAt, finishedAt }) => Date.parse(startedAt) <= Date.parse(finishedAt),
    withMessage({ zh: '不能早于开始时间', en: 'This cannot be before the start' }, ['finishedAt']),
  );
export type NewRun = z.output<typeof newRun>;

/** `from` and `to` are the first and last day that they are due on. */
export const taskFilter = periodFilter
  .safeExtend({
    state: z.enum(TASK_STATES).optional(),
    /** Only those walked after they fell overdue. */
    late: flag.optional(),
    /** Only those with a flag. */
    flagged: flag.optional(),
    /** Only those that await a countersignature. */
    toCountersign: flag.optional(),
    /** Includes the departments beneath it. */
    departmentId: id.optional(),
    group: departmentGroup.optional(),
    areaId: id.optional(),
    recurrence: z.enum(RECURRENCES).optional(),
    /** Words in its title or area. */
    q: text(100).optional(),
    templateId: id.optional(),
    /** The person or crew that walked it, missed it, or holds it while it is pending. */
    assigneeId: id.optional(),
    completedFrom: day.optional(),
    completedTo: day.optional(),
  })
  .refine(
    ({ completedFrom: from, completedTo: to }) => !isReversed({ from, to }),
    withMessage(REVERSED_PERIOD, ['completedTo']),
  );
export type TaskFilter = z.output<typeof taskFilter>;

export const taskListView = taskFilter.safeExtend({
  sort: sortBy([
    'due',
    'title',
    'state',
    'area',
    'department',
    'inspector',
    'missed',
    'completed',
    'recurrence',
  ]),
});
export type TaskListView = z.output<typeof taskListView>;

export const templateApi = {
  list: endpoint({
    method: 'GET',
    path: '/task-templates',
    summary: 'List inspection templates, newest first',
    access: 'template.manage',
    query: pageQuery.extend({ archived: flag.default(false) }),
    response: pageOf(taskTemplate),
  }),
  get: endpoint({
    method: 'GET',
    path: '/task-templates/:id',
    summary: 'One inspection template',
    access: 'template.manage',
    response: taskTemplate.extend({
      /** How many of its rounds are neither done nor waived. */
      outstanding: z.number(),
    }),
  }),
  create: endpoint({
    method: 'POST',
    path: '/task-templates',
    summary: "Create a template, and the current period's round unless its due time has passed",
    access: 'template.manage',
    body: newTemplate,
    response: taskTemplate,
    creates: true,
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/task-templates/:id',
    summary: 'Edit, pause or archive a template. Rounds that have begun stay as they are',
    access: 'template.manage',
    body: templateFields.extend({ archived: z.boolean(), waiveReason, ...versionRead }).partial(),
    response: taskTemplate,
  }),
  openHazards: endpoint({
    method: 'GET',
    path: '/task-templates/:id/open-hazards',
    summary: "The hazards that are open where a template's rounds go, for those who walk them",
    access: 'member',
    response: z.object({ items: z.array(openHazard) }),
  }),
};

export const taskApi = {
  agenda: endpoint({
    method: 'GET',
    path: '/tasks/agenda',
    summary: "The caller's overdue, current and just finished rounds",
    access: 'member',
    response: agenda,
  }),
  list: endpoint({
    method: 'GET',
    path: '/tasks',
    summary: 'List the rounds that the caller may see, latest due first',
    access: 'member',
    query: taskListView.safeExtend(pageQuery.shape),
    response: pageOf(task),
  }),
  get: endpoint({
    method: 'GET',
    path: '/tasks/:id',
    summary: 'One round, with its results once it is done',
    access: 'member',
    response: task.extend({
      /** False once it is done, or a newer round of its template has fallen overdue. */
      offered: z.boolean(),
      canCountersign: z.boolean(),
      /** The files that its results name. */
      evidence: z.array(evidence),
    }),
  }),
  file: endpoint({
    ...hazardApi.file,
    path: '/tasks/:id/media/:evidenceId',
    summary: 'A photo taken on this round',
  }),
  run: endpoint({
    method: 'POST',
    path: '/tasks/:id/run',
    summary:
      "Submit a walked round. Its id is the template's, an underscore, and the period's start",
    access: 'hazard.report',
    body: newRun,
    response: task,
  }),
  report: endpoint({
    method: 'POST',
    path: '/tasks/:id/hazards',
    summary: 'Report a hazard found on a round',
    access: 'hazard.report',
    body: newHazard,
    response: hazard,
    creates: true,
  }),
  reassign: endpoint({
    method: 'POST',
    path: '/tasks/:id/reassign',
    summary: 'Give one unfinished round to someone else',
    access: 'template.manage',
    body: z.object({ assigneeId: id }),
    response: task,
  }),
  countersign: endpoint({
    method: 'POST',
    path: '/tasks/:id/countersign',
    summary: "As a supervisor, countersign someone else's round that requires it or is flagged",
    access: 'member',
    body: z.object({ signatureKey: mediaKey, note: text(MAX_NOTE_LENGTH).default('') }),
    response: task,
  }),
  waive: endpoint({
    method: 'POST',
    path: '/tasks/:id/waive',
    summary: 'Waive one unfinished round, so that it counts as neither done nor missed',
    access: 'template.manage',
    body: z.object({ reason: requiredText(200) }),
    response: task,
  }),
};

export const labelApi = {
  equipment: endpoint({
    method: 'GET',
    path: '/equipment-labels',
    summary: 'An A4 sheet of QR labels: for the unscrapped equipment that matches, or for one item',
    access: 'template.manage',
    query: equipmentFilter.extend({ equipmentId: id.optional() }),
    produces: 'application/pdf',
  }),
  sheet: endpoint({
    method: 'GET',
    path: '/area-labels',
    summary:
      'An A4 sheet of QR labels: for every area in use, for a department and those beneath it, or for one area',
    access: 'template.manage',
    query: z.object({ departmentId: id.optional(), areaId: id.optional() }),
    produces: 'application/pdf',
  }),
};
