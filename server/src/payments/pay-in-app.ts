import type { PaymentOutcome } from '@sports-complex/contract';
import { catalogIn } from '../complex';
import type { Bill } from '../core/payment-service';
import type { Write } from '../core/write';
import { notify } from '../notifications';
import { dueOn } from './balance';
import { type BillPayment, latestFirst, listPayments, sumLeft } from './history';
import { refund, refundNote } from './refund';
import { checkAsShown } from './take';

/** Each player's own share. A walk-in owner's is under null. */
type Shares = ReadonlyMap<string | null, number>;

type AppPayment = {
  payer_id: string;
  /** What the payer was shown. */
  expected_cents?: number | null;
  /** Given when they pay only their share. */
  shares?: Shares;
  /** The guests' shares, which the owner pays on top of their own. */
  guests_cents?: number;
};

function paidBy(payments: BillPayment[], payerId: string | null): number {
  return sumLeft(payments.filter(({ payer_id }) => payer_id === payerId));
}

/** Returns what a share has put beyond the price to those who paid above their own. */
async function repay(tx: Write, bill: Bill, shares: Shares, payerId: string): Promise<void> {
  const refunds = await refund(tx, [bill], { reason: 'repaid', made_by: payerId }, (_, payments) =>
    latestFirst(payments, bill.paid_cents - bill.price_cents, (payment) => {
      const upToIt = payments.slice(0, payments.indexOf(payment) + 1);
      const aboveShare = paidBy(upToIt, payment.payer_id) - (shares.get(payment.payer_id) ?? 0);
      return Math.max(0, Math.min(payment.left_cents, aboveShare));
    }),
  );
  const { currency } = await catalogIn(tx);
  await notify(
    tx,
    refunds
      .flatMap(({ payer_id }) => payer_id ?? [])
      .map((user_id) => ({
        user_id,
        kind: 'account',
        text: `Another player paid their share of ${bill.description}.${refundNote(refunds, bill.id, user_id, currency)}`,
        link: { type: 'credit' },
      })),
  );
}

/** Pays all that is due, or the payer's share less what they have paid. Paying again changes nothing. */
export async function payInApp(
  tx: Write,
  bill: Bill,
  { payer_id, expected_cents, shares, guests_cents = 0 }: AppPayment,
): Promise<PaymentOutcome> {
  const amount_cents = shares
    ? (shares.get(payer_id) ?? 0) - paidBy(await listPayments(tx.db, bill.id), payer_id)
    : dueOn(bill);
  if (amount_cents <= 0) return { status: 'paid' };
  await checkAsShown(tx, amount_cents, expected_cents);
  const is_share = shares !== undefined && amount_cents < bill.price_cents;
  const outcome = await tx.services.payments.pay(tx, { bill, payer_id, amount_cents, is_share });
  if (shares && outcome.status === 'paid' && amount_cents > dueOn(bill)) {
    const withGuests = new Map(shares).set(bill.owner_id, (shares.get(bill.owner_id) ?? 0) + guests_cents);
    await repay(tx, { ...bill, paid_cents: bill.paid_cents + amount_cents }, withGuests, payer_id);
  }
  return outcome;
}
