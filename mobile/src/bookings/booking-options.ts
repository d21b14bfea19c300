import {
  type Booking,
  MINUTE,
  type Place,
  whyNoResult,
  type Timetable,
  bookableDates,
  isInTimeToCancel,
  isTooLateToBook,
  minutesIn,
  openingDateOf,
  weekdayOf,
  slotsOn,
  toInstant,
  type User,
} from '@sports-complex/contract';

type Viewer = Pick<User, 'id' | 'role'>;

export function isUpcoming({ status, ends_at, hold_expires_at }: Booking, now: number): boolean {
  return (status === 'held' || status === 'confirmed') && Date.parse(hold_expires_at ?? ends_at) > now;
}

export function canMove(booking: Booking, viewer: Viewer, now: number): boolean {
  if (booking.status !== 'confirmed' || !isUpcoming(booking, now)) return false;
  return (
    viewer.role === 'staff' || (booking.user_id === viewer.id && isInTimeToCancel(booking.starts_at, now))
  );
}

export function canRecordResult(booking: Booking, now: number): boolean {
  return !booking.match_id && whyNoResult(booking, now) === null;
}

/** The same court, weekday, time and length, on the first such day that can still be booked. */
export function nextOccurrence(timetable: Timetable, booking: Booking, now: number): Place | null {
  const time = timetable.calendar.timeOf(booking.starts_at);
  const weekday = weekdayOf(openingDateOf(timetable, booking.starts_at));
  for (const date of bookableDates(timetable, now).filter((date) => weekdayOf(date) === weekday)) {
    const slots = slotsOn(timetable, booking.resource_type, date);
    const first = slots.find((slot) => slot.time === time);
    if (!first || isTooLateToBook(first, now, false)) continue;
    const wantedEnd = toInstant(Date.parse(first.starts_at) + minutesIn(booking) * MINUTE);
    const last = slots.find(({ ends_at }) => ends_at === wantedEnd) ?? first;
    return { resource_id: booking.resource_id, starts_at: first.starts_at, ends_at: last.ends_at };
  }
  return null;
}
