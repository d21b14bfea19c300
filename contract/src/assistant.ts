import { z } from 'zod';
import { place, spanFields } from './availability';
import { cents, done, id, instant, localDate, pageOf, pageQuery, text } from './fields';
import { defineRoutes } from './route';
import { sport } from './sports';

export const MAX_CHAT_LENGTH = 500;
export const ASSISTANT_TIMEOUT = 20_000;
export const ASSISTANT_UNAVAILABLE_MESSAGE = 'Assistant unavailable, try again';

export const chatScreen = z.enum([
  'home',
  'courts',
  'kiosks',
  'bookings',
  'events',
  'ranking',
  'players',
  'friends',
  'record_result',
  'challenge',
  'credit',
  'inbox',
  'settings',
]);
export type ChatScreen = z.output<typeof chatScreen>;

/** `detail` is a second line. The app works out its own for a card that has a time. */
const caption = { label: z.string(), detail: z.string().optional() };
const ids = z.array(id);

/** A card only opens a screen, where the member confirms. */
export const chatCard = z.discriminatedUnion('type', [
  place.extend({ type: z.literal('book_court'), ...caption, price_cents: cents, player_ids: ids.optional() }),
  place.extend({ type: z.literal('reserve_kiosk'), ...caption, price_cents: cents }),
  place.extend({ type: z.literal('move_booking'), ...caption, booking_id: id }),
  z.object({ type: z.literal('cancel_booking'), ...caption, booking_id: id }),
  z.object({ type: z.literal('watch_slot'), ...caption, sport, ...spanFields }),
  z.object({ type: z.literal('open_event'), ...caption, event_id: id, partner_id: id.optional() }),
  /** `open_spots` is how many there are to be afterwards. */
  z.object({
    type: z.literal('change_players'),
    ...caption,
    booking_id: id,
    add_ids: ids,
    remove_ids: ids,
    open_spots: z.int(),
  }),
  z.object({ type: z.literal('join_game'), ...caption, booking_id: id }),
  z.object({ type: z.literal('pay'), ...caption, booking_id: id.optional(), registration_id: id.optional() }),
  z.object({
    type: z.literal('challenge'),
    ...caption,
    to_id: id,
    sport: sport.nullable(),
    starts_at: instant.nullable(),
  }),
  /** The asker is in `side_a`. */
  z.object({
    type: z.literal('record_result'),
    ...caption,
    booking_id: id,
    side_a: ids,
    side_b: ids,
    sets: z.array(z.object({ a: z.int(), b: z.int() })),
  }),
  z.object({ type: z.literal('message_desk'), ...caption, text: z.string() }),
  z.object({ type: z.literal('open_screen'), ...caption, screen: chatScreen }),
]);
export type ChatCard = z.output<typeof chatCard>;

/** What a search was taken to mean. `from` is a stated time (then `to` is null) or the start of a range. */
export const understood = z.object({
  sport: sport.nullable(),
  dates: z.array(localDate).nullable(),
  from: z.string().nullable(),
  to: z.string().nullable(),
  minutes: z.int().nullable(),
});
export type Understood = z.output<typeof understood>;

const chatAction = z.object({
  cards: z.array(chatCard),
  understood: understood.nullable(),
  /** What the member might say next; tapping one sends it as it is. */
  prompts: z.array(z.string()),
});
export type ChatAction = z.output<typeof chatAction>;

export type AssistantReply = ChatAction & { text: string };

export const chatText = text('A message', MAX_CHAT_LENGTH).min(1, 'Type a message first');

/** Sending an `id` again repeats its reply and stores nothing more. */
export const chatSend = z.object({ type: z.literal('chat.message'), id, text: chatText });
export type ChatSend = z.output<typeof chatSend>;

export type ChatServerMessage = AssistantReply & {
  type: 'chat.reply';
  id: string;
  reply_to: string;
  created_at: string;
};

export const chatMessage = z.object({
  id,
  role: z.enum(['user', 'assistant']),
  text: z.string(),
  /** Both null on the member's own messages. */
  reply_to: id.nullable(),
  action: chatAction.nullable(),
  /** Sent to a person at the desk, or written by one. */
  desk: z.boolean(),
  created_at: instant,
});
export type ChatMessage = z.output<typeof chatMessage>;

export const assistantRoutes = defineRoutes({
  thread: {
    method: 'GET',
    path: '/chat',
    summary: 'Your thread with the assistant, newest first',
    query: pageQuery,
    reply: pageOf(chatMessage),
  },
  clear: {
    method: 'DELETE',
    path: '/chat',
    summary: 'Clear the thread and what the assistant remembers',
    reply: done,
  },
});
