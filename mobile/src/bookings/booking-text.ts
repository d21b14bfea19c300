import {
  type Booking,
  type Calendar,
  type CancelReason,
  type Catalog,
  DAY,
  HOUR,
  MINUTE,
  type Player,
  cancelUntil,
  countOf,
  daysBetween,
  equalShareOf,
  formatInstant,
  formatMoney,
  formatNames,
  formatSpan,
  toInstant,
} from '@sports-complex/contract';
import { shortNameOf } from '@/games';
import { isShared, shareDueOf } from './booking-options';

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

function balanceText(booking: Booking, currency: string): string {
  const { status, payment_status, paid_cents, due_cents, players } = booking;
  if (payment_status === 'refunded') return `refunded to ${players.length > 1 ? 'those who paid' : 'credit'}`;
  if (status === 'cancelled') return 'nothing to pay';
  if (due_cents === 0) return 'paid';
  if (paid_cents > 0) return `${formatMoney(due_cents, currency)} still to pay`;
  return status === 'held' ? 'not paid' : 'pay at the desk';
}

function unsplitText(booking: Booking, currency: string): string {
  return booking.price_cents === 0
    ? 'Free'
    : `${formatMoney(booking.price_cents, currency)} · ${balanceText(booking, currency)}`;
}

/** The whole booking's money: "$48 · $12 each · $36 still to pay" */
export function priceText(booking: Booking, currency: string): string {
  if (!isShared(booking) || booking.price_cents === 0 || booking.status === 'cancelled')
    return unsplitText(booking, currency);
  const price = formatMoney(booking.price_cents, currency);
  const balance = booking.paid_cents > 0 ? ` · ${balanceText(booking, currency)}` : '';
  return `${price} · ${formatMoney(equalShareOf(booking, currency), currency)} each${balance}`;
}

/** The reader's own money: "$40 · pay at the desk", or with other members "Your share: $10 to pay" */
export function paymentText(booking: Booking, readerId: string, currency: string): string {
  const { players, open_spots, status, price_cents } = booking;
  const reader = players.find(({ id }) => id === readerId);
  const isSplit = players.length + open_spots > 1 || booking.user_id !== readerId;
  if (!reader || !isSplit || price_cents === 0 || status === 'cancelled' || status === 'held')
    return unsplitText(booking, currency);
  const due = shareDueOf(booking, reader);
  return due === 0 ? 'Your share is paid' : `Your share: ${formatMoney(due, currency)} to pay`;
}

/** "With Bruna, Caio and Leo · need 1", or nothing for someone alone */
export function companyText(
  booking: Pick<Booking, 'guests' | 'open_spots'> & { players: Player[] },
  readerId: string,
): string {
  const others = booking.players.filter(({ id }) => id !== readerId);
  const names = formatNames([...others.map((player) => shortNameOf(player, others)), ...booking.guests]);
  if (booking.open_spots === 0) return names && `With ${names}`;
  return names ? `With ${names} · need ${booking.open_spots}` : `Need ${booking.open_spots}`;
}

/** The other side of the reader's challenge. */
export function rivalOf({ players, user_id, opponent_id }: Booking, readerId: string): string | undefined {
  const sides = [user_id, opponent_id];
  if (!opponent_id || !sides.includes(readerId)) return undefined;
  return players.find(({ id }) => id !== readerId && sides.includes(id))?.name;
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

type CancelTerms = Pick<Booking, 'starts_at' | 'cancel_until' | 'cancel_notice_hours'>;

export function cancelTermsText(calendar: Calendar, terms: CancelTerms, now: number): string {
  if (toInstant(now) <= terms.cancel_until)
    return `Free to cancel until ${formatInstant(calendar, terms.cancel_until)}.`;
  if (toInstant(now) >= terms.starts_at) return "It has started, so it can't be cancelled.";
  return `Starts within ${countOf(terms.cancel_notice_hours, 'hour')}, so it can't be cancelled.`;
}

/** The terms that booking this start now would give, or moving there a booking that was made at `madeAt`. */
export function offeredTermsText(
  { calendar, rules }: Catalog,
  starts_at: string,
  now: number,
  madeAt?: number,
): string {
  const terms = { ...rules, starts_at, cancel_until: cancelUntil(rules, starts_at, madeAt) };
  const onlyByUndoing = madeAt === undefined && cancelUntil(rules, starts_at, now) > terms.cancel_until;
  if (!onlyByUndoing) return cancelTermsText(calendar, terms, now);
  const minutes = Math.min(rules.undo_minutes, Math.floor((Date.parse(starts_at) - now) / MINUTE));
  return `You can undo it for ${countOf(minutes, 'minute')}. After that it can't be cancelled.`;
}

/** For a group chat. A kiosk, or a game that nobody more can join, has no `link`. */
export function invitationText(
  { calendar, name, currency }: Catalog,
  booking: Booking,
  link?: string,
): string {
  const where = `${booking.resource_name} at ${name}: ${formatSpan(calendar, booking)}.`;
  if (!link) return booking.guests.length > 0 ? `${where} With ${formatNames(booking.guests)}.` : where;
  const share = equalShareOf(booking, currency);
  const need = `We need ${booking.open_spots}${share > 0 ? `, ${formatMoney(share, currency)} each` : ''}. `;
  return `${where} ${booking.open_spots > 0 ? need : ''}Join the game: ${link}`;
}
