import { MINUTE } from '@safety/domain/common/time';
import { type RosterView, shiftApi } from '@safety/domain/shifts/api';
import type { UseQueryResult } from '@tanstack/react-query';

import { useApi } from '@/hooks/use-api';

export function useRoster(): UseQueryResult<RosterView> {
  return useApi(shiftApi.roster, { staleTime: MINUTE });
}
