import type { Page } from '@safety/domain/common/fields';
import { deviceApi } from '@safety/domain/devices/api';
import type { Device } from '@safety/domain/devices/views';
import { type InfiniteData, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { useApi } from '@/hooks/use-api';
import { selectScope, useSession } from '@/stores/session';

import { usePolling } from '../use-polling';

/** Shows the list's cached row while loading, so that the still and the video start at once. */
export function useDevice(id: string): UseQueryResult<Device> {
  const queryClient = useQueryClient();
  const queryKey = [useSession(selectScope), deviceApi.list.path];
  const placeholderData = (): Device | undefined =>
    queryClient
      .getQueriesData<InfiniteData<Page<Device>>>({ queryKey, type: 'active' })
      .flatMap(([, list]) => list?.pages.flatMap(({ items }) => items) ?? [])
      .find((device) => device.id === id);
  const options = { params: { id }, placeholderData, ...usePolling(5) };
  return useApi(deviceApi.get, options);
}
