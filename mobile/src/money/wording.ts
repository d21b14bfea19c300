import type { BillRef, Debt, Payment, PaymentMethod } from '@sports-complex/contract';

const BY_METHOD: Record<PaymentMethod, string> = {
  cash: 'in cash',
  card: 'by card',
  transfer: 'by transfer',
  other: 'at the desk',
  credit: 'from credit',
};

/** "$12 by card" */
export function describePayment(
  { amount_cents, method }: Pick<Payment, 'amount_cents' | 'method'>,
  money: (cents: number) => string,
): string {
  return `${money(amount_cents)} ${BY_METHOD[method]}`;
}

export function billOf({ type, id }: Debt): BillRef {
  return type === 'booking' ? { booking_id: id } : { registration_id: id };
}
