import { type Player, asOneLine } from '@sports-complex/contract';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Badge, EmptyState, ListRow, LoadMore, QueryState, TextField } from '@/components/ui';
import { usePlayerSearch } from '../hooks';
import { PlayerRow } from './PlayerRow';

type Props = {
  excludeIds: string[];
  onPick: (player: Player) => void;
  /** Offers to take what is typed as the name of someone with no account. */
  onGuest?: (name: string) => void;
};

export function PlayerSearch({ excludeIds, onPick, onGuest }: Props): ReactElement {
  const [typed, setTyped] = useState('');
  const search = usePlayerSearch(typed);
  const name = asOneLine(typed);
  const offersGuest = onGuest !== undefined && name !== '';
  return (
    <View className="gap-4">
      <TextField
        label="Search by name"
        hideLabel
        icon="search"
        placeholder={onGuest ? 'A member’s or guest’s name' : 'Search by name'}
        value={typed}
        onChangeText={setTyped}
        maxLength={60}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="search"
      />
      {offersGuest && (
        <ListRow dense icon="walk-outline" title={`Add ${name} as a guest`} onPress={() => onGuest(name)} />
      )}
      <QueryState query={search}>
        {(found) => {
          const players = found.filter(({ id }) => !excludeIds.includes(id));
          if (players.length === 0 && !offersGuest && !search.hasNextPage) {
            return (
              <EmptyState
                icon="people-outline"
                title="No players found"
                message={
                  name
                    ? 'Check the spelling, or try the start of their first or last name.'
                    : 'Players show here once they sign up.'
                }
              />
            );
          }
          return (
            <View className="gap-2">
              {players.map((player) => (
                <PlayerRow
                  key={player.id}
                  player={player}
                  trailing={player.is_friend && <Badge label="Friend" tone="primary" />}
                  onPress={() => onPick(player)}
                />
              ))}
              <LoadMore query={search} />
            </View>
          );
        }}
      </QueryState>
    </View>
  );
}
