import { type Booking, type ChatCard, type Debt, equalShareOf, isAllowed } from '@sports-complex/contract';
import { selectUsers } from '../../../accounts';
import { readEvent } from '../../../events';
import { listDebtsOf } from '../../../payments';
import type { Ability, Answer, Desk } from '../../ability';
import { focusOn, noSuchBooking, playedGames } from '../../answer/bookings';
import { writtenOn } from '../../answer/facts';
import { isSpecific, matching, picksBooking, whichOf } from '../../details/bookings';
import { inFocus } from '../../dialogue/memory';
import { type BookingFilter, request } from '../../request';
import { names, says, valuesOf } from '../../understand';
import { deskCard, placeLabel, screenCard } from '../../wording/cards';
import { bullets, describe, money, sentences } from '../../wording/phrases';

const MAX_LISTED = 5;
const TOPPING_UP = 'To top up, pay at the desk, and staff add it to your credit.';

async function creditOf({ services, actor }: Desk): Promise<number> {
  return (await selectUsers(services.db).where('id', '=', actor.id).executeTakeFirst())?.credit_cents ?? 0;
}

/** What is left of the member's own share. */
function shareDue({ actor }: Desk, { players, share_cents }: Booking): number {
  return Math.max(0, share_cents - (players.find(({ id }) => id === actor.id)?.paid_cents ?? 0));
}

/** The owner answers for all that is due, and another player for their share. */
const dueFrom = (desk: Desk, booking: Booking): number =>
  booking.user_id === desk.actor.id ? booking.due_cents : shareDue(desk, booking);

/** A card for each booking on which the member's credit covers what they owe, or at least their share. */
export async function payCards(desk: Desk, bookings: Booking[]): Promise<ChatCard[]> {
  const credit = await creditOf(desk);
  return bookings
    .filter((booking) => dueFrom(desk, booking) > 0 && isAllowed('pay', booking, desk.actor, desk.now))
    .filter((booking) => credit >= Math.min(dueFrom(desk, booking), shareDue(desk, booking) || Infinity))
    .slice(0, MAX_LISTED)
    .map((booking) => ({
      type: 'pay',
      label: `Pay for ${placeLabel(desk, booking)}`,
      booking_id: booking.id,
    }));
}

function debtCard(
  desk: Desk,
  { type, id, description, due_cents }: Pick<Debt, 'type' | 'id' | 'description' | 'due_cents'>,
): ChatCard {
  return { type: 'pay', label: `Pay ${money(desk, due_cents)}`, detail: description, [`${type}_id`]: id };
}

function creditNote(desk: Desk, credit: number, needed: number): string {
  const short =
    credit < needed &&
    `, ${money(desk, needed - credit)} too little for all of it; the rest can be paid at the desk`;
  return `You have ${money(desk, credit)} of credit${short || ''}.`;
}

async function answerOwed(desk: Desk): Promise<Answer> {
  const [{ items, total_cents }, credit] = await Promise.all([
    listDebtsOf(desk.services, desk.actor.id),
    creditOf(desk),
  ]);
  if (total_cents === 0)
    return {
      text: `You owe nothing, and have ${money(desk, credit)} of credit.`,
      cards: [screenCard('credit')],
    };
  const shown = items.slice(0, MAX_LISTED);
  const payable = shown.filter(({ due_cents }) => due_cents <= credit);
  const lines = shown
    .filter((debt) => !payable.includes(debt))
    .map(({ description, due_cents }) => `${money(desk, due_cents)} for ${description}`);
  return {
    text: `You owe ${money(desk, total_cents)}. ${creditNote(desk, credit, total_cents)}${bullets(lines)}`,
    cards: [
      ...payable.map((debt) => debtCard(desk, debt)),
      ...(payable.length < items.length ? [screenCard('credit')] : []),
    ],
    focus: { booking_ids: [] },
  };
}

async function answerFee(desk: Desk, eventId: string): Promise<Answer> {
  const [{ title, fee_cents, my_registration: entry }, credit] = await Promise.all([
    readEvent(desk.services, desk.actor.id, eventId),
    creditOf(desk),
  ]);
  const focus = { event_ids: [eventId] };
  if (fee_cents === 0) return { text: `${title} is free to enter.`, focus };
  if (!entry)
    return {
      text: `You aren't registered for ${title}. Its fee is paid after registering, at the desk or from your credit.`,
      cards: [{ type: 'open_event', label: title, event_id: eventId }],
      focus,
    };
  if (entry.user_id !== desk.actor.id || entry.due_cents === 0)
    return { text: `You have nothing to pay for ${title}.`, focus };
  return {
    text: `${money(desk, entry.due_cents)} is due for ${title}. ${creditNote(desk, credit, entry.due_cents)}`,
    cards: [
      credit >= entry.due_cents
        ? debtCard(desk, { ...entry, type: 'registration', description: title })
        : screenCard('credit'),
    ],
    focus,
  };
}

