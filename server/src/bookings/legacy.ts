import type { KyselyPlugin } from 'kysely';
import type { Write } from '../core/write';
import type { Db } from '../db/schema';
import { takeOutOfGames } from './members';
import { findBookings, selectBookings as selectRows } from './queries';
import { type BookingRow, type StoredBooking, bookingOf } from './stored-booking';

const present: KyselyPlugin = {
  transformQuery: ({ node }) => node,
  transformResult: async ({ result }) => ({
    ...result,
    rows: result.rows.map((row) => bookingOf(row as BookingRow, 0)),
  }),
};

// eslint-disable-next-line @typescript-eslint/explicit-module-boundary-types -- Kysely's builder type is best inferred.
export function selectBookings(db: Db) {
  return selectRows(db).withPlugin(present).$castTo<StoredBooking>();
}

export async function findBooking(db: Db, id: string): Promise<StoredBooking | undefined> {
  return (await findBookings(db, 0, (all) => all.where('id', '=', id)))[0];
}

export function cancelUpcomingOf(tx: Write, userId: string, by: string | null): Promise<void> {
  return takeOutOfGames(tx, [userId], by);
}
