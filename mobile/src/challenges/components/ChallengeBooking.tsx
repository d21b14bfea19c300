import { formatSpan, whyNoResult } from '@sports-complex/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useNow } from '@/api';
import { useBooking } from '@/bookings';
import { useCalendar } from '@/complex';
import { Button, ListRow, Notice, QueryState, Section, SkeletonList } from '@/components/ui';

/** What became of an accepted challenge: its booking, and then its result. */
export function ChallengeBooking({ bookingId }: { bookingId: string }): ReactElement {
  const query = useBooking(bookingId);
  const calendar = useCalendar();
  const now = useNow();
  return (
    <Section title="Booking">
      <QueryState query={query} skeleton={<SkeletonList rows={1} />}>
        {(booking) => {
          const problem = whyNoResult(booking, now);
          return (
            <>
              <ListRow
                icon="tennisball-outline"
                title={booking.resource_name}
                subtitle={formatSpan(calendar, booking)}
                onPress={() => router.push(`/bookings/${booking.id}`)}
              />
              {booking.match_id ? (
                <Button
                  label="See the result"
                  variant="secondary"
                  onPress={() => router.push(`/matches/${booking.match_id}`)}
                />
              ) : problem ? (
                <Notice message={problem} />
              ) : (
                <Button
                  label="Record result"
                  writes
                  onPress={() =>
                    router.push({ pathname: '/matches/new', params: { booking_id: booking.id } })
                  }
                />
              )}
            </>
          );
        }}
      </QueryState>
    </Section>
  );
}
