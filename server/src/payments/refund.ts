import { type MovementReason, type TillMethod, formatMoney } from '@sports-complex/contract';
import { refused } from '../core/errors';
import type { Bill } from '../core/payment-service';
import type { Write } from '../core/write';
import { writeOff } from './credit';
import { type BillPayment, latestFirst, listPayments, loadPayments } from './history';
import { type Movement, onBill, record } from './movements';

/** A walk-in's, whose `payer_id` is null, waits to be paid back. */
export type Refund = { bill_id: string; payer_id: string | null; amount_cents: number };

type Part = [payment: BillPayment, cents: number];
type Terms = { reason: MovementReason; made_by: string | null };

/** A deleted member has no credit to return it to. */
function returning(payment: BillPayment, movement: Movement): Movement[] {
  if (!payment.payer_id || !payment.payer_deleted || movement.method !== 'credit') return [movement];
  return [movement, writeOff(payment.payer_id, -movement.amount_cents, movement.made_by ?? null)];
}

/** Refunds the parts that `pick` chooses of each bill's payments, as one row for each payer. */
export async function refund(
  tx: Write,
  bills: Bill[],
  terms: Terms,
  pick: (bill: Bill, payments: BillPayment[]) => Part[],
): Promise<Refund[]> {
  const paid = new Map(bills.filter(({ paid_cents }) => paid_cents > 0).map((bill) => [bill.id, bill]));
  const paymentsOf = await loadPayments(tx.db, [...paid.keys()]);
  const refunds = [...paid.values()].flatMap((bill) => {
    const byPayer = new Map<string | null, Part>();
    for (const [payment, cents] of pick(bill, paymentsOf(bill.id)))
      if (cents > 0)
        byPayer.set(payment.payer_id, [payment, cents + (byPayer.get(payment.payer_id)?.[1] ?? 0)]);
    if (bill.owner_id) tx.outdate({ user_id: bill.owner_id }, 'money');
    return [...byPayer.values()].map(([payment, cents]) => ({ bill, payment, cents }));
  });
  await record(
    tx,
    refunds.flatMap(({ bill, payment, cents }) =>
      returning(payment, {
        ...onBill(bill),
        ...terms,
        kind: 'refund',
        method: payment.payer_id ? 'credit' : 'none',
        payer_id: payment.payer_id,
        amount_cents: -cents,
      }),
    ),
  );
  return refunds.map(({ bill, payment, cents }) => ({
    bill_id: bill.id,
    payer_id: payment.payer_id,
    amount_cents: cents,
  }));
}

function inFull(payment: BillPayment): Part {
  return [payment, payment.left_cents];
}

export function refundAll(tx: Write, bills: Bill[], made_by: string | null): Promise<Refund[]> {
  return refund(tx, bills, { reason: 'cancelled', made_by }, (_, payments) => payments.map(inFull));
}

/** The bills carry their new prices. */
export function refundAbovePrice(tx: Write, bills: Bill[], made_by: string | null): Promise<Refund[]> {
  const overpaid = bills.filter(({ paid_cents, price_cents }) => paid_cents > price_cents);
  return refund(tx, overpaid, { reason: 'lower_price', made_by }, (bill, payments) =>
    latestFirst(payments, bill.paid_cents - bill.price_cents, ({ left_cents }) => left_cents),
  );
}

/** For players who leave a game or are taken out of it. */
export function refundPayers(
  tx: Write,
  leavers: { bill: Bill; payer_id: string }[],
  made_by: string | null,
): Promise<Refund[]> {
  const leaving = new Set(leavers.map(({ bill, payer_id }) => bill.id + payer_id));
  const bills = leavers.map(({ bill }) => bill);
  return refund(tx, bills, { reason: 'left', made_by }, (bill, payments) =>
    payments.filter(({ payer_id }) => leaving.has(bill.id + payer_id)).map(inFull),
  );
}

/** A sentence to append to a member's notice; empty if they got nothing back. */
export function refundNote(refunds: Refund[], billId: string, userId: string, currency: string): string {
  const own = refunds.filter(({ bill_id, payer_id }) => bill_id === billId && payer_id === userId);
  const cents = own.reduce((sum, { amount_cents }) => sum + amount_cents, 0);
  return cents > 0 ? ` ${formatMoney(cents, currency)} is back in your credit.` : '';
}

/** Undoes mistaken payments by opposite rows. Those already undone are left alone. */
export async function reversePayments(
  tx: Write,
  bill: Bill,
  payments: BillPayment[],
  made_by: string,
): Promise<void> {
  const standing = payments.filter(({ reversed }) => !reversed);
  if (standing.some(({ refunded_cents }) => refunded_cents > 0))
    throw refused('already_refunded', "A payment can't be undone once any of it has been refunded.");
  if (bill.owner_id) tx.outdate({ user_id: bill.owner_id }, 'money');
  await record(
    tx,
    standing.flatMap((payment) =>
      returning(payment, {
        ...onBill(bill),
        kind: 'reversal',
        reverses_id: payment.id,
        method: payment.method,
        payer_id: payment.payer_id,
        amount_cents: -payment.amount_cents,
        reason: 'mistake',
        made_by,
      }),
    ),
  );
}

/** Hands a walk-in all that is owed to them: by `method`, or else the way that each part was paid. */
export async function handBack(
  tx: Write,
  bill: Bill,
  method: TillMethod | null | undefined,
  made_by: string,
): Promise<void> {
  const payments = await listPayments(tx.db, bill.id);
  await record(
    tx,
    payments.map((payment) => ({
      ...onBill(bill),
      kind: 'hand_back',
      method: method ?? (payment.method === 'credit' ? 'other' : payment.method),
      payer_id: payment.payer_id,
      amount_cents: -payment.to_pay_back_cents,
      made_by,
    })),
  );
}
