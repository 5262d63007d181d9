import { can } from '@safety/domain/accounts/access';
import {
  absenceIsOver,
  type Chain,
  chainApi,
  type StandInAnswer,
  standInApi,
} from '@safety/domain/alerts/chain-api';
import type { AnswerOf } from '@safety/domain/common/endpoint';
import { dayOf } from '@safety/domain/common/time';
import { OPEN_STATES } from '@safety/domain/hazards/model';
import {
  type ChainStep,
  departmentName,
  type Directory,
  holdersOf,
  type Member,
  memberName,
  presentMember,
  type StandIn,
} from '@safety/domain/organisations/directory';
import { unknownChoice } from '@safety/domain/organisations/refusals';

import { auditEvent, changesBetween } from '../audit/events';
import { insert, type Outcome, remove, update, updateAll, type Write } from '../platform/db/writes';
import type { Feature } from '../platform/feature';
import type { Author, Caller } from '../platform/http/caller';
import { type Call, decide, respond } from '../platform/http/routes';
import { chosenMember } from './choices';
import { unchanged } from './directories';

const MOST_CANDIDATES = 20;

/** Has the next sweep work out afresh when each open hazard is due. It escalates none early. */
export function retimeHazards({ orgId, now }: Author): Write {
  return updateAll('hazards', { orgId, state: OPEN_STATES }, { reviewAt: now });
}

function chainView({ directory, now }: Caller, steps: readonly ChainStep[]): Chain {
  return {
    steps: steps.map((step) => ({
      ...step,
      name: memberName(directory, step.userId) ?? '',
      hasLeft: !presentMember(directory, step.userId, now),
    })),
    adminNames: holdersOf(directory, 'admin', now).map(({ name }) => name),
  };
}

/** Replaces the chain. There is nothing to write if it is the same. */
export function chainWrites(
  author: Author,
  directory: Directory,
  steps: readonly ChainStep[],
): Write[] {
  const { orgId } = author;
  const audited = (chain: readonly ChainStep[]): Record<string, unknown> => ({
    chainSteps: chain.map((step) => ({ ...step, name: memberName(directory, step.userId) })),
  });
  const detail = changesBetween(audited(directory.chain), audited(steps));
  if (!detail) return [];
  const subject = directory.organisation.name;
  return [
    remove('escalationSteps', { orgId }),
    ...steps.map((step, index) =>
      insert('escalationSteps', { orgId, position: index + 1, ...step }),
    ),
    retimeHazards(author),
    auditEvent(author, { entity: 'chain', entityId: orgId, action: 'update', subject, detail }),
  ];
}

function setChain({ caller, body: { steps } }: Call<typeof chainApi.set>): Outcome<Chain> {
  const { directory, now } = caller;
  steps.forEach(({ userId }, index) =>
    chosenMember(directory, userId, `steps.${index}.userId`, now),
  );
  const writes = chainWrites(caller, directory, steps);
  return {
    writes: writes.length > 0 ? [unchanged(directory), ...writes] : [],
    answer: chainView(caller, steps),
  };
}

/** An absence that is over, or whose stand-in has left, is as good as none. */
function standInView({ directory, now }: Caller, standIn?: StandIn | null): StandInAnswer {
  const member = presentMember(directory, standIn?.userId, now);
  const today = dayOf(now, directory.organisation.timeZone);
  return {
    standIn: standIn && member && standIn.to >= today ? { ...standIn, name: member.name } : null,
  };
}

function currentStandIn(caller: Caller): StandInAnswer {
  return standInView(caller, caller.directory.members.get(caller.userId)?.standIn);
}

function canStandIn({ directory, userId, now }: Caller, member: Member): boolean {
  return (
    member.userId !== userId &&
    presentMember(directory, member.userId, now) !== undefined &&
    can({ roles: member.roles, headOf: [] }, 'hazard.report')
  );
}

function candidatesFor(caller: Caller, q: string): AnswerOf<typeof standInApi.candidates> {
  const { directory, departmentId } = caller;
  const elsewhere = (member: Member): number => Number(member.departmentId !== departmentId);
  const items = [...directory.members.values()]
    .filter((member) => member.name.toLowerCase().includes(q.toLowerCase()))
    .filter((member) => canStandIn(caller, member))
    .sort((a, b) => elsewhere(a) - elsewhere(b))
    .slice(0, MOST_CANDIDATES)
    .map((member) => ({
      id: member.userId,
      name: member.name,
      departmentName: departmentName(directory, member.departmentId),
    }));
  return { items, next: null };
}

function standInWrites(
  caller: Caller,
  action: 'name' | 'end',
  { name, ...standIn }: StandIn & { name: string },
): Write[] {
  const { orgId, userId, departmentId } = caller;
  const detail = { standInId: standIn.userId, awayFrom: standIn.from, awayTo: standIn.to };
  const stored = action === 'name' ? JSON.stringify(standIn) : null;
  return [
    update('memberships', { orgId, userId }, { standIn: stored }),
    auditEvent(caller, {
      entity: 'stand_in',
      entityId: userId,
      action,
      subject: name,
      departmentId,
      detail,
    }),
  ];
}

function nameStandIn({ caller, body }: Call<typeof standInApi.set>): Outcome<StandInAnswer> {
  const member = chosenMember(caller.directory, body.userId, 'userId', caller.now);
  if (!canStandIn(caller, member)) throw unknownChoice('userId');
  const { standIn } = standInView(caller, body);
  if (!standIn) throw absenceIsOver();
  return { writes: standInWrites(caller, 'name', standIn), answer: { standIn } };
}

export function chainFeature(): Feature {
  return {
    routes: [
      respond(chainApi.get, ({ caller }) => chainView(caller, caller.directory.chain)),
      decide(chainApi.set, setChain),
      respond(standInApi.get, ({ caller }) => currentStandIn(caller)),
      respond(standInApi.candidates, ({ caller, query }) => candidatesFor(caller, query.q)),
      decide(standInApi.set, nameStandIn),
      decide(standInApi.end, ({ caller }) => {
        const { standIn } = currentStandIn(caller);
        const writes = standIn ? standInWrites(caller, 'end', standIn) : [];
        return { writes, answer: { standIn: null } };
      }),
    ],
  };
}
