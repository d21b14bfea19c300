import { z } from 'zod';
import type { ChatServerMessage } from './assistant';
import type { Place, SlotStatus } from './availability';
import type { Notification } from './notifications';
import { API_PREFIX } from './route';

export const SOCKET_PATH = `${API_PREFIX}/ws`;

/** The close code for a token that is missing, wrong or revoked. */
export const SOCKET_UNAUTHORIZED = 4401;

export const socketAuth = z.object({ type: z.literal('auth'), token: z.string().max(200) });

/** Answered by `pong`, so that a client can tell a quiet socket from a dead one. */
export const socketPing = z.object({ type: z.literal('ping') });

/** What a `changed` message can outdate. Each of the app's query keys starts with its topic. */
export type Topic =
  | 'complex'
  | 'availability'
  | 'bookings'
  | 'watches'
  | 'desk'
  | 'me'
  | 'members'
  | 'notifications'
  | 'ranking'
  | 'matches'
  | 'challenges'
  | 'friends'
  | 'events'
  | 'chat'
  | 'facts'
  | 'money'
  | 'open_games'
  | 'desk_messages'
  | 'upkeep';

export type SlotChanged = Place & { type: 'slot.changed'; status: SlotStatus; revision: number };

export type ServerMessage =
  | { type: 'ready' }
  | { type: 'pong'; now: string }
  | { type: 'error'; code: string; message: string; reply_to?: string }
  | { type: 'changed'; topics: Topic[] }
  | { type: 'notification'; notification: Notification; muted: boolean }
  | SlotChanged
  | ChatServerMessage;
