import { type Day, dayOf, endOfDay, instantOn, isInFuture, MINUTE, shiftDay } from '../common/time';
import { type AgendaContext, agendaOf, type PlannedAlert } from '../obligations/agenda';
import type { Obligation } from '../obligations/model';
import type { Directory } from '../organisations/directory';
import { recheckDueAt, type RecheckResult } from './follow-up';
import { type HazardLevel, type HazardSource, type HazardState, isOpen } from './model';

const UNOPENED_FOR = 30 * MINUTE;
const REMINDER_TIME = '09:00';

interface WatchedHazard {
  state: HazardState;
  departmentId: string | null;
  level: HazardLevel;
  source: HazardSource;
  assigneeId: string | null;
  deadline: Day;
  createdAt: number;
  escalationLevel: number;
  escalatedAt: number | null;
  recheckAt: number | null;
  recheckResult: RecheckResult | null;
}

/** A hazard climbs while it is unassigned, and while it is open past its deadline. */
export function hazardTiming(
  directory: Directory,
  hazard: WatchedHazard,
): Pick<Obligation, 'urgency' | 'dueAt' | 'escalation' | 'departmentId'> {
  const dueAt = endOfDay(hazard.deadline, directory.organisation.timeZone);
  return {
    urgency: hazard.level === 'major' ? 'major' : 'normal',
    dueAt,
    departmentId: hazard.departmentId,
    escalation: {
      level: hazard.escalationLevel,
      escalatedAt: hazard.escalatedAt,
      waitingSince: hazard.state === 'reported' ? hazard.createdAt : null,
      overdueFrom: isOpen(hazard.state) ? dueAt : null,
    },
  };
}

function dueTomorrow(hazard: WatchedHazard, { directory, now }: AgendaContext): PlannedAlert[] {
  const { state, deadline, assigneeId } = hazard;
  if (!assigneeId || state === 'awaiting_acceptance') return [];
  const { timeZone } = directory.organisation;
  const eve = shiftDay(deadline, -1);
  if (now >= endOfDay(eve, timeZone)) return [];
  const at = instantOn(eve, timeZone, REMINDER_TIME);
  return [{ at, event: 'hazard_due_tomorrow', userIds: [assigneeId] }];
}

/** The officer who raised it hears of each deadline that is missed. */
function gridOverdue(hazard: WatchedHazard, { directory }: AgendaContext): PlannedAlert[] {
  if (hazard.source !== 'grid') return [];
  const at = endOfDay(hazard.deadline, directory.organisation.timeZone);
  return [{ at, event: 'grid_overdue', userIds: [] }];
}

function unopened(hazard: WatchedHazard, { past, now }: AgendaContext): PlannedAlert[] {
  const raised = past.filter((notice) =>
    ['major_hazard_reported', 'hazard_upgraded'].includes(notice.event),
  );
  if (hazard.level !== 'major' || raised.length === 0) return [];
  const event = 'hazard_unopened';
  const latest = Math.max(...raised.map(({ createdAt }) => createdAt));
  // After the clock has gone back, nobody knows how long it has waited.
  const since = isInFuture(latest, now) ? 0 : latest;
  const notices = past.filter(({ createdAt }) => createdAt >= since);
  if (notices.some((notice) => notice.openedAt !== null || notice.event === event)) return [];
  return [{ at: since + UNOPENED_FOR, event, userIds: notices.map(({ userId }) => userId) }];
}

/** A closed hazard never climbs the chain, so a re-check that is late is reported once. */
function recheckReminders(hazard: WatchedHazard, { directory }: AgendaContext): PlannedAlert[] {
  const { recheckAt, recheckResult } = hazard;
  if (!recheckAt || recheckResult) return [];
  const { timeZone } = directory.organisation;
  const morningOf = (at: number): number => instantOn(dayOf(at, timeZone), timeZone, REMINDER_TIME);
  return [
    { at: morningOf(recheckAt), event: 'recheck_due', userIds: [] },
    { at: morningOf(recheckDueAt(recheckAt, timeZone)), event: 'recheck_overdue', userIds: [] },
  ];
}

export function hazardReminders(hazard: WatchedHazard, context: AgendaContext): PlannedAlert[] {
  if (!isOpen(hazard.state)) return recheckReminders(hazard, context);
  return [dueTomorrow, gridOverdue, unopened].flatMap((reminder) => reminder(hazard, context));
}

/** When the sweep next has to look. Without the hazard's past alerts, this errs on the early side. */
export function nextReview(
  directory: Directory,
  hazard: WatchedHazard,
  now: number,
): number | null {
  const context = { directory, past: [], now };
  const [next] = agendaOf(
    hazardTiming(directory, hazard),
    hazardReminders(hazard, context),
    context,
  );
  if (!next) return null;
  const mayLieUnopened = hazard.level === 'major' && isOpen(hazard.state);
  return mayLieUnopened ? Math.min(next.at, hazard.createdAt + UNOPENED_FOR) : next.at;
}
