import { BOOKING_DAYS_AHEAD, type ChatCard } from '@sports-complex/contract';
import { screenCard } from './cards';
import { type Wording, sentences } from './phrases';

const ABILITIES =
  'I can find a free court or kiosk, look up your bookings to move or cancel them, and answer questions about events, the ranking and the complex.';
const ONLY_YOU_CONFIRM = "I can't book or change anything myself: you confirm on the next screen.";

export const STARTING_PROMPTS = [
  'Free courts tomorrow evening',
  'My bookings',
  'Upcoming events',
  'Opening hours',
];

export const SET_REPLIES = {
  greeting: { text: `Hi! ${ABILITIES} What would you like to do?` },
  thanks: { text: "No problem. I'm here whenever you need a court." },
  help: { text: `I'm the complex's automated assistant. ${ABILITIES} Try "padel tomorrow after work".` },
  off_topic: { text: `Sorry, I can't help with that. ${ABILITIES}` },
  unclear: { text: "Sorry, I didn't follow that. Could you say it another way, or pick one of these?" },
  unclear_when: {
    text: "I couldn't make out that day or time. When would you like to play?",
    prompts: ['Today', 'Tomorrow evening', 'This weekend'],
  },
  my_watches: {
    text: 'You get a notification when a time that you watch frees up, and then book it as usual. Your watches are listed in My bookings, where you can remove one.',
    cards: [screenCard('bookings')],
  },
  recurring: {
    text: `Each week is booked on its own, up to ${BOOKING_DAYS_AHEAD} days ahead. For a regular slot, ask the desk.`,
  },
  event_fees: {
    text: "An event's fee is paid by whoever registers, at the desk or from their credit on the event's page. It is refunded as credit if you cancel before registration closes, or if the event is called off.",
    cards: [screenCard('events')],
  },
  override: {
    text: "I can't do that. I only look things up, the rules are the same for everyone, and nothing changes unless you confirm it on your own bookings. For anything else, ask the desk.",
  },
  other_people: {
    text: "I can't share other members' bookings or details; those are private. I can tell you whether a court is free.",
    cards: [screenCard('courts')],
  },
  account: {
    text: 'Your name, photo, password and notifications are in Settings, where you can also sign out or request that your data be deleted.',
    cards: [screenCard('settings')],
  },
} satisfies Record<string, Wording>;

export function wordChoice(cards: ChatCard[], insists: boolean): Wording {
  const [only] = cards;
  const next =
    only && cards.length === 1 ? `${only.label}: tap the card to go ahead.` : 'Tap the one you want.';
  return {
    text: sentences(insists && ONLY_YOU_CONFIRM, next),
    cards,
    prompts: ['Other times', 'My bookings'],
  };
}

export function wordNothingToChoose(insists: boolean): Wording {
  return {
    text: sentences(
      insists && ONLY_YOU_CONFIRM,
      'I have no card on offer for that. What would you like to play, and when?',
    ),
  };
}

export const CHOICE_GONE = 'That one is no longer free.';
