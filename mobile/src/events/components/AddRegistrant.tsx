import type { ListedEvent, Player } from '@sports-complex/contract';
import { type ReactElement, useState } from 'react';
import { useWrite } from '@/api';
import { Button, Card } from '@/components/ui';
import { registrationsApi } from '../api';
import { PickedPlayer } from './PickedPlayer';

export function AddRegistrant({ event }: { event: ListedEvent }): ReactElement {
  const [player, setPlayer] = useState<Player | null>(null);
  const [partner, setPartner] = useState<Player | null>(null);

  function startWith(picked: Player | null): void {
    setPlayer(picked);
    setPartner(null);
  }

  const add = useWrite((userId: string) => registrationsApi.add(event.id, userId, partner?.id), {
    outdates: ['events'],
    success: 'Added',
    onSuccess: () => startWith(null),
  });

  const first = <PickedPlayer label="Add a player" player={player} excludeIds={[]} onChange={startWith} />;
  if (!player) return first;
  return (
    <Card variant="outline">
      {first}
      {event.format === 'pair' && (
        <PickedPlayer
          label="Add their partner"
          player={partner}
          excludeIds={[player.id]}
          onChange={setPartner}
        />
      )}
      <Button
        label={event.spots_left > 0 ? 'Add to the event' : 'Add to the waitlist'}
        size="small"
        writes
        loading={add.isPending}
        onPress={() => add.mutate(player.id)}
      />
    </Card>
  );
}
