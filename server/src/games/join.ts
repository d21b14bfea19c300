import { type GameToJoin, partIn, roomIn, toInstant } from '@sports-complex/contract';
import {
  type Scene,
  type StoredBooking,
  checkFreeToPlay,
  describe,
  loadBooking,
  noticesOf,
  readScene,
  sceneIn,
  seatPlayers,
  tryOut,
  updateBooking,
} from '../bookings';
import { conflict, missing, refused } from '../core/errors';
import type { Actor, Services } from '../core/services';
import { checkMayTakePart } from '../core/sessions';
import type { Write } from '../core/write';
import { notify } from '../notifications';
import { type Game, asOpenGame, isGame } from './open-games';

type Approach = { id: string; code?: string | null };

/** A game is seen by its players, by whoever holds its link, and by all while it is listed as open. */
async function findGame({ db, now }: Scene, actor: Actor, { id, code }: Approach): Promise<Game> {
  const game = await loadBooking(db, id, now);
  if (!isGame(game)) throw missing('booking');
  if (code === game.invite_code || partIn(game, actor.id)) return game;
  const isAhead = game.status === 'confirmed' && game.starts_at > toInstant(now);
  if (isAhead && game.open_spots > 0) return game;
  // It was listed a moment ago, so saying why it has gone gives nothing away.
  if (isAhead && !code && game.seated.some(({ entry }) => entry === 'open_spot'))
    throw conflict('spot_taken', 'The last spot in this game has just been taken.');
  throw missing('booking');
}

async function checkJoinable(scene: Scene, actor: Actor, game: Game): Promise<void> {
  if (partIn(game, actor.id)) throw refused('already_playing', 'You are already in this game.');
  checkMayTakePart(actor);
  if (game.status === 'cancelled') throw refused('cancelled', 'This game is cancelled.');
  if (game.starts_at <= toInstant(scene.now))
    throw refused('started', "This game has started, so it can't be joined.");
  if (game.status === 'held')
    throw refused('held', "This game isn't confirmed yet. Try again in a few minutes.");
  await checkFreeToPlay(scene, game, [actor.id], actor.id);
  if (game.open_spots === 0 && roomIn(game) <= 0) throw conflict('spot_taken', 'This game is full.');
}

/** The message with which joining would be refused, or null. Nothing is written. */
export function whyNotJoinable(services: Services, actor: Actor, approach: Approach): Promise<string | null> {
  return tryOut(services, async (scene) =>
    checkJoinable(scene, actor, await findGame(scene, actor, approach)),
  );
}

export async function readGameToJoin(
  services: Services,
  actor: Actor,
  approach: Approach,
): Promise<GameToJoin> {
  const game = await findGame(await readScene(services), actor, approach);
  return {
    ...asOpenGame(game),
    refusal: await tryOut(services, (scene) => checkJoinable(scene, actor, game)),
  };
}

/** First come, first served: the write lock decides between two who want the last spot. */
export async function joinGame(tx: Write, actor: Actor, approach: Approach): Promise<StoredBooking> {
  const scene = await sceneIn(tx);
  const game = await findGame(scene, actor, approach);
  if (partIn(game, actor.id)) return game;
  await checkJoinable(scene, actor, game);

  const entry = game.open_spots > 0 ? 'open_spot' : 'link';
  await seatPlayers(tx, [{ booking_id: game.id, starts_at: game.starts_at, user_id: actor.id, entry }]);
  const joined = await updateBooking(tx, game, { open_spots: Math.max(0, game.open_spots - 1) });
  const name = joined.players.find(({ id }) => id === actor.id)?.name;
  const text = `${name} joined your game: ${describe(scene.catalog, game)}.`;
  await notify(
    tx,
    noticesOf(scene.catalog, joined, {
      by: actor.id,
      kind: 'game_players',
      text,
      named_user_ids: [actor.id],
    }),
  );
  return joined;
}
