import { toInstant } from '@sports-complex/contract';
import type { Expression } from 'kysely';
import type { Db } from '../db/schema';
import type { Services } from './services';
import { type Write, write } from './write';

/** Something that happens at a time stored in a row. */
export type Deadline = {
  /** An indexed query with a row while anything is due. It runs every second. */
  due(db: Db, now: string): Expression<unknown>;
  /** Applies what is due by `tx.now`, which may by then be nothing. */
  apply(tx: Write): Promise<void>;
};

/** One deadline can make another due, as when an invite that expires promotes a pair. */
const MAX_PASSES = 20;

export async function applyDueDeadlines(services: Services, deadlines: Deadline[]): Promise<void> {
  for (let pass = 0; pass < MAX_PASSES; pass++) {
    const now = toInstant(services.clock.now());
    const flags = await services.db
      .selectNoFrom((eb) =>
        deadlines.map(({ due }, index) => eb.exists(due(services.db, now)).as(`d${index}`)),
      )
      .executeTakeFirstOrThrow();
    let applied = false;
    for (const { apply } of deadlines.filter((_, index) => flags[`d${index}`])) {
      // One deadline's fault must not hold up the others.
      await write(services, apply).then(
        () => (applied = true),
        (err: unknown) => services.log.error({ err }, 'A deadline failed'),
      );
    }
    if (!applied) return;
  }
}
