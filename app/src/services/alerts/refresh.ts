import { SECOND } from '@safety/domain/common/time';
import { focusManager, type QueryFilters } from '@tanstack/react-query';

import { queryClient } from '@/stores/query-cache';

const AT_MOST_EVERY = 3 * SECOND;

const LIVE: QueryFilters = {
  predicate: ({ observers }) => !observers.some(({ options }) => options.staleTime === Infinity),
};

/** Fetches what is on screen again when asked, but not more often than every few seconds. */
export function createRefresher(): { request(): void; stop(): void } {
  let wanted = false;
  let resting: ReturnType<typeof setTimeout> | undefined;

  function run(): void {
    resting = undefined;
    if (!wanted) return;
    // A request under way is left to finish, and may have been answered before the change.
    wanted = queryClient.isFetching(LIVE) > 0;
    // An app that nobody is looking at fetches when they come back to it.
    const refetchType = focusManager.isFocused() ? 'active' : 'none';
    void queryClient.invalidateQueries({ ...LIVE, refetchType }, { cancelRefetch: false });
    resting = setTimeout(run, AT_MOST_EVERY);
  }

  return {
    request() {
      wanted = true;
      if (!resting) run();
    },
    stop: () => clearTimeout(resting),
  };
}
