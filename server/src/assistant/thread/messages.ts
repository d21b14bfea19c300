import type {
  AssistantReply,
  ChatMessage,
  ChatSend,
  ChatServerMessage,
  Page,
  PageQuery,
} from '@sports-complex/contract';
import type { Write } from '../../core/write';
import { pageByPosition } from '../../db/paging';
import type { Db } from '../../db/schema';

export const NO_ACTION = JSON.stringify({ cards: [], understood: null, prompts: [] });

export function listThread(db: Db, userId: string, page: PageQuery): Promise<Page<ChatMessage>> {
  return pageByPosition(
    db.selectFrom('chat_messages').selectAll().where('user_id', '=', userId),
    page,
    'newest',
  );
}

/** The stored reply to a message, or the reply that has this id itself. */
export async function findReply(
  db: Db,
  userId: string,
  messageId: string,
): Promise<ChatServerMessage | null> {
  const row = await db
    .selectFrom('chat_messages')
    .selectAll()
    .where('user_id', '=', userId)
    .where('role', '=', 'assistant')
    .where((eb) => eb.or([eb('reply_to', '=', messageId), eb('id', '=', messageId)]))
    .executeTakeFirst();
  if (!row?.action || !row.reply_to) return null;
  const { id, reply_to, text, created_at } = row;
  return { type: 'chat.reply', id, reply_to, text, created_at, ...row.action };
}

/** A message is stored together with its reply, so the thread never holds one that went unanswered. */
export async function storeExchange(
  tx: Write,
  userId: string,
  message: ChatSend,
  { text, cards, understood, prompts }: AssistantReply,
): Promise<ChatServerMessage> {
  const id = crypto.randomUUID();
  const action = { cards, understood, prompts };
  const shared = { user_id: userId, created_at: tx.instant };
  await tx.db
    .insertInto('chat_messages')
    .values([
      { ...shared, id: message.id, role: 'user', text: message.text },
      { ...shared, id, role: 'assistant', text, reply_to: message.id, action: JSON.stringify(action) },
    ])
    .execute();
  return { type: 'chat.reply', id, reply_to: message.id, text, created_at: tx.instant, ...action };
}

/** Shows a message to the desk in its sender's thread, or with `reply_to` the desk's reply. */
export async function addDeskLine(
  tx: Write,
  userId: string,
  line: { text: string } & ({ id: string } | { reply_to: string }),
): Promise<void> {
  const author =
    'reply_to' in line ? { role: 'assistant' as const, action: NO_ACTION } : { role: 'user' as const };
  await tx.db
    .insertInto('chat_messages')
    .values({ ...line, ...author, user_id: userId, desk: true, created_at: tx.instant })
    .execute();
  tx.outdate({ user_id: userId }, 'chat');
}

export async function readMemory(db: Db, userId: string): Promise<unknown> {
  const row = await db
    .selectFrom('chat_memories')
    .select('memory')
    .where('user_id', '=', userId)
    .executeTakeFirst();
  return row?.memory ?? null;
}

export async function storeMemory(tx: Write, userId: string, remembered: unknown): Promise<void> {
  const memory = JSON.stringify(remembered ?? null);
  await tx.db
    .insertInto('chat_memories')
    .values({ user_id: userId, memory })
    .onConflict((conflict) => conflict.column('user_id').doUpdateSet({ memory }))
    .execute();
}

export async function clearThread(tx: Write, userId: string): Promise<void> {
  await tx.db.deleteFrom('chat_messages').where('user_id', '=', userId).execute();
  await tx.db.deleteFrom('chat_memories').where('user_id', '=', userId).execute();
  tx.outdate({ user_id: userId }, 'chat');
}
