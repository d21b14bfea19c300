import {
  BOOKING_DAYS_AHEAD,
  MAX_BOOKING_MINUTES,
  type Offer,
  SPORT_NAMES,
  type Span,
  type Sport,
  WEEKDAY_NAMES,
  formatDate,
  formatLength,
  formatMoney,
  formatTimes,
  lastBookableDate,
  openSpan,
  weekdayOf,
} from '@sports-complex/contract';
import type { CourtSearch, KioskSearch } from '../request';
import { offerCard, screenCard, watchCard } from './cards';
import {
  type Voice,
  type Wording,
  capitalised,
  listOf,
  sentences,
  sportName,
  sportsOnOffer,
  whenPhrase,
} from './phrases';

/** Why nothing fits on a day. */
export type Obstacle = {
  date: string;
  reason: 'past' | 'too_far' | 'closed' | 'outside_hours' | 'between_slots' | 'taken';
};

/** With `isNearest`, nothing fitted and the offers are the closest that there are. */
export type Findings = { offers: Offer[]; isNearest: boolean; obstacles: Obstacle[]; refusal: string | null };

function obstacleSentence({ catalog, now }: Voice, { date, reason }: Obstacle): string {
  const open = openSpan(catalog, date);
  switch (reason) {
    case 'past':
      return 'That time has already passed.';
    case 'too_far':
      return `That's too far ahead: bookings open ${BOOKING_DAYS_AHEAD} days in advance, so up to ${formatDate(lastBookableDate(catalog, now))} for now.`;
    case 'closed':
      return `We're closed on ${WEEKDAY_NAMES[weekdayOf(date)]}s.`;
    case 'outside_hours':
      return `We're closed for some or all of that time: opening hours on ${formatDate(date)} are ${open && formatTimes(catalog.calendar, open)}.`;
    case 'between_slots':
      return 'No slot starts at exactly that time.';
    case 'taken':
      return 'Nothing is free then: it is fully booked.';
  }
}

export function obstacleSentences(voice: Voice, obstacles: Obstacle[]): string {
  const firstOfEach = obstacles.filter(
    ({ reason }, index) => obstacles.findIndex((other) => other.reason === reason) === index,
  );
  return sentences(...firstOfEach.map((obstacle) => obstacleSentence(voice, obstacle)));
}

function offerList({ catalog }: Voice, offers: Offer[]): string {
  const days = new Set(offers.map(({ starts_at }) => catalog.calendar.dateOf(starts_at)));
  const times = offers.map(({ starts_at }) =>
    sentences(
      days.size > 1 && formatDate(catalog.calendar.dateOf(starts_at)),
      catalog.calendar.timeOf(starts_at),
    ),
  );
  return sentences(days.size === 1 && `${formatDate([...days].join())} at`, listOf([...new Set(times)]));
}

function outcome(voice: Voice, { offers, isNearest, obstacles, refusal }: Findings, found: string): string {
  const nearest =
    offers.length > 0
      ? `The nearest free: ${offerList(voice, offers)}.`
      : `I found nothing else in the next ${BOOKING_DAYS_AHEAD} days.`;
  return sentences(
    obstacleSentences(voice, obstacles),
    isNearest ? nearest : found,
    refusal && `Before you tap: ${refusal}`,
  );
}

const ORDER_WORDS = { spread: 'Free', soonest: 'Next free', latest: 'Free', cheapest: 'Cheapest' };

export function wordCourts(
  voice: Voice,
  search: CourtSearch,
  findings: Findings & { watch: Span | null; isUsualSport: boolean; isShortened: boolean },
): Wording {
  const { catalog, today } = voice;
  const { offers, watch } = findings;
  const courts = search.resource_ids?.flatMap((id) => catalog.resources.get(id)?.name ?? []) ?? [];
  const subject = courts.length > 0 ? listOf(courts) : search.sport ? SPORT_NAMES[search.sport] : 'Any court';
  const cheapest = formatMoney(
    Math.min(...offers.map(({ price_cents }) => price_cents), Number.MAX_SAFE_INTEGER),
    catalog.currency,
  );
  const found = `${ORDER_WORDS[search.order]}: ${offerList(voice, offers)}, from ${cheapest}.`;
  const otherSports = sportsOnOffer(catalog).filter((sport) => sport !== search.sport);
  return {
    text: sentences(
      `${sentences(subject, findings.isUsualSport && '(your usual sport)', whenPhrase(search, today))}.`,
      findings.isShortened &&
        `A booking lasts ${formatLength(MAX_BOOKING_MINUTES)} at most, so I looked for the longest allowed.`,
      outcome(voice, findings, found),
      watch && 'Or watch that time, and you will be told if a court frees up.',
    ),
    cards: [
      ...offers.map((offer) => offerCard(voice, offer)),
      ...(watch && search.sport ? [watchCard(voice, search.sport, watch)] : []),
    ],
    prompts: [
      ...(search.sport && !findings.isUsualSport ? [] : otherSports.map((sport) => SPORT_NAMES[sport])),
      ...(search.dates.length > 0
        ? ['Later', 'Earlier', 'The next day']
        : ['Tomorrow evening', 'This weekend']),
      search.minutes === MAX_BOOKING_MINUTES ? 'And a barbecue after?' : 'Make it 2 hours',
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
        `${name} holds ${capacity} and costs ${formatMoney(price_cents, catalog.currency)}`,
    );
  return {
    text: sentences(
      heading,
      outcome(voice, findings, `Free: ${offerList(voice, findings.offers)}.`),
      sizes.length > 0 && `${listOf(sizes)}.`,
    ),
    cards: findings.offers.map((offer) => offerCard(voice, offer)),
    prompts: ['Saturday evening', 'Sunday lunch', 'What comes with the kiosk?'],
  };
}

export function askForSport({ catalog }: Voice): Wording {
  return {
    text: 'Which sport would you like to play?',
    prompts: sportsOnOffer(catalog).map((sport) => SPORT_NAMES[sport]),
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
      offers.length > 0 && `You needn't wait: there is a court free on ${offerList(voice, offers)}.`,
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
