import { DAY, MINUTE } from '@safety/domain/common/time';
import { SHIFT_LENGTH } from '@safety/domain/inspections/agenda';
import { taskApi } from '@safety/domain/inspections/api';
import { isOutstanding, stateAt } from '@safety/domain/inspections/model';
import type { Task } from '@safety/domain/inspections/views';
import { useQueries } from '@tanstack/react-query';
import { useEffect } from 'react';

import { apiQuery } from '@/hooks/use-api';
import { dropDraft, type RoundDraft, useRoundDrafts } from '@/stores/round-drafts';
import { selectScope, useSession } from '@/stores/session';

import { useQueuedRuns } from './queued-runs';

const KEPT_FOR = 30 * DAY;

/** Minus infinity for a round that was only scanned or tapped. */
function lastMarkedAt({ marks }: RoundDraft): number {
  return Math.max(...Object.values(marks).map((mark) => mark?.markedAt ?? -Infinity));
}

/**
 * Rounds that the person is in the middle of, though they have since been superseded, passed on or
 * left to the next shift. Each stays for a shift after its last mark, unless it is done or waived.
 */
export function useStartedRounds(listed: readonly Task[], now: number): Task[] {
  const scope = useSession(selectScope);
  const queued = useQueuedRuns();
  const strays = useRoundDrafts((drafts) =>
    Object.values(drafts).filter(
      ({ task }) => !listed.some(({ id }) => id === task.id) && !queued.get(task.id)?.task,
    ),
  );
  const recent = strays.filter(
    (draft) => queued.has(draft.task.id) || lastMarkedAt(draft) > now - SHIFT_LENGTH,
  );
  const answers = useQueries({
    queries: recent.map(({ task: { id } }) => ({
      ...apiQuery(scope, taskApi.get, { params: { id } }),
      staleTime: MINUTE,
    })),
  });

  const abandoned = strays.find(
    (draft) =>
      !recent.includes(draft) && Math.max(draft.startedAt, lastMarkedAt(draft)) < now - KEPT_FOR,
  )?.task.id;
  useEffect(() => {
    if (abandoned) dropDraft(abandoned);
  }, [abandoned]);

  return recent
    .map(({ task }, index): Task => answers[index]?.data ?? task)
    .filter(isOutstanding)
    .map((task) => ({ ...task, state: stateAt(Date.parse(task.overdueAt), now) }));
}
