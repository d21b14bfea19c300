import {
  BOOKING_DAYS_AHEAD,
  type Offer,
  WEEKDAY_NAMES,
  formatDate,
  formatTimes,
  lastBookableDate,
  openSpan,
  weekdayOf,
} from '@sports-complex/contract';
import { type Voice, listOf, sentences } from './phrases';

/** Why nothing fits on a day. */
export type Obstacle = {
  date: string;
  reason: 'past' | 'too_far' | 'closed' | 'outside_hours' | 'between_slots' | 'taken';
  /** Several slots in a row were wanted, so single ones may still be free. */
  isLong: boolean;
};

/** With `isNearest`, nothing fitted and the offers are the closest that there are. */
export type Findings = {
  offers: Offer[];
  hasOtherTimes: boolean;
  isNearest: boolean;
  obstacles: Obstacle[];
  refusal: string | null;
};

function obstacleSentence({ catalog, now }: Voice, { date, reason, isLong }: Obstacle): string {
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
      return isLong
        ? 'Nothing is free for that long: it is partly or fully booked.'
        : 'Nothing is free then: it is fully booked.';
  }
}

export function obstacleSentences(voice: Voice, obstacles: Obstacle[]): string {
  const firstOfEach = obstacles.filter(
    ({ reason }, index) => obstacles.findIndex((other) => other.reason === reason) === index,
  );
  return sentences(...firstOfEach.map((obstacle) => obstacleSentence(voice, obstacle)));
}

/** "at 18:00 and 20:00", with the day of each unless it is the only one that was asked for. */
export function offerList({ catalog: { calendar } }: Voice, offers: Offer[], asked: string[]): string {
  const days = [...new Set(offers.map(({ starts_at }) => calendar.dateOf(starts_at)))];
  const timesOn = (day: string): string => {
    const ofDay = offers.filter(({ starts_at }) => calendar.dateOf(starts_at) === day);
    // A kiosk's period is hours long, so its end matters too.
    const times = ofDay.map((offer) =>
      offer.sport ? calendar.timeOf(offer.starts_at) : formatTimes(calendar, offer),
    );
    return `${ofDay[0]?.sport ? 'at' : 'for'} ${listOf([...new Set(times)])}`;
  };
  if (asked.length === 1 && days.join() === asked.join()) return timesOn(asked.join());
  return `on ${days.map((day) => `${formatDate(day)} ${timesOn(day)}`).join(', ')}`;
}

/** `found` is what to say when the offers fit. */
export function outcome(voice: Voice, findings: Findings, asked: string[], found: string): string {
  const { offers, isNearest, obstacles, refusal } = findings;
  const nearest =
    offers.length > 0
      ? `The nearest free times are ${offerList(voice, offers, asked)}.`
      : `I found nothing else in the next ${BOOKING_DAYS_AHEAD} days.`;
  return sentences(
    obstacleSentences(voice, obstacles),
    isNearest ? nearest : found,
    refusal && `Before you tap: ${refusal}`,
  );
}
