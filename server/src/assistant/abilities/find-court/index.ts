import type { Ability } from '../../ability';
import { namesOwnDay } from '../../details/bookings';
import { lastRequest } from '../../dialogue/memory';
import { type Clause, names, says } from '../../understand';
import { findKiosk } from '../find-kiosk';
import { answerSearch } from './answer';
import { readSearches } from './read';

export { askForSport, noSuchSport, usualSport, watchCards } from './answer';
export { searchOf } from './read';

const speaksOfPlaying = (clause: Clause): boolean =>
  says(clause, 'game', 'usual') || names(clause, 'sport', 'court');

export const findCourt: Ability<'find_court'> = {
  purpose: "Find free courts to book, the member's usual game, or quiet times.",
  thread: 'search',
  isTask: true,

  weigh(clause, context) {
    const { memory } = context;
    if (speaksOfPlaying(clause)) return names(clause, 'sport') && namesOwnDay(clause, context) ? 0.6 : 1;
    // With no word of playing, "can I have one on friday" is about whatever was just spoken of.
    return memory.turns[0]?.thread === 'facility' && clause.words.includes('one') ? 0.05 : 0.7;
  },
  follows: (clause) => !says(clause, 'kiosk') || names(clause, 'sport'),
  read(clause, reading) {
    const { memory } = reading;
    const wasOfKiosks =
      memory.turns[0]?.thread === 'kiosk' || lastRequest(memory, 'prices', 1)?.type === 'kiosk';
    return wasOfKiosks && !speaksOfPlaying(clause)
      ? findKiosk.read(clause, { ...reading, about: null, before: undefined })
      : readSearches(clause, reading);
  },
  answer: answerSearch,
};
