import { type StaffBooking, peopleIn } from '@sports-complex/contract';

export type Money = (cents: number) => string;

function balanceOf({ price_cents, paid_cents, due_cents }: StaffBooking, money: Money): string {
  if (due_cents === 0) return price_cents === 0 ? 'No charge' : 'Paid';
  return paid_cents > 0 ? `Owes ${money(due_cents)} of ${money(price_cents)}` : `Owes ${money(due_cents)}`;
}

export function paymentNote(booking: StaffBooking, money: Money): string {
  if (booking.to_pay_back_cents > 0 && booking.due_cents === 0)
    return `Pay back ${money(booking.to_pay_back_cents)}`;
  if (booking.status === 'cancelled') return 'Cancelled';
  if (booking.status === 'held') return 'Paying in app';
  return `${booking.no_show ? 'No-show · ' : ''}${balanceOf(booking, money)}`;
}

export function isSettled({ status, due_cents, to_pay_back_cents }: StaffBooking): boolean {
  return status !== 'held' && due_cents === 0 && to_pay_back_cents === 0;
}

/** "Ana Ribeiro +3" */
export function partyName(booking: StaffBooking): string {
  const others = peopleIn(booking) - 1;
  return others > 0 ? `${booking.player_name} +${others}` : booking.player_name;
}

/** What staff are told before they cancel. */
export function effectOfCancelling({ user_id, players, paid_cents }: StaffBooking, money: Money): string {
  const notice = players.length > 0 ? ' Its members get a notice.' : '';
  if (paid_cents === 0) return `Nothing has been paid for it.${notice}`;
  const walkIn = user_id ? '' : ' What the walk-in paid stays listed until you pay it back.';
  return `${money(paid_cents)} has been paid. Members get theirs back as credit.${walkIn}${notice}`;
}
