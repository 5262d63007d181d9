import { MINUTE } from '@safety/domain/common/time';
import { offeredAt, roundsAt } from '@safety/domain/inspections/agenda';
import { taskApi } from '@safety/domain/inspections/api';
import { stateAt } from '@safety/domain/inspections/model';
import type { Agenda, Task } from '@safety/domain/inspections/views';
import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useApi } from '@/hooks/use-api';
import { useMembership } from '@/hooks/use-membership';
import { useNow } from '@/hooks/use-now';
import { useRoundDrafts } from '@/stores/round-drafts';

import { useQueuedRuns } from './queued-runs';

/** The person's own rounds as this device knows them: fetched, worked out, half done or queued. */
export function useRounds(): { query: UseQueryResult<Agenda>; rounds: Task[] } {
  const query = useApi(taskApi.agenda, { refetchInterval: 5 * MINUTE });
  const { timeZone } = useMembership();
  const drafts = useRoundDrafts();
  const queued = useQueuedRuns();
  const now = useNow();
  const agenda = query.data;

  const rounds = useMemo(() => {
    const known = (agenda ? roundsAt(agenda, now, timeZone) : []).map(
      (task) => queued.get(task.id)?.task ?? task,
    );
    const offered = offeredAt(known, now, timeZone);
    // Work that has been started stays in view, though its round was superseded or passed on.
    const started = Object.values(drafts)
      .map(({ task }) => task)
      .filter(({ id }) => !offered.some((task) => task.id === id) && !queued.get(id)?.task)
      .map((task) => ({
        ...task,
        state: stateAt({ done: false, overdueAt: Date.parse(task.overdueAt) }, now),
      }));
    return [...offered, ...started];
  }, [agenda, drafts, queued, now, timeZone]);
  return { query, rounds };
}
