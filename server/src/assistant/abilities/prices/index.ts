import {
  type ChatCard,
  type Court,
  MINUTE,
  type PriceRow,
  SPORT_NAMES,
  WEEKDAY_NAMES,
  formatChoices,
  formatLength,
  formatNames,
  gameSizeOf,
  lengthsOf,
  minutesIn,
  minutesOfDay,
  quoteOf,
  rateAt,
  shiftDate,
  toInstant,
  weekdayOf,
} from '@sports-complex/contract';
import type { Ability, Answer, Context } from '../../ability';
import { slotsWithin } from '../../answer/finding';
import { matchingExactly, whichOf } from '../../details/bookings';
import { courtsFor, courtsOf } from '../../details/places';
import { settled, timeWishOf } from '../../details/times';
import { inFocus, lastRequest } from '../../dialogue/memory';
import { type RequestOf, request } from '../../request';
import { MIDNIGHT, detailsOf, names, namesOnly, says, valuesOf } from '../../understand';
import { bullets, money, namesOf, sentences, sportName, whenPhrase } from '../../wording/phrases';
import { facility, isAboutSomethingElse } from '../facility';
import { noSuchSport, searchOf } from '../find-court';
import { findKiosk, wordKiosks } from '../find-kiosk';

type Question = RequestOf<'prices'>;
type PlaceCard = Extract<ChatCard, { resource_id: string }>;

const placesOnOffer = ({ memory }: Context): PlaceCard[] =>
  memory.offer?.cards.filter((card) => 'resource_id' in card) ?? [];

function shared(context: Context, { about, size, sport }: Question, cents: number): string {
  const count = size ?? (about === 'each' ? gameSizeOf(sport) : 1);
  return money(context, cents) + (count > 1 ? `, or ${money(context, cents / count)} each for ${count}` : '');
}

function wordOffered(context: Context, question: Question): string {
  const { catalog, bookings } = context;
  const cards = placesOnOffer(context).filter(({ resource_id }) => catalog.resources.has(resource_id));
  const prices = [
    ...new Set(
      cards.map((card) => quoteOf(catalog, catalog.resources.get(card.resource_id)!, card).price_cents),
    ),
  ];
  const moved = bookings.find(({ id }) => cards[0]?.type === 'move_booking' && id === cards[0].booking_id);
  const amounts = formatChoices(
    prices.sort((a, b) => a - b).map((cents) => shared(context, question, cents)),
  );
  const what =
    cards[0]?.type === 'reserve_kiosk'
      ? 'The kiosk'
      : `The whole court for ${formatLength(cards[0] ? minutesIn(cards[0]) : 0)}`;
  return `${what} costs ${amounts}${moved ? `, in place of ${money(context, moved.price_cents)}` : ''}.`;
}

function wordRow({ label, weekdays, from, to }: PriceRow): string {
  const days = { '1,2,3,4,5': 'weekdays', '0,6': 'weekends', '0,1,2,3,4,5,6': 'every day' }[
    weekdays.toSorted().join()
  ];
  const when = `${days ?? formatNames(weekdays.map((weekday) => `${WEEKDAY_NAMES[weekday]}s`))} ${from}–${to}`;
  return label ? `${label} (${when})` : when;
}

