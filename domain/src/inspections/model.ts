import type { Bilingual } from '../common/language';
import { describeKey, type PeriodKey } from './periods';

export const TASK_STATES = ['pending', 'overdue', 'done', 'waived'] as const;
export type TaskState = (typeof TASK_STATES)[number];

export const TASK_STATE_NAMES: Record<TaskState, Bilingual> = {
  pending: { zh: '待巡检', en: 'Pending' },
  overdue: { zh: '已逾期', en: 'Overdue' },
  done: { zh: '已完成', en: 'Done' },
  waived: { zh: '已免检', en: 'Waived' },
};

/** The same on the server and on a phone that works the round out for itself, offline. */
export function taskIdOf(templateId: string, key: PeriodKey): string {
  return `${templateId}_${key}`;
}

export function partsOfTaskId(id: string): { templateId: string; key: PeriodKey } {
  const [templateId = '', key = ''] = id.split(/_(?=[^_]*$)/);
  return { templateId, key };
}

/** Tells a round from its template's others: `Fire patrol 2027-01-06 08:00`. */
export function roundName({ id, title }: { id: string; title: string }): string {
  return `${title} ${describeKey(partsOfTaskId(id).key)}`;
}

/** Neither done nor waived. */
export function isOutstanding({ state }: { state: TaskState }): boolean {
  return state === 'pending' || state === 'overdue';
}

export function opensLater({ opensAt }: { opensAt: string }, now: number): boolean {
  return Date.parse(opensAt) > now;
}

/** Of a round that is outstanding. */
export function stateAt(overdueAt: number, now: number): TaskState {
  return now >= overdueAt ? 'overdue' : 'pending';
}
