import { type Booking, formatInstant, isAllowed, whyNotAllowed } from '@sports-complex/contract';
import type { Ability, Answer, Context } from '../../ability';
import { focusOn, noSuchBooking, tooLateTo } from '../../answer/bookings';
import { isSpecific, matching, picksBooking, whichOf } from '../../details/bookings';
import { request } from '../../request';
import { oddsOf, says } from '../../understand';
import { deskCard, leaveCard, placeLabel } from '../../wording/cards';
import { describe, sentences } from '../../wording/phrases';

/** A cancel card does harm when it wasn't asked for, so a less sure message only gets its booking shown. */
const SURE_ENOUGH = 0.4;

/** The owner cancels, another player leaves, and past the deadline only the desk can help. */
export function wayOutOf(context: Context, booking: Booking): Required<Pick<Answer, 'text' | 'cards'>> {
  const { actor, now, catalog } = context;
  const denial = whyNotAllowed('cancel', booking, actor, now);
  if (denial?.code === 'forbidden' && isAllowed('leave', booking, actor, now)) {
    const text = `${describe(context, booking)} is ${booking.players[0]?.name}'s booking, so you can't cancel it, but you can leave it.`;
    return { text, cards: [leaveCard(context, booking)] };
  }
  if (denial)
    return {
      text: denial.code === 'too_late' ? tooLateTo(context, 'cancel', booking) : denial.message,
      cards: [deskCard(context)],
    };
  const isBound = booking.status !== 'held' && Date.parse(booking.cancel_until) >= now;
  return {
    text: sentences(
      `You can cancel ${describe(context, booking)}`,
      isBound
        ? `free of charge until ${formatInstant(catalog.calendar, booking.cancel_until)}.`
        : 'at any time.',
      booking.paid_cents > 0 && 'What was paid is refunded as credit.',
    ),
    cards: [
      { type: 'cancel_booking', label: `Cancel ${placeLabel(context, booking)}`, booking_id: booking.id },
    ],
  };
}

export const cancelBooking: Ability<'cancel_booking'> = {
  purpose: 'Offer a card to cancel a booking, only if the member asked to or cannot come.',
  thread: 'bookings',
  isTask: true,
  follows: (clause, context) => picksBooking(clause, context) && !clause.words.includes('instead'),

  read(clause, reading) {
    const which = whichOf(clause, reading);
    const isSure = reading.before || oddsOf(clause, 'cancel_booking') >= SURE_ENOUGH;
    return isSure
      ? request('cancel_booking', { which, all: says(clause, 'all') })
      : request('my_bookings', { which });
  },

  answer(desk, { which, all }) {
    const meant = matching(desk, desk.bookings, which);
    if (meant.length === 0) return noSuchBooking(desk, which);
    const open = meant.filter((booking) => isAllowed('cancel', booking, desk.actor, desk.now));
    const shown = open.length > 1 && !all && !isSpecific(which) ? open : meant;
    const ways = shown.map((booking) => wayOutOf(desk, booking));
    const texts = ways
      .filter((_, index) => open.length < 2 || !open.includes(shown[index]!))
      .map(({ text }) => text);
    return {
      text: sentences(
        open.length > 1 &&
          (all || which.dates.length > 1
            ? 'Tap each booking to cancel it.'
            : 'Which booking do you want to cancel?'),
        ...texts,
      ),
      cards: ways.flatMap(({ cards }) => cards),
      prompts: open.length === 1 ? ['Move it instead', 'My bookings'] : ['My bookings'],
      focus: focusOn(desk, open.length > 0 ? open : meant),
    };
  },
};
