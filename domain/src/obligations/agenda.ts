import type { AlertEvent } from '../alerts/routing';
import type { Directory } from '../organisations/directory';
import { escalationStepsOf, nextEscalation, policyOf } from './escalation';
import type { Obligation } from './model';

/** One person's alert about an obligation. */
export interface PastNotice {
  userId: string;
  event: AlertEvent;
  createdAt: number;
  openedAt: number | null;
  /** A gateway took it, by SMS or WeChat, and has not reported it lost. */
  texted: boolean;
}

/** An alert that will be owed at `at`, unless somebody acts first. */
export interface PlannedAlert {
  at: number;
  event: AlertEvent;
  /** Empty when the event's routing alone says who is told. */
  userIds: string[];
  /** The level that it then stands at, when it is the chain that is told. */
  escalationLevel?: number;
  /** The kind records on its own row that this was done, so past alerts are not consulted. */
  recordedByKind?: true;
}

export interface AgendaContext {
  directory: Directory;
  past: readonly PastNotice[];
  now: number;
}

type Escalating = Pick<Obligation, 'urgency' | 'escalation' | 'departmentId'>;

export function tellsTheChain(
  planned: PlannedAlert,
): planned is PlannedAlert & { escalationLevel: number } {
  return planned.escalationLevel !== undefined;
}

export function nextClimb(
  { urgency, escalation, departmentId }: Escalating,
  { directory, past, now }: AgendaContext,
): PlannedAlert[] {
  if (!escalation) return [];
  const steps = escalationStepsOf(directory, now, departmentId);
  const policy = policyOf(directory, urgency);
  const next = nextEscalation(escalation, steps, policy);
  if (!next) return [];
  // A notice that lies unopened in the app has told nobody.
  const hasHeard = (userId: string): boolean =>
    past.some((notice) => notice.userId === userId && (notice.texted || notice.openedAt !== null));
  const firstStep = escalation.level === 0 ? steps[0].userIds : [];
  const untold = firstStep.filter((userId) => policy.tellsFirstStep(hasHeard(userId)));
  return [
    {
      at: next.at,
      event: next.isReminder ? 'reminder' : 'escalated',
      userIds: [...new Set([...untold, ...next.chainStep.userIds])],
      escalationLevel: next.level,
    },
  ];
}

function wasSent({ at, event, userIds }: PlannedAlert, past: readonly PastNotice[]): boolean {
  return past.some(
    (notice) =>
      notice.event === event &&
      notice.createdAt >= at &&
      (userIds.length === 0 || userIds.includes(notice.userId)),
  );
}

/** The next climb and the kind's reminders that have not been sent, soonest first. */
export function agendaOf(
  obligation: Escalating,
  reminders: readonly PlannedAlert[],
  context: AgendaContext,
): PlannedAlert[] {
  const unsent = reminders.filter((each) => each.recordedByKind || !wasSent(each, context.past));
  return [...nextClimb(obligation, context), ...unsent].sort((a, b) => a.at - b.at);
}
