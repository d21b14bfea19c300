import { type Booking, type Place, bookingRoutes } from '@sports-complex/contract';
import { type UseQueryResult, useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { type PagedQuery, call, useNow, usePagedQuery } from '@/api';
import { isUpcoming } from './booking-options';

export function useBookings(when: 'upcoming' | 'past'): PagedQuery<Booking> {
  return usePagedQuery(['bookings', 'list', when], (cursor) =>
    call(bookingRoutes.list, { query: { when, cursor } }),
  );
}

export async function fetchUpcoming(): Promise<Booking[]> {
  return (await call(bookingRoutes.list, { query: { when: 'upcoming' } })).items;
}

/** Drops the ones that have ended since the list was saved. */
export function useUpcomingBookings(): Booking[] | undefined {
  const now = useNow();
  return useBookings('upcoming').data?.filter((booking) => isUpcoming(booking, now));
}

/** Starts from the upcoming list's copy, so that it opens at once and offline. */
export function useBooking(id: string | undefined): UseQueryResult<Booking> {
  const listed = useBookings('upcoming').data?.find((booking) => booking.id === id);
  return useQuery({
    queryKey: ['bookings', 'one', id],
    queryFn: () => call(bookingRoutes.read, { params: { id: id ?? '' } }),
    enabled: id !== undefined,
    initialData: listed,
    initialDataUpdatedAt: 0,
  });
}

export function openConfirm({ resource_id, starts_at, ends_at }: Place, move?: string): void {
  router.push({ pathname: '/book', params: { resource_id, starts_at, ends_at, ...(move && { move }) } });
}
