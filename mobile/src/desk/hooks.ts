import {
  type Booking,
  type BookingChanges,
  type BookingToTell,
  type DeskDay,
  HOUR,
  type StaffBooking,
  type Topic,
  shiftDate,
} from '@sports-complex/contract';
import {
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
  keepPreviousData,
  skipToken,
  useQuery,
} from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { type PagedQuery, queryClient, usePagedQuery, useWrite } from '@/api';
import * as api from './api';

const outdates: Topic[] = ['desk', 'bookings', 'money'];

/** Long enough for the day itself to be drawn first. */
const PREFETCH_DELAY_MS = 150;

type Writer<Input, Reply = unknown> = UseMutationResult<Reply, Error, Input>;

function dayQuery(date: string): Pick<UseQueryOptions<DeskDay>, 'queryKey' | 'queryFn' | 'gcTime'> {
  return { queryKey: ['desk', 'timeline', date], queryFn: () => api.fetchDay(date), gcTime: HOUR };
}

/** Also loads the days on either side, so that stepping to them is instant. */
export function useDeskDay(date: string): UseQueryResult<DeskDay> {
  useEffect(() => {
    const timer = setTimeout(() => {
      for (const step of [1, -1]) void queryClient.prefetchQuery(dayQuery(shiftDate(date, step)));
    }, PREFETCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [date]);
  return useQuery(dayQuery(date));
}

/** From the shown day, or read alone once it has left that day or been cancelled. */
export function useChosenBooking(id: string | undefined, day: DeskDay | undefined): StaffBooking | undefined {
  const listed = day?.bookings.find((booking) => booking.id === id);
  const isElsewhere = id !== undefined && day !== undefined && !listed;
  const { data } = useQuery({
    queryKey: ['desk', 'booking', isElsewhere && id],
    queryFn: isElsewhere ? () => api.fetchBooking(id) : skipToken,
    gcTime: 0,
  });
  // It stays on screen while it is read again.
  const known = listed ?? data;
  const [lastKnown, setLastKnown] = useState(known);
  if (known && known !== lastKnown) setLastKnown(known);
  return known ?? (lastKnown?.id === id ? lastKnown : undefined);
}

export function useBookingSearch(q: string): UseQueryResult<StaffBooking[]> {
  return useQuery({
    queryKey: ['desk', 'search', q],
    queryFn: () => api.searchBookings(q),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

/** For Enter, which can come before the list has caught up with the typing. */
export function useOpenFirstFound(open: (booking: StaffBooking) => void): (typed: string) => void {
  const { mutate } = useWrite(api.searchBookings, { onSuccess: ([first]) => first && open(first) });
  return (typed) => typed.trim() !== '' && mutate(typed);
}

export function useToTell(): PagedQuery<BookingToTell> {
  return usePagedQuery(['desk', 'to-tell'], api.fetchToTell);
}

export function useMarkTold(): Writer<string[]> {
  return useWrite(api.markTold, { outdates: ['desk'] });
}

/** Its form shows a refusal. */
export function useBook(): Writer<api.DeskOrder, Booking> {
  return useWrite(api.book, { outdates, silent: true });
}

export function useMoveBooking(): Writer<BookingChanges & { id: string }, Booking> {
  return useWrite(api.changeBooking, { outdates });
}

/** Saves what a form has changed, if anything. The form shows a refusal. */
export function useEditBooking(id: string, onSaved: () => void): (changes: BookingChanges) => Promise<void> {
  const { mutateAsync } = useWrite(api.changeBooking, { outdates, silent: true });
  return async (changes) => {
    if (Object.keys(changes).length > 0) await mutateAsync({ id, ...changes });
    onSaved();
  };
}

export function useCancelBooking(): Writer<string> {
  return useWrite(api.cancelBooking, { outdates, success: 'Booking cancelled' });
}

export function useMarkNoShow(): Writer<{ id: string; no_show: boolean }> {
  return useWrite(api.markNoShow, { outdates: ['desk', 'members'] });
}
