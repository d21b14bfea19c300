import { randomUUID } from 'node:crypto';
import { type PlayerChanges, formatNames } from '@sports-complex/contract';
import { sql } from 'kysely';
import { type Catalog, catalogIn } from '../complex';
import { refused } from '../core/errors';
import type { Actor } from '../core/services';
import { checkMayTakePart } from '../core/sessions';
import type { Write } from '../core/write';
import { type Notice, notify } from '../notifications';
import { type Refund, refundNote, refundPayers } from '../payments';
import { cancelBooking } from './cancel';
import { afterChange, authorOf, billOf, describe, noticesOf, seatPlayers, updateBooking } from './changes';
import { loadBookers } from './member-rules';
import { checkRoom, seatFor } from './player-rules';
import { type Scene, checkAllowed, sceneIn } from './scene';
import type { Seated, StoredBooking } from './stored-booking';

type Departure = { booking: StoredBooking; user_id: string };

/** With `reopen`, an open spot that one of them took is open again. */
export async function unseat(
  tx: Write,
  departures: Departure[],
  { reopen }: { reopen: boolean },
): Promise<void> {
  if (departures.length === 0) return;
  await sql`
    with gone as (
      delete from booking_players
      using unnest(${departures.map(({ booking }) => booking.id)}::uuid[], ${departures.map(({ user_id }) => user_id)}::uuid[])
        as leaving (game_id, member_id)
      where booking_id = game_id and user_id = member_id
      returning booking_id, entry
    )
    update bookings set open_spots = open_spots + reopened.spots
    from (select booking_id, count(*) as spots from gone where entry = 'open_spot' group by booking_id) as reopened
    where id = booking_id and ${reopen}`.execute(tx.db);
}

export async function refundDeparting(
  tx: Write,
  departures: Departure[],
  by: string | null,
): Promise<Refund[]> {
  const catalog = await catalogIn(tx);
  const payers = departures.map(({ booking, user_id }) => ({
    bill: billOf(catalog, booking),
    payer_id: user_id,
  }));
  return refundPayers(tx, payers, by);
}

type Plan = { does: 'cancel' } | { does: 'leave' } | { does: 'change'; added: Seated[]; removed: Seated[] };

function isOnlyLeaving(
  actor: Actor,
  { remove_ids = [], add_ids = [], guests, open_spots, open_note }: PlayerChanges,
): boolean {
  const changesMore =
    add_ids.length > 0 || [guests, open_spots, open_note].some((field) => field !== undefined);
  return !changesMore && remove_ids.length === 1 && remove_ids[0] === actor.id;
}

export async function judgePlayerChanges(
  { db, now }: Scene,
  actor: Actor,
  booking: StoredBooking,
  changes: PlayerChanges,
): Promise<Plan> {
  const { add_ids = [], remove_ids = [], guests = booking.guests, open_spots = booking.open_spots } = changes;
  const removed = booking.seated.filter(({ id }) => remove_ids.includes(id));
  const leaves = isOnlyLeaving(actor, changes) && removed.some(({ entry }) => entry !== 'owner');
  checkAllowed(leaves ? 'leave' : 'change_players', booking, actor, now);
  if (removed.some(({ entry }) => entry === 'owner'))
    throw refused('owner_stays', "The player who booked can't leave. Cancel the booking instead.");
  if (removed.some(({ entry }) => entry === 'challenge')) {
    checkAllowed('cancel', booking, actor, now);
    return { does: 'cancel' };
  }
  if (leaves) return { does: 'leave' };

  const newIds = [...new Set(add_ids)].filter((id) => !booking.seated.some((member) => member.id === id));
  if (newIds.length > 0 || open_spots > booking.open_spots || changes.open_note) checkMayTakePart(actor);
  const members = await loadBookers(db, { players: newIds }, now);
  const added = newIds.map((id) => seatFor(members.get(id), 'added'));
  const players = [...booking.seated.filter((member) => !removed.includes(member)), ...added];
  checkRoom({ ...booking, players, guests, open_spots });
  return { does: 'change', added, removed };
}

async function leave(tx: Write, actor: Actor, booking: StoredBooking): Promise<StoredBooking> {
  const departures = [{ booking, user_id: actor.id }];
  await unseat(tx, departures, { reopen: true });
  if (tx.instant <= booking.cancel_until) await refundDeparting(tx, departures, actor.id);
  const after = await afterChange(tx, booking);
  const catalog = await catalogIn(tx);
  const { author, named_user_ids } = authorOf(booking, actor.id);
  const reopened = after.open_spots > booking.open_spots ? ' The spot is open again.' : '';
  const text = `${author} left your game: ${describe(catalog, booking)}.${reopened}`;
  await notify(
    tx,
    noticesOf(catalog, after, { by: actor.id, kind: 'game_players', urgent: true, text, named_user_ids }),
  );
  return after;
}

function noticesOfChange(
  catalog: Catalog,
  after: StoredBooking,
  { by, added, removed, refunds }: { by: string; added: Seated[]; removed: Seated[]; refunds: Refund[] },
): Notice[] {
  if (added.length + removed.length === 0) return [];
  const what = describe(catalog, after);
  const { author, named_user_ids } = authorOf(after, by);
  const [joiners, leavers] = [added, removed].map((members) => formatNames(members.map(({ name }) => name)));
  const deed = leavers
    ? `${joiners && `added ${joiners}, and `}took ${leavers} out of`
    : `added ${joiners} to`;
  const toThoseIn = noticesOf(catalog, after, {
    by,
    kind: 'game_players',
    text: `${author} ${deed} your game: ${what}.`,
    named_user_ids: [...named_user_ids, ...[...added, ...removed].map(({ id }) => id)],
  }).map((notice) =>
    added.some(({ id }) => id === notice.user_id)
      ? { ...notice, text: `${author} added you to a game: ${what}.`, named_user_ids }
      : notice,
  );
  const toThoseOut = removed
    .filter(({ id }) => id !== by)
    .map(({ id }): Notice => ({
      user_id: id,
      kind: 'game_players',
      text: `${author} took you out of a game: ${what}.${refundNote(refunds, after.id, id, catalog.currency)}`,
      link: { type: 'bookings' },
      named_user_ids,
      urgent: true,
    }));
  return [...toThoseIn, ...toThoseOut];
}

/** Adds and removes members, and sets the guests and open spots, as one change with one notice each. */
export async function changePlayers(
  tx: Write,
  actor: Actor,
  booking: StoredBooking,
  changes: PlayerChanges,
): Promise<StoredBooking> {
  const scene = await sceneIn(tx);
  const plan = await judgePlayerChanges(scene, actor, booking, changes);
  if (plan.does === 'cancel') return cancelBooking(tx, actor, booking.id);
  if (plan.does === 'leave') return leave(tx, actor, booking);

  const { id: booking_id, starts_at } = booking;
  const departures = plan.removed.map(({ id }) => ({ booking, user_id: id }));
  await unseat(tx, departures, { reopen: false });
  const refunds = await refundDeparting(tx, departures, actor.id);
  await seatPlayers(
    tx,
    plan.added.map(({ id }) => ({ booking_id, starts_at, user_id: id, entry: 'added' })),
  );
  const after = await updateBooking(tx, booking, {
    guests: changes.guests ?? booking.guests,
    open_spots: changes.open_spots,
    open_note: changes.open_note,
    // Or whoever was removed could come back by the old link.
    invite_code: departures.length > 0 ? randomUUID() : undefined,
  });
  await notify(tx, noticesOfChange(scene.catalog, after, { ...plan, by: actor.id, refunds }));
  return after;
}
