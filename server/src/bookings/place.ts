import { type Place, SLOT_TAKEN_MESSAGE, judgeOrder } from '@sports-complex/contract';
import { sql } from 'kysely';
import { type Occupant, announceCells, loadSurroundings } from '../availability';
import { type Catalog, catalogIn } from '../complex';
import { ApiError, conflict, refused } from '../core/errors';
import type { Actor } from '../core/services';
import type { Write } from '../core/write';
import { type Notice, notify } from '../notifications';
import { takePayments } from '../payments';
import { authorOf, billOf, bookingChanged, describe, noticesOf, seatPlayers } from './changes';
import { holdsLapse } from './deadlines';
import { type Order, decide, hashOf, keyOf, surveyFor } from './order';
import { checkFreeToPlay } from './player-rules';
import { findBookings, hasIdAmong } from './queries';
import { sceneIn } from './scene';
import { type BookingRow, type StoredBooking, bookingOf } from './stored-booking';

type Made = { order: Order; row: BookingRow; booking: StoredBooking; paidAtOnce: boolean };

function occupantOf({ id, resource_id, starts_at, ends_at, hold_expires_at }: BookingRow): Occupant {
  const status = hold_expires_at ? 'held' : 'booked';
  return { id, resource_id, starts_at, ends_at, status, hold_expires_at, series_id: null, reason: null };
}

async function loadEarlierTries(tx: Write, orders: Order[]): Promise<Map<string | null, StoredBooking>> {
  const keys = orders.map(keyOf).filter((key) => key !== null);
  if (keys.length === 0) return new Map();
  // A retry is rare, so the busy path only asks whether there is one.
  const used = await sql<{ id: string }>`
    select id from unnest(${keys}::text[]) as key,
      lateral (select id from bookings where idempotency_key = key offset 0) as earlier`.execute(tx.db);
  if (used.rows.length === 0) return new Map();
  const earlier = await findBookings(tx.db, tx.now, (all) =>
    all.where(hasIdAmong(used.rows.map(({ id }) => id))),
  );
  return new Map(earlier.map((booking) => [booking.idempotency_key, booking]));
}

function noticesOfMaking(catalog: Catalog, { order, booking }: Made): Notice[] {
  if (order.quiet || booking.players.every(({ id }) => id === order.actor.id)) return [];
  const { author, named_user_ids } = authorOf(booking, order.actor.id);
  const what = describe(catalog, booking);
  const text = `${author} added you to a game: ${what}.`;
  return noticesOf(catalog, booking, { by: order.actor.id, kind: 'game_players', text, named_user_ids }).map(
    (notice) =>
      notice.user_id === booking.user_id
        ? { ...notice, kind: 'booking_made', text: `The desk booked ${what} for you.` }
        : notice,
  );
}

async function store(tx: Write, made: Made[]): Promise<void> {
  if (made.length === 0) return;
  const rows = made.map(({ row }) => row);
  const columns = rows.map(({ seated, payers, ...row }) => row);
  await sql`insert into bookings select * from json_populate_recordset(null::bookings, ${JSON.stringify(columns)})`.execute(
    tx.db,
  );
  await seatPlayers(
    tx,
    rows.flatMap(({ id: booking_id, starts_at, seated }) =>
      seated.flatMap(({ id, entry }) =>
        entry === 'owner' ? [] : { booking_id, starts_at, user_id: id, entry },
      ),
    ),
  );
}

/** Returns the bookings as they are once paid. */
async function takeFullPayments(tx: Write, catalog: Catalog, made: Made[]): Promise<StoredBooking[]> {
  const payments = made.flatMap(({ order: { actor, booking: wanted }, booking, paidAtOnce }) =>
    paidAtOnce && wanted.paid_by
      ? {
          bill: billOf(catalog, booking),
          amount_cents: booking.price_cents,
          method: wanted.paid_by,
          made_by: actor.id,
        }
      : [],
  );
  if (payments.length === 0) return [];
  await takePayments(tx, payments);
  return findBookings(tx.db, tx.now, (all) => all.where(hasIdAmong(payments.map(({ bill }) => bill.id))));
}

/** Decides the orders in turn, with a fixed number of queries. A refused one gives its error in its place. */
export async function placeBookings(tx: Write, orders: Order[]): Promise<(StoredBooking | ApiError)[]> {
  const [catalog, { occupancy, bookers }, earlierTries] = await Promise.all([
    catalogIn(tx),
    surveyFor(tx.db, orders, tx.now),
    loadEarlierTries(tx, orders),
  ]);
  if (occupancy.hasLapsedHolds) await holdsLapse.apply(tx);

  const made: Made[] = [];
  function place(order: Order): StoredBooking {
    const earlier = earlierTries.get(keyOf(order));
    if (earlier?.request_hash === hashOf(order)) return earlier;
    if (earlier)
      throw refused('idempotency_key_reused', 'That Idempotency-Key was used for another booking.');
    const { row, paidAtOnce } = decide(order, { catalog, now: tx.now, occupancy, bookers });
    const booking = bookingOf(row, tx.now);
    const occupant = occupantOf(row);
    const owner = bookers.get(row.user_id ?? '');
    made.push({ order, row, booking, paidAtOnce });
    occupancy.add(occupant);
    owner?.bookings.push(row);
    if (owner && paidAtOnce && order.booking.paid_by === 'credit') owner.credit_cents -= row.price_cents;
    if (row.idempotency_key) earlierTries.set(row.idempotency_key, booking);
    announceCells(tx, [occupant]);
    bookingChanged(tx, booking);
    return booking;
  }
  const outcomes = orders.map((order) => {
    try {
      return place(order);
    } catch (error) {
      if (error instanceof ApiError) return error;
      throw error;
    }
  });

  await store(tx, made);
  const paid = new Map((await takeFullPayments(tx, catalog, made)).map((booking) => [booking.id, booking]));
  await notify(
    tx,
    made.flatMap((one) => noticesOfMaking(catalog, one)),
  );
  return outcomes.map((outcome) =>
    outcome instanceof ApiError ? outcome : (paid.get(outcome.id) ?? outcome),
  );
}

export async function placeBooking(tx: Write, order: Order): Promise<StoredBooking> {
  const [outcome = conflict('slot_taken', SLOT_TAKEN_MESSAGE)] = await placeBookings(tx, [order]);
  if (outcome instanceof ApiError) throw outcome;
  return outcome;
}

type ChallengeOrder = { actor: Actor; opponent_id: string; places: Place[] };

/** Books a challenge's game, to pay at the desk, on the first of these places that is free. */
export async function placeChallengeGame(
  tx: Write,
  { actor, opponent_id, places: offered }: ChallengeOrder,
): Promise<StoredBooking> {
  const scene = await sceneIn(tx);
  const { catalog, now } = scene;
  const places = offered.map(({ resource_id, starts_at, ends_at }) => ({ resource_id, starts_at, ends_at }));
  const { occupants } = await loadSurroundings(tx.db, places, now);
  // With none free, the first is still tried, so that a rule's refusal comes before the conflict.
  const place =
    places.find((wanted) => !judgeOrder(catalog, occupants, wanted, { now }).refusal) ?? places[0];
  if (!place) throw refused('not_in_use', 'No court is in use for that sport.');
  await checkFreeToPlay(scene, place, [actor.id, opponent_id], opponent_id);
  return placeBooking(tx, {
    actor,
    opponent_id,
    quiet: true,
    booking: { ...place, resource_type: 'court', pay_method: 'desk', guests: [] },
  });
}
