import { type Booking, type BookingAction, whyNotAllowed } from '@sports-complex/contract';
import { type Catalog, catalogIn, readCatalog } from '../complex';
import { ApiError, forbidden, refused } from '../core/errors';
import type { Actor, Services } from '../core/services';
import type { Write } from '../core/write';
import type { Db } from '../db/schema';

/** All that the rules need. They only read, so a change can be judged inside its write or merely tried. */
export type Scene = { db: Db; now: number; catalog: Catalog };

export async function sceneIn(tx: Write): Promise<Scene> {
  return { db: tx.db, now: tx.now, catalog: await catalogIn(tx) };
}

export async function readScene(services: Services): Promise<Scene> {
  return { db: services.db, now: services.clock.now(), catalog: await readCatalog(services) };
}

/** The message with which `judge` refuses, or null. Nothing is written. */
export async function tryOut(
  services: Services,
  judge: (scene: Scene) => Promise<unknown>,
): Promise<string | null> {
  try {
    await judge(await readScene(services));
    return null;
  } catch (error) {
    if (error instanceof ApiError) return error.message;
    throw error;
  }
}

export function checkAllowed(action: BookingAction, booking: Booking, actor: Actor, now: number): void {
  const denial = whyNotAllowed(action, booking, actor, now);
  if (denial)
    throw denial.code === 'forbidden' ? forbidden(denial.message) : refused(denial.code, denial.message);
}
