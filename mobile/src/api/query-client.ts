import { DAY, type Topic } from '@sports-complex/contract';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { type Query, QueryClient, focusManager } from '@tanstack/react-query';
import type { PersistQueryClientOptions, PersistedClient } from '@tanstack/react-query-persist-client';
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

const QUIET_CHECK_MS = 1000;

/** Puts off work that can wait, until no screen is loading. Returns a function that calls it off. */
export function whenQuiet(work: () => void): () => void {
  let timer = setTimeout(function check() {
    if (queryClient.isFetching() === 0) work();
    else timer = setTimeout(check, QUIET_CHECK_MS);
  }, QUIET_CHECK_MS);
  return () => clearTimeout(timer);
}

let unsaved: PersistedClient | undefined;

function save(): void {
  if (unsaved) void persister.persistClient(unsaved);
  unsaved = undefined;
}

/** Writing the cache out is slow, so it waits for a quiet moment, or for the member to leave. */
function persistClient(client: PersistedClient): void {
  if (!unsaved) whenQuiet(save);
  unsaved = client;
}
focusManager.subscribe((isFocused) => isFocused || save());

export const persistOptions: Omit<PersistQueryClientOptions, 'queryClient'> = {
  persister: { ...persister, persistClient },
  maxAge: KEPT_FOR,
  buster: RELEASE,
  dehydrateOptions: {
    shouldDehydrateQuery: ({ state }) =>
      state.data !== undefined && state.dataUpdatedAt > Date.now() - KEPT_FOR,
    shouldDehydrateMutation: () => false,
  },
};

function isUnloaded({ state }: Query): boolean {
  return state.data === undefined;
}

function isAbout(topics: Topic[], { queryKey }: Query): boolean {
  return topics.some((topic) => topic === queryKey[0]);
}

export async function invalidate(...topics: Topic[]): Promise<void> {
  const predicate = (query: Query): boolean => isAbout(topics, query);
  // Invalidating leaves a first load running, though its answer may predate the change.
  await queryClient.cancelQueries({
    type: 'active',
    predicate: (query) => predicate(query) && isUnloaded(query),
  });
  await queryClient.invalidateQueries({ predicate });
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

/** For when anything may have changed. A first load is left to fill its screen, and is then repeated. */
export async function invalidateAll(): Promise<void> {
  const firstLoads = queryClient.getQueryCache().findAll({ fetchStatus: 'fetching', predicate: isUnloaded });
  await queryClient.invalidateQueries();
  await queryClient.invalidateQueries({ predicate: (query) => firstLoads.includes(query) });
}

export function forgetAccountData(): void {
  queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== 'status' });
  queryClient.getMutationCache().clear();
  void persister.removeClient();
}
