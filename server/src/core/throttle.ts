import { randomUUID } from 'node:crypto';
import { CompiledQuery } from 'kysely';
import {
  type RateLimiterAbstract,
  RateLimiterMemory,
  RateLimiterPostgres,
  RateLimiterRes,
} from 'rate-limiter-flexible';
import type { Db } from '../db/schema';
import { ApiError } from './errors';
import { type Services, perServer } from './services';
import { hashToken } from './sessions';

export type Rate = {
  times: number;
  perSeconds: number;
  message: string;
  /**
   * Counts in the database under this name, so that the rate holds across servers and restarts.
   * Without it each process counts alone, which is enough against a flood and costs no query.
   */
  storedAs?: string;
};

/** Counts one use by `key`, and throws a 429 past the rate. Not for use inside a write. */
export type Throttle = {
  (services: Services, key: string): Promise<void>;
  /** Counts one use too, but answers false in place of throwing. */
  allows(services: Services, key: string): Promise<boolean>;
  reset(services: Services, key: string): Promise<void>;
};

function asPgClient(db: Db): object {
  return {
    query: ({ text, values }: { text: string; values: unknown[] }) =>
      db.executeQuery(CompiledQuery.raw(text, values)),
  };
}

function createLimiter(db: Db, { times, perSeconds, storedAs }: Rate): RateLimiterAbstract {
  const rate = { points: times, duration: perSeconds };
  if (!storedAs) return new RateLimiterMemory(rate);
  return new RateLimiterPostgres({
    ...rate,
    keyPrefix: storedAs,
    storeClient: asPgClient(db),
    storeType: 'client',
    tableName: 'rate_limits',
    tableCreated: true,
    // Past the rate, a flood is refused from memory.
    inMemoryBlockOnConsumed: times + 1,
  });
}

const limitersOf = perServer(() => new Set<RateLimiterAbstract>());

/** Rates count in real time, so a clock that jumps past a rate's whole period starts it afresh. */
export function restartRatesWithin(services: Services, milliseconds: number): void {
  for (const limiter of limitersOf(services)) {
    if (limiter.duration * 1000 <= milliseconds) limiter.keyPrefix = randomUUID();
  }
}

export function defineThrottle(rate: Rate): Throttle {
  const limiter = perServer((services) => {
    const made = createLimiter(services.db, rate);
    limitersOf(services).add(made);
    return made;
  });
  // Keys such as e-mail addresses stay out of the database and its backups.
  const disguised = (key: string): string => (rate.storedAs ? hashToken(key) : key);

  async function allows(services: Services, key: string): Promise<boolean> {
    try {
      if (services.settings.RATE_LIMITS === 'on') await limiter(services).consume(disguised(key));
      return true;
    } catch (error) {
      if (error instanceof RateLimiterRes) return false;
      throw error;
    }
  }

  async function count(services: Services, key: string): Promise<void> {
    if (!(await allows(services, key))) throw new ApiError(429, 'too_often', rate.message);
  }

  async function reset(services: Services, key: string): Promise<void> {
    if (services.settings.RATE_LIMITS === 'on') await limiter(services).delete(disguised(key));
  }

  return Object.assign(count, { allows, reset });
}
