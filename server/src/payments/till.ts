import { type BillType, type DayRange, TILL_METHODS, type TillMethod } from '@sports-complex/contract';
import { type Selectable, sql } from 'kysely';
import type { Db, Tables } from '../db/schema';
import { PAYER_ID } from './history';

export type TillLine = {
  method: TillMethod;
  /** Null for credit that was added or paid out. */
  bill_type: BillType | null;
  made_by: string | null;
  made_by_name: string | null;
  cents: number;
};

/** The money that changed hands on these days, both included. */
export async function readTill(db: Db, from: string, to: string): Promise<TillLine[]> {
  const { rows } = await sql<TillLine>`
    select method, bill_type, made_by, (select name from users where id = made_by) as made_by_name, sum(till_cents) as cents
    from movements where day between ${from} and ${to} and till_cents <> 0
    group by method, bill_type, made_by`.execute(db);
  return rows;
}

export function sumByMethod(lines: TillLine[]): Record<TillMethod, number> {
  const sums = Object.fromEntries(TILL_METHODS.map((method) => [method, 0])) as Record<TillMethod, number>;
  for (const { method, cents } of lines) sums[method] += cents;
  return sums;
}

export async function readTaken(db: Db, from: string, to: string): Promise<Record<TillMethod, number>> {
  return sumByMethod(await readTill(db, from, to));
}

export type ListedMovement = Selectable<Tables['movements']> &
  Record<'payer_name' | 'made_by_name', string | null>;

const BATCH_ROWS = 500;

/** Every movement of these days in order, a short query at a time. */
export async function* listMovements(db: Db, { from, to }: DayRange): AsyncGenerator<ListedMovement[]> {
  let last: Pick<ListedMovement, 'day' | 'position'> | undefined = { day: from, position: 0 };
  while (last) {
    const { rows }: { rows: ListedMovement[] } = await sql<ListedMovement>`
      select *, (select name from users where users.id = made_by) as made_by_name,
        coalesce((select name from users where users.id = ${PAYER_ID}), (select walk_in_name from bookings where bookings.id = bill_id)) as payer_name
      from movements where (day, position) > (${last.day}, ${last.position}) and day <= ${to}
      order by day, position limit ${BATCH_ROWS}`.execute(db);
    yield rows;
    last = rows[BATCH_ROWS - 1];
  }
}
