import { MAX_CHAT_LENGTH } from '@sports-complex/contract';
import type { Ability } from '../../ability';
import { quoted, writtenOn } from '../../answer/facts';
import { request } from '../../request';
import { deskCard } from '../../wording/cards';
import { sentences } from '../../wording/phrases';

const TEXTS = {
  late: 'Send this to the front desk, so that they know.',
  person: 'Send the front desk a message, and their reply will appear here.',
  standing: 'The desk sets up weekly bookings. Send them this, and their reply will appear here.',
  lesson: 'The desk arranges that. Send them this, and their reply will appear here.',
  other: "That's one for the front desk. Send them this, and their reply will appear here.",
};

export const needsStaff: Ability<'needs_staff'> = {
  purpose: 'Offer a message to the desk, for whatever needs a person.',
  thread: 'staff',
  // A statement straight after the card goes on with the message.
  weigh: ({ words }, { memory }) =>
    memory.turns[0]?.thread === 'staff' && ['it', 'its'].includes(words[0]!) ? 10 : 1,

  read({ fact }, { about, message, memory }) {
    const [last] = memory.turns;
    // "Can you ask them?" means nothing to the desk without what came before it.
    const earlier =
      last?.request.intent === 'needs_staff' ? last.request.text : about === 'person' && last?.message;
    const text =
      earlier && earlier !== message && earlier.length + message.length < MAX_CHAT_LENGTH
        ? `${earlier}\n${message}`
        : message;
    return request('needs_staff', { about, text, fact_ids: fact.verdict === 'sure' ? fact.ids : [] });
  },

  answer(desk, { about, text, fact_ids }) {
    const { phone } = desk.catalog;
    const calling = about === 'person' && (phone ? `Or call ${phone}.` : writtenOn(desk, 'contact')?.text);
    const written = quoted(desk, fact_ids);
    return {
      text: sentences(written, TEXTS[about], calling !== written && calling),
      cards: [deskCard({ message: text })],
    };
  },
};
