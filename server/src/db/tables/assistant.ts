import type { ChatAction, ChatMessage, DeskMessageStatus, FactFields } from '@sports-complex/contract';
import type { ColumnType, Generated, JSONColumnType } from 'kysely';

type ChatMessagesTable = Pick<ChatMessage, 'role' | 'text' | 'reply_to' | 'created_at'> & {
  user_id: string;
  id: Generated<string>;
  position: Generated<number>;
  desk: Generated<boolean>;
  action: JSONColumnType<ChatAction | null, string | null>;
};

type FactsTable = FactFields & {
  id: Generated<string>;
  question: string | null;
  /** Whose words `question` holds. Read only to delete a member's data. */
  asker_ids: Generated<string[]>;
};

type DeskMessagesTable = {
  id: Generated<string>;
  position: Generated<number>;
  user_id: string | null;
  /** Whose words it holds, also when it has no sender. Read only to delete a member's data. */
  asker_ids: string[];
  text: string;
  times_asked: Generated<number>;
  status: Generated<DeskMessageStatus>;
  reply: string | null;
  fact_id: string | null;
  created_at: string;
};

export type AssistantTables = {
  chat_messages: ChatMessagesTable;
  chat_memories: { user_id: string; memory: ColumnType<unknown, string, string> };
  facts: FactsTable;
  desk_messages: DeskMessagesTable;
};
