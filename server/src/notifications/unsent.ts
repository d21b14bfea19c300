import { UNSENT_MAIL_LISTED, type UnsentMail } from '@sports-complex/contract';
import type { NotNull } from 'kysely';
import type { Write } from '../core/write';
import type { Db } from '../db/schema';
import { selectOutbox } from './outbox';

export async function listUnsentMail(db: Db): Promise<{ unsent_count: number; unsent: UnsentMail[] }> {
  const rows = await selectOutbox(db)
    .select(['outbox.position as number', 'outbox.user_id', 'name', 'phone', 'text', 'fault', 'due_at'])
    .select((eb) => eb.fn.countAll<number>().over().as('count'))
    .where('fault', 'is not', null)
    .$narrowType<{ fault: NotNull }>()
    .orderBy('outbox.position', 'desc')
    .limit(UNSENT_MAIL_LISTED)
    .execute();
  return {
    unsent_count: rows[0]?.count ?? 0,
    unsent: rows.map((row) => ({ ...row, will_retry: row.due_at !== null })),
  };
}

export async function retryUnsentMail(tx: Write): Promise<void> {
  await tx.db.updateTable('outbox').set({ due_at: tx.instant }).where('is_taken', '=', false).execute();
  tx.outdate('staff', 'upkeep');
}

export async function dismissUnsentMail(tx: Write, numbers: number[]): Promise<void> {
  await tx.db.deleteFrom('outbox').where('position', 'in', numbers).execute();
  tx.outdate('staff', 'upkeep');
}
