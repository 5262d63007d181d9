import {
  latestReadings,
  type Reading,
  readingApi,
  readingsOf,
} from '@safety/domain/checklists/readings';
import { MINUTE } from '@safety/domain/common/time';
import type { Task } from '@safety/domain/inspections/views';
import { useMemo } from 'react';

import { useApi } from '@/hooks/use-api';

import { useQueuedRuns } from './queued-runs';

/** Fetches the last value of a round's numbers, which keeps them for a walk without a signal. */
export function useFetchedReadings({ templateId, points, state }: Task): Reading[] | undefined {
  const enabled = state !== 'done' && Boolean(points?.some(({ kind }) => kind === 'number'));
  const params = { id: templateId };
  return useApi(readingApi.latest, { params, enabled, staleTime: MINUTE }).data?.items;
}

/** By the check's key. A round that is still in the Outbox counts too. */
export function useLastReadings(task: Task): ReadonlyMap<string, Reading> {
  const fetched = useFetchedReadings(task);
  const queued = useQueuedRuns();
  const { templateId } = task;
  return useMemo(() => {
    const unsent = [...queued.values()].flatMap(({ task: done }) =>
      done?.templateId === templateId ? readingsOf(done.id, done.results) : [],
    );
    return latestReadings([...(fetched ?? []), ...unsent]);
  }, [fetched, queued, templateId]);
}
