import { subHours } from 'date-fns/subHours';
import { DAY, type Span, minutesIn, toInstant } from './calendar';
import type { Court, Kiosk } from './complex';

export const BOOKING_DAYS_AHEAD = 14;
export const MAX_UPCOMING_COURT_BOOKINGS = 3;
export const MAX_BOOKING_MINUTES = 120;
export const MAX_GUESTS = 3;
export const HOLD_MINUTES = 10;
export const MAX_UNPAID_HOLDS_PER_SLOT = 2;
export const CANCEL_NOTICE_HOURS = 12;
export const REMINDER_HOURS = 2;
export const MAX_WATCHES = 10;
export const RESULT_WINDOW = 14 * DAY;

export const KIOSK_PERIODS = [
  { name: 'lunch', from: '11:00', to: '16:00' },
  { name: 'evening', from: '17:00', to: '23:00' },
] as const;

export const SLOT_TAKEN_MESSAGE = 'Slot just taken';
export const BOOKING_LIMIT_MESSAGE = `You already have ${MAX_UPCOMING_COURT_BOOKINGS} upcoming court bookings, which is the limit. Cancel one or play it first.`;
export const KIOSK_LIMIT_MESSAGE = 'You already have a kiosk that day. The limit is one kiosk per day.';

/** The last instant at which a player can cancel or move a booking. */
export function cancelDeadline(startsAt: string): string {
  return subHours(startsAt, CANCEL_NOTICE_HOURS).toISOString();
}

export function isInTimeToCancel(startsAt: string, now: number): boolean {
  return toInstant(now) <= cancelDeadline(startsAt);
}

export function reminderTime(startsAt: string): string {
  return subHours(startsAt, REMINDER_HOURS).toISOString();
}

/** Players can book a slot until it starts; staff until it ends. */
export function isTooLateToBook(slot: Span, now: number, asStaff: boolean): boolean {
  return Date.parse(asStaff ? slot.ends_at : slot.starts_at) <= now;
}

export function priceOf(
  resource: Pick<Court, 'price_per_hour_cents'> | Pick<Kiosk, 'price_cents'>,
  span: Span,
): number {
  if ('price_cents' in resource) return resource.price_cents;
  return Math.round((resource.price_per_hour_cents * minutesIn(span)) / 60);
}
