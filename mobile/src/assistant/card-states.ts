import {
  type Booking,
  type BookingAction,
  type BookingReader,
  type Catalog,
  type Grid,
  type OrderRefusal,
  formatDate,
  formatLength,
  formatMoney,
  formatSpan,
  formatTimes,
  isLengthening,
  judgeOrder,
  minutesIn,
  overlaps,
  roomIn,
  whyNoResult,
  whyNotAllowed,
} from '@sports-complex/contract';
import type { Href } from 'expo-router';
import type { CardOf, SlotCard } from './cards';

/** How a card stands now: on offer, carried out, or no longer possible. The last two lead to `href` instead. */
export type CardState = { stage: 'open' | 'done' | 'spent'; detail?: string; href?: Href };

/** `upcoming` is undefined until the member's bookings have loaded. */
export type Present = { catalog: Catalog; me: BookingReader; now: number; upcoming: Booking[] | undefined };

const NO_BOOKING: CardState = {
  stage: 'spent',
  detail: 'That booking is cancelled or over',
  href: '/bookings',
};

const pageOf = ({ id }: Booking): Href => `/bookings/${id}`;

function denied(booking: Booking, action: BookingAction, { me, now }: Present): CardState | null {
  const denial = whyNotAllowed(action, booking, me, now);
  const detail = denial?.code === 'too_late' ? 'The deadline has passed' : denial?.message;
  return denial && { stage: 'spent', detail, href: pageOf(booking) };
}

export function cancelState(card: CardOf<'cancel_booking'>, present: Present): CardState | undefined {
  if (!present.upcoming) return undefined;
  const booking = present.upcoming.find(({ id }) => id === card.booking_id);
  if (!booking) return NO_BOOKING;
  return (
    denied(booking, 'cancel', present) ?? {
      stage: 'open',
      detail: formatSpan(present.catalog.calendar, booking),
    }
  );
}

export function playersState(card: CardOf<'change_players'>, present: Present): CardState | undefined {
  if (!present.upcoming) return undefined;
  const leaves = card.remove_ids.includes(present.me.id);
  const booking = present.upcoming.find(({ id }) => id === card.booking_id);
  if (!booking) return leaves ? { ...NO_BOOKING, stage: 'done', detail: "You're not in it now" } : NO_BOOKING;

  const before = booking.players.map(({ id }) => id);
  const after = [...new Set([...before, ...card.add_ids])].filter((id) => !card.remove_ids.includes(id));
  const game = `${booking.resource_name}, ${formatSpan(present.catalog.calendar, booking)}`;
  const href = pageOf(booking);
  const namesPeople = card.add_ids.length + card.remove_ids.length > 0;
  if (namesPeople ? after.join() === before.join() : booking.open_spots === card.open_spots)
    return { stage: 'done', detail: `Done · ${game}`, href };
  const players = after.map((id) => ({ id }));
  if (!leaves && roomIn({ ...booking, players, open_spots: card.open_spots }) < 0)
    return { stage: 'spent', detail: 'The game has filled up since', href };
  return denied(booking, leaves ? 'leave' : 'change_players', present) ?? { stage: 'open', detail: game };
}

export function resultState(booking: Booking, now: number): CardState | undefined {
  if (booking.match_id) return { stage: 'done', detail: 'Recorded', href: `/matches/${booking.match_id}` };
  return whyNoResult(booking, now)
    ? { stage: 'spent', detail: 'It can no longer be recorded', href: pageOf(booking) }
    : undefined;
}

const WHY_GONE: Partial<Record<OrderRefusal['code'], string>> = {
  slot_taken: 'Just taken',
  in_the_past: 'Time has passed',
};

/** With no grid yet the place counts as free; the confirm screen checks again. A place that has gone has no `href`. */
export function slotState(card: SlotCard, grid: Grid | undefined, present: Present): CardState {
  const { catalog, now, upcoming } = present;
  const day = formatDate(catalog.calendar.dateOf(card.starts_at));
  const moving =
    card.type === 'move_booking' ? upcoming?.find(({ id }) => id === card.booking_id) : undefined;
  const own = upcoming?.find(
    (booking) =>
      booking.resource_id === card.resource_id &&
      (booking === moving
        ? booking.starts_at === card.starts_at && booking.ends_at === card.ends_at
        : overlaps(booking, card)),
  );
  if (own) {
    const detail = `${own.status === 'held' ? 'Held for you' : 'Yours'} · ${day} · ${formatTimes(catalog.calendar, own)}`;
    return { stage: 'done', detail, href: pageOf(own) };
  }
  if (card.type === 'move_booking' && !moving) return upcoming ? NO_BOOKING : { stage: 'open', detail: day };
  const denial = moving && denied(moving, isLengthening(moving, card) ? 'lengthen' : 'move', present);
  if (denial) return denial;

  const { resource_id, starts_at, ends_at } = card;
  const verdict = judgeOrder(catalog, grid ?? [], { resource_id, starts_at, ends_at, moving }, { now });
  if (verdict.refusal)
    return { stage: 'spent', detail: WHY_GONE[verdict.refusal.code] ?? 'No longer offered' };
  const length =
    card.type === 'reserve_kiosk' ? formatTimes(catalog.calendar, card) : formatLength(minutesIn(card));
  const extra = verdict.price_cents - (moving?.price_cents ?? 0);
  const amount = formatMoney(Math.abs(extra), catalog.currency);
  const difference = extra === 0 ? 'same price' : `${amount} ${extra > 0 ? 'more' : 'less'}`;
  return { stage: 'open', detail: `${day} · ${length} · ${moving ? difference : amount}` };
}
