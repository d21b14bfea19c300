import {
  MAX_WATCHES,
  type NewWatch,
  type Watch,
  contains,
  formatDaysAhead,
  lastBookableDate,
  openingDateOf,
  toInstant,
} from '@sports-complex/contract';
import { catalogIn } from '../complex';
import type { Deadline } from '../core/deadlines';
import { malformed, missing, refused } from '../core/errors';
import type { Write } from '../core/write';
import type { Db } from '../db/schema';

export function listWatches(db: Db, userId: string, now: number): Promise<Watch[]> {
  return db
    .selectFrom('watches')
    .selectAll()
    .where('user_id', '=', userId)
    .where('ends_at', '>', toInstant(now))
    .orderBy('starts_at')
    .execute();
}

export async function addWatch(tx: Write, userId: string, watch: NewWatch): Promise<Watch> {
  const catalog = await catalogIn(tx);
  if (watch.ends_at <= watch.starts_at) throw malformed('The end must be after the start.', 'ends_at');
  if (watch.ends_at <= tx.instant) throw refused('in_the_past', 'That time has passed.');
  if (openingDateOf(catalog, watch.starts_at) > lastBookableDate(catalog, tx.now)) {
    throw refused(
      'too_far_ahead',
      `You can watch a time once it can be booked, ${formatDaysAhead(catalog.rules)}.`,
    );
  }
  const watches = await listWatches(tx.db, userId, tx.now);
  const same = watches
    .filter(({ sport, minutes }) => sport === watch.sport && minutes === (watch.minutes ?? null))
    .find((other) => contains(other, watch) && contains(watch, other));
  if (same) return same;
  if (watches.length >= MAX_WATCHES) {
    throw refused('watch_limit', `You are already watching ${MAX_WATCHES} times. Remove one first.`);
  }
  tx.outdate({ user_id: userId }, 'watches');
  return tx.db
    .insertInto('watches')
    .values({ ...watch, user_id: userId })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function removeWatch(tx: Write, userId: string, id: string): Promise<void> {
  await tx.db
    .deleteFrom('watches')
    .where('id', '=', id)
    .where('user_id', '=', userId)
    .returning('id')
    .executeTakeFirstOrThrow(() => missing('watch'));
  tx.outdate({ user_id: userId }, 'watches');
}

export async function removeWatchesOf(tx: Write, ...userIds: string[]): Promise<void> {
  if (userIds.length > 0) await tx.db.deleteFrom('watches').where('user_id', 'in', userIds).execute();
  for (const user_id of userIds) tx.outdate({ user_id }, 'watches');
}

export const watchesEnd: Deadline = {
  due: (db, now) => db.selectFrom('watches').select('id').where('ends_at', '<=', now),
  async apply(tx) {
    const ended = await tx.db
      .deleteFrom('watches')
      .where('ends_at', '<=', tx.instant)
      .returning('user_id')
      .execute();
    for (const owner of ended) tx.outdate(owner, 'watches');
  },
};
