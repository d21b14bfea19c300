import type { ListedPlayer, Page, PageQuery } from '@sports-complex/contract';
import { sql } from 'kysely';
import type { Actor } from '../core/services';
import { positionKey, readCursor, toPage } from '../db/paging';
import type { Db } from '../db/schema';
import { emailMatches, nameMatches, phoneMatches, searchKey } from '../db/search-key';

type Search = PageQuery & { q: string; friendsOnly?: boolean };

const numberIfNameIsShared = sql`case when exists (
  select from users as namesake
  where namesake.search_name = users.search_name and namesake.id <> users.id and not namesake.hidden
) then 'Member no. ' || member_number end`;

/** The members who can be picked. A name typed in full comes first, and then friends. */
export async function searchPlayers(
  db: Db,
  viewer: Pick<Actor, 'id' | 'role'>,
  { q, friendsOnly = false, cursor, limit }: Search,
): Promise<Page<ListedPlayer>> {
  const skipped = readCursor(cursor, positionKey) ?? 0;
  const isStaff = viewer.role === 'staff';
  const isFriend = sql<boolean>`id in (select friend_id from friendships where user_id = ${viewer.id})`;
  const contact = isStaff ? sql`phone, email` : sql`null`;
  const rows = await db
    .selectFrom('users')
    .select(['id', 'name', 'photo_url', isFriend.as('is_friend')])
    .select(
      sql<string | null>`nullif(concat_ws(' · ', ${numberIfNameIsShared}, ${contact}), '')`.as('detail'),
    )
    .where('hidden', '=', false)
    .where('suspended', '=', false)
    .where(({ or, ref }) =>
      or([
        nameMatches(ref('search_name'), q),
        ...(isStaff ? [phoneMatches(ref('phone'), q)] : []),
        // Enter picks the first match, so a walk-in's name must never match someone else's address.
        ...(isStaff && q.includes('@') ? [emailMatches(ref('email'), q)] : []),
      ]),
    )
    .$if(friendsOnly, (query) => query.where(isFriend))
    .orderBy(sql`search_name = ${searchKey(q)}`, 'desc')
    .orderBy(isFriend, 'desc')
    .orderBy('search_name')
    .orderBy('member_number')
    .offset(skipped)
    .limit(limit + 1)
    .execute();
  return toPage(rows, limit, () => skipped + limit);
}
