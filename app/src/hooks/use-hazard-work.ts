import { hazardApi } from '@safety/domain/hazards/api';
import type { HazardDetail } from '@safety/domain/hazards/views';

import { isRefused, type OutboxItem } from '@/lib/outbox/item';
import type { QueuedBody } from '@/services/outbox.service';

import { useQueued } from './use-queued';

interface QueuedWork {
  start?: OutboxItem;
  attempt?: OutboxItem<QueuedBody<typeof hazardApi.rectify>>;
}

/** What the person has done on a hazard that the server has yet to take. */
export function useQueuedWork(hazardId: string | undefined): QueuedWork {
  const isOfHazard = ({ payload }: OutboxItem): boolean => payload.params.id === hazardId;
  return {
    start: useQueued(hazardApi.start).filter(isOfHazard).at(-1),
    attempt: useQueued(hazardApi.rectify).find(isOfHazard),
  };
}

/**
 * Adjusts the server's moves for the Outbox. Opening a hazard queues its start, so whoever may
 * start may also rectify, unless a rectification of theirs is already on its way.
 */
export function useQueuedMoves(hazard: HazardDetail | undefined): HazardDetail | undefined {
  const { attempt } = useQueuedWork(hazard?.id);
  if (!hazard) return undefined;
  const others = hazard.moves.filter((move) => move !== 'rectify');
  const isTheirs = hazard.moves.includes('start') || hazard.moves.includes('rectify');
  const mayRectify = isTheirs && (!attempt || isRefused(attempt));
  return { ...hazard, moves: mayRectify ? [...others, 'rectify'] : others };
}
