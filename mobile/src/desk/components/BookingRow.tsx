import { type DeskBooking, formatTimes } from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { useCalendar, useMoney } from '@/complex';
import { Badge, ListRow } from '@/components/ui';
import { paymentNote } from '../desk-cell';

export function PaymentBadge({ booking }: { booking: DeskBooking }): ReactElement {
  const money = useMoney();
  return (
    <Badge
      tone={booking.payment_status === 'paid' ? 'primary' : 'gold'}
      label={paymentNote(booking, money)}
    />
  );
}

type Props = { booking: DeskBooking; onOpen(booking: DeskBooking): void };

export function BookingRow({ booking, onOpen }: Props): ReactElement {
  const calendar = useCalendar();
  return (
    <ListRow
      dense
      title={booking.player_name}
      subtitle={`${formatTimes(calendar, booking)} · ${booking.resource_name}`}
      trailing={<PaymentBadge booking={booking} />}
      onPress={() => onOpen(booking)}
    />
  );
}
