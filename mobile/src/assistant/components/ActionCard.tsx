import { countOf, formatInstant, formatSpan } from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { isApiError, useNow } from '@/api';
import { useBooking } from '@/bookings';
import { useOpenChallenges } from '@/challenges';
import { useCalendar, useMoney } from '@/complex';
import { STATUS_HEADLINES, formatAvailability, useEvent } from '@/events';
import { useOpenGames } from '@/games';
import { useOwnBill } from '@/money';
import { type CardState, cancelState, playersState, resultState } from '../card-states';
import type { CardOf, ScreenCard } from '../cards';
import { usePresent } from '../usePresent';
import { LiveSlotCard } from './LiveSlotCard';
import { StatefulCard } from './StatefulCard';

type Props<Type extends ScreenCard['type']> = { card: CardOf<Type> };

const isGone = (error: unknown): boolean => isApiError(error) && error.status === 404;

function BookingCard({ card }: Props<'cancel_booking' | 'change_players'>): ReactElement {
  const present = usePresent(card.booking_id);
  const state = card.type === 'cancel_booking' ? cancelState(card, present) : playersState(card, present);
  return <StatefulCard card={card} state={state} />;
}

function WatchCard({ card }: Props<'watch_slot'>): ReactElement {
  const detail = formatSpan(useCalendar(), card);
  const state: CardState =
    useNow() < Date.parse(card.ends_at)
      ? { stage: 'open', detail }
      : { stage: 'spent', detail: 'Time has passed · see the courts' };
  const courts = { type: 'open_screen', screen: 'courts', label: card.label } as const;
  return <StatefulCard card={state.stage === 'open' ? card : courts} state={state} />;
}

function JoinCard({ card }: Props<'join_game'>): ReactElement {
  const { catalog, upcoming } = usePresent();
  const money = useMoney();
  const games = useOpenGames();
  const game = games?.find(({ id }) => id === card.booking_id);
  const title = game && `Join ${formatInstant(catalog.calendar, game.starts_at)}`;
  function stateNow(): CardState | undefined {
    if (upcoming?.some(({ id }) => id === card.booking_id))
      return { stage: 'done', detail: "You're in this game", href: `/bookings/${card.booking_id}` };
    if (!game) return games && { stage: 'spent', detail: 'No longer open' };
    return {
      stage: 'open',
      detail: `${game.resource_name} · ${countOf(game.open_spots, 'spot')} · ${money(game.share_cents)} each`,
    };
  }
  return <StatefulCard card={card} title={title} state={stateNow()} />;
}

function PayCard({ card }: Props<'pay'>): ReactElement {
  const money = useMoney();
  const { data: bill, error } = useOwnBill({
    booking_id: card.booking_id,
    registration_id: card.registration_id,
  });
  const amount = bill && (bill.share_due_cents || bill.due_cents);
  if (amount === 0 || isGone(error))
    return (
      <StatefulCard card={card} state={{ stage: 'done', detail: 'Nothing left to pay', href: '/credit' }} />
    );
  if (!bill) return <StatefulCard card={card} />;
  const { due_cents, share_due_cents, description } = bill;
  const hasChoice = share_due_cents > 0 && due_cents > share_due_cents;
  const title = hasChoice
    ? `Pay ${money(share_due_cents)} or all ${money(due_cents)}`
    : `Pay ${money(share_due_cents || due_cents)}`;
  return <StatefulCard card={card} title={title} state={{ stage: 'open', detail: description }} />;
}

function EventCard({ card }: Props<'open_event'>): ReactElement {
  const calendar = useCalendar();
  const money = useMoney();
  const now = useNow();
  const { data: event, error } = useEvent(card.event_id);
  if (isGone(error)) return <StatefulCard card={card} state={{ stage: 'spent', detail: 'Cancelled' }} />;
  // The stored line may count places that have gone since.
  if (!event) return <StatefulCard card={card} state={{ stage: 'open', detail: ' ' }} />;
  const place = event.my_registration
    ? STATUS_HEADLINES[event.my_registration.status]
    : formatAvailability(event, now);
  const detail = `${formatInstant(calendar, event.starts_at)} · ${event.fee_cents ? money(event.fee_cents) : 'Free'} · ${place}`;
  return <StatefulCard card={card} title={event.title} state={{ stage: 'open', detail }} />;
}

function ChallengeCard({ card }: Props<'challenge'>): ReactElement {
  const now = useNow();
  const sent = useOpenChallenges().data?.find(
    ({ to_id, proposed_start }) =>
      to_id === card.to_id && proposed_start === (card.starts_at ?? proposed_start),
  );
  if (sent)
    return (
      <StatefulCard card={card} state={{ stage: 'done', detail: 'Sent', href: `/challenges/${sent.id}` }} />
    );
  if (!card.starts_at || Date.parse(card.starts_at) > now) return <StatefulCard card={card} />;
  return (
    <StatefulCard
      card={{ ...card, starts_at: null }}
      state={{ stage: 'spent', detail: 'Time has passed · choose another' }}
    />
  );
}

function ResultCard({ card }: Props<'record_result'>): ReactElement {
  const now = useNow();
  const booking = useBooking(card.booking_id).data;
  return <StatefulCard card={card} state={booking && resultState(booking, now)} />;
}

/** Each kind follows the same live data as the screen that it opens. */
export function ActionCard({ card }: { card: ScreenCard }): ReactElement {
  switch (card.type) {
    case 'book_court':
    case 'reserve_kiosk':
    case 'move_booking':
      return <LiveSlotCard card={card} />;
    case 'cancel_booking':
    case 'change_players':
      return <BookingCard card={card} />;
    case 'watch_slot':
      return <WatchCard card={card} />;
    case 'join_game':
      return <JoinCard card={card} />;
    case 'pay':
      return <PayCard card={card} />;
    case 'open_event':
      return <EventCard card={card} />;
    case 'challenge':
      return <ChallengeCard card={card} />;
    case 'record_result':
      return <ResultCard card={card} />;
    case 'open_screen':
      return <StatefulCard card={card} />;
  }
}
