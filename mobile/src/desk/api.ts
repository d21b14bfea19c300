import { type DeskDay, deskRoutes } from '@sports-complex/contract';
import { type UseQueryResult, useQuery } from '@tanstack/react-query';
import { call } from '@/api';

export function useDeskDay(date: string): UseQueryResult<DeskDay> {
  return useQuery({
    queryKey: ['desk', 'day', date],
    queryFn: () => call(deskRoutes.day, { query: { date } }),
  });
}

/** What every change made at the desk outdates. */
export const DESK_TOPICS = ['desk', 'bookings'] as const;
