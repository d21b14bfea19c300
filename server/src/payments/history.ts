import type { Payment } from '@sports-complex/contract';
import { type RawBuilder, type Selectable, sql } from 'kysely';
import type { Db, Tables } from '../db/schema';

export type BillPayment = Payment & { bill_id: string; payer_deleted: boolean };

type Row = Pick<Selectable<Tables['movements']>, 'kind' | 'method' | 'reverses_id' | 'paid_cents'> &
  Omit<BillPayment, 'method' | 'left_cents' | 'refunded_cents' | 'to_pay_back_cents' | 'reversed'>;

/** The payer's account today, which after a merge is not the one that the row names. */
export const PAYER_ID = sql<string | null>`(
  select coalesce(merged_into, named.id) from users as named where named.id = movements.payer_id)`;

/** Splits an amount over payments, latest first, giving each at most what `roomIn` allows. */
export function latestFirst<T>(payments: T[], cents: number, roomIn: (payment: T) => number): [T, number][] {
  let rest = cents;
  return payments.toReversed().map((payment) => {
    const part = Math.min(rest, roomIn(payment));
    rest -= part;
    return [payment, part];
  });
}

/** What has become of each payment of one bill. A refund always comes out of its payer's latest payments. */
function replay(rows: Row[]): BillPayment[] {
  const payments: BillPayment[] = [];
  const paidBy = new Map<string | null, number>();
  for (const { kind, method, reverses_id, paid_cents, ...row } of rows) {
    const paid = (paidBy.get(row.payer_id) ?? 0) + paid_cents;
    paidBy.set(row.payer_id, paid);
    const theirs = payments.filter(({ payer_id }) => payer_id === row.payer_id);
    if (kind === 'payment' && method !== 'none') {
      // Release 1.0 could refund a payment that was later unmarked; the next one makes up for that.
      const left_cents = Math.max(0, Math.min(row.amount_cents, paid));
      const refunded_cents = row.amount_cents - left_cents;
      payments.push({ ...row, method, left_cents, refunded_cents, to_pay_back_cents: 0, reversed: false });
    } else if (kind === 'reversal') {
      for (const payment of theirs.filter(({ id }) => id === reverses_id))
        Object.assign(payment, { reversed: true, left_cents: 0 });
    } else if (kind === 'refund') {
      for (const [payment, part] of latestFirst(theirs, -row.amount_cents, (one) => one.left_cents)) {
        payment.left_cents -= part;
        payment.refunded_cents += part;
        if (method === 'none') payment.to_pay_back_cents += part;
      }
    } else {
      for (const [payment, part] of latestFirst(theirs, -row.amount_cents, (one) => one.to_pay_back_cents))
        payment.to_pay_back_cents -= part;
    }
  }
  return payments;
}

/** Each bill's payments, oldest first. */
export async function loadPayments(db: Db, billIds: string[]): Promise<(billId: string) => BillPayment[]> {
  if (billIds.length === 0) return () => [];
  const { rows } = await sql<Row>`
    select movements.id, bill_id, kind, method, amount_cents, paid_cents, reverses_id, movements.created_at,
      payer.id as payer_id, payer.name as payer_name, payer.deleted is true as payer_deleted,
      (select name from users where users.id = made_by) as made_by_name
    from movements left join lateral (select id, name, deleted from users where id = ${PAYER_ID} offset 0) as payer on true
    where bill_id = any(${billIds}::uuid[])
    order by position`.execute(db);
  const rowsOf = new Map(billIds.map((id): [string, Row[]] => [id, []]));
  for (const row of rows) rowsOf.get(row.bill_id)?.push(row);
  return (billId) => replay(rowsOf.get(billId) ?? []);
}

export async function listPayments(db: Db, billId: string): Promise<BillPayment[]> {
  return (await loadPayments(db, [billId]))(billId);
}

export function sumLeft(payments: Payment[]): number {
  return payments.reduce((sum, { left_cents }) => sum + left_cents, 0);
}

export type Payer = { payer_id: string | null; paid_cents: number };

/** For a select: who has paid how much of the bill whose id is in this column. A walk-in's id is null. */
export function payersOf(billIdColumn: string): RawBuilder<Payer[]> {
  return sql`(
    select coalesce(json_agg(payer), '[]') from (
      select ${PAYER_ID} as payer_id, sum(movements.paid_cents) as paid_cents from movements
      where bill_id = ${sql.ref(billIdColumn)} group by 1 having sum(movements.paid_cents) > 0
    ) as payer)`;
}

/** How much of what these bookings have been paid changed hands, and how much came from credit. */
export async function splitPaid(
  db: Db,
  bookingIds: string[],
): Promise<{ paid_at_desk_cents: number; paid_in_app_cents: number }> {
  const payments = bookingIds.flatMap(await loadPayments(db, bookingIds));
  const paid_in_app_cents = sumLeft(payments.filter(({ method }) => method === 'credit'));
  return { paid_at_desk_cents: sumLeft(payments) - paid_in_app_cents, paid_in_app_cents };
}
