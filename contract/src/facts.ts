import { z } from 'zod';
import { byId, done, id, line, pageOf, text } from './fields';
import { defineRoutes } from './route';

export const MAX_FACTS = 200;
export const MAX_TOPIC_LENGTH = 80;
export const MAX_FACT_LENGTH = 1000;
export const FACT_LIMIT_MESSAGE = `The assistant holds up to ${MAX_FACTS} facts. Remove or merge some first.`;

export const factFields = z.object({
  topic: line('The topic', MAX_TOPIC_LENGTH),
  text: text('The answer', MAX_FACT_LENGTH).min(1, 'The answer is required'),
});
export type FactFields = z.output<typeof factFields>;

export const fact = factFields.extend({
  id,
  /** The member's question that it was written to answer, if any. No other member sees it. */
  question: z.string().nullable(),
});
export type Fact = z.output<typeof fact>;

export const factRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/admin/facts',
    summary: 'What the assistant knows about the complex',
    access: 'staff',
    reply: pageOf(fact),
  },
  create: {
    method: 'POST',
    path: '/admin/facts',
    summary: 'Add a fact; `question_id` names a message to the desk that it answers',
    access: 'staff',
    body: factFields.extend({ question_id: id.optional() }),
    reply: fact,
  },
  createMany: {
    method: 'POST',
    path: '/admin/facts/batch',
    summary: 'Add many facts, all or none; those already there are skipped',
    access: 'staff',
    body: z.object({
      items: z.array(factFields).min(1, 'Keep at least one fact').max(MAX_FACTS, FACT_LIMIT_MESSAGE),
    }),
    reply: pageOf(fact),
  },
  update: {
    method: 'PATCH',
    path: '/admin/facts/:id',
    summary: 'Change a fact',
    access: 'staff',
    params: byId,
    body: factFields.partial(),
    reply: fact,
  },
  remove: {
    method: 'DELETE',
    path: '/admin/facts/:id',
    summary: 'Remove a fact',
    access: 'staff',
    params: byId,
    reply: done,
  },
});
