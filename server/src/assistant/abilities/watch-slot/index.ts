import { SPORT_NAMES, formatSpan } from '@sports-complex/contract';
import { listWatches } from '../../../watches';
import type { Ability, Answer, Desk } from '../../ability';
import { understoodOf } from '../../answer/finding';
import { lastRequest } from '../../dialogue/memory';
import { request } from '../../request';
import { namesOnly } from '../../understand';
import { screenCard } from '../../wording/cards';
import { bullets } from '../../wording/phrases';
import { askForSport, findCourt, searchOf, usualSport, watchCards } from '../find-court';

const MAX_CARDS = 3;

async function listOwn({ services, actor, now, catalog }: Desk): Promise<Answer> {
  const watches = await listWatches(services.db, actor.id, now);
  const lines = watches.map((watch) => `${SPORT_NAMES[watch.sport]}, ${formatSpan(catalog.calendar, watch)}`);
  const own =
    lines.length > 0
      ? `These are yours, which you can remove in My bookings:${bullets(lines)}`
      : 'You have no watches now.';
  return {
    text: `You get a notification when a time that you watch frees up. ${own}`,
    cards: [screenCard('bookings')],
  };
}

export const watchSlot: Ability<'watch_slot'> = {
  purpose: 'Offer to tell the member when a taken time frees up.',
  thread: 'watch',
  isTask: true,
  follows: (clause) =>
    namesOnly(clause, 'day', 'time', 'number', 'sport') &&
    !clause.details.some(({ kind }) => kind === 'sport' && clause.when.dates.length > 0),

  read(clause, reading) {
    const before = reading.before
      ? request('find_court', reading.before)
      : lastRequest(reading.memory, 'find_court');
    return request('watch_slot', { ...searchOf(clause, { ...reading, before }), about: reading.about });
  },

  async answer(desk, asked) {
    if (asked.about === 'mine') return listOwn(desk);
    const sport = asked.sport ?? (await usualSport(desk));
    if (!sport) return askForSport(desk);
    const settled = { ...asked, sport };
    if (asked.dates.length === 0)
      return {
        text: 'Which day and time should I watch?',
        prompts: ['Tonight', 'Tomorrow evening', 'Saturday morning'],
        settled,
      };
    const search = request('find_court', settled);
    const watches = search.dates.flatMap((date) => watchCards(desk, search, date)).slice(0, MAX_CARDS);
    const found = await findCourt.answer(desk, search);
    if (watches.length === 0) return found;
    return {
      text: found.verdict
        ? `You needn't wait. ${found.text}`
        : "Tap the card, and you'll be told as soon as a game fits then.",
      cards: [...(found.verdict ? found.cards!.slice(0, 2) : []), ...watches],
      understood: understoodOf(search),
      focus: found.focus,
      settled,
    };
  },
};
