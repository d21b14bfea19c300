import type { Booking } from '@sports-complex/contract';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { invalidate } from '@/api';
import { LoadMore, QueryState, Screen, Segmented } from '@/components/ui';
import { WatchList } from '@/watches';
import { useBookings, usePastBookings, useUpcomingBookings } from '../hooks';
import { BookingCard } from './BookingCard';
import { NoBookings } from './NoBookings';
import { StandingCard } from './StandingCard';

const LISTS = [
  { value: 'upcoming' as const, label: 'Upcoming' },
  { value: 'past' as const, label: 'Past' },
];

const NO_PAST = {
  icon: 'time-outline',
  title: 'No past bookings',
  message: 'After you play, record the result or book again here.',
} as const;

/** A standing booking stands once, where its next week does. */
function entriesOf(upcoming: Booking[]): ReactNode {
  if (upcoming.length === 0) return <NoBookings />;
  return upcoming.map((booking) => {
    const { standing_id } = booking;
    if (!standing_id) return <BookingCard key={booking.id} booking={booking} />;
    const [next, ...later] = upcoming.filter((week) => week.standing_id === standing_id);
    return (
      next === booking && (
        <StandingCard key={standing_id} standingId={standing_id} nextWeeks={[next, ...later]} />
      )
    );
  });
}

/** The list on show is in the address, so a reload keeps it and a new booking returns to Upcoming. */
export function BookingsScreen({ past = false }: { past?: boolean }): ReactElement {
  // Both load at once, so that either reads offline.
  const lists = { upcoming: useBookings('upcoming'), past: usePastBookings() };
  const upcoming = useUpcomingBookings() ?? [];
  const when = past ? 'past' : 'upcoming';
  return (
    <Screen title="My bookings" onRefresh={() => invalidate('bookings', 'watches')}>
      <Segmented
        label="Show"
        options={LISTS}
        value={when}
        onChange={(chosen) => router.setParams({ when: chosen })}
      />
      <QueryState query={lists[when]} empty={past ? NO_PAST : undefined}>
        {(items) =>
          past
            ? items.map((booking) => <BookingCard key={booking.id} booking={booking} />)
            : entriesOf(upcoming)
        }
      </QueryState>
      <LoadMore query={lists[when]} />
      {!past && <WatchList />}
    </Screen>
  );
}
