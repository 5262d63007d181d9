import { type Check, checksOf } from '@safety/domain/checklists/checks';
import type { Task } from '@safety/domain/inspections/views';
import { useMemo } from 'react';

import { useNow } from '@/hooks/use-now';
import { hasLapsed, type RoundDraft, useRoundDrafts } from '@/stores/round-drafts';

/** Without its marks, so that a mark draws nothing again. Undefined until the first mark or scan. */
export type BegunRound = Pick<RoundDraft, 'task' | 'scannedAt'> | undefined;

export function useBegunRound({ id }: Task): BegunRound {
  const now = useNow();
  return useRoundDrafts(({ [id]: draft }) =>
    draft && !hasLapsed(draft, now) ? { task: draft.task, scannedAt: draft.scannedAt } : undefined,
  );
}

/**
 * What is to be marked. An item that has left the round since the walk began is dropped, unless
 * it has a mark already. The other checks keep their `index`.
 */
export function useChecks(task: Task): Check[] {
  const walked = useBegunRound(task)?.task ?? task;
  const all = useMemo(() => checksOf(walked), [walked]);
  const withdrawn = useMemo(() => {
    const current = new Set(task.items?.map(({ id }) => id));
    return current.size > 0 ? all.filter(({ item }) => item && !current.has(item.id)) : [];
  }, [all, task.items]);
  const dropped = useRoundDrafts((drafts) => {
    const marked = withdrawn.filter(({ key }) => drafts[task.id]?.marks[key]);
    return new Set(withdrawn.filter(({ item }) => !marked.some((check) => check.item === item)));
  });
  return useMemo(() => all.filter((check) => !dropped.has(check)), [all, dropped]);
}
