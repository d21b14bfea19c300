import {
  type Booking,
  type NewBooking,
  type Suggestions,
  type Topic,
  bookingAsOf,
} from '@sports-complex/contract';
import { type UseMutationResult, type UseQueryResult, useQuery } from '@tanstack/react-query';
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { router } from 'expo-router';
import { Platform } from 'react-native';
import { type PagedQuery, invalidate, isApiError, useNow, usePagedQuery, useWrite } from '@/api';
import { toast } from '@/components/ui';
import { saveFile } from '@/files';
import { useMe } from '@/session';
import * as api from './api';
import { isUpcoming } from './booking-options';

type Writing<Variables = void> = UseMutationResult<Booking, Error, Variables>;

const outdates: Topic[] = ['bookings', 'me', 'money'];
const NO_COURTS: string[] = [];

export function useBookings(when: 'upcoming' | 'past'): PagedQuery<Booking> {
  return usePagedQuery(['bookings', 'list', when], (cursor) => api.fetchBookings(when, cursor));
}

/** Drops the ones that have ended since the list was saved. */
export function useUpcomingBookings(): Booking[] | undefined {
  const now = useNow();
  return useBookings('upcoming').data?.filter((booking) => isUpcoming(booking, now));
}

/** Latest first, with those that have ended since the lists were saved. */
export function usePastBookings(): PagedQuery<Booking> {
  const now = useNow();
  const past = useBookings('past');
  const ended = (useBookings('upcoming').data ?? [])
    .filter((booking) => !isUpcoming(booking, now) && !past.data?.some(({ id }) => id === booking.id))
    .map((booking) => bookingAsOf(booking, now));
  return past.data ? { ...past, data: [...ended.reverse(), ...past.data] } : past;
}

/** Asked for anew each time, for when the saved list may be a moment behind. */
export function useLatestUpcoming(key: unknown): UseQueryResult<Booking[]> {
  return useQuery({
    queryKey: ['bookings', 'latest', key],
    queryFn: api.fetchUpcoming,
    staleTime: 0,
    gcTime: 0,
  });
}

export function useWeeksOf(standingId: string, enabled: boolean): UseQueryResult<Booking[]> {
  return useQuery({
    queryKey: ['bookings', 'weeks', standingId],
    queryFn: () => api.fetchWeeksOf(standingId),
    enabled,
  });
}

/** Starts from the upcoming list's copy, so that it opens at once and offline. */
export function useBooking(id: string | undefined): UseQueryResult<Booking> {
  const listed = useBookings('upcoming').data?.find((booking) => booking.id === id);
  return useQuery({
    queryKey: ['bookings', 'one', id],
    queryFn: () => api.fetchBooking(id ?? ''),
    enabled: id !== undefined,
    initialData: listed,
    initialDataUpdatedAt: 0,
  });
}

export function useSuggestions(): UseQueryResult<Suggestions> {
  return useQuery({ queryKey: ['bookings', 'suggestions'], queryFn: api.fetchSuggestions });
}

/** The member's most played court of each sport. */
export function useUsualCourtIds(): string[] {
  return useSuggestions().data?.usual_court_ids ?? NO_COURTS;
}

/** Books, or moves `movedId`. `done` opens the toast, as in "Booked Padel 1". */
export function useSubmitBooking(movedId: string | undefined, done: string): Writing<NewBooking> {
  async function submit(order: NewBooking): Promise<Booking> {
    const { resource_id, starts_at, ends_at, expected_price_cents } = order;
    try {
      return await (movedId
        ? api.changeBooking(movedId, { resource_id, starts_at, ends_at, expected_price_cents })
        : api.createBooking(order));
    } catch (error) {
      if (isApiError(error, 'slot_taken')) void invalidate('availability');
      if (isApiError(error, 'price_changed')) void invalidate('complex');
      throw error;
    }
  }
  return useWrite(submit, {
    outdates,
    silent: true,
    onSuccess({ status, resource_name }) {
      if (status === 'held') toast.info(`${resource_name} is held for you, but not paid yet`);
      else toast.success(`${done} ${resource_name}`);
      if (Platform.OS !== 'web') void notificationAsync(NotificationFeedbackType.Success);
      router.dismissTo('/bookings');
    },
  });
}

export function useCancelBooking({ id, status }: Booking): Writing {
  return useWrite(() => api.cancelBooking(id), {
    outdates,
    success: status === 'held' ? 'Hold dropped' : 'Booking cancelled',
  });
}

export function useLeaveGame(id: string): Writing {
  const me = useMe();
  return useWrite(() => api.leaveGame(id, me.id), {
    outdates,
    success: 'You left the game',
    onSuccess: () => router.dismissTo('/bookings'),
  });
}

export function useSwitchToDesk(id: string): Writing {
  return useWrite(() => api.changeBooking(id, { pay_method: 'desk' }), {
    outdates,
    success: 'Confirmed, to pay at the desk',
  });
}

export function useAddToCalendar(id: string): UseMutationResult<void, Error, void> {
  return useWrite(async () => {
    const { filename, ics } = await api.fetchCalendarFile(id);
    await saveFile({ name: filename, type: 'text/calendar', content: ics });
  });
}
