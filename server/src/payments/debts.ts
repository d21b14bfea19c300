import {
  DAY,
  type Debt,
  type Debts,
  MAX_PAGE_SIZE,
  type PageQuery,
  formatSpan,
  id,
  instant,
  toInstant,
} from '@sports-complex/contract';
import { type RawBuilder, sql } from 'kysely';
import { z } from 'zod';
import { readCatalog } from '../complex';
import type { Services } from '../core/services';
import { readCursor, toPage } from '../db/paging';

const pageKey = z.tuple([instant, id]);

/** A hold is no debt, nor are a standing booking's weeks after the next. */
function owing(now: number, userId?: string): RawBuilder<unknown> {
  const whose = userId ? sql`user_id = ${userId}` : sql`true`;
  return sql`(
    select 'booking' as type, id, user_id, walk_in_name, resource_id, null as title,
      starts_at, ends_at, price_cents, price_cents - paid_cents as due_cents
    from bookings
    where status = 'confirmed' and paid_cents < price_cents and ${whose}
      and (standing_id is null or starts_at <= ${toInstant(now + 7 * DAY)})
    union all
    select 'registration', registrations.id, user_id, null, null, title,
      starts_at, ends_at, price_cents, price_cents - paid_cents
    from registrations join events on events.id = event_id
    where status in ('invited', 'confirmed') and paid_cents < price_cents and ${whose}
  ) as debt`;
}

/** All that is owed, and the part of it for games and events that have started. */
export async function sumDebts(
  { db, clock }: Services,
  userId?: string,
): Promise<{ owed_cents: number; overdue_cents: number }> {
  const { rows } = await sql<Record<'owed' | 'overdue', number | null>>`
    select sum(due_cents) as owed, sum(due_cents) filter (where starts_at <= ${toInstant(clock.now())}) as overdue
    from ${owing(clock.now(), userId)}`.execute(db);
  return { owed_cents: rows[0]?.owed ?? 0, overdue_cents: rows[0]?.overdue ?? 0 };
}

/** What one member owes, or everyone, oldest first. */
export async function listDebts(
  services: Services,
  { user_id, cursor, limit }: PageQuery & { user_id?: string },
): Promise<Debts> {
  const after = readCursor(cursor, pageKey);
  const [{ calendar }, { owed_cents }, { rows }] = await Promise.all([
    readCatalog(services),
    sumDebts(services, user_id),
    sql<Omit<Debt, 'description'>>`
      select type, id, user_id, starts_at, ends_at, price_cents, due_cents,
        coalesce(title, (select name from resources where resources.id = resource_id)) as title,
        coalesce(walk_in_name, (select name from users where users.id = user_id)) as name
      from (
        select * from ${owing(services.clock.now(), user_id)}
        where ${after ? sql`(starts_at, id) > (${after[0]}, ${after[1]})` : sql`true`}
        order by starts_at, id limit ${limit + 1}
      ) as page order by starts_at, id`.execute(services.db),
  ]);
  const items = rows.map((debt) => ({
    ...debt,
    description: debt.type === 'booking' ? `${debt.title} on ${formatSpan(calendar, debt)}` : debt.title,
  }));
  return { ...toPage(items, limit, (debt) => [debt.starts_at, debt.id]), total_cents: owed_cents };
}

export function listDebtsOf(services: Services, user_id: string): Promise<Debts> {
  return listDebts(services, { user_id, limit: MAX_PAGE_SIZE });
}
