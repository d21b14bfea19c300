import { type DeskBooking, type DeskDay, deskRoutes, shiftDate } from '@sports-complex/contract';
import { type UseQueryOptions, type UseQueryResult, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { call, queryClient } from '@/api';

/** What every change made at the desk outdates. */
export const DESK_TOPICS = ['desk', 'bookings'] as const;

function dayQuery(date: string): Pick<UseQueryOptions<DeskDay>, 'queryKey' | 'queryFn'> {
  return { queryKey: ['desk', 'day', date], queryFn: () => call(deskRoutes.day, { query: { date } }) };
}

/** Also loads the days on either side, so that stepping to them is instant. */
export function useDeskDay(date: string): UseQueryResult<DeskDay> {
  useEffect(() => {
    for (const step of [1, -1]) void queryClient.prefetchQuery(dayQuery(shiftDate(date, step)));
  }, [date]);
  return useQuery(dayQuery(date));
}

/** Shows a changed booking at once. The totals follow with the next read. */
export function rememberBooking(changed: DeskBooking): void {
  queryClient.setQueriesData<DeskDay>(
    { queryKey: ['desk', 'day'], type: 'active' },
    (day) => day && { ...day, bookings: day.bookings.map((old) => (old.id === changed.id ? changed : old)) },
  );
}
