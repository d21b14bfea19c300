import { type ChatCard, minutesIn, minutesOfDay, openingDateOf } from '@sports-complex/contract';
import type { Context } from '../../ability';
import { isBookedAs } from '../../details/bookings';
import { peopleOf } from '../../details/people';
import { timeWishOf } from '../../details/times';
import { type AssistantRequest, request } from '../../request';
import { type Clause, NOON, names, says, valuesOf } from '../../understand';

const choicesOf = ({ memory }: Context): ChatCard[] => memory.offer?.cards ?? [];

/** The card that "the second one", "the later one" or "the 7pm one" points at. */
export function chosenIndex(clause: Clause, context: Context): number | null {
  const cards = choicesOf(context).filter(
    ({ type }, _, all) => type !== 'watch_slot' || all[0]!.type === type,
  );
  const [[choice], [number]] = [valuesOf(clause, 'choice'), valuesOf(clause, 'number')];
  if (cards.length === 0 || names(clause, 'day')) return null;
  if (choice !== undefined) return choice < 0 ? cards.length - 1 : choice;
  if (clause.words.length === 1 && number && number <= cards.length) return number - 1;
  if (!clause.words.includes('one') || !clause.words.includes('the')) return null;
  if (says(clause, 'later', 'earlier') && cards.length > 1)
    return says(clause, 'later') ? cards.length - 1 : 0;
  const start = timeWishOf(clause)?.from?.minutes;
  const index = cards.findIndex(
    (card) =>
      'resource_id' in card &&
      (minutesOfDay(context.catalog.calendar.timeOf(card.starts_at)) - start!) % NOON === 0,
  );
  return index < 0 ? null : index;
}

/** The request that gives just this card again, so that it is checked against things as they now are. */
function narrowedTo(
  card: ChatCard | undefined,
  from: AssistantRequest,
  clause: Clause,
  { catalog }: Context,
): AssistantRequest {
  if (card?.type === 'open_event') return request('events', { about: 'about', event_id: card.event_id });
  if (!card || !('resource_id' in card)) {
    return card && 'booking_id' in card && card.booking_id && 'which' in from
      ? request(from.intent, { ...from, which: { booking_ids: [card.booking_id] } })
      : from;
  }
  const place = {
    resource_ids: [card.resource_id],
    sport: catalog.resources.get(card.resource_id)?.sport,
    dates: [openingDateOf(catalog, card.starts_at)],
    time: { kind: 'at', from: catalog.calendar.timeOf(card.starts_at), to: null } as const,
    minutes: clause.when.minutes ?? minutesIn(card),
  };
  if (card.type === 'reserve_kiosk') return request('find_kiosk', place);
  if (card.type === 'move_booking')
    return request('move_booking', { which: { booking_ids: [card.booking_id] }, to: place });
  const people = peopleOf(
    clause,
    card.player_ids?.map((id) => [id]),
  );
  return request('find_court', { ...place, people, resource_ids: null, preferred_court: card.resource_id });
}

/** Taking up an offer, or insisting that the assistant confirm it. It has no answer of its own. */
export function readChoice(clause: Clause, context: Context, about: string | null): AssistantRequest[] {
  const { offer, turns } = context.memory;
  const cards = choicesOf(context);
  const made = context.bookings.filter((booking) => cards.some((card) => isBookedAs(card, booking)));
  const index = chosenIndex(clause, context);
  if (made.length > 0 && index === null)
    return [
      request('my_bookings', {
        about: 'check',
        expects: true,
        which: { booking_ids: made.map(({ id }) => id) },
      }),
    ];
  const reminder = about === 'insist' ? [request('talk', { about: 'only_you' })] : [];
  if (!offer)
    return [
      ...reminder,
      request('talk', { about: about === 'accept' && turns.length > 0 ? 'thanks' : 'no_offer' }),
    ];
  return [...reminder, narrowedTo(index === null ? undefined : cards[index], offer.request, clause, context)];
}
