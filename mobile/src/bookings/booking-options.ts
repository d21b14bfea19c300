import {
  type Booking,
  type GamePlayer,
  MINUTE,
  type Place,
  type Timetable,
  bookingAsOf,
  daysBetween,
  minutesIn,
  peopleIn,
  shiftDate,
  toInstant,
  whyNoResult,
} from '@sports-complex/contract';

export function isUpcoming(booking: Booking, now: number): boolean {
  const { status } = bookingAsOf(booking, now);
  return status === 'held' || status === 'confirmed';
}

export function canRecordResult(booking: Booking, now: number): boolean {
  return !booking.match_id && whyNoResult(booking, now) === null;
}

/** Whether its price is split. A kiosk is its owner's, whatever the guests. */
export function isShared(booking: Booking): boolean {
  return booking.sport !== null && peopleIn(booking) + booking.open_spots > 1;
}

/** Once a game is over and paid for, what its players owe each other is their own affair. */
export function shareDueOf({ status, due_cents }: Booking, player: GamePlayer | undefined): number {
  const isOpen = status === 'confirmed' || (status === 'completed' && due_cents > 0);
  return player && isOpen ? Math.max(0, player.share_cents - player.paid_cents) : 0;
}

/**
 * The same court, time and length: on its own day if the booking was lost and that is still ahead,
 * or else in the first later week that is.
 */
export function nextOccurrence(
  { calendar }: Timetable,
  booking: Booking,
  now: number,
): Place & { weeksOn: number } {
  const date = calendar.dateOf(booking.starts_at);
  const startIn = (weeks: number): number =>
    Date.parse(calendar.instantOf(shiftDate(date, 7 * weeks), calendar.timeOf(booking.starts_at)));
  const weeksToToday = Math.ceil(daysBetween(date, calendar.dateOf(now)) / 7);
  const soonest = Math.max(booking.status === 'cancelled' ? 0 : 1, weeksToToday);
  const weeksOn = startIn(soonest) > now ? soonest : soonest + 1;
  const start = startIn(weeksOn);
  const ends_at = toInstant(start + minutesIn(booking) * MINUTE);
  return { resource_id: booking.resource_id, starts_at: toInstant(start), ends_at, weeksOn };
}
