import { isApiError } from './errors';
import { newId } from './ids';

type Keys = Map<string, string>;

/** The key of each request that may or may not have gone through. */
const unsettled: Keys = new Map();
const actionsUnderWay = new Set<Keys>();

function mayHaveWorked(error: unknown): boolean {
  return isApiError(error) && (error.status === 0 || error.status >= 500);
}

/** The same request keeps its Idempotency-Key until it is answered, or the member has done something else. */
export async function withRetryKey<T>(request: string, send: (key: string) => Promise<T>): Promise<T> {
  const kept = unsettled.get(request);
  const key = kept ?? newId();
  for (const keys of [unsettled, ...actionsUnderWay]) keys.set(request, key);
  try {
    const reply = await send(key);
    if (kept) unsettled.delete(request);
    else unsettled.clear();
    return reply;
  } catch (error) {
    if (mayHaveWorked(error)) unsettled.set(request, key);
    else unsettled.delete(request);
    throw error;
  }
}

/** If a reply is lost midway, the writes before it keep their keys too, so a retry repeats none of them. */
export async function asOneAction<T>(act: () => T | Promise<T>): Promise<T> {
  const used: Keys = new Map();
  actionsUnderWay.add(used);
  try {
    return await act();
  } catch (error) {
    if (mayHaveWorked(error)) for (const [request, key] of used) unsettled.set(request, key);
    throw error;
  } finally {
    actionsUnderWay.delete(used);
  }
}
