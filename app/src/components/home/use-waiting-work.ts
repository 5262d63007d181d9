import { MINUTE } from '@safety/domain/common/time';
import { hazardApi } from '@safety/domain/hazards/api';
import { obligationApi, type WaitingItem } from '@safety/domain/obligations/api';

import { shownData } from '@/components/common/query-view';
import { useWaitingTasks } from '@/components/inspections/use-waiting-tasks';
import { type ApiList, useApiList } from '@/hooks/use-api';
import { useQueued } from '@/hooks/use-queued';
import { isRefused, type OutboxItem } from '@/lib/outbox/item';

export type Place = 'above' | 'between' | 'below';

export interface WaitingWork {
  query: ApiList<WaitingItem>;
  /** By kind. Undefined until the server has been heard from. */
  counts: Record<string, number> | undefined;
  /** The work other than rounds, cut at the first overdue round and at the first that is not. */
  parts: Record<Place, WaitingItem[]>;
  /** The part that a further page would add to. */
  last: Place;
}

/** The server's list, less what has been done on this device. Rounds are the task list's. */
export function useWaitingWork(): WaitingWork {
  const query = useApiList(obligationApi.mine, { query: {}, refetchInterval: 5 * MINUTE });
  const round = useWaitingTasks();
  const queued: Record<string, OutboxItem<unknown>[]> = {
    hazard: useQueued(hazardApi.rectify),
    recheck: [...useQueued(hazardApi.recheck), ...useQueued(hazardApi.reportRecurrence)],
  };
  const [page] = shownData(query)?.pages ?? [];
  const isDone = ({ kind, id }: WaitingItem): boolean =>
    (queued[kind] ?? []).some((item) => item.payload.params.id === id && !isRefused(item));

  const listed = page ? query.items : [];
  const items = listed.filter((item) => !isDone(item));
  const parts: WaitingWork['parts'] = { above: [], between: [], below: [] };
  let last: Place = 'above';
  for (const item of items) {
    if (item.kind !== 'round') parts[last].push(item);
    else if (round > 0 && last !== 'below') last = item.overdue ? 'between' : 'below';
  }
  const counts = (page as { counts?: Record<string, number> } | undefined)?.counts;
  const done = listed.filter(isDone);
  const left = Object.entries(counts ?? {}).map(([kind, count]) => [
    kind,
    count - done.filter((item) => item.kind === kind).length,
  ]);
  return {
    query,
    counts: counts && { ...Object.fromEntries(left), round },
    parts,
    last,
  };
}
