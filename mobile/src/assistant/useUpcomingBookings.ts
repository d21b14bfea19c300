import { type Booking, MAX_PAGE_SIZE, bookingRoutes } from '@sports-complex/contract';
import { type UseQueryResult, useQuery } from '@tanstack/react-query';
import { call } from '@/api';

/** In one page, since a card takes a booking that isn't listed to be cancelled or over. */
export function useUpcomingBookings(): UseQueryResult<Booking[]> {
  return useQuery({
    queryKey: ['bookings', 'for-cards'],
    queryFn: () => call(bookingRoutes.list, { query: { when: 'upcoming', limit: MAX_PAGE_SIZE } }),
    select: (page) => page.items,
  });
}
