import { MAX_SIDE_PLAYERS, type Player } from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar, Card, Chip, ChipRow, IconButton, Notice, Section, Text } from '@/components/ui';
import { PlayerPicker } from '@/players';

type Props = {
  title: string;
  addLabel: string;
  players: Player[];
  /** The recorder, or their rival in a challenge, who can't be moved. */
  fixedId: string | null;
  takenIds: string[];
  /** The game's players who are on neither side. */
  bench: Player[];
  error?: string;
  onChange: (players: Player[]) => void;
  onChangeSide: (player: Player) => void;
};

export function SideField({
  title,
  addLabel,
  players,
  fixedId,
  takenIds,
  bench,
  error,
  onChange,
  onChangeSide,
}: Props): ReactElement {
  const add = (player: Player): void => onChange([...players, player]);
  return (
    <Section title={title}>
      {players.length > 0 && (
        <Card accessibilityLabel={title} className="gap-1 py-2.5">
          {players.map((player) => (
            <View key={player.id} className="min-h-12 flex-row items-center gap-2">
              <Avatar name={player.name} url={player.photo_url} size={36} />
              <Text weight="semibold" className="flex-1">
                {player.name}
              </Text>
              {player.id !== fixedId && (
                <>
                  <IconButton
                    icon="swap-vertical"
                    label={`Move ${player.name} to the other side`}
                    onPress={() => onChangeSide(player)}
                  />
                  <IconButton
                    icon="close"
                    label={`Remove ${player.name}`}
                    onPress={() => onChange(players.filter(({ id }) => id !== player.id))}
                  />
                </>
              )}
            </View>
          ))}
        </Card>
      )}
      {players.length < MAX_SIDE_PLAYERS && (
        <ChipRow wrap>
          {bench.map((player) => (
            <Chip
              key={player.id}
              label={player.name}
              icon="add"
              accessibilityLabel={`${addLabel}: ${player.name}`}
              onPress={() => add(player)}
            />
          ))}
          <PlayerPicker label={addLabel} excludeIds={takenIds} onPick={add} />
        </ChipRow>
      )}
      {error && <Notice tone="danger" message={error} />}
    </Section>
  );
}
