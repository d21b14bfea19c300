import {
  HOLD_MINUTES,
  MAX_GUESTS,
  countOf,
  formatChoices,
  formatDate,
  formatDaysAhead,
  formatLength,
  formatNames,
  gameSizeOf,
  lastBookableDate,
  lengthsFor,
  shiftDate,
} from '@sports-complex/contract';
import type { Ability, Context } from '../../ability';
import { dontKnow } from '../../answer/facts';
import { sportOf } from '../../details/places';
import { inFocus } from '../../dialogue/memory';
import { type RequestOf, request } from '../../request';
import { namesOnly, says } from '../../understand';
import { deskCard, screenCard } from '../../wording/cards';
import { bullets, sentences, sportName, sportsOnOffer } from '../../wording/phrases';
import { wordPolicy } from '../cancel-policy';
import { wordPeriods } from '../find-kiosk';

type Question = RequestOf<'booking_rules'>;

function wordLengths(context: Context, { sport }: Question): string {
  const sports = sportsOnOffer(context).filter((one) => one === (sport ?? one));
  const lengthsOf = (one: (typeof sports)[number]): string =>
    formatChoices(lengthsFor(context.catalog, { sport: one }, context.today).map(formatLength));
  const lines = [...new Set(sports.map(lengthsOf))].map(
    (lengths) =>
      `A game of ${formatNames(sports.filter((one) => lengthsOf(one) === lengths).map(sportName))} lasts ${lengths}.`,
  );
  return sentences(...lines);
}

function rulesOf(
  context: Context,
  question: Question,
): Record<Exclude<Question['about'], 'all' | 'other' | 'how'>, string> {
  const { catalog, now, bookings, actor } = context;
  const { rules } = catalog;
  const last = lastBookableDate(catalog, now);
  const later = question.dates.find((date) => date > last);
  const owned = bookings.filter(
    ({ user_id, sport, standing_id }) => user_id === actor.id && sport && !standing_id,
  );
  return {
    ahead: sentences(
      `Bookings open ${formatDaysAhead(rules)}, so up to ${formatDate(last)} for now.`,
      later && `${formatDate(later)} opens on ${formatDate(shiftDate(later, -rules.days_ahead))}.`,
    ),
    limit: `The limit is ${countOf(rules.max_upcoming, 'upcoming court booking')} of your own, and you have ${owned.length}.`,
    length: wordLengths(context, question),
    guests: `A game holds ${gameSizeOf(question.sport)} people, and you can name up to ${MAX_GUESTS} guests. They need no account, and the price stays the same.`,
    holds: `Paying in the app holds the slot for ${HOLD_MINUTES} minutes.`,
    kiosks: wordPeriods(context),
  };
}

export const bookingRules: Ability<'booking_rules'> = {
  purpose: 'The rules for booking: days ahead, limits, lengths and guests.',
  thread: 'rules',
  follows: (clause, { memory }) =>
    namesOnly(clause, 'sport') && (memory.turns[0]?.request as Question).about === 'length',
  read(clause, reading) {
    const { about, memory } = reading;
    const [event_id, other] = inFocus(memory, 'event_ids', 1) ?? [];
    if (about === 'guests' && event_id && !other && !says(clause, 'game'))
      return request('events', { about: 'ask', event_id, passage: clause.passage?.text });
    if (about === 'other' && clause.fact.verdict === 'sure')
      return request('facility', { fact_ids: clause.fact.ids });
    return request('booking_rules', {
      about,
      sport: sportOf(clause) ?? inFocus(memory, 'sport', 1),
      dates: clause.when.dates,
    });
  },

  answer(desk, question) {
    const { about } = question;
    const prompts = ['Find a court', 'How do refunds work?'];
    if (about === 'other') return dontKnow(desk);
    if (about === 'how')
      return {
        text: 'Courts are booked in the app, up to their start. Tap a free time under Courts, or tell me: which sport, and when?',
        cards: [screenCard('courts')],
        prompts,
      };
    const rules = rulesOf(desk, question);
    const text =
      about === 'all'
        ? `The booking rules:${bullets([...Object.values(rules), wordPolicy(desk)])}`
        : rules[about];
    return text ? { text, prompts, cards: [deskCard(desk)] } : dontKnow(desk);
  },
};
