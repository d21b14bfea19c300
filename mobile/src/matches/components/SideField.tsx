import { MAX_SIDE_PLAYERS, type Player } from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { IconButton, Notice, Section } from '@/components/ui';
import { PlayerPicker, PlayerRow } from '@/players';

type Props = {
  title: string;
  addLabel: string;
  players: Player[];
  /** The recorder, or their rival in a challenge, who can't be taken off. */
  fixedId?: string;
  takenIds: string[];
  error?: string;
  onChange: (players: Player[]) => void;
};

export function SideField({
  title,
  addLabel,
  players,
  fixedId,
  takenIds,
  error,
  onChange,
}: Props): ReactElement {
  return (
    <Section title={title}>
      {players.map((player) => (
        <PlayerRow
          key={player.id}
          player={player}
          trailing={
            player.id !== fixedId && (
              <IconButton
                icon="close"
                label={`Remove ${player.name}`}
                onPress={() => onChange(players.filter(({ id }) => id !== player.id))}
              />
            )
          }
        />
      ))}
      {players.length < MAX_SIDE_PLAYERS && (
        <PlayerPicker
          label={addLabel}
          excludeIds={takenIds}
          onPick={(player) => onChange([...players, player])}
        />
      )}
      {error && <Notice tone="danger" message={error} />}
    </Section>
  );
}
