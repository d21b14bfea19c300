import { DAY, HOUR, toInstant } from '@sports-complex/contract';
import type { Services } from './services';

const LEAP = 14 * DAY;
const DOUBT_LASTS = HOUR;

/**
 * Returns a check of whether deadlines can go by the clock. One that has leapt weeks ahead is more often wrong than
 * right, and would end every invite, challenge, watch and reminder, so it gets an hour in which to be put right.
 */
export function watchForLeaps({ db, clock, log }: Services): () => Promise<boolean> {
  let doubtedSince: number | undefined;
  return async () => {
    const { clock_seen_at } = await db
      .selectFrom('revision')
      .select('clock_seen_at')
      .executeTakeFirstOrThrow();
    const elapsed = clock_seen_at ? clock.now() - Date.parse(clock_seen_at) : HOUR;
    if (elapsed > LEAP) {
      if (doubtedSince === undefined)
        log.warn({ clock_seen_at }, 'The clock has leapt ahead. Check it: deadlines wait for an hour');
      doubtedSince ??= performance.now();
      if (performance.now() - doubtedSince < DOUBT_LASTS) return false;
    }
    doubtedSince = undefined;
    if (Math.abs(elapsed) >= HOUR)
      await db
        .updateTable('revision')
        .set({ clock_seen_at: toInstant(clock.now()) })
        .execute();
    return true;
  };
}
