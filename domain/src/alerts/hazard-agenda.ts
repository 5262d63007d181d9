import { type Day, endOfDay, instantOn, isInFuture, MINUTE, shiftDay } from '../common/time';
import { type HazardLevel, type HazardSource, type HazardState, isOpen } from '../hazards/model';
import type { Directory } from '../organisations/directory';
import { type Escalation, escalationStepsOf, nextEscalation, paceOf } from './escalation';
import type { AlertEvent } from './routing';

const UNOPENED_FOR = 30 * MINUTE;
const DUE_TOMORROW_TIME = '09:00';

interface WatchedHazard {
  state: HazardState;
  level: HazardLevel;
  source: HazardSource;
  assigneeId: string | null;
  deadline: Day;
  createdAt: number;
  escalationLevel: number;
  escalatedAt: number | null;
}

/** One person's alert about the hazard. */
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
  userIds: string[];
  /** The level that the hazard then stands at, when it is the chain that is told. */
  escalationLevel?: number;
}

function upcomingEscalation(
  directory: Directory,
  hazard: WatchedHazard,
  now: number,
): Escalation | null {
  const neglect = {
    level: hazard.escalationLevel,
    escalatedAt: hazard.escalatedAt,
    waitingSince: hazard.state === 'reported' ? hazard.createdAt : null,
    overdueFrom: endOfDay(hazard.deadline, directory.organisation.timeZone),
  };
  return nextEscalation(neglect, escalationStepsOf(directory, now), paceOf(directory, 'hazard'));
}

function climb(
  directory: Directory,
  hazard: WatchedHazard,
  past: readonly PastNotice[],
  now: number,
): PlannedAlert | null {
  const next = upcomingEscalation(directory, hazard, now);
  if (!next) return null;
  const firstStep =
    hazard.escalationLevel === 0 ? escalationStepsOf(directory, now)[0].userIds : [];
  // A notice that lies unopened in the app has told nobody.
  const heard = past.filter(({ texted, openedAt }) => texted || openedAt !== null);
  const untold = firstStep.filter((userId) => !heard.some((notice) => notice.userId === userId));
  return {
    at: next.at,
    event: next.isReminder ? 'reminder' : 'escalated',
    userIds: [...new Set([...untold, ...next.chainStep.userIds])],
    escalationLevel: next.level,
  };
}

function dueTomorrow(
  directory: Directory,
  hazard: WatchedHazard,
  past: readonly PastNotice[],
  now: number,
): PlannedAlert | null {
  const { state, deadline, assigneeId } = hazard;
  if (!assigneeId || state === 'awaiting_acceptance') return null;
  const { timeZone } = directory.organisation;
  const eve = shiftDay(deadline, -1);
  const event = 'hazard_due_tomorrow';
  const at = instantOn(eve, timeZone, DUE_TOMORROW_TIME);
  const told = past.some(
    (notice) => notice.event === event && notice.userId === assigneeId && notice.createdAt >= at,
  );
  return told || now >= endOfDay(eve, timeZone) ? null : { at, event, userIds: [assigneeId] };
}

/** The officer who raised it hears of each deadline that is missed. */
function gridOverdue(
  directory: Directory,
  hazard: WatchedHazard,
  past: readonly PastNotice[],
): PlannedAlert | null {
  if (hazard.source !== 'grid') return null;
  const event = 'grid_overdue';
  const at = endOfDay(hazard.deadline, directory.organisation.timeZone);
  const told = past.some((notice) => notice.event === event && notice.createdAt >= at);
  return told ? null : { at, event, userIds: [] };
}

function unopened(
  hazard: WatchedHazard,
  past: readonly PastNotice[] | null,
  now: number,
): PlannedAlert | null {
  if (hazard.level !== 'major') return null;
  const event = 'hazard_unopened';
  if (!past) return { at: hazard.createdAt + UNOPENED_FOR, event, userIds: [] };
  const raised = past.filter((notice) =>
    ['major_hazard_reported', 'hazard_upgraded'].includes(notice.event),
  );
  if (raised.length === 0) return null;
  const latest = Math.max(...raised.map(({ createdAt }) => createdAt));
  // After the clock has gone back, nobody knows how long it has waited.
  const since = isInFuture(latest, now) ? 0 : latest;
  const notices = past.filter(({ createdAt }) => createdAt >= since);
  if (notices.some((notice) => notice.openedAt !== null || notice.event === event)) return null;
  return { at: since + UNOPENED_FOR, event, userIds: notices.map(({ userId }) => userId) };
}

/**
 * What the passing of time alone will call for, soonest first. With null for the hazard's past
 * alerts, it lists whatever might be owed.
 */
export function agendaOf(
  directory: Directory,
  hazard: WatchedHazard,
  past: readonly PastNotice[] | null,
  now: number,
): PlannedAlert[] {
  if (!isOpen(hazard.state)) return [];
  return [
    climb(directory, hazard, past ?? [], now),
    dueTomorrow(directory, hazard, past ?? [], now),
    gridOverdue(directory, hazard, past ?? []),
    unopened(hazard, past, now),
  ]
    .filter((planned) => planned !== null)
    .sort((a, b) => a.at - b.at);
}
