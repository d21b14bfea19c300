import type { Ability } from '../../ability';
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
  weigh: (clause, { memory }) =>
    !says(clause, 'game') &&
    !names(clause, 'sport', 'court') &&
    (memory.turns[0]?.thread === 'kiosk' || lastRequest(memory, 'prices', 1)?.type === 'kiosk')
      ? 0.05
      : 1,
  follows: (clause) => !says(clause, 'kiosk') || names(clause, 'sport'),
  read: readSearches,
  answer: answerSearch,
};
