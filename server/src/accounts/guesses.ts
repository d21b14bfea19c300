import { ApiError } from '../core/errors';
import type { Services } from '../core/services';
import { defineThrottle } from '../core/throttle';

const WINDOW_MINUTES = 15;

type Secret = 'password' | 'code' | 'setup_code';

const limitGuesses = defineThrottle({
  times: 10,
  perSeconds: WINDOW_MINUTES * 60,
  storedAs: 'guesses',
  message: `That was too many wrong tries. Wait ${WINDOW_MINUTES} minutes and try again.`,
});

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
  const key = `${secret} ${account}`;
  await limitGuesses(services, key);
  const result = await attempt();
  if (result) await limitGuesses.reset(services, key);
  return result;
}
