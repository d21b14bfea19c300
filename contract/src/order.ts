import type { Place } from './availability';
import { SLOT_TAKEN_MESSAGE, isTooLateToBook } from './booking-rules';
import { type Span, contains, minutesIn, overlaps } from './calendar';
import type { Catalog, Court, Resource, ResourceType } from './complex';
import { MAX_AMOUNT_CENTS } from './fields';
import { formatDaysAhead } from './house-rules';
import { formatMoney } from './money';
import { type Moving, type Occupied, fitterOf, lengthsOf, takenOn } from './order-fit';
import { type Quote, quoteOf } from './quote';
import { hoursOn, lastBookableDate, openSpan, openingDateOf, periodsOn, slotsOn } from './slots';
import { formatChoices, formatDate, formatLength, formatTimes } from './wording';

export { type Moving, type Occupied, lengthsOf } from './order-fit';

/** A wish for a place: a new booking, or with `moving` a moved, longer or shorter one. */
export type PlaceOrder = Place & {
  resource_type?: ResourceType;
  moving?: Moving;
  /** A price that staff set, in place of the quote. */
  price_cents?: number | null;
  /** The price that was shown. */
  expected_price_cents?: number | null;
};

export type Orderer = { now: number; asStaff?: boolean };

const STATUSES = {
  malformed: 400,
  not_found: 404,
  not_in_use: 422,
  too_far_ahead: 422,
  closed: 422,
  outside_hours: 422,
  too_long: 422,
  wrong_length: 422,
  in_the_past: 422,
  leaves_gap: 422,
  price_too_high: 422,
  slot_taken: 409,
  price_changed: 409,
} as const;

export type OrderRefusal = {
  code: keyof typeof STATUSES;
  /** Of the HTTP reply. A 409 is a conflict, which is reported only after every other rule. */
  status: number;
  message: string;
  details?: { field: string } | { price_cents: number };
};

export type AcceptedOrder = { refusal: null; resource: Resource; date: string } & Quote;
type OrderVerdict = AcceptedOrder | { refusal: OrderRefusal };

function refuse(
  code: OrderRefusal['code'],
  message: string,
  details?: OrderRefusal['details'],
): OrderRefusal {
  return { code, status: STATUSES[code], message, details };
}

/** A longer game on the same court and start, which a member can ask for until the game ends. */
export function isLengthening(from: Place, to: Place): boolean {
  return from.resource_id === to.resource_id && from.starts_at === to.starts_at && from.ends_at < to.ends_at;
}

type Case = Orderer & { catalog: Catalog; order: PlaceOrder; date: string; open: Span; taken: Span[] };

function whyTooLate({ order, now, asStaff = false }: Case, firstSlot: Span): OrderRefusal | null {
  const { moving } = order;
  if (moving && (asStaff || isLengthening(moving, order))) {
    return isTooLateToBook(asStaff ? order : moving, now, true)
      ? refuse('in_the_past', 'That time has passed.')
      : null;
  }
  if (!isTooLateToBook(firstSlot, now, asStaff)) return null;
  return refuse('in_the_past', asStaff ? 'That slot has ended.' : 'That slot has already started.');
}

function whyNotKiosk(asked: Case): OrderRefusal | null {
  const { catalog, order, date, taken } = asked;
  const periods = periodsOn(catalog, date);
  if (periods.length === 0) return refuse('closed', `No kiosk is offered on ${formatDate(date)}.`);
  if (!periods.some((period) => contains(period, order) && contains(order, period))) {
    const choices = periods.map((period) => `${period.name} (${formatTimes(catalog.calendar, period)})`);
    return refuse('outside_hours', `A kiosk is reserved for ${formatChoices(choices)}.`);
  }
  const isTaken = taken.some((span) => overlaps(span, order));
  return whyTooLate(asked, order) ?? (isTaken ? refuse('slot_taken', SLOT_TAKEN_MESSAGE) : null);
}

