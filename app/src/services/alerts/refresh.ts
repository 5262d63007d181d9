import { isAffected } from '@safety/domain/alerts/topics';
import { SECOND } from '@safety/domain/common/time';
import { focusManager, type QueryFilters } from '@tanstack/react-query';

import { queryClient } from '@/stores/query-cache';

const AT_MOST_EVERY = 3 * SECOND;

function showing(topics: ReadonlySet<string>): QueryFilters {
  return {
    predicate: ({ queryKey, observers }) =>
      isAffected(String(queryKey[1]), topics) &&
      !observers.some(({ options }) => options.staleTime === Infinity),
  };
}

/** Fetches what shows these topics again when asked, but not more often than every few seconds. */
export function createRefresher(): { request(topics: string[]): void; stop(): void } {
  let wanted = new Set<string>();
  let resting: ReturnType<typeof setTimeout> | undefined;

  function run(): void {
    resting = undefined;
    if (wanted.size === 0) return;
    const affected = showing(wanted);
    // A request under way is left to finish, and may have been answered before the change.
    wanted = new Set(queryClient.isFetching(affected) > 0 ? wanted : []);
    // An app in the background refetches when it returns to the foreground.
    const refetchType = focusManager.isFocused() ? 'active' : 'none';
    void queryClient.invalidateQueries({ ...affected, refetchType }, { cancelRefetch: false });
    resting = setTimeout(run, AT_MOST_EVERY);
  }

  return {
    request(topics) {
      for (const topic of topics) wanted.add(topic);
      if (!resting) run();
    },
    stop: () => clearTimeout(resting),
  };
}
