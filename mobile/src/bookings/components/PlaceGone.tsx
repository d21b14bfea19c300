import { contains } from '@sports-complex/contract';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { sharesSlot } from '@/availability';
import { Button, Notice, Skeleton } from '@/components/ui';
import { fetchUpcoming, useUpcomingBookings } from '../hooks';
import { Alternatives, type AlternativesProps } from './Alternatives';

export function PlaceGone({ movedId, ...props }: AlternativesProps & { movedId?: string }): ReactElement {
  const { place } = props;
  // The grid doesn't say who took a slot, and hears of it before the player's saved list does.
  const latest = useQuery({
    queryKey: ['bookings', 'at', place],
    queryFn: fetchUpcoming,
    staleTime: 0,
    gcTime: 0,
  });
  const saved = useUpcomingBookings();
  const own = (latest.data ?? saved)?.find(
    (booking) => sharesSlot(booking, place) && (booking.id !== movedId || contains(booking, place)),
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
