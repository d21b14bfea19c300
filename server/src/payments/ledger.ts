import type { LedgerEntry, Page, PageQuery } from '@sports-complex/contract';
import { sql } from 'kysely';
import type { Write } from '../core/write';
import { pageByPosition } from '../db/paging';
import type { Db } from '../db/schema';

export type Posting = Pick<LedgerEntry, 'kind' | 'amount_cents' | 'description'> & {
  user_id: string;
  made_by: string | null;
  subject_id: string | null;
  idempotency_key?: string;
};

/** The only way that credit changes. False if a balance would go below zero; that member's is left as it was. */
export async function postToLedger(tx: Write, ...postings: Posting[]): Promise<boolean> {
  const entries = postings
    .filter(({ amount_cents }) => amount_cents !== 0)
    .map((posting, position) => ({ ...posting, position }));
  if (entries.length === 0) return true;
  const { rows } = await sql<{ user_id: string }>`
    with entry as (select * from json_populate_recordset(null::ledger, ${JSON.stringify(entries)})),
    account as (
      update users set credit_cents = credit_cents + change
      from (select user_id, sum(amount_cents) as change from entry group by user_id) as total
      where id = any(${entries.map(({ user_id }) => user_id)}::uuid[]) and id = user_id and credit_cents + change >= 0
      returning user_id, credit_cents - change as opening
    )
    insert into ledger (user_id, made_by, kind, amount_cents, description, subject_id, idempotency_key, created_at, balance_cents)
    select user_id, made_by, kind, amount_cents, description, subject_id, idempotency_key, ${tx.instant},
      opening + sum(amount_cents) over (partition by user_id order by position)
    from entry join account using (user_id) order by position
    returning user_id`.execute(tx.db);
  for (const { user_id } of rows) tx.outdate({ user_id }, 'me');
  tx.outdate('staff', 'members');
  return rows.length === entries.length;
}

/** What a booking or registration has added to, or taken from, the member's credit in all. */
export async function creditChangeFor(db: Db, userId: string, subjectId: string): Promise<number> {
  const entries = await db
    .selectFrom('ledger')
    .select('amount_cents')
    .where('user_id', '=', userId)
    .where('subject_id', '=', subjectId)
    .execute();
  return entries.reduce((sum, { amount_cents }) => sum + amount_cents, 0);
}

export function listLedger(db: Db, userId: string, page: PageQuery): Promise<Page<LedgerEntry>> {
  const entries = db
    .selectFrom('ledger')
    .leftJoin('users as maker', 'maker.id', 'ledger.made_by')
    .selectAll('ledger')
    .select('maker.name as made_by_name')
    .where('user_id', '=', userId);
  return pageByPosition(entries, page, 'newest');
}
