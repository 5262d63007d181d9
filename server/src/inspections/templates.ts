import { randomUUID } from 'node:crypto';

import type { ActionOn } from '@safety/domain/audit/catalogue';
import type { BodyOf } from '@safety/domain/common/endpoint';
import { type Day, dayOf } from '@safety/domain/common/time';
import { checkVersion } from '@safety/domain/common/version';
import type { templateApi, TemplateContent, TemplateFields } from '@safety/domain/inspections/api';
import { partsOfTaskId } from '@safety/domain/inspections/model';
import { type IssuedPeriod, openingPeriod } from '@safety/domain/inspections/schedule';
import { MONTHS_IN, WITHIN_A_DAY } from '@safety/domain/inspections/schedule-fields';
import type { TaskTemplate } from '@safety/domain/inspections/views';
import type { Directory } from '@safety/domain/organisations/directory';
import { timetableOf } from '@safety/domain/shifts/duty';

import { changesBetween } from '../audit/changes';
import { guardAssignee } from '../organisations/assignee-guards';
import { toJson } from '../platform/db/json';
import type { Database } from '../platform/db/tables';
import { insert, type Outcome, type Write } from '../platform/db/writes';
import { emit } from '../platform/events';
import type { Author, Caller } from '../platform/http/caller';
import { advanceTemplate, roundsOwed } from './issue';
import { loadTemplate } from './queries';
import { checkTemplate, withoutUnused } from './template-checks';
import { contentOf, guardChecklist } from './template-content';
import { audiencesOf, fieldsOf, type TaskRow, type TemplateRow, templateView } from './views';
import { waiveOutstanding } from './waivers';

type IssuedRow = Omit<IssuedPeriod, 'key'> & { id: string };
type Action = ActionOn<'task_template'>;

/** Only the fields that its recurrence reads. */
function describeSchedule({ roster }: Directory, schedule: TaskTemplate): Record<string, unknown> {
  const { recurrence, fromTime, untilTime, shiftIds } = schedule;
  const months = MONTHS_IN[recurrence] ?? 0;
  const when = <T>(isRead: boolean, value: T): T | null => (isRead ? value : null);
  const shifts = roster.shifts.filter(({ id }) => shiftIds.includes(id)).map(({ name }) => name);
  return {
    recurrence,
    everyHours: when(recurrence === 'hourly', schedule.everyHours),
    dailyHours: when(recurrence === 'hourly' && fromTime !== untilTime, `${fromTime}–${untilTime}`),
    shifts: when(shifts.length > 0, shifts),
    weekdays: when(recurrence === 'weekdays', schedule.weekdays),
    dueWeekday: when(recurrence === 'weekly', schedule.dueWeekday),
    dueMonth: when(months > 1, Math.min(schedule.dueMonth, months)),
    dueDayOfMonth: when(months > 0, schedule.dueDayOfMonth),
    startDate: when(recurrence === 'once', schedule.startDate),
    dueDate: when(recurrence === 'once', schedule.dueDate),
    dueTime: when(!WITHIN_A_DAY.includes(recurrence), schedule.dueTime),
    workingDaysOnly: schedule.workingDaysOnly || null,
    windowMinutes: schedule.windowMinutes,
    remindMinutes: schedule.remindMinutes,
    graceHours: schedule.graceHours,
  };
}

function describe(directory: Directory, template: TaskTemplate): Record<string, unknown> {
  const { area, checkPoints, assignTo, active, archived } = template;
  return {
    name: template.title,
    equipmentType: template.equipmentType ?? undefined,
    department: template.departmentName,
    area,
    assignTo: assignTo === 'person' ? null : assignTo,
    assignee: template.assigneeName,
    crew: template.crewName,
    ...describeSchedule(directory, template),
    requires: template.requires?.length ? template.requires : null,
    checklist: template.checklistTitle ?? null,
    checklistVersion: template.checklistVersion ?? null,
    checkPoints: template.checklistId ? null : checkPoints,
    active,
    archived: archived || null,
  };
}

