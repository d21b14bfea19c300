import { bookingRoutes, paymentRoutes } from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { call, useNow, useWrite } from '@/api';
import { Button, ChipRow, Notice } from '@/components/ui';
import { countdownText } from '../booking-text';

export function HoldActions({ id, expiresAt }: { id: string; expiresAt: string }): ReactElement {
  const now = useNow(1000);
  const pay = useWrite(() => call(paymentRoutes.pay, { body: { booking_id: id } }), {
    outdates: ['bookings', 'me'],
  });
  const toDesk = useWrite(
    () => call(bookingRoutes.update, { params: { id }, body: { pay_method: 'desk' } }),
    { outdates: ['bookings'] },
  );
  const drop = useWrite(() => call(bookingRoutes.cancel, { params: { id } }), { outdates: ['bookings'] });
  return (
    <>
      <Notice
        title={`Held for ${countdownText(expiresAt, now)}`}
        message={pay.data?.message ?? 'Pay before then, or the slot is freed.'}
      />
      <ChipRow wrap>
        <Button
          label="Pay now"
          size="small"
          writes
          loading={pay.isPending}
          onPress={() => pay.mutate(undefined)}
        />
        <Button
          label="Pay at the desk"
          size="small"
          variant="secondary"
          writes
          loading={toDesk.isPending}
          onPress={() => toDesk.mutate(undefined)}
        />
        <Button
          label="Drop"
          size="small"
          variant="danger"
          writes
          loading={drop.isPending}
          onPress={() => drop.mutate(undefined)}
        />
      </ChipRow>
    </>
  );
}
