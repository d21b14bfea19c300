import { openingDateOf } from '@sports-complex/contract';
import type { AssistantRequest, CourtSearch } from '../request';
import { bookingsMatching } from '../time-window';
import type { Clause } from './clauses';
import type { Context } from './context';
import { kioskSearchOf } from './kiosk-searches';
import { changedMove, moveInstead, moveOf } from './moves';
import { filterOf } from './own-bookings';
import { OTHER_COURT, courtSearchOf, timeWishOf } from './searches';

/** The card that "the second one" or "the 7pm one" points at. */
export function chosenCard(clause: Clause, { memory, calendar }: Context): number | null {
  const { choice, shape } = clause;
  const choices = memory.offered.filter(({ type }) => type !== 'watch_slot');
  if (choice !== null) return choice < 0 ? choices.length - 1 : choice;
  if (shape.has('(?:the|that) (?:later|earlier) one') && choices.length > 1)
    return shape.has('later') ? choices.length - 1 : 0;
  const prices = choices.map((card) => ('price_cents' in card ? card.price_cents : Infinity));
  if (shape.has('cheap\\w* one') && new Set(prices).size > 1) return prices.indexOf(Math.min(...prices));
  if (shape.has('^NUMBER$') && clause.number && clause.number <= choices.length) return clause.number - 1;
  const from = timeWishOf(clause)?.from;
  if (clause.dates.length > 0 || !(clause.intent === 'do_it' || shape.has('one|take|go with'))) return null;
  if (!from && !clause.resources) return null;
  const index = choices.findIndex((card) => {
    if (!('resource_id' in card)) return false;
    const [hour = 0, minute = 0] = calendar.timeOf(card.starts_at).split(':').map(Number);
    const gap = from ? hour * 60 + minute - from.minutes : 0;
    return (
      (gap === 0 || (gap === 12 * 60 && !from?.settled)) &&
      (clause.resources?.some(({ id }) => id === card.resource_id) ?? true)
    );
  });
  return index < 0 ? null : index;
}

/** "And on sunday?" straight after a question about the hours, or "and tennis?" after one about prices. */
function sideQuestionAgain(clause: Clause, previous: AssistantRequest | null): AssistantRequest | null {
  const [sport] = clause.sports;
  const hasWhen = clause.dates.length > 0 || timeWishOf(clause) !== null;
  if (previous?.intent === 'hours' && clause.dates.length > 0 && !sport && !clause.time)
    return { ...previous, dates: clause.dates };
  if (hasWhen || clause.shape.has('then|please|go|take|deal')) return null;
  if (previous?.intent === 'prices' && (sport || clause.minutes || clause.resources)) {
    const resource_ids = clause.resources?.map(({ id }) => id) ?? (sport ? null : previous.resource_ids);
    return {
      ...previous,
      type: 'court',
      resource_ids,
      sport: sport ?? (clause.resources ? null : previous.sport),
      minutes: clause.minutes ?? previous.minutes,
    };
  }
  return previous?.intent === 'standing' && sport ? { ...previous, sport } : null;
}

/** "The second one, for 2 hours" is a search of that card's court and time. */
function searchFromCard(clause: Clause, index: number | null, context: Context): CourtSearch | null {
  const { memory, timetable, calendar } = context;
  const card = memory.offered[index ?? 0];
  if (card?.type !== 'book_court' || !clause.minutes) return null;
  return {
    ...courtSearchOf(clause, context),
    resource_ids: [card.resource_id],
    dates: [openingDateOf(timetable, card.starts_at)],
    time: { kind: 'at', from: calendar.timeOf(card.starts_at), to: null },
  };
}

/** A fragment changes the part that it names of whatever the conversation is about. */
export function followUp(clause: Clause, context: Context): AssistantRequest[] {
  const { subject, previous, court } = context.memory;
  const index = chosenCard(clause, context);
  const isBookingList =
    subject?.intent === 'my_bookings' ||
    (subject?.intent === 'move_booking' && context.memory.booking_ids.length > 1);
  if (
    !isBookingList &&
    !clause.shape.has(OTHER_COURT) &&
    (index !== null || (clause.shape.has('(?:that|this) one') && clause.dates.length === 0))
  )
    return [searchFromCard(clause, index, context) ?? { intent: 'choose', index, insists: false }];

  const again = sideQuestionAgain(clause, previous);
  if (again) {
    // In the middle of a search it could mean either, so both are answered.
    return subject?.intent === 'find_court' && !clause.resources
      ? [again, courtSearchOf(clause, context)]
      : [again];
  }
  const isNewSearch =
    clause.sports.length > 0 && (clause.dates.length > 0 || clause.time !== null) && !clause.shape.has('one');
  const [sport = null] = clause.sports;
  switch (isNewSearch || clause.shape.has('courts') ? null : subject?.intent) {
    case 'find_kiosk':
      return [sport ? courtSearchOf(clause, context) : kioskSearchOf(clause, context)];
    case 'move_booking':
      return subject?.intent === 'move_booking' ? [changedMove(clause, subject, context)] : [];
    case 'cancel_booking':
      if (
        clause.shape.has('instead') &&
        context.memory.booking_ids.length === 1 &&
        bookingsMatching(context.timetable, context.bookings, filterOf(clause, context)).length === 0
      )
        return [moveInstead(clause, context)];
      return [{ intent: 'cancel_booking', which: filterOf(clause, context) }];
    case 'my_bookings':
      if (clause.shape.has('one to (?:DAY|TIME|NUMBER)')) return [moveOf(clause, context)];
      if (court && (clause.time || clause.minutes || clause.shape.has('later|earlier|cheaper|court'))) break;
      if (
        context.memory.booking_ids.length === 1 &&
        clause.shape.has('later|earlier|too (?:early|late)|instead')
      )
        return [moveInstead(clause, context)];
      return [{ intent: 'my_bookings', which: filterOf(clause, context) }];
    case 'events':
      if (court && (!sport || clause.time)) break;
      return [
        {
          intent: 'events',
          sport,
          dates: clause.dates,
          event_id: null,
          type: null,
          mine: false,
          brief: false,
        },
      ];
    case 'watch_slot': {
      const search = courtSearchOf(clause, context);
      return [{ intent: 'watch_slot', sport: search.sport, dates: search.dates, time: search.time }];
    }
  }
  return [courtSearchOf(clause, context)];
}
