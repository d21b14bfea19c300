import { type DeskBooking, countOf, formatSpan } from '@sports-complex/contract';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useCalendar } from '@/complex';
import { Button, ListRow, Notice, Sheet } from '@/components/ui';

/** Few enough to leave the buttons in view. */
const FIRST_LISTED = 4;

type Props = { open: boolean; bookings: DeskBooking[]; onAnswer(goAhead: boolean): void };

export function StrandingSheet({ open, bookings, onAnswer }: Props): ReactElement {
  const calendar = useCalendar();
  const [listsAll, setListsAll] = useState(false);
  const listed = listsAll ? bookings : bookings.slice(0, FIRST_LISTED);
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
        {listed.map((booking) => (
          <ListRow
            key={booking.id}
            title={booking.player_name}
            subtitle={`${booking.resource_name} · ${formatSpan(calendar, booking)}`}
          />
        ))}
      </View>
      {listed.length < bookings.length && (
        <Button
          variant="secondary"
          size="small"
          label={`Show all ${bookings.length}`}
          onPress={() => setListsAll(true)}
        />
      )}
    </Sheet>
  );
}
