import type { Notification } from '@sports-complex/contract';
import { sql } from 'kysely';
import type { Deadline } from '../core/deadlines';
import type { Write } from '../core/write';

/** Other calls wait for a write, so a large club is told over several. */
export const PLAYERS_PER_WRITE = 1000;
/** Their ids and the message must fit one signal. */
const PLAYERS_PER_MESSAGE = 150;
const BEFORE_ALL = '00000000-0000-0000-0000-000000000000';

type Announcement = Omit<Notification, 'read'>;

async function tellPlayersAfter(tx: Write, lastTold: string, notice: Announcement): Promise<void> {
  const { id, kind, text, link, created_at } = notice;
  const { rows } = await sql<{ muted: boolean; user_ids: string[] }>`
    with player as (
      select id, ${kind} = any(muted_kinds) as muted from users
      where role = 'player' and not hidden and id > ${lastTold} order by id limit ${sql.lit(PLAYERS_PER_WRITE)}
    ),
    stored as (
      insert into notifications (id, user_id, kind, text, link, read, created_at)
      select ${id}, id, ${kind}, ${text}, ${JSON.stringify(link)}, muted, ${created_at} from player
    )
    select muted, json_agg(id) as user_ids
    from (select *, row_number() over () / ${sql.lit(PLAYERS_PER_MESSAGE)} as batch from player) as numbered
    group by muted, batch`.execute(tx.db);
  for (const { muted, user_ids } of rows)
    tx.send({ user_ids }, { type: 'notification', notification: { ...notice, read: muted }, muted });

  const told = rows.flatMap(({ user_ids }) => user_ids).sort();
  const last_told = told[PLAYERS_PER_WRITE - 1];
  if (last_told)
    await tx.db
      .insertInto('announcements')
      .values({ last_told, notice: JSON.stringify(notice) })
      .execute();
}

/** Tells every player: the first thousand in this write, and the rest within seconds. It sends no e-mail. */
export function notifyPlayers(
  tx: Write,
  { kind, text, link }: Pick<Announcement, 'kind' | 'text' | 'link'>,
): Promise<void> {
  return tellPlayersAfter(tx, BEFORE_ALL, {
    id: crypto.randomUUID(),
    kind,
    text,
    link,
    created_at: tx.instant,
  });
}

export const announcementsContinue: Deadline = {
  due: (db) => db.selectFrom('announcements').select('position'),
  async apply(tx) {
    const next = await tx.db
      .deleteFrom('announcements')
      .where('position', '=', (eb) =>
        eb.selectFrom('announcements').select('position').orderBy('position').limit(1),
      )
      .returningAll()
      .executeTakeFirst();
    if (next) await tellPlayersAfter(tx, next.last_told, next.notice);
  },
};
