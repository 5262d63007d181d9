import { DAY, HOUR, MINUTE } from '../common/time';
import type { Severity } from '../devices/model';
import { alertableMember, type Directory, holdersOf } from '../organisations/directory';

export const DEFAULT_AFTER_HOURS = 4;
export const DEFAULT_CRITICAL_MINUTES = 5;

/** One step of the chain as it stands now. */
interface EscalationStep {
  userIds: string[];
  afterHours: number;
}
type EscalationSteps = readonly [EscalationStep, ...EscalationStep[]];

/** The admins stand in for a missing chain, and for a step whose person has left or never joined. */
export function escalationStepsOf(directory: Directory, now: number): EscalationSteps {
  const admins = (): string[] => holdersOf(directory, 'admin', now).map(({ userId }) => userId);
  const [first, ...rest] = directory.chain.map(({ userId, afterHours }) => ({
    userIds: alertableMember(directory, userId, now) ? [userId] : admins(),
    afterHours,
  }));
  return [first ?? { userIds: admins(), afterHours: DEFAULT_AFTER_HOURS }, ...rest];
}

/** A hazard of either level, or an alarm by its severity. */
type Urgency = 'hazard' | Severity;

interface Pace {
  /** How long a step has before the next one is told. */
  waitAt(chainStep: EscalationStep): number;
  /** How often the last step is reminded. */
  remindEvery: number;
}

/** How fast each kind of neglect climbs the chain. */
export function paceOf(
  { criticalMinutes }: Pick<Directory, 'criticalMinutes'>,
  urgency: Urgency,
): Pace {
  switch (urgency) {
    case 'critical':
      return { waitAt: () => criticalMinutes * MINUTE, remindEvery: 30 * MINUTE };
    case 'warning':
      return { waitAt: () => HOUR, remindEvery: DAY };
    case 'hazard':
      return { waitAt: ({ afterHours }) => afterHours * HOUR, remindEvery: DAY };
  }
}

/** How far something has climbed, and why it may climb further. */
interface Neglect {
  level: number;
  /** When the chain was last told. */
  escalatedAt: number | null;
  /** Since when nobody has taken it on: an unassigned hazard, an unacknowledged alarm. */
  waitingSince: number | null;
  /** The end of its deadline, while it is open. */
  overdueFrom: number | null;
}

export interface Escalation {
  at: number;
  /** The same as before for a reminder. */
  level: number;
  isReminder: boolean;
  chainStep: EscalationStep;
}

/** Level L is heard by step L+1, or by the last step of a shorter chain. */
function rungAt(ladder: EscalationSteps, level: number): EscalationStep {
  return ladder[Math.min(level, ladder.length - 1)] ?? ladder[0];
}

/** What happens next if nobody acts, for hazards and alarms alike. Null when nothing will. */
export function nextEscalation(
  neglect: Neglect,
  ladder: EscalationSteps,
  pace: Pace,
): Escalation | null {
  const { level, escalatedAt, waitingSince, overdueFrom } = neglect;
  const isReminder = level >= Math.max(1, ladder.length - 1);
  const pause = isReminder ? pace.remindEvery : pace.waitAt(rungAt(ladder, level));
  const times: number[] = [];
  if (waitingSince !== null) times.push((escalatedAt ?? waitingSince) + pause);
  if (overdueFrom !== null) {
    // A missed deadline raises the level at once, but hurries no reminder.
    const waits = escalatedAt !== null && (isReminder || escalatedAt >= overdueFrom);
    times.push(waits ? Math.max(escalatedAt + pause, overdueFrom) : overdueFrom);
  }
  if (times.length === 0) return null;
  const next = isReminder ? level : level + 1;
  return { at: Math.min(...times), level: next, isReminder, chainStep: rungAt(ladder, next) };
}

/** How many hours after a report each step hears of a hazard that nobody assigns. */
export function hoursUntilAlerted(waits: readonly number[]): number[] {
  // Step 1 and step 2 are both told at level 1.
  return waits.map((_, step) => waits.slice(0, Math.max(1, step)).reduce((a, b) => a + b));
}
