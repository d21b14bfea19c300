import { DAY, RESULT_WINDOW, formatSpan } from '@sports-complex/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useNow } from '@/api';
import { canRecordResult, useBookings, useUpcomingBookings } from '@/bookings';
import { useCalendar } from '@/complex';
import { EmptyState, ListRow, LoadMore, QueryState, Section } from '@/components/ui';
import { openTab } from '@/lib/open-tab';

/** The bookings that still lack a result, one under way included. */
export function PlayedBookings(): ReactElement {
  const past = useBookings('past');
  const upcoming = useUpcomingBookings() ?? [];
  const calendar = useCalendar();
  const now = useNow();
  return (
    <QueryState query={past}>
      {(items) => {
        const played = [...upcoming, ...items].filter((booking) => canRecordResult(booking, now));
        return (
          <>
            {played.length === 0 ? (
              <EmptyState
                icon="trophy-outline"
                title="No result to record"
                message={`A result belongs to a game that you booked or were a player in, in the last ${RESULT_WINDOW / DAY} days.`}
                action={{ label: 'Find a court', onPress: () => openTab('/courts') }}
              />
            ) : (
              <Section title="Which game was it?">
                {played.map((booking) => (
                  <ListRow
                    key={booking.id}
                    icon="tennisball-outline"
                    title={booking.resource_name}
                    subtitle={formatSpan(calendar, booking)}
                    onPress={() => router.setParams({ booking_id: booking.id })}
                  />
                ))}
              </Section>
            )}
            <LoadMore query={past} />
          </>
        );
      }}
    </QueryState>
  );
}
