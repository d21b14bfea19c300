import { INVITE_HOLD_HOURS, type ListedEvent, type Player } from '@sports-complex/contract';
import { type ReactElement, useState } from 'react';
import { Button, Card, Text } from '@/components/ui';
import { useAddRegistrant } from '../hooks';
import { PickedPlayer } from './PickedPlayer';

export function AddRegistrant({ event }: { event: ListedEvent }): ReactElement {
  const [player, setPlayer] = useState<Player | null>(null);
  const [partner, setPartner] = useState<Player | null>(null);
  const add = useAddRegistrant(event.id);

  function startWith(picked: Player | null): void {
    setPlayer(picked);
    setPartner(null);
  }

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
      {event.format === 'pair' && !partner && (
        <Text variant="small" tone="muted">
          Added alone, they are told to find a partner within {INVITE_HOLD_HOURS} hours or lose the place.
        </Text>
      )}
      <Button
        label={event.spots_left > 0 ? 'Add to the event' : 'Add to the waitlist'}
        size="small"
        writes
        loading={add.isPending}
        onPress={() =>
          add.mutate({ user_id: player.id, partner_id: partner?.id }, { onSuccess: () => startWith(null) })
        }
      />
    </Card>
  );
}
