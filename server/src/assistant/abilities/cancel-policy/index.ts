import { type Booking, countOf, formatInstant, toInstant } from '@sports-complex/contract';
import type { Ability, Context } from '../../ability';
import { focusOn, tooLateTo } from '../../answer/bookings';
import { isSpecific, matching, picksBooking, whichOf } from '../../details/bookings';
import { inFocus } from '../../dialogue/memory';
import { request } from '../../request';
import { names, says, valuesOf } from '../../understand';
import { deskCard, screenCard } from '../../wording/cards';
import { describe, sentences } from '../../wording/phrases';

export function wordPolicy({ catalog: { rules } }: Context): string {
  const notice =
    rules.cancel_notice_hours > 0
      ? `${countOf(rules.cancel_notice_hours, 'hour')} before it starts`
      : 'it starts';
  return sentences(
    `You can cancel or move a booking free of charge until ${notice}, and anything paid is refunded as credit. After that only the desk can help.`,
    rules.undo_minutes > 0 &&
      `A new booking can always be undone within ${countOf(rules.undo_minutes, 'minute')}.`,
  );
}

function termsOf(context: Context, booking: Booking): string {
  const { cancel_until, cancel_notice_hours, paid_cents } = booking;
  if (cancel_until < toInstant(context.now)) return tooLateTo(context, 'cancel', booking);
  return sentences(
    `${describe(context, booking)} can be cancelled or moved free of charge until ${formatInstant(context.catalog.calendar, cancel_until)} (the notice is ${countOf(cancel_notice_hours, 'hour')}).`,
    paid_cents > 0
      ? 'What was paid is refunded as credit.'
      : 'Nothing is paid yet; any payment is refunded as credit.',
  );
}

export const cancelPolicy: Ability<'cancel_policy'> = {
  purpose: "The terms for cancelling, or one booking's deadline.",
  thread: 'rules',
  follows: picksBooking,

  read(clause, reading) {
    const [event_id] = names(clause, 'event')
      ? valuesOf(clause, 'event')
      : (inFocus(reading.memory, 'event_ids', 1) ?? []);
    if (event_id && !says(clause, 'game') && !names(clause, 'day'))
      return request('events', { about: 'leave', event_id });
    const which = whichOf(clause, reading);
    return request('cancel_policy', { which: isSpecific(which) ? which : null });
  },

  answer(desk, { which }) {
    const meant = which ? matching(desk, desk.bookings, which).slice(0, 3) : [];
    const isLate = meant.some(({ cancel_until }) => cancel_until < toInstant(desk.now));
    return {
      text: meant.map((booking) => termsOf(desk, booking)).join('\n') || wordPolicy(desk),
      cards: [isLate ? deskCard(desk) : screenCard('bookings')],
      prompts: ['Cancel a booking', 'My bookings'],
      focus: meant.length > 0 ? focusOn(desk, meant) : {},
    };
  },
};
