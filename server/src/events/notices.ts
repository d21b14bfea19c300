import { type Calendar, formatInstant, formatMoney } from '@sports-complex/contract';
import type { Notice } from '../notifications';
import { type Refund, refundNote } from '../payments';
import { type Entry, inviteeOf, membersOf } from './records';

export type Message = Pick<Notice, 'kind' | 'text' | 'urgent' | 'named_user_ids'> &
  Partial<Pick<Notice, 'link'>>;

export function noticeTo(userId: string, eventId: string, { link, ...message }: Message): Notice {
  return { user_id: userId, link: link ?? { type: 'event', id: eventId }, ...message };
}

/** One notice for each member of the registration, but none for whoever caused it. */
export function noticesToMembers(entry: Entry, message: Message, causedBy?: string | null): Notice[] {
  return membersOf(entry)
    .filter((userId) => userId !== causedBy)
    .map((userId) => noticeTo(userId, entry.event_id, message));
}

export function noticesToInvitee(entry: Entry, message: Message): Notice[] {
  const inviteeId = inviteeOf(entry);
  return inviteeId ? [noticeTo(inviteeId, entry.event_id, message)] : [];
}

type Money = { currency: string; refunds: Refund[]; keepsFee?: boolean };

/** As `noticesToMembers`, but also for anyone else who was refunded, and with what became of each one's money. */
export function noticesWithMoney(
  entry: Entry,
  messageTo: (userId: string) => Message,
  { currency, refunds, keepsFee }: Money,
  causedBy?: string | null,
): Notice[] {
  function moneyNote(userId: string): string {
    const kept = keepsFee && entry.payers.find(({ payer_id }) => payer_id === userId);
    if (!kept) return refundNote(refunds, entry.id, userId, currency);
    return ` It was too late to refund the ${formatMoney(kept.paid_cents, currency)} that you paid.`;
  }
  const refunded = refunds.flatMap(({ bill_id, payer_id }) => (bill_id === entry.id && payer_id) || []);
  return [...new Set([...membersOf(entry), ...refunded])]
    .filter((userId) => userId !== causedBy)
    .map((userId) => {
      const message = messageTo(userId);
      return noticeTo(userId, entry.event_id, { ...message, text: message.text + moneyNote(userId) });
    });
}

/** For the player who sent an invite. `news` follows the invitee's name. */
export function noticeToInviter(entry: Entry, news: string, { needsAnother = false } = {}): Notice {
  const next = needsAnother && entry.format === 'pair' ? ' Pick another partner.' : '';
  return noticeTo(entry.user_id, entry.event_id, {
    kind: 'event_invite',
    text: `${entry.partner?.name} ${news}.${next}`,
    named_user_ids: entry.partner_id ? [entry.partner_id] : [],
    urgent: next !== '',
  });
}

/** A sentence to append for half a pair, whose place runs out. */
export function holdNote(calendar: Calendar, { hold_expires_at, partner_id }: Entry): string {
  if (!hold_expires_at) return '';
  const deadline = formatInstant(calendar, hold_expires_at);
  return partner_id
    ? ` The place is yours if your partner accepts by ${deadline}.`
    : ` Pick a partner: the place is yours if they accept by ${deadline}.`;
}
