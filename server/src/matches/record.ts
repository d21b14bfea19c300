import {
  AUTO_CONFIRM_HOURS,
  type Booking,
  HOUR,
  type NewMatch,
  SPORT_NAMES,
  otherSide,
  scoreProblem,
  sideOf,
  toInstant,
  whyNoResult,
  winnerOf,
} from '@sports-complex/contract';
import { type Scene, readBooking, sceneIn, tryOut, updateBooking } from '../bookings';
import { readChallenge } from '../challenges';
import { conflict, malformed, refused } from '../core/errors';
import type { Actor, Services } from '../core/services';
import { checkMayTakePart } from '../core/sessions';
import type { Write } from '../core/write';
import { requireOwnPhoto } from '../photos';
import { describeFor, namesOf, tellPlayers } from './announce';
import { type StoredMatch, readMatch } from './queries';

async function bookingIdOf(
  { db, now }: Scene,
  actor: Actor,
  { booking_id, challenge_id }: NewMatch,
): Promise<string> {
  if (!challenge_id) {
    if (!booking_id) throw malformed('Give the booking or the challenge that was played.', 'booking_id');
    return booking_id;
  }
  const challenge = await readChallenge(db, actor.id, challenge_id, now);
  if (!challenge.booking_id) throw refused('not_accepted', 'Only an accepted challenge has a result.');
  if (booking_id && booking_id !== challenge.booking_id)
    throw refused('wrong_booking', 'That booking does not belong to that challenge.', 'booking_id');
  return challenge.booking_id;
}

function checkBooking(booking: Booking, { sport }: NewMatch, now: number): void {
  const problem = whyNoResult(booking, now);
  if (problem) throw refused('no_result_possible', problem);
  if (booking.sport && booking.sport !== sport)
    throw refused(
      'wrong_sport',
      `The sport of ${booking.resource_name} is ${SPORT_NAMES[booking.sport]}.`,
      'sport',
    );
}

async function checkPlayers({ db }: Scene, actor: Actor, result: NewMatch): Promise<void> {
  const userIds = [...result.side_a, ...result.side_b];
  if (!userIds.includes(actor.id))
    throw refused('recorder_absent', 'You can only record a match that you played in.');
  if (new Set(userIds).size < userIds.length)
    throw refused('player_twice', 'A player can appear only once in a match.');
  const found = await db
    .selectFrom('users')
    .select('id')
    .where('id', 'in', userIds)
    .where('deleted', '=', false)
    .execute();
  if (found.length < userIds.length) throw refused('unknown_player', 'One of those players is not a member.');
}

function checkRivals({ user_id, opponent_id }: Booking, result: NewMatch): void {
  const challengerSide = sideOf(result, user_id);
  if (!challengerSide || sideOf(result, opponent_id) !== otherSide(challengerSide))
    throw refused('rivals_not_opposed', 'The two players of a challenge must be on opposite sides.');
}

/** Applies every rule, and returns the booking that was played. Any of its players can record it. */
async function judgeResult(scene: Scene, actor: Actor, result: NewMatch): Promise<Booking> {
  const bookingId = await bookingIdOf(scene, actor, result);
  // Staff can read any booking, but record only their own.
  const booking = await readBooking(scene.db, { ...actor, role: 'player' }, bookingId, scene.now);
  checkBooking(booking, result, scene.now);
  await checkPlayers(scene, actor, result);
  if (booking.challenge_id) checkRivals(booking, result);
  const problem = scoreProblem(result.sets);
  if (problem) throw refused('invalid_score', problem, 'sets');
  if (booking.match_id)
    throw conflict('already_recorded', 'This booking already has a result.', { match_id: booking.match_id });
  return booking;
}

/** The message with which this result would be refused, or null. Nothing is written. */
export function whyNotRecordable(services: Services, actor: Actor, result: NewMatch): Promise<string | null> {
  return tryOut(services, async (scene) => {
    checkMayTakePart(actor);
    await judgeResult(scene, actor, result);
  });
}

export async function recordMatch(tx: Write, actor: Actor, result: NewMatch): Promise<StoredMatch> {
  const booking = await judgeResult(await sceneIn(tx), actor, result);
  if (result.photo_url) await requireOwnPhoto(tx, actor.id, result.photo_url);
  const { id } = await tx.db
    .insertInto('matches')
    .values({
      ...result,
      booking_id: booking.id,
      challenge_id: booking.challenge_id,
      sets: JSON.stringify(result.sets),
      winner: winnerOf(result.sets),
      status: 'pending',
      photo_url: result.photo_url || null,
      recorded_by: actor.id,
      played_at: booking.starts_at,
      confirms_at: toInstant(tx.now + AUTO_CONFIRM_HOURS * HOUR),
      created_at: tx.instant,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  await updateBooking(tx, booking, { match_id: id });
  const match = await readMatch(tx.db, id);
  await tellPlayers(tx, match, actor.id, (side) => {
    const news = `${namesOf(match, [actor.id])} recorded your ${describeFor(match, side)}.`;
    return side === sideOf(match, actor.id)
      ? news
      : `${news} Confirm or dispute it within ${AUTO_CONFIRM_HOURS} hours.`;
  });
  return match;
}
