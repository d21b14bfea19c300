import { type ChatCard, type Understood, minutesIn, openingDateOf } from '@sports-complex/contract';
import { findFreePlaces, nearestFreePlaces } from '../../availability';
import { whyNotBookable } from '../../bookings';
import type { RequestOf } from '../request';
import { isBookedAs } from '../time-window';
import { wordAlreadyBooked } from '../wording/bookings';
import { offerCard } from '../wording/cards';
import { sentences } from '../wording/phrases';
import { CHOICE_GONE, wordChoice, wordNothingToChoose } from '../wording/talk';
import type { Answer, Desk } from './answer';
import { overlappingPlaces } from './bookings';
import { answerEvents } from './events';
import { upcomingBookings } from './upcoming';

type BookingCard = Extract<ChatCard, { type: 'book_court' | 'reserve_kiosk' }>;

const isBookingCard = (card: ChatCard): card is BookingCard =>
  card.type === 'book_court' || card.type === 'reserve_kiosk';

async function isStillFree(desk: Desk, card: ChatCard): Promise<boolean> {
  if (!('resource_id' in card)) return true;
  const { services, catalog, actor } = desk;
  const minutes = minutesIn(card);
  const places = await findFreePlaces(services, {
    type: catalog.resources.get(card.resource_id)?.type ?? 'court',
    dates: [openingDateOf(catalog, card.starts_at)],
    resource_ids: [card.resource_id],
    minutes,
  });
  if (card.type === 'move_booking') {
    const moved = (await upcomingBookings(services, actor.id)).find(({ id }) => id === card.booking_id);
    if (!moved) return false;
    places.push(...(await overlappingPlaces(desk, moved, minutes)));
  }
  return places.some(
    ({ resource_id, starts_at }) => resource_id === card.resource_id && starts_at === card.starts_at,
  );
}

function understoodFrom({ catalog }: Desk, card: BookingCard): Understood {
  return {
    sport: catalog.resources.get(card.resource_id)?.sport ?? null,
    dates: [openingDateOf(catalog, card.starts_at)],
    from: catalog.calendar.timeOf(card.starts_at),
    to: null,
    minutes: minutesIn(card),
  };
}

/** Shows again what was offered before, having checked that it is still free. */
export async function answerChoice(
  desk: Desk,
  { index, insists }: RequestOf<'choose'>,
  offered: ChatCard[],
): Promise<Answer> {
  const chosen = index === null || index >= offered.length ? offered : offered.slice(index, index + 1);
  if (chosen.length === 0) return wordNothingToChoose(insists);
  const [only] = chosen;
  if (chosen.length === 1 && only?.type === 'open_event' && !insists)
    return answerEvents(desk, {
      intent: 'events',
      event_id: only.event_id,
      sport: null,
      type: null,
      dates: [],
      mine: false,
      brief: false,
    });
  const own = (await upcomingBookings(desk.services, desk.actor.id)).filter((booking) =>
    chosen.some((card) => isBookedAs(card, booking)),
  );
  // The member has confirmed a card since it was offered.
  if (own.length > 0) return { ...wordAlreadyBooked(desk, own), booking_ids: own.map(({ id }) => id) };
  const isLive = await Promise.all(chosen.map((card) => isStillFree(desk, card)));
  const live = chosen.filter((_, place) => isLive[place]);
  const gone = live.length === 0 ? chosen.find(isBookingCard) : undefined;
  const cards = gone
    ? (await nearestFreePlaces(desk.services, gone)).map((offer) => offerCard(desk, offer))
    : live;
  const first = cards.find(isBookingCard);
  const refusal = first && (await whyNotBookable(desk.services, desk.actor, first));
  const wording = cards.length > 0 ? wordChoice(cards, insists) : wordNothingToChoose(insists);
  return {
    ...wording,
    text: sentences(gone && CHOICE_GONE, wording.text, refusal),
    understood: chosen.length === 1 && only?.type === 'book_court' ? understoodFrom(desk, only) : undefined,
  };
}
