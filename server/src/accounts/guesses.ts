import { RateLimiterMemory } from 'rate-limiter-flexible';
import { ApiError } from '../core/errors';
import { type Services, perServer } from '../core/services';

const MAX_WRONG_GUESSES = 10;
const WINDOW_MINUTES = 15;

type Secret = 'password' | 'code' | 'setup_code';

const limiter = perServer(
  () => new RateLimiterMemory({ points: MAX_WRONG_GUESSES, duration: WINDOW_MINUTES * 60 }),
);

export function wrongGuess(secret: Secret, message: string, field: string = secret): ApiError {
  return new ApiError(401, `wrong_${secret}`, message, { field });
}

/**
 * Runs `attempt`, whose falsy result means a wrong guess, unless this account's secret has had too many.
 * A guess counts before it is checked, so that many sent at once can't get past the limit.
 */
export async function checkGuess<T>(
  services: Services,
  { secret, account }: { secret: Secret; account: string },
  attempt: () => Promise<T>,
): Promise<T> {
  if (services.settings.RATE_LIMITS === 'off') return attempt();
  const key = `${secret} ${account}`;
  await limiter(services)
    .consume(key)
    .catch(() => {
      const message = `That was too many wrong tries. Wait ${WINDOW_MINUTES} minutes and try again.`;
      throw new ApiError(429, 'too_often', message);
    });
  const result = await attempt();
  if (result) await limiter(services).delete(key);
  return result;
}
