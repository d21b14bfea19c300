import { createHash, randomUUID } from 'node:crypto';
import {
  DAY,
  type DeskBooking,
  HOLD_MINUTES,
  MINUTE,
  type NewBooking,
  formatInstant,
  minutesIn,
  openingDateOf,
  priceOf,
  slotsOn,
  toInstant,
} from '@sports-complex/contract';
import { type Selectable, sql } from 'kysely';
import { type Occupancy, type Occupant, announceCells, loadOccupancy } from '../availability';
import { type Catalog, catalogIn } from '../complex';
import { ApiError, forbidden, malformed, refused } from '../core/errors';
import type { Actor } from '../core/services';
import type { Write } from '../core/write';
import { PLAN_ONCE } from '../db/queries';
import type { Tables } from '../db/schema';
import { type Notice, notify } from '../notifications';
import { bookingChanged, describe, reminderFor } from './changes';
import { holdsLapse } from './deadlines';
import { checkPlace, slotTaken } from './place-rules';
import { type Standing, checkLimits, checkMayBook, loadStandings } from './player-rules';
import { asOf, selectBookings } from './queries';

export type Order = { actor: Actor; booking: NewBooking; opponent_id?: string; idempotency_key?: string };

type Row = DeskBooking & Selectable<Tables['bookings']>;
type Known = { catalog: Catalog; occupancy: Occupancy; standings: Map<string, Standing> };

function playerOf({ actor, booking }: Order): string | null {
  return booking.walk_in_name ? null : (booking.user_id ?? actor.id);
}

function keyOf({ actor, idempotency_key }: Order): string | null {
  return idempotency_key ? `${actor.id}:${idempotency_key}` : null;
}

function hashOf({ booking }: Order): string {
  return createHash('sha256').update(JSON.stringify(booking)).digest('base64url');
}

/** Applies every rule, the conflict last, and returns the booking that the order makes. */
function decide(tx: Write, order: Order, { catalog, occupancy, standings }: Known): Row {
  const { actor, booking } = order;
  const asStaff = actor.role === 'staff';
  const user_id = playerOf(order);
  const held = booking.pay_method === 'app';
  if (!asStaff && user_id !== actor.id) throw forbidden('Only staff can book for someone else.');
  if (booking.walk_in_name && booking.user_id)
    throw malformed('Book for a member or for a walk-in, not both.');
  if (held && !user_id) throw refused('walk_in_pays_at_desk', 'A walk-in pays at the desk.');
  const resource = checkPlace(catalog, booking.resource_type, booking, tx.now, asStaff);
  const standing = user_id ? standings.get(user_id) : undefined;
  if (user_id) checkMayBook(standing);
  if (!asStaff) checkLimits(catalog, standing?.bookings ?? [], booking);
  if (occupancy.statusOf(resource.id, booking) !== 'free') throw slotTaken();
  const idempotency_key = keyOf(order);
  return {
    id: randomUUID(),
    resource_type: resource.type,
    resource_id: resource.id,
    starts_at: booking.starts_at,
    ends_at: booking.ends_at,
    guests: booking.guests,
    pay_method: booking.pay_method,
    user_id,
    opponent_id: order.opponent_id ?? null,
    walk_in_name: booking.walk_in_name ?? null,
    player_name: booking.walk_in_name ?? standing?.name ?? '',
    resource_name: resource.name,
    sport: resource.sport,
    status: held ? 'held' : 'confirmed',
    cancel_reason: null,
    payment_status: held ? 'pending' : 'none',
    price_cents: priceOf(resource, booking),
    hold_expires_at: held ? toInstant(tx.now + HOLD_MINUTES * MINUTE) : null,
    remind_at: user_id && reminderFor(tx, booking.starts_at),
    no_show: false,
    match_id: null,
    idempotency_key,
    request_hash: idempotency_key && hashOf(order),
    created_at: tx.instant,
  };
}

function occupantOf({ id, resource_id, starts_at, ends_at, hold_expires_at }: Row): Occupant {
  const status = hold_expires_at ? 'held' : 'booked';
  return { id, resource_id, starts_at, ends_at, status, hold_expires_at, series_id: null, reason: null };
}

