import { RateLimiterMemory } from 'rate-limiter-flexible';
import { ApiError } from './errors';
import { type Services, perServer } from './services';

export type Rate = { times: number; perSeconds: number; message: string };

/** Returns a check that counts one use by `key`, and throws a 429 past the rate. Each process counts alone. */
export function defineThrottle(rate: Rate): (services: Services, key: string) => Promise<void> {
  const limiter = perServer(() => new RateLimiterMemory({ points: rate.times, duration: rate.perSeconds }));
  return async (services, key) => {
    if (services.settings.RATE_LIMITS === 'off') return;
    await limiter(services)
      .consume(key)
      .catch(() => Promise.reject(new ApiError(429, 'too_often', rate.message)));
  };
}
