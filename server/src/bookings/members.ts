import { DELETED_PLAYER_NAME } from '@sports-complex/contract';
import { sql } from 'kysely';
import { catalogIn } from '../complex';
import type { Write } from '../core/write';
import { type Notice, notify } from '../notifications';
import { refundNote } from '../payments';
import { removeWatchesOf } from '../watches';
import { cancelBookings } from './cancel';
import { bookingChanged, describe, noticesOf } from './changes';
import { refundDeparting, unseat } from './players';
import { findBookingsOf, upcomingOnly } from './queries';

const DELETED_GUEST_NAME = 'Guest';

/**
 * Cancels the upcoming bookings that these members own or were challenged to, and takes them out of the rest.
 * The notices name nobody, since one that names a deleted member goes with them.
 */
export async function takeOutOfGames(tx: Write, userIds: string[], by: string | null): Promise<void> {
  const catalog = await catalogIn(tx);
  const isOut = (id: string | null): boolean => id !== null && userIds.includes(id);
  const upcoming = await findBookingsOf(tx.db, tx.now, userIds, {
    where: upcomingOnly(tx.now),
    order: 'asc',
  });
  const calledOff = upcoming.filter(({ user_id, opponent_id }) => isOut(user_id) || isOut(opponent_id));
  const goingOn = upcoming.filter((booking) => !calledOff.includes(booking));
  await removeWatchesOf(tx, ...userIds);
  await cancelBookings(tx, calledOff, { by, reason: 'staff' });

  const departures = goingOn.flatMap((booking) =>
    booking.players.filter(({ id }) => isOut(id)).map(({ id }) => ({ booking, user_id: id })),
  );
  await unseat(tx, departures, { reopen: true });
  const refunds = await refundDeparting(tx, departures, by);
  const notices = goingOn.flatMap((booking) => {
    const what = describe(catalog, booking);
    const text = `The desk took a player out of your game: ${what}.`;
    return noticesOf(catalog, booking, { by, kind: 'game_players', urgent: true, text }).map(
      (notice): Notice => {
        if (!isOut(notice.user_id)) return notice;
        const refund = refundNote(refunds, booking.id, notice.user_id, catalog.currency);
        return {
          ...notice,
          text: `The desk took you out of a game: ${what}.${refund}`,
          link: { type: 'bookings' },
        };
      },
    );
  });
  await notify(tx, notices);
  for (const booking of goingOn) bookingChanged(tx, booking);
  if (goingOn.length > 0) tx.outdate('everyone', 'open_games');
}

/** For a member with nothing upcoming. The games that they played stay, with no name or link to the account. */
export async function forgetBookingsOf(tx: Write, userId: string): Promise<void> {
  // They and their guests still count as people, so that the others' shares stay as they were.
  await sql`
    with gone as (delete from booking_players where user_id = ${userId} returning booking_id)
    update bookings set guests = guests || ${DELETED_PLAYER_NAME}::text from gone where id = booking_id`.execute(
    tx.db,
  );
  await sql`
    delete from bookings
    where user_id = ${userId} and status = 'cancelled' and not exists (select from booking_players where booking_id = id)`.execute(
    tx.db,
  );
  await tx.db
    .updateTable('bookings')
    .set({
      user_id: null,
      walk_in_name: DELETED_PLAYER_NAME,
      guests: sql`array_fill(${DELETED_GUEST_NAME}::text, array[cardinality(guests)])`,
      open_note: '',
      note: '',
      idempotency_key: null,
      request_hash: null,
    })
    .where('user_id', '=', userId)
    .execute();
  tx.outdate('everyone', 'availability', 'bookings', 'desk');
}

/** Gives one account's bookings and places in games to another, which is never in a game twice. */
export async function mergeBookingsOf(
  tx: Write,
  { from, into }: { from: string; into: string },
): Promise<void> {
  await tx.db.updateTable('bookings').set({ user_id: into }).where('user_id', '=', from).execute();
  await sql`
    delete from booking_players as seat
    where user_id in (${from}, ${into}) and (
      exists (select from bookings where id = seat.booking_id and user_id = ${into})
      or user_id = ${from} and exists (select from booking_players where booking_id = seat.booking_id and user_id = ${into})
    )`.execute(tx.db);
  await tx.db.updateTable('booking_players').set({ user_id: into }).where('user_id', '=', from).execute();
  tx.outdate('everyone', 'bookings', 'open_games', 'desk');
}
