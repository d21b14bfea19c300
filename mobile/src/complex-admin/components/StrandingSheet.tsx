import { type DeskBooking, countOf, formatSpan } from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useCalendar } from '@/complex';
import { Button, ListRow, Notice, Sheet, Text } from '@/components/ui';

const MOST_LISTED = 50;

type Props = { open: boolean; bookings: DeskBooking[]; onAnswer(goAhead: boolean): void };

export function StrandingSheet({ open, bookings, onAnswer }: Props): ReactElement {
  const calendar = useCalendar();
  const count = countOf(bookings.length, 'booking');
  return (
    <Sheet
      open={open}
      title={`This affects ${count}`}
      onClose={() => onAnswer(false)}
      footer={
        <View className="gap-2">
          <Button
            variant="danger"
            label={`Cancel ${count} and go ahead`}
            writes
            onPress={() => onAnswer(true)}
          />
          <Button variant="ghost" label="Change nothing" onPress={() => onAnswer(false)} />
        </View>
      }
    >
      <Notice
        tone="warning"
        message="Going ahead cancels them, refunds what was paid and tells each member."
      />
      <View className="gap-2">
        {bookings.slice(0, MOST_LISTED).map((booking) => (
          <ListRow
            key={booking.id}
            title={booking.player_name}
            subtitle={`${booking.resource_name} · ${formatSpan(calendar, booking)}`}
          />
        ))}
      </View>
      {bookings.length > MOST_LISTED && <Text tone="muted">and {bookings.length - MOST_LISTED} more</Text>}
    </Sheet>
  );
}
