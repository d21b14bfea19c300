import { DAY } from '@sports-complex/contract';
import type { Stored } from './folder';

const DAILY_BACKUPS_KEPT = 7;
/** With the wait for the next daily backup, a deleted account has left every backup within 30 days. */
const MAX_AGE = 28 * DAY;
/** A longer time between two backups means that the server was off, or that its clock jumped. */
const USUAL_GAP = 2 * DAY;
const DOUBT_LASTS = 7 * DAY;

/** Leaves out the backups made since the latest gap, until the clock has run on from it for a week. */
function believed(newestFirst: Stored[]): Stored[] {
  const times = newestFirst.map(({ takenAt }) => takenAt);
  const afterGap = times.findIndex((time, index) => time - (times[index + 1] ?? time) > USUAL_GAP);
  const ranOn = (times[0] ?? 0) - (times[afterGap] ?? -Infinity);
  return ranOn < DOUBT_LASTS ? newestFirst.slice(afterGap + 1) : newestFirst;
}

/** The clock alone never ends a backup: only later backups do. `stored` is newest first. */
export function outlivedBackups(stored: Stored[], now: number): Stored[] {
  const sure = believed(stored.filter(({ kind, takenAt }) => kind !== 'draft' && takenAt <= now));
  const surplus = sure.filter(({ kind }) => kind === 'daily').slice(DAILY_BACKUPS_KEPT);
  return stored.filter((backup) => {
    if (backup.kind === 'draft') return Math.abs(now - backup.takenAt) > DAY;
    // Made under a clock that was ahead, it would otherwise stay the newest until its date.
    if (backup.takenAt > now + DAY) return backup.kind === 'daily' && surplus.length > 0;
    return surplus.includes(backup) || (sure[0]?.takenAt ?? 0) - backup.takenAt > MAX_AGE;
  });
}
