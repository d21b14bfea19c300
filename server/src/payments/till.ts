import { type BillType, TILL_METHODS, type TillMethod } from '@sports-complex/contract';
import { sql } from 'kysely';
import type { Db } from '../db/schema';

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
