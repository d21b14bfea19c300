import { type Fact, type FactFields, MAX_FACTS } from '@sports-complex/contract';
import { missing, refused } from '../../core/errors';
import type { Write } from '../../core/write';
import type { Db } from '../../db/schema';
import { takeQuestion } from './unanswered';

const FACT_COLUMNS = ['id', 'topic', 'text', 'question'] as const;

export function listFacts(db: Db): Promise<Fact[]> {
  return db
    .selectFrom('facts')
    .select(FACT_COLUMNS)
    .orderBy((eb) => eb.fn('lower', ['topic']))
    .orderBy('id')
    .execute();
}

export async function createFact(
  tx: Write,
  { question_id, ...fields }: FactFields & { question_id?: string },
): Promise<Fact> {
  const { count } = await tx.db
    .selectFrom('facts')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  if (count >= MAX_FACTS) {
    throw refused('fact_limit', `The assistant holds up to ${MAX_FACTS} facts. Remove or merge some first.`);
  }
  const question = question_id ? await takeQuestion(tx, question_id) : undefined;
  tx.outdate('staff', 'facts');
  return tx.db
    .insertInto('facts')
    .values({ ...fields, question: question?.text, asker_ids: question?.asker_ids })
    .returning(FACT_COLUMNS)
    .executeTakeFirstOrThrow();
}

export async function updateFact(tx: Write, id: string, changes: Partial<FactFields>): Promise<Fact> {
  tx.outdate('staff', 'facts');
  return tx.db
    .updateTable('facts')
    .set({ id, ...changes })
    .where('id', '=', id)
    .returning(FACT_COLUMNS)
    .executeTakeFirstOrThrow(() => missing('fact'));
}

export async function removeFact(tx: Write, id: string): Promise<void> {
  tx.outdate('staff', 'facts');
  await tx.db
    .deleteFrom('facts')
    .where('id', '=', id)
    .returning('id')
    .executeTakeFirstOrThrow(() => missing('fact'));
}
