import {
  type BlockSeries,
  type DeskBooking,
  type DeskDay,
  blockRoutes,
  deskRoutes,
  shiftDate,
} from '@sports-complex/contract';
import {
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
  useQuery,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { type PagedQuery, call, queryClient, usePagedQuery, useWrite } from '@/api';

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

export function useBlocks(): PagedQuery<BlockSeries> {
  return usePagedQuery(['desk', 'block-series'], (cursor) => call(blockRoutes.list, { query: { cursor } }));
}

/** Takes the id of one block or of a series. */
export function useLiftBlock(onSuccess: () => void): UseMutationResult<unknown, Error, string> {
  return useWrite((id: string) => call(blockRoutes.lift, { params: { id } }), {
    outdates: [...DESK_TOPICS],
    success: 'Block lifted',
    onSuccess,
  });
}
