import { sittingApi } from '@safety/domain/exams/api';
import { isWaiting } from '@safety/domain/exams/marking';

import { useApi } from '@/hooks/use-api';

export function useWaitingExams(): number | undefined {
  return useApi(sittingApi.assigned).data?.items.filter(isWaiting).length;
}
