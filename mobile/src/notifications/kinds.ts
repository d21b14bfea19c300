import type { NotificationKind } from '@sports-complex/contract';
import type { IconName } from '@/components/ui';

export const KINDS: Record<NotificationKind, { label: string; icon: IconName }> = {
  slot_freed: { label: 'A watched slot frees up', icon: 'eye-outline' },
  booking_made: { label: 'Bookings made for you', icon: 'tennisball-outline' },
  booking_reminder: { label: 'Booking reminders', icon: 'alarm-outline' },
  booking_cancelled: { label: 'Cancelled bookings', icon: 'close-circle-outline' },
  game_players: { label: 'Players joining and leaving', icon: 'people-outline' },
  event_new: { label: 'New events', icon: 'calendar-outline' },
  event_changed: { label: 'Changes to your events', icon: 'create-outline' },
  event_cancelled: { label: 'Cancelled events', icon: 'close-circle-outline' },
  event_reminder: { label: 'Event reminders', icon: 'alarm-outline' },
  event_invite: { label: 'Partner invites', icon: 'people-outline' },
  waitlist_promoted: { label: 'A place from a waitlist', icon: 'arrow-up-circle-outline' },
  challenge: { label: 'Challenges', icon: 'flash-outline' },
  result: { label: 'Match results', icon: 'trophy-outline' },
  account: { label: 'Account and credit', icon: 'person-outline' },
  desk_reply: { label: 'Replies from the desk', icon: 'chatbubbles-outline' },
};
