import { type Page, type ServerStatus, type Topic, statusRoutes } from '@sports-complex/contract';
import {
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
  keepPreviousData,
  notifyManager,
  useInfiniteQuery,
  useMutation,
  useQuery,
} from '@tanstack/react-query';
import { useState } from 'react';
import { toast } from '@/lib/toast';
import { call } from './call';
import { syncClock } from './clock';
import { useIsOnline } from './connectivity';
import { useServerAddress } from './device';
import { type AppQueryKey, forgetEmptyLists, invalidate } from './query-client';
import { asOneAction } from './retry-keys';

export function useServerStatus(): UseQueryResult<ServerStatus> {
  const address = useServerAddress();
  return useQuery({
    queryKey: ['status', address],
    enabled: address !== '',
    refetchOnMount: 'always',
    async queryFn() {
      const status = await call(statusRoutes.read);
      syncClock(status.now);
      return status;
    },
  });
}

export type PagedQuery<T> = UseInfiniteQueryResult<T[]>;

function itemsOf<T>({ pages }: InfiniteData<Page<T>, string | undefined>): T[] {
  return pages.flatMap((page) => page.items);
}

export function usePagedQuery<T>(
  queryKey: AppQueryKey,
  readPage: (cursor: string | undefined) => Promise<Page<T>>,
  { enabled, keepPrevious }: { enabled?: boolean; keepPrevious?: boolean } = {},
): PagedQuery<T> {
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => readPage(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.next_cursor,
    select: itemsOf<T>,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
    enabled,
  });
}

type WriteOptions<Reply, Variables> = {
  outdates?: Topic[];
  success?: string;
  /** For when a form or a notice shows the error. */
  silent?: boolean;
  onSuccess?: (reply: Reply, variables: Variables) => unknown;
};

/** `isPending` lasts until the screen shows the result, so that a button can't be pressed on stale data. */
export function useWrite<Reply, Variables = void>(
  write: (variables: Variables) => Promise<Reply>,
  { outdates = [], success, silent, onSuccess }: WriteOptions<Reply, Variables> = {},
): UseMutationResult<Reply, Error, Variables> {
  const [refetches, setRefetches] = useState(0);
  // In step with the queries' own news, so that no frame shows the old data at rest.
  const count = notifyManager.batchCalls((step: number) => setRefetches((before) => before + step));
  const online = useIsOnline();
  const mutation = useMutation({
    mutationFn: (variables: Variables) => asOneAction(() => write(variables)),
    onSuccess(reply, variables) {
      forgetEmptyLists(outdates);
      if (success) toast.success(success);
      onSuccess?.(reply, variables);
    },
    onError(error) {
      if (!silent) toast.error(error);
    },
    // A refusal often means that the screen was out of date, and a call that timed out may have worked.
    onSettled(_, error) {
      const refetched = invalidate(...outdates);
      if (error) return;
      count(1);
      void refetched.then(() => count(-1));
    },
  });
  return refetches > 0 && online ? ({ ...mutation, isPending: true } as typeof mutation) : mutation;
}
