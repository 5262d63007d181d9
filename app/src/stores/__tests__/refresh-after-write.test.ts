import { QueryObserver } from '@tanstack/react-query';

import { queryClient } from '../query-cache';
import { refreshAfterWrite } from '../refresh-after-write';

beforeEach(() => jest.useFakeTimers());
afterEach(() => queryClient.clear());

/** A query on screen. Each request reads the server at once, and is answered when the test says. */
function watch(options = {}) {
  const server = { value: 'before', requests: 0 };
  const unanswered = [];
  const observer = new QueryObserver(queryClient, {
    ...options,
    queryKey: ['scope', '/thing'],
    queryFn() {
      const { value } = server;
      server.requests++;
      return new Promise((resolve) => unanswered.push(() => resolve(value)));
    },
  });
  observer.subscribe(() => undefined);
  function write() {
    server.value = 'after';
    refreshAfterWrite();
  }
  async function settle() {
    while (unanswered.length > 0) {
      unanswered.shift()();
      await jest.advanceTimersByTimeAsync(0);
    }
    return { shown: observer.getCurrentResult().data, requests: server.requests };
  }
  return { write, settle };
}

test.each([
  ['its first request', {}],
  ['a later request', { initialData: 'stored' }],
])('a write shows on a screen that had %s under way', async (_name, options) => {
  const { write, settle } = watch(options);
  write();
  expect(await settle()).toEqual({ shown: 'after', requests: 2 });
});

test('a screen at rest asks once', async () => {
  const { write, settle } = watch();
  await settle();
  write();
  expect(await settle()).toEqual({ shown: 'after', requests: 2 });
});

test('a download that never changes is neither cut short nor repeated', async () => {
  const { write, settle } = watch({ staleTime: ({ state }) => (state.data ? 'static' : 0) });
  write();
  expect(await settle()).toEqual({ shown: 'before', requests: 1 });
});
