import { type Booking, countOf, formatDate, openingDateOf } from '@sports-complex/contract';
import { listBookings } from '../../bookings';
import type { Answer, Context, Desk } from '../ability';
import type { Focus } from '../dialogue/memory';
import { membersOf } from '../details/people';
import type { BookingFilter } from '../request';
import { screenCard } from '../wording/cards';
import { bullets, describe, namesOf, sentences, sportName, whenPhrase } from '../wording/phrases';

const HISTORY_LENGTH = 60;
const MAX_LISTED = 6;

/** Latest first, with any that is under way. */
export async function playedGames({ services, actor, bookings, now }: Desk): Promise<Booking[]> {
  const { items } = await listBookings(services, actor.id, { when: 'past', limit: HISTORY_LENGTH });
  const begun = bookings.filter(({ starts_at }) => Date.parse(starts_at) <= now);
  return [...begun, ...items].filter(({ status, sport }) => status !== 'cancelled' && sport);
}

export function focusOn({ catalog, actor }: Context, bookings: Booking[]): Focus {
  const [only, other] = bookings;
  const booking_ids = bookings.map(({ id }) => id);
  if (!only || other) return { booking_ids };
  const others = only.players.map(({ id }) => id).filter((id) => id !== actor.id);
  return {
    booking_ids,
    occasion: only,
    sport: only.sport ?? undefined,
    dates: [openingDateOf(catalog, only.starts_at)],
    person_ids: others.length === 1 ? others : undefined,
  };
}

export function listed(context: Context, bookings: Booking[]): string {
  const lines = bookings.map((booking) =>
    sentences(describe(context, booking), booking.status === 'held' && '(held until you pay)'),
  );
  const rest = lines.length - MAX_LISTED;
  return lines.length === 1
    ? ` ${lines[0]}.`
    : `:${bullets([...lines.slice(0, MAX_LISTED), ...(rest > 0 ? [`and ${rest} more`] : [])])}`;
}

export function noSuchBooking(context: Context, which: BookingFilter): Answer {
  const { bookings } = context;
  const focus = { booking_ids: [], dates: which.dates.length > 0 ? which.dates : undefined };
  if (bookings.length === 0)
    return {
      text: 'You have no upcoming bookings.',
      verdict: false,
      focus,
      cards: [screenCard('courts')],
      prompts: ['Find a court', 'Any open games?'],
    };
  const kind = which.sport ? sportName(which.sport) : which.type;
  const company = which.people.length > 0 && `with ${namesOf(membersOf(context, which.people))}`;
  const described = sentences(
    kind,
    'booking',
    company,
    whenPhrase(context, which) || (!kind && !company && 'like that'),
  );
  return {
    text: sentences(
      `You have no ${described}.`,
      company && "Other members' bookings are private.",
      `You do have${listed(context, bookings)}`,
    ),
    verdict: false,
    cards: [screenCard('bookings')],
    focus,
  };
}

export function askWhichBooking(context: Context, question: string, bookings: Booking[]): Answer {
  const { catalog } = context;
  return {
    text: question + bullets(bookings.slice(0, MAX_LISTED).map((booking) => describe(context, booking))),
    prompts: bookings.map(
      ({ starts_at }) =>
        `${formatDate(openingDateOf(catalog, starts_at))} at ${catalog.calendar.timeOf(starts_at)}`,
    ),
    focus: focusOn(context, bookings),
  };
}

export function tooLateTo(context: Context, verb: 'cancel' | 'move', booking: Booking): string {
  const hours = booking.cancel_notice_hours;
  const closes = hours > 0 ? `${countOf(hours, 'hour')} before the start` : 'at the start';
  return `It's too late to ${verb} ${describe(context, booking)}: that closes ${closes}. The desk may be able to help.`;
}
