import { DELETED_PLAYER_NAME, formatSpan } from '@sports-complex/contract';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useCalendar, useMoney } from '@/complex';
import { Chip, ChipRow, Pressable, Section, Text } from '@/components/ui';
import { TakePayment, useBill } from '@/money';
import { PaymentBadge } from '../components/BookingRow';
import { type ActionProps, BookingActions } from './BookingActions';
import { NoteSheet, WalkInSheet } from './EditSheets';
import { PhoneLink } from './PhoneLink';
import { PlayerList } from './PlayerList';
import { sharesToTake } from './seats';

/** One booking, under its player's name: beside the timeline on a wide screen, and in a sheet on a phone. */
export function BookingPanel(props: ActionProps): ReactElement {
  const { booking } = props;
  const { id, user_id, phone, note } = booking;
  const [calendar, money] = [useCalendar(), useMoney()];
  const [editing, setEditing] = useState<'note' | 'walk-in'>();
  const { data: bill } = useBill({ booking_id: id });
  const stands = booking.status !== 'cancelled';
  const close = (): void => setEditing(undefined);
  return (
    <>
      <View className="gap-2">
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <Text variant="small" tone="muted">
            {`${booking.resource_name} · ${formatSpan(calendar, booking)} · ${money(booking.price_cents)}`}
          </Text>
          {(!stands || booking.status === 'held' || booking.no_show) && <PaymentBadge booking={booking} />}
        </View>
        <ChipRow wrap>
          {user_id && (
            <Chip
              label={bill?.owner ? `Credit ${money(bill.owner.credit_cents)}` : 'Member'}
              accessibilityLabel={`Open the member${bill?.owner ? `, credit ${money(bill.owner.credit_cents)}` : ''}`}
              icon="person-outline"
              onPress={() => router.push(`/admin/members/${user_id}`)}
            />
          )}
          {!user_id && stands && booking.player_name !== DELETED_PLAYER_NAME && (
            <Chip
              label={phone ? 'Walk-in' : 'Walk-in: add a phone'}
              icon="pencil"
              onPress={() => setEditing('walk-in')}
            />
          )}
          {phone !== null && <PhoneLink phone={phone} />}
        </ChipRow>
      </View>
      {stands && <PlayerList booking={booking} payments={bill?.payments ?? []} />}
      <TakePayment bill={{ booking_id: id }} shares={sharesToTake(booking)} />
      {stands && (
        <>
          <Section title="Note">
            <Pressable
              role="button"
              onPress={() => setEditing('note')}
              className="min-h-11 justify-center rounded-control bg-field px-3.5 py-2 active:opacity-70"
            >
              <Text variant="small" tone={note ? 'default' : 'muted'}>
                {note || 'Add a note'}
              </Text>
            </Pressable>
          </Section>
          <BookingActions {...props} />
        </>
      )}
      {editing === 'note' && <NoteSheet booking={booking} onClose={close} />}
      {editing === 'walk-in' && <WalkInSheet booking={booking} onClose={close} />}
    </>
  );
}
