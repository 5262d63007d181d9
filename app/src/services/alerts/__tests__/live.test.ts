import { QueryObserver } from '@tanstack/react-query';

import { queryClient } from '@/stores/query-cache';
import { useSession } from '@/stores/session';

import { startLiveUpdates } from '../live';
import { readStream } from '../stream';

jest.mock('../stream', () => ({ readStream: jest.fn(() => new Promise(() => undefined)) }));
jest.mock('../present', () => ({ catchUp: async () => undefined }));

const PATHS = ['/hazards', '/inbox/counts', '/emergency', '/audit'];

test('a change renews the queries that show its topics, and all of them if it names none', async () => {
  jest.useFakeTimers();
  useSession.setState({ orgId: 'ours' });
  const fetched = [];
  for (const path of PATHS) {
    const queryFn = async () => fetched.push(path);
    new QueryObserver(queryClient, { queryKey: ['scope', path], queryFn }).subscribe(() => null);
  }
  const stop = startLiveUpdates();
  await jest.advanceTimersByTimeAsync(0);
  const [[, , onEvent]] = readStream.mock.calls;

  async function fetchedAfter(events) {
    fetched.length = 0;
    for (const [event, data] of Object.entries(events)) onEvent({ event, data });
    await jest.advanceTimersByTimeAsync(10_000);
    return fetched;
  }
  expect(await fetchedAfter({ topics: 'hazard', changed: 'ours' })).toEqual(['/hazards', '/audit']);
  expect(await fetchedAfter({ topics: 'alarm inbox', changed: 'ours' })).toEqual([
    '/inbox/counts',
    '/audit',
  ]);
  expect(await fetchedAfter({ topics: 'hazard', changed: 'theirs' })).toEqual([]);
  expect(await fetchedAfter({ changed: 'ours' })).toEqual(PATHS);
  stop();
  queryClient.clear();
});
