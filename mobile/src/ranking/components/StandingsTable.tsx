import { FlashList } from '@shopify/flash-list';
import type { RankingPage } from '@sports-complex/contract';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useIsOnline } from '@/api';
import { LoadMore, Text } from '@/components/ui';
import { StandingRow } from './StandingRow';

type Props = { page: RankingPage; query: UseInfiniteQueryResult<RankingPage>; footer: ReactElement | null };

function ColumnHeads(): ReactElement {
  return (
    <View aria-hidden className="flex-row gap-3 rounded-t-card bg-white/5 px-4 py-3">
      <Text variant="label" className="min-w-6 text-center">
        #
      </Text>
      <Text variant="label" className="flex-1">
        Player
      </Text>
      <Text variant="label">Points</Text>
    </View>
  );
}

export function StandingsTable({ page: { items, sport, me }, query, footer }: Props): ReactElement {
  const isOnline = useIsOnline();
  const [refreshing, setRefreshing] = useState(false);
  function refresh(): void {
    setRefreshing(true);
    void query.refetch().finally(() => setRefreshing(false));
  }
  return (
    <>
      <FlashList
        data={items}
        keyExtractor={(row) => row.user_id}
        // A new leader must appear at the top, not above the rows in view.
        maintainVisibleContentPosition={{ disabled: true }}
        showsVerticalScrollIndicator={false}
        ListHeaderComponent={ColumnHeads}
        ListFooterComponent={
          <View className="gap-3 py-3">
            <LoadMore query={query} />
            {footer}
          </View>
        }
        onEndReached={() => query.hasNextPage && !query.isFetching && void query.fetchNextPage()}
        onRefresh={isOnline ? refresh : undefined}
        refreshing={refreshing}
        renderItem={({ item, index }) => (
          <StandingRow
            row={item}
            sport={sport}
            isMe={item.user_id === me?.user_id}
            className={`border-t border-white/10 ${index === items.length - 1 ? 'rounded-b-card' : ''}`}
          />
        )}
      />
      <View className="py-3">
        {me ? (
          <StandingRow
            row={me}
            sport={sport}
            isMe
            title="You"
            className="rounded-card border border-gold/40"
          />
        ) : (
          <Text variant="small" tone="muted" className="text-center">
            Play a match to join the ranking
          </Text>
        )}
      </View>
    </>
  );
}
