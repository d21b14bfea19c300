import { sport } from '@sports-complex/contract';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { RecentMatches } from '@/matches';
import { PlayerProfileScreen } from '@/ranking';

export default function PlayerRoute(): ReactElement {
  const params = useLocalSearchParams<{ id: string; sport?: string }>();
  return (
    <PlayerProfileScreen id={params.id} sport={sport.safeParse(params.sport).data}>
      <RecentMatches playerId={params.id} />
    </PlayerProfileScreen>
  );
}
