import { type Member, type MemberDetail, type MemberQuery, type Page, id } from '@sports-complex/contract';
import { sql } from 'kysely';
import { selectUsers } from '../accounts';
import { missing } from '../core/errors';
import { readCursor, toPage } from '../db/paging';
import type { Db } from '../db/schema';
import { emailMatches, nameMatches, phoneMatches } from '../db/search-key';

const SHOWN_CODES = 5;

export async function listMembers(db: Db, { q, filter, cursor, limit }: MemberQuery): Promise<Page<Member>> {
  const after = readCursor(cursor, id);
  let query = selectUsers(db);
  if (q)
    query = query.where(({ or, ref }) =>
      or([nameMatches(ref('search_name'), q), phoneMatches(ref('phone'), q), emailMatches(ref('email'), q)]),
    );
  if (filter === 'staff') query = query.where('role', '=', 'staff');
  if (filter === 'suspended') query = query.where('suspended', '=', true);
  const order = filter === 'newest' ? sql`-member_number` : sql`search_name, id`;
  if (after) query = query.where(sql<boolean>`(${order}) > (select ${order} from users where id = ${after})`);
  const rows = await query
    .orderBy(order)
    .limit(limit + 1)
    .execute();
  return toPage(rows, limit, (row) => row.id);
}

export function readMember(db: Db, userId: string): Promise<Member> {
  return selectUsers(db)
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(() => missing('member'));
}

export async function readMemberDetail(db: Db, userId: string): Promise<MemberDetail> {
  const member = await readMember(db, userId);
  const issued_codes = await db
    .selectFrom('issued_codes')
    .innerJoin('users as issuer', 'issuer.id', 'issued_by')
    .select(['issuer.name as issued_by_name', 'issued_codes.created_at'])
    .where('user_id', '=', userId)
    .orderBy('position', 'desc')
    .limit(SHOWN_CODES)
    .execute();
  const { no_shows } = await db
    .selectFrom('bookings')
    .select((eb) => eb.fn.countAll<number>().as('no_shows'))
    .where((eb) => eb.and({ user_id: userId, no_show: true }))
    .executeTakeFirstOrThrow();
  return { ...member, no_shows, issued_codes };
}
