import { queryClient } from './query-cache';

/** Fetches what is on screen again, with requests that leave after the write just made. */
export function refreshAfterWrite(): void {
  const cache = queryClient.getQueryCache();
  const underWay = cache.getAll().map((query) => ({ query, request: query.promise }));
  void queryClient.invalidateQueries({ refetchType: 'active' });
  // react-query replaces a request only if its query has data. A first one runs on, and its
  // answer, which may be older than the write, would then count as fresh.
  for (const { query, request } of underWay) {
    const again = (): Promise<void> =>
      queryClient.invalidateQueries({ predicate: (other) => other === query });
    if (request === query.promise) void request?.then(again, again);
  }
}