async function loadEarlierTries(tx: Write, orders: Order[]): Promise<Map<string | null, Row>> {
  const keys = orders.map(keyOf).filter((key) => key !== null);
  if (keys.length === 0) return new Map();
  // A retry is rare, so the busy path only asks whether there is one.
  const used = await sql<{ id: string }>`
    ${PLAN_ONCE} select id from unnest(${keys}::text[]) as key,
      lateral (select id from bookings where idempotency_key = key offset 0) as earlier`.execute(tx.db);
  if (used.rows.length === 0) return new Map();
  const ids = used.rows.map(({ id }) => id);
  const rows = await selectBookings(tx.db).where('bookings.id', 'in', ids).execute();
  return new Map(rows.map((row) => [row.idempotency_key, asOf(row, tx.now)]));
}

/** Decides the orders in turn, with a fixed number of queries. A refused one gives its error in its place. */
export async function placeBookings(tx: Write, orders: Order[]): Promise<(DeskBooking | ApiError)[]> {
  const places = orders
    .map(({ booking: { resource_id, starts_at, ends_at } }) => ({ resource_id, starts_at, ends_at }))
    // The rules refuse the rest, and looking them up could read years of history.
    .filter((place) => minutesIn(place) > 0 && minutesIn(place) * MINUTE <= DAY);
  const players = orders.map(playerOf).filter((id) => id !== null);
  const [catalog, occupancy, standings, earlierTries] = await Promise.all([
    catalogIn(tx),
    loadOccupancy(tx.db, places, tx.now),
    loadStandings(tx.db, players, tx.now),
    loadEarlierTries(tx, orders),
  ]);
  if (occupancy.hasLapsedHolds) await holdsLapse.apply(tx);

  const made: Row[] = [];
  const notices: Notice[] = [];
  function place(order: Order): DeskBooking {
    const earlier = earlierTries.get(keyOf(order));
    if (earlier?.request_hash === hashOf(order)) return earlier;
    if (earlier)
      throw refused('idempotency_key_reused', 'That Idempotency-Key was used for another booking.');
    const row = decide(tx, order, { catalog, occupancy, standings });
    const occupant = occupantOf(row);
    made.push(row);
    occupancy.add(occupant);
    announceCells(tx, [occupant]);
    bookingChanged(tx, row);
    if (row.idempotency_key) earlierTries.set(row.idempotency_key, row);
    if (row.user_id) standings.get(row.user_id)?.bookings.push(row);
    if (row.user_id && row.user_id !== order.actor.id) {
      const text = `The desk booked ${describe(catalog, row)} for you.`;
      notices.push({
        user_id: row.user_id,
        kind: 'booking_made',
        text,
        link: { type: 'booking', id: row.id },
      });
    }
    return row;
  }
  const outcomes = orders.map((order) => {
    try {
      return place(order);
    } catch (error) {
      if (error instanceof ApiError) return error;
      throw error;
    }
  });

  if (made.length > 0) {
    await sql`${PLAN_ONCE} insert into bookings select * from json_populate_recordset(null::bookings, ${JSON.stringify(made)})`.execute(
      tx.db,
    );
  }
  await notify(tx, notices);
  return outcomes;
}

export async function placeBooking(tx: Write, order: Order): Promise<DeskBooking> {
  const [outcome = slotTaken()] = await placeBookings(tx, [order]);
  if (outcome instanceof ApiError) throw outcome;
  return outcome;
}

type OpenOrder = Pick<Order, 'actor' | 'opponent_id'> & { courts: { id: string }[]; starts_at: string };

/** Books one slot, to pay at the desk, on the first of these courts that is free. */
export async function placeBookingOnAny(
  tx: Write,
  { courts, starts_at, ...parties }: OpenOrder,
): Promise<DeskBooking> {
  const catalog = await catalogIn(tx);
  const slot = slotsOn(catalog, 'court', openingDateOf(catalog, starts_at)).find(
    (slot) => slot.starts_at === starts_at,
  );
  if (!slot)
    throw refused('outside_hours', `No slot starts on ${formatInstant(catalog.calendar, starts_at)}.`);
  const places = courts.map(({ id }) => ({ resource_id: id, starts_at, ends_at: slot.ends_at }));
  const occupancy = await loadOccupancy(tx.db, places, tx.now);
  // With none free, the first is still tried, so that a rule's refusal comes before the conflict.
  const place =
    places.find(({ resource_id }) => occupancy.statusOf(resource_id, slot) === 'free') ?? places[0];
  if (!place) throw refused('not_in_use', 'No court is in use for that sport.');
  return placeBooking(tx, {
    ...parties,
    booking: { ...place, resource_type: 'court', pay_method: 'desk', guests: [] },
  });
}
