import { z } from 'zod';
import { byId, id, instant, pageOf, pageQuery, text } from './fields';
import { MAX_SETS, MAX_SET_SCORE, MAX_SIDE_PLAYERS } from './match-rules';
import { awards, side } from './points';
import { defineRoutes } from './route';
import { sport } from './sports';
import { player } from './users';

const SCORE_MESSAGE = `A score is a whole number from 0 to ${MAX_SET_SCORE}`;
const games = z.int(SCORE_MESSAGE).min(0, SCORE_MESSAGE).max(MAX_SET_SCORE, SCORE_MESSAGE);

export const setScore = z.object({ a: games, b: games });
export type SetScore = z.output<typeof setScore>;

export const matchSets = z
  .array(setScore)
  .min(1, 'Give the score of at least one set')
  .max(MAX_SETS, `A match has at most ${MAX_SETS} sets`);

export const matchSide = z
  .array(id)
  .min(1, 'Each side needs a player')
  .max(MAX_SIDE_PLAYERS, `A side has at most ${MAX_SIDE_PLAYERS} players`);

export const matchStatus = z.enum(['pending', 'confirmed', 'disputed', 'voided']);
export type MatchStatus = z.output<typeof matchStatus>;

export const MAX_DISPUTE_REASON = 280;

/** A member who didn't play gets the day without the hour, and of its players only the one being looked at. */
export const match = z.object({
  id,
  booking_id: id.nullable(),
  challenge_id: id.nullable(),
  sport,
  side_a: z.array(id),
  side_b: z.array(id),
  /** The names and photos of both sides. */
  players: z.array(player),
  sets: z.array(setScore),
  winner: side,
  status: matchStatus,
  /** It was voided because its recorder took it back. */
  withdrawn: z.boolean(),
  dispute_reason: z.string(),
  /** The reader can confirm or void it as staff. */
  may_rule: z.boolean(),
  photo_url: z.string().nullable(),
  recorded_by: id.nullable(),
  played_at: instant,
  /** When silence confirms it, if it is still pending. */
  confirms_at: instant,
  /** The season in which it was played. Set on confirming, and kept if the match is later voided. */
  season_id: id.nullable(),
  awards: awards.nullable(),
  created_at: instant,
});
export type Match = z.output<typeof match>;

export const newMatch = z.object({
  booking_id: id.nullish(),
  challenge_id: id.nullish(),
  sport,
  side_a: matchSide,
  side_b: matchSide,
  sets: matchSets,
  photo_url: text('The photo', 300).nullish(),
});
export type NewMatch = z.output<typeof newMatch>;

export const disputeFields = z.object({ reason: text('The reason', MAX_DISPUTE_REASON).nullish() });

const oneMatch = { params: byId, reply: match };

export const matchRoutes = defineRoutes({
  record: {
    method: 'POST',
    path: '/matches',
    summary: 'Record the result of a booking or an accepted challenge',
    social: true,
    body: newMatch,
    reply: match,
  },
  unsettled: {
    method: 'GET',
    path: '/matches',
    summary: 'Your pending and disputed results, newest first',
    query: pageQuery,
    reply: pageOf(match),
  },
  ofPlayer: {
    method: 'GET',
    path: '/players/:id/matches',
    summary: "A player's confirmed matches, newest first",
    params: byId,
    query: pageQuery.extend({ season_id: id.optional() }),
    reply: pageOf(match),
  },
  read: { method: 'GET', path: '/matches/:id', summary: 'One match', ...oneMatch },
  confirm: {
    method: 'POST',
    path: '/matches/:id/confirm',
    summary: "Confirm the other side's result",
    ...oneMatch,
  },
  dispute: {
    method: 'POST',
    path: '/matches/:id/dispute',
    summary: "Send the other side's result to staff",
    body: disputeFields,
    ...oneMatch,
  },
  withdraw: {
    method: 'POST',
    path: '/matches/:id/withdraw',
    summary: 'Take back a pending result that you recorded',
    ...oneMatch,
  },
  removePhoto: {
    method: 'DELETE',
    path: '/matches/:id/photo',
    summary: "Remove a match's photo, as its owner or staff",
    ...oneMatch,
  },
  disputes: {
    method: 'GET',
    path: '/admin/disputes',
    summary: 'Disputed matches, oldest first',
    access: 'staff',
    query: pageQuery,
    reply: pageOf(match),
  },
  uphold: {
    method: 'POST',
    path: '/admin/matches/:id/confirm',
    summary: 'Confirm a pending or disputed match',
    access: 'staff',
    ...oneMatch,
  },
  void: {
    method: 'POST',
    path: '/admin/matches/:id/void',
    summary: 'Void a match, taking back any points',
    access: 'staff',
    ...oneMatch,
  },
});
