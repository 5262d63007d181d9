import { MINUTE } from '@safety/domain/common/time';
import { hazardApi } from '@safety/domain/hazards/api';
import type { Hazard } from '@safety/domain/hazards/views';
import type { Task } from '@safety/domain/inspections/views';

import { useApi } from '@/hooks/use-api';

export type RoundPlace = Pick<Task, 'areaId' | 'departmentId'>;

/** What is already open where a round goes, from the cache when there is no signal. */
export function useOpenHazards({ areaId, departmentId }: RoundPlace): Hazard[] {
  const place = areaId ? { areaId } : { departmentId };
  const query = { ...place, state: 'open', limit: 20 } as const;
  return useApi(hazardApi.list, { query, staleTime: MINUTE }).data?.items ?? [];
}
