import { type Booking, formatSpan, partIn, toInstant, whyNotAllowed } from '@sports-complex/contract';
import { now } from '@/api';
import { useCalendar, useMoney } from '@/complex';
import { confirm, toast } from '@/components/ui';
import { useMe } from '@/session';
import { cancelTermsText } from './booking-text';
import { useCancelBooking, useLeaveGame } from './hooks';

/**
 * The member's way out of a booking: those who can cancel it do that, and other players leave.
 * Too late, it says so at once, rather than ask and promise a refund that the server would refuse.
 */
export function useQuitPrompt(booking: Booking): { action: 'cancel' | 'leave'; ask(): Promise<void> } {
  const calendar = useCalendar();
  const money = useMoney();
  const me = useMe();
  const cancel = useCancelBooking(booking);
  const leave = useLeaveGame(booking.id);
  const action = partIn(booking, me.id) === 'player' ? 'leave' : 'cancel';
  const paid = booking.players.find(({ id }) => id === me.id)?.paid_cents ?? 0;

  function consequences(): string[] {
    const forfeits = action === 'leave' && toInstant(now()) > booking.cancel_until;
    const refundsOthers = action === 'cancel' && booking.paid_cents > paid;
    return [
      paid > 0 &&
        (forfeits ? `It is too late to get your ${money(paid)} back.` : `${money(paid)} returns as credit.`),
      booking.players.some(({ id }) => id !== me.id) && 'The other players are told.',
      refundsOthers && 'What others paid returns to them.',
    ].filter((sentence) => sentence !== false);
  }

  async function ask(): Promise<void> {
    const denial = whyNotAllowed(action, booking, me, now());
    if (denial?.code === 'too_late')
      return toast.error(`${cancelTermsText(calendar, booking, now())} Ask at the desk.`);
    if (denial) return toast.error(denial.message);
    const agreed = await confirm({
      title: action === 'leave' ? 'Leave this game?' : 'Cancel this booking?',
      message: [`${booking.resource_name}, ${formatSpan(calendar, booking)}.`, ...consequences()].join(' '),
      confirmLabel: action === 'leave' ? 'Yes, leave' : 'Yes, cancel it',
      cancelLabel: action === 'leave' ? 'Stay' : 'Keep it',
      destructive: true,
    });
    if (agreed) ({ cancel, leave })[action].mutate();
  }

  return { action, ask };
}
