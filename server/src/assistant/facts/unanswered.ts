import { createHash } from 'node:crypto';
import type { Page, PageQuery, UnansweredQuestion } from '@sports-complex/contract';
import { sql } from 'kysely';
import type { Write } from '../../core/write';
import { pageByPosition } from '../../db/paging';
import type { Db } from '../../db/schema';
import { anonymise, wordsOf } from './anonymise';

export async function recordUnanswered(
  tx: Write,
  asker: { id: string; name: string },
  asked: string,
): Promise<void> {
  const text = await anonymise(tx.db, asked, asker.name);
  const words = wordsOf(text);
  if (words.length === 0) return;
  const wording_hash = createHash('sha256').update(words.join(' ')).digest('base64url');
  await tx.db
    .insertInto('unanswered_questions')
    .values({ text, wording_hash, asker_ids: [asker.id], last_asked_at: tx.instant })
    .onConflict((conflict) =>
      conflict.column('wording_hash').doUpdateSet((eb) => ({
        position: eb.ref('excluded.position'),
        last_asked_at: tx.instant,
        times_asked: eb('unanswered_questions.times_asked', '+', 1),
        asker_ids: sql`array_remove(unanswered_questions.asker_ids, ${asker.id}) || excluded.asker_ids`,
      })),
    )
    .execute();
  tx.outdate('staff', 'facts');
}

export function listUnanswered(db: Db, page: PageQuery): Promise<Page<UnansweredQuestion>> {
  return pageByPosition(db.selectFrom('unanswered_questions').selectAll(), page, 'newest');
}

/** Takes a question off the list. Undefined when a colleague already has. */
export function takeQuestion(
  tx: Write,
  id: string,
): Promise<{ text: string; asker_ids: string[] } | undefined> {
  tx.outdate('staff', 'facts');
  return tx.db
    .deleteFrom('unanswered_questions')
    .where('id', '=', id)
    .returning(['text', 'asker_ids'])
    .executeTakeFirst();
}

export async function forgetQuestionsOf(tx: Write, userId: string): Promise<void> {
  const askedByUser = sql<boolean>`${userId} = any(asker_ids)`;
  await tx.db.deleteFrom('unanswered_questions').where(askedByUser).execute();
  await tx.db.updateTable('facts').set({ question: null, asker_ids: [] }).where(askedByUser).execute();
  tx.outdate('staff', 'facts');
}
