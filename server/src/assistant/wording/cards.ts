import {
  type Booking,
  type ChatCard,
  type ChatScreen,
  type Offer,
  formatInstant,
  formatSpan,
} from '@sports-complex/contract';
import type { Context } from '../ability';
import { money, namesOf } from './phrases';

const SCREEN_LABELS: Record<ChatScreen, string> = {
  home: 'Go to Home',
  courts: 'See all courts',
  kiosks: 'See all kiosks',
  bookings: 'My bookings',
  events: 'See all events',
  ranking: 'Open the ranking',
  players: 'Find a player',
  friends: 'My friends',
  record_result: 'Record a result',
  challenge: 'Send a challenge',
  credit: 'My credit',
  inbox: 'Open the inbox',
  settings: 'Open settings',
};

export function screenCard(screen: ChatScreen): ChatCard {
  return { type: 'open_screen', screen, label: SCREEN_LABELS[screen] };
}

export function deskCard({ message }: Pick<Context, 'message'>): ChatCard {
  return { type: 'message_desk', label: 'Ask the desk', text: message };
}

/** "Padel 1, Sat 13 Mar, 10:00" */
export function placeLabel(
  { catalog }: Context,
  place: Pick<Booking, 'resource_name' | 'starts_at'>,
): string {
  return `${place.resource_name}, ${formatInstant(catalog.calendar, place.starts_at)}`;
}

export function offerCard(
  context: Context,
  offer: Offer,
  players: { id: string; name: string }[] = [],
): ChatCard {
  const { resource_id, starts_at, ends_at, price_cents } = offer;
  const fields = { resource_id, starts_at, ends_at, price_cents };
  if (!offer.sport)
    return {
      type: 'reserve_kiosk',
      label: `Reserve ${offer.resource_name}, ${formatSpan(context.catalog.calendar, offer)}`,
      ...fields,
    };
  const company = players.length > 0 && {
    player_ids: players.map(({ id }) => id),
    detail: `With ${namesOf(players)} · ${money(context, price_cents)}`,
  };
  return { type: 'book_court', label: `Book ${placeLabel(context, offer)}`, ...fields, ...company };
}

export function leaveCard(context: Context, booking: Booking): ChatCard {
  return {
    type: 'change_players',
    label: `Leave ${placeLabel(context, booking)}`,
    booking_id: booking.id,
    add_ids: [],
    remove_ids: [context.actor.id],
    open_spots: booking.open_spots,
  };
}
