import { upgradeResults } from '@safety/domain/checklists/marks';
import { toIso } from '@safety/domain/common/time';
import type { TemplateFields } from '@safety/domain/inspections/api';
import { stateAt } from '@safety/domain/inspections/model';
import { roundOf } from '@safety/domain/inspections/round';
import type { DuePeriod } from '@safety/domain/inspections/schedule';
import type { Task, TaskTemplate } from '@safety/domain/inspections/views';
import { departmentName, type Directory, memberName } from '@safety/domain/organisations/directory';

import { REVIEW_SOON } from '../obligations/kind';
import { fromJson, toJson } from '../platform/db/json';
import type { Row } from '../platform/db/tables';
import type { Audited } from '../platform/events';

export type TemplateRow = Row<'taskTemplates'>;
export type TaskRow = Row<'tasks'>;

export function fieldsOf({ definition }: Pick<TemplateRow, 'definition'>): TemplateFields {
  return fromJson(definition);
}

export function templateView(directory: Directory, row: TemplateRow): TaskTemplate {
  const fields = fieldsOf(row);
  return {
    id: row.id,
    ...fields,
    area: directory.areas.get(fields.areaId ?? '')?.name ?? fields.area,
    departmentName: departmentName(directory, fields.departmentId),
    assigneeName: memberName(directory, fields.assigneeId),
    archived: row.archivedAt !== null,
    nextPeriod: row.nextPeriod,
    version: row.version,
  };
}

export function newTaskRow(orgId: string, template: TaskTemplate, period: DuePeriod): TaskRow {
  const {
    departmentName: _,
    assigneeName: __,
    missedByName: ___,
    late: ____,
    ...round
  } = roundOf(template, period);
  return {
    ...round,
    orgId,
    checkPoints: toJson(round.checkPoints),
    points: round.points ? toJson(round.points) : null,
    checklistId: round.checklistId ?? null,
    checklistVersion: round.checklistVersion ?? null,
    formerAssigneeIds: toJson([]),
    dueAt: period.dueAt,
    overdueAt: Date.parse(round.overdueAt),
    reviewAt: REVIEW_SOON,
    completedAt: null,
    completedById: null,
    results: toJson([]),
    run: null,
  };
}

/** Who held the round when it fell overdue. Null unless it is overdue or was done late. */
export function missedBy(row: TaskRow, now: number): string | null {
  return (row.completedAt ?? now) >= row.overdueAt ? (row.missedById ?? row.assigneeId) : null;
}

export function taskView(directory: Directory, row: TaskRow, now: number): Task {
  const {
    orgId: _,
    completedById: __,
    formerAssigneeIds: ___,
    reviewAt: ____,
    completedAt,
    overdueAt,
    ...copied
  } = row;
  const missedById = missedBy(row, now);
  return {
    ...copied,
    departmentName: departmentName(directory, row.departmentId),
    assigneeName: memberName(directory, row.assigneeId),
    missedById,
    missedByName: memberName(directory, missedById),
    checkPoints: fromJson(row.checkPoints),
    points: fromJson(row.points),
    dueAt: toIso(row.dueAt),
    overdueAt: toIso(overdueAt),
    state: stateAt({ done: completedAt !== null, overdueAt }, now),
    late: completedAt !== null && completedAt >= overdueAt,
    completedAt: toIso(completedAt),
    results: upgradeResults(fromJson(row.results)),
    run: fromJson(row.run),
  };
}

/** What every audit event about a round says it is about. */
export function aboutTask(task: TaskRow): Omit<Audited, 'author'> {
  const { id, title, periodStart, departmentId, areaId, assigneeId, missedById } = task;
  const seenBy = [assigneeId, missedById ?? assigneeId].map((userId) => `user:${userId}` as const);
  return { entityId: id, subject: `${title} ${periodStart}`, departmentId, areaId, seenBy };
}
