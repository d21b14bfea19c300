import { type DeskBooking, countOf, formatSpan } from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { useCalendar } from '@/complex';
import { Badge, Button, ListRow, Notice, Sheet, ShortList } from '@/components/ui';

/** Few enough to leave the buttons in view. */
const FIRST_LISTED = 4;

type Props = { bookings: DeskBooking[]; isAgain: boolean; onAnswer(goAhead: boolean): void };

export function StrandingSheet({ bookings, isAgain, onAnswer }: Props): ReactElement {
  const calendar = useCalendar();
  const walkIns = bookings.some(({ user_id }) => !user_id) ? ' Tell the walk-ins yourself.' : '';
  const count = countOf(bookings.length, 'booking');
  return (
    <Sheet
      open
      title={`This affects ${count}`}
      onClose={() => onAnswer(false)}
      footer={
        <>
          <Button
            variant="danger"
            label={`Cancel ${count} and go ahead`}
            writes
            onPress={() => onAnswer(true)}
          />
          <Button variant="ghost" size="small" label="Change nothing" onPress={() => onAnswer(false)} />
        </>
      }
    >
      <Notice
        tone="warning"
        title={isAgain ? 'The bookings have changed since you looked' : undefined}
        message={`Going ahead cancels them, refunds what was paid and tells each member.${walkIns}`}
      />
      <ShortList items={bookings} first={FIRST_LISTED}>
        {(booking) => (
          <ListRow
            dense
            key={booking.id}
            title={booking.player_name}
            subtitle={`${booking.resource_name} · ${formatSpan(calendar, booking)}`}
            trailing={!booking.user_id && <Badge label="Walk-in" tone="gold" />}
          />
        )}
      </ShortList>
    </Sheet>
  );
}
