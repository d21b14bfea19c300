import { createHash } from 'node:crypto';
import { MINUTE } from '@sports-complex/contract';
import type { FastifyRequest } from 'fastify';
import { LRUCache } from 'lru-cache';
import { type Services, perServer } from '../core/services';

const answers = perServer(() => new LRUCache<string, Promise<unknown>>({ max: 2000, ttl: 10 * MINUTE }));

/**
 * A signed-in write that comes again with its Idempotency-Key gets its first answer, even one still on its way.
 * This is the memory of one process. Bookings and credit keep their keys in the database instead.
 */
export function answerOnce<T>(
  services: Services,
  request: FastifyRequest,
  answer: () => Promise<T>,
): Promise<T> {
  const { actor, method, url, headers, body } = request;
  const key = headers['idempotency-key'];
  if (!key || !actor || method === 'GET') return answer();
  const call = createHash('sha256')
    .update(JSON.stringify([actor.id, method, url, key, body]))
    .digest('base64');
  const known = answers(services);
  const pending = (known.get(call) as Promise<T> | undefined) ?? answer();
  known.set(call, pending);
  pending.catch(() => known.delete(call));
  return pending;
}
