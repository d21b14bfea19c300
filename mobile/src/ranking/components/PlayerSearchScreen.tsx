import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Screen } from '@/components/ui';
import { PlayerSearch } from '@/players';
import { useMe } from '@/session';

export function PlayerSearchScreen(): ReactElement {
  const me = useMe();
  return (
    <Screen title="Find a player" backTo="/ranking">
      <PlayerSearch excludeIds={[me.id]} onPick={({ id }) => router.push(`/players/${id}`)} />
    </Screen>
  );
}
