import { z } from 'zod';
import { place } from './availability';
import { booking } from './bookings';
import { byId, cents, id, localDate, pageOf, pageQuery } from './fields';
import { MAX_GAME_SIZE } from './players';
import { defineRoutes } from './route';
import { sport } from './sports';
import { player } from './users';

/** A game as a member outside it sees it. `id` is the booking's. */
export const openGame = place.extend({
  id,
  resource_name: z.string(),
  sport,
  players: z.array(player),
  /** People in it who have no account. */
  guest_count: z.int(),
  open_spots: z.int(),
  open_note: z.string(),
  /** What joining makes the reader's share. */
  share_cents: cents,
});
export type OpenGame = z.output<typeof openGame>;

export const gameToJoin = openGame.extend({
  /** Why the reader can't join, or null. */
  refusal: z.string().nullable(),
});
export type GameToJoin = z.output<typeof gameToJoin>;

const openGamesQuery = pageQuery.extend({ date: localDate.optional(), sport: sport.optional() });
export type OpenGamesQuery = z.output<typeof openGamesQuery>;

/** "a,b", as an address carries it. */
export const idList = z
  .string()
  .transform((ids) => ids.split(','))
  .pipe(z.array(id).max(MAX_GAME_SIZE));

const inviteCode = z.string().trim().max(100);

export const gameRoutes = defineRoutes({
  open: {
    method: 'GET',
    path: '/open-games',
    summary: 'Games that need players, soonest first',
    query: openGamesQuery,
    reply: pageOf(openGame),
  },
  read: {
    method: 'GET',
    path: '/games/:id',
    summary: 'A game that has an open spot, or whose link you hold',
    params: byId,
    query: z.object({ code: inviteCode.optional() }),
    reply: gameToJoin,
  },
  join: {
    method: 'POST',
    path: '/bookings/:id/join',
    summary: "Take an open spot, or join with the game's link",
    social: true,
    params: byId,
    body: z.object({ invite_code: inviteCode.nullish() }),
    reply: booking,
  },
  addPlayer: {
    method: 'POST',
    path: '/bookings/:id/players',
    summary: 'Add a member to your game',
    params: byId,
    body: z.object({ user_id: id }),
    reply: booking,
  },
  removePlayer: {
    method: 'DELETE',
    path: '/bookings/:id/players/:user_id',
    summary: 'Remove a player from your game, or leave a game',
    params: byId.extend({ user_id: id }),
    reply: booking,
  },
  partners: {
    method: 'GET',
    path: '/partners',
    summary: 'The members you have lately played with, then your friends',
    /** Members to list first, if they can be added to a game. */
    query: z.object({ also: idList.optional() }),
    reply: pageOf(player),
  },
});
