import {
  DELETED_PLAYER_NAME,
  type DeskBooking,
  type Place,
  bookingRoutes,
  deskRoutes,
  formatSpan,
} from '@sports-complex/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { call, useNow, useWrite } from '@/api';
import { useCalendar, useMoney } from '@/complex';
import { Badge, Button, ListRow, Sheet, Text, confirm } from '@/components/ui';
import { DESK_TOPICS, rememberBooking } from '../api';
import { PaymentBadge } from './BookingRow';

function effectOfCancelling({ user_id, payment_status }: DeskBooking, price: string): string {
  if (payment_status !== 'paid')
    return `Nothing has been paid for it.${user_id ? ' They get a notice.' : ''}`;
  return user_id
    ? `${price} goes back to their credit, and they get a notice.`
    : `You will owe them ${price}. It is listed under the grid until you pay it back.`;
}

type Props = { booking: DeskBooking; onBlock(place: Place): void; onClose(): void };

export function BookingSheet({ booking, onBlock, onClose }: Props): ReactElement {
  const calendar = useCalendar();
  const now = useNow();
  const price = useMoney()(booking.price_cents);
  const paid = booking.payment_status === 'paid';
  const params = { id: booking.id };
  const outdates = [...DESK_TOPICS];

  function onSuccess(changed: DeskBooking): void {
    rememberBooking(changed);
    onClose();
  }
  const markPaid = useWrite((paid: boolean) => call(deskRoutes.markPaid, { params, body: { paid } }), {
    outdates,
    onSuccess,
  });
  const markNoShow = useWrite(
    (no_show: boolean) => call(deskRoutes.markNoShow, { params, body: { no_show } }),
    {
      outdates,
      onSuccess,
    },
  );
  const cancel = useWrite(() => call(bookingRoutes.cancel, { params }), {
    outdates,
    success: 'Booking cancelled',
    onSuccess: onClose,
  });

  async function askToCancel(): Promise<void> {
    const agreed = await confirm({
      title: `Cancel ${booking.player_name}'s booking?`,
      message: effectOfCancelling(booking, price),
      confirmLabel: paid ? 'Cancel and refund' : 'Yes, cancel it',
      cancelLabel: 'Keep it',
      destructive: true,
    });
    if (agreed) cancel.mutate(undefined);
  }

  function openMember(): void {
    onClose();
    router.push(`/admin/members/${booking.user_id}`);
  }

  const minor = { size: 'small', variant: 'secondary', className: 'grow sm:basis-[45%]' } as const;
  return (
    <Sheet
      open
      title={booking.player_name}
      onClose={onClose}
      footer={
        !paid && (
          <Button
            label={`Mark ${price} paid`}
            writes
            loading={markPaid.isPending}
            onPress={() => markPaid.mutate(true)}
          />
        )
      }
    >
      <ListRow
        title={booking.resource_name}
        subtitle={formatSpan(calendar, booking)}
        trailing={
          <Text variant="title" tone="primary" tabular>
            {price}
          </Text>
        }
      >
        {booking.guests.length > 0 && (
          <Text variant="small" tone="muted">
            With {booking.guests.join(', ')}
          </Text>
        )}
        <View className="flex-row flex-wrap gap-1.5">
          <PaymentBadge booking={booking} />
          {paid && <Badge label={booking.pay_method === 'app' ? 'In the app' : 'At the desk'} />}
          {booking.player_name !== DELETED_PLAYER_NAME && (
            <Badge label={booking.user_id ? 'Member' : 'Walk-in'} />
          )}
        </View>
      </ListRow>
      <View className="flex-row flex-wrap gap-2">
        {paid && booking.pay_method === 'desk' && (
          <Button
            {...minor}
            label="Mark as unpaid"
            writes
            loading={markPaid.isPending}
            onPress={() => markPaid.mutate(false)}
          />
        )}
        {Date.parse(booking.starts_at) <= now && (
          <Button
            {...minor}
            label={booking.no_show ? 'They came after all' : 'Mark as a no-show'}
            writes
            loading={markNoShow.isPending}
            onPress={() => markNoShow.mutate(!booking.no_show)}
          />
        )}
        {booking.user_id && <Button {...minor} label="Open member" onPress={openMember} />}
        {Date.parse(booking.ends_at) > now && (
          <Button {...minor} label="Block this time" writes onPress={() => onBlock(booking)} />
        )}
        <Button
          {...minor}
          label="Cancel booking"
          variant="danger"
          writes
          loading={cancel.isPending}
          onPress={askToCancel}
        />
      </View>
    </Sheet>
  );
}
