import {
  type Booking,
  type ChatCard,
  type DayOffer,
  MINUTE,
  formatChoices,
  formatLength,
  formatTimes,
  isLengthening,
  lengthsFor,
  longerOffers,
  minutesIn,
  openingDateOf,
  resourcesFor,
  whyNotAllowed,
} from '@sports-complex/contract';
import { findFreePlaces, readCourtGrid } from '../../../availability';
import { whyNotMovable } from '../../../bookings';
import type { Ability, Answer, Context, Desk } from '../../ability';
import { askWhichBooking, focusOn, noSuchBooking, tooLateTo } from '../../answer/bookings';
import { findFitting, understoodOf } from '../../answer/finding';
import { matching, namesOwnDay, spokenOf } from '../../details/bookings';
import { courtsFor } from '../../details/places';
import { type MoveTarget, request } from '../../request';
import { names, says } from '../../understand';
import { deskCard, placeLabel } from '../../wording/cards';
import { describe, money, sentences, whenPhrase } from '../../wording/phrases';
import { readMove } from './read';

const keepsPlace = (to: MoveTarget): boolean =>
  to.dates.length === 0 &&
  !to.other_court &&
  [to.time, to.shift_minutes, to.resource_ids, to.sport, to.covered].every((part) => part === null);
const onlyLengthens = (booking: Booking, to: MoveTarget): boolean =>
  keepsPlace(to) &&
  booking.sport !== null &&
  (to.minutes ? to.minutes > minutesIn(booking) : to.resize === 'longer');

/** The offers that the server would take, as cards, and what the first would do to the price. */
async function proposed(
  desk: Desk,
  booking: Booking,
  offers: DayOffer[],
): Promise<{ cards: ChatCard[]; note: string }> {
  const refusals = await Promise.all(
    offers.map((offer) => whyNotMovable(desk.services, desk.actor, booking.id, offer)),
  );
  const open = offers.filter((_, index) => !refusals[index]);
  const cards = open.map((offer): ChatCard => {
    const { resource_id, starts_at, ends_at } = offer;
    const label = isLengthening(booking, offer)
      ? `Extend to ${formatTimes(desk.catalog.calendar, offer)}`
      : `Move to ${placeLabel(desk, offer)}`;
    return { type: 'move_booking', label, booking_id: booking.id, resource_id, starts_at, ends_at };
  });
  const change = open.length === 1 ? open[0]!.price_cents - booking.price_cents : 0;
  const price =
    change &&
    `It would cost ${money(desk, open[0]!.price_cents)}, ${money(desk, Math.abs(change))} ${change > 0 ? 'more' : 'less'}.`;
  return {
    cards: cards.length > 0 ? cards : [deskCard(desk)],
    note: sentences(price, open.length === 0 && refusals[0]),
  };
}

async function lengthen(desk: Desk, booking: Booking, { minutes }: MoveTarget): Promise<Answer> {
  const { catalog, services, now } = desk;
  const date = openingDateOf(catalog, booking.starts_at);
  const lengths = lengthsFor(catalog, { resource_ids: [booking.resource_id] }, date);
  const longer = longerOffers(catalog, await readCourtGrid(services, date), booking, now);
  const nearest = longer.find((offer) => minutesIn(offer) >= (minutes ?? 0)) ?? longer.at(-1);
  const isAsAsked = nearest !== undefined && minutesIn(nearest) === (minutes ?? minutesIn(nearest));
  const isALength = minutes
    ? lengths.includes(minutes)
    : lengths.some((length) => length > minutesIn(booking));
  const { cards, note } = await proposed(desk, booking, minutes && nearest ? [nearest] : longer);
  const obstacle = isALength
    ? `${booking.resource_name} isn't free for that long after your game.`
    : `A game on ${booking.resource_name} lasts ${formatChoices(lengths.map(formatLength))} at most.`;
  const length = minutes && nearest ? `to ${formatLength(minutesIn(nearest))}` : '';
  return {
    text: sentences(
      !isAsAsked && obstacle,
      nearest && `${sentences(`You can extend ${describe(desk, booking)}`, length)}.`,
      note,
    ),
    verdict: isAsAsked,
    cards,
  };
}

/** Where the booking would go, with what wasn't asked for kept as it is. */
function destination({ catalog }: Context, booking: Booking, to: MoveTarget): MoveTarget {
  const dates = to.dates.length > 0 ? to.dates : [openingDateOf(catalog, booking.starts_at)];
  const start =
    to.time?.kind === 'at' ? catalog.calendar.instantOf(dates[0]!, to.time.from!) : booking.starts_at;
  const from = catalog.calendar.timeOf(Date.parse(start) + (to.shift_minutes ?? 0) * MINUTE);
  const sport = to.resource_ids ? null : (to.sport ?? booking.sport);
  return { ...to, sport, dates, time: to.time?.kind === 'range' ? to.time : { kind: 'at', from, to: null } };
}

