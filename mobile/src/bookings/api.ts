import {
  type Booking,
  type BookingChanges,
  MAX_PAGE_SIZE,
  type NewBooking,
  type Page,
  type Suggestions,
  bookingRoutes,
  gameRoutes,
} from '@sports-complex/contract';
import { call } from '@/api';

/** Of a standing booking, so that a year of weeks neither fills the list nor the phone's reminders. */
export const NEXT_WEEKS = 5;

export function fetchBookings(when: 'upcoming' | 'past', cursor?: string): Promise<Page<Booking>> {
  const standing_weeks = when === 'upcoming' ? NEXT_WEEKS : undefined;
  return call(bookingRoutes.list, { query: { when, standing_weeks, cursor } });
}

export async function fetchUpcoming(): Promise<Booking[]> {
  return (await fetchBookings('upcoming')).items;
}

export async function fetchWeeksOf(standing_id: string): Promise<Booking[]> {
  return (await call(bookingRoutes.list, { query: { when: 'upcoming', standing_id, limit: MAX_PAGE_SIZE } }))
    .items;
}

export function fetchBooking(id: string): Promise<Booking> {
  return call(bookingRoutes.read, { params: { id } });
}

export function fetchSuggestions(): Promise<Suggestions> {
  return call(bookingRoutes.suggestions);
}

export function fetchCalendarFile(id: string): Promise<{ filename: string; ics: string }> {
  return call(bookingRoutes.calendarFile, { params: { id } });
}

export async function createBooking(body: NewBooking): Promise<Booking> {
  const send = (): Promise<Booking> => call(bookingRoutes.create, { body, headers: {} });
  const booking = await send();
  // A retry can find that its first try went through, and has since lapsed or been cancelled.
  return booking.status === 'cancelled' ? send() : booking;
}

export function changeBooking(id: string, body: BookingChanges): Promise<Booking> {
  return call(bookingRoutes.update, { params: { id }, body });
}

export function cancelBooking(id: string): Promise<Booking> {
  return call(bookingRoutes.cancel, { headers: {}, params: { id } });
}

export function leaveGame(id: string, user_id: string): Promise<Booking> {
  return call(gameRoutes.removePlayer, { params: { id, user_id } });
}
