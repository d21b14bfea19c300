import { type DeskBooking, type DeskDay, formatDate } from '@sports-complex/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useNow } from '@/api';
import { EmptyState, QueryState, Sheet, ShortList, TextField } from '@/components/ui';
import { findBookings } from '../booking-search';
import { BookingRow } from './BookingRow';

const FIRST_LISTED = 20;

type Props = {
  date: string;
  day: UseQueryResult<DeskDay>;
  onOpen(booking: DeskBooking): void;
  onClose(): void;
};

export function FindBookingSheet({ date, day, onOpen, onClose }: Props): ReactElement {
  const [typed, setTyped] = useState('');
  const found = findBookings(day.data?.bookings ?? [], typed, useNow());
  return (
    <Sheet open tall title="Find a booking" onClose={onClose}>
      <TextField
        label="Player, guest or court"
        placeholder="Player, guest or court"
        hideLabel
        hint={formatDate(date)}
        icon="search"
        autoFocus
        autoCorrect={false}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={() => found[0] && onOpen(found[0])}
      />
      <QueryState query={day}>
        {() =>
          found.length === 0 ? (
            <EmptyState
              icon="search-outline"
              title="No booking found"
              message="Try another name, or another day."
            />
          ) : (
            <ShortList items={found} first={FIRST_LISTED}>
              {(booking) => <BookingRow key={booking.id} booking={booking} onOpen={onOpen} />}
            </ShortList>
          )
        }
      </QueryState>
    </Sheet>
  );
}
