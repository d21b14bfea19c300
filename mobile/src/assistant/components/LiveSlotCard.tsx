import {
  type Grid,
  KIOSK_PERIODS,
  type ResourceType,
  formatDate,
  formatLength,
  formatTimes,
  isTooLateToBook,
  minutesIn,
  openingDateOf,
  overlaps,
  priceOf,
} from '@sports-complex/contract';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useNow } from '@/api';
import { type PlaceState, stateOfPlace, useGrid, useTimetable } from '@/availability';
import { useUpcomingBookings } from '@/bookings';
import { useCalendar, useComplex, useMoney } from '@/complex';
import { type SlotCard, iconOf, openCard } from '../cards';
import { CardRow } from './CardRow';
import { OtherSlots } from './OtherSlots';

const VERBS: Record<SlotCard['type'], string> = {
  book_court: 'Book',
  reserve_kiosk: 'Reserve',
  move_booking: 'Move to',
};

const WHY_SPENT: Record<Exclude<PlaceState, 'free'>, string> = {
  taken: 'Just taken',
  started: 'Time has passed',
  not_offered: 'No longer offered',
};

type Props = { card: SlotCard; date: string; now: number };

/** With no grid yet, the card shows as it was offered; the confirm screen checks again. */
function SlotRow({ card, date, now, grid }: Props & { grid?: Grid }): ReactElement {
  const { courts, kiosks } = useComplex();
  const calendar = useCalendar();
  const money = useMoney();
  const upcoming = useUpcomingBookings();
  const [showsOthers, setShowsOthers] = useState(false);

  const resource = [...courts, ...kiosks].find(({ id }) => id === card.resource_id);
  const time = calendar.timeOf(card.starts_at);
  const period = card.type === 'reserve_kiosk' ? KIOSK_PERIODS.find(({ from }) => from === time) : undefined;
  const title = resource ? `${resource.name}, ${period?.name ?? time}` : card.label;
  const day = formatDate(calendar.dateOf(card.starts_at));
  const movedId = card.type === 'move_booking' ? card.booking_id : null;
  const moving = upcoming?.find(({ id }) => id === movedId);
  const own = upcoming?.find(
    (booking) =>
      booking.resource_id === card.resource_id &&
      (booking === moving
        ? booking.starts_at === card.starts_at && booking.ends_at === card.ends_at
        : overlaps(booking, card)),
  );
  if (own) {
    return (
      <CardRow
        icon="checkmark-circle-outline"
        title={title}
        detail={`${own.status === 'held' ? 'Held for you' : 'Yours'} · ${day} · ${formatTimes(calendar, own)}`}
        onPress={() => router.navigate({ pathname: '/bookings/[id]', params: { id: own.id } })}
      />
    );
  }
  if (movedId && upcoming && !moving) {
    const detail = 'That booking is cancelled or over';
    return (
      <CardRow
        spent
        icon={iconOf(card)}
        title={title}
        detail={detail}
        onPress={() => router.navigate('/bookings')}
      />
    );
  }

  const assumed = isTooLateToBook(card, now, false) ? 'started' : 'free';
  const state = grid ? stateOfPlace(grid, card, { now, moving }) : assumed;
  if (state === 'free') {
    const length =
      card.type === 'reserve_kiosk' ? formatTimes(calendar, card) : formatLength(minutesIn(card));
    return (
      <CardRow
        icon={iconOf(card)}
        title={resource ? `${VERBS[card.type]} ${title}` : title}
        detail={[day, length, resource && money(priceOf(resource, card))].filter(Boolean).join(' · ')}
        onPress={() => openCard(card)}
      />
    );
  }
  return (
    <>
      <CardRow
        spent
        icon={iconOf(card)}
        title={title}
        detail={`${WHY_SPENT[state]} · ${showsOthers ? 'hide' : 'see'} others`}
        trailingIcon={showsOthers ? 'chevron-up' : 'chevron-down'}
        onPress={() => setShowsOthers(!showsOthers)}
      />
      {showsOthers && <OtherSlots card={card} date={date} />}
    </>
  );
}

function FollowingGrid({ type, ...props }: Props & { type: ResourceType }): ReactElement {
  return <SlotRow {...props} grid={useGrid(type, props.date).data} />;
}

/** Follows the same live grid as the Courts tab. A card in the past loads none. */
export function LiveSlotCard({ card }: { card: SlotCard }): ReactElement {
  const { kiosks } = useComplex();
  const now = useNow();
  const props = { card, now, date: openingDateOf(useTimetable(), card.starts_at) };
  if (isTooLateToBook(card, now, false)) return <SlotRow {...props} />;
  return (
    <FollowingGrid {...props} type={kiosks.some(({ id }) => id === card.resource_id) ? 'kiosk' : 'court'} />
  );
}
