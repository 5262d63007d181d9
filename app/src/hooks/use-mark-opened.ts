import { inboxApi } from '@safety/domain/alerts/inbox-api';
import { focusManager } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useSyncExternalStore } from 'react';

import { call } from '@/api/client';
import { log } from '@/lib/runtime/logging';
import { refreshAfterWrite } from '@/stores/refresh-after-write';

/**
 * Records that the person has a hazard, round or alarm in front of them, each time that they come
 * to its screen. An alert that arrives while the screen sits unattended stays unopened.
 */
export function useMarkOpened(subjectId: string | undefined): void {
  const inForeground = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const inView = useIsFocused() && inForeground;

  useEffect(() => {
    if (!inView || !subjectId) return;
    call(inboxApi.opened, { body: { subjectId } }).then(
      ({ opened }) => (opened > 0 ? refreshAfterWrite() : undefined),
      () => log.warn('Opening an alert could not be recorded'),
    );
  }, [inView, subjectId]);
}
