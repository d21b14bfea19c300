import { type Booking, bookingRoutes, formatSpan, isInTimeToCancel } from '@sports-complex/contract';
import { call, now, useWrite } from '@/api';
import { confirm, toast } from '@/components/ui';
import { useCalendar, useMoney } from '@/complex';
import { useMe } from '@/session';
import { cancelTermsText } from './booking-text';

/** Too late, it says so at once, rather than ask and promise a refund that the server would refuse. */
export function useCancelPrompt(booking: Booking): () => Promise<void> {
  const { id, starts_at, status } = booking;
  const calendar = useCalendar();
  const money = useMoney();
  const me = useMe();
  const isRefunded = booking.payment_status === 'paid' && booking.user_id === me.id;
  const refund = isRefunded ? ` ${money(booking.price_cents)} returns as credit.` : '';
  const cancel = useWrite(() => call(bookingRoutes.cancel, { params: { id } }), {
    outdates: ['bookings', 'me'],
    success: 'Booking cancelled',
  });
  return async () => {
    if (status !== 'held' && me.role !== 'staff' && !isInTimeToCancel(starts_at, now()))
      return toast.error(`${cancelTermsText(calendar, starts_at, now())} Ask at the desk.`);
    const agreed = await confirm({
      title: 'Cancel this booking?',
      message: `${booking.resource_name}, ${formatSpan(calendar, booking)}.${refund}`,
      confirmLabel: 'Yes, cancel it',
      cancelLabel: 'Keep it',
      destructive: true,
    });
    if (agreed) cancel.mutate();
  };
}