async function answerForBookings(desk: Desk, which: BookingFilter, isShare: boolean): Promise<Answer> {
  const isPast = which.dates.length > 0 && which.dates.every((date) => date < desk.today);
  const meant = matching(desk, isPast ? await playedGames(desk) : desk.bookings, which).slice(0, MAX_LISTED);
  if (meant.length === 0) return noSuchBooking(desk, which);
  const lines = meant.map((booking) => {
    const [game, share, due] = [
      describe(desk, booking),
      money(desk, booking.share_cents),
      dueFrom(desk, booking),
    ];
    const each = equalShareOf(booking, desk.catalog.currency);
    if (isShare)
      return `Your share of ${game} is ${share}${each === booking.share_cents ? '' : ` and the others' ${money(desk, each)}`}, of ${money(desk, booking.price_cents)} in all.`;
    if (due === 0) return `${game} is already paid.`;
    return `${money(desk, due)} is due from you for ${game}${due === booking.share_cents ? '' : `, and your own share is ${share}`}.`;
  });
  const needed = meant.reduce(
    (sum, booking) => sum + Math.min(dueFrom(desk, booking), isShare ? shareDue(desk, booking) : Infinity),
    0,
  );
  return {
    text: sentences(...lines, needed > 0 && creditNote(desk, await creditOf(desk), needed)),
    cards: await payCards(desk, meant),
    focus: focusOn(desk, meant),
  };
}

export const pay: Ability<'pay'> = {
  purpose: "The member's credit, debts and shares, cards to pay them, and ways to pay.",
  thread: 'payment',
  weigh: (clause) => (names(clause, 'event') ? 1.5 : 1),
  follows: picksBooking,

  read(clause, reading) {
    const which = whichOf(clause, reading);
    const isAll = says(clause, 'everything') || (reading.about === 'owed' && which.booking_ids);
    const [event_id] = names(clause, 'event')
      ? valuesOf(clause, 'event')
      : names(clause, 'day') || isAll
        ? []
        : (inFocus(reading.memory, 'event_ids', 1) ?? []);
    return request('pay', {
      about: reading.before?.about === 'credit' ? 'pay' : reading.about,
      event_id,
      which: isSpecific(which) && !isAll ? which : null,
    });
  },

  async answer(desk, { about, which, event_id }) {
    const isOfSomething = about === 'pay' || about === 'owed' || about === 'share';
    if (isOfSomething && event_id && desk.events.some(({ id }) => id === event_id))
      return answerFee(desk, event_id);
    if ((isOfSomething || (about === 'credit' && !which?.booking_ids)) && which)
      return answerForBookings(desk, which, about === 'share');
    if (about === 'pay' || about === 'owed') return answerOwed(desk);
    if (about === 'share')
      return {
        text: "A court's price is split evenly among its players, and each can pay their own share from credit or at the desk.",
        verdict: true,
        cards: [screenCard('bookings')],
      };
    if (about === 'methods') {
      const written = writtenOn(desk, 'to pay', 'payment', 'paying');
      return {
        text: sentences(
          written?.text,
          'You can pay at the desk, or in the app from your credit.',
          `You have ${money(desk, await creditOf(desk))}.`,
        ),
        cards: [deskCard(desk)],
      };
    }
    const [credit, { total_cents }] = await Promise.all([
      creditOf(desk),
      listDebtsOf(desk.services, desk.actor.id),
    ]);
    const more = {
      credit: credit === 0 && TOPPING_UP,
      top_up: TOPPING_UP,
      history: 'My credit lists every payment and refund.',
    };
    const owed = about === 'credit' && total_cents > 0 ? `, and owe ${money(desk, total_cents)}` : '';
    return {
      text: sentences(`You have ${money(desk, credit)} of credit${owed}.`, more[about]),
      cards: [screenCard('credit'), ...(about === 'top_up' ? [deskCard(desk)] : [])],
      prompts: ['What do I owe?', 'How do I top up?'],
    };
  },
};
