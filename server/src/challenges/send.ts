import {
  BOOKING_DAYS_AHEAD,
  CHALLENGE_EXPIRY_HOURS,
  type Challenge,
  HOUR,
  type NewChallenge,
  formatInstant,
  isTooLateToBook,
  lastBookableDate,
  openingDateOf,
  slotsOn,
  toInstant,
} from '@sports-complex/contract';
import { type Catalog, catalogIn } from '../complex';
import { refused } from '../core/errors';
import type { Actor } from '../core/services';
import type { Write } from '../core/write';
import { notify } from '../notifications';
import { readPlayer } from '../ranking';
import { challengeChanged, describe, noticeOf } from './announce';
import { courtsFor } from './courts';
import { readChallenge } from './queries';

export function checkNotSuspended(actor: Actor): void {
  if (actor.suspended)
    throw refused('suspended', "Your account is suspended, so you can't play challenges. Ask at the desk.");
}

function checkSlot(catalog: Catalog, startsAt: string, now: number): void {
  const date = openingDateOf(catalog, startsAt);
  const slot = slotsOn(catalog, 'court', date).find(({ starts_at }) => starts_at === startsAt);
  const field = 'proposed_start';
  if (!slot)
    throw refused('outside_hours', `No slot starts on ${formatInstant(catalog.calendar, startsAt)}.`, field);
  if (isTooLateToBook(slot, now, false))
    throw refused('in_the_past', 'That slot has already started.', field);
  if (date > lastBookableDate(catalog, now))
    throw refused('too_far_ahead', `Choose a slot in the next ${BOOKING_DAYS_AHEAD} days.`, field);
}

export async function sendChallenge(tx: Write, actor: Actor, proposal: NewChallenge): Promise<Challenge> {
  if (proposal.to_id === actor.id) throw refused('self_challenge', "You can't challenge yourself.", 'to_id');
  checkNotSuspended(actor);
  await readPlayer(tx.db, actor.id, proposal.to_id);
  const catalog = await catalogIn(tx);
  courtsFor(catalog, proposal);
  checkSlot(catalog, proposal.proposed_start, tx.now);

  const expiry = Math.min(tx.now + CHALLENGE_EXPIRY_HOURS * HOUR, Date.parse(proposal.proposed_start));
  const { id } = await tx.db
    .insertInto('challenges')
    .values({
      ...proposal,
      from_id: actor.id,
      status: 'sent',
      expires_at: toInstant(expiry),
      created_at: tx.instant,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  const challenge = await readChallenge(tx.db, actor.id, id, tx.now);
  challengeChanged(tx, challenge);
  const text = `${challenge.from.name} challenges you: ${describe(catalog.calendar, challenge)}.`;
  await notify(tx, [noticeOf(challenge, 'to_id', text)]);
  return challenge;
}