function whyNotLength({ catalog, order, date, asStaff }: Case, court: Court): OrderRefusal | null {
  const minutes = minutesIn(order);
  const lengths = lengthsOf(catalog, court, date);
  const isWholeSlots = minutes % (hoursOn(catalog, date)?.slot_minutes ?? 0) === 0;
  const isKept = order.moving && minutes === minutesIn(order.moving);
  if (lengths.includes(minutes) || (asStaff && (isWholeSlots || isKept))) return null;
  const longest = Math.max(...lengths);
  if (!asStaff && minutes > longest)
    return refuse('too_long', `A booking lasts ${formatLength(longest)} at most.`);
  const choices = [...lengths].sort((a, b) => a - b).map(formatLength);
  const extra = asStaff ? ['any whole slots'] : [];
  return refuse('wrong_length', `A game on ${court.name} lasts ${formatChoices([...choices, ...extra])}.`);
}

function whyNotCourt(asked: Case, court: Court): OrderRefusal | null {
  const { catalog, order, date, open, now, asStaff } = asked;
  const { moving } = order;
  const firstSlot = slotsOn(catalog, 'court', date).find((slot) => slot.starts_at === order.starts_at);
  // A booking made under other hours may be off today's slots, and can keep its start.
  const keepsStart = moving?.starts_at === order.starts_at && (asStaff || isLengthening(moving, order));
  if (!(firstSlot || keepsStart) || !contains(open, order)) {
    const hours = `${formatTimes(catalog.calendar, open)} on ${formatDate(date)}`;
    return refuse('outside_hours', `Start on a slot and stay inside the opening hours, ${hours}.`);
  }
  const refusal = whyNotLength(asked, court) ?? whyTooLate(asked, firstSlot ?? order);
  if (refusal) return refusal;

  if (keepsStart && moving.resource_id === court.id && contains(moving, order)) return null;
  // A game off the slots can share its first one with the game before.
  const taken = firstSlot ? asked.taken : asked.taken.filter((span) => span.ends_at > order.starts_at);
  const { obstacle } = fitterOf(catalog, court, { date, taken, now })(
    Date.parse(order.starts_at),
    minutesIn(order),
  );
  if (obstacle === 'taken') return refuse('slot_taken', SLOT_TAKEN_MESSAGE);
  if (obstacle !== 'gap' || asStaff) return null;
  return refuse(
    'leaves_gap',
    `That would leave a gap on ${court.name} too short for a game. Start a little earlier or later.`,
  );
}

/**
 * Every rule of place, time, length and price, for a booking or a move. What depends on the member (limits,
 * suspension, the deadline) is the booking's own business. It accepts just what `offersOn` lists for a member.
 */
export function judgeOrder(
  catalog: Catalog,
  occupied: Occupied,
  order: PlaceOrder,
  orderer: Orderer,
): OrderVerdict {
  const no = (...why: Parameters<typeof refuse>): OrderVerdict => ({ refusal: refuse(...why) });
  if (order.ends_at <= order.starts_at)
    return no('malformed', 'The end must be after the start.', { field: 'ends_at' });
  const resource = catalog.resources.get(order.resource_id);
  const type = order.resource_type ?? resource?.type ?? 'court';
  if (resource?.type !== type) return no('not_found', `That ${type} was not found.`);
  const taken = takenOn(occupied, resource.id, order.moving);
  if (!resource.active || !taken) return no('not_in_use', `${resource.name} is not in use at the moment.`);

  const date = openingDateOf(catalog, order.starts_at);
  const isBound = !orderer.asStaff && !(order.moving && isLengthening(order.moving, order));
  if (isBound && date > lastBookableDate(catalog, orderer.now))
    return no('too_far_ahead', `Bookings open ${formatDaysAhead(catalog.rules)}.`);
  const open = openSpan(catalog, date);
  if (!open) return no('closed', `The complex is closed on ${formatDate(date)}.`);
  const asked = { ...orderer, catalog, order, date, open, taken };
  const refusal = resource.type === 'court' ? whyNotCourt(asked, resource) : whyNotKiosk(asked);
  if (refusal) return { refusal };

  const quote =
    typeof order.price_cents === 'number'
      ? { price_cents: order.price_cents, lines: [] }
      : quoteOf(catalog, resource, order);
  const { price_cents } = quote;
  if (price_cents > MAX_AMOUNT_CENTS)
    return no('price_too_high', 'That would cost more than can be recorded.');
  if ((order.expected_price_cents ?? price_cents) !== price_cents) {
    const message = `The price is now ${formatMoney(price_cents, catalog.currency)}. Check it and try again.`;
    return no('price_changed', message, { price_cents });
  }
  return { refusal: null, resource, date, ...quote };
}
