import type { Ability } from '../../ability';
import { namesOwnDay } from '../../details/bookings';
import { lastRequest } from '../../dialogue/memory';
import { names, says } from '../../understand';
import { answerSearch } from './answer';
import { readSearches } from './read';

export { askForSport, noSuchSport, usualSport, watchCards } from './answer';
export { searchOf } from './read';

export const findCourt: Ability<'find_court'> = {
  purpose: "Find free courts to book, the member's usual game, or quiet times.",
  thread: 'search',
  isTask: true,

  weigh(clause, context) {
    const { memory } = context;
    if (says(clause, 'game') || names(clause, 'sport', 'court'))
      return names(clause, 'sport') && namesOwnDay(clause, context) ? 0.6 : 1;
    // With no word of playing, "can I have one on friday" is about whatever was just spoken of.
    const thread = memory.turns[0]?.thread;
    const isOtherThing =
      thread === 'kiosk' ||
      lastRequest(memory, 'prices', 1)?.type === 'kiosk' ||
      (thread === 'facility' && clause.words.includes('one'));
    return isOtherThing ? 0.05 : 0.7;
  },
  follows: (clause) => !says(clause, 'kiosk') || names(clause, 'sport'),
  read: readSearches,
  answer: answerSearch,
};
