import { FACT_LIMIT_MESSAGE, type Fact, type FactFields, MAX_FACTS } from '@sports-complex/contract';
import { type Insertable, sql } from 'kysely';
import { missing, refused } from '../../core/errors';
import type { Write } from '../../core/write';
import type { Db, Tables } from '../../db/schema';

const FACT_COLUMNS = ['id', 'topic', 'text', 'question'] as const;

export function listFacts(db: Db): Promise<Fact[]> {
  return db
    .selectFrom('facts')
    .select(FACT_COLUMNS)
    .orderBy((eb) => eb.fn('lower', ['topic']))
    .orderBy('id')
    .execute();
}

const wordingOf = ({ topic, text }: FactFields): string => `${topic}\n${text}`;

/** Returns them as stored. One that is there already, word for word, isn't added again. */
export async function createFacts(tx: Write, wanted: Insertable<Tables['facts']>[]): Promise<Fact[]> {
  const known = await listFacts(tx.db);
  const fresh = new Map(wanted.map((fact) => [wordingOf(fact), fact]));
  const kept = known.filter((fact) => fresh.delete(wordingOf(fact)));
  if (fresh.size === 0) return kept;
  if (known.length + fresh.size > MAX_FACTS) throw refused('fact_limit', FACT_LIMIT_MESSAGE);
  tx.outdate('staff', 'facts');
  return [
    ...kept,
    ...(await tx.db
      .insertInto('facts')
      .values([...fresh.values()])
      .returning(FACT_COLUMNS)
      .execute()),
  ];
}

export async function createFact(
  tx: Write,
  { question_id, ...fields }: FactFields & { question_id?: string },
): Promise<Fact> {
  if (!question_id) return (await createFacts(tx, [fields]))[0]!;
  const asked = await tx.db
    .selectFrom('desk_messages')
    .selectAll()
    .where('id', '=', question_id)
    .executeTakeFirstOrThrow(() => missing('message'));
  const fact = (await createFacts(tx, [{ ...fields, question: asked.text, asker_ids: asked.asker_ids }]))[0]!;
  await tx.db
    .updateTable('desk_messages')
    // Someone who signed their message still waits for a reply.
    .set({ fact_id: fact.id, status: asked.user_id ? asked.status : 'done' })
    .where('id', '=', question_id)
    .execute();
  tx.outdate('staff', 'desk_messages');
  return fact;
}

/** The member's messages to the desk, and their words in the facts made from those. */
export async function forgetQuestionsOf(tx: Write, userId: string): Promise<void> {
  const askedByUser = sql<boolean>`${userId} = any(asker_ids)`;
  await tx.db.deleteFrom('desk_messages').where(askedByUser).execute();
  await tx.db.updateTable('facts').set({ question: null, asker_ids: [] }).where(askedByUser).execute();
  tx.outdate('staff', 'facts', 'desk_messages');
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
