import type { ChainStep, Directory, Member } from '@safety/domain/organisations/directory';

import { voidCodes } from '../accounts/codes';
import { handOverCells } from '../grid/handover';
import type { HandoverPlan } from '../obligations/kind';
import { areaOwnerWrites, areasOwnedBy } from '../organisations/area-owners';
import { chainWrites } from '../organisations/chain';
import { guardDirectory } from '../organisations/directories';
import { personEvent } from '../organisations/people';
import { update, updateAll, type Write } from '../platform/db/writes';
import { emit } from '../platform/events';
import type { Author } from '../platform/http/caller';
import { departmentsHeadedBy, type HandoverServices } from './holdings';

export interface Departure {
  author: Author;
  directory: Directory;
  leaver: Member;
  action: 'deactivate' | 'invitation_end' | 'leave_agency';
  /** Checked by the caller. There is none only if the leaver holds nothing. */
  successor: Member | undefined;
}

/** Nobody is in the chain twice: a successor who is already there keeps the earlier step. */
function chainAfter(
  chain: readonly ChainStep[],
  { leaver, successor = leaver }: Departure,
): ChainStep[] {
  return chain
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
  const departmentChains = Object.fromEntries(
    Object.entries(directory.departmentChains).map(([id, own]) => [id, chainAfter(own, departure)]),
  );
  const chain = chainAfter(directory.chain, departure);
  return { ...directory, members, departments, chain, departmentChains };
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

/** Ends a membership and passes on all that it held, as one set of writes. */
export async function planDeparture(
  { db, obligations }: HandoverServices,
  departure: Departure,
): Promise<HandoverPlan> {
  const { author, directory, leaver, successor } = departure;
  const { orgId, now } = author;
  const { userId } = leaver;
  const after = directoryAfter(departure);
  const work = await obligations.handOver({ author, before: directory, after, leaver, successor });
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
      ...(await handOverCells(db, directory, author, departure)),
      ...passHeadships(departure),
      ...chainWrites(author, directory, after),
      ...areaOwnerWrites(author, directory, areasOwnedBy(directory, userId), successor),
      ...work.writes,
    ],
    objections: work.objections,
  };
}
