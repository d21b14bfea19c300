import { z } from 'zod';
import { place } from './availability';
import { done, id, instant, pageOf, pageQuery } from './fields';
import { defineRoutes } from './route';

export const NOTIFICATION_KINDS = [
  'slot_freed',
  'booking_made',
  'booking_reminder',
  'booking_cancelled',
  'game_players',
  'event_new',
  'event_changed',
  'event_cancelled',
  'event_reminder',
  'event_invite',
  'waitlist_promoted',
  'challenge',
  'result',
  'account',
  'desk_reply',
] as const;
export const notificationKind = z.enum(NOTIFICATION_KINDS);
export type NotificationKind = z.output<typeof notificationKind>;

/** The thing that a notice opens. */
export const notificationLink = z.discriminatedUnion('type', [
  place.extend({ type: z.literal('slot') }),
  z.object({ type: z.enum(['booking', 'event', 'challenge', 'match']), id }),
  z.object({
    type: z.enum([
      'bookings',
      'ranking',
      'credit',
      'settings',
      'events',
      'assistant',
      'deletions',
      'members',
    ]),
  }),
]);
export type NotificationLink = z.output<typeof notificationLink>;

export const notification = z.object({
  id,
  kind: notificationKind,
  text: z.string(),
  link: notificationLink,
  read: z.boolean(),
  created_at: instant,
});
export type Notification = z.output<typeof notification>;

export const notificationRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/notifications',
    summary: 'Your inbox, newest first',
    query: pageQuery,
    reply: pageOf(notification),
  },
  unread: {
    method: 'GET',
    path: '/notifications/unread',
    summary: 'How many notices you have not read',
    reply: z.object({ count: z.int() }),
  },
  markRead: {
    method: 'POST',
    path: '/notifications/read',
    summary: 'Mark one notice as read, or all of them',
    body: z.object({ id: id.optional() }),
    reply: done,
  },
});
