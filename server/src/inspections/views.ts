import { upgradeResults } from '@safety/domain/checklists/marks';
import { MINUTE, toIso } from '@safety/domain/common/time';
import type { TemplateFields } from '@safety/domain/inspections/api';
import { itemsIn, itemsToWalk } from '@safety/domain/inspections/items';
import { isOutstanding, roundName, stateAt } from '@safety/domain/inspections/model';
import type { Period } from '@safety/domain/inspections/periods';
import { roundOf } from '@safety/domain/inspections/round';
import { nextRound } from '@safety/domain/inspections/schedule';
import { SCHEDULE_DEFAULTS } from '@safety/domain/inspections/schedule-fields';
import type { Task, TaskTemplate } from '@safety/domain/inspections/views';
import { departmentName, type Directory, memberName } from '@safety/domain/organisations/directory';
import { personOrCrewName, timetableOf } from '@safety/domain/shifts/duty';
import type { Timetable } from '@safety/domain/shifts/roster';

import { REVIEW_SOON } from '../obligations/kind';
import { fromJson, toJson } from '../platform/db/json';
import type { Row } from '../platform/db/tables';
import type { Audience, Audited } from '../platform/events';
import { answerableCrewId, crewIdsFor, heldView } from './holders';

export type TemplateRow = Row<'taskTemplates'>;
export type TaskRow = Row<'tasks'>;

export function fieldsOf({ definition }: Pick<TemplateRow, 'definition'>): TemplateFields {
  return { ...SCHEDULE_DEFAULTS, ...fromJson(definition) };
}

export function templateView(directory: Directory, row: TemplateRow): TaskTemplate {
  const fields = fieldsOf(row);
  const places = [
    directory.departments.get(fields.departmentId),
    directory.areas.get(fields.areaId ?? ''),
  ];
  const placeArchived = places.some((place) => place?.archived);
  const next = placeArchived ? null : row.nextPeriod;
  return {
    id: row.id,
    ...fields,
    area: directory.areas.get(fields.areaId ?? '')?.name ?? fields.area,
    departmentName: departmentName(directory, fields.departmentId),
    assigneeName: memberName(directory, fields.assigneeId),
    crewName: personOrCrewName(directory, fields.crewId),
    crewIds: crewIdsFor(directory, fields),
    items: itemsToWalk(directory, fields),
    archived: row.archivedAt !== null,
    placeArchived,
    nextRound: next && (nextRound(fields, next, timetableOf(directory))?.key ?? null),
    nextPeriod: row.nextPeriod,
    version: row.version,
  };
}

export function newTaskRow(
  orgId: string,
  template: TaskTemplate,
  period: Period,
  timetable: Timetable,
): TaskRow {
  const { opensAt, dueAt } = period;
  const { remindMinutes } = template;
  const {
    departmentName: _,
    assigneeName: __,
    missedByName: ___,
    late: ____,
    crewName: _crewName,
    crewIds: _crewIds,
    items: _items,
    ...round
  } = roundOf(template, period, timetable);
  return {
    ...round,
    orgId,
    checkPoints: toJson(round.checkPoints),
    points: round.points ? toJson(round.points) : null,
    checklistId: round.checklistId ?? null,
    checklistVersion: round.checklistVersion ?? null,
    equipmentType: round.equipmentType ?? null,
    formerAssigneeIds: toJson([]),
    opensAt,
    remindAt: remindMinutes && Math.max(opensAt, dueAt - remindMinutes * MINUTE),
    dueAt,
    overdueAt: Date.parse(round.overdueAt),
    reviewAt: REVIEW_SOON,
    completedAt: null,
    completedById: null,
    results: toJson([]),
    run: null,
    waivedAt: null,
    waiver: null,
    requires: round.requires?.length ? toJson(round.requires) : null,
    flaggedAt: null,
    countersignDueAt: null,
    countersignature: null,
  };
}

/** The person or crew that held the round when it fell overdue. Null unless it is overdue or was done late. */
export function missedBy(row: TaskRow, now: number): string | null {
  if (row.waivedAt !== null || (row.completedAt ?? now) < row.overdueAt) return null;
  return row.missedById ?? row.assigneeId ?? row.crewId;
}

export function taskView(directory: Directory, row: TaskRow, now: number): Task {
  const {
    orgId: _,
    completedById: __,
    formerAssigneeIds: ___,
    reviewAt: ____,
    remindAt: _remindAt,
    waivedAt: _waivedAt,
    flaggedAt: _flaggedAt,
    completedAt,
    overdueAt,
    ...copied
  } = row;
  const checkPoints = fromJson(row.checkPoints);
  const results = upgradeResults(fromJson(row.results));
  const crewId = answerableCrewId(directory, row);
  const missedById = missedBy({ ...row, crewId }, now);
  return {
    ...copied,
    ...heldView(directory, row),
    crewId,
    crewName: personOrCrewName(directory, crewId),
    departmentName: departmentName(directory, row.departmentId),
    assigneeName: memberName(directory, row.assigneeId),
    missedById,
    missedByName: personOrCrewName(directory, missedById),
    checkPoints,
    items: row.run ? itemsIn(results) : itemsToWalk(directory, { ...row, checkPoints }),
    points: fromJson(row.points),
    overdueAt: toIso(overdueAt),
    state: isOutstanding(row) ? stateAt(overdueAt, now) : row.state,
    late: completedAt !== null && completedAt >= overdueAt,
    completedAt: toIso(completedAt),
    results,
    run: fromJson(row.run),
    waiver: fromJson(row.waiver),
    requires: fromJson(row.requires) ?? undefined,
    countersignDueAt: toIso(row.countersignDueAt),
    countersignature: fromJson(row.countersignature),
  };
}

export function audiencesOf(userIds: (string | null)[], crewIds: (string | null)[]): Audience[] {
  return [
    ...userIds.flatMap((id): Audience[] => (id ? [`user:${id}`] : [])),
    ...crewIds.flatMap((id): Audience[] => (id ? [`crew:${id}`] : [])),
  ];
}

/** What every audit event about a round says it is about. */
export function aboutTask(task: TaskRow): Omit<Audited, 'author'> {
  const { id, departmentId, areaId, assigneeId, missedById, crewId } = task;
  const seenBy = audiencesOf([assigneeId, missedById], [crewId]);
  return { entityId: id, subject: roundName(task), departmentId, areaId, seenBy };
}
