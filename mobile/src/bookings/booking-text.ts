import {
  type Booking,
  CANCEL_NOTICE_HOURS,
  type Calendar,
  type CancelReason,
  DAY,
  HOUR,
  MINUTE,
  type Span,
  cancelDeadline,
  countOf,
  daysBetween,
  formatDate,
  formatDay,
  formatInstant,
  formatSpan,
  formatTimes,
  isInTimeToCancel,
} from '@sports-complex/contract';

const CANCELLED: Record<CancelReason, string> = {
  player: 'Cancelled',
  staff: 'Cancelled by the desk',
  hold_lapsed: 'Hold ran out',
  hold_dropped: 'Hold dropped',
};

export function statusText({ status, cancel_reason }: Booking): string {
  if (status === 'cancelled') return CANCELLED[cancel_reason ?? 'player'];
  return { held: 'Held', confirmed: 'Confirmed', completed: 'Completed' }[status];
}

export function paymentText({ status, pay_method, payment_status }: Booking): string {
  if (payment_status === 'refunded') return 'refunded to credit';
  if (payment_status === 'paid') return pay_method === 'app' ? 'paid in the app' : 'paid at the desk';
  return status === 'confirmed' || status === 'completed' ? 'pay at the desk' : 'not paid';
}

/** "Today, 19:00–20:00" or "Fri 8 Jan, 19:00–20:00" */
export function whenText(calendar: Calendar, span: Span, now: number): string {
  return `${formatDay(calendar.dateOf(span.starts_at), calendar.dateOf(now))}, ${formatTimes(calendar, span)}`;
}

/** "Today, Wed 6 Jan · 17:00–18:00", which leaves no doubt about the day being booked. */
export function fullWhenText(calendar: Calendar, span: Span, now: number): string {
  const date = calendar.dateOf(span.starts_at);
  const names = new Set([formatDay(date, calendar.dateOf(now)), formatDate(date)]);
  return `${[...names].join(', ')} · ${formatTimes(calendar, span)}`;
}

/** "in 25 min", "in 3 h", "in 2 days" or "on now" */
export function startsInText(calendar: Calendar, startsAt: string, now: number): string {
  const wait = Date.parse(startsAt) - now;
  if (wait <= 0) return 'on now';
  if (wait < HOUR) return `in ${Math.ceil(wait / MINUTE)} min`;
  if (wait < DAY) return `in ${Math.round(wait / HOUR)} h`;
  return `in ${countOf(daysBetween(calendar.dateOf(now), calendar.dateOf(startsAt)), 'day')}`;
}

/** "9:41" */
export function countdownText(until: string, now: number): string {
  const seconds = Math.max(0, Math.floor((Date.parse(until) - now) / 1000));
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

export function cancelTermsText(calendar: Calendar, startsAt: string, now: number): string {
  return isInTimeToCancel(startsAt, now)
    ? `Free to cancel until ${formatInstant(calendar, cancelDeadline(startsAt))}.`
    : `Starts within ${CANCEL_NOTICE_HOURS} hours, so it can't be cancelled.`;
}

export function shareText(calendar: Calendar, booking: Booking, complexName: string): string {
  const guests = booking.guests.length > 0 ? ` With ${booking.guests.join(', ')}.` : '';
  return `${booking.resource_name} at ${complexName}: ${formatSpan(calendar, booking)}.${guests}`;
}
