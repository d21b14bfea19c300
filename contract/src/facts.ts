import { z } from 'zod';
import { chatText } from './assistant';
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

/** `ids` holds the fact that answers, or the two that are close, or none. */
export const factFinding = z.object({ verdict: z.enum(['sure', 'close', 'none']), ids: z.array(id) });
export type FactFinding = z.output<typeof factFinding>;

export const encoderState = z.object({
  state: z.enum(['ready', 'loading', 'missing', 'off']),
  /** Why it is missing. */
  reason: z.string().nullable(),
});
export type EncoderState = z.output<typeof encoderState>;

export const factRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/admin/facts',
    summary: 'What the assistant knows about the complex',
    access: 'staff',
    reply: pageOf(fact),
  },
  find: {
    method: 'GET',
    path: '/admin/facts/find',
    summary: 'Which fact answers a question',
    access: 'staff',
    query: z.object({ question: chatText }),
    reply: factFinding,
  },
  encoder: {
    method: 'GET',
    path: '/admin/encoder',
    summary: 'Whether the assistant has the model with which it reads meaning',
    access: 'staff',
    reply: encoderState,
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
