import { type PaymentOutcome, bookingRoutes, paymentRoutes } from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { call, useNow, useWrite } from '@/api';
import { Button, ChipRow, Notice, toast } from '@/components/ui';
import { countdownText } from '../booking-text';

const CHOICES = [
  {
    label: 'Pay now',
    variant: 'primary',
    done: 'Paid from your credit',
    send: (id: string) => call(paymentRoutes.pay, { body: { booking_id: id } }),
  },
  {
    label: 'Pay at the desk',
    variant: 'secondary',
    done: 'Confirmed, to pay at the desk',
    send: (id: string) => call(bookingRoutes.update, { params: { id }, body: { pay_method: 'desk' } }),
  },
  {
    label: 'Drop',
    variant: 'danger',
    done: 'Hold dropped',
    send: (id: string) => call(bookingRoutes.cancel, { params: { id } }),
  },
] as const;

export function HoldActions({ id, expiresAt }: { id: string; expiresAt: string }): ReactElement {
  const now = useNow(1000);
  const choose = useWrite(
    async ({ send }: (typeof CHOICES)[number]): Promise<PaymentOutcome['message']> => {
      const reply = await send(id);
      return reply.status === 'pending' ? reply.message : undefined;
    },
    { outdates: ['bookings', 'me'], onSuccess: (whyUnpaid, { done }) => whyUnpaid ?? toast.success(done) },
  );
  return (
    <>
      <Notice
        title={`Held for ${countdownText(expiresAt, now)}`}
        message={choose.data ?? 'Pay before then, or the slot is freed.'}
      />
      <ChipRow wrap>
        {CHOICES.map((choice) => (
          <Button
            key={choice.label}
            writes
            size="small"
            label={choice.label}
            variant={choice.variant}
            disabled={choose.isPending}
            loading={choose.isPending && choose.variables === choice}
            onPress={() => choose.mutate(choice)}
          />
        ))}
      </ChipRow>
    </>
  );
}
