import { randomUUID } from 'node:crypto';

import type { ActionOn } from '@safety/domain/audit/catalogue';
import type { BodyOf } from '@safety/domain/common/endpoint';
import { dayOf, shiftDay } from '@safety/domain/common/time';
import { checkVersion } from '@safety/domain/common/version';
import type { templateApi, TemplateContent, TemplateFields } from '@safety/domain/inspections/api';
import { placeNeeded } from '@safety/domain/inspections/refusals';
import { type IssuedPeriod, openingPeriod } from '@safety/domain/inspections/schedule';
import type { TaskTemplate } from '@safety/domain/inspections/views';
import type { Directory } from '@safety/domain/organisations/directory';

import { changesBetween } from '../audit/changes';
import { guardAssignee } from '../organisations/assignee-guards';
import { chosen } from '../organisations/choices';
import { toJson } from '../platform/db/json';
import type { Database } from '../platform/db/tables';
import { insert, type Outcome, type Write } from '../platform/db/writes';
import { emit } from '../platform/events';
import type { Author, Caller } from '../platform/http/caller';
import { advanceTemplate, roundsOwed } from './issue';
import { loadTemplate } from './queries';
import { contentOf } from './template-content';
import { fieldsOf, type TaskRow, type TemplateRow, templateView } from './views';

type Action = ActionOn<'task_template'>;

/** Only what is new is checked, so a template whose area has gone can still be paused. */
function checkChoices(caller: Caller, fields: TemplateFields, was?: TemplateFields): void {
  const { departments, areas } = caller.directory;
  const { departmentId, areaId } = fields;
  if (departmentId !== was?.departmentId) chosen(departments, departmentId, 'departmentId');
  if (areaId && areaId !== was?.areaId) chosen(areas, areaId, 'areaId');
  if (!areaId && !fields.area) throw placeNeeded();
}

function describe(template: TaskTemplate): Record<string, unknown> {
  const { area, checkPoints, recurrence, dueTime, graceHours, active, archived } = template;
  return {
    name: template.title,
    department: template.departmentName,
    area,
    assignee: template.assigneeName,
    recurrence,
    dueWeekday: recurrence === 'weekly' ? template.dueWeekday : null,
    dueDayOfMonth: recurrence === 'monthly' ? template.dueDayOfMonth : null,
    dueTime,
    graceHours,
    checklist: template.checklistTitle ?? null,
    checklistVersion: template.checklistVersion ?? null,
    checkPoints: template.checklistId ? null : checkPoints,
    active,
    archived: archived || null,
  };
}

function actionOf(was: TaskTemplate | null, is: TaskTemplate): Action {
  if (!was) return 'create';
  if (is.archived && !was.archived) return 'archive';
  if (is.active !== was.active) return is.active ? 'resume' : 'pause';
  return 'update';
}

/** A template's new state, the copy of it that is kept for offline phones, and its audit event. */
export function versionWrites(
  directory: Directory,
  author: Author,
  was: TemplateRow | null,
  is: TemplateRow,
  firstPeriod = is.nextPeriod,
): Write[] {
  const { id, version, assigneeId, definition } = is;
  const [before, after] = [was && templateView(directory, was), templateView(directory, is)];
  const changes = before ? changesBetween(describe(before), describe(after)) : describe(after);
  return [
    was ? advanceTemplate(was, is) : insert('taskTemplates', is),
    insert('taskTemplateVersions', {
      templateId: id,
      version,
      assigneeId,
      definition,
      firstPeriod,
    }),
    emit(`task_template.${actionOf(before, after)}`, {
      author,
      entityId: id,
      subject: after.title,
      departmentId: after.departmentId,
      areaId: after.areaId,
      detail: { ...changes, assigneeId, version },
      seenBy: [`user:${assigneeId}`, `user:${was?.assigneeId ?? assigneeId}`],
    }),
  ];
}

/** `unstored` are rounds that the old version still owed, and `issued` all of the recent ones. */
function save(
  caller: Caller,
  was: TemplateRow | null,
  row: TemplateRow,
  { issued, unstored }: { issued: IssuedPeriod[]; unstored: TaskRow[] },
): Outcome<TaskTemplate> {
  const { directory, now } = caller;
  const fields = fieldsOf(row);
  const running = fields.active && row.archivedAt === null;
  const first = running
    ? openingPeriod(fields, issued, now, directory.organisation.timeZone)
    : null;
  const { rounds, nextPeriod } = roundsOwed(directory, { ...row, nextPeriod: first }, now);
  const is = { ...row, nextPeriod, checklistId: fields.checklistId ?? null };
  const isRestored = row.archivedAt === null && was?.archivedAt !== null;
  const resumes = running && was?.nextPeriod === null;
  const isNewWork = row.assigneeId !== was?.assigneeId || isRestored || resumes;
  return {
    writes: [
      ...(isNewWork ? [guardAssignee(caller, row.assigneeId)] : []),
      ...versionWrites(directory, caller, was, is, first),
      ...[...unstored, ...rounds].map((round) => insert('tasks', round)),
    ],
    answer: templateView(directory, is),
  };
}

export async function createTemplate(
  db: Database,
  caller: Caller,
  body: TemplateFields,
): Promise<Outcome<TaskTemplate>> {
  const fields = { ...body, ...(await contentOf(db, caller.orgId, body)) };
  checkChoices(caller, fields);
  const row = {
    id: randomUUID(),
    orgId: caller.orgId,
    assigneeId: fields.assigneeId,
    definition: toJson(fields),
    checklistId: null,
    nextPeriod: null,
    createdAt: caller.now,
    archivedAt: null,
    version: 1,
  };
  return save(caller, null, row, { issued: [], unstored: [] });
}

/** `revised` is its checklist's new version, which is saved in the same transaction. */
export async function editTemplate(
  db: Database,
  caller: Caller,
  id: string,
  { version, archived, ...edits }: BodyOf<typeof templateApi.update>,
  revised?: TemplateContent,
): Promise<Outcome<TaskTemplate>> {
  const { orgId, directory, now } = caller;
  const was = await loadTemplate(db, orgId, id);
  checkVersion(version, was.version);
  const content = revised ?? (await contentOf(db, orgId, edits, fieldsOf(was)));
  const fields = { ...fieldsOf(was), ...edits, ...content };
  const row = {
    ...was,
    assigneeId: fields.assigneeId,
    definition: toJson(fields),
    archivedAt: archived === false ? null : (was.archivedAt ?? (archived ? now : null)),
    version: was.version + 1,
  };
  if (row.definition === was.definition && row.archivedAt === was.archivedAt) {
    return { writes: [], answer: templateView(directory, was) };
  }
  const resumes = was.nextPeriod === null && fields.active && row.archivedAt === null;
  checkChoices(caller, fields, resumes ? undefined : fieldsOf(was));
  const stored = await db
    .selectFrom('tasks')
    .select(['recurrence', 'periodStart', 'periodEnd'])
    .where('templateId', '=', id)
    .where('periodStart', '>=', shiftDay(dayOf(now, directory.organisation.timeZone), -62))
    .orderBy('periodStart')
    .execute();
  // Periods that began before this edit belong to the old version, even if no sweep has seen them.
  const unstored = roundsOwed(directory, was, now).rounds;
  return save(caller, was, row, { issued: [...stored, ...unstored], unstored });
}
