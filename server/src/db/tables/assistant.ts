import type { ChatAction, ChatMessage, FactFields } from '@sports-complex/contract';
import type { ColumnType, Generated, JSONColumnType } from 'kysely';

type ChatMessagesTable = Pick<ChatMessage, 'role' | 'text' | 'reply_to' | 'created_at'> & {
  user_id: string;
  id: Generated<string>;
  position: Generated<number>;
  action: JSONColumnType<ChatAction | null, string | null>;
};

type FactsTable = FactFields & {
  id: Generated<string>;
  question: string | null;
  /** Whose words `question` holds. Read only to delete a member's data. */
  asker_ids: Generated<string[]>;
};

type UnansweredQuestionsTable = {
  id: Generated<string>;
  position: Generated<number>;
  text: string;
  /** Equal for texts that differ only in case, accents or punctuation. */
  wording_hash: string;
  /** Read only to delete a member's data. */
  asker_ids: string[];
  times_asked: Generated<number>;
  last_asked_at: string;
};

export type AssistantTables = {
  chat_messages: ChatMessagesTable;
  chat_memories: { user_id: string; memory: ColumnType<unknown, string, string> };
  facts: FactsTable;
  unanswered_questions: UnansweredQuestionsTable;
};
