import { type Actor, can, oversees } from '../accounts/access';
import type { Refusal } from '../common/refusal';
import { type Directory, managersOf, type Member } from '../organisations/directory';
import { type RecheckResult, wasJustNudged } from './follow-up';
import * as refuseFollowUp from './follow-up-refusals';
import {
  HAZARD_STATES,
  type HazardLevel,
  type HazardSource,
  type HazardState,
  OPEN_STATES,
} from './model';
import * as refuse from './refusals';

export const HAZARD_MOVES = [
  'assign',
  'start',
  'rectify',
  'reject',
  'accept',
  'reassign',
  'extend',
  'regrade',
  'dismiss',
  'plan',
  'correct',
  'comment',
  'nudge',
  'ask_time',
  'refuse_time',
  'disclose',
  'recheck',
] as const;
export type HazardMove = (typeof HAZARD_MOVES)[number];

/** Moves that change nothing which another person's decision rests on, so they make none stale. */
export const QUIET_MOVES: readonly HazardMove[] = ['start', 'comment', 'nudge'];

/** The states in which it waits on its assignee. */
export const WORK_STATES: readonly HazardState[] = ['assigned', 'rectifying'];

/** What the rules need to know of a hazard. */
export interface HazardFacts {
  state: HazardState;
  level: HazardLevel;
  source: HazardSource;
  departmentId: string | null;
  assigneeId: string | null;
  /** Everyone who has submitted an attempt. */
  rectifierIds: readonly string[];
  askedDeadline: string | null;
  nudgedAt: number | null;
  recheckAt: number | null;
  recheckResult: RecheckResult | null;
}

/** Someone whom the hazard was escalated to manages it, whatever their department. */
export type HazardActor = Actor & { now: number; escalatedTo?: boolean };

type Guard = (hazard: HazardFacts, actor: HazardActor) => Refusal | null;

const manager: Guard = (hazard, actor) =>
  actor.escalatedTo || oversees(actor, hazard.departmentId) ? null : refuse.notAManager();

const assignee: Guard = (hazard, actor) =>
  hazard.assigneeId === actor.userId ? null : refuse.notTheAssignee();

const managerOrAssignee: Guard = (hazard, actor) =>
  hazard.assigneeId === actor.userId ? null : manager(hazard, actor);

const notTheAssignee: Guard = (hazard, actor) =>
  hazard.assigneeId === actor.userId ? refuse.ownAssignment() : null;

export function workedOn(hazard: HazardFacts, userId: string): boolean {
  return hazard.assigneeId === userId || hazard.rectifierIds.includes(userId);
}

/** Everyone who could accept or reject the hazard's work right now. */
export function acceptorsOf(directory: Directory, hazard: HazardFacts, now: number): Member[] {
  return managersOf(directory, hazard.departmentId, now).filter(
    ({ userId }) => !workedOn(hazard, userId),
  );
}

const independent: Guard = (hazard, actor) =>
  workedOn(hazard, actor.userId) ? refuse.ownWork() : null;

const mayLower: Guard = (hazard, actor) => {
  if (hazard.source === 'grid') return refuse.raisedByGrid();
  return hazard.level === 'major' && !can(actor, 'hazard.overrule') ? refuse.leaderNeeded() : null;
};

// There are two levels, so only regrading a major hazard is a downgrade.
const mayRegrade: Guard = (hazard, actor) =>
  hazard.level === 'major' ? mayLower(hazard, actor) : null;

const notJustNudged: Guard = ({ nudgedAt }, { now }) =>
  wasJustNudged(nudgedAt, now) ? refuseFollowUp.justNudged() : null;

const notYetAsked: Guard = ({ askedDeadline }) =>
  askedDeadline ? refuseFollowUp.alreadyAsked(askedDeadline) : null;

const asked: Guard = ({ askedDeadline }) => (askedDeadline ? null : refuseFollowUp.nothingAsked());

const major: Guard = ({ level }) => (level === 'major' ? null : refuseFollowUp.notMajor());

const recheckDue: Guard = ({ recheckAt, recheckResult }, { now }) =>
  recheckAt && recheckAt <= now && !recheckResult ? null : refuseFollowUp.noRecheckDue();

interface MoveRule {
  from: readonly HazardState[];
  to?: HazardState;
  guards: Guard[];
}

const RULES: Record<HazardMove, MoveRule> = {
  assign: { from: ['reported'], to: 'assigned', guards: [manager] },
  start: { from: ['assigned'], to: 'rectifying', guards: [assignee] },
  rectify: { from: ['rectifying'], to: 'awaiting_acceptance', guards: [assignee] },
  reject: { from: ['awaiting_acceptance'], to: 'rectifying', guards: [independent, manager] },
  accept: { from: ['awaiting_acceptance'], to: 'closed', guards: [independent, manager] },
  reassign: { from: ['assigned', 'rectifying'], to: 'assigned', guards: [manager] },
  extend: {
    from: ['assigned', 'rectifying', 'awaiting_acceptance'],
    guards: [manager, notTheAssignee],
  },
  regrade: { from: OPEN_STATES, guards: [manager, notTheAssignee, mayRegrade] },
  dismiss: {
    from: OPEN_STATES,
    to: 'dismissed',
    guards: [manager, notTheAssignee, independent, mayLower],
  },
  plan: { from: OPEN_STATES, guards: [managerOrAssignee] },
  correct: { from: OPEN_STATES, guards: [manager] },
  comment: { from: HAZARD_STATES, guards: [] },
  nudge: { from: WORK_STATES, guards: [manager, notTheAssignee, notJustNudged] },
  ask_time: { from: WORK_STATES, guards: [assignee, notYetAsked] },
  refuse_time: { from: WORK_STATES, guards: [manager, notTheAssignee, asked] },
  disclose: { from: [...OPEN_STATES, 'closed'], guards: [manager, major] },
  recheck: { from: ['closed'], guards: [independent, manager, recheckDue] },
};

/** Why this person may not make the move, whatever state the hazard is in. */
export function objectionTo(
  move: HazardMove,
  hazard: HazardFacts,
  actor: HazardActor,
): Refusal | null {
  for (const guard of RULES[move].guards) {
    const refusal = guard(hazard, actor);
    if (refusal) return refusal;
  }
  return null;
}

/** The state after the move, or null when it cannot be made from this one. */
export function stateAfter(move: HazardMove, state: HazardState): HazardState | null {
  const { from, to = state } = RULES[move];
  return from.includes(state) ? to : null;
}

/** `comment` is left out, since it is open to whoever can see the hazard. */
export function movesOpenTo(hazard: HazardFacts, actor: HazardActor): HazardMove[] {
  return HAZARD_MOVES.filter(
    (move) =>
      move !== 'comment' &&
      stateAfter(move, hazard.state) !== null &&
      !objectionTo(move, hazard, actor),
  );
}
