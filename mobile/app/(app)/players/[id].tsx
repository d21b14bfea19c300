import { sport } from '@sports-complex/contract';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { RecentMatches } from '@/matches';
import { PlayerProfileScreen } from '@/ranking';

export default function PlayerRoute(): ReactElement {
  const params = useLocalSearchParams<{ id: string; sport?: string; season_id?: string }>();
  return (
    <PlayerProfileScreen
      id={params.id}
      sport={sport.safeParse(params.sport).data}
      seasonId={params.season_id}
    >
      <RecentMatches playerId={params.id} seasonId={params.season_id} />
    </PlayerProfileScreen>
  );
}
