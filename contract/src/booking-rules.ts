import { subHours } from 'date-fns/subHours';
import { DAY, type Span } from './calendar';

export const MAX_GUESTS = 3;
export const HOLD_MINUTES = 10;
export const MAX_UNPAID_HOLDS_PER_SLOT = 2;
export const REMINDER_HOURS = 2;
export const MAX_WATCHES = 10;
export const RESULT_WINDOW = 14 * DAY;

export const SLOT_TAKEN_MESSAGE = 'Slot just taken';
export const KIOSK_LIMIT_MESSAGE = 'You already have a kiosk that day. The limit is one kiosk per day.';

export function reminderTime(startsAt: string): string {
  return subHours(startsAt, REMINDER_HOURS).toISOString();
}

/** Players can book a slot until it starts; staff until it ends. */
export function isTooLateToBook(slot: Span, now: number, asStaff: boolean): boolean {
  return Date.parse(asStaff ? slot.ends_at : slot.starts_at) <= now;
}
