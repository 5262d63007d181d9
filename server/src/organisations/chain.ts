import { type Chain, chainApi } from '@safety/domain/alerts/chain-api';
import { found } from '@safety/domain/common/refusal';
import { checkVersion } from '@safety/domain/common/version';
import {
  alertableMember,
  type ChainStep,
  type Directory,
  holdersOf,
  memberName,
} from '@safety/domain/organisations/directory';

import { changesBetween } from '../audit/changes';
import { contentVersion } from '../platform/content-version';
import { toJson } from '../platform/db/json';
import { insert, type Outcome, remove, updateAll, type Write } from '../platform/db/writes';
import { emit } from '../platform/events';
import type { Feature } from '../platform/feature';
import type { Author, Caller } from '../platform/http/caller';
import { type Call, decide, respond } from '../platform/http/routes';
import { chosen, chosenMember } from './choices';
import { guardDirectory, type Services } from './directories';
import type { WaitingWork } from './directory-change';

function chainView({ now }: Caller, directory: Directory, departmentId?: string): Chain {
  const { criticalMinutes, departmentChains } = directory;
  const steps = departmentId
    ? (departmentChains[found(directory.departments.get(departmentId)).id] ?? [])
    : directory.chain;
  return {
    criticalMinutes,
    steps: steps.map((step) => ({
      ...step,
      name: memberName(directory, step.userId) ?? '',
      hasLeft: !alertableMember(directory, step.userId, now),
    })),
    departments: [...directory.departments.values()]
      .filter(({ id, archived }) => !archived && departmentChains[id])
      .map(({ id, name }) => ({ id, name })),
    adminNames: holdersOf(directory, 'admin', now).map(({ name }) => name),
    version: contentVersion({ steps, criticalMinutes }),
  };
}

function named(directory: Directory, steps: readonly ChainStep[] = []): object[] {
  return steps.map((step) => ({ ...step, name: memberName(directory, step.userId) }));
}

function departmentChainWrites(author: Author, before: Directory, after: Directory): Write[] {
  const events = [...before.departments.values()].flatMap(({ id, name }) => {
    const changes = changesBetween(
      { chainSteps: named(before, before.departmentChains[id]) },
      { chainSteps: named(after, after.departmentChains[id]) },
    );
    if (!changes) return [];
    const detail = { ...changes, chainDepartment: name };
    return emit('chain.update', { author, entityId: id, subject: name, departmentId: id, detail });
  });
  if (events.length === 0) return [];
  const departmentChains = toJson(after.departmentChains);
  return [updateAll('organisations', { id: author.orgId }, { departmentChains }), ...events];
}

function organisationChainWrites(author: Author, before: Directory, after: Directory): Write[] {
  const { orgId } = author;
  const { chain, criticalMinutes } = after;
  const detail = changesBetween(
    { chainSteps: named(before, before.chain), criticalMinutes: before.criticalMinutes },
    { chainSteps: named(after, chain), criticalMinutes },
  );
  if (!detail) return [];
  const subject = before.organisation.name;
  return [
    remove('escalationSteps', { orgId }),
    ...chain.map((step, index) =>
      insert('escalationSteps', { orgId, position: index + 1, ...step }),
    ),
    updateAll('organisations', { id: orgId }, { criticalMinutes }),
    emit('chain.update', { author, entityId: orgId, subject, detail }),
  ];
}

/** Replaces the chains that differ. */
export function chainWrites(author: Author, before: Directory, after: Directory): Write[] {
  return [
    ...organisationChainWrites(author, before, after),
    ...departmentChainWrites(author, before, after),
  ];
}

function withChain(directory: Directory, steps: ChainStep[], departmentId?: string): Directory {
  if (!departmentId) return { ...directory, chain: steps };
  const { [departmentId]: _, ...others } = directory.departmentChains;
  const departmentChains = steps.length > 0 ? { ...others, [departmentId]: steps } : others;
  return { ...directory, departmentChains };
}

async function setChain(
  work: WaitingWork,
  { caller, body }: Call<typeof chainApi.set>,
): Promise<Outcome<Chain>> {
  const { directory, now } = caller;
  const { steps, version, departmentId, criticalMinutes = directory.criticalMinutes } = body;
  if (departmentId) chosen(directory.departments, departmentId, 'departmentId');
  checkVersion(version, chainView(caller, directory, departmentId).version);
  steps.forEach(({ userId }, index) =>
    chosenMember(directory, userId, `steps.${index}.userId`, now),
  );
  const after = { ...withChain(directory, steps, departmentId), criticalMinutes };
  const writes = chainWrites(caller, directory, after);
  const following = await work.followChange({ author: caller, before: directory, after });
  return {
    writes: writes.length > 0 ? [guardDirectory(directory), ...writes, ...following] : [],
    answer: chainView(caller, after, departmentId),
  };
}

export function chainFeature(_: Services, work: WaitingWork): Feature {
  return {
    routes: [
      respond(chainApi.get, ({ caller, query }) =>
        chainView(caller, caller.directory, query.departmentId),
      ),
      decide(chainApi.set, (call) => setChain(work, call)),
    ],
  };
}
