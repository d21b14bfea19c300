import { FlashList } from '@shopify/flash-list';
import type { RankingPage } from '@sports-complex/contract';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { RefreshControl, View } from 'react-native';
import { LoadMore, PinnedText, Text, usePullToRefresh } from '@/components/ui';
import { colors } from '@/theme';
import { StandingRow } from './StandingRow';

type Props = { page: RankingPage; query: UseInfiniteQueryResult<RankingPage>; footer: ReactElement | null };

function TableHead({ season }: Pick<RankingPage, 'season'>): ReactElement {
  return (
    <View className="flex-row gap-3 rounded-t-card bg-white/5 px-4 py-3">
      <Text variant="label" className="flex-1">
        {season?.name}
        {season?.active === false && ' · ended'}
      </Text>
      <Text variant="label">Points</Text>
    </View>
  );
}

export function StandingsTable({ page: { items, sport, season, me }, query, footer }: Props): ReactElement {
  const pull = usePullToRefresh(query.refetch);
  return (
    <>
      <FlashList
        data={items}
        keyExtractor={(row) => row.user_id}
        // A new leader must appear at the top, not above the rows in view.
        maintainVisibleContentPosition={{ disabled: true }}
        showsVerticalScrollIndicator={false}
        ListHeaderComponent={items.length > 0 ? <TableHead season={season} /> : null}
        ListFooterComponent={
          <View className="gap-3 py-3">
            <LoadMore query={query} />
            {footer}
          </View>
        }
        onEndReached={() => query.hasNextPage && !query.isFetching && void query.fetchNextPage()}
        refreshControl={<RefreshControl {...pull} tintColor={colors.gold} />}
        renderItem={({ item, index }) => (
          <StandingRow
            row={item}
            table={{ sport, season }}
            isMe={item.user_id === me?.user_id}
            className={`border-t border-white/10 ${index === items.length - 1 ? 'rounded-b-card' : ''}`}
          />
        )}
      />
      <View className="py-3">
        {me ? (
          <PinnedText>
            <StandingRow
              row={me}
              table={{ sport, season }}
              isMe
              title="You"
              className="rounded-card border border-gold/40"
            />
          </PinnedText>
        ) : (
          <Text variant="small" tone="muted" className="text-center">
            {season?.active ? 'Play a match to join the ranking' : 'You were not ranked in this season'}
          </Text>
        )}
      </View>
    </>
  );
}
