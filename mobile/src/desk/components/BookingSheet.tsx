import {
  type DeskBooking,
  type Place,
  bookingRoutes,
  deskRoutes,
  formatSpan,
} from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { call, useNow, useWrite } from '@/api';
import { Button, ListRow, Sheet, Text, confirm } from '@/components/ui';
import { useCalendar, useMoney } from '@/complex';
import { DESK_TOPICS } from '../api';
import { paymentNote } from '../desk-cell';

type Props = { booking: DeskBooking; onBlock(place: Place): void; onClose(): void };

export function BookingSheet({ booking, onBlock, onClose }: Props): ReactElement {
  const money = useMoney();
  const calendar = useCalendar();
  const now = useNow();
  const params = { id: booking.id };
  const options = { outdates: [...DESK_TOPICS], onSuccess: onClose };
  const markPaid = useWrite(
    (paid: boolean) => call(deskRoutes.markPaid, { params, body: { paid } }),
    options,
  );
  const markNoShow = useWrite(
    (no_show: boolean) => call(deskRoutes.markNoShow, { params, body: { no_show } }),
    options,
  );
  const cancel = useWrite(() => call(bookingRoutes.cancel, { params }), {
    ...options,
    success: 'Booking cancelled',
  });
  const paid = booking.payment_status === 'paid';
  const price = money(booking.price_cents);

  async function askToCancel(): Promise<void> {
    const refund = booking.user_id ? `${price} goes back to their credit.` : `You will owe them ${price}.`;
    const agreed = await confirm({
      title: `Cancel ${booking.player_name}'s booking?`,
      message: paid ? refund : 'Nothing has been paid for it.',
      confirmLabel: paid ? 'Cancel and refund' : 'Yes, cancel it',
      cancelLabel: 'Keep it',
      destructive: true,
    });
    if (agreed) cancel.mutate(undefined);
  }

  return (
    <Sheet open title={booking.player_name} onClose={onClose}>
      <ListRow
        icon={booking.user_id ? 'person-outline' : 'walk-outline'}
        title={`${booking.resource_name} · ${paymentNote(booking, money)}`}
        subtitle={`${formatSpan(calendar, booking)} · ${booking.user_id ? 'Member' : 'Walk-in'}`}
      />
      {booking.guests.length > 0 && <Text tone="muted">With {booking.guests.join(', ')}</Text>}
      {!paid && (
        <Button
          label={`Mark ${price} paid`}
          writes
          loading={markPaid.isPending}
          onPress={() => markPaid.mutate(true)}
        />
      )}
      {paid && booking.pay_method === 'desk' && (
        <Button
          label="Mark as unpaid"
          variant="secondary"
          writes
          loading={markPaid.isPending}
          onPress={() => markPaid.mutate(false)}
        />
      )}
      {Date.parse(booking.starts_at) <= now && (
        <Button
          label={booking.no_show ? 'They came after all' : 'Mark as a no-show'}
          variant="secondary"
          writes
          loading={markNoShow.isPending}
          onPress={() => markNoShow.mutate(!booking.no_show)}
        />
      )}
      <Button
        label="Cancel booking"
        variant="danger"
        writes
        loading={cancel.isPending}
        onPress={askToCancel}
      />
      <Button label="Block this time" variant="ghost" size="small" writes onPress={() => onBlock(booking)} />
    </Sheet>
  );
}
