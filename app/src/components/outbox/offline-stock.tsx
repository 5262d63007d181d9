import { emergencyApi } from '@safety/domain/emergency/api';
import { hazardApi } from '@safety/domain/hazards/api';
import type { Hazard } from '@safety/domain/hazards/views';
import { taskApi } from '@safety/domain/inspections/api';
import { type ReactNode, useEffect } from 'react';

import { useApi, useApiList } from '@/hooks/use-api';
import { useMe } from '@/hooks/use-membership';
import { useStructure } from '@/hooks/use-structure';

/** Fetched again only when the list shows a newer version, not whenever anything changes. */
function Detail({ hazard: { id, version }, listedAt }: { hazard: Hazard; listedAt: number }): null {
  const { data, refetch } = useApi(hazardApi.get, { params: { id }, enabled: false });
  const behind = (data?.version ?? 0) < version;
  useEffect(() => {
    if (behind) void refetch({ cancelRefetch: false });
  }, [behind, listedAt, refetch]);
  return null;
}

/** Keeps in the cache what a person needs with no signal, whether or not they have opened it. */
export function OfflineStock(): ReactNode {
  const me = useMe();
  useStructure();
  useApi(emergencyApi.get);
  useApi(taskApi.agenda);
  useApiList(hazardApi.list, { query: {} });
  useApiList(hazardApi.list, { query: { mine: true } });
  const waiting = useApiList(hazardApi.list, { query: { waiting: true } });
  return waiting.items
    .filter(({ assigneeId }) => assigneeId === me.id)
    .map((hazard) => <Detail key={hazard.id} hazard={hazard} listedAt={waiting.dataUpdatedAt} />);
}
