import { alarmApi } from '@safety/domain/devices/alarm-api';

import { useApi } from '@/hooks/use-api';
import { useCan } from '@/hooks/use-membership';

export function useWaitingAlarms(): number | undefined {
  return useApi(alarmApi.counts, { enabled: useCan('records.read') }).data?.waiting;
}
