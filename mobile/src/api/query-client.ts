import { DAY, type Topic } from '@sports-complex/contract';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { type Query, QueryClient } from '@tanstack/react-query';
import type { PersistQueryClientOptions } from '@tanstack/react-query-persist-client';
import { deviceStorage } from '@/lib/device-storage';
import { RELEASE } from '@/lib/release';
import { isApiError } from './errors';
import { serializeReplies } from './stored-replies';

export type AppQueryKey = readonly [Topic | 'status', ...unknown[]];

declare module '@tanstack/react-query' {
  interface Register {
    queryKey: AppQueryKey;
  }
}

const KEPT_FOR = 7 * DAY;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // The socket says when data changes. This only bounds its age while the socket is down.
      staleTime: 30_000,
      gcTime: KEPT_FOR,
      // A retry waits for the server to be back. Any other failure is shown with a retry button.
      retry: (failures, error) => isApiError(error, 'offline') && failures < 3,
    },
    // A write is never queued for later: its slot or place may be gone by then.
    mutations: { networkMode: 'always' },
  },
});

const persister = createAsyncStoragePersister({
  storage: deviceStorage,
  key: 'replies',
  serialize: serializeReplies,
});

export const persistOptions: Omit<PersistQueryClientOptions, 'queryClient'> = {
  persister,
  maxAge: KEPT_FOR,
  buster: RELEASE,
  dehydrateOptions: {
    shouldDehydrateQuery: ({ state }) =>
      state.data !== undefined && state.dataUpdatedAt > Date.now() - KEPT_FOR,
    shouldDehydrateMutation: () => false,
  },
};

async function refetch(predicate: (query: Query) => boolean): Promise<void> {
  // Invalidating leaves a first load running, though its answer may predate the change.
  await queryClient.cancelQueries({
    type: 'active',
    predicate: (query) => predicate(query) && query.state.data === undefined,
  });
  await queryClient.invalidateQueries({ predicate });
}

function isAbout(topics: Topic[], { queryKey }: Query): boolean {
  return topics.some((topic) => topic === queryKey[0]);
}

export function invalidate(...topics: Topic[]): Promise<void> {
  return refetch((query) => isAbout(topics, query));
}

/** A bare list, a page of one, or the pages loaded so far. */
function isEmptyList(data: unknown): boolean {
  if (Array.isArray(data)) return data.length === 0;
  const { items, pages } = (data ?? {}) as { items?: unknown[]; pages?: unknown[] };
  return pages ? pages.every(isEmptyList) : items?.length === 0;
}

/** After the member's own write, "nothing here yet" may be untrue, so those lists load afresh. */
export function forgetEmptyLists(topics: Topic[]): void {
  const predicate = (query: Query): boolean => isAbout(topics, query) && isEmptyList(query.state.data);
  // Resetting would bring back the copy that was stored at the last launch.
  for (const query of queryClient.getQueryCache().findAll({ predicate })) {
    void query.cancel({ silent: true });
    query.setState({ data: undefined, status: 'pending', fetchStatus: 'idle' });
  }
}

export function invalidateAll(): Promise<void> {
  return refetch(() => true);
}

export function forgetAccountData(): void {
  queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== 'status' });
  queryClient.getMutationCache().clear();
  void persister.removeClient();
}
