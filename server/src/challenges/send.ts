import {
  CHALLENGE_EXPIRY_HOURS,
  type Challenge,
  HOUR,
  type NewChallenge,
  toInstant,
} from '@sports-complex/contract';
import { type Scene, checkFreeToPlay, sceneIn, tryOut } from '../bookings';
import { refused } from '../core/errors';
import type { Actor, Services } from '../core/services';
import { checkMayTakePart } from '../core/sessions';
import type { Write } from '../core/write';
import { notify } from '../notifications';
import { readPlayer } from '../ranking';
import { challengeChanged, describe, noticeOf } from './announce';
import { type Proposal, gamesFor } from './courts';
import { readChallenge } from './queries';

async function checkOpponent({ db }: Scene, actor: Actor, opponentId: string): Promise<void> {
  if (opponentId === actor.id) throw refused('self_challenge', "You can't challenge yourself.", 'to_id');
  const { name, can_play } = await readPlayer(db, actor.id, opponentId);
  if (!can_play) throw refused('player_unavailable', `${name} can't be challenged at the moment.`, 'to_id');
}

/** Why this member couldn't be challenged, or not to this game, or null. Nothing is written. */
export function whyNotChallenge(
  services: Services,
  actor: Actor,
  opponentId: string,
  proposal?: Proposal,
): Promise<string | null> {
  return tryOut(services, async (scene) => {
    checkMayTakePart(actor);
    await checkOpponent(scene, actor, opponentId);
    const [game] = proposal ? gamesFor(scene, proposal) : [];
    if (game) await checkFreeToPlay(scene, game, [actor.id], actor.id);
  });
}

export async function sendChallenge(tx: Write, actor: Actor, proposal: NewChallenge): Promise<Challenge> {
  const scene = await sceneIn(tx);
  await checkOpponent(scene, actor, proposal.to_id);
  const prices = gamesFor(scene, proposal).map(({ price_cents }) => price_cents);

  const expiry = Math.min(tx.now + CHALLENGE_EXPIRY_HOURS * HOUR, Date.parse(proposal.proposed_start));
  const { id } = await tx.db
    .insertInto('challenges')
    .values({
      ...proposal,
      from_id: actor.id,
      status: 'sent',
      max_price_cents: Math.max(...prices),
      expires_at: toInstant(expiry),
      created_at: tx.instant,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  const challenge = await readChallenge(tx.db, actor.id, id, tx.now);
  challengeChanged(tx, challenge);
  const text = `${challenge.from.name} challenges you: ${describe(scene.catalog.calendar, challenge)}.`;
  await notify(tx, [noticeOf(challenge, 'to_id', text)]);
  return challenge;
}
