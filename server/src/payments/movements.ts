import { openingDateOf } from '@sports-complex/contract';
import { type Insertable, type RawBuilder, sql } from 'kysely';
import { catalogIn } from '../complex';
import type { Bill } from '../core/payment-service';
import type { Write } from '../core/write';
import type { Db, Tables } from '../db/schema';

export type Movement = Omit<Insertable<Tables['movements']>, 'position' | 'day' | 'created_at'>;

export function onBill(bill: Bill): Pick<Movement, 'bill_type' | 'bill_id' | 'description'> {
  return { bill_type: bill.type, bill_id: bill.id, description: bill.description };
}

function addToTotals(table: 'bookings' | 'registrations'): RawBuilder<unknown> {
  return sql`
    update ${sql.id(table)} set paid_cents = paid_cents + total.paid, refunded_cents = refunded_cents + total.refunded,
      to_pay_back_cents = to_pay_back_cents + total.to_pay_back
    from total where id = bill_id and id = any(array(select bill_id from total))`;
}

/** The only way that money moves. One statement adds the rows and brings credit and bills in line with them. */
export async function record(tx: Write, movements: Movement[]): Promise<void> {
  const rows = movements
    .filter(({ amount_cents }) => amount_cents !== 0)
    .map((movement, position) => ({ id: crypto.randomUUID(), ...movement, position }));
  if (rows.length === 0) return;
  const today = openingDateOf(await catalogIn(tx), tx.now);
  const day = sql`coalesce((select max(day) from begun_days where day > ${today} and since <= ${tx.instant}), ${today})`;
  const given = sql`id, kind, method, amount_cents, payer_id, bill_type, bill_id, reverses_id, description, reason, made_by`;
  await sql`
    with moved as (
      insert into movements (${given}, day, created_at)
      select ${given}, ${day}, ${tx.instant}
      from json_populate_recordset(null::movements, ${JSON.stringify(rows)}) order by position
      returning *
    ),
    total as (
      select bill_id, sum(paid_cents) as paid, sum(refunded_cents) as refunded, sum(to_pay_back_cents) as to_pay_back
      from moved group by bill_id
    ),
    booking as (${addToTotals('bookings')}),
    registration as (${addToTotals('registrations')}),
    credit as (select payer_id, sum(credit_cents) as change from moved where credit_cents <> 0 group by payer_id)
    update users set credit_cents = credit_cents + change
    from credit where id = payer_id and id = any(array(select payer_id from credit))`.execute(tx.db);
  for (const { payer_id } of rows) if (payer_id) tx.outdate({ user_id: payer_id }, 'me', 'money');
  tx.outdate('staff', 'members', 'money');
}

/** Call before changing the hours or the zone, which could otherwise reopen a day that has been counted. */
export async function closeEarlierDays(tx: Write): Promise<void> {
  await tx.db
    .insertInto('begun_days')
    .values({ day: openingDateOf(await catalogIn(tx), tx.now), since: tx.instant })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** From then on, the currency is fixed. */
export async function hasMovements(db: Db): Promise<boolean> {
  return (await db.selectFrom('movements').select('id').limit(1).execute()).length > 0;
}
