import { useState } from 'react';
import { useIsOnline } from '@/api';

/** The props of a list that can be pulled. Offline a read waits for the network, so no spinner shows. */
export function usePullToRefresh(refetch: () => Promise<unknown>): {
  refreshing: boolean;
  onRefresh(): void;
} {
  const [refreshing, setRefreshing] = useState(false);
  const online = useIsOnline();
  return {
    refreshing: refreshing && online,
    onRefresh() {
      setRefreshing(true);
      void refetch().finally(() => setRefreshing(false));
    },
  };
}
