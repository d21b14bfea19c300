import { type Payment, type StaffBooking, countOf, isAllowed } from '@sports-complex/contract';
import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useNow } from '@/api';
import { useMoney } from '@/complex';
import { Avatar, Badge, Section, Text } from '@/components/ui';
import { PlayersSheet } from '@/games';
import { useMe } from '@/session';
import { type Seat, seatsOf } from './seats';

function SeatBadges({ seat, payments }: { seat: Seat; payments: Payment[] }): ReactNode {
  const money = useMoney();
  const own = seat.isGuest
    ? []
    : payments.filter(({ payer_id, left_cents }) => payer_id === seat.payer_id && left_cents > 0);
  const paid = own.reduce((sum, { left_cents }) => sum + left_cents, 0);
  const [method, anotherMethod] = new Set(own.map((payment) => payment.method));
  return (
    <>
      {paid > 0 && (
        <Badge
          tone="success"
          label={`${money(paid)} ${anotherMethod || method === 'other' ? 'paid' : method}`}
        />
      )}
      {seat.due_cents ? <Badge tone="gold" label={`${money(seat.due_cents)} to pay`} /> : null}
      {seat.due_cents === null && <Badge label="With the host" />}
    </>
  );
}

export function PlayerList({
  booking,
  payments,
}: {
  booking: StaffBooking;
  payments: Payment[];
}): ReactElement {
  const [isEditing, setIsEditing] = useState(false);
  const canChange = isAllowed('change_players', booking, useMe(), useNow());
  return (
    <Section
      title="Players"
      action={canChange ? { label: 'Change players', onPress: () => setIsEditing(true) } : undefined}
    >
      {seatsOf(booking).map((seat, index) => (
        <View key={index} accessible className="flex-row items-center gap-2.5">
          <Avatar name={seat.name} url={seat.photo_url} size={34} />
          <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
            <Text variant="small" weight="semibold" className="shrink grow">
              {seat.isGuest ? `${seat.name} (guest)` : seat.name}
            </Text>
            <SeatBadges seat={seat} payments={payments} />
          </View>
        </View>
      ))}
      {booking.open_spots > 0 && (
        <Text variant="small" tone="muted">
          {countOf(booking.open_spots, 'open spot')}
        </Text>
      )}
      {isEditing && <PlayersSheet open booking={booking} onClose={() => setIsEditing(false)} />}
    </Section>
  );
}
