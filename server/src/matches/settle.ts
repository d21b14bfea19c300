import { type MatchStatus, answerersOf, totalOf } from '@sports-complex/contract';
import { listActingStaff } from '../accounts';
import { loadBooking, updateBooking } from '../bookings';
import type { Deadline } from '../core/deadlines';
import { type ApiError, forbidden, refused } from '../core/errors';
import type { Actor } from '../core/services';
import { checkMayTakePart } from '../core/sessions';
import type { Write } from '../core/write';
import { notifyStaff } from '../notifications';
import { awardPoints, reversePoints } from '../ranking';
import { describeFor, namesOf, tellPlayers } from './announce';
import { type StoredMatch, listOverdue, readMatch } from './queries';
import { mayRule } from './view';

const CLOSED_MESSAGES = {
  confirmed: 'This result is already confirmed. Ask at the desk if it is wrong.',
  disputed: 'This result is disputed, so staff will decide it.',
  voided: 'This result was withdrawn or voided.',
};

function closed(status: Exclude<MatchStatus, 'pending'>): ApiError {
  return refused(`match_${status}`, CLOSED_MESSAGES[status]);
}

type Outcome = Partial<Pick<StoredMatch, 'status' | 'withdrawn' | 'dispute_reason'>>;

async function settle(tx: Write, match: StoredMatch, outcome: Outcome): Promise<StoredMatch> {
  await tx.db.updateTable('matches').set(outcome).where('id', '=', match.id).execute();
  return { ...match, ...outcome };
}

/** Silence confirms a result on time, swept or not. */
function checkPending(tx: Write, { status, confirms_at }: StoredMatch): void {
  if (status !== 'pending') throw closed(status);
  if (confirms_at <= tx.instant) throw closed('confirmed');
}

/** Voids a match, after which its booking waits for a result again. */
async function strikeOut(tx: Write, match: StoredMatch, outcome?: Outcome): Promise<StoredMatch> {
  if (match.booking_id)
    await updateBooking(tx, await loadBooking(tx.db, match.booking_id, tx.now), { match_id: null });
  return settle(tx, match, { ...outcome, status: 'voided' });
}

/** The one way to `confirmed`. Callers hold the write lock and have seen that the match is not yet settled. */
async function count(tx: Write, match: StoredMatch, confirmerId: string | null): Promise<StoredMatch> {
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

async function readAsAnswerer(tx: Write, actor: Actor, id: string): Promise<StoredMatch> {
  const match = await readMatch(tx.db, id);
  if (!answerersOf(match).includes(actor.id))
    throw forbidden('Only a player of the other side can confirm or dispute a result.');
  return match;
}

export async function confirmMatch(tx: Write, actor: Actor, id: string): Promise<StoredMatch> {
  const match = await readAsAnswerer(tx, actor, id);
  if (match.status === 'confirmed') return match;
  if (match.status !== 'pending') throw closed(match.status);
  return count(tx, match, actor.id);
}

export async function disputeMatch(
  tx: Write,
  actor: Actor,
  id: string,
  reason?: string | null,
): Promise<StoredMatch> {
  const match = await readAsAnswerer(tx, actor, id);
  if (match.status === 'disputed') return match;
  checkPending(tx, match);
  if (reason) checkMayTakePart(actor);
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
  return settle(tx, match, { status: 'disputed', dispute_reason: reason ?? '' });
}

export async function withdrawMatch(tx: Write, actor: Actor, id: string): Promise<StoredMatch> {
  const match = await readMatch(tx.db, id);
  if (match.recorded_by !== actor.id)
    throw forbidden('Only the player who recorded a result can withdraw it.');
  if (match.status === 'voided') return match;
  checkPending(tx, match);
  const recorder = namesOf(match, [actor.id]);
  await tellPlayers(
    tx,
    match,
    actor.id,
    (side) => `${recorder} withdrew your ${describeFor(match, side)}. It earns no points.`,
  );
  return strikeOut(tx, match, { withdrawn: true });
}

async function checkMayRule(tx: Write, staff: Actor, match: StoredMatch): Promise<void> {
  if (!mayRule(match, staff.id, await listActingStaff(tx.db)))
    throw forbidden("You played in this match, so you can't decide it as staff.");
}

export async function upholdMatch(tx: Write, staff: Actor, id: string): Promise<StoredMatch> {
  const match = await readMatch(tx.db, id);
  if (match.status === 'confirmed') return match;
  if (match.status === 'voided') throw closed(match.status);
  await checkMayRule(tx, staff, match);
  return count(tx, match, null);
}

export async function voidMatch(tx: Write, staff: Actor, id: string): Promise<StoredMatch> {
  const match = await readMatch(tx.db, id);
  if (match.status === 'voided') return match;
  await checkMayRule(tx, staff, match);
  await reversePoints(tx, id);
  const effect = match.awards ? 'Its points are taken back.' : 'It earns no points.';
  await tellPlayers(tx, match, null, (side) => `Staff voided your ${describeFor(match, side)}. ${effect}`);
  return strikeOut(tx, match);
}

export const silenceConfirms: Deadline = {
  due: (db, now) =>
    db.selectFrom('matches').select('id').where('status', '=', 'pending').where('confirms_at', '<=', now),
  async apply(tx) {
    // One at a time, since each match moves the positions that the next one's points depend on.
    for (const match of await listOverdue(tx.db, tx.instant)) await count(tx, match, null);
  },
};
