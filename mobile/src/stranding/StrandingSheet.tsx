import { type StaffBooking, countOf, formatSpan } from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { useCalendar, useMoney } from '@/complex';
import { Badge, Button, ListRow, Notice, Sheet, ShortList } from '@/components/ui';

const FIRST_LISTED = 12;

function StrandedRow({ booking }: { booking: StaffBooking }): ReactElement {
  const [calendar, money] = [useCalendar(), useMoney()];
  const { user_id, phone, paid_cents } = booking;
  const who = [user_id ? 'Member' : 'Walk-in', phone ?? 'no phone'].join(' · ');
  return (
    <ListRow
      dense
      title={booking.player_name}
      subtitle={`${booking.resource_name} · ${formatSpan(calendar, booking)}\n${who}`}
      trailing={
        paid_cents > 0 ? (
          <Badge tone="primary" label={`Paid ${money(paid_cents)}`} />
        ) : (
          <Badge label="Nothing paid" />
        )
      }
    />
  );
}

type Props = { bookings: StaffBooking[]; isAgain: boolean; onAnswer(goAhead: boolean): void };

export function StrandingSheet({ bookings, isAgain, onAnswer }: Props): ReactElement {
  const walkIns = bookings.some(({ user_id }) => !user_id)
    ? ' Walk-ins stay listed at the desk, for you to tell.'
    : '';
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
        {(booking) => <StrandedRow key={booking.id} booking={booking} />}
      </ShortList>
    </Sheet>
  );
}
