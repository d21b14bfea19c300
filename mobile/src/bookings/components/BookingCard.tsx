import { type Booking, bookingRoutes, openingDateOf } from '@sports-complex/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { call, useNow, useWrite } from '@/api';
import { useTimetable } from '@/availability';
import { Badge, Card, Chip, ChipRow, Text } from '@/components/ui';
import { useComplex, useMoney } from '@/complex';
import { useMe } from '@/session';
import { canMove, canRecordResult, isUpcoming, nextOccurrence } from '../booking-options';
import { cancelTermsText, paymentText, shareText, statusText, whenText } from '../booking-text';
import { openConfirm } from '../hooks';
import { saveCalendarFile } from '../save-calendar-file';
import { shareAsText } from '../share-as-text';
import { useCancelPrompt } from '../useCancelPrompt';
import { HoldActions } from './HoldActions';
import { PlaceHeading } from './PlaceHeading';

const TONES = { held: 'gold', confirmed: 'success', completed: 'neutral', cancelled: 'danger' } as const;

export function BookingCard({ booking }: { booking: Booking }): ReactElement {
  const { id, resource_type, match_id } = booking;
  const timetable = useTimetable();
  const { calendar } = timetable;
  const complexName = useComplex().name;
  const money = useMoney();
  const me = useMe();
  const now = useNow();
  const askToCancel = useCancelPrompt(booking);
  const addToCalendar = useWrite(
    () => call(bookingRoutes.calendarFile, { params: { id } }).then(saveCalendarFile),
    {},
  );
  const upcoming = isUpcoming(booking, now);
  const isOn = upcoming && booking.status === 'confirmed';
  const again = upcoming ? null : nextOccurrence(timetable, booking, now);
  const payment =
    booking.user_id === me.id
      ? `${money(booking.price_cents)} · ${paymentText(booking)}`
      : 'Your opponent pays';

  function move(): void {
    const params = { move: id, date: openingDateOf(timetable, booking.starts_at) };
    router.push({ pathname: resource_type === 'court' ? '/move' : '/kiosks', params });
  }

  return (
    <Card>
      <PlaceHeading
        type={resource_type}
        name={booking.resource_name}
        muted={!upcoming}
        aside={<Badge label={statusText(booking)} tone={TONES[booking.status]} />}
      >
        <Text variant="small" weight="semibold" tabular>
          {whenText(calendar, booking, now)}
        </Text>
        <Text variant="small" tone="muted">
          {payment}
        </Text>
      </PlaceHeading>
      {booking.guests.length > 0 && (
        <Text variant="small" tone="muted">
          With {booking.guests.join(', ')}
        </Text>
      )}
      {isOn && me.role !== 'staff' && (
        <Text variant="small" tone="muted">
          {cancelTermsText(calendar, booking.starts_at, now)}
        </Text>
      )}
      {booking.hold_expires_at ? (
        <HoldActions id={id} expiresAt={booking.hold_expires_at} />
      ) : (
        <ChipRow wrap>
          {canRecordResult(booking, now) && (
            <Chip
              label="Record result"
              variant="tint"
              writes
              onPress={() => router.push(`/matches/new?booking_id=${id}`)}
            />
          )}
          {match_id && <Chip label="See result" onPress={() => router.push(`/matches/${match_id}`)} />}
          {again && <Chip label="Book again" variant="tint" writes onPress={() => openConfirm(again)} />}
          {canMove(booking, me, now) && <Chip label="Move" variant="tint" writes onPress={move} />}
          {isOn && (
            <>
              <Chip
                label="Calendar"
                accessibilityLabel="Add to calendar"
                writes
                onPress={() => addToCalendar.mutate(undefined)}
              />
              <Chip label="Share" onPress={() => shareAsText(shareText(calendar, booking, complexName))} />
              <Chip label="Cancel" accessibilityLabel="Cancel booking" writes onPress={askToCancel} />
            </>
          )}
        </ChipRow>
      )}
    </Card>
  );
}
