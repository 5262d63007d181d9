import { SECOND } from '@safety/domain/common/time';
import { emergencyApi } from '@safety/domain/emergency/api';
import { hazardApi } from '@safety/domain/hazards/api';
import { taskApi } from '@safety/domain/inspections/api';
import { organisationApi } from '@safety/domain/organisations/api';
import {
  dehydrate,
  type DehydratedState,
  hydrate,
  type InfiniteData,
  type Query,
  QueryClient,
} from '@tanstack/react-query';
import Constants from 'expo-constants';
import { AppState } from 'react-native';

import { isTransient } from '@/api/errors';
import { log } from '@/lib/runtime/logging';
import { readJson, storage, writeJson } from '@/lib/storage';

import { CACHE_FORMAT, upgradeAnswer } from './cache-upgrade';
import { selectScope, useSession } from './session';

const PREFIX = 'queries|';
// A browser gives about five million characters, which the Outbox needs more than the cache does.
const STORED_CHARACTERS = 1_000_000;
const KEPT_QUERIES = 200;
const RELEASE = `${Constants.expoConfig?.version}/${CACHE_FORMAT}`;

/** Every key begins with the scope that it was fetched in. */
export const queryClient = new QueryClient({
  defaultOptions: {
    // The client retries by itself, and failing offline says more than waiting for ever.
    queries: { networkMode: 'always', retry: false, refetchOnReconnect: true, gcTime: Infinity },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

interface Snapshot extends DehydratedState {
  /** Another release of the app may expect other shapes. */
  release: string | undefined;
}

type StoredQuery = DehydratedState['queries'][number];

function isWorthStoring({ state, meta }: Query): boolean {
  const stillAllowed = state.error === null || isTransient(state.error);
  return state.data !== undefined && stillAllowed && meta?.stored !== false;
}

/** The last good answer, and of a list only its first page. */
function trimmed({ state, ...query }: StoredQuery): StoredQuery {
  const { pages, pageParams } = state.data as Partial<InfiniteData<unknown>>;
  const data = pageParams ? { pages: pages?.slice(0, 1), pageParams: [pageParams[0]] } : state.data;
  const settled = { error: null, fetchFailureReason: null, fetchMeta: null };
  return { ...query, state: { ...state, ...settled, data, status: 'success' } };
}

function save(scope: string): void {
  const cache = queryClient.getQueryCache();
  cache
    .findAll({ predicate: (query) => query.getObserversCount() === 0 })
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .slice(KEPT_QUERIES)
    .forEach((query) => cache.remove(query));

  // Queries in use are stored first. They include everything that is prefetched for offline work.
  const watched = ({ queryHash }: StoredQuery): number =>
    Math.sign(cache.get(queryHash)?.getObserversCount() ?? 0);
  let room = STORED_CHARACTERS;
  const queries = dehydrate(queryClient, { shouldDehydrateQuery: isWorthStoring })
    .queries.filter(({ queryKey }) => queryKey[0] === scope)
    .sort((a, b) => watched(b) - watched(a) || b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .map(trimmed)
    .filter((query) => (room -= JSON.stringify(query).length) >= 0);
  try {
    writeJson(PREFIX + scope, { release: RELEASE, mutations: [], queries });
  } catch {
    log.warn('No room to keep the cache for offline use');
  }
}

// Kept across app updates, since a phone may update overnight and next be opened offline.
const NEEDED_OFFLINE = [
  emergencyApi.get,
  organisationApi.structure,
  taskApi.agenda,
  hazardApi.list,
  hazardApi.get,
];

/** Another release's query in today's shape, or nothing if it is not needed or cannot be read. */
function upgraded({ state, ...query }: StoredQuery): StoredQuery[] {
  const endpoint = NEEDED_OFFLINE.find(({ path }) => path === query.queryKey[1]);
  if (!endpoint) return [];
  const { pages, pageParams } = state.data as Partial<InfiniteData<unknown>>;
  try {
    const answers = (pages ?? [state.data]).map((answer) => upgradeAnswer(endpoint, answer));
    const data = pages ? { pages: answers, pageParams } : answers[0];
    return [{ ...query, state: { ...state, data } }];
  } catch {
    return [];
  }
}

/** Drops, from memory and disk, everything that belongs to any other scope. */
function enter(scope: string): void {
  queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== scope });
  for (const key of storage.getAllKeys()) {
    if (key.startsWith(PREFIX) && key !== PREFIX + scope) storage.remove(key);
  }
  const snapshot = readJson<Snapshot>(PREFIX + scope);
  if (!snapshot) return;
  const queries =
    snapshot.release === RELEASE ? snapshot.queries : snapshot.queries.flatMap(upgraded);
  hydrate(queryClient, { ...snapshot, queries });
}

/** Keeps the cache on disk, and in step with who is signed in. Returns a function that stops. */
export function persistQueries(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function saveNow(): void {
    clearTimeout(timer);
    timer = undefined;
    const session = useSession.getState();
    if (session.orgId) save(selectScope(session));
  }
  const stopSaving = queryClient.getQueryCache().subscribe((event) => {
    if (event.type === 'updated') timer ??= setTimeout(saveNow, SECOND / 2);
  });
  // An app that leaves the screen may never run again, and would reopen on what it knew before.
  const leaving = AppState.addEventListener('change', () => (timer ? saveNow() : undefined));
  const stopFollowing = useSession.subscribe((now, before) => {
    if (selectScope(now) !== selectScope(before) || now.status !== before.status) {
      enter(selectScope(now));
    }
  });
  return () => {
    clearTimeout(timer);
    stopSaving();
    leaving.remove();
    stopFollowing();
  };
}
