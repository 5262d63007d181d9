import { HOUR, toIso } from '../common/time';
import type { Timetable } from '../shifts/roster';
import { answerableDuties } from './holders';
import { taskIdOf } from './model';
import type { Period } from './periods';
import type { Task, TaskTemplate } from './views';

/** A template's round for one period, as it begins: a copy that later edits leave alone. */
export function roundOf(template: TaskTemplate, period: Period, timetable: Timetable): Task {
  const times = { opensAt: toIso(period.opensAt), dueAt: toIso(period.dueAt) };
  const onDuty =
    template.assignTo === 'duty'
      ? answerableDuties({ ...template, ...times }, timetable)[0]?.crew
      : undefined;
  return {
    id: taskIdOf(template.id, period.key),
    templateId: template.id,
    templateVersion: template.version,
    title: template.title,
    departmentId: template.departmentId,
    departmentName: template.departmentName,
    areaId: template.areaId,
    area: template.area,
    checkPoints: template.checkPoints,
    equipmentType: template.equipmentType ?? null,
    items: template.items,
    points: template.points ?? null,
    checklistId: template.checklistId ?? null,
    checklistVersion: template.checklistVersion ?? null,
    assignTo: template.assignTo,
    assigneeId: template.assigneeId,
    assigneeName: template.assigneeName,
    crewId: onDuty?.id ?? template.crewId,
    crewName: onDuty?.name ?? template.crewName,
    crewIds: template.crewIds,
    recurrence: template.recurrence,
    requires: template.requires,
    periodStart: period.periodStart,
    periodEnd: period.periodEnd,
    ...times,
    overdueAt: toIso(period.dueAt + template.graceHours * HOUR),
    state: 'pending',
    late: false,
    missedById: null,
    missedByName: null,
    completedAt: null,
    results: [],
    run: null,
    waiver: null,
    countersignDueAt: null,
    countersignature: null,
    teamId: null,
  };
}
