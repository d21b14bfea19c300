import {
  type Booking,
  type BookingChanges,
  type BookingToTell,
  type DeskDay,
  MAX_PAGE_SIZE,
  type Page,
  type RouteInput,
  type StaffBooking,
  bookingRoutes,
  deskRoutes,
} from '@sports-complex/contract';
import { call } from '@/api';

export type DeskOrder = RouteInput<typeof bookingRoutes.create>['body'];

export function fetchDay(date: string): Promise<DeskDay> {
  return call(deskRoutes.day, { query: { date } });
}

export function fetchBooking(id: string): Promise<StaffBooking> {
  return call(deskRoutes.booking, { params: { id } });
}

export async function searchBookings(q: string): Promise<StaffBooking[]> {
  return (await call(deskRoutes.search, { query: { q } })).items;
}

export function fetchToTell(cursor?: string): Promise<Page<BookingToTell>> {
  return call(deskRoutes.toTell, { query: { cursor, limit: MAX_PAGE_SIZE } });
}

export function markTold(booking_ids: string[]): Promise<unknown> {
  return call(deskRoutes.markTold, { body: { booking_ids } });
}

export function book(body: DeskOrder): Promise<Booking> {
  return call(bookingRoutes.create, { headers: {}, body });
}

export function changeBooking({ id, ...body }: BookingChanges & { id: string }): Promise<Booking> {
  return call(bookingRoutes.update, { params: { id }, body });
}

export function cancelBooking(id: string): Promise<Booking> {
  return call(bookingRoutes.cancel, { headers: {}, params: { id } });
}

export function markNoShow({ id, no_show }: { id: string; no_show: boolean }): Promise<StaffBooking> {
  return call(deskRoutes.markNoShow, { params: { id }, body: { no_show } });
}
