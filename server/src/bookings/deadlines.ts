import { reminderTime } from '@sports-complex/contract';
import { type Expression, type SqlBool, sql } from 'kysely';
import { catalogIn } from '../complex';
import type { Deadline } from '../core/deadlines';
import { notify } from '../notifications';
import { cancelBookings } from './cancel';
import { describe, noticesOf } from './changes';
import { findBookings } from './queries';

function hasLapsedBy(now: string): Expression<SqlBool> {
  return sql`status = 'held' and hold_expires_at <= ${now}`;
}

export const holdsLapse: Deadline = {
  due: (db, now) => db.selectFrom('bookings').select('id').where(hasLapsedBy(now)),
  async apply(tx) {
    const lapsed = await findBookings(tx.db, tx.now, (all) => all.where(hasLapsedBy(tx.instant)));
    await cancelBookings(tx, lapsed, { by: null, reason: 'hold_lapsed' });
  },
};

/** A reminder whose game seems to have started is left unsent, so it survives a clock that ran ahead. */
function isToRemindAt(now: string): Expression<SqlBool> {
  return sql`remind_at <= ${now} and remind_at > ${reminderTime(now)} and status = 'confirmed'`;
}

export const bookingsRemind: Deadline = {
  due: (db, now) => db.selectFrom('bookings').select('id').where(isToRemindAt(now)),
  async apply(tx) {
    const catalog = await catalogIn(tx);
    const bookings = await findBookings(tx.db, tx.now, (all) => all.where(isToRemindAt(tx.instant)));
    await tx.db.updateTable('bookings').set({ remind_at: null }).where(isToRemindAt(tx.instant)).execute();
    await notify(
      tx,
      bookings.flatMap((booking) =>
        noticesOf(catalog, booking, {
          by: null,
          kind: 'booking_reminder',
          text: `Coming up: ${describe(catalog, booking)}.`,
        }),
      ),
    );
  },
};
