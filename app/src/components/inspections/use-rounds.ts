import { MINUTE } from '@safety/domain/common/time';
import { offeredAt, roundsAt } from '@safety/domain/inspections/agenda';
import { taskApi } from '@safety/domain/inspections/api';
import { isOutstanding, opensLater } from '@safety/domain/inspections/model';
import type { Agenda, Task } from '@safety/domain/inspections/views';
import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useApi } from '@/hooks/use-api';
import { useMe, useMembership } from '@/hooks/use-membership';
import { useNow } from '@/hooks/use-now';

import { useQueuedRuns } from './queued-runs';
import { useStartedRounds } from './use-started-rounds';

interface Rounds {
  query: UseQueryResult<Agenda>;
  rounds: Task[];
  /** Those that can be walked now. */
  due: Task[];
}

/** The person's own rounds as this device knows them: fetched, worked out, half done or queued. */
export function useRounds(): Rounds {
  const query = useApi(taskApi.agenda, { refetchInterval: 5 * MINUTE });
  const { timeZone } = useMembership();
  const userId = useMe().id;
  const queued = useQueuedRuns();
  const now = useNow();
  const agenda = query.data;

  const listed = useMemo(() => {
    if (!agenda) return [];
    const timetable = { timeZone, roster: agenda.roster };
    const known = roundsAt(agenda, now, timetable).map((task) => queued.get(task.id)?.task ?? task);
    return offeredAt(known, userId, now, timetable);
  }, [agenda, queued, userId, now, timeZone]);
  const rounds = [...listed, ...useStartedRounds(listed, now)];
  return {
    query,
    rounds,
    due: rounds.filter((task) => isOutstanding(task) && !opensLater(task, now)),
  };
}
