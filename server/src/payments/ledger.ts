import type { Write } from '../core/write';
import { creditMovement, readCredit } from './credit';
import { record } from './movements';

type Posting = {
  kind: string;
  amount_cents: number;
  description: string;
  user_id: string;
  made_by: string | null;
  subject_id: null;
  idempotency_key?: string;
};

export async function postToLedger(tx: Write, posting: Posting): Promise<boolean> {
  if (posting.amount_cents < 0 && (await readCredit(tx.db, posting.user_id)) + posting.amount_cents < 0)
    return false;
  await record(tx, [creditMovement(posting, posting.made_by)]);
  return true;
}

export async function creditChangeFor(..._: unknown[]): Promise<number> {
  return 0;
}
