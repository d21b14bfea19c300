import type { Booking, PlayerChanges } from '@sports-complex/contract';
import { type ReactElement, useState } from 'react';
import { errorMessage } from '@/api';
import { useMoney } from '@/complex';
import { Button, Notice, Sheet, Text, confirm } from '@/components/ui';
import { useMe } from '@/session';
import { useChangePlayers } from '../hooks';
import { changesBetween, lineUpOf, withChanges } from '../line-up-changes';
import { useLineUp } from '../useLineUp';
import { GuestFields } from './GuestFields';
import { LineUpFields } from './LineUpFields';
import { ShareLine } from './ShareLine';

type Props = {
  booking: Booking;
  /** A change to start from, which the member still has to save. */
  proposal?: PlayerChanges;
  onClose(): void;
};

function confirmLosingOpponent(): Promise<boolean> {
  return confirm({
    title: 'Cancel this challenge?',
    message: 'Without the opponent, the booking is cancelled.',
    confirmLabel: 'Yes, cancel it',
    cancelLabel: 'Keep it',
    destructive: true,
  });
}

function OpenPlayersSheet({ booking, proposal = {}, onClose }: Props): ReactElement {
  const money = useMoney();
  const [before] = useState(() => lineUpOf(booking));
  const editor = useLineUp(booking.sport, withChanges(before, proposal), {
    seated: booking.players,
    isOwn: useMe().id === booking.user_id,
  });
  const save = useChangePlayers(booking.id, onClose);
  const changes = changesBetween(before, editor.value);
  const removed = booking.players.filter(({ id }) => changes.remove_ids?.includes(id));

  async function submit(): Promise<void> {
    if (Object.keys(changes).length === 0) return onClose();
    if (removed.some(({ id }) => id === booking.opponent_id) && !(await confirmLosingOpponent())) return;
    save.mutate(changes);
  }

  return (
    <Sheet
      open
      title={booking.sport ? 'Players' : 'Guests'}
      unsaved={Boolean(changes.guests ?? changes.open_note)}
      onClose={onClose}
      footer={
        <>
          {save.error && <Notice tone="danger" message={errorMessage(save.error)} />}
          <Button label="Save" writes loading={save.isPending} onPress={submit} />
        </>
      }
    >
      {booking.sport ? (
        <>
          <LineUpFields editor={editor} ownerId={booking.user_id} />
          <ShareLine lineUp={editor.value} priceCents={booking.price_cents} />
        </>
      ) : (
        <GuestFields guests={editor.value.guests} onChange={(guests) => editor.change({ guests })} />
      )}
      {removed.map(({ id, name, paid_cents }) => (
        <Text key={id} variant="small" tone="warning">
          {name} will be taken out and told
          {paid_cents > 0 ? `, and gets ${money(paid_cents)} back as credit` : ''}.
        </Text>
      ))}
    </Sheet>
  );
}

/** Changes who is in a booking, for its owner or for staff. */
export function PlayersSheet({ open, ...props }: Props & { open: boolean }): ReactElement | null {
  return open ? <OpenPlayersSheet {...props} /> : null;
}
