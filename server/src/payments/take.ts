import { type PaymentMethod, formatMoney } from '@sports-complex/contract';
import { catalogIn } from '../complex';
import { type ApiError, conflict, refused } from '../core/errors';
import type { Bill } from '../core/payment-service';
import type { Write } from '../core/write';
import { dueOn } from './balance';
import { loadCredit } from './credit';
import { type Movement, onBill, record } from './movements';

export type Taking = Pick<Movement, 'id' | 'reason'> & {
  bill: Bill;
  amount_cents: number;
  method: PaymentMethod;
  /** By default, the bill's owner. */
  payer_id?: string | null;
  made_by: string | null;
};

export function notEnoughCredit(currency: string, creditCents: number, amountCents: number): ApiError {
  const [credit, amount] = [creditCents, amountCents].map((cents) => formatMoney(cents, currency));
  return refused('not_enough_credit', `That takes ${amount} of credit, and the balance is ${credit}.`);
}

/** Nobody agrees to an amount that they weren't shown. A caller that shows none gives none. */
export async function checkAsShown(
  tx: Write,
  amount_cents: number,
  shownCents?: number | null,
): Promise<void> {
  if ((shownCents ?? amount_cents) === amount_cents) return;
  const amount = formatMoney(amount_cents, (await catalogIn(tx)).currency);
  throw conflict('price_changed', `The amount has changed to ${amount}. Check it and try again.`, {
    amount_cents,
  });
}

function moreThanDue(currency: string, dueCents: number): ApiError {
  const message = dueCents > 0 ? `Only ${formatMoney(dueCents, currency)} is due.` : 'Nothing more is due.';
  return refused('more_than_due', message, 'amount_cents');
}

/** Takes all of them or none: never beyond what is due, and never more credit than the payer has. */
export async function takePayments(tx: Write, takings: Taking[]): Promise<void> {
  const payments = takings
    .filter(({ amount_cents }) => amount_cents > 0)
    .map((taking) => ({ ...taking, payer_id: taking.payer_id ?? taking.bill.owner_id }));
  if (payments.length === 0) return;
  const spenders = payments.flatMap(({ method, payer_id }) => (method === 'credit' && payer_id) || []);
  const [{ currency }, creditOf] = await Promise.all([catalogIn(tx), loadCredit(tx.db, spenders)]);
  const dueOf = new Map<string, number>();
  for (const { bill, amount_cents, method, payer_id } of payments) {
    const due = dueOf.get(bill.id) ?? dueOn(bill);
    if (amount_cents > due) throw moreThanDue(currency, due);
    dueOf.set(bill.id, due - amount_cents);
    if (bill.owner_id) tx.outdate({ user_id: bill.owner_id }, 'money');
    if (method !== 'credit') continue;
    if (!payer_id) throw refused('walk_in_has_no_credit', 'A walk-in has no credit.', 'method');
    const credit = creditOf.get(payer_id) ?? 0;
    if (amount_cents > credit) throw notEnoughCredit(currency, credit, amount_cents);
    creditOf.set(payer_id, credit - amount_cents);
  }
  await record(
    tx,
    payments.map(({ bill, ...payment }) => ({ ...payment, ...onBill(bill), kind: 'payment' })),
  );
}
