import { type Booking, type User, formatSpan, isAllowed } from '@sports-complex/contract';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useCalendar, useMoney } from '@/complex';
import { Button, Text } from '@/components/ui';
import { PayButton, PayPrompt } from '@/money';
import { useMe } from '@/session';
import { isShared, shareDueOf } from '../booking-options';

type Amount = { amountCents: number; share: boolean };

/** The member's share of a game, and then all that is due if that is more. */
export function amountsToPay(booking: Booking, me: User, now: number): Amount[] {
  if (!isAllowed('pay_share', booking, me, now)) return [];
  const player = booking.players.find(({ id }) => id === me.id);
  const share = isShared(booking) ? shareDueOf(booking, player) : 0;
  return [
    ...(share > 0 ? [{ amountCents: share, share: true }] : []),
    ...(booking.due_cents > share ? [{ amountCents: booking.due_cents, share: false }] : []),
  ];
}

type Props = { booking: Booking; amounts: Amount[]; promptsAtOnce: boolean };

/** Their own part is one tap. Paying for the others too asks first. */
export function PayBar({ booking, amounts, promptsAtOnce }: Props): ReactElement {
  const { credit_cents } = useMe();
  const money = useMoney();
  const calendar = useCalendar();
  const [prompted, setPrompted] = useState(promptsAtOnce ? amounts[0]?.share : undefined);
  const bill = { booking_id: booking.id };
  const own = amounts.find(({ share }) => share || !isShared(booking));
  const all = amounts.find((amount) => amount !== own && amount.amountCents <= credit_cents);
  const asked = amounts.find(({ share }) => share === prompted);
  const isShort = own !== undefined && credit_cents < own.amountCents;
  return (
    <>
      <View className="flex-row flex-wrap items-center justify-center gap-x-2">
        <Text variant="small" tone="muted" className="shrink text-center">
          Your credit: {money(credit_cents)}
          {isShort && `. Pay ${money(own.amountCents)} at the desk, or add credit there.`}
        </Text>
        {all && (
          <Button
            label={`Pay ${own ? 'all' : 'the rest'} · ${money(all.amountCents)}`}
            variant="ghost"
            size="small"
            writes
            onPress={() => setPrompted(false)}
          />
        )}
      </View>
      {own && !isShort && <PayButton bill={bill} {...own} />}
      {asked && (
        <PayPrompt
          open
          bill={bill}
          {...asked}
          description={`${booking.resource_name}, ${formatSpan(calendar, booking)}`}
          onClose={() => setPrompted(undefined)}
        />
      )}
    </>
  );
}
