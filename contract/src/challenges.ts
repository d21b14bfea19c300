import { z } from 'zod';
import { byId, cents, id, instant, pageOf, pageQuery, text } from './fields';
import { defineRoutes } from './route';
import { sport } from './sports';
import { player } from './users';

export const CHALLENGE_EXPIRY_HOURS = 72;
export const MAX_CHALLENGE_MESSAGE = 280;

export const challengeStatus = z.enum(['sent', 'accepted', 'declined', 'expired']);
export type ChallengeStatus = z.output<typeof challengeStatus>;

export const challenge = z.object({
  id,
  from_id: id,
  to_id: id,
  from: player,
  to: player,
  sport,
  /** Once it is accepted, the start and court follow its booking. */
  proposed_start: instant,
  /** Null for any free court of the sport. */
  court_id: id.nullable(),
  court_name: z.string().nullable(),
  message: z.string(),
  status: challengeStatus,
  /** It expired because the challenger took it back. */
  withdrawn: z.boolean(),
  /** It expired because its booking was cancelled, or one of the two was suspended or is leaving. */
  called_off: z.boolean(),
  expires_at: instant,
  booking_id: id.nullable(),
  created_at: instant,
});
export type Challenge = z.output<typeof challenge>;

export const newChallenge = z.object({
  to_id: id,
  sport,
  proposed_start: instant,
  court_id: id.nullish(),
  /** The price that the challenger was shown; by default, today's. The game is never booked for more. */
  max_price_cents: cents.nullish(),
  message: text('The message', MAX_CHALLENGE_MESSAGE).default(''),
});
export type NewChallenge = z.output<typeof newChallenge>;

const oneChallenge = { params: byId, reply: challenge };

export const challengeRoutes = defineRoutes({
  send: {
    method: 'POST',
    path: '/challenges',
    summary: 'Challenge a player to a ranked match; no slot is held',
    social: true,
    body: newChallenge,
    reply: challenge,
  },
  open: {
    method: 'GET',
    path: '/challenges',
    summary: 'Your challenges that wait for an answer, their game or its result',
    query: pageQuery,
    reply: pageOf(challenge),
  },
  read: { method: 'GET', path: '/challenges/:id', summary: 'One challenge', ...oneChallenge },
  accept: {
    method: 'POST',
    path: '/challenges/:id/accept',
    summary: 'Accept, which books the slot for the challenger to pay at the desk',
    social: true,
    ...oneChallenge,
  },
  decline: {
    method: 'POST',
    path: '/challenges/:id/decline',
    summary: 'Decline a challenge',
    ...oneChallenge,
  },
  withdraw: {
    method: 'POST',
    path: '/challenges/:id/withdraw',
    summary: 'Take back your challenge',
    ...oneChallenge,
  },
});
