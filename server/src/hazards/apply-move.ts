import { SYSTEM_NAME } from '@safety/domain/audit/wording';
import type { BodyOf } from '@safety/domain/common/endpoint';
import { nextReview } from '@safety/domain/hazards/agenda';
import type { hazardApi } from '@safety/domain/hazards/api';
import {
  type HazardMove,
  QUIET_MOVES,
  stateAfter,
  WORK_STATES,
} from '@safety/domain/hazards/moves';
import { hazardChangedMeanwhile } from '@safety/domain/hazards/refusals';
import type { Hazard } from '@safety/domain/hazards/views';
import { departmentName, type Directory, memberName } from '@safety/domain/organisations/directory';

import { peopleToldToAct } from '../alerts/withdrawal';
import { changesBetween } from '../audit/changes';
import type { Services } from '../organisations/directories';
import { fromJson } from '../platform/db/json';
import { type Outcome, update, updateAll, type Write } from '../platform/db/writes';
import { emit, overseersOf } from '../platform/events';
import type { Author, Caller } from '../platform/http/caller';
import type { Platform } from '../platform/services';
import type { GridContacts } from './events';
import { gridContacts } from './grid-notices';
import { searchTextOf } from './search';
import { aboutHazard, type HazardRow, hazardViewer } from './views';

/** What one move does, beyond what they all do. */
export interface Effect {
  set?: Partial<HazardRow>;
  detail?: Record<string, unknown>;
  writes?: Write[];
  /** Those who were told to rectify it, if the move calls that off. */
  ordered?: string[];
  /** Those who have commented before, if the move is a comment. */
  commenters?: string[];
  grid?: GridContacts;
  inBatch?: boolean;
}

export interface MoveInput<M extends HazardMove> {
  platform: Platform;
  caller: Caller;
  hazard: HazardRow;
  body: BodyOf<(typeof hazardApi)[M]>;
}

export type Effects = { [M in HazardMove]: (input: MoveInput<M>) => Effect | Promise<Effect> };

export type MoveAuthor = Author & { directory: Directory };

/** The state after the move. Refuses one made on a hazard that has since moved on. */
export function checkMove(
  hazard: HazardRow,
  move: HazardMove,
  seenVersion = hazard.version,
): HazardRow['state'] {
  const state = stateAfter(move, hazard.state);
  const { version, quietSince } = hazard;
  const isCurrent = (quietSince ?? version) <= seenVersion && seenVersion <= version;
  if (!state || !isCurrent) throw hazardChangedMeanwhile(hazard);
  return state;
}

function audited(directory: Directory, hazard: HazardRow): Record<string, unknown> {
  const { state, level, deadline, assigneeId } = hazard;
  const assignee = memberName(directory, assigneeId);
  const { title, category, area, areaId, departmentId, documentNumber } = hazard;
  const department = departmentName(directory, departmentId);
  const { clause, regulatorToldOn, congressToldOn } = hazard;
  return {
    ...{ state, level, assignee, assigneeId, deadline, ...fromJson(hazard.plan) },
    ...{ title, category, area, areaId, department, departmentId, documentNumber },
    ...{ clause, regulatorToldOn, congressToldOn },
  };
}

/** A request for more time lapses once the work is done or passed on, or has that time anyway. */
function standingRequest(was: HazardRow, is: HazardRow): string | null {
  const isSameWork = is.assigneeId === was.assigneeId && WORK_STATES.includes(is.state);
  return isSameWork && is.askedDeadline && is.askedDeadline > is.deadline ? is.askedDeadline : null;
}

/** Those who saw it in the department that it has left see it go. */
function aboutMove(was: HazardRow, is: HazardRow): ReturnType<typeof aboutHazard> {
  const about = aboutHazard(is);
  if (was.departmentId === is.departmentId) return about;
  const former = [...overseersOf(was.departmentId), ...(aboutHazard(was).seenBy ?? [])];
  return { ...about, seenBy: [...(about.seenBy ?? []), ...former] };
}

function voidPendingAttempt(hazardId: string): Write {
  return updateAll('rectifications', { hazardId, verdict: 'pending' }, { verdict: 'void' });
}

/** The only way that people change a hazard: the row and its event together. `row` is the result. */
export function applyMove(
  mover: MoveAuthor,
  was: HazardRow,
  move: HazardMove,
  effect: Effect,
): Outcome<Hazard> & { row: HazardRow } {
  const { directory, now } = mover;
  const { id, version } = was;
  const set = {
    ...effect.set,
    askedDeadline: standingRequest(was, { ...was, ...effect.set }),
    // A refusal names the latest step that could be the reason for it.
    ...(move !== 'comment' &&
      move !== 'nudge' && { lastAction: move, lastActorName: mover.name ?? SYSTEM_NAME.zh }),
    quietSince: QUIET_MOVES.includes(move) ? (was.quietSince ?? version) : null,
    version: version + 1,
  };
  const is = { ...was, ...set };
  const changes = changesBetween(audited(directory, was), audited(directory, is));
  const reviewAt = nextReview(directory, is, now);
  const searchText = searchTextOf(is);
  return {
    row: { ...is, reviewAt, searchText },
    writes: [
      // A sweep changes only `reviewAt`. If one got in first, the move is decided again.
      update('hazards', { id, version, reviewAt: was.reviewAt }, { ...set, reviewAt, searchText }),
      ...(effect.writes ?? []),
      ...(move === 'dismiss' ? [voidPendingAttempt(id)] : []),
      emit(`hazard.${move}`, {
        author: mover,
        ...aboutMove(was, is),
        // The id keeps every step in the assignee's own history, a rejection too.
        detail: { ...effect.detail, ...changes, assigneeId: is.assigneeId },
        directory,
        was,
        is,
        ordered: effect.ordered ?? [],
        commenters: effect.commenters,
        grid: effect.grid,
        inBatch: effect.inBatch,
      }),
    ],
    answer: hazardViewer(directory, now)(is),
  };
}

/** The move, with what its listeners need read: the grid's officers, and whom to call off. */
export async function applyMoveAndTellGrid(
  services: Services,
  mover: MoveAuthor,
  was: HazardRow,
  move: HazardMove,
  effect: Effect,
): Promise<Outcome<Hazard>> {
  const is = { ...was, ...effect.set };
  const callsOff = move === 'reassign' || move === 'dismiss';
  return applyMove(mover, was, move, {
    ...effect,
    ordered: callsOff ? await peopleToldToAct(services.db, was.id) : [],
    // The follow-up withdraws older alerts, so it comes before the new ones.
    grid: await gridContacts(services, was, is, mover.now),
  });
}