async function move(desk: Desk, booking: Booking, to: MoveTarget): Promise<Answer> {
  const { catalog, services } = desk;
  const type = booking.resource_type;
  const target = destination(desk, booking, to);
  const suitable =
    type === 'court'
      ? courtsFor(desk, target)
      : resourcesFor(catalog, { type, resource_ids: to.resource_ids });
  const resources = suitable.filter(({ id }) => !to.other_court || id !== booking.resource_id);
  const resource_ids = resources.map(({ id }) => id);
  if (resources.length === 0)
    return {
      text: `There is no ${to.covered ? 'covered' : 'such'} ${type} for ${describe(desk, booking)} to move to.`,
      verdict: false,
    };
  const lengths = lengthsFor(catalog, { resource_ids }, target.dates[0]!);
  const wanted =
    to.minutes ??
    (to.resize === 'shorter'
      ? (lengths.findLast((length) => length < minutesIn(booking)) ?? 1)
      : minutesIn(booking));
  const minutes =
    type === 'court' ? (lengths.find((length) => length >= wanted) ?? lengths.at(-1)) : undefined;
  const isAsked = !keepsPlace(to) || wanted !== minutesIn(booking);
  const isChange = (place: DayOffer): boolean =>
    place.starts_at !== booking.starts_at ||
    place.ends_at !== booking.ends_at ||
    !resource_ids.includes(booking.resource_id);
  const wish = {
    ...target,
    minutes,
    resources,
    type,
    order: 'spread',
    preferred_court: booking.resource_id,
  } as const;
  const { offers, fits, why } = await findFitting(desk, wish, async (dates) =>
    (await findFreePlaces(services, { type, dates, resource_ids, minutes, moving: booking })).filter(
      isChange,
    ),
  );
  const { cards, note } = await proposed(desk, booking, offers);
  const prompts = ['An hour later', 'An hour earlier', 'The next day'];
  const isWhereItIs =
    target.time?.kind === 'at' &&
    catalog.calendar.instantOf(target.dates[0]!, target.time.from!) === booking.starts_at &&
    minutes === minutesIn(booking) &&
    resource_ids.includes(booking.resource_id);
  const lengthsNote =
    type === 'court' &&
    minutes !== wanted &&
    `A game there lasts ${formatChoices(lengths.map(formatLength))}.`;
  if (!isAsked || isWhereItIs)
    return {
      text: sentences(lengthsNote, `When would you like to move ${describe(desk, booking)} to?`),
      cards,
      prompts,
    };
  const when = whenPhrase(desk, { ...target, minutes: minutes === minutesIn(booking) ? null : minutes });
  return {
    text: sentences(
      lengthsNote,
      fits &&
        `Instead of ${describe(desk, booking)}, you can have ${resources.length === 1 || !resource_ids.includes(booking.resource_id) ? offers[0]!.resource_name : `a ${type}`} ${when}.`,
      why,
      note,
    ),
    verdict: fits && cards[0]?.type === 'move_booking',
    understood: understoodOf({ ...target, sport: target.sport ?? booking.sport }),
    cards,
    prompts,
  };
}

export const moveBooking: Ability<'move_booking'> = {
  purpose: 'Offer cards to move, extend or shorten a booking.',
  thread: 'bookings',
  isTask: true,
  weigh(clause, context) {
    if (clause.details.length > 0 && clause.details.every(({ stance }) => stance === 'unable')) return 0.4;
    if (namesOwnDay(clause, context)) return says(clause, 'changes') ? 2.5 : 1;
    return names(clause, 'sport') && names(clause, 'day') && spokenOf(context).length === 0 ? 0.4 : 1;
  },
  follows: (clause) =>
    !(names(clause, 'sport') && names(clause, 'day') && names(clause, 'time')) && !says(clause, 'kiosk'),
  read: readMove,

  async answer(desk, { which, to }) {
    const meant = matching(desk, desk.bookings, which);
    if (meant.length === 0) return noSuchBooking(desk, which);
    const denialOf = (booking: Booking): ReturnType<typeof whyNotAllowed> =>
      whyNotAllowed(onlyLengthens(booking, to) ? 'lengthen' : 'move', booking, desk.actor, desk.now);
    const [only, ...others] = meant.filter((booking) => !denialOf(booking));
    if (!only) {
      const reasons = meant.map((booking) =>
        denialOf(booking)!.code === 'too_late'
          ? tooLateTo(desk, 'move', booking)
          : sentences(
              `You can't change ${describe(desk, booking)}.`,
              denialOf(booking)!.message,
              denialOf(booking)!.code === 'forbidden' && `That is ${booking.players[0]?.name}.`,
            ),
      );
      return {
        text: sentences(...reasons.slice(0, 2)),
        verdict: false,
        cards: [deskCard(desk)],
        focus: focusOn(desk, meant),
        settled: request('move_booking', { which }),
      };
    }
    if (others.length > 0)
      return askWhichBooking(desk, 'Which booking do you want to change?', [only, ...others]);
    const answer = await (onlyLengthens(only, to) ? lengthen : move)(desk, only, to);
    const occasion = answer.cards?.find((card) => card.type === 'move_booking') ?? only;
    return { ...answer, focus: { ...focusOn(desk, [only]), occasion } };
  },
};
