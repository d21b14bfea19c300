import { type Booking, type Place, formatSpan, reminderTime } from '@sports-complex/contract';
import { type Insertable, type Updateable, sql } from 'kysely';
import { announceVacated } from '../availability';
import type { Catalog } from '../complex';
import type { Write } from '../core/write';
import type { Tables } from '../db/schema';
import type { Notice } from '../notifications';
import { type Bill, type Refund, refundNote } from '../payments';
import { type GivenUp, fireWatches } from '../watches';
import { loadBooking } from './queries';
import type { StoredBooking } from './stored-booking';

/** "Padel 1 on Thu 7 Jan, 18:00–19:00" */
export function describe({ calendar }: Catalog, booking: Place & { resource_name: string }): string {
  return `${booking.resource_name} on ${formatSpan(calendar, booking)}`;
}

export function billOf(catalog: Catalog, booking: Booking): Bill {
  const { id, user_id: owner_id, price_cents, paid_cents } = booking;
  return { type: 'booking', id, owner_id, price_cents, paid_cents, description: describe(catalog, booking) };
}

/** Tells every screen that shows this booking to read it again. */
export function bookingChanged(tx: Write, booking: Booking): void {
  for (const { id: user_id } of booking.players) {
    tx.outdate({ user_id }, 'bookings', 'money');
    if (booking.opponent_id) tx.outdate({ user_id }, 'challenges');
  }
  tx.outdate('staff', 'desk', 'money');
  if (booking.open_spots > 0) tx.outdate('everyone', 'open_games');
}

/** Reads a booking again after a change, and announces that to those who saw it before or see it now. */
export async function afterChange(tx: Write, before: Booking): Promise<StoredBooking> {
  const after = await loadBooking(tx.db, before.id, tx.now);
  bookingChanged(tx, before);
  bookingChanged(tx, after);
  return after;
}

export async function updateBooking(
  tx: Write,
  booking: Booking,
  changes: Updateable<Tables['bookings']>,
): Promise<StoredBooking> {
  await tx.db.updateTable('bookings').set(changes).where('id', '=', booking.id).execute();
  return afterChange(tx, booking);
}

export async function seatPlayers(tx: Write, seats: Insertable<Tables['booking_players']>[]): Promise<void> {
  if (seats.length === 0) return;
  await sql`
    insert into booking_players (booking_id, starts_at, user_id, entry)
    select booking_id, starts_at, user_id, entry
    from json_populate_recordset(null::booking_players, ${JSON.stringify(seats)})`.execute(tx.db);
}

type News = Omit<Notice, 'user_id' | 'link'> & {
  /** Who did it, and so needn't be told. */
  by: string | null;
  refunds?: Refund[];
};

/** One notice for each player, and for anyone else who was refunded, with what happened to their own money. */
export function noticesOf(
  catalog: Catalog,
  booking: Booking,
  { by, refunds = [], text, ...news }: News,
): Notice[] {
  const playerIds = booking.players.map(({ id }) => id);
  const refunded = refunds.flatMap(({ bill_id, payer_id }) => (bill_id === booking.id && payer_id) || []);
  return [...new Set([...playerIds, ...refunded])]
    .filter((user_id) => user_id !== by)
    .map((user_id) => ({
      ...news,
      user_id,
      text: text + refundNote(refunds, booking.id, user_id, catalog.currency),
      link: playerIds.includes(user_id) ? { type: 'booking', id: booking.id } : { type: 'credit' },
    }));
}

/** How a notice calls whoever changed a booking: a player by name, and anyone else the desk. */
export function authorOf(
  booking: Booking,
  actorId: string | null,
): { author: string; named_user_ids: string[] } {
  const player = booking.players.find(({ id }) => id === actorId);
  return { author: player?.name ?? 'The desk', named_user_ids: player ? [player.id] : [] };
}

/** Tells grids and watchers that bookings have left these places. Whoever gave them up isn't told that they are free. */
export async function vacate(tx: Write, places: GivenUp[]): Promise<void> {
  await fireWatches(tx, await announceVacated(tx, places), places);
}

/** Null when the booking is made too late for a reminder to be of use. */
export function reminderFor(startsAt: string, now: number): string | null {
  const time = reminderTime(startsAt);
  return Date.parse(time) > now ? time : null;
}
