import type { Day } from '../common/time';
import { type HazardLevel, type HazardState, isOpen, isOverdue } from '../hazards/model';
import type { AlertEvent } from './routing';

interface Standing {
  state: HazardState;
  level: HazardLevel;
  deadline: Day;
  assigneeId: string | null;
  departmentId: string | null;
  askedDeadline: Day | null;
  recheckResult: string | null;
}

type Rule = (change: { was: Standing; is: Standing; today: Day }) => boolean;

function ends(holds: (hazard: Standing, today: Day) => boolean): Rule {
  return ({ was, is, today }) => holds(was, today) && !holds(is, today);
}

const isOpenMajor = ({ state, level }: Standing): boolean => isOpen(state) && level === 'major';
const neglectEnds = ends(
  (hazard, today) => hazard.state === 'reported' || isOverdue(hazard, today),
);
const workEnds = ends(({ state }) => state === 'assigned' || state === 'rectifying');
const orderEnds: Rule = (change) =>
  workEnds(change) || (change.was.assigneeId ?? change.is.assigneeId) !== change.is.assigneeId;
const attemptIsJudged = ends(({ state }) => state === 'awaiting_acceptance');
const deadlineMoves: Rule = ({ was, is }) => was.deadline !== is.deadline;
const recheckEnds = ends(({ recheckResult }) => recheckResult === null);

/** For each alert that asks for action, the changes that make it outdated. */
const CALLS = {
  escalated: neglectEnds,
  reminder: neglectEnds,
  // Any move shows that somebody has opened the hazard.
  hazard_unopened: ({ was }) => was.level === 'major',
  hazard_assigned: orderEnds,
  hazard_rejected: orderEnds,
  hazard_due_tomorrow: (change) => orderEnds(change) || deadlineMoves(change),
  hazard_rectified: attemptIsJudged,
  hazard_nudged: orderEnds,
  time_asked: ends(({ askedDeadline }) => askedDeadline !== null),
  recheck_due: recheckEnds,
  recheck_overdue: recheckEnds,
} satisfies Partial<Record<AlertEvent, Rule>>;

/** For each informational alert, the changes that make it outdated. */
const NEWS = {
  hazard_reported: ends(({ state }) => isOpen(state)),
  // Kept after a downgrade while the hazard is unassigned, since the head gets no other alert about
  // it.
  major_hazard_reported: ends((hazard) => isOpenMajor(hazard) || hazard.state === 'reported'),
  hazard_fixed_on_the_spot: attemptIsJudged,
  hazard_upgraded: ends(isOpenMajor),
  hazard_moved: (change) =>
    change.was.departmentId !== change.is.departmentId ||
    ends(({ state }) => isOpen(state))(change),
} satisfies Partial<Record<AlertEvent, Rule>>;

const GRID_NEWS = {
  grid_major_hazard: ends(isOpenMajor),
  grid_upgraded: ends(isOpenMajor),
  grid_overdue: ends(isOverdue),
  grid_extended: (change) => deadlineMoves(change) || !isOpen(change.is.state),
} satisfies Partial<Record<AlertEvent, Rule>>;

/** The earlier alerts about a hazard that a move makes untrue. */
export function outdatedBy(
  change: Parameters<Rule>[0],
): Record<'calls' | 'news' | 'gridNews', AlertEvent[]> {
  const ended = (rules: Record<string, Rule>): AlertEvent[] =>
    Object.entries(rules).flatMap(([event, rule]) => (rule(change) ? (event as AlertEvent) : []));
  return { calls: ended(CALLS), news: ended(NEWS), gridNews: ended(GRID_NEWS) };
}
