import { type Booking, bookingRoutes, formatSpan } from '@sports-complex/contract';
import { call, useWrite } from '@/api';
import { confirm } from '@/components/ui';
import { useCalendar, useMoney } from '@/complex';

/** The server has the last word on whether it is too late, and its refusal is shown as it is. */
export function useCancelPrompt(booking: Booking): () => Promise<void> {
  const calendar = useCalendar();
  const money = useMoney();
  const refund = booking.payment_status === 'paid' ? ` ${money(booking.price_cents)} returns as credit.` : '';
  const cancel = useWrite(() => call(bookingRoutes.cancel, { params: { id: booking.id } }), {
    outdates: ['bookings', 'me'],
    success: 'Booking cancelled',
  });
  return async () => {
    const agreed = await confirm({
      title: 'Cancel this booking?',
      message: `${booking.resource_name}, ${formatSpan(calendar, booking)}.${refund}`,
      confirmLabel: 'Yes, cancel it',
      cancelLabel: 'Keep it',
      destructive: true,
    });
    if (agreed) cancel.mutate(undefined);
  };
}
