import {
  type Booking,
  MAX_BOOKING_MINUTES,
  type Offer,
  SPORT_NAMES,
  type Span,
  type Sport,
  formatLength,
  formatMoney,
  minutesIn,
} from '@sports-complex/contract';
import type { CourtSearch, KioskSearch } from '../request';
import { describe } from './bookings';
import { offerCard, screenCard, watchCard } from './cards';
import { type Findings, offerList, outcome } from './findings';
import {
  type Voice,
  type Wording,
  capitalised,
  eitherOf,
  listOf,
  sentences,
  sportName,
  sportsOnOffer,
  whenPhrase,
} from './phrases';

const ORDER_WORDS = {
  spread: "There's a court free",
  soonest: 'The first courts are free',
  latest: "There's a court free",
  cheapest: 'The cheapest is free',
};

function subjectOf({ catalog }: Voice, { resource_ids, sport, except }: CourtSearch): string {
  const courts = resource_ids?.flatMap((id) => catalog.resources.get(id)?.name ?? []) ?? [];
  if (courts.length > 0) return eitherOf(courts);
  if (sport) return SPORT_NAMES[sport];
  return sentences('Any court', except.length > 0 && `but ${eitherOf(except.map(sportName))}`);
}

function foundCourts(voice: Voice, search: CourtSearch, { offers, hasOtherTimes }: Findings): string {
  const prices = new Set(offers.map(({ price_cents }) => price_cents));
  const price = `${prices.size > 1 ? 'from' : 'for'} ${formatMoney(Math.min(...prices, Number.MAX_SAFE_INTEGER), voice.catalog.currency)}`;
  if (search.time?.kind === 'at' && search.dates.length === 1) return `There's a court free, ${price}.`;
  const others = hasOtherTimes && search.order === 'spread' ? ' Other times are free too.' : '';
  return `${ORDER_WORDS[search.order]} ${offerList(voice, offers, search.dates)}, ${price}.${others}`;
}

export function wordCourts(
  voice: Voice,
  search: CourtSearch,
  findings: Findings & { own?: Booking; watch: Span | null; isUsualSport: boolean; isShortened: boolean },
): Wording {
  const { catalog, today } = voice;
  const { offers, own, watch } = findings;
  const offeredMinutes = offers[0] ? minutesIn(offers[0]) : 0;
  const otherSports = sportsOnOffer(catalog).filter((sport) => sport !== search.sport);
  return {
    text: sentences(
      `${sentences(subjectOf(voice, search), findings.isUsualSport && '(your usual sport)', whenPhrase(search, today))}.`,
      findings.isShortened &&
        `A booking lasts ${formatLength(MAX_BOOKING_MINUTES)} at most, so I looked for the longest allowed.`,
      offeredMinutes > (search.minutes ?? Infinity) &&
        `Courts go by whole slots, so that comes to ${formatLength(offeredMinutes)}.`,
      search.courts > 1 &&
        `I looked for times with ${search.courts} courts free; each is a booking of its own.`,
      own && `You already have ${describe(voice, own)}.`,
      outcome(voice, findings, search.dates, foundCourts(voice, search, findings)),
      watch && 'Or watch that time, and you will be told if a court frees up.',
    ),
    cards: [
      ...offers.map((offer) => offerCard(voice, offer)),
      ...(watch && search.sport ? [watchCard(voice, search.sport, watch)] : []),
    ],
    prompts: [
      ...(search.sport && !findings.isUsualSport ? [] : otherSports.map((sport) => SPORT_NAMES[sport])),
      ...(search.dates.length > 0
        ? [
            findings.hasOtherTimes && !search.time ? 'Other times' : 'Later',
            search.time ? 'Earlier' : 'In the evening',
            'The next day',
          ]
        : ['Tomorrow evening', 'This weekend']),
      search.minutes === MAX_BOOKING_MINUTES ? 'A kiosk afterwards?' : 'For 2 hours',
    ],
  };
}

export function wordKiosks(
  voice: Voice,
  search: KioskSearch,
  findings: Findings & { largest: number },
): Wording {
  const { catalog, today } = voice;
  const heading = `${sentences('A kiosk', search.people ? `for ${search.people}` : '', whenPhrase(search, today))}.`;
  if (findings.largest === 0) return { text: 'There are no barbecue kiosks to reserve at the moment.' };
  if ((search.people ?? 0) > findings.largest) {
    return {
      text: `${heading} No kiosk is big enough: the largest holds ${findings.largest} people. Ask the desk about a bigger group.`,
      cards: [screenCard('kiosks')],
    };
  }
  const sizes = catalog.kiosks
    .filter(({ id }) => findings.offers.some(({ resource_id }) => resource_id === id))
    .map(
      ({ name, capacity, price_cents }) =>
        `${name} holds ${capacity} and costs ${formatMoney(price_cents, catalog.currency)}.`,
    );
  return {
    text: sentences(
      heading,
      outcome(
        voice,
        findings,
        search.dates,
        `You can have one ${offerList(voice, findings.offers, search.dates)}.`,
      ),
      ...sizes,
    ),
    cards: findings.offers.map((offer) => offerCard(voice, offer)),
    prompts: ['Saturday evening', 'Sunday lunch', 'Kiosk prices'],
  };
}

export function askForSport({ catalog }: Voice): Wording {
  return {
    text: 'Which sport would you like to play?',
    prompts: sportsOnOffer(catalog).map((sport) => SPORT_NAMES[sport]),
  };
}

export function wordTooFewCourts(count: number, sport: CourtSearch['sport']): Wording {
  const kind = sport ? `${sportName(sport)} ` : '';
  return {
    text: `We have only ${count} ${kind}${count === 1 ? 'court' : 'courts'}.`,
    prompts: ['Show me what is free'],
  };
}

export function wordNoSuchCourt({ catalog }: Voice, wanted: string): Wording {
  const sports = sportsOnOffer(catalog);
  return {
    text: sentences(
      `We don't have ${wanted}.`,
      sports.length > 0 && `You can play ${listOf(sports.map(sportName))} here.`,
    ),
    prompts: sports.map((sport) => SPORT_NAMES[sport]),
  };
}

export const missingSport = (name: string): string => `that sport: there are no ${name} courts`;

export function wordWatch(
  voice: Voice,
  search: CourtSearch & { sport: Sport },
  spans: Span[],
  offers: Offer[],
): Wording {
  return {
    text: sentences(
      `${capitalised(sportName(search.sport))} ${whenPhrase(search, voice.today)}.`,
      offers.length > 0 &&
        `You needn't wait: there is a court free ${offerList(voice, offers, search.dates)}.`,
      'Tap the watch card to be told when a slot frees up.',
    ),
    cards: [
      ...offers.map((offer) => offerCard(voice, offer)),
      ...spans.map((span) => watchCard(voice, search.sport, span)),
    ],
  };
}

export const ASK_WHEN_TO_WATCH: Wording = {
  text: 'Which day and time should I watch?',
  prompts: ['Tonight', 'Tomorrow evening', 'Saturday morning'],
};
