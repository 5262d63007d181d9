import { HOUR, toIso } from '../common/time';
import { taskIdOf } from './model';
import type { DuePeriod } from './schedule';
import type { Task, TaskTemplate } from './views';

/** A template's round for one period, as it begins: a copy that later edits leave alone. */
export function roundOf(template: TaskTemplate, period: DuePeriod): Task {
  return {
    id: taskIdOf(template.id, period.periodStart),
    templateId: template.id,
    templateVersion: template.version,
    title: template.title,
    departmentId: template.departmentId,
    departmentName: template.departmentName,
    areaId: template.areaId,
    area: template.area,
    checkPoints: template.checkPoints,
    points: template.points ?? null,
    checklistId: template.checklistId ?? null,
    checklistVersion: template.checklistVersion ?? null,
    assigneeId: template.assigneeId,
    assigneeName: template.assigneeName,
    recurrence: template.recurrence,
    periodStart: period.periodStart,
    periodEnd: period.periodEnd,
    dueAt: toIso(period.dueAt),
    overdueAt: toIso(period.dueAt + template.graceHours * HOUR),
    state: 'pending',
    late: false,
    missedById: null,
    missedByName: null,
    completedAt: null,
    results: [],
    run: null,
  };
}
