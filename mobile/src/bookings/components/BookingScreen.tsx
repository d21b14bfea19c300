import {
  type Booking,
  bookingAsOf,
  formatInstant,
  isAllowed,
  partIn,
  toInstant,
} from '@sports-complex/contract';
import { router } from 'expo-router';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { isApiError, useNow } from '@/api';
import { useCalendar, useComplex } from '@/complex';
import { IconButton, ListRow, QueryState, Screen, Text } from '@/components/ui';
import { GameBanner, PlayersSheet } from '@/games';
import { useMe } from '@/session';
import { cancelTermsText, priceText, rivalOf, statusText } from '../booking-text';
import { useAddToCalendar, useBooking } from '../hooks';
import { type Errand, readErrand } from '../links';
import { useQuitPrompt } from '../useQuitPrompt';
import { BookingActions } from './BookingActions';
import { HoldActions } from './HoldActions';
import { PayBar, amountsToPay } from './PayBar';
import { PlayerList } from './PlayerList';

function QuitOnArrival({ booking }: { booking: Booking }): null {
  const ask = useRef(useQuitPrompt(booking).ask);
  useEffect(() => void ask.current(), []);
  return null;
}

function Terms({ booking }: { booking: Booking }): ReactElement | null {
  const calendar = useCalendar();
  const me = useMe();
  const now = useNow();
  const onlyPlays = partIn(booking, me.id) === 'player';
  const isInTime = toInstant(now) <= booking.cancel_until;
  if (booking.status !== 'confirmed' || (onlyPlays ? !isInTime : me.role === 'staff')) return null;
  return (
    <Text variant="small" tone="muted">
      {booking.standing_id && 'One week of a standing booking. '}
      {onlyPlays
        ? `Free to leave until ${formatInstant(calendar, booking.cancel_until)}.`
        : cancelTermsText(calendar, booking, now)}
    </Text>
  );
}

type PageProps = { saved: Booking; errand: Errand; onRefresh(): Promise<unknown> };

function BookingPage({ saved, errand, onRefresh }: PageProps): ReactElement {
  const me = useMe();
  const now = useNow();
  const { currency } = useComplex();
  const booking = bookingAsOf(saved, now);
  const { status, challenge_id } = booking;
  const [editing, setEditing] = useState(errand.players);
  const addToCalendar = useAddToCalendar(booking.id);
  const mayChangePlayers = isAllowed('change_players', booking, me, now);
  const amounts = amountsToPay(booking, me, now);
  const rival = rivalOf(booking, me.id);
  const ownTitle = booking.sport ? 'Your game' : 'Your kiosk';

  return (
    <Screen
      title={partIn(booking, me.id) ? ownTitle : 'Booking'}
      backTo="/bookings"
      onRefresh={onRefresh}
      actions={
        status === 'confirmed' && (
          <IconButton
            icon="calendar-outline"
            label="Add to calendar"
            writes
            onPress={() => addToCalendar.mutate()}
          />
        )
      }
      footer={amounts.length > 0 && <PayBar booking={booking} amounts={amounts} promptsAtOnce={errand.pay} />}
    >
      <GameBanner
        game={booking}
        detail={priceText(booking, currency)}
        status={status === 'confirmed' ? undefined : statusText(booking)}
      />
      <HoldActions booking={booking} />
      {challenge_id && rival && (
        <ListRow
          dense
          icon="flash-outline"
          title={`Challenge against ${rival}`}
          onPress={() => router.push(`/challenges/${challenge_id}`)}
        />
      )}
      <PlayerList booking={booking} onChange={mayChangePlayers ? () => setEditing({}) : undefined} />
      <BookingActions booking={booking} />
      <Terms booking={booking} />
      <PlayersSheet
        booking={booking}
        open={mayChangePlayers && editing !== undefined}
        proposal={editing}
        onClose={() => setEditing(undefined)}
      />
      {errand.cancel && status !== 'cancelled' && <QuitOnArrival booking={booking} />}
    </Screen>
  );
}

export function BookingScreen({ id, params = {} }: { id: string; params?: object }): ReactElement {
  const query = useBooking(id);
  if (query.data && !isApiError(query.error, 'not_found'))
    return <BookingPage saved={query.data} errand={readErrand(params)} onRefresh={query.refetch} />;
  return (
    <Screen title="Booking" backTo="/bookings" onRefresh={query.refetch}>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}
