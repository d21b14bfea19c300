import {
  type Balance,
  type BookingStatus,
  type PaymentStatus,
  type RegistrationStatus,
  holdsPlace,
} from '@sports-complex/contract';
import type { Selectable } from 'kysely';
import type { BillTotalsColumns } from '../db/tables/money';

type Totals = Selectable<BillTotalsColumns> & { price_cents: number };

export const NOTHING_PAID = { paid_cents: 0, refunded_cents: 0, to_pay_back_cents: 0 } as const;

export function dueOn({ price_cents, paid_cents }: Pick<Totals, 'price_cents' | 'paid_cents'>): number {
  return Math.max(0, price_cents - paid_cents);
}

function openBalance(totals: Totals, whileDue: PaymentStatus): Balance {
  const due_cents = dueOn(totals);
  return { paid_cents: totals.paid_cents, due_cents, payment_status: due_cents > 0 ? whileDue : 'paid' };
}

/** Nothing is due. It reads as paid while the complex still has any of the money. */
function closedBalance({ paid_cents, refunded_cents, to_pay_back_cents }: Totals): Balance {
  const emptied = refunded_cents > 0 ? 'refunded' : 'none';
  return { paid_cents, due_cents: 0, payment_status: paid_cents + to_pay_back_cents > 0 ? 'paid' : emptied };
}

export function bookingBalance(booking: Totals & { status: BookingStatus }): Balance {
  if (booking.status === 'cancelled') return closedBalance(booking);
  return openBalance(booking, booking.status === 'held' ? 'pending' : 'none');
}

export function feeBalance(registration: Totals & { status: RegistrationStatus }): Balance {
  const isCharged = holdsPlace(registration) && registration.price_cents > 0;
  return isCharged ? openBalance(registration, 'pending') : closedBalance(registration);
}
