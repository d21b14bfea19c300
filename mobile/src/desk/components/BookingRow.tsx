import { type StaffBooking, formatSpan, formatTimes } from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useCalendar, useMoney } from '@/complex';
import { Badge, Pressable, Text } from '@/components/ui';
import { isSettled, partyName, paymentNote } from '../wording';

export function PaymentBadge({ booking }: { booking: StaffBooking }): ReactElement {
  const settledTone = booking.status === 'cancelled' ? 'neutral' : 'primary';
  return <Badge tone={isSettled(booking) ? settledTone : 'gold'} label={paymentNote(booking, useMoney())} />;
}

type Props = { booking: StaffBooking; showsDay?: boolean; onOpen(booking: StaffBooking): void };

export function BookingRow({ booking, showsDay, onOpen }: Props): ReactElement {
  const when = (showsDay ? formatSpan : formatTimes)(useCalendar(), booking);
  return (
    <Pressable
      role="button"
      onPress={() => onOpen(booking)}
      className="min-h-11 border-b border-line pb-2 active:opacity-70"
    >
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="small" weight="bold" className="shrink">
          {partyName(booking)}
        </Text>
        <PaymentBadge booking={booking} />
      </View>
      <Text variant="caption" tone="muted">
        {`${when} · ${booking.resource_name}${booking.standing_id ? ' · every week' : ''}`}
      </Text>
    </Pressable>
  );
}
