import {
  type Booking,
  type ChatCard,
  countOf,
  formatChoices,
  gameSizeOf,
  isAllowed,
  partIn,
  peopleIn,
  whyNotAllowed,
} from '@sports-complex/contract';
import { whyPlayersCannotChange } from '../../../bookings';
import type { Ability, Answer, Context, Desk } from '../../ability';
import { askWhichBooking, focusOn, noSuchBooking } from '../../answer/bookings';
import { isSpecific, matching, namesOwnDay, picksBooking, whichOf } from '../../details/bookings';
import { askWhichPerson, membersOf, peopleMeant } from '../../details/people';
import { lastRequest } from '../../dialogue/memory';
import { type RequestOf, request } from '../../request';
import { names, namesOnly, says, valuesOf } from '../../understand';
import { deskCard, leaveCard, placeLabel } from '../../wording/cards';
import { capitalised, describe, namesOf, othersIn, sentences } from '../../wording/phrases';
import { wayOutOf } from '../cancel-booking';

type Wish = RequestOf<'change_players'>;
type Change = { add_ids: string[]; remove_ids: string[]; open_spots: number };

const MAX_GAMES = 4;

const isIn = ({ players }: Booking, ids: string[]): boolean => players.some(({ id }) => ids.includes(id));

function cardFor(context: Context, booking: Booking, change: Change): ChatCard {
  const named = (ids: string[]): string => namesOf(membersOf(context, [ids]));
  const steps = [
    change.remove_ids.length > 0 && `remove ${named(change.remove_ids)}`,
    change.add_ids.length > 0 && `add ${named(change.add_ids)}`,
    change.open_spots > booking.open_spots && `find ${countOf(change.open_spots, 'player')}`,
  ];
  const label = capitalised(
    steps.filter(Boolean).join(', ') ||
      (change.open_spots < booking.open_spots ? 'close the open spots' : 'change the players'),
  );
  return {
    type: 'change_players',
    label,
    detail: placeLabel(context, booking),
    booking_id: booking.id,
    ...change,
  };
}

/** Whoever is named and in the game goes out, and whoever isn't comes in. */
function changeOf(booking: Booking, { about, people, spots }: Wish): Change {
  const present = people.flatMap((ids) => ids.filter((id) => isIn(booking, [id])));
  const absent = people.filter((ids) => !isIn(booking, ids)).flat();
  const isFull = peopleIn(booking) + absent.length > gameSizeOf(booking.sport);
  const remove_ids = about === 'add' && !isFull ? [] : present;
  const add_ids = about === 'remove' && present.length === 0 ? [] : absent;
  const room = gameSizeOf(booking.sport) - peopleIn(booking) + remove_ids.length - add_ids.length;
  const wanted =
    about === 'open'
      ? (spots ?? booking.open_spots + (remove_ids.length || 1))
      : Math.max(0, Math.min(room, booking.open_spots));
  return { add_ids, remove_ids, open_spots: about === 'close' ? 0 : wanted };
}

/** In a full game somebody must go first, so there is a card for each who might. */
function askWhoIsOut(context: Context, booking: Booking, change: Change, missing: number): Answer {
  const others = booking.players
    .slice(1)
    .filter(({ id }) => !change.remove_ids.includes(id) && id !== booking.opponent_id);
  const unchanged = cardFor(context, booking, {
    add_ids: [],
    remove_ids: [],
    open_spots: booking.open_spots,
  });
  const each = others.map(({ id }) =>
    cardFor(context, booking, { ...change, remove_ids: [...change.remove_ids, id] }),
  );
  return {
    text: `${describe(context, booking)} is full. Who is out: ${formatChoices([...others.map(({ name }) => name), ...booking.guests])}?`,
    cards:
      missing === 1 && each.length <= MAX_GAMES
        ? [...each, ...(booking.guests.length > 0 ? [unchanged] : [])]
        : [unchanged],
    prompts: others.map(({ name }) => name),
  };
}

