import { type LedgerEntry, type Page, type PageQuery, type TopUp, toInstant } from '@sports-complex/contract';
import { type RawBuilder, sql } from 'kysely';
import type { Write } from '../core/write';
import { pageByPosition } from '../db/paging';
import type { Db } from '../db/schema';
import { PAYER_ID } from './history';
import { type Movement, record } from './movements';

export async function loadCredit(db: Db, userIds: string[]): Promise<Map<string, number>> {
  if (userIds.length === 0) return new Map();
  const users = await db
    .selectFrom('users')
    .select(['id', 'credit_cents'])
    .where('id', '=', sql<string>`any(${userIds}::uuid[])`)
    .execute();
  return new Map(users.map(({ id, credit_cents }) => [id, credit_cents]));
}

export async function readCredit(db: Db, userId: string): Promise<number> {
  return (await loadCredit(db, [userId])).get(userId) ?? 0;
}

type CreditChange = { user_id: string; amount_cents: number; description: string };

/** Outside the till, unless the caller gives it a method. */
export function creditMovement({ user_id, ...change }: CreditChange, made_by: string | null): Movement {
  const kind = change.amount_cents > 0 ? 'top_up' : 'adjustment';
  return { ...change, kind, method: 'none', payer_id: user_id, made_by };
}

/** Credit that no money was taken for, such as a balance brought from another system. */
export function grantCredit(tx: Write, grants: CreditChange[], madeBy: string | null): Promise<void> {
  return record(
    tx,
    grants.map((grant) => creditMovement(grant, madeBy)),
  );
}

export function recordTopUp(
  tx: Write,
  user_id: string,
  { amount_cents, method }: TopUp,
  staffId: string,
): Promise<void> {
  const description = amount_cents > 0 ? 'Credit added at the desk' : 'Credit taken off at the desk';
  return record(tx, [{ ...creditMovement({ user_id, amount_cents, description }, staffId), method }]);
}

export function writeOff(user_id: string, cents: number, madeBy: string | null): Movement {
  const description = 'Balance closed when the account was deleted';
  return creditMovement({ user_id, amount_cents: -cents, description }, madeBy);
}

export async function writeOffCredit(tx: Write, userId: string, madeBy: string | null): Promise<void> {
  await record(tx, [writeOff(userId, await readCredit(tx.db, userId), madeBy)]);
}

/** Moves an account's credit to another. Its payments follow by `users.merged_into`. */
export async function mergeMoney(
  tx: Write,
  { from, into }: { from: string; into: string },
  madeBy: string,
): Promise<void> {
  const cents = await readCredit(tx.db, from);
  const description = 'Credit moved when two accounts were merged';
  await record(tx, [
    creditMovement({ user_id: from, amount_cents: -cents, description }, madeBy),
    creditMovement({ user_id: into, amount_cents: cents, description }, madeBy),
  ]);
  tx.outdate({ user_id: into }, 'money');
  tx.outdate('staff', 'money');
}

/** For a select: what the member whose id is in this column has paid for games and events still to come. */
export function prepaidBy(userIdColumn: string, now: number): RawBuilder<number> {
  const at = toInstant(now);
  // The payers' sums don't depend on the outer row, so they are worked out once for a whole list.
  return sql`coalesce(((
    select jsonb_object_agg(payer_id, cents) from (
      select ${PAYER_ID} as payer_id, sum(movements.paid_cents) as cents from movements
      where movements.payer_id is not null and bill_id = any(array(
        select bookings.id from bookings where bookings.status = 'confirmed' and ends_at > ${at} and bookings.paid_cents > 0
        union all
        select registrations.id from registrations join events on events.id = event_id
        where registrations.status <> 'cancelled' and not removed and ends_at > ${at} and registrations.paid_cents > 0))
      group by 1
    ) as prepaid) ->> ${sql.ref(userIdColumn)}::text)::bigint, 0)`;
}

export function listLedger(db: Db, userId: string, page: PageQuery): Promise<Page<LedgerEntry>> {
  const entries = db
    .selectFrom('movements')
    .select(['id', 'position', 'description', 'method', 'reason', 'made_by', 'created_at'])
    .select([
      'credit_cents as amount_cents',
      sql<
        LedgerEntry['kind']
      >`case kind when 'payment' then 'charge' when 'reversal' then 'refund' else kind end`.as('kind'),
      sql<number>`(select credit_cents from users where id = ${userId})
        + credit_cents - sum(credit_cents) over (order by position desc)`.as('balance_cents'),
    ])
    .where('payer_id', '=', userId)
    .where('credit_cents', '<>', sql.lit(0));
  const named = db
    .selectFrom(entries.as('entry'))
    .selectAll()
    .select(sql<string | null>`(select name from users where users.id = made_by)`.as('made_by_name'));
  return pageByPosition(named, page, 'newest');
}
