import type { NotificationKind } from '@sports-complex/contract';
import type { Notice } from '../notifications';
import { type Entry, membersOf } from './records';

type Message = { kind: NotificationKind; text: string; urgent?: boolean; named_user_ids?: string[] };

export function noticeTo(userId: string, eventId: string, message: Message): Notice {
  return { user_id: userId, link: { type: 'event', id: eventId }, ...message };
}

/** One notice for each member of the registration, but none for whoever caused it. */
export function noticesToMembers(entry: Entry, message: Message, causedBy?: string): Notice[] {
  return membersOf(entry)
    .filter((userId) => userId !== causedBy)
    .map((userId) => noticeTo(userId, entry.event_id, message));
}

/** The partner's answer, for the player who invited them. */
export function answerNotice(entry: Entry, answer: 'accepted' | 'declined'): Notice {
  const next = answer === 'declined' && entry.format === 'pair' ? ' Pick another partner.' : '';
  return noticeTo(entry.user_id, entry.event_id, {
    kind: 'event_invite',
    text: `${entry.partner?.name} ${answer} your invite to ${entry.title}.${next}`,
    named_user_ids: entry.partner_id ? [entry.partner_id] : [],
  });
}

/** A sentence to append, for a registration as it was before its refund. */
export function refundNote(entry: Entry): string {
  return entry.payment_status === 'paid' ? ' The fee was refunded as credit.' : '';
}
