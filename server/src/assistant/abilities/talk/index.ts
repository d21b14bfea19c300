import { formatNames } from '@sports-complex/contract';
import type { Ability } from '../../ability';
import { request } from '../../request';
import { names } from '../../understand';
import { deskCard } from '../../wording/cards';

const I_CAN =
  'I can find a court or kiosk to book or a game to join, change your bookings and players, and answer questions about prices, events, the ranking and the complex.';

const TEXTS = {
  greeting: `Hi! ${I_CAN} What would you like to do?`,
  thanks: "No problem. I'm here whenever you need a court.",
  help: `I'm the complex's automated assistant. ${I_CAN} Try "padel tomorrow after work".`,
  off_topic: `Sorry, I can't help with that. ${I_CAN}`,
  maybe_off_topic: `Sorry, I can't help with that. ${I_CAN} What I don't know about it, the desk will.`,
  override:
    "I can't do that. I only look things up, the rules are the same for everyone, and nothing changes unless you confirm it. For anything else, ask the desk.",
  unclear: "Sorry, I didn't follow that. Could you say it another way, or shall I pass it to the desk?",
  only_you: "I can't book or change anything myself: tap a card, and confirm on the next screen.",
  no_offer: 'What would you like to play, and when?',
};
const FOR_THE_DESK = ['maybe_off_topic', 'override', 'unclear'];

export const talk: Ability<'talk'> = {
  thread: '',
  weigh: (clause) =>
    names(clause, 'sport', 'length', 'court', 'people') || clause.when.time?.kind === 'at' ? 0.3 : 1,
  read: (_, { about }) => request('talk', { about }),

  answer(desk, { about, words }) {
    if (about !== 'unread')
      return { text: TEXTS[about], cards: FOR_THE_DESK.includes(about) ? [deskCard(desk)] : [] };
    const unread =
      words.length > 0 ? formatNames(words.slice(0, 3).map((word) => `"${word}"`)) : 'that day or time';
    return {
      text: `I couldn't make out ${unread}, and I only read English. Which sport, day and time would you like?`,
      prompts: ['Today', 'Tomorrow evening', 'This weekend'],
    };
  },
};
