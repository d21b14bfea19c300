import type { Booking, GamePlayer } from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { useNow } from '@/api';
import { useMoney } from '@/complex';
import { Badge, Card, Section } from '@/components/ui';
import { OpenSeat, Seat } from '@/games';
import { useMe } from '@/session';
import { isShared, shareDueOf } from '../booking-options';

function ShareBadge({ booking, player }: { booking: Booking; player: GamePlayer }): ReactElement | null {
  const money = useMoney();
  const due = shareDueOf(booking, player);
  if (due > 0) return <Badge label={`${money(due)} to pay`} tone="gold" />;
  if (player.paid_cents === 0) return null;
  return (
    <Badge
      label={player.paid_cents > player.share_cents ? `Paid ${money(player.paid_cents)}` : 'Paid'}
      tone="success"
    />
  );
}

/** `onChange` is given to those who may change the players. */
export function PlayerList({
  booking,
  onChange,
}: {
  booking: Booking;
  onChange?: () => void;
}): ReactElement | null {
  const me = useMe();
  const now = useNow();
  const { players, guests, open_spots, sport } = booking;
  const isAlone = players.length + guests.length + open_spots <= 1 && booking.user_id !== null;
  const isListed = booking.status === 'confirmed' && Date.parse(booking.starts_at) > now;
  const noun = sport ? 'players' : 'guests';
  if (isAlone && !onChange) return null;
  return (
    <Section
      title={sport ? 'Players' : 'Guests'}
      action={onChange && { label: `${isAlone ? 'Add' : 'Change'} ${noun}`, onPress: onChange }}
    >
      <Card>
        {booking.user_id === null && <Seat of={{ name: 'Guest' }} label="Booked at the desk" />}
        {players.map((player) => (
          <Seat
            key={player.id}
            of={player}
            label={player.id === me.id ? 'You' : player.name}
            note={player.id === booking.user_id && player.id !== me.id ? 'Booked the court' : undefined}
          >
            {isShared(booking) && <ShareBadge booking={booking} player={player} />}
          </Seat>
        ))}
        {guests.map((name, index) => (
          <Seat key={index} of={{ name }} label={`${name} (guest)`} />
        ))}
        {isListed && <OpenSeat game={booking} />}
      </Card>
    </Section>
  );
}
