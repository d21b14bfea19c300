import { z } from 'zod';
import { byId, done, id, instant, line, localDate, pageOf, pageQuery, text } from './fields';
import { defineRoutes } from './route';
import { sport } from './sports';
import { listedPlayer, player } from './users';

/** The length that a new season is given, unless staff choose another. */
export const SEASON_DAYS = 365;

export const season = z.object({
  id,
  name: z.string(),
  starts_on: localDate,
  ends_on: localDate,
  active: z.boolean(),
});
export type Season = z.output<typeof season>;

export const SEASON_ORDER_MESSAGE = "A season can't end before it starts";

const seasonFields = z.object({
  name: line("The season's name", 60),
  starts_on: localDate,
  ends_on: localDate,
});

export const seasonDetails = seasonFields.refine(({ starts_on, ends_on }) => starts_on <= ends_on, {
  path: ['ends_on'],
  error: SEASON_ORDER_MESSAGE,
});
export type SeasonDetails = z.output<typeof seasonDetails>;

const tally = z.object({ position: z.int(), points: z.int(), wins: z.int(), losses: z.int() });

export const rankingRow = tally.extend({ user_id: id, name: z.string(), photo_url: z.string().nullable() });
export type RankingRow = z.output<typeof rankingRow>;

export const rankingScope = z.enum(['all', 'friends']);
export type RankingScope = z.output<typeof rankingScope>;

export const rankingQuery = pageQuery.extend({
  /** If not given, the sport that you play most, or else the one that most members play. */
  sport: sport.optional(),
  scope: rankingScope.default('all'),
  /** If not given, the active season. */
  season_id: id.optional(),
});
export type RankingQuery = z.output<typeof rankingQuery>;

export const rankingPage = pageOf(rankingRow).extend({
  sport,
  season: season.nullable(),
  /** Your own row, on whichever page it is. */
  me: rankingRow.nullable(),
  /** Among friends: those with no result in this sport and season. */
  unranked: z.array(player),
});
export type RankingPage = z.output<typeof rankingPage>;

export const sportStanding = tally.extend({ sport });
export type SportStanding = z.output<typeof sportStanding>;

/** A player's total just after a match counted or was voided. */
export const pointsTotal = z.object({ at: instant, points: z.int(), delta: z.int() });
export type PointsTotal = z.output<typeof pointsTotal>;

export const playerProfile = player.extend({
  is_friend: z.boolean(),
  /** They can be challenged, or added to a game. */
  can_play: z.boolean(),
  season: season.nullable(),
  /** In that season, the most played sport first. */
  standings: z.array(sportStanding.extend({ history: z.array(pointsTotal) })),
});
export type PlayerProfile = z.output<typeof playerProfile>;

export const rankingRoutes = defineRoutes({
  table: {
    method: 'GET',
    path: '/ranking',
    summary: "A sport's ranking; among friends, each keeps their overall position",
    query: rankingQuery,
    reply: rankingPage,
  },
  players: {
    method: 'GET',
    path: '/players',
    summary: 'Find members by the starts of their names, friends first; staff also by phone or e-mail',
    query: pageQuery.extend({ q: text('The search', 80).default('') }),
    reply: pageOf(listedPlayer),
  },
  profile: {
    method: 'GET',
    path: '/players/:id',
    summary: "A player's standings and points history, by default in the active season",
    params: byId,
    query: z.object({ season_id: id.optional() }),
    reply: playerProfile,
  },
  friends: {
    method: 'GET',
    path: '/friends',
    summary: 'Your friends, by name',
    query: pageQuery,
    reply: pageOf(listedPlayer),
  },
  addFriend: { method: 'PUT', path: '/friends/:id', summary: 'Add a friend', params: byId, reply: done },
  removeFriend: {
    method: 'DELETE',
    path: '/friends/:id',
    summary: 'Remove a friend',
    params: byId,
    reply: done,
  },
  seasons: { method: 'GET', path: '/seasons', summary: 'The seasons, newest first', reply: pageOf(season) },
  openSeason: {
    method: 'POST',
    path: '/admin/seasons',
    summary: 'End the active season and open the next, in which everyone starts from zero',
    access: 'staff',
    body: seasonDetails,
    reply: season,
  },
  editSeason: {
    method: 'PUT',
    path: '/admin/seasons/:id',
    summary: "Change a season's name or dates",
    access: 'staff',
    params: byId,
    body: seasonFields.partial(),
    reply: season,
  },
});
