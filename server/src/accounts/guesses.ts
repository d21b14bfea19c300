import { ApiError } from '../core/errors';
import type { Services } from '../core/services';
import { defineThrottle } from '../core/throttle';
import { unlessKnown } from './networks';

const WINDOW_MINUTES = 15;

type Secret = 'password' | 'code' | 'setup_code';

/** `version` changes with the secret, so that wrong tries at an old one don't count against the new. */
type Guess = { secret: Secret; email: string; version?: string | null; network: string };

const window = {
  perSeconds: WINDOW_MINUTES * 60,
  message: `That was too many wrong tries. Wait ${WINDOW_MINUTES} minutes and try again.`,
};
const limitPerNetwork = defineThrottle({ ...window, times: 10, storedAs: 'guesses' });
/** More than one network can reach, even across the end of its own window. */
const limitInAll = defineThrottle({ ...window, times: 30, storedAs: 'all-guesses' });

export function wrongGuess(secret: Secret, message: string, field: string = secret): ApiError {
  return new ApiError(401, `wrong_${secret}`, message, { field });
}

/**
 * Runs `attempt`, whose falsy result means a wrong guess, unless this secret has had too many.
 * A guess counts before it is checked, so that many sent at once can't get past the limit.
 */
export async function checkGuess<T>(services: Services, guess: Guess, attempt: () => Promise<T>): Promise<T> {
  const secretKey = `${guess.secret} ${guess.email} ${guess.version ?? ''}`;
  const networkKey = `${secretKey} ${guess.network}`;
  await limitPerNetwork(services, networkKey);
  await unlessKnown(services.db, guess, limitInAll(services, secretKey));
  const result = await attempt();
  if (result) await limitPerNetwork.reset(services, networkKey);
  return result;
}
