import type { AnswerOf } from '@safety/domain/common/endpoint';
import type { Language } from '@safety/domain/common/language';
import { toIso } from '@safety/domain/common/time';
import type { obligationApi, WaitingItem } from '@safety/domain/obligations/api';
import { type Obligation, priorityOf } from '@safety/domain/obligations/model';
import { departmentName } from '@safety/domain/organisations/directory';

import type { Caller } from '../platform/http/caller';
import { badCursor, pageFrom } from '../platform/http/paging';
import type { ObligationKind } from './kind';

interface Ranked {
  kind: string;
  obligation: Obligation;
  /** Its place in the list, and the cursor of the page after it. */
  key: string;
}

function itemView({ kind, obligation }: Ranked, caller: Caller, language: Language): WaitingItem {
  const { title, action, dueAt, escalation, ...same } = obligation;
  return {
    kind,
    ...same,
    title: title[language],
    departmentName: departmentName(caller.directory, same.departmentId),
    action: { name: action.name, label: action.label[language] },
    dueAt: toIso(dueAt),
    overdue: dueAt !== null && dueAt <= caller.now,
    escalationLevel: escalation?.level ?? 0,
  };
}

async function rankedOfKind(kind: ObligationKind, caller: Caller): Promise<Ranked[]> {
  return (await kind.waitingOn(caller)).map((row) => {
    const obligation = kind.describe(row, caller.directory, caller.now);
    const key = [priorityOf(obligation), kind.name, obligation.id].join('.');
    return { kind: kind.name, obligation, key };
  });
}

export async function waitingOn(
  kinds: readonly ObligationKind[],
  caller: Caller,
  { cursor = '', limit }: { cursor?: string; limit: number },
  language: Language,
): Promise<AnswerOf<typeof obligationApi.mine>> {
  if (cursor && !/^\d\.\d{16}\./.test(cursor)) throw badCursor();
  const byKind = await Promise.all(kinds.map((kind) => rankedOfKind(kind, caller)));
  const rest = byKind
    .flat()
    .filter(({ key }) => key > cursor)
    .sort((a, b) => (a.key < b.key ? -1 : 1));
  const view = (ranked: Ranked): WaitingItem => itemView(ranked, caller, language);
  return {
    ...pageFrom(rest, limit, ({ key }) => key, view),
    counts: Object.fromEntries(kinds.map(({ name }, index) => [name, byKind[index]?.length ?? 0])),
  };
}
