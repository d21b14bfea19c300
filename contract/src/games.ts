import { z } from 'zod';
import { place } from './availability';
import { booking } from './bookings';
import { byId, cents, id, localDate, pageOf, pageQuery } from './fields';
import { defineRoutes } from './route';
import { sport } from './sports';
import { player } from './users';

export * from './players';

/** All that a link shows to someone who isn't signed in. */
export const gamePreview = place.extend({ id, resource_name: z.string(), sport });
export type GamePreview = z.output<typeof gamePreview>;

/** A game as a member outside it sees it. `id` is the booking's. */
export const openGame = gamePreview.extend({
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
  preview: {
    method: 'GET',
    path: '/public/games/:id',
    summary: "The court and time behind a game's link, with no names",
    access: 'public',
    params: byId,
    query: z.object({ code: inviteCode }),
    reply: gamePreview,
  },
  join: {
    method: 'POST',
    path: '/bookings/:id/join',
    summary: "Take an open spot, or join with the game's link",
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
    reply: pageOf(player),
  },
});
