import type { LedgerEntry, Page, PageQuery } from '@sports-complex/contract';
import type { Write } from '../core/write';
import { positionKey, readCursor, toPage } from '../db/paging';
import type { Db } from '../db/schema';

export type Posting = Pick<LedgerEntry, 'kind' | 'amount_cents' | 'description'> & {
  user_id: string;
  made_by: string | null;
  subject_id: string | null;
};

/** The only way that credit changes. False, with nothing changed, if the balance would go below zero. */
export async function postToLedger(tx: Write, posting: Posting): Promise<boolean> {
  if (posting.amount_cents === 0) return true;
  const account = await tx.db
    .updateTable('users')
    .set((eb) => ({ credit_cents: eb('credit_cents', '+', posting.amount_cents) }))
    .where('id', '=', posting.user_id)
    .where('credit_cents', '>=', -posting.amount_cents)
    .returning('credit_cents')
    .executeTakeFirst();
  if (!account) return false;
  await tx.db
    .insertInto('ledger')
    .values({ ...posting, balance_cents: account.credit_cents, created_at: tx.instant })
    .execute();
  tx.outdate({ user_id: posting.user_id }, 'me');
  tx.outdate('staff', 'members');
  return true;
}

export async function listLedger(
  db: Db,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<LedgerEntry>> {
  const rows = await db
    .selectFrom('ledger')
    .leftJoin('users as maker', 'maker.id', 'ledger.made_by')
    .selectAll('ledger')
    .select('maker.name as made_by_name')
    .where('user_id', '=', userId)
    .where('position', '<', readCursor(cursor, positionKey) ?? Number.MAX_SAFE_INTEGER)
    .orderBy('position', 'desc')
    .limit(limit + 1)
    .execute();
  return toPage(rows, limit, (row) => row.position);
}
