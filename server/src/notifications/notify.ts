import type { NotificationKind, NotificationLink } from '@sports-complex/contract';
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
  const recipients = await tx.db
    .selectFrom('users')
    .select(['id', 'email', 'muted_kinds'])
    .where('id', '=', sql<string>`any(${notices.map(({ user_id }) => user_id)}::uuid[])`)
    .where('deleted', '=', false)
    .execute();
  const recipientOf = new Map(recipients.map((recipient) => [recipient.id, recipient]));
  const rows = notices.flatMap(({ urgent = false, named_user_ids = [], ...notice }) => {
    const recipient = recipientOf.get(notice.user_id);
    if (!recipient) return [];
    const read = recipient.muted_kinds.includes(notice.kind);
    const by_mail = urgent && !read && recipient.email !== null && tx.services.mailer !== null;
    return { ...notice, id: crypto.randomUUID(), named_user_ids, read, by_mail };
  });
  const toMail = rows.filter(({ by_mail }) => by_mail).map(({ id }) => id);
  await sql`
    with stored as (
      insert into notifications (id, user_id, named_user_ids, kind, text, link, read, created_at)
      select id, user_id, named_user_ids, kind, text, link, read, ${tx.instant}
      from json_populate_recordset(null::notifications, ${JSON.stringify(rows)})
      returning id, user_id, position, created_at
    )
    insert into outbox (user_id, position, due_at)
    select user_id, position, created_at from stored where id = any(${toMail}::uuid[])`.execute(tx.db);

  for (const { id, user_id, kind, text, link, read } of rows) {
    const notification = { id, kind, text, link, read, created_at: tx.instant };
    tx.send({ user_id }, { type: 'notification', notification, muted: read });
  }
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