/** The rates of some courts that are priced alike, over the days and times asked about. */
function wordRates(context: Context, question: Question, court: Court): string {
  const { catalog, today } = context;
  const { dates, time } = question;
  const lengths = lengthsOf(catalog, court, dates[0] ?? today);
  const longEnough = lengths.filter((length) => length >= (question.minutes ?? Infinity));
  const minutes = longEnough.length > 0 ? Math.min(...longEnough) : (question.minutes ?? lengths[0] ?? 60);
  if (dates.length === 1 && time?.kind === 'at' && question.about !== 'peak') {
    const starts_at = catalog.calendar.instantOf(dates[0]!, time.from!);
    const { price_cents, lines } = quoteOf(catalog, court, {
      starts_at,
      ends_at: toInstant(Date.parse(starts_at) + minutes * MINUTE),
    });
    const rates = lines.map(({ price_per_hour_cents, label }) =>
      sentences(`${money(context, price_per_hour_cents)} an hour`, label && `(${label})`),
    );
    return `${whenPhrase(context, { ...question, minutes })} the court costs ${shared(context, question, price_cents)}, at ${formatNames(rates)}`;
  }
  const days =
    dates.length > 0 && question.about !== 'peak'
      ? dates
      : Array.from({ length: 7 }, (_, count) => shiftDate(today, count));
  const inForce = days.flatMap((date) =>
    slotsWithin(context, 'court', date, question.about === 'peak' ? null : time).map(
      (slot) => rateAt(catalog.prices, court, weekdayOf(date), slot.time).price_per_hour_cents,
    ),
  );
  const rate = (cents: number): string =>
    minutes === 60
      ? `${shared(context, question, cents)}`
      : `${money(context, cents)} (${formatLength(minutes)} is ${shared(context, question, (cents * minutes) / 60)})`;
  const own = catalog.prices.filter(({ court_ids }) => court_ids.includes(court.id));
  const rows = own.filter((row) => inForce.includes(row.price_per_hour_cents));
  const hasBase = rows.length === 0 || inForce.includes(court.price_per_hour_cents);
  const base =
    hasBase && sentences(rate(court.price_per_hour_cents), own.length === 0 ? 'at any time' : 'off-peak');
  return `an hour per court is ${[base, ...rows.map((row) => `${rate(row.price_per_hour_cents)} at ${wordRow(row)}`)].filter(Boolean).join(', and ')}`;
}

function answer(context: Context, question: Question): Answer {
  const { catalog } = context;
  const { sport, type, covered } = question;
  if (question.offered && placesOnOffer(context).length > 0) return { text: wordOffered(context, question) };
  const compared =
    covered !== null && !sport ? courtsFor(context, question).map((court) => court.sport) : null;
  const courts =
    type === 'kiosk'
      ? []
      : courtsFor(context, { ...question, covered: null }).filter(
          (court) => compared?.includes(court.sport) ?? true,
        );
  if (sport && type !== 'kiosk' && courts.length === 0) return noSuchSport(context, sportName(sport));
  const tariffOf = (court: Court): string =>
    [
      court.sport,
      court.price_per_hour_cents,
      catalog.prices.map(({ court_ids }) => court_ids.includes(court.id)),
    ].join();
  const lines = [...new Map(courts.map((court) => [tariffOf(court), court]))].map(([tariff, court]) => {
    const alike = courts.filter((other) => tariffOf(other) === tariff);
    const isWholeSport =
      alike.length === courtsFor(context, { sport: court.sport, resource_ids: null }).length;
    const note = isWholeSport ? covered !== null && '(the same covered or not)' : `(${namesOf(alike)})`;
    return `${sentences(SPORT_NAMES[court.sport], note)}: ${wordRates(context, { ...question, sport: court.sport }, court)}.`;
  });
  const all = [
    ...lines,
    ...(type === 'court' || question.about === 'peak'
      ? []
      : [wordKiosks(context, question.resource_ids, question.size)]),
  ].filter(Boolean);
  return {
    text:
      all.length > 1
        ? `Prices:${bullets(all)}`
        : (all[0] ?? 'There is nothing of that kind to book at the moment, so I have no price for it.'),
    prompts: [type === 'kiosk' ? 'Reserve a kiosk' : 'Find a court', 'How do I pay?'],
    focus: { sport: sport ?? undefined, dates: question.dates.length > 0 ? question.dates : undefined },
  };
}

