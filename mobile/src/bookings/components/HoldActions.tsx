import { type Booking, isAllowed } from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { useNow } from '@/api';
import { useMoney } from '@/complex';
import { Button, ChipRow, Notice } from '@/components/ui';
import { PayButton } from '@/money';
import { useMe } from '@/session';
import { countdownText } from '../booking-text';
import { useCancelBooking, useSwitchToDesk } from '../hooks';

function Hold({ booking, expiresAt }: { booking: Booking; expiresAt: string }): ReactElement {
  const now = useNow(1000);
  const me = useMe();
  const money = useMoney();
  const switchToDesk = useSwitchToDesk(booking.id);
  const drop = useCancelBooking(booking);
  const title = `Held for ${countdownText(expiresAt, now)}`;
  if (!isAllowed('confirm', booking, me, now))
    return <Notice title={title} message="It is not booked until it is paid." />;

  const message =
    me.credit_cents < booking.due_cents
      ? `You have ${money(me.credit_cents)} of credit and this costs ${money(booking.due_cents)}. Ask the desk to add credit, or pay at the desk.`
      : 'Pay before then, or the slot is freed.';
  const choice = { writes: true, size: 'small', disabled: switchToDesk.isPending || drop.isPending } as const;
  return (
    <>
      <Notice title={title} message={message} />
      <ChipRow wrap>
        {isAllowed('pay', booking, me, now) && (
          <PayButton size="small" bill={{ booking_id: booking.id }} amountCents={booking.due_cents} />
        )}
        <Button
          {...choice}
          label="Pay at the desk"
          variant="secondary"
          loading={switchToDesk.isPending}
          onPress={() => switchToDesk.mutate()}
        />
        <Button
          {...choice}
          label="Drop"
          variant="danger"
          loading={drop.isPending}
          onPress={() => drop.mutate()}
        />
      </ChipRow>
    </>
  );
}

export function HoldActions({ booking }: { booking: Booking }): ReactElement | null {
  return booking.hold_expires_at ? <Hold booking={booking} expiresAt={booking.hold_expires_at} /> : null;
}
