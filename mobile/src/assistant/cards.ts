import type { ChatCard, ChatScreen } from '@sports-complex/contract';
import { type Href, router } from 'expo-router';
import type { IconName } from '@/components/ui';
import { openTab } from '@/lib/open-tab';

export type CardOf<Type extends ChatCard['type']> = Extract<ChatCard, { type: Type }>;

/** A card that leaves the chat for another screen. */
export type ScreenCard = Exclude<ChatCard, CardOf<'message_desk'>>;

/** A card for one court or kiosk at one time. */
export type SlotCard = Extract<ChatCard, { resource_id: string }>;

const SCREENS: Record<ChatScreen, { href: Href; icon: IconName; isTab?: true }> = {
  home: { href: '/', icon: 'home-outline', isTab: true },
  courts: { href: '/courts', icon: 'grid-outline', isTab: true },
  kiosks: { href: '/kiosks', icon: 'flame-outline' },
  bookings: { href: '/bookings', icon: 'receipt-outline' },
  events: { href: '/events', icon: 'calendar-outline', isTab: true },
  ranking: { href: '/ranking', icon: 'trophy-outline', isTab: true },
  players: { href: '/players', icon: 'search-outline' },
  friends: { href: '/friends', icon: 'people-outline' },
  record_result: { href: '/matches/new', icon: 'create-outline' },
  challenge: { href: '/challenges/new', icon: 'flash-outline' },
  credit: { href: '/credit', icon: 'wallet-outline' },
  inbox: { href: '/inbox', icon: 'notifications-outline' },
  settings: { href: '/settings', icon: 'settings-outline' },
};

const ICONS: Record<Exclude<ChatCard['type'], 'open_screen'>, IconName> = {
  book_court: 'tennisball-outline',
  reserve_kiosk: 'flame-outline',
  move_booking: 'swap-horizontal-outline',
  cancel_booking: 'close-circle-outline',
  watch_slot: 'notifications-outline',
  open_event: 'trophy-outline',
  change_players: 'people-outline',
  join_game: 'person-add-outline',
  pay: 'wallet-outline',
  challenge: 'flash-outline',
  record_result: 'create-outline',
  message_desk: 'chatbubbles-outline',
};

export function iconOf(card: ChatCard): IconName {
  return card.type === 'open_screen' ? SCREENS[card.screen].icon : ICONS[card.type];
}

function hrefOf(card: ScreenCard): Href {
  switch (card.type) {
    case 'book_court':
    case 'reserve_kiosk':
    case 'move_booking': {
      const { resource_id, starts_at, ends_at } = card;
      const move = card.type === 'move_booking' ? { move: card.booking_id } : {};
      const players = 'player_ids' in card ? { player_ids: card.player_ids?.join() } : {};
      return { pathname: '/book', params: { resource_id, starts_at, ends_at, ...move, ...players } };
    }
    case 'cancel_booking':
      return { pathname: '/bookings/[id]', params: { id: card.booking_id, cancel: '1' } };
    case 'watch_slot':
      return {
        pathname: '/watch',
        params: { sport: card.sport, starts_at: card.starts_at, ends_at: card.ends_at },
      };
    case 'open_event':
      return { pathname: '/events/[id]', params: { id: card.event_id, partner_id: card.partner_id } };
    case 'change_players': {
      const { booking_id, add_ids, remove_ids, open_spots } = card;
      return {
        pathname: '/bookings/[id]',
        params: { id: booking_id, add_ids: add_ids.join(), remove_ids: remove_ids.join(), open_spots },
      };
    }
    case 'join_game':
      return { pathname: '/games/[id]', params: { id: card.booking_id } };
    case 'pay':
      return {
        pathname: '/pay',
        params: { booking_id: card.booking_id, registration_id: card.registration_id },
      };
    case 'challenge':
      return {
        pathname: '/challenges/new',
        params: { to: card.to_id, sport: card.sport, starts_at: card.starts_at },
      };
    case 'record_result': {
      const { booking_id, side_a, side_b } = card;
      const sets = card.sets.map(({ a, b }) => `${a}-${b}`).join();
      return {
        pathname: '/matches/new',
        params: { booking_id, side_a: side_a.join(), side_b: side_b.join(), sets },
      };
    }
    case 'open_screen':
      return SCREENS[card.screen].href;
  }
}

export function openCard(card: ScreenCard): void {
  if (card.type === 'open_screen' && SCREENS[card.screen].isTab) openTab(hrefOf(card));
  else router.navigate(hrefOf(card));
}