async function answerFor(desk: Desk, booking: Booking, wish: Wish): Promise<Answer> {
  const { services, actor, now } = desk;
  const game = describe(desk, booking);
  if (wish.about === 'leave') {
    if (isAllowed('leave', booking, actor, now))
      return {
        text: `You can leave ${game}, and the others will be told.`,
        cards: [leaveCard(desk, booking)],
      };
    const way = wayOutOf(desk, booking);
    return {
      ...way,
      text: sentences(
        partIn(booking, actor.id) === 'owner' && "It's your own booking, so you can't leave it.",
        way.text,
      ),
      cards: [...way.cards, deskCard(desk)],
    };
  }
  const denial = whyNotAllowed('change_players', booking, actor, now);
  if (denial)
    return {
      text: `${game} is ${booking.players[0]?.name}'s booking. ${denial.message}`,
      verdict: false,
      cards: [deskCard(desk)],
    };
  const question = askWhichPerson(
    desk,
    wish.people.map((ids) =>
      isIn(booking, ids) && wish.about !== 'add' ? ids.filter((id) => isIn(booking, [id])) : ids,
    ),
  );
  if (question) return question;

  const change = changeOf(booking, wish);
  const { add_ids, remove_ids, open_spots } = change;
  const cards = [cardFor(desk, booking, change)];
  if (add_ids.length + remove_ids.length === 0 && open_spots === booking.open_spots) {
    const present = othersIn(desk, booking) || 'nobody else';
    const next =
      wish.people.length > 0
        ? 'So there is nothing to change.'
        : 'Who should come in or go out? The card lets you pick a member or name a guest.';
    return { text: `${game} has you and ${present}. ${next}`, cards };
  }
  const missing =
    peopleIn(booking) + add_ids.length + open_spots - remove_ids.length - gameSizeOf(booking.sport);
  if (missing > 0 && peopleIn(booking) - remove_ids.length > missing)
    return askWhoIsOut(desk, booking, change, missing);
  const refusal = await whyPlayersCannotChange(services, actor, booking.id, change);
  if (refusal) return { text: refusal, verdict: false, cards: [deskCard(desk)] };
  if (open_spots > booking.open_spots)
    return {
      text: `I can offer ${open_spots > 1 ? 'the places' : 'the place'} to other members.`,
      verdict: true,
      cards,
    };
  const refill = { ...change, open_spots: open_spots + remove_ids.length };
  const canRefill =
    add_ids.length === 0 &&
    remove_ids.length > 0 &&
    !(await whyPlayersCannotChange(services, actor, booking.id, refill));
  return {
    text: sentences(
      `Here is the change to ${game}.`,
      canRefill && 'You can also offer the place to other members.',
    ),
    verdict: true,
    cards: canRefill ? [...cards, cardFor(desk, booking, refill)] : cards,
  };
}

export const changePlayers: Ability<'change_players'> = {
  purpose: "Offer to add, remove or swap players in the member's game, open a spot in it, or leave it.",
  thread: 'bookings',
  isTask: true,
  weigh: (clause, context) =>
    context.bookings.length === 0 || (names(clause, 'day') && !namesOwnDay(clause, context))
      ? 0.5
      : names(clause, 'person') && namesOwnDay(clause, context)
        ? 2
        : 1,
  follows: (clause, context) =>
    namesOnly(clause, 'person', 'number', 'spots') || picksBooking(clause, context),

  read(clause, reading) {
    const { memory } = reading;
    const count =
      valuesOf(clause, 'spots')[0] ??
      (says(clause, 'left') ? undefined : valuesOf(clause, 'people')[0]) ??
      (reading.before && valuesOf(clause, 'number')[0]);
    const details = clause.details.filter(({ kind }) => kind !== 'number');
    const which = whichOf({ ...clause, details }, reading, { withPeople: false });
    const search = lastRequest(memory, 'find_court', 1);
    if (
      search &&
      reading.about === 'add' &&
      names(clause, 'person') &&
      (!isSpecific(which) || matching(reading, reading.bookings, which).length === 0)
    )
      return { ...search, people: peopleMeant(clause, reading, search.people) };
    // A card changes nothing until it is confirmed, so "and Sofia plays instead" adds to the change on offer.
    const last = reading.before ?? (which.booking_ids ? lastRequest(memory, 'change_players', 1) : undefined);
    const isSwap =
      last &&
      last.about !== 'open' &&
      reading.about !== 'open' &&
      names(clause, 'person') &&
      (last.about !== 'add' || reading.about !== 'add');
    return request('change_players', {
      about: isSwap ? 'swap' : last?.about === 'open' && reading.about === 'remove' ? 'open' : reading.about,
      which: {
        ...which,
        booking_ids:
          says(clause, 'all') && !isSpecific(which)
            ? reading.bookings.map(({ id }) => id)
            : which.booking_ids,
      },
      people: [
        ...peopleMeant(clause, reading, last?.people),
        ...(last ? [] : valuesOf(clause, 'person', 'excluded')),
      ],
      spots: count ?? last?.spots,
    });
  },

  async answer(desk, wish) {
    const { actor, now } = desk;
    const meant = matching(desk, desk.bookings, { ...wish.which, type: 'court' });
    if (meant.length === 0) return noSuchBooking(desk, wish.which);
    const tests = [
      (booking: Booking) => wish.about === 'add' || wish.people.some((ids) => isIn(booking, ids)),
      (booking: Booking) =>
        isAllowed(wish.about === 'leave' ? 'leave' : 'change_players', booking, actor, now),
    ];
    const likely = tests.reduce((left, test) => (left.some(test) ? left.filter(test) : left), meant);
    const isEach =
      wish.which.dates.length > 1 || (wish.about === 'remove' && wish.which.booking_ids !== null);
    if (likely.length > 1 && !isEach) return askWhichBooking(desk, 'Which game is it for?', likely);
    const answers = await Promise.all(
      likely.slice(0, MAX_GAMES).map((booking) => answerFor(desk, booking, wish)),
    );
    return {
      ...answers[0],
      text: [...new Set(answers.map(({ text }) => text))].join('\n'),
      cards: answers.flatMap(({ cards = [] }) => cards),
      focus: { ...focusOn(desk, likely), person_ids: wish.people.flat() },
    };
  },
};
