import type { DeskMessage, DeskMessageStatus, Page, PageQuery, SentMessage } from '@sports-complex/contract';
import { addDeskLine } from '../assistant';
import { conflict, missing, refused } from '../core/errors';
import type { Write } from '../core/write';
import { pageByPosition } from '../db/paging';
import type { Db } from '../db/schema';
import { notify } from '../notifications';

const MAX_WAITING_PER_MEMBER = 10;

function selectMessages(db: Db) {
  return db
    .selectFrom('desk_messages')
    .leftJoin(
      (eb) => eb.selectFrom('users').select(['id as sender_id', 'name', 'photo_url']).as('sender'),
      (join) => join.onRef('sender_id', '=', 'user_id'),
    )
    .selectAll();
}

function readMessage(db: Db, id: string): Promise<DeskMessage> {
  return selectMessages(db)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => missing('message'));
}

export function listMessages(
  db: Db,
  { status, ...page }: PageQuery & { status?: DeskMessageStatus },
): Promise<Page<DeskMessage>> {
  const messages = selectMessages(db);
  return pageByPosition(status ? messages.where('status', '=', status) : messages, page, 'newest');
}

export function countWaiting(db: Db): Promise<{ count: number }> {
  return db
    .selectFrom('desk_messages')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('status', '=', 'waiting')
    .executeTakeFirstOrThrow();
}

export async function sendMessage(tx: Write, userId: string, text: string): Promise<SentMessage> {
  const waiting = await tx.db
    .selectFrom('desk_messages')
    .select(['id', 'text', 'created_at'])
    .where('status', '=', 'waiting')
    .where('user_id', '=', userId)
    .execute();
  const same = waiting.find((message) => message.text === text);
  if (same) return same;
  if (waiting.length >= MAX_WAITING_PER_MEMBER) {
    throw refused('message_limit', `The desk has ${waiting.length} messages from you to answer first.`);
  }
  const message = await tx.db
    .insertInto('desk_messages')
    .values({ user_id: userId, asker_ids: [userId], text, created_at: tx.instant })
    .returning(['id', 'text', 'created_at'])
    .executeTakeFirstOrThrow();
  await addDeskLine(tx, userId, { id: message.id, text });
  tx.outdate('staff', 'desk_messages');
  return message;
}

export async function closeMessage(tx: Write, id: string, reply?: string): Promise<DeskMessage> {
  await tx.db.updateTable('desk_messages').set({ status: 'done', reply }).where('id', '=', id).execute();
  tx.outdate('staff', 'desk_messages');
  return readMessage(tx.db, id);
}

export async function replyToMessage(tx: Write, id: string, text: string): Promise<DeskMessage> {
  const message = await readMessage(tx.db, id);
  const { user_id, reply } = message;
  if (reply === text) return message;
  if (reply) throw conflict('already_answered', `This has been answered already: "${reply}"`);
  if (!user_id)
    throw refused('no_sender', 'This question has no sender to reply to. Add a fact that answers it.');
  await addDeskLine(tx, user_id, { reply_to: id, text });
  await notify(tx, [
    {
      user_id,
      kind: 'desk_reply',
      text: `The desk replied: ${text}`,
      link: { type: 'assistant' },
      urgent: true,
    },
  ]);
  return closeMessage(tx, id, text);
}
