import type { Player } from '@sports-complex/contract';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { EmptyState, LoadMore, QueryState, TextField } from '@/components/ui';
import { usePlayerSearch } from '../hooks';
import { PlayerRow } from './PlayerRow';

type Props = { excludeIds: string[]; onPick: (player: Player) => void };

export function PlayerSearch({ excludeIds, onPick }: Props): ReactElement {
  const [typed, setTyped] = useState('');
  const search = usePlayerSearch(typed);
  return (
    <View className="gap-4">
      <TextField
        label="Search by name"
        hideLabel
        icon="search"
        placeholder="Search by name"
        value={typed}
        onChangeText={setTyped}
        maxLength={80}
        autoCorrect={false}
        returnKeyType="search"
      />
      <QueryState query={search}>
        {(found) => {
          const players = found.filter(({ id }) => !excludeIds.includes(id));
          if (players.length === 0) {
            return (
              <EmptyState
                icon="people-outline"
                title="No players found"
                message={
                  typed
                    ? 'Check the spelling, or try part of the name.'
                    : 'Players show here once they sign up.'
                }
              />
            );
          }
          return (
            <View className="gap-2">
              {players.map((player) => (
                <PlayerRow key={player.id} player={player} onPress={() => onPick(player)} />
              ))}
              <LoadMore query={search} />
            </View>
          );
        }}
      </QueryState>
    </View>
  );
}