export const prices: Ability<'prices'> = {
  purpose: 'What courts and kiosks cost, peak and off-peak.',
  thread: 'prices',
  follows: (clause) =>
    namesOnly(clause, 'sport', 'length', 'court', 'people', 'day', 'time', 'number') || says(clause, 'kiosk'),

  read(clause, reading) {
    const { memory, about } = reading;
    if (isAboutSomethingElse(clause)) return facility.read(clause, { ...reading, before: undefined });
    const which = whichOf(clause, reading);
    const isOwn =
      (names(clause, 'day') || which.booking_ids) &&
      about !== 'peak' &&
      detailsOf(clause, 'day').length < 2 &&
      !reading.before &&
      !names(clause, 'length') &&
      (says(clause, 'own') || !names(clause, 'sport'));
    const isPlain =
      !names(clause, 'sport', 'court', 'kiosk', 'day', 'time', 'length') &&
      !says(clause, 'any_sport', 'kiosk', 'price_list', 'covered');
    const offered =
      isPlain &&
      about !== 'peak' &&
      placesOnOffer(reading).length > 0 &&
      memory.turns.slice(0, 3).some((turn) => turn.request.intent === memory.offer?.request.intent);
    if (!offered && isOwn && matchingExactly(reading, reading.bookings, which).length > 0)
      return request('my_bookings', { about: 'cost', which });

    const last = says(clause, 'any_sport', 'price_list')
      ? undefined
      : (reading.before ?? lastRequest(memory, 'prices', 2));
    const search = says(clause, 'any_sport', 'price_list')
      ? undefined
      : (last ?? lastRequest(memory, 'find_court', 2));
    const named = courtsOf(clause, reading, search?.sport);
    const isKiosk =
      says(clause, 'kiosk') ||
      (!names(clause, 'sport', 'court') && (last?.type === 'kiosk' || memory.turns[0]?.thread === 'kiosk'));
    if (isKiosk && names(clause, 'day'))
      return findKiosk.read(clause, { ...reading, before: undefined, about: 'search' });
    const isSeveral =
      new Set(valuesOf(clause, 'sport')).size > 1 ||
      (says(clause, 'any_sport', 'price_list') && !named.sport);
    const sport =
      isSeveral || (isKiosk && !named.sport)
        ? null
        : (named.sport ?? search?.sport ?? inFocus(memory, 'sport', 1));
    const dates = names(clause, 'day') ? clause.when.dates : (search?.dates ?? []);
    const wish = about === 'each' && !names(clause, 'time') ? clause.when.time : timeWishOf(clause);
    const stated = settled(wish, reading, dates);
    const whole =
      wish?.isWhole && stated?.from && stated.to ? minutesOfDay(stated.to) - minutesOfDay(stated.from) : 0;
    const time =
      whole > 0
        ? { ...stated!, kind: 'at' as const, to: null }
        : (stated ?? (names(clause, 'day') && !reading.before ? null : search?.time));
    const question = request('prices', {
      about,
      offered,
      sport,
      dates,
      time,
      covered: named.covered,
      type: isKiosk === (!!sport || says(clause, 'game')) ? null : isKiosk ? 'kiosk' : 'court',
      resource_ids: isKiosk ? valuesOf(clause, 'kiosk')[0] : named.resource_ids,
      minutes:
        Math.min(MIDNIGHT, (whole > 0 ? whole : (clause.when.minutes ?? search?.minutes)) ?? 0) || null,
      size:
        valuesOf(clause, 'people')[0] ??
        (about === 'each' || says(clause, 'each') ? valuesOf(clause, 'number')[0] : null),
    });
    if (search?.intent === 'find_court' && says(clause, 'off_peak', 'cheapest'))
      return [question, { ...search, time: null, order: 'cheapest' }];
    const wantsToPlay =
      sport &&
      dates.length > 0 &&
      (about === 'peak' ? says(clause, 'cheapest') : names(clause, 'day', 'time'));
    const before = request('find_court', { sport, dates, time, minutes: question.minutes });
    return wantsToPlay ? [question, searchOf(clause, { ...reading, before, about: null })] : question;
  },
  answer,
};
