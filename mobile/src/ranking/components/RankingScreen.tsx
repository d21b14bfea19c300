import {
  type RankingPage,
  type RankingScope,
  SPORTS,
  SPORT_NAMES,
  type Sport,
} from '@sports-complex/contract';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useComplex } from '@/complex';
import {
  Chip,
  ChipRow,
  EmptyState,
  IconButton,
  QueryState,
  Screen,
  Segmented,
  SkeletonList,
} from '@/components/ui';
import { useRanking } from '../hooks';
import { FriendsFooter } from './FriendsFooter';
import { SeasonPicker } from './SeasonPicker';
import { StandingsTable } from './StandingsTable';

const SCOPES: { value: RankingScope; label: string }[] = [
  { value: 'all', label: 'All' },
  { value: 'friends', label: 'Friends' },
];

const findPlayer = (): void => router.push('/players');

function EmptyRanking({ page, scope }: { page: RankingPage; scope: RankingScope }): ReactElement {
  if (page.season?.active === false)
    return (
      <EmptyState
        icon="trophy-outline"
        title={`Nobody was ranked here in ${page.season.name}`}
        message="Try another sport or season."
      />
    );
  if (scope === 'friends') {
    return (
      <EmptyState
        icon="people-outline"
        title="No friends yet"
        message="Add the people you play with to see where they stand."
        action={{ label: 'Add friends', onPress: findPlayer }}
      />
    );
  }
  return (
    <EmptyState
      icon="trophy-outline"
      title="Play a match to join the ranking"
      message="Record the result from a past booking, or challenge someone."
      action={{ label: 'Challenge a player', onPress: () => router.push('/challenges/new') }}
    />
  );
}

export function RankingScreen(): ReactElement {
  const { courts } = useComplex();
  const [picked, setPicked] = useState<Sport>();
  const [scope, setScope] = useState<RankingScope>('all');
  const [season_id, setSeasonId] = useState<string>();
  // The server picks the opening sport. Coming back to it reuses that copy, which may be all there is offline.
  const opening = useRanking({ scope: 'all' }).data?.sport;
  const sport = picked ?? opening;
  const isOpeningView = sport === opening && scope === 'all' && !season_id;
  const ranking = useRanking(isOpeningView ? { scope } : { sport, scope, season_id });
  const sports = SPORTS.filter(
    (one) => one === opening || one === sport || season_id || courts.some((court) => court.sport === one),
  );

  return (
    <Screen
      tab
      dark
      scroll={false}
      title="Ranking"
      actions={
        <>
          <SeasonPicker onPick={setSeasonId} />
          <IconButton icon="search" label="Find a player" onPress={findPlayer} />
        </>
      }
      header={
        <ChipRow>
          {sports.map((one) => (
            <Chip
              key={one}
              label={SPORT_NAMES[one]}
              selected={one === sport}
              onPress={() => setPicked(one)}
            />
          ))}
        </ChipRow>
      }
    >
      <View className="flex-1 px-5 pt-2">
        <View className="pb-3">
          <Segmented label="Players shown" options={SCOPES} value={scope} onChange={setScope} />
        </View>
        <QueryState query={ranking} skeleton={<SkeletonList rows={5} />}>
          {(page) =>
            page.items.length + page.unranked.length === 0 ? (
              <EmptyRanking page={page} scope={scope} />
            ) : (
              <StandingsTable
                key={`${page.sport} ${scope} ${season_id}`}
                page={page}
                query={ranking}
                footer={scope === 'friends' ? <FriendsFooter page={page} /> : null}
              />
            )
          }
        </QueryState>
      </View>
    </Screen>
  );
}
