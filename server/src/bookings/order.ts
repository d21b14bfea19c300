import { createHash, randomUUID } from 'node:crypto';
import { HOLD_MINUTES, MINUTE, type NewBooking, quoteOf, toInstant } from '@sports-complex/contract';
import { type Occupancy, acceptOrder, loadSurroundings } from '../availability';
import type { Catalog } from '../complex';
import { forbidden, malformed, refused } from '../core/errors';
import type { Actor } from '../core/services';
import { checkMayTakePart } from '../core/sessions';
import type { Db } from '../db/schema';
import { NOTHING_PAID, notEnoughCredit } from '../payments';
import { reminderFor } from './changes';
import { type Booker, checkHoldLimit, checkLimit, checkMayBook, loadBookers } from './member-rules';
import { checkRoom, seatFor, seatOf } from './player-rules';
import { type BookingRow, type Seated, cancelTermsOf } from './stored-booking';

export type Order = {
  actor: Actor;
  booking: NewBooking;
  idempotency_key?: string;
  opponent_id?: string;
  standing_id?: string;
  /** The caller tells the players itself. */
  quiet?: boolean;
};

type Surroundings = { occupancy: Occupancy; bookers: Map<string, Booker> };
type Known = Surroundings & { catalog: Catalog; now: number };

function ownerOf({ actor, booking }: Order): string | null {
  return booking.walk_in_name ? null : (booking.user_id ?? actor.id);
}

function othersOf(order: Order): string[] {
  const ids = order.opponent_id ? [order.opponent_id] : (order.booking.player_ids ?? []);
  return [...new Set(ids)].filter((id) => id !== ownerOf(order));
}

export function keyOf({ actor, idempotency_key }: Order): string | null {
  return idempotency_key ? `${actor.id}:${idempotency_key}` : null;
}

export function hashOf({ booking }: Order): string {
  return createHash('sha256').update(JSON.stringify(booking)).digest('base64url');
}

/** All that `decide` needs for these orders, in a fixed number of queries. */
export async function surveyFor(db: Db, orders: Order[], now: number): Promise<Surroundings> {
  const owners = orders.map(ownerOf).filter((id) => id !== null);
  const places = orders.map(({ booking }) => booking);
  const [occupancy, bookers] = await Promise.all([
    loadSurroundings(db, places, now),
    loadBookers(db, { owners, players: orders.flatMap(othersOf) }, now),
  ]);
  return { occupancy, bookers };
}

function checkWhoOrders(order: Order): void {
  const { actor, booking } = order;
  if (actor.role !== 'staff' && ownerOf(order) !== actor.id)
    throw forbidden('Only staff can book for someone else.');
  if (actor.role !== 'staff' && (booking.paid_by ?? 'credit') !== 'credit')
    throw forbidden('Only staff can record a payment at the desk.');
  if (booking.walk_in_name && booking.user_id)
    throw malformed('Book for a member or for a walk-in, not both.');
  if (booking.walk_in_name && (booking.pay_method === 'app' || booking.paid_by === 'credit'))
    throw refused('walk_in_pays_at_desk', 'A walk-in has no credit, and pays at the desk.');
}

/** Too little credit leaves a booking that is paid in the app held, and refuses any other. */
function isPaidAtOnce(
  { booking }: Order,
  owner: Booker | undefined,
  price: number,
  currency: string,
): boolean {
  const credit = owner?.credit_cents ?? 0;
  if (booking.paid_by !== 'credit' || credit >= price) return booking.paid_by !== undefined;
  if (booking.pay_method === 'app') return false;
  throw notEnoughCredit(currency, credit, price);
}

/** Applies every rule, the conflict last, and returns the booking that the order makes. */
export function decide(
  order: Order,
  { catalog, now, occupancy, bookers }: Known,
): { row: BookingRow; paidAtOnce: boolean } {
  const { actor } = order;
  const asStaff = actor.role === 'staff';
  const booking = asStaff ? order.booking : { ...order.booking, price_cents: undefined, note: undefined };
  const { starts_at, ends_at, guests, open_spots = 0 } = booking;
  const user_id = ownerOf(order);
  const owner = user_id ? bookers.get(user_id) : undefined;
  const seated: Seated[] = owner ? [seatOf(owner, 'owner')] : [];
  let paidAtOnce = false;
  checkWhoOrders(order);

  const { resource, price_cents } = acceptOrder(catalog, occupancy, booking, {
    now,
    asStaff,
    checkMember(wanted) {
      if (user_id) checkMayBook(owner);
      if (open_spots > 0 || booking.player_ids?.length) checkMayTakePart(actor);
      if (owner && !asStaff) checkLimit(catalog, owner.bookings, wanted.type, booking);
      for (const id of othersOf(order))
        seated.push(seatFor(bookers.get(id), order.opponent_id ? 'challenge' : 'added'));
      checkRoom({ user_id, players: seated, guests, open_spots, sport: wanted.sport });
      if (booking.paid_by) {
        const price = booking.price_cents ?? quoteOf(catalog, wanted, booking).price_cents;
        paidAtOnce = isPaidAtOnce(order, owner, price, catalog.currency);
      }
      if (owner && !asStaff && booking.pay_method === 'app' && !paidAtOnce)
        checkHoldLimit(owner.bookings, booking);
    },
  });

  const held = booking.pay_method === 'app' && !paidAtOnce;
  const created_at = toInstant(now);
  const idempotency_key = keyOf(order);
  const row: BookingRow = {
    id: randomUUID(),
    resource_id: resource.id,
    resource_name: resource.name,
    sport: resource.sport,
    starts_at,
    ends_at,
    user_id,
    walk_in_name: booking.walk_in_name ?? null,
    walk_in_phone: (booking.walk_in_name && booking.walk_in_phone) ?? null,
    seated,
    guests,
    open_spots,
    open_note: booking.open_note ?? '',
    invite_code: randomUUID(),
    status: held ? 'held' : 'confirmed',
    hold_expires_at: held ? toInstant(now + HOLD_MINUTES * MINUTE) : null,
    cancel_reason: null,
    ...cancelTermsOf(catalog.rules, created_at),
    pay_method: booking.pay_method,
    price_cents,
    price_set_by_staff: booking.price_cents !== undefined,
    currency: catalog.currency,
    ...NOTHING_PAID,
    payers: [],
    remind_at: reminderFor(starts_at, now),
    calendar_sequence: 0,
    standing_id: order.standing_id ?? null,
    note: booking.note ?? '',
    no_show: false,
    challenge_id: null,
    match_id: null,
    idempotency_key,
    request_hash: idempotency_key && hashOf(order),
    created_at,
  };
  return { row, paidAtOnce };
}
