import { overlaps } from '@sports-complex/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button, Notice, Skeleton } from '@/components/ui';
import { useLatestUpcoming, useUpcomingBookings } from '../hooks';
import { Alternatives, type AlternativesProps } from './Alternatives';

export function PlaceGone(props: AlternativesProps): ReactElement {
  const { place, moving } = props.order;
  // The grid doesn't say who took a slot, and hears of it before the player's saved list does.
  const latest = useLatestUpcoming(place);
  const saved = useUpcomingBookings();
  const own = (latest.data ?? saved)?.find(
    (booking) =>
      booking.resource_id === place.resource_id && overlaps(booking, place) && booking.id !== moving?.id,
  );

  if (own) {
    return (
      <Notice tone="success" message="You already have a booking here at this time.">
        <Button
          label="See your booking"
          variant="outline"
          size="small"
          onPress={() => router.replace(`/bookings/${own.id}`)}
        />
      </Notice>
    );
  }
  if (!latest.isFetchedAfterMount && !latest.isPaused) return <Skeleton className="h-24" />;
  return <Alternatives {...props} />;
}
