import { type ComponentProps, type ReactNode, useDeferredValue } from 'react';
import { errorMessage, isApiError, useIsOnline } from '@/api';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { SkeletonList } from './Skeleton';

type Props<T> = {
  query: { data: T | undefined; error: unknown; isFetching: boolean; refetch: () => unknown };
  skeleton?: ReactNode;
  /** Shown in place of a list with nothing in it. */
  empty?: ComponentProps<typeof EmptyState>;
  children: (data: T) => ReactNode;
};

const SCREENFUL = 9;

/** Draws the rows that can be seen, and then the rest in the background. */
function ScreenfulFirst<T>({
  rows,
  children,
}: { rows: T & unknown[] } & Pick<Props<T>, 'children'>): ReactNode {
  return children(useDeferredValue(true, false) ? rows : (rows.slice(0, SCREENFUL) as T));
}

/** Cached data is shown whatever went wrong since, unless the server says that the thing is gone. */
export function QueryState<T>({ query, skeleton = <SkeletonList />, empty, children }: Props<T>): ReactNode {
  const online = useIsOnline();
  const { data, error } = query;
  if (isApiError(error) && error.status === 404) {
    return <EmptyState icon="search-outline" title="Not found" message={error.message} />;
  }
  if (isApiError(error) && error.status === 400 && error.field === 'id') {
    return <EmptyState icon="search-outline" title="Not found" message="Check the link that led here." />;
  }
  if (empty && Array.isArray(data) && data.length === 0) return <EmptyState {...empty} />;
  if ('hasNextPage' in query && Array.isArray(data))
    return <ScreenfulFirst<T> rows={data}>{children}</ScreenfulFirst>;
  if (data !== undefined) return children(data);
  if (!online) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title="Not loaded yet"
        message="This will appear once you are connected again."
      />
    );
  }
  if (!error || query.isFetching) return skeleton;
  return (
    <EmptyState
      icon="alert-circle-outline"
      title="Couldn't load this"
      message={errorMessage(error)}
      action={{ label: 'Try again', onPress: () => query.refetch() }}
    />
  );
}

type Pages = {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => unknown;
};

export function LoadMore({ query }: { query: Pages }): ReactNode {
  const online = useIsOnline();
  if (!query.hasNextPage) return null;
  return (
    <Button
      label={query.isFetchNextPageError ? "Couldn't load more. Try again" : 'Show more'}
      variant="secondary"
      size="small"
      disabled={!online}
      loading={query.isFetchingNextPage}
      onPress={() => query.fetchNextPage()}
    />
  );
}
