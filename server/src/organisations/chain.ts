import { type Chain, chainApi } from '@safety/domain/alerts/chain-api';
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
import { insert, type Outcome, remove, updateAll, type Write } from '../platform/db/writes';
import { emit } from '../platform/events';
import type { Feature } from '../platform/feature';
import type { Author, Caller } from '../platform/http/caller';
import { type Call, decide, respond } from '../platform/http/routes';
import { chosenMember } from './choices';
import { guardDirectory, type Services } from './directories';
import type { WaitingWork } from './directory-change';

function chainView(
  { directory, now }: Caller,
  steps = directory.chain,
  criticalMinutes = directory.criticalMinutes,
): Chain {
  return {
    criticalMinutes,
    steps: steps.map((step) => ({
      ...step,
      name: memberName(directory, step.userId) ?? '',
      hasLeft: !alertableMember(directory, step.userId, now),
    })),
    adminNames: holdersOf(directory, 'admin', now).map(({ name }) => name),
    version: contentVersion({ steps, criticalMinutes }),
  };
}

/** Replaces the chain. There is nothing to write if it is the same. */
export function chainWrites(
  author: Author,
  directory: Directory,
  steps: readonly ChainStep[],
  criticalMinutes = directory.criticalMinutes,
): Write[] {
  const { orgId } = author;
  const audited = (chain: readonly ChainStep[]): Record<string, unknown> => ({
    chainSteps: chain.map((step) => ({ ...step, name: memberName(directory, step.userId) })),
  });
  const detail = changesBetween(
    { ...audited(directory.chain), criticalMinutes: directory.criticalMinutes },
    { ...audited(steps), criticalMinutes },
  );
  if (!detail) return [];
  const subject = directory.organisation.name;
  return [
    remove('escalationSteps', { orgId }),
    ...steps.map((step, index) =>
      insert('escalationSteps', { orgId, position: index + 1, ...step }),
    ),
    updateAll('organisations', { id: orgId }, { criticalMinutes }),
    emit('chain.update', { author, entityId: orgId, subject, detail }),
  ];
}

async function setChain(
  work: WaitingWork,
  { caller, body }: Call<typeof chainApi.set>,
): Promise<Outcome<Chain>> {
  const { directory, now } = caller;
  const { steps, version, criticalMinutes = directory.criticalMinutes } = body;
  checkVersion(version, chainView(caller).version);
  steps.forEach(({ userId }, index) =>
    chosenMember(directory, userId, `steps.${index}.userId`, now),
  );
  const writes = chainWrites(caller, directory, steps, criticalMinutes);
  const after = { ...directory, chain: steps, criticalMinutes };
  const following = await work.followChange({ author: caller, before: directory, after });
  return {
    writes: writes.length > 0 ? [guardDirectory(directory), ...writes, ...following] : [],
    answer: chainView(caller, steps, criticalMinutes),
  };
}

export function chainFeature(_: Services, work: WaitingWork): Feature {
  return {
    routes: [
      respond(chainApi.get, ({ caller }) => chainView(caller)),
      decide(chainApi.set, (call) => setChain(work, call)),
    ],
  };
}
