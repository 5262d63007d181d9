import { isDeepStrictEqual } from 'node:util';

import { can } from '@safety/domain/accounts/access';
import type { Bilingual } from '@safety/domain/common/language';
import type { Refusal } from '@safety/domain/common/refusal';
import { type Dependents, stillHoldsWork, stillInUse } from '@safety/domain/obligations/refusals';
import {
  actorOf,
  chainOf,
  type Directory,
  type Member,
} from '@safety/domain/organisations/directory';

import { guardNoNewWork } from '../organisations/assignee-guards';
import type { DirectoryChange } from '../organisations/directory-change';
import type { Database } from '../platform/db/tables';
import type { Write } from '../platform/db/writes';
import type { Dependent, Handover, HandoverPlan, ObligationKind } from './kind';
import { hasSchedule, retime } from './sweep';

export interface Held {
  name: string;
  label: Bilingual;
  count: number;
}

/** There is no successor only if the leaver holds nothing. */
export type Leaving = Omit<Handover, 'successor'> & { successor: Member | undefined };

function newlyArchived({ before, after }: DirectoryChange): Set<string | null> {
  const ids = (['departments', 'areas', 'jobTypes'] as const).flatMap((sort) =>
    [...after[sort].values()]
      .filter(({ id, archived }) => archived && !before[sort].get(id)?.archived)
      .map(({ id }) => id),
  );
  return new Set(ids);
}

function canHoldWork(directory: Directory, member: Member): boolean {
  const byRole = can({ roles: member.roles, headOf: [] }, 'hazard.report');
  return byRole || can(actorOf(directory, member), 'hazard.report');
}

/** Those whom the change leaves with no role or headship that can be given work. */
function newlyUnfit({ before, after }: DirectoryChange): Member[] {
  return [...after.members.values()].filter((is) => {
    const was = before.members.get(is.userId);
    return was && !canHoldWork(after, is) && canHoldWork(before, was);
  });
}

async function dependentsOf(
  kinds: readonly ObligationKind[],
  { author, before }: DirectoryChange,
  isAffected: (dependent: Dependent) => boolean,
): Promise<Dependents[]> {
  const groups = kinds
    .flatMap(({ dependencies = [] }) => dependencies)
    .map(async ({ label, list }) => {
      const affected = (await list(before, author.now)).filter(isAffected);
      return { label, names: affected.map(({ name }) => name).sort() };
    });
  return (await Promise.all(groups)).filter(({ names }) => names.length > 0);
}

async function objectionsTo(
  kinds: readonly ObligationKind[],
  change: DirectoryChange,
): Promise<Refusal[]> {
  return (await Promise.all(kinds.map(async (kind) => kind.objections?.(change) ?? []))).flat();
}

function retimed(kinds: readonly ObligationKind[], change: DirectoryChange): Write[] {
  const timing = (directory: Directory): unknown[] => [
    directory.chain,
    // Moving a department can change the chain that it follows.
    [...directory.departments.keys()]
      .sort()
      .map((id) => [id, chainOf(directory, id)])
      .filter(([, chain]) => chain !== directory.chain),
    directory.criticalMinutes,
    directory.organisation.timeZone,
  ];
  if (isDeepStrictEqual(timing(change.before), timing(change.after))) return [];
  return kinds.filter(hasSchedule).map((kind) => retime(kind, change.author));
}

export async function followChange(
  db: Database,
  kinds: readonly ObligationKind[],
  change: DirectoryChange,
): Promise<Write[]> {
  const archived = newlyArchived(change);
  if (archived.size > 0) {
    const usesOne = ({ uses = [] }: Dependent): boolean => uses.some((id) => archived.has(id));
    const dependents = await dependentsOf(kinds, change, usesOne);
    if (dependents.length > 0) throw stillInUse(dependents);
  }
  const guards: Write[] = [];
  for (const { userId, name } of newlyUnfit(change)) {
    guards.push(await guardNoNewWork(db, change.author.orgId, userId));
    const held = await dependentsOf(kinds, change, ({ assigneeId }) => assigneeId === userId);
    if (held.length > 0) throw stillHoldsWork(name, held);
  }
  const [objection] = await objectionsTo(kinds, change);
  if (objection) throw objection;
  return [...guards, ...retimed(kinds, change)];
}

export function heldBy(
  kinds: readonly ObligationKind[],
  orgId: string,
  userId: string,
): Promise<Held[]> {
  const counted = kinds
    .flatMap(({ holdings = [] }) => holdings)
    .map(async ({ name, label, heldBy: load, isCounted = () => true }) => {
      const rows = await load(orgId, userId);
      return { name, label, count: rows.filter((row) => isCounted(row)).length };
    });
  return Promise.all(counted);
}

/** Passes on all that a leaver holds. Its writes go last, as those of `followChange` do. */
export async function handOver(
  kinds: readonly ObligationKind[],
  leaving: Leaving,
): Promise<HandoverPlan> {
  const { author, leaver, successor } = leaving;
  const plans: HandoverPlan[] = [];
  if (successor) {
    for (const holding of kinds.flatMap(({ holdings = [] }) => holdings)) {
      for (const row of await holding.heldBy(author.orgId, leaver.userId)) {
        plans.push(await holding.passOn(row, { ...leaving, successor }));
      }
    }
  }
  plans.push({ writes: retimed(kinds, leaving), objections: await objectionsTo(kinds, leaving) });
  return {
    writes: plans.flatMap(({ writes }) => writes),
    objections: plans.flatMap(({ objections }) => objections),
  };
}
