import {
  type Booking,
  type ChatCard,
  type Timetable,
  minutesIn,
  minutesOfDay,
  openingDateOf,
  weekdayOf,
} from '@sports-complex/contract';
import type { BookingFilter, TimeWindow } from './request';

const DAY_MINUTES = 24 * 60;

/** Minutes since the midnight before the complex opened: 01:00 comes after 23:00 when hours run that late. */
export function minutesIntoDay({ hours }: Timetable, date: string, time: string): number {
  const day = hours.find(({ weekday }) => weekday === weekdayOf(date));
  const isAfterMidnight =
    time === '00:00'
      ? day?.opens !== time
      : day && day.closes <= day.opens && time <= day.closes && time < day.opens;
  return minutesOfDay(time) + (isAfterMidnight ? DAY_MINUTES : 0);
}

/** By how many minutes a slot lies outside the window; 0 when it fits. */
export function distanceFrom(
  timetable: Timetable,
  window: TimeWindow | null,
  slot: { date: string; time: string; starts_at: string; ends_at: string },
): number {
  if (!window) return 0;
  const start = minutesIntoDay(timetable, slot.date, slot.time);
  const from = window.from ? minutesIntoDay(timetable, slot.date, window.from) : 0;
  if (window.kind === 'at') return Math.abs(start - from);
  const to = window.to ? minutesIntoDay(timetable, slot.date, window.to) : Infinity;
  return Math.max(0, from - start, start + minutesIn(slot) - (to <= from ? to + DAY_MINUTES : to));
}

/** Whether the member has confirmed this card, perhaps for longer than it offered. */
export function isBookedAs(card: ChatCard, { resource_id, starts_at, ends_at }: Booking): boolean {
  return (
    'resource_id' in card &&
    card.resource_id === resource_id &&
    card.starts_at === starts_at &&
    card.ends_at <= ends_at
  );
}

export function bookingsMatching<B extends Booking>(
  timetable: Timetable,
  bookings: B[],
  which: BookingFilter,
): B[] {
  return bookings.filter((booking) => {
    const date = openingDateOf(timetable, booking.starts_at);
    const slot = { ...booking, date, time: timetable.calendar.timeOf(booking.starts_at) };
    const distance = distanceFrom(timetable, which.time, slot);
    return (
      (which.booking_id ?? booking.id) === booking.id &&
      (which.type ?? booking.resource_type) === booking.resource_type &&
      (which.sport ?? booking.sport) === booking.sport &&
      (which.resource_ids?.includes(booking.resource_id) ?? true) &&
      (which.dates.length === 0 || which.dates.includes(date)) &&
      // "My 7 o'clock" is the booking at either seven.
      (which.time?.kind === 'at' ? distance % (DAY_MINUTES / 2) === 0 : distance < minutesIn(booking))
    );
  });
}
