import type { Notification, NotificationKind, NotificationLink } from '@sports-complex/contract';
import { sql } from 'kysely';
import type { Write } from '../core/write';

export type Notice = {
  user_id: string;
  kind: NotificationKind;
  text: string;
  link: NotificationLink;
  /** Members whose names the text holds; the notice goes when one of them is deleted. */
  named_user_ids?: string[];
  /** It can't wait, so it also goes by e-mail. */
  urgent?: boolean;
};

/**
 * Stores each notice in its member's inbox, and an urgent one in the outbox too, and delivers it once the write
 * commits. One of a kind that the member has switched off is stored as read, and goes no further.
 */
export async function notify(tx: Write, notices: Notice[]): Promise<void> {
  if (notices.length === 0) return;
  const given = notices.map((notice) => ({ ...notice, id: crypto.randomUUID() }));
  const toMail = tx.services.mailer ? given.filter(({ urgent }) => urgent).map(({ id }) => id) : [];
  const { rows } = await sql<Notification & { user_id: string }>`
    with stored as (
      insert into notifications (id, user_id, named_user_ids, kind, text, link, read, created_at)
      select id, user_id, coalesce(named_user_ids, '{}'), kind, text, link, kind = any(muted_kinds), ${tx.instant}
      from json_populate_recordset(null::notifications, ${JSON.stringify(given)}),
        lateral (select muted_kinds from users where users.id = user_id and not deleted offset 0) as recipient
      returning *
    ),
    mailed as (
      insert into outbox (user_id, position, due_at)
      select user_id, position, created_at from stored
      where id = any(${toMail}::uuid[]) and not read
        and (select email is not null from users where users.id = user_id)
    )
    select user_id, id, kind, text, link, read, created_at from stored`.execute(tx.db);
  for (const { user_id, ...notification } of rows)
    tx.send({ user_id }, { type: 'notification', notification, muted: notification.read });
}

/** For what joins one of their queues. `except` have been told already, or did it themselves. */
export async function notifyStaff(
  tx: Write,
  notice: Omit<Notice, 'user_id'>,
  except: string[] = [],
): Promise<void> {
  const staff = await tx.db.selectFrom('users').select('id').where('role', '=', 'staff').execute();
  await notify(
    tx,
    staff.filter(({ id }) => !except.includes(id)).map(({ id }) => ({ ...notice, user_id: id })),
  );
}
