import { type Booking, WEEKDAY_NAMES, countOf, formatSpan } from '@sports-complex/contract';
import { usualHabit } from '../../../bookings';
import { listUpcomingEvents } from '../../../events';
import type { Ability, Answer, Context, Desk } from '../../ability';
import { focusOn, listed, noSuchBooking, playedGames } from '../../answer/bookings';
import { isSpecific, matching, matchingExactly, picksBooking, whichOf } from '../../details/bookings';
import { coverOf } from '../../details/places';
import { pastDates } from '../../details/times';
import { type RequestOf, request } from '../../request';
import { says } from '../../understand';
import { screenCard } from '../../wording/cards';
import { daysPhrase, describe, money, namesOf, othersIn, sentences, sportName } from '../../wording/phrases';
import { payCards } from '../pay';

type Question = RequestOf<'my_bookings'>;

const MAX_DESCRIBED = 4;

function company(context: Context, booking: Booking): string {
  const others = othersIn(context, booking);
  const spots = booking.open_spots > 0 && `and ${countOf(booking.open_spots, 'open spot')}`;
  return sentences(others ? `with ${others}` : 'with nobody else so far', spots);
}

function cost(context: Context, booking: Booking): string {
  const { price_cents, due_cents, paid_cents, share_cents, players } = booking;
  const payers = players.filter((player) => player.paid_cents > 0);
  const partly = `${money(context, due_cents)} is still unpaid${payers.length > 0 ? `, after payments by ${namesOf(payers)}` : ''}`;
  const state = due_cents === 0 ? 'is paid' : paid_cents === 0 ? 'is not paid yet' : partly;
  return sentences(
    `${describe(context, booking)} costs ${money(context, price_cents)} and ${state}.`,
    share_cents !== price_cents && `Your share is ${money(context, share_cents)}.`,
  );
}

async function answerPast(desk: Desk, { which, about }: Question): Promise<Answer> {
  const games = matching(desk, await playedGames(desk), which);
  const [last] = games;
  if (!last)
    return {
      text: `${sentences('I found no such game of yours', daysPhrase(desk, which.dates))}.`,
      verdict: false,
      cards: [screenCard('bookings')],
    };
  const usual =
    games.length > 2 && !isSpecific(which) && (await usualHabit(desk.services, desk.actor.id))?.usual;
  const played = `${games.length > 1 ? `You played ${games.length} such games lately, the last on` : 'You played on'} ${describe(desk, last)}`;
  return {
    text: sentences(
      about === 'cost'
        ? cost(desk, last)
        : `${played}${othersIn(desk, last) && `, with ${othersIn(desk, last)}`}.`,
      usual &&
        `${sentences(`Your usual is ${sportName(usual.sport)} on ${desk.catalog.resources.get(usual.resource_id)?.name ?? 'a court'}, ${WEEKDAY_NAMES[usual.weekday]}s at ${usual.time}`, usual.players.length > 0 && `with ${namesOf(usual.players)}`)}.`,
    ),
    verdict: about !== 'cost' || last.due_cents === 0,
    prompts: ['Same again next week', 'Record a result'],
    focus: focusOn(desk, [last]),
  };
}

/** The events that the member is in on the days asked about, which they think of as booked too. */
async function alsoEntered({ services, actor, catalog }: Desk, { which }: Question): Promise<string> {
  if (which.type || which.sport || which.people.length > 0 || which.booking_ids) return '';
  const events = (await listUpcomingEvents(services, actor.id)).filter(
    ({ my_registration, starts_at }) =>
      my_registration?.status === 'confirmed' &&
      (which.dates.length === 0 || which.dates.includes(catalog.calendar.dateOf(starts_at))),
  );
  return events
    .slice(0, 2)
    .map((event) => `\nYou're also in ${event.title}, ${formatSpan(catalog.calendar, event)}.`)
    .join('');
}

