import { AsyncLocalStorage } from 'node:async_hooks';
import { createHash, createHmac } from 'node:crypto';
import { DAY, HOUR, toInstant } from '@sports-complex/contract';
import type { Db } from '../db/schema';
import type { Deadline } from './deadlines';
import { seal, unseal } from './seal';
import type { Services } from './services';

// A call that comes again with its Idempotency-Key gets its first answer, from any process and after a restart.
// Each of its writes stores its result in its own commit, so even a kill before the answer repeats nothing.
// Results hold names and codes, so they are sealed with the call itself, which is never stored.

const KEY_LIFE = DAY;

type Step = <T>(store: { db: Db; now: number }, work: () => Promise<T>) => Promise<T>;

const keyedCall = new AsyncLocalStorage<{ secret: Buffer; writes: number }>();

function storedStep(secret: Buffer, name: string): Step {
  const id = createHmac('sha256', secret).update(name).digest('base64url');
  return async <T>({ db, now }: Parameters<Step>[0], work: () => Promise<T>) => {
    const earlier = await db
      .selectFrom('retry_keys')
      .select('sealed')
      .where('id', '=', id)
      .executeTakeFirst();
    if (earlier) return unseal(secret, earlier.sealed) as T;
    const result = await work();
    await db
      .insertInto('retry_keys')
      .values({ id, sealed: seal(secret, result), created_at: toInstant(now) })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    return result;
  };
}

/** `intent` is all that makes two calls the same one: the caller, the key and the whole request. */
export function answerOnce<T>(
  { db, clock }: Services,
  intent: (string | Buffer)[],
  answer: () => Promise<T>,
): Promise<T> {
  const secret = intent.reduce((hash, part) => hash.update(part), createHash('sha256')).digest();
  const once = storedStep(secret, 'answer');
  return once({ db, now: clock.now() }, () => keyedCall.run({ secret, writes: 0 }, answer));
}

export function nextStepOfCall(): Step {
  const call = keyedCall.getStore();
  return call ? storedStep(call.secret, `write ${call.writes++}`) : (_store, work) => work();
}

/** Due an hour late, so that one write removes an hour's keys. */
export const retryKeysExpire: Deadline = {
  due: (db, now) =>
    db
      .selectFrom('retry_keys')
      .select('id')
      .where('created_at', '<=', toInstant(Date.parse(now) - KEY_LIFE - HOUR)),
  async apply(tx) {
    await tx.db
      .deleteFrom('retry_keys')
      .where('created_at', '<=', toInstant(tx.now - KEY_LIFE))
      .execute();
  },
};
