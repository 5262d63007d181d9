import { MINUTE } from '@safety/domain/common/time';
import type { OpenHazard } from '@safety/domain/hazards/views';
import { templateApi } from '@safety/domain/inspections/api';

import { useApi } from '@/hooks/use-api';

const NONE: OpenHazard[] = [];

/** What is already open where a template's rounds go, from the cache when there is no signal. */
export function useOpenHazards({ templateId: id }: { templateId: string }): OpenHazard[] {
  const options = { params: { id }, staleTime: MINUTE };
  return useApi(templateApi.openHazards, options).data?.items ?? NONE;
}
