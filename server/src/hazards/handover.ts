import type { Refusal } from '@safety/domain/common/refusal';
import { extendedBy } from '@safety/domain/hazards/history';
import { OPEN_STATES } from '@safety/domain/hazards/model';
import { stateAfter, workedOn } from '@safety/domain/hazards/moves';
import { type Directory, managersOf, type Member } from '@safety/domain/organisations/directory';
import * as refuse from '@safety/domain/organisations/people-refusals';

import { peopleToldToAct } from '../alerts/withdrawal';
import { historyOf } from '../audit/history';
import type { Handover, HandoverPlan } from '../obligations/kind';
import type { DirectoryChange } from '../organisations/directory-change';
import type { Database } from '../platform/db/tables';
import { applyMove } from './apply-move';
import { factsOf, type HazardRow } from './views';

/** Tells whether a hazard has a manager who did none of its work. */
function acceptanceCheck(directory: Directory, now: number): (hazard: HazardRow) => boolean {
  const known = new Map<string | null, Member[]>();
  return (hazard) => {
    const { departmentId } = hazard;
    const managers = known.get(departmentId) ?? managersOf(directory, departmentId, now);
    known.set(departmentId, managers);
    const facts = factsOf(hazard);
    return managers.some(({ userId }) => !workedOn(facts, userId));
  };
}

/** Objects for each hazard, other than a leaver's own, whose last acceptor a change takes away. */
export async function lostAcceptors(
  db: Database,
  { author, before, after, leaver }: DirectoryChange & { leaver?: Member },
): Promise<Refusal[]> {
  if (before.members === after.members && before.departments === after.departments) return [];
  const assigned = await db
    .selectFrom('hazards')
    .selectAll()
    .where('orgId', '=', author.orgId)
    .where('state', 'in', OPEN_STATES)
    .where('assigneeId', '!=', leaver?.userId ?? '')
    .execute();
  const [could, can] = [acceptanceCheck(before, author.now), acceptanceCheck(after, author.now)];
  return assigned
    .filter((hazard) => could(hazard) && !can(hazard))
    .map(({ number }) => (leaver ? refuse.nobodyCouldAccept : refuse.lastAcceptor)(number));
}

export async function passHazardOn(
  db: Database,
  hazard: HazardRow,
  { author, after, leaver, successor }: Handover,
): Promise<HandoverPlan> {
  const canBeAccepted = acceptanceCheck(after, author.now);
  const assigneeId = successor.userId;
  const restarted = stateAfter('reassign', hazard.state);
  const objections: Refusal[] = [];
  if (!canBeAccepted({ ...hazard, assigneeId })) {
    // The work is done, and taking it over would only bar its last acceptor.
    if (!restarted && canBeAccepted(hazard)) return { writes: [], objections };
    objections.push(refuse.nobodyCouldAccept(hazard.number));
  }

  // As with a reassignment, only another person can give someone the time that they granted.
  const timeline = await historyOf(db, hazard.orgId, 'hazard', hazard.id);
  const extension = extendedBy(timeline, hazard, after.organisation.timeZone);
  const isChosenByAnother = author.userId !== null && author.userId !== assigneeId;
  const isOwnExtension = extension?.userId === assigneeId && !isChosenByAnother;
  if (isOwnExtension) objections.push(refuse.successorExtendedIt(hazard.number));
  const deadline = isOwnExtension ? extension.defaultDeadline : hazard.deadline;

  const { writes } = applyMove({ ...author, directory: after }, hazard, 'reassign', {
    set: { assigneeId, deadline, state: restarted ?? hazard.state },
    detail: { handedOverBy: leaver.name },
    ordered: await peopleToldToAct(db, hazard.id),
  });
  return { writes, objections };
}
