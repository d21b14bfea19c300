import { type Challenge, countOf } from '@sports-complex/contract';
import { type Scene, type StoredBooking, placeChallengeGame, sceneIn } from '../bookings';
import { catalogIn } from '../complex';
import { ApiError, forbidden, refused } from '../core/errors';
import type { Actor, Services } from '../core/services';
import { type Write, write } from '../core/write';
import { notify } from '../notifications';
import { challengeChanged, describe, noticeOf } from './announce';
import { gamesFor } from './courts';
import { type StoredChallenge, readChallenge } from './queries';

type Outcome = Pick<Challenge, 'status'> & Partial<Pick<Challenge, 'booking_id' | 'withdrawn'>>;

function fateOf({ status, withdrawn, called_off }: Challenge): string {
  if (withdrawn) return 'was withdrawn';
  if (called_off) return 'was called off';
  return status === 'expired' ? 'has expired' : `was already ${status}`;
}

function checkUnanswered(challenge: Challenge): void {
  if (challenge.status !== 'sent') throw refused('challenge_closed', `This challenge ${fateOf(challenge)}.`);
}

async function close(tx: Write, challenge: Challenge, outcome: Outcome): Promise<Challenge> {
  await tx.db.updateTable('challenges').set(outcome).where('id', '=', challenge.id).execute();
  challengeChanged(tx, challenge);
  return readChallenge(tx.db, challenge.from_id, challenge.id, tx.now);
}

async function readAsChallenged(tx: Write, actor: Actor, id: string): Promise<StoredChallenge> {
  const challenge = await readChallenge(tx.db, actor.id, id, tx.now);
  if (challenge.to_id !== actor.id) throw forbidden('Only the challenged player can answer a challenge.');
  return challenge;
}

/** A refusal that only the challenger can mend. `why` is how they are told of it. */
class ChallengersObstacle extends ApiError {
  constructor(
    code: string,
    message: string,
    readonly why: string,
  ) {
    super(422, code, `${message} They are told, and you can try again later.`);
  }
}

/** A booking's refusals speak to the one who books, but here their opponent reads them. */
function toldToAccepter(error: ApiError, { from, court_name }: Challenge, { catalog }: Scene): ApiError {
  const { status, code, message, details } = error;
  if (code === 'booking_limit') {
    const limit = `${countOf(catalog.rules.max_upcoming, 'upcoming court booking')}, which is the limit`;
    return new ChallengersObstacle(code, `${from.name} already has ${limit}.`, `you already have ${limit}`);
  }
  if (code === 'overlapping_game')
    return details.user_id === from.id
      ? new ChallengersObstacle(code, message, 'you have another game then')
      : error;
  const cause = code === 'slot_taken' ? `${court_name ?? 'Every court'} is now taken at that time.` : message;
  return new ApiError(status, code, `${cause} You can challenge ${from.name} to another slot.`);
}

async function bookFor(tx: Write, challenge: StoredChallenge): Promise<StoredBooking> {
  const scene = await sceneIn(tx);
  try {
    return await placeChallengeGame(tx, {
      // Staff who challenge do so as players, under the players' limits.
      actor: { id: challenge.from_id, role: 'player', suspended: false },
      opponent_id: challenge.to_id,
      places: gamesFor(scene, challenge),
    });
  } catch (error) {
    throw error instanceof ApiError ? toldToAccepter(error, challenge, scene) : error;
  }
}

async function accept(tx: Write, actor: Actor, id: string): Promise<Challenge> {
  const challenge = await readAsChallenged(tx, actor, id);
  if (challenge.status === 'accepted') return challenge;
  checkUnanswered(challenge);
  const booking = await bookFor(tx, challenge);
  const { calendar } = await catalogIn(tx);
  const payment = booking.price_cents > 0 ? ', to pay at the desk' : '';
  const text = `${challenge.to.name} accepted your challenge: ${describe(calendar, challenge)}. ${booking.resource_name} is booked for you${payment}.`;
  await notify(tx, [noticeOf(challenge, 'from_id', text)]);
  return close(tx, challenge, { status: 'accepted', booking_id: booking.id });
}

/** Once for each obstacle, however often Accept is tapped. */
async function tellChallenger(
  tx: Write,
  challenge: Challenge,
  { code, why }: ChallengersObstacle,
): Promise<void> {
  const isNews = await tx.db
    .updateTable('challenges')
    .set({ obstacle: code })
    .where('id', '=', challenge.id)
    .where('obstacle', 'is distinct from', code)
    .returning('id')
    .executeTakeFirst();
  if (!isNews) return;
  const { calendar } = await catalogIn(tx);
  const text = `${challenge.to.name} tried to accept your challenge (${describe(calendar, challenge)}), but ${why}. They can try again once that changes.`;
  await notify(tx, [noticeOf(challenge, 'from_id', text)]);
}

export async function acceptChallenge(services: Services, actor: Actor, id: string): Promise<Challenge> {
  try {
    return await write(services, (tx) => accept(tx, actor, id));
  } catch (error) {
    // The refusal rolled its write back, so the notice needs another.
    if (error instanceof ChallengersObstacle)
      await write(services, async (tx) => tellChallenger(tx, await readAsChallenged(tx, actor, id), error));
    throw error;
  }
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
