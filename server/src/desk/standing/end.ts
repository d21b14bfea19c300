import { type StandingWeeks, formatDate, openingDateOf, shiftDate } from '@sports-complex/contract';
import { cancelBookings, findBookings, hasIdAmong, noticesOf } from '../../bookings';
import { catalogIn } from '../../complex';
import type { Actor } from '../../core/services';
import type { Write } from '../../core/write';
import { notify } from '../../notifications';
import { readStanding } from './queries';
import { describeWeekly } from './weeks';

/** A week that has begun stays. Everyone who loses a game or gets money back is told once. */
export async function endStanding(tx: Write, actor: Actor, id: string, from: string): Promise<StandingWeeks> {
  const catalog = await catalogIn(tx);
  const standing = await readStanding(tx.db, tx.now, id);
  const weeks = standing.bookings.filter(({ starts_at }) => openingDateOf(catalog, starts_at) >= from);
  const refunds = await cancelBookings(tx, weeks, { by: actor.id, reason: 'staff', quiet: true });
  const until = from <= standing.until ? shiftDate(from, -1) : standing.until;
  await tx.db.updateTable('standing_bookings').set({ until, ended: true }).where('id', '=', id).execute();
  tx.outdate('staff', 'desk');

  const notices = weeks.flatMap((week) =>
    noticesOf(catalog, week, {
      by: actor.id,
      kind: 'booking_cancelled',
      urgent: true,
      text: `The desk cancelled ${describeWeekly(standing, standing.resource_name)}, from ${formatDate(openingDateOf(catalog, week.starts_at))} on.`,
      // So that the one notice adds up the refunds of all the weeks.
      refunds: refunds.map((refund) => ({ ...refund, bill_id: week.id })),
    }),
  );
  await notify(
    tx,
    notices.filter((notice) => notice === notices.find(({ user_id }) => user_id === notice.user_id)),
  );
  const ids = weeks.map((week) => week.id);
  return {
    id,
    bookings: await findBookings(tx.db, tx.now, (all) => all.where(hasIdAmong(ids)).orderBy('starts_at')),
  };
}
