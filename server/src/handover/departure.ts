import { stateAfter } from '@safety/domain/hazards/moves';
import type { ChainStep, Directory, Member } from '@safety/domain/organisations/directory';

import { voidCodes } from '../accounts/codes';
import { peopleToldToAct } from '../alerts/withdrawal';
import { handOverCells } from '../grid/handover';
import { applyMove } from '../hazards/apply-move';
import type { HazardRow } from '../hazards/views';
import { handOverInspections } from '../inspections/handover';
import { chainWrites } from '../organisations/chain';
import { guardDirectory } from '../organisations/directories';
import { personEvent } from '../organisations/people';
import type { Database } from '../platform/db/tables';
import { update, updateAll, type Write } from '../platform/db/writes';
import { emit } from '../platform/events';
import type { Author } from '../platform/http/caller';
import { acceptanceCheck, hazardsRelyingOn } from './acceptance';
import { departmentsHeadedBy, hazardsHeldBy } from './holdings';

export interface Departure {
  author: Author;
  directory: Directory;
  leaver: Member;
  action: 'deactivate' | 'invitation_end' | 'leave_agency';
  /** Checked by the caller. There is none only if the leaver holds nothing. */
  successor: Member | undefined;
}

export interface DeparturePlan {
  writes: Write[];
  /** Hazards that nobody could accept afterwards. */
  stranded: HazardRow[];
}

/** Nobody is in the chain twice: a successor who is already there keeps the earlier step. */
function chainAfter({ directory, leaver, successor = leaver }: Departure): ChainStep[] {
  return directory.chain
    .map((step) => (step.userId === leaver.userId ? { ...step, userId: successor.userId } : step))
    .filter((step, index, all) => all.findIndex(({ userId }) => userId === step.userId) === index);
}

function directoryAfter(departure: Departure): Directory {
  const { author, directory, leaver, successor } = departure;
  const members = new Map(directory.members);
  members.set(leaver.userId, { ...leaver, deactivatedAt: author.now });
  const departments = new Map(directory.departments);
  for (const headed of departmentsHeadedBy(directory, leaver.userId)) {
    departments.set(headed.id, { ...headed, headUserId: successor?.userId ?? null });
  }
  return { ...directory, members, departments, chain: chainAfter(departure) };
}

function passHeadships({ author, directory, leaver, successor }: Departure): Write[] {
  const headUserId = successor?.userId ?? null;
  const detail = {
    before: { head: leaver.name, headUserId: leaver.userId },
    after: { head: successor?.name ?? null, headUserId },
  };
  return departmentsHeadedBy(directory, leaver.userId).flatMap(({ id, name }) => [
    update('departments', { id, orgId: author.orgId }, { headUserId }),
    emit('department.update', { author, entityId: id, subject: name, departmentId: id, detail }),
  ]);
}

async function passHazards(
  db: Database,
  { author, leaver, successor }: Departure,
  after: Directory,
): Promise<DeparturePlan> {
  const plan: DeparturePlan = { writes: [], stranded: [] };
  if (!successor) return plan;
  const canBeAccepted = acceptanceCheck(after, author.now);
  const assigneeId = successor.userId;
  const mover = { ...author, directory: after };
  for (const hazard of await hazardsHeldBy(db, author.orgId, leaver.userId)) {
    const restarted = stateAfter('reassign', hazard.state);
    if (!canBeAccepted({ ...hazard, assigneeId })) {
      // The work is done, and taking it over would only bar its last acceptor.
      if (!restarted && canBeAccepted(hazard)) continue;
      plan.stranded.push(hazard);
    }
    const { writes } = applyMove(mover, hazard, 'reassign', {
      set: { assigneeId, state: restarted ?? hazard.state },
      detail: { handedOverBy: leaver.name },
      ordered: await peopleToldToAct(db, hazard.id),
    });
    plan.writes.push(...writes);
  }
  return plan;
}

/** Ends a membership and passes on all that it held, as one set of writes. */
export async function planDeparture(db: Database, departure: Departure): Promise<DeparturePlan> {
  const { author, directory, leaver, successor } = departure;
  const { orgId, now } = author;
  const { userId } = leaver;
  const after = directoryAfter(departure);
  const hazards = await passHazards(db, departure, after);
  const inspections = successor
    ? await handOverInspections(db, directory, author, { from: userId, to: successor.userId })
    : [];
  const covered = [...directory.members.values()]
    .filter(({ standIn }) => standIn?.userId === userId)
    .map((member) => member.userId);
  const detail = { successor: successor?.name, successorId: successor?.userId };
  return {
    writes: [
      guardDirectory(directory),
      update('memberships', { orgId, userId, deactivatedAt: null }, { deactivatedAt: now }),
      updateAll('memberships', { orgId, userId: [userId, ...covered] }, { standIn: null }),
      voidCodes({ orgId, userId }),
      personEvent(author, leaver, departure.action, detail),
      ...hazards.writes,
      ...inspections,
      ...(await handOverCells(db, directory, author, departure)),
      ...passHeadships(departure),
      // Last, since it retimes hazards, and their moves name the time that was read.
      ...chainWrites(author, directory, after.chain),
    ],
    stranded: [
      ...hazards.stranded,
      ...(await hazardsRelyingOn(db, userId, { before: directory, after }, now)),
    ],
  };
}
