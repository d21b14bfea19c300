import type { Write } from '../core/write';
import type { Db } from '../db/schema';
import { takeOutOfGames } from './members';
import { findBookings } from './queries';
import type { StoredBooking } from './stored-booking';

export async function findBooking(db: Db, id: string): Promise<StoredBooking | undefined> {
  return (await findBookings(db, 0, (all) => all.where('id', '=', id)))[0];
}

export function cancelUpcomingOf(tx: Write, userId: string, by: string | null): Promise<void> {
  return takeOutOfGames(tx, [userId], by);
}
