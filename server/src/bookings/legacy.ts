import type { Db } from '../db/schema';
import { findBookings } from './queries';
import type { StoredBooking } from './stored-booking';

export async function findBooking(db: Db, id: string): Promise<StoredBooking | undefined> {
  return (await findBookings(db, 0, (all) => all.where('id', '=', id)))[0];
}
