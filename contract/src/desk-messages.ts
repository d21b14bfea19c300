import { z } from 'zod';
import { MAX_FACT_LENGTH } from './facts';
import { byId, id, instant, pageOf, pageQuery, text } from './fields';
import { defineRoutes } from './route';

/** A reply can become a fact, so it is no longer than one. */
export const deskText = z.object({ text: text('A message', MAX_FACT_LENGTH).min(1, 'Type a message first') });

export const deskMessageStatus = z.enum(['waiting', 'done']);
export type DeskMessageStatus = z.output<typeof deskMessageStatus>;

const sentMessage = z.object({ id, text: z.string(), created_at: instant });
export type SentMessage = z.output<typeof sentMessage>;

export const deskMessage = sentMessage.extend({
  /** Both null for a question that release 1.0 kept without a name. It can become a fact, but get no reply. */
  user_id: id.nullable(),
  name: z.string().nullable(),
  photo_url: z.string().nullable(),
  times_asked: z.int(),
  status: deskMessageStatus,
  reply: z.string().nullable(),
  fact_id: id.nullable(),
});
export type DeskMessage = z.output<typeof deskMessage>;

export const deskMessageRoutes = defineRoutes({
  send: {
    method: 'POST',
    path: '/desk-messages',
    summary: 'Send the desk a message, with your name',
    body: deskText,
    reply: sentMessage,
  },
  list: {
    method: 'GET',
    path: '/admin/desk-messages',
    summary: "Members' messages, newest first",
    access: 'staff',
    query: pageQuery.extend({ status: deskMessageStatus.optional() }),
    reply: pageOf(deskMessage),
  },
  waiting: {
    method: 'GET',
    path: '/admin/desk-messages/waiting',
    summary: 'How many messages are waiting',
    access: 'staff',
    reply: z.object({ count: z.int() }),
  },
  reply: {
    method: 'POST',
    path: '/admin/desk-messages/:id/reply',
    summary: "Reply, once, in the member's thread and inbox",
    access: 'staff',
    params: byId,
    body: deskText,
    reply: deskMessage,
  },
  close: {
    method: 'POST',
    path: '/admin/desk-messages/:id/close',
    summary: 'Mark a message as done with no reply; one can still be sent',
    access: 'staff',
    params: byId,
    reply: deskMessage,
  },
});
