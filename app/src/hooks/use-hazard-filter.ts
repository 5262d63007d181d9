import { type HazardFilter, hazardFilter } from '@safety/domain/hazards/api';

import { useAddressFilter } from './use-address-filter';

export function useHazardFilter(): [HazardFilter, (filter: HazardFilter) => void] {
  return useAddressFilter(hazardFilter);
}
