import { type ChatCard, formatSpan } from '@sports-complex/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useNow } from '@/api';
import { useUpcomingBookings } from '@/bookings';
import { useCalendar } from '@/complex';
import { openTab } from '@/lib/open-tab';
import { type ScreenCard, iconOf, openCard } from '../cards';
import { CardRow } from './CardRow';
import { LiveSlotCard } from './LiveSlotCard';

type CardProps<T extends ChatCard['type']> = { card: Extract<ChatCard, { type: T }> };

function LinkCard({ card, detail = card.detail }: { card: ScreenCard; detail?: string }): ReactElement {
  return <CardRow icon={iconOf(card)} title={card.label} detail={detail} onPress={() => openCard(card)} />;
}

function CancelCard({ card }: CardProps<'cancel_booking'>): ReactElement {
  const calendar = useCalendar();
  const upcoming = useUpcomingBookings();
  const booking = upcoming?.find(({ id }) => id === card.booking_id);
  if (booking || !upcoming) return <LinkCard card={card} detail={booking && formatSpan(calendar, booking)} />;
  return (
    <CardRow
      spent
      icon={iconOf(card)}
      title={card.label}
      detail="Already cancelled or over"
      onPress={() => router.navigate('/bookings')}
    />
  );
}

function WatchCard({ card }: CardProps<'watch_slot'>): ReactElement {
  const calendar = useCalendar();
  const isOver = useNow() >= Date.parse(card.ends_at);
  if (!isOver) return <LinkCard card={card} detail={formatSpan(calendar, card)} />;
  return (
    <CardRow
      spent
      icon={iconOf(card)}
      title={card.label}
      detail="Time has passed · see the courts"
      onPress={() => openTab({ pathname: '/courts', params: { sport: card.sport } })}
    />
  );
}

export function ActionCard({ card }: { card: ScreenCard }): ReactElement {
  if ('resource_id' in card) return <LiveSlotCard card={card} />;
  if (card.type === 'cancel_booking') return <CancelCard card={card} />;
  return card.type === 'watch_slot' ? <WatchCard card={card} /> : <LinkCard card={card} />;
}