export function newTemplateRow(caller: Caller, fields: TemplateFields): TemplateRow {
  return {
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
  const described = describe(directory, after);
  const changes = before ? changesBetween(describe(directory, before), described) : described;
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
      seenBy: audiencesOf(
        [assigneeId, was?.assigneeId ?? null],
        [...after.crewIds, ...(before?.crewIds ?? [])],
      ),
    }),
  ];
}

function isRunning(row: TemplateRow): boolean {
  return fieldsOf(row).active && row.archivedAt === null;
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
  const running = isRunning(row);
  const first = running ? openingPeriod(fields, issued, now, timetableOf(directory)) : null;
  const { rounds, nextPeriod } = roundsOwed(directory, { ...row, nextPeriod: first }, now);
  const is = { ...row, nextPeriod, checklistId: fields.checklistId ?? null };
  const isRestored = row.archivedAt === null && was?.archivedAt !== null;
  const resumes = running && was !== null && !isRunning(was);
  const isNewWork = row.assigneeId !== was?.assigneeId || isRestored || resumes;
  return {
    writes: [
      ...(isNewWork && row.assigneeId ? [guardAssignee(caller, row.assigneeId)] : []),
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
  const content = await contentOf(db, caller.orgId, body);
  const { writes, answer } = templateOf(caller, { ...body, ...content });
  return { writes: [...guardChecklist(content), ...writes], answer };
}

/** A new template whose checklist has been read already. */
export function templateOf(caller: Caller, given: TemplateFields): Outcome<TaskTemplate> {
  const fields = withoutUnused(given);
  checkTemplate(caller, fields);
  return save(caller, null, newTemplateRow(caller, fields), { issued: [], unstored: [] });
}

/** A template's latest round and those whose period has not ended, oldest first. */
async function recentRounds(db: Database, templateId: string, today: Day): Promise<IssuedRow[]> {
  const rounds = db.selectFrom('tasks').where('templateId', '=', templateId);
  return rounds
    .select(['id', 'recurrence', 'periodStart', 'periodEnd', 'dueAt'])
    .where((eb) =>
      eb('periodEnd', '>=', today).or('id', '=', rounds.select(eb.fn.max('id').as('id'))),
    )
    .orderBy('id')
    .execute();
}

/** `revised` is its checklist's new version, which is saved in the same transaction. */
export async function editTemplate(
  db: Database,
  caller: Caller,
  id: string,
  { version, archived, waiveReason, ...edits }: BodyOf<typeof templateApi.update>,
  revised?: TemplateContent,
): Promise<Outcome<TaskTemplate>> {
  const { orgId, directory, now } = caller;
  const was = await loadTemplate(db, orgId, id);
  checkVersion(version, was.version);
  const content = revised ?? (await contentOf(db, orgId, edits, fieldsOf(was)));
  // Naming a person is enough to give them a crew's template.
  const assignTo = edits.assignTo ?? (edits.assigneeId ? 'person' : fieldsOf(was).assignTo);
  const fields = withoutUnused({ ...fieldsOf(was), ...edits, ...content, assignTo });
  const row = {
    ...was,
    assigneeId: fields.assigneeId,
    definition: toJson(fields),
    archivedAt: archived === false ? null : (was.archivedAt ?? (archived ? now : null)),
    version: was.version + 1,
  };
  // Periods that began before this edit belong to the old version, even if no sweep has seen them.
  const unstored = roundsOwed(directory, was, now).rounds;
  const waived =
    waiveReason && !isRunning(row)
      ? await waiveOutstanding(db, caller, id, unstored, waiveReason)
      : [];
  if (row.definition === toJson(fieldsOf(was)) && row.archivedAt === was.archivedAt) {
    return { writes: waived, answer: templateView(directory, was) };
  }
  const resumes = isRunning(row) && !isRunning(was);
  checkTemplate(caller, fields, resumes ? undefined : fieldsOf(was));
  const stored = await recentRounds(db, id, dayOf(now, directory.organisation.timeZone));
  const issued = [...stored, ...unstored].map((round) => ({
    ...round,
    key: partsOfTaskId(round.id).key,
  }));
  const { writes, answer } = save(caller, was, row, { issued, unstored });
  const guards = content.checklistId === was.checklistId ? [] : guardChecklist(content);
  return { writes: [...guards, ...writes, ...waived], answer };
}
