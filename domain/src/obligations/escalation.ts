import { DAY, HOUR, MINUTE } from '../common/time';
import { alertableMember, chainOf, type Directory, holdersOf } from '../organisations/directory';
import type { EscalationState, Urgency } from './model';

export const DEFAULT_AFTER_HOURS = 4;
export const DEFAULT_CRITICAL_MINUTES = 5;

/** One step of the chain as it stands now. */
interface EscalationStep {
  userIds: string[];
  afterHours: number;
}
type EscalationSteps = readonly [EscalationStep, ...EscalationStep[]];

/** The admins stand in for a missing chain, and for a step whose person has left or never joined. */
export function escalationStepsOf(
  directory: Directory,
  now: number,
  departmentId: string | null,
): EscalationSteps {
  const admins = (): string[] => holdersOf(directory, 'admin', now).map(({ userId }) => userId);
  const [first, ...rest] = chainOf(directory, departmentId).map(({ userId, afterHours }) => ({
    userIds: alertableMember(directory, userId, now) ? [userId] : admins(),
    afterHours,
  }));
  return [first ?? { userIds: admins(), afterHours: DEFAULT_AFTER_HOURS }, ...rest];
}

interface Policy {
  /** How long a step has before the next one is told. */
  waitAt(chainStep: EscalationStep): number;
  /** How often the last step is reminded. */
  remindEvery: number;
  /** Whether step 1 is told together with step 2, given whether an earlier alert reached them. */
  tellsFirstStep(hasHeard: boolean): boolean;
}

/** How work of each urgency climbs the chain. */
export function policyOf(
  { criticalMinutes }: Pick<Directory, 'criticalMinutes'>,
  urgency: Urgency,
): Policy {
  switch (urgency) {
    case 'critical':
      return {
        waitAt: () => criticalMinutes * MINUTE,
        remindEvery: 30 * MINUTE,
        // Step 1 was told at once.
        tellsFirstStep: () => false,
      };
    case 'warning':
      return { waitAt: () => HOUR, remindEvery: DAY, tellsFirstStep: () => true };
    case 'major':
    case 'normal':
      return {
        waitAt: ({ afterHours }) => afterHours * HOUR,
        remindEvery: DAY,
        tellsFirstStep: (hasHeard) => !hasHeard,
      };
  }
}

interface Escalation {
  at: number;
  /** The same as before for a reminder. */
  level: number;
  isReminder: boolean;
  chainStep: EscalationStep;
}

/** Level L is heard by step L+1, or by the last step of a shorter chain. */
function stepAt(steps: EscalationSteps, level: number): EscalationStep {
  return steps[Math.min(level, steps.length - 1)] ?? steps[0];
}

/** What happens next if nobody acts. Null when nothing will. */
export function nextEscalation(
  state: EscalationState,
  steps: EscalationSteps,
  policy: Policy,
): Escalation | null {
  const { level, escalatedAt, waitingSince, overdueFrom } = state;
  const isReminder = level >= Math.max(1, steps.length - 1);
  if (isReminder && state.withoutReminders) return null;
  const pause = isReminder ? policy.remindEvery : policy.waitAt(stepAt(steps, level));
  const times: number[] = [];
  if (waitingSince !== null) times.push((escalatedAt ?? waitingSince) + pause);
  if (overdueFrom !== null) {
    // A missed deadline raises the level at once, but hurries no reminder.
    const waits = escalatedAt !== null && (isReminder || escalatedAt >= overdueFrom);
    times.push(waits ? Math.max(escalatedAt + pause, overdueFrom) : overdueFrom);
  }
  if (times.length === 0) return null;
  const next = isReminder ? level : level + 1;
  return { at: Math.min(...times), level: next, isReminder, chainStep: stepAt(steps, next) };
}

/** How many hours after a report each step hears of a hazard that nobody assigns. */
export function hoursUntilAlerted(waits: readonly number[]): number[] {
  // Step 1 and step 2 are both told at level 1.
  return waits.map((_, step) => waits.slice(0, Math.max(1, step)).reduce((a, b) => a + b));
}
