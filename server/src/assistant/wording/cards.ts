import {
  type Booking,
  type ChatCard,
  type ChatScreen,
  type ListedEvent,
  type Offer,
  type Span,
  type Sport,
  formatInstant,
  formatSpan,
  formatSpotsLeft,
} from '@sports-complex/contract';
import { type Voice, sportName } from './phrases';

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

export function offerCard({ catalog }: Voice, offer: Offer): ChatCard {
  const { resource_id, starts_at, ends_at, price_cents } = offer;
  const what = `${offer.resource_name}, ${formatInstant(catalog.calendar, starts_at)}`;
  const fields = { resource_id, starts_at, ends_at, price_cents };
  return offer.sport
    ? { type: 'book_court', label: `Book ${what}`, ...fields }
    : { type: 'reserve_kiosk', label: `Reserve ${what}`, ...fields };
}

export function moveCard({ catalog }: Voice, booking: Booking, offer: Offer): ChatCard {
  const { resource_id, starts_at, ends_at } = offer;
  const label = `Move to ${offer.resource_name}, ${formatInstant(catalog.calendar, starts_at)}`;
  return { type: 'move_booking', label, booking_id: booking.id, resource_id, starts_at, ends_at };
}

export function cancelCard({ catalog }: Voice, booking: Booking): ChatCard {
  const label = `Cancel ${booking.resource_name}, ${formatInstant(catalog.calendar, booking.starts_at)}`;
  return { type: 'cancel_booking', label, booking_id: booking.id };
}

export function watchCard({ catalog }: Voice, sport: Sport, span: Span): ChatCard {
  return {
    type: 'watch_slot',
    label: `Watch ${sportName(sport)}, ${formatSpan(catalog.calendar, span)}`,
    sport,
    ...span,
  };
}

export function eventCard({ catalog }: Voice, event: ListedEvent): ChatCard {
  const detail = `${formatInstant(catalog.calendar, event.starts_at)} · ${formatSpotsLeft(event)}`;
  return { type: 'open_event', label: event.title, detail, event_id: event.id };
}
