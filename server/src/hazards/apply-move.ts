import type { AlertEvent } from '@safety/domain/alerts/routing';
import { SYSTEM_NAME } from '@safety/domain/audit/wording';
import { type HazardMove, stateAfter } from '@safety/domain/hazards/moves';
import { hazardChangedMeanwhile } from '@safety/domain/hazards/refusals';
import type { Hazard } from '@safety/domain/hazards/views';
import { type Directory, memberName } from '@safety/domain/organisations/directory';

import { peopleToldToAct } from '../alerts/withdrawal';
import { auditEvent, changesBetween } from '../audit/events';
import type { Services } from '../organisations/directories';
import { fromJson } from '../platform/db/json';
import { type Outcome, update, updateAll, type Write } from '../platform/db/writes';
import type { Author } from '../platform/http/caller';
import { gridAlerts, gridFollowUp } from './grid-notices';
import { hazardAlerts, nextReview, retractions } from './notices';
import { type HazardRow, hazardViewer, subjectOf } from './views';

/** What one move does, beyond what they all do. */
export interface Effect {
  set?: Partial<HazardRow>;
  detail?: Record<string, unknown>;
  writes?: Write[];
  alert?: AlertEvent;
  /** Those who were told to rectify it, if the move calls that off. */
  ordered?: string[];
}

export type MoveAuthor = Author & { directory: Directory };

/** The state after the move. Refuses one made on a hazard that has since moved on. */
export function checkMove(
  hazard: HazardRow,
  move: HazardMove,
  seenVersion?: number,
): HazardRow['state'] {
  const state = stateAfter(move, hazard.state);
  if (!state || (seenVersion ?? hazard.version) !== hazard.version)
    throw hazardChangedMeanwhile(hazard);
  return state;
}

function audited(directory: Directory, hazard: HazardRow): Record<string, unknown> {
  const { state, level, deadline, assigneeId } = hazard;
  const assignee = memberName(directory, assigneeId);
  return { state, level, assignee, assigneeId, deadline, ...fromJson(hazard.plan) };
}

function voidPendingAttempt(hazardId: string): Write {
  return updateAll('rectifications', { hazardId, verdict: 'pending' }, { verdict: 'void' });
}

/** The only way that people change a hazard: the row, its audit event and its alerts together. */
export function applyMove(
  mover: MoveAuthor,
  was: HazardRow,
  move: HazardMove,
  effect: Effect,
): Outcome<Hazard> {
  const { directory, now } = mover;
  const { id, version, departmentId, areaId } = was;
  const set = {
    ...effect.set,
    lastAction: move,
    lastActorName: mover.name ?? SYSTEM_NAME.zh,
    version: version + 1,
  };
  const is = { ...was, ...set };
  const changes = changesBetween(audited(directory, was), audited(directory, is));
  return {
    writes: [
      // A sweep changes only `reviewAt`. If one got in first, the move is decided again.
      update(
        'hazards',
        { id, version, reviewAt: was.reviewAt },
        { ...set, reviewAt: nextReview(directory, is, now) },
      ),
      ...(effect.writes ?? []),
      ...(move === 'dismiss' ? [voidPendingAttempt(id)] : []),
      auditEvent(mover, {
        entity: 'hazard',
        entityId: id,
        action: move,
        subject: subjectOf(is),
        departmentId,
        areaId,
        // The id keeps every step in the assignee's own history, a rejection too.
        detail: { ...effect.detail, ...changes, assigneeId: is.assigneeId },
      }),
      ...retractions(directory, mover, { was, is }, effect.ordered),
      ...(effect.alert ? hazardAlerts(directory, mover, is, effect.alert, effect.ordered) : []),
    ],
    answer: hazardViewer(directory, now)(is),
  };
}

/** The move, with the alerts that take a query: to grid officers, and to call off an order. */
export async function applyMoveAndTellGrid(
  services: Services,
  mover: MoveAuthor,
  was: HazardRow,
  move: HazardMove,
  effect: Effect,
): Promise<Outcome<Hazard>> {
  const is = { ...was, ...effect.set };
  const tellGrid = await gridAlerts(services, mover.directory, mover, { was, is });
  const followUp = await gridFollowUp(services, mover.directory, mover, { was, is });
  const callsOff = move === 'reassign' || move === 'dismiss';
  return applyMove(mover, was, move, {
    ...effect,
    ordered: callsOff ? await peopleToldToAct(services.db, was.id) : [],
    // The follow-up withdraws older alerts, so it comes before the new ones.
    writes: [...(effect.writes ?? []), ...followUp, ...tellGrid(is)],
  });
}
