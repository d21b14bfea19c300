import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { invalidate } from '@/api';
import { LoadMore, QueryState, Screen, Segmented } from '@/components/ui';
import { openTab } from '@/lib/open-tab';
import { WatchList } from '@/watches';
import { useBookings } from '../hooks';
import { BookingCard } from './BookingCard';

const LISTS = [
  { value: 'upcoming' as const, label: 'Upcoming' },
  { value: 'past' as const, label: 'Past' },
];

const EMPTY = {
  upcoming: {
    icon: 'tennisball-outline',
    title: 'No bookings yet – find a court',
    action: { label: 'See free courts', onPress: () => openTab('/courts') },
  },
  past: {
    icon: 'time-outline',
    title: 'No past bookings',
    message: 'After you play, record the result or book again here.',
  },
} as const;

export const NO_BOOKINGS = EMPTY.upcoming;

/** The list on show is in the address, so a reload keeps it and a new booking returns to Upcoming. */
export function BookingsScreen({ past = false }: { past?: boolean }): ReactElement {
  const when = past ? 'past' : 'upcoming';
  // Both load at once, so that either reads offline.
  const bookings = { upcoming: useBookings('upcoming'), past: useBookings('past') }[when];
  return (
    <Screen title="My bookings" onRefresh={() => invalidate('bookings', 'watches')}>
      <Segmented
        label="Show"
        options={LISTS}
        value={when}
        onChange={(chosen) => router.setParams({ when: chosen })}
      />
      <QueryState query={bookings} empty={EMPTY[when]}>
        {(items) => items.map((booking) => <BookingCard key={booking.id} booking={booking} />)}
      </QueryState>
      <LoadMore query={bookings} />
      {!past && <WatchList />}
    </Screen>
  );
}
