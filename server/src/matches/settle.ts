import { type Match, type MatchStatus, answerersOf, totalOf } from '@sports-complex/contract';
import { findBooking } from '../bookings';
import type { Deadline } from '../core/deadlines';
import { type ApiError, forbidden, refused } from '../core/errors';
import type { Actor } from '../core/services';
import type { Write } from '../core/write';
import { notifyStaff } from '../notifications';
import { awardPoints, reversePoints } from '../ranking';
import { describeFor, namesOf, tellPlayers } from './announce';
import { linkBooking } from './booking-link';
import { listOverdue, readMatch } from './queries';

const CLOSED_MESSAGES = {
  confirmed: 'This result is already confirmed. Ask at the desk if it is wrong.',
  disputed: 'This result is disputed, so staff will decide it.',
  voided: 'Staff have voided this result.',
};

function closed(status: Exclude<MatchStatus, 'pending'>): ApiError {
  return refused(`match_${status}`, CLOSED_MESSAGES[status]);
}

async function setStatus(tx: Write, match: Match, status: MatchStatus): Promise<Match> {
  await tx.db.updateTable('matches').set({ status }).where('id', '=', match.id).execute();
  return { ...match, status };
}

/** The one way to `confirmed`. Callers hold the write lock and have seen that the match is not yet settled. */
async function count(tx: Write, match: Match, confirmerId: string | null): Promise<Match> {
  const { season_id, awards } = await awardPoints(tx, match);
  await tx.db
    .updateTable('matches')
    .set({ status: 'confirmed', season_id, awards: JSON.stringify(awards) })
    .where('id', '=', match.id)
    .execute();
  await tellPlayers(
    tx,
    match,
    confirmerId,
    (side) => `Your ${describeFor(match, side)} is confirmed: +${totalOf(awards[side])} points.`,
  );
  return { ...match, status: 'confirmed', season_id, awards };
}

async function readAsAnswerer(tx: Write, actor: Actor, id: string): Promise<Match> {
  const match = await readMatch(tx.db, id);
  if (!answerersOf(match).includes(actor.id))
    throw forbidden('Only a player of the other side can confirm or dispute a result.');
  return match;
}

export async function confirmMatch(tx: Write, actor: Actor, id: string): Promise<Match> {
  const match = await readAsAnswerer(tx, actor, id);
  if (match.status === 'confirmed') return match;
  if (match.status !== 'pending') throw closed(match.status);
  return count(tx, match, actor.id);
}

export async function disputeMatch(tx: Write, actor: Actor, id: string): Promise<Match> {
  const match = await readAsAnswerer(tx, actor, id);
  if (match.status === 'disputed') return match;
  if (match.status !== 'pending') throw closed(match.status);
  if (match.confirms_at <= tx.instant) throw closed('confirmed');
  const disputer = namesOf(match, [actor.id]);
  await tellPlayers(tx, match, actor.id, (side) => {
    const result = describeFor(match, side);
    // With one opponent, the result already says who it was.
    const news =
      answerersOf(match).length > 1 ? `${disputer} disputed your ${result}` : `Your ${result} is disputed`;
    return `${news}. Staff will decide it.`;
  });
  const players = [...match.side_a, ...match.side_b];
  const text = `${disputer} disputed a result. Confirm or void it.`;
  await notifyStaff(
    tx,
    { kind: 'result', text, link: { type: 'match', id }, named_user_ids: [actor.id] },
    players,
  );
  return setStatus(tx, match, 'disputed');
}

export async function upholdMatch(tx: Write, id: string): Promise<Match> {
  const match = await readMatch(tx.db, id);
  if (match.status === 'confirmed') return match;
  if (match.status === 'voided') throw closed(match.status);
  return count(tx, match, null);
}

export async function voidMatch(tx: Write, id: string): Promise<Match> {
  const match = await readMatch(tx.db, id);
  if (match.status === 'voided') return match;
  await reversePoints(tx, id);
  const booking = match.booking_id && (await findBooking(tx.db, match.booking_id));
  if (booking) await linkBooking(tx, booking, null);
  const effect = match.awards ? 'Its points are taken back.' : 'It earns no points.';
  await tellPlayers(tx, match, null, (side) => `Staff voided your ${describeFor(match, side)}. ${effect}`);
  return setStatus(tx, match, 'voided');
}

export const silenceConfirms: Deadline = {
  due: (db, now) =>
    db.selectFrom('matches').select('id').where('status', '=', 'pending').where('confirms_at', '<=', now),
  async apply(tx) {
    // One at a time, since each match moves the positions that the next one's points depend on.
    for (const match of await listOverdue(tx.db, tx.instant)) await count(tx, match, null);
  },
};
