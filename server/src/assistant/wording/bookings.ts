import {
  type Booking,
  CANCEL_NOTICE_HOURS,
  type Offer,
  cancelDeadline,
  countOf,
  formatDate,
  formatInstant,
  formatSpan,
  formatWeekday,
  openingDateOf,
} from '@sports-complex/contract';
import type { BookingFilter, MoveTarget } from '../request';
import { cancelCard, moveCard, screenCard } from './cards';
import { type Voice, type Wording, bullets, eitherOf, sentences, sportName, whenPhrase } from './phrases';
import { type Findings, obstacleSentences } from './findings';

export const describe = ({ catalog }: Voice, booking: Booking): string =>
  `${booking.resource_name} on ${formatSpan(catalog.calendar, booking)}`;

function status({ status: state, payment_status }: Booking): string {
  if (state === 'held') return 'held until you pay';
  return payment_status === 'paid' ? 'paid' : 'confirmed, pay at the desk';
}

function listed(voice: Voice, bookings: Booking[]): string {
  return bullets(bookings.map((booking) => `${describe(voice, booking)} (${status(booking)})`));
}

export function wordNoBooking(voice: Voice, which: BookingFilter, all: Booking[]): Wording {
  if (which.dates.length > 0 && which.dates.every((date) => date < voice.today))
    return {
      text: 'I only look at what is coming up. Earlier bookings are under Past in My bookings.',
      cards: [screenCard('bookings')],
    };
  if (all.length === 0) {
    return {
      text: 'You have no upcoming bookings.',
      cards: [screenCard('courts')],
      prompts: ['Find a court', 'Reserve a kiosk'],
    };
  }
  const kind = which.sport ? sportName(which.sport) : which.type;
  return {
    text: `${sentences('You have no', kind, 'booking', whenPhrase(which, voice.today) || (!kind && 'like that'))}. You do have:${listed(voice, all)}`,
    cards: [screenCard('bookings')],
  };
}

export function wordBookings(voice: Voice, bookings: Booking[]): Wording {
  return {
    text: `You have ${countOf(bookings.length, 'booking')}:${listed(voice, bookings)}`,
    cards: [screenCard('bookings')],
    prompts:
      bookings.length === 1
        ? ['Move it', 'Cancel it', 'A kiosk afterwards?']
        : ['Move a booking', 'Cancel a booking'],
  };
}

export function wordAlreadyBooked(voice: Voice, bookings: Booking[]): Wording {
  return { ...wordBookings(voice, bookings), text: `That's yours:${listed(voice, bookings)}` };
}

function tooLate(voice: Voice, bookings: Booking[], verb: string): string {
  const reasons = bookings.map((booking) =>
    verb === 'move' && booking.status === 'held'
      ? `${describe(voice, booking)} is only held, and can't be moved until it is confirmed.`
      : `It's too late to ${verb} ${describe(voice, booking)}: that closes ${CANCEL_NOTICE_HOURS} hours before the start. The desk may be able to help.`,
  );
  return sentences(...reasons);
}

export function wordCancel(voice: Voice, open: Booking[], closed: Booking[]): Wording {
  const [only] = open;
  const one =
    only &&
    sentences(
      `You can cancel ${describe(voice, only)}`,
      only.status === 'held'
        ? 'at any time.'
        : `free of charge until ${formatInstant(voice.catalog.calendar, cancelDeadline(only.starts_at))}.`,
      only.payment_status === 'paid' && 'What you paid returns to your credit.',
      'Tap the card to confirm.',
    );
  return {
    text: sentences(
      open.length > 1 ? 'Which booking do you want to cancel? Tap it to confirm.' : one,
      tooLate(voice, closed, 'cancel'),
    ),
    cards: open.length > 0 ? open.map((booking) => cancelCard(voice, booking)) : [screenCard('bookings')],
    prompts: open.length === 1 ? ['Move it instead', 'My bookings'] : ['My bookings'],
  };
}

export function wordUnmovable(voice: Voice, closed: Booking[]): Wording {
  return { text: tooLate(voice, closed, 'move'), cards: [screenCard('bookings')] };
}

export function askWhichToMove(voice: Voice, bookings: Booking[]): Wording {
  const { catalog } = voice;
  const dayOf = ({ starts_at }: Booking): string => openingDateOf(catalog, starts_at);
  return {
    text: `Which booking do you want to move?${listed(voice, bookings)}`,
    prompts: bookings.map(
      (booking) => `${formatDate(dayOf(booking))} at ${catalog.calendar.timeOf(booking.starts_at)}`,
    ),
  };
}

export function wordMove(
  voice: Voice,
  booking: Booking,
  target: MoveTarget | null,
  findings: Findings,
  closed: Booking[],
): Wording {
  const { offers, isNearest, obstacles } = findings;
  const choose = isNearest
    ? 'These are the nearest free times.'
    : 'Tap a card to confirm; you keep your slot until then.';
  const courts = target?.resource_ids?.flatMap((id) => voice.catalog.resources.get(id)?.name ?? []) ?? [];
  const where = courts.length > 0 && `on ${eitherOf(courts)}`;
  const day = formatWeekday(openingDateOf(voice.catalog, booking.starts_at));
  return {
    text: sentences(
      tooLate(voice, closed, 'move'),
      target
        ? `You have ${describe(voice, booking)}, and want it ${sentences(where, whenPhrase(target, voice.today))} instead.`
        : `When would you like to move ${describe(voice, booking)} to?`,
      obstacleSentences(voice, obstacles),
      offers.length > 0 ? choose : 'I found no free time to move it to.',
    ),
    cards: offers.map((offer: Offer) => moveCard(voice, booking, offer)),
    prompts: ['An hour later', 'An hour earlier', day === 'Sat' ? 'Sunday' : 'Saturday'],
  };
}
