import {
  type Booking,
  formatDate,
  gameSizeOf,
  isAllowed,
  lastBookableDate,
  openingDateOf,
  partIn,
  peopleIn,
  periodsOn,
  shiftDate,
} from '@sports-complex/contract';
import { router } from 'expo-router';
import { serverUrl, useNow } from '@/api';
import { useCatalog } from '@/complex';
import { type IconName, toast } from '@/components/ui';
import { shareText } from '@/files';
import { useMe } from '@/session';
import { canRecordResult, nextOccurrence } from './booking-options';
import { invitationText } from './booking-text';
import { openConfirmAgain } from './links';
import { useQuitPrompt } from './useQuitPrompt';

type Action = {
  label: string;
  accessibilityLabel?: string;
  icon?: IconName;
  writes?: boolean;
  onPress(): unknown;
};

type Actions = Record<'result' | 'share' | 'again' | 'move' | 'kiosk' | 'quit', Action | false>;

/** What the member can do with a booking now, for its card and its page. */
export function useBookingActions(booking: Booking): Actions {
  const { id, sport, status, match_id, invite_code } = booking;
  const catalog = useCatalog();
  const me = useMe();
  const now = useNow();
  const quit = useQuitPrompt(booking);
  const date = openingDateOf(catalog, booking.starts_at);
  const isOn = status === 'confirmed';
  const mayBook = !me.suspended && partIn(booking, me.id) !== null;
  const next = nextOccurrence(catalog, booking, now);
  const takesMore =
    invite_code && Date.parse(booking.starts_at) > now && peopleIn(booking) < gameSizeOf(sport);
  const link = takesMore ? serverUrl(`/games/${id}?code=${invite_code}`) : undefined;
  const hasKioskAfter =
    catalog.kiosks.some(({ active }) => active) &&
    date <= lastBookableDate(catalog, now) &&
    periodsOn(catalog, date).some(
      (period) => period.ends_at > booking.ends_at && Date.parse(period.starts_at) > now,
    );

  function bookAgain(): void {
    const nextDate = openingDateOf(catalog, next.starts_at);
    if (me.role !== 'staff' && nextDate > lastBookableDate(catalog, now)) {
      const opens = shiftDate(nextDate, -catalog.rules.days_ahead);
      return toast.info(`Bookings for ${formatDate(nextDate)} open on ${formatDate(opens)}.`);
    }
    const others = booking.players.map((player) => player.id).filter((playerId) => playerId !== me.id);
    openConfirmAgain(next, others, booking.guests);
  }

  return {
    result: match_id
      ? { label: 'See result', icon: 'trophy-outline', onPress: () => router.push(`/matches/${match_id}`) }
      : mayBook &&
        canRecordResult(booking, now) && {
          label: 'Record result',
          icon: 'trophy-outline',
          writes: true,
          onPress: () => router.push(`/matches/new?booking_id=${id}`),
        },
    share: isOn && {
      label: link ? 'Send the link' : 'Share',
      icon: 'share-outline',
      onPress: () => shareText(invitationText(catalog, booking, link)),
    },
    again: mayBook &&
      status !== 'held' &&
      (!booking.standing_id || next.weeksOn === 0) &&
      catalog.resources.has(booking.resource_id) && {
        label: next.weeksOn === 1 ? 'Again next week' : 'Book again',
        icon: 'repeat-outline',
        writes: true,
        onPress: bookAgain,
      },
    move: isAllowed('move', booking, me, now) && {
      label: 'Move',
      writes: true,
      onPress: () => router.push({ pathname: sport ? '/move' : '/kiosks', params: { move: id, date } }),
    },
    kiosk: isOn &&
      mayBook &&
      sport !== null &&
      hasKioskAfter && {
        label: 'Add a kiosk',
        onPress: () => router.push({ pathname: '/kiosks', params: { date } }),
      },
    quit: (isOn || (status === 'held' && quit.action === 'leave')) && {
      label: quit.action === 'leave' ? 'Leave' : 'Cancel',
      accessibilityLabel: quit.action === 'leave' ? 'Leave the game' : 'Cancel booking',
      writes: true,
      onPress: quit.ask,
    },
  };
}
