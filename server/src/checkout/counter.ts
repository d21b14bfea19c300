import {
  type HandOver,
  type NewPayment,
  type Payment,
  type PaymentMethod,
  formatMoney,
} from '@sports-complex/contract';
import { loadBooking } from '../bookings';
import { catalogIn } from '../complex';
import { missing, refused } from '../core/errors';
import type { Write } from '../core/write';
import { readMember } from '../members';
import { notify } from '../notifications';
import {
  type Bill,
  checkAsShown,
  dueOn,
  handBack,
  listPayments,
  reversePayments,
  takePayments,
} from '../payments';
import { type BillKey, type OpenBill, keyOf, openBill } from './bills';

type Terms = Pick<NewPayment, 'amount_cents' | 'method' | 'payer_id'>;

/** A member hears of it when the desk moves their credit. */
async function tellPayer(
  tx: Write,
  staffId: string,
  { payer_id, method, amount_cents }: Terms,
  wording: (amount: string) => string,
): Promise<void> {
  if (method !== 'credit' || !payer_id || payer_id === staffId || amount_cents === 0) return;
  const text = wording(formatMoney(amount_cents, (await catalogIn(tx)).currency));
  await notify(tx, [{ user_id: payer_id, kind: 'account', text, link: { type: 'credit' } }]);
}

async function requirePayment(tx: Write, bill: Bill, id: string) {
  const payment = (await listPayments(tx.db, bill.id)).find((one) => one.id === id);
  if (!payment) throw missing('payment');
  return payment;
}

/** Returns the new payment's id. */
async function take(
  tx: Write,
  staffId: string,
  { bill, checkPayable, changed }: OpenBill,
  terms: Terms,
): Promise<string> {
  checkPayable();
  const payment = { ...terms, id: crypto.randomUUID(), payer_id: terms.payer_id ?? bill.owner_id };
  await takePayments(tx, [{ ...payment, bill, made_by: staffId }]);
  await changed('desk');
  await tellPayer(
    tx,
    staffId,
    payment,
    (amount) => `The desk took ${amount} from your credit for ${bill.description}.`,
  );
  return payment.id;
}

export async function takePayment(tx: Write, staffId: string, payment: NewPayment): Promise<Payment> {
  const open = await openBill(tx, keyOf(payment));
  if (payment.payer_id) await readMember(tx.db, payment.payer_id);
  return requirePayment(tx, open.bill, await take(tx, staffId, open, payment));
}

/** With nothing due, it changes nothing. */
export async function takeAllDue(
  tx: Write,
  staffId: string,
  key: BillKey,
  method?: PaymentMethod | null,
): Promise<void> {
  const open = await openBill(tx, key);
  await take(tx, staffId, open, { amount_cents: dueOn(open.bill), method: method ?? 'other' });
}

export async function undoPayment(tx: Write, staffId: string, id: string): Promise<Payment> {
  const key = await tx.db
    .selectFrom('movements')
    .select(['bill_type as type', 'bill_id as id'])
    .where('movements.id', '=', id)
    .where('kind', '=', 'payment')
    .$castTo<BillKey>()
    .executeTakeFirstOrThrow(() => missing('payment'));
  const { bill, changed } = await openBill(tx, key);
  const payment = await requirePayment(tx, bill, id);
  if (payment.reversed) return payment;
  await reversePayments(tx, bill, [payment], staffId);
  await changed();
  await tellPayer(
    tx,
    staffId,
    payment,
    (amount) => `The desk undid a payment for ${bill.description}. ${amount} is back in your credit.`,
  );
  return requirePayment(tx, bill, id);
}

/** Undoes all that was paid for a booking in money. What came from credit stays. */
export async function undoDeskPayments(tx: Write, staffId: string, id: string): Promise<void> {
  const { bill, checkPayable, changed } = await openBill(tx, { type: 'booking', id });
  checkPayable();
  const payments = await listPayments(tx.db, id);
  const inMoney = payments.filter(({ method, left_cents }) => method !== 'credit' && left_cents > 0);
  if (inMoney.length === 0 && bill.paid_cents > 0 && dueOn(bill) === 0)
    throw refused('paid_in_app', 'This was paid with credit. Undo that payment, or cancel the booking.');
  await reversePayments(tx, bill, inMoney, staffId);
  await changed();
}

export async function payBack(
  tx: Write,
  staffId: string,
  id: string,
  { method, expected_cents }: HandOver,
): Promise<void> {
  const { refunded_cents, to_pay_back_cents } = await loadBooking(tx.db, id, tx.now);
  if (refunded_cents === 0) throw refused('nothing_owed', 'Nothing is owed for this booking.');
  if (to_pay_back_cents === 0) return;
  await checkAsShown(tx, to_pay_back_cents, expected_cents);
  const { bill, changed } = await openBill(tx, { type: 'booking', id });
  await handBack(tx, bill, method, staffId);
  await changed();
}
