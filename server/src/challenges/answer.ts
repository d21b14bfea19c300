import { type Challenge, MAX_UPCOMING_COURT_BOOKINGS } from '@sports-complex/contract';
import { placeBookingOnAny } from '../bookings';
import { catalogIn } from '../complex';
import { ApiError, forbidden, refused } from '../core/errors';
import type { Actor } from '../core/services';
import type { Write } from '../core/write';
import { notify } from '../notifications';
import { challengeChanged, describe, noticeOf } from './announce';
import { courtsFor } from './courts';
import { readChallenge } from './queries';
import { checkNotSuspended } from './send';

type Outcome = Pick<Challenge, 'status'> & Partial<Pick<Challenge, 'booking_id' | 'withdrawn'>>;

function checkUnanswered({ status, withdrawn }: Challenge): void {
  if (status === 'sent') return;
  const fate = withdrawn ? 'was withdrawn' : status === 'expired' ? 'has expired' : `was already ${status}`;
  throw refused('challenge_closed', `This challenge ${fate}.`);
}

async function close(tx: Write, challenge: Challenge, outcome: Outcome): Promise<Challenge> {
  await tx.db.updateTable('challenges').set(outcome).where('id', '=', challenge.id).execute();
  challengeChanged(tx, challenge);
  return { ...challenge, ...outcome };
}

async function readAsChallenged(tx: Write, actor: Actor, id: string): Promise<Challenge> {
  const challenge = await readChallenge(tx.db, actor.id, id, tx.now);
  if (challenge.to_id !== actor.id) throw forbidden('Only the challenged player can answer a challenge.');
  return challenge;
}

/** A booking's refusals speak to the one who books, but here their opponent reads them. */
function toldToAccepter(error: unknown, { from, court_name }: Challenge): unknown {
  if (!(error instanceof ApiError)) return error;
  const messages: Record<string, string> = {
    booking_limit: `${from.name} already has ${MAX_UPCOMING_COURT_BOOKINGS} upcoming court bookings, which is the limit. You can accept once they have played or cancelled one.`,
    suspended: `${from.name} can't book at the moment, so you can't accept this challenge yet.`,
    slot_taken: `${court_name ?? 'Every court'} is now taken at that time. Try again later, or challenge ${from.name} to another slot.`,
  };
  const message = messages[error.code] ?? `${error.message} Challenge ${from.name} to another slot.`;
  return new ApiError(error.status, error.code, message);
}

async function bookFor(tx: Write, challenge: Challenge): ReturnType<typeof placeBookingOnAny> {
  try {
    return await placeBookingOnAny(tx, {
      // Staff who challenge do so as players, under the players' limits.
      actor: { id: challenge.from_id, role: 'player', suspended: false },
      opponent_id: challenge.to_id,
      courts: courtsFor(await catalogIn(tx), challenge),
      starts_at: challenge.proposed_start,
    });
  } catch (error) {
    throw toldToAccepter(error, challenge);
  }
}

export async function acceptChallenge(tx: Write, actor: Actor, id: string): Promise<Challenge> {
  const challenge = await readAsChallenged(tx, actor, id);
  if (challenge.status === 'accepted') return challenge;
  checkUnanswered(challenge);
  checkNotSuspended(actor);
  const booking = await bookFor(tx, challenge);
  const { calendar } = await catalogIn(tx);
  const text = `${challenge.to.name} accepted your challenge: ${describe(calendar, challenge)}. ${booking.resource_name} is booked for you, to pay at the desk.`;
  await notify(tx, [noticeOf(challenge, 'from_id', text)]);
  return close(tx, challenge, { status: 'accepted', booking_id: booking.id });
}

export async function declineChallenge(tx: Write, actor: Actor, id: string): Promise<Challenge> {
  const challenge = await readAsChallenged(tx, actor, id);
  if (challenge.status === 'declined') return challenge;
  checkUnanswered(challenge);
  const { calendar } = await catalogIn(tx);
  const text = `${challenge.to.name} declined your challenge: ${describe(calendar, challenge)}.`;
  await notify(tx, [noticeOf(challenge, 'from_id', text)]);
  return close(tx, challenge, { status: 'declined' });
}

export async function withdrawChallenge(tx: Write, actor: Actor, id: string): Promise<Challenge> {
  const challenge = await readChallenge(tx.db, actor.id, id, tx.now);
  if (challenge.from_id !== actor.id) throw forbidden('Only the challenger can withdraw a challenge.');
  if (challenge.status === 'expired') return challenge;
  checkUnanswered(challenge);
  const { calendar } = await catalogIn(tx);
  const text = `${challenge.from.name} withdrew the challenge: ${describe(calendar, challenge)}.`;
  await notify(tx, [noticeOf(challenge, 'to_id', text)]);
  return close(tx, challenge, { status: 'expired', withdrawn: true });
}
