import type { DeskDay, StaffBooking } from '@sports-complex/contract';
import { router } from 'expo-router';
import { type ReactElement, useDeferredValue } from 'react';
import { Button, Section, ShortList, Text } from '@/components/ui';
import { BookingRow } from '../components/BookingRow';
import { ToTell } from './ToTell';

const FIRST_LISTED = 8;

type Props = { day: DeskDay; onOpen(booking: StaffBooking): void };

function Balances({ day, onOpen }: Props): ReactElement {
  const owing = day.bookings.filter(({ status, due_cents }) => status !== 'held' && due_cents > 0);
  return (
    <>
      {day.refunds_owed.length > 0 && (
        <Section title="To pay back">
          <ShortList items={day.refunds_owed} first={FIRST_LISTED}>
            {(booking) => <BookingRow key={booking.id} booking={booking} showsDay onOpen={onOpen} />}
          </ShortList>
        </Section>
      )}
      <Section title="Still to pay">
        {owing.length === 0 ? (
          <Text variant="small" tone="muted">
            {day.bookings.length > 0 ? 'Nobody owes for this day.' : 'Nothing is booked on this day.'}
          </Text>
        ) : (
          <ShortList items={owing} first={FIRST_LISTED}>
            {(booking) => <BookingRow key={owing.indexOf(booking)} booking={booking} onOpen={onOpen} />}
          </ShortList>
        )}
      </Section>
      <Button
        label="Count the till"
        icon="cash-outline"
        size="small"
        variant="secondary"
        onPress={() => router.push(`/admin/money?from=${day.date}&to=${day.date}`)}
      />
    </>
  );
}

export function DayLists({ day: latest, onOpen }: Props): ReactElement {
  // The timeline is drawn first, on opening and on a change of day.
  const day = useDeferredValue<DeskDay | null>(latest, null);
  return (
    <>
      <ToTell />
      {day && <Balances day={day} onOpen={onOpen} />}
    </>
  );
}
