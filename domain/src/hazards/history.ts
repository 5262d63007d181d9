import type { AuditEvent } from '../audit/api';
import { type Day, dayOf } from '../common/time';
import {
  deadlineAtAssignment,
  deadlineAtUpgrade,
  defaultDeadline as byRules,
  type HazardLevel,
} from './model';
import type { HazardDetail } from './views';

interface Terms {
  level: HazardLevel;
  deadline: Day;
}

const changedBy = ({ detail }: AuditEvent): Partial<Terms> => detail.after ?? {};

/** What became of a hazard's deadline, from its events, oldest first. */
export function deadlineHistory(
  timeline: readonly AuditEvent[],
  current: Terms,
  timeZone: string,
): Pick<HazardDetail, 'defaultDeadline' | 'missedDeadlines'> {
  const report = timeline.find(({ action }) => action === 'report');
  let terms: Terms = { ...current, ...report?.detail };
  let defaultDeadline = terms.deadline;
  const missedDeadlines: Day[] = [];
  for (const event of timeline) {
    const today = dayOf(Date.parse(event.at), timeZone);
    const next = { ...terms, ...changedBy(event) };
    if (event.action === 'assign') defaultDeadline = deadlineAtAssignment(terms, today);
    if (event.action === 'regrade' && next.level === 'major') {
      defaultDeadline = deadlineAtUpgrade(defaultDeadline, today);
    } else if (event.action === 'regrade' && next.deadline !== terms.deadline) {
      defaultDeadline = next.deadline;
    }
    if (terms.deadline < today && next.deadline !== terms.deadline) {
      missedDeadlines.push(terms.deadline);
    }
    terms = next;
  }
  return { defaultDeadline, missedDeadlines };
}

/** The deadlines to show beside the current one. Each is null when it would add nothing. */
export function otherDeadlines({
  deadline,
  defaultDeadline,
  originalDeadline,
  missedDeadlines,
}: HazardDetail): Record<
  'defaultDeadline' | 'originalDeadline' | 'missedDeadlines',
  string | null
> {
  const shown = [deadline, defaultDeadline, ...missedDeadlines];
  return {
    defaultDeadline: defaultDeadline === deadline ? null : defaultDeadline,
    originalDeadline: shown.includes(originalDeadline) ? null : originalDeadline,
    missedDeadlines: missedDeadlines.join(', ') || null,
  };
}

interface Extension {
  userId: string | null;
  defaultDeadline: Day;
}

/** Whoever registers a finding from outside types its deadline, and so gives it that time. */
export function extendedByOrder(
  timeline: readonly AuditEvent[],
  deadline: Day,
  timeZone: string,
): Extension | null {
  const report = timeline.find(({ action }) => action === 'report');
  if (!report?.detail.orderedDeadline) return null;
  const { level, deadline: ordered } = report.detail as unknown as Terms;
  const defaultDeadline = byRules(level, dayOf(Date.parse(report.at), timeZone));
  const isByOrder = defaultDeadline < deadline && deadline <= ordered;
  return isByOrder ? { userId: report.actorId, defaultDeadline } : null;
}

/** Who put the deadline past its default. Null unless it stands there. */
export function extendedBy(
  timeline: readonly AuditEvent[],
  current: Terms,
  timeZone: string,
): Extension | null {
  const { defaultDeadline } = deadlineHistory(timeline, current, timeZone);
  // A regrade never takes the deadline past its default.
  const granting = deadlineChanges(timeline).findLast(({ action }) => action !== 'regrade');
  if (!granting || current.deadline <= defaultDeadline) {
    return extendedByOrder(timeline, current.deadline, timeZone);
  }
  return { userId: granting.actorId, defaultDeadline };
}

export function deadlineChanges(timeline: readonly AuditEvent[]): AuditEvent[] {
  return timeline.filter((event) => changedBy(event).deadline);
}

export function assignments(timeline: readonly AuditEvent[]): AuditEvent[] {
  return timeline.filter(({ action }) => action === 'assign' || action === 'reassign');
}

/** The instructions in force. A reassignment that records none keeps the earlier ones. */
export function instructionsIn(timeline: readonly AuditEvent[]): HazardDetail['instructions'] {
  const writing = assignments(timeline).findLast(({ detail }) => detail.note !== undefined);
  if (!writing?.detail.note) return null;
  return { text: String(writing.detail.note), byName: writing.actorName, at: writing.at };
}

export function latestStep(timeline: readonly AuditEvent[], step: string): AuditEvent | undefined {
  return timeline.findLast(({ action }) => action === step);
}

/** For reading: files that arrived one after another are one step, at the time of the last. */
export function foldArrivals(timeline: readonly AuditEvent[]): AuditEvent[] {
  const steps: AuditEvent[] = [];
  for (const event of timeline) {
    if (event.action !== 'receive') {
      steps.push(event);
      continue;
    }
    const earlier = steps.at(-1)?.action === 'receive' ? steps.pop() : undefined;
    const filesReceived = Number(earlier?.detail.filesReceived ?? 0) + 1;
    steps.push({ ...event, detail: { ...event.detail, filesReceived } });
  }
  return steps;
}
