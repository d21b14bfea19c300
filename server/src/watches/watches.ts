import {
  BOOKING_DAYS_AHEAD,
  MAX_WATCHES,
  type NewWatch,
  type Place,
  type Watch,
  contains,
  formatSpan,
  isTooLateToBook,
  lastBookableDate,
  openingDateOf,
  toInstant,
} from '@sports-complex/contract';
import { sql } from 'kysely';
import { catalogIn } from '../complex';
import type { Deadline } from '../core/deadlines';
import { malformed, missing, refused } from '../core/errors';
import type { Write } from '../core/write';
import type { Db } from '../db/schema';
import { type Notice, notify } from '../notifications';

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
    throw refused('too_far_ahead', `You can watch times up to ${BOOKING_DAYS_AHEAD} days ahead.`);
  }
  const watches = await listWatches(tx.db, userId, tx.now);
  const same = watches.find(
    (other) => other.sport === watch.sport && contains(other, watch) && contains(watch, other),
  );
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

export async function removeWatchesOf(tx: Write, userId: string): Promise<void> {
  await tx.db.deleteFrom('watches').where('user_id', '=', userId).execute();
  tx.outdate({ user_id: userId }, 'watches');
}

/** Tells each watcher, once, of a bookable slot among those that have just become free. */
export async function fireWatches(tx: Write, freed: Place[], exceptUserId?: string | null): Promise<void> {
  const catalog = await catalogIn(tx);
  const lastDate = lastBookableDate(catalog, tx.now);
  const slots = freed
    .filter(
      (slot) => !isTooLateToBook(slot, tx.now, false) && openingDateOf(catalog, slot.starts_at) <= lastDate,
    )
    .map(({ resource_id, starts_at, ends_at }) => ({ resource_id, starts_at, ends_at }));
  if (slots.length === 0) return;
  const { rows } = await sql<Place & { user_id: string; name: string }>`
    delete from watches
    using json_to_recordset(${JSON.stringify(slots)}) as slot (resource_id uuid, starts_at timestamptz, ends_at timestamptz)
      join resources on resources.id = slot.resource_id
    where watches.sport = resources.sport and watches.starts_at <= slot.starts_at and slot.ends_at <= watches.ends_at
      and watches.user_id is distinct from ${exceptUserId ?? null}
    returning watches.user_id, resources.name, slot.*`.execute(tx.db);
  const notices = new Map<string, Notice>();
  for (const { user_id, name, ...slot } of rows) {
    const text = `${name} is free on ${formatSpan(catalog.calendar, slot)}. Book it before someone else does.`;
    notices.set(user_id + text, {
      user_id,
      kind: 'slot_freed',
      text,
      link: { type: 'slot', ...slot },
      urgent: true,
    });
    tx.outdate({ user_id }, 'watches');
  }
  await notify(tx, [...notices.values()]);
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