async function wordUpcoming(desk: Desk, question: Question, meant: Booking[]): Promise<Answer> {
  const { which, about } = question;
  const each = (word: (booking: Booking) => string): string =>
    meant.slice(0, MAX_DESCRIBED).map(word).join('\n');
  const isCovered = ({ resource_id }: Booking): boolean =>
    desk.catalog.courts.some(({ id, covered }) => id === resource_id && covered);
  const isExact = matchingExactly(desk, meant, which).length > 0;
  if (about === 'cost')
    return {
      text: each((booking) => cost(desk, booking)),
      cards: await payCards(desk, meant),
      verdict:
        question.expects !== null && which.people.length === 0
          ? meant.every(({ due_cents }) => due_cents === 0)
          : undefined,
    };
  if (about === 'covered')
    return {
      text: each(
        (booking) =>
          `${describe(desk, booking)} is ${isCovered(booking) ? 'covered' : 'outdoors, not covered'}.`,
      ),
      verdict: meant.every(isCovered) === (question.expects ?? true),
      prompts: meant.every(isCovered) ? [] : ['Move it to a covered court'],
    };
  if (about === 'who')
    return {
      text: each((booking) => `You have ${describe(desk, booking)}, ${company(desk, booking)}.`),
      verdict: which.people.length > 0 ? isExact : undefined,
    };
  const others = meant.length === 1 && othersIn(desk, meant[0]!);
  return {
    text:
      sentences(
        `You have${meant.length > 1 ? ` ${meant.length} bookings` : ''}${listed(desk, meant)}`,
        about === 'check' && meant.every(({ status }) => status === 'confirmed') && meant.length === 1
          ? `It's confirmed${others && `, with ${others}`}.`
          : others && `It's with ${others}.`,
      ) + (await alsoEntered(desk, question)),
    verdict: about === 'check' && question.expects ? isExact : undefined,
  };
}

export const myBookings: Ability<'my_bookings'> = {
  purpose: "The member's own bookings: when, where, with whom, and whether paid.",
  thread: 'bookings',
  isTask: true,
  follows: (clause, context) =>
    context.memory.turns[0]?.request.intent === 'my_bookings' &&
    (says(clause, 'the_rest') || !says(clause, 'later', 'earlier')) &&
    !clause.words.includes('instead') &&
    (picksBooking(clause, context) || clause.details.every(({ kind }) => kind === 'day')),

  read(clause, reading) {
    const which = whichOf(clause, reading);
    const isNew =
      says(clause, 'own') &&
      !says(clause, 'refers', 'next', 'the_rest') &&
      reading.about === 'list' &&
      !says(clause, 'game');
    const dates = reading.about === 'past' ? pastDates(clause.when, reading.today) : which.dates;
    const booking_ids = isNew || reading.about === 'past' ? null : which.booking_ids;
    return request('my_bookings', {
      about: reading.about,
      expects:
        { covered: coverOf(clause), cost: (says(clause, 'paid') && !says(clause, 'now', 'left')) || null }[
          reading.about ?? ''
        ] ??
        ((reading.about === 'check' && !says(clause, 'doubts')) || null),
      which: { ...which, dates, booking_ids },
    });
  },

  async answer(desk, question) {
    const { which, about } = question;
    if (about === 'past' || (which.dates.length > 0 && which.dates.every((date) => date < desk.today)))
      return answerPast(desk, question);
    const named = matching(desk, desk.bookings, which);
    const meant =
      named.length === 0 && which.dates.length === 1 && about === 'who'
        ? matching(desk, desk.bookings, { ...which, people: [] })
        : named;
    if (meant.length === 0) {
      const none = noSuchBooking(desk, which);
      const entered = await alsoEntered(desk, question);
      return { ...none, text: none.text + entered, verdict: entered ? undefined : false };
    }
    return {
      cards: [screenCard('bookings')],
      prompts:
        meant.length === 1
          ? ['Move it', 'Cancel it', 'A kiosk afterwards?']
          : ['Move a booking', 'Cancel a booking'],
      focus: focusOn(desk, meant),
      ...(await wordUpcoming(desk, question, meant)),
    };
  },
};
