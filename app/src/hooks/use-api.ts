import type { AnswerOf, Endpoint } from '@safety/domain/common/endpoint';
import type { Page } from '@safety/domain/common/fields';
import {
  type InfiniteData,
  type QueryFunction,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo, useRef } from 'react';

import {
  callLoosely,
  type Input,
  type LooseInput,
  type OptionsArgument,
  type Target,
} from '@/api/client';
import { ApiError, isTransient } from '@/api/errors';
import { newId } from '@/lib/runtime/ids';
import { refreshAfterWrite } from '@/stores/refresh-after-write';
import { selectScope, useSession } from '@/stores/session';

interface Reading {
  enabled?: boolean;
  staleTime?: number;
  refetchInterval?: number;
}

/** One read's key and request. `useApi` suits all but a varying number of reads. */
export function apiQuery<E extends Endpoint>(
  scope: string,
  endpoint: E,
  { params, query }: LooseInput,
): { queryKey: QueryKey; queryFn: QueryFunction<AnswerOf<E>> } {
  return {
    queryKey: [scope, endpoint.path, { params, query }],
    queryFn: ({ signal }) => callLoosely(endpoint, { params, query, signal }),
  };
}

export function useApi<E extends Endpoint>(
  endpoint: E,
  ...[options]: OptionsArgument<Target<E> & Reading>
): UseQueryResult<AnswerOf<E>> {
  const { params, query, ...reading } = (options ?? {}) as LooseInput & Reading;
  return useQuery({
    ...reading,
    ...apiQuery(useSession(selectScope), endpoint, { params, query }),
  });
}

type ItemOf<E extends Endpoint> = AnswerOf<E> extends Page<infer Item> ? Item : never;

export type ApiList<Item> = UseInfiniteQueryResult<InfiniteData<Page<Item>>> & {
  items: Item[];
  /** Safe to call at every scroll to the end. */
  loadMore: () => void;
};

/** A keyset-paged list. Its rows stay on screen while a changed filter loads. */
export function useApiList<E extends Endpoint>(
  endpoint: E,
  ...[options]: OptionsArgument<Target<E> & Reading>
): ApiList<ItemOf<E>> {
  const { params, query, ...reading } = (options ?? {}) as LooseInput & Reading;
  const scope = useSession(selectScope);
  const list = useInfiniteQuery({
    ...reading,
    queryKey: [scope, endpoint.path, { params, query }, 'pages'],
    queryFn: async ({ pageParam, signal }) => {
      const input = { params, query: { ...query, cursor: pageParam ?? undefined }, signal };
      return (await callLoosely(endpoint, input)) as Page<ItemOf<E>>;
    },
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.next,
    placeholderData: (rows, previous) => (previous?.queryKey[0] === scope ? rows : undefined),
  });
  const items = useMemo(() => list.data?.pages.flatMap((page) => page.items) ?? [], [list.data]);
  const loadMore = (): void => {
    if (list.hasNextPage && !list.isFetching) void list.fetchNextPage();
  };
  return { ...list, items, loadMore };
}

/** A write. What is on screen is fetched again after it, and after losing a race (409). */
export function useApiMutation<E extends Endpoint>(
  endpoint: E,
): UseMutationResult<AnswerOf<E>, Error, Input<E>> {
  // The write whose outcome is unknown. Sending it again must not store it twice.
  const unanswered = useRef<{ input: string; idempotencyKey: string } | null>(null);
  return useMutation({
    mutationFn: (variables: Input<E>) => {
      const input = JSON.stringify(variables);
      if (unanswered.current?.input !== input) {
        unanswered.current = { input, idempotencyKey: newId() };
      }
      const { idempotencyKey } = unanswered.current;
      return callLoosely(endpoint, { ...(variables as LooseInput), idempotencyKey });
    },
    onSettled: (_answer, error) => {
      if (!isTransient(error)) unanswered.current = null;
      if (!error || (error instanceof ApiError && error.status === 409)) {
        refreshAfterWrite();
      }
    },
  });
}
