import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { invalidate } from '@/api';
import { EmptyState, LoadMore, QueryState, Screen, Segmented } from '@/components/ui';
import { WatchList } from '@/watches';
import { useBookings } from '../hooks';
import { BookingCard } from './BookingCard';

const LISTS = [
  { value: 'upcoming' as const, label: 'Upcoming' },
  { value: 'past' as const, label: 'Past' },
];

export function NoBookings(): ReactElement {
  return (
    <EmptyState
      icon="tennisball-outline"
      title="No bookings yet – find a court"
      action={{ label: 'See free courts', onPress: () => router.navigate('/courts') }}
    />
  );
}

export function BookingsScreen(): ReactElement {
  const [when, setWhen] = useState<'upcoming' | 'past'>('upcoming');
  // Both load at once, so that either reads offline.
  const bookings = { upcoming: useBookings('upcoming'), past: useBookings('past') }[when];
  return (
    <Screen title="My bookings" onRefresh={() => invalidate('bookings', 'watches')}>
      <Segmented label="Show" options={LISTS} value={when} onChange={setWhen} />
      <QueryState query={bookings}>
        {(items) =>
          items.length === 0 ? (
            when === 'upcoming' ? (
              <NoBookings />
            ) : (
              <EmptyState
                icon="time-outline"
                title="No past bookings"
                message="After you play, record the result or book again here."
              />
            )
          ) : (
            items.map((booking) => <BookingCard key={booking.id} booking={booking} />)
          )
        }
      </QueryState>
      <LoadMore query={bookings} />
      {when === 'upcoming' && <WatchList />}
    </Screen>
  );
}
