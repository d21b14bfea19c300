import { MAX_SIDE_PLAYERS, type Player } from '@sports-complex/contract';
import { type ReactElement, useState } from 'react';
import { Button, IconButton, Notice, Section } from '@/components/ui';
import { PlayerPickerSheet, PlayerRow } from '@/ranking';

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
  const [picking, setPicking] = useState(false);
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
        <Button
          label={addLabel}
          icon="add"
          variant="secondary"
          size="small"
          onPress={() => setPicking(true)}
        />
      )}
      {error && <Notice tone="danger" message={error} />}
      <PlayerPickerSheet
        open={picking}
        title={addLabel}
        excludeIds={takenIds}
        onPick={(player) => onChange([...players, player].slice(0, MAX_SIDE_PLAYERS))}
        onClose={() => setPicking(false)}
      />
    </Section>
  );
}
