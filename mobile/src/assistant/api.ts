import {
  type ChatMessage,
  type ChatServerMessage,
  type Page,
  assistantRoutes,
} from '@sports-complex/contract';
import type { InfiniteData } from '@tanstack/react-query';
import { call, queryClient } from '@/api';

const THREAD_PAGE_SIZE = 20;

export const THREAD_KEY = ['chat', 'thread'] as const;

type Thread = InfiniteData<Page<ChatMessage>>;

export function fetchThread(cursor: string | undefined): Promise<Page<ChatMessage>> {
  return call(assistantRoutes.thread, { query: { cursor, limit: THREAD_PAGE_SIZE } });
}

/** Shows a reply without a round trip. `question` is undefined when another device asked. */
export async function addToThread(reply: ChatServerMessage, question: string | undefined): Promise<void> {
  const thread = { queryKey: THREAD_KEY };
  // A read that began before the reply would overwrite it.
  const wasReading = queryClient.isFetching(thread) > 0;
  await queryClient.cancelQueries(thread);

  const cached = queryClient.getQueryData<Thread>(THREAD_KEY);
  const [newest, ...older] = cached?.pages ?? [];
  const { id, reply_to, text, created_at, cards, understood, prompts } = reply;
  if (cached && newest && question && !newest.items.some((message) => message.id === id)) {
    const items: ChatMessage[] = [
      {
        id,
        role: 'assistant',
        text,
        reply_to,
        action: { cards, understood, prompts },
        desk: false,
        created_at,
      },
      { id: reply_to, role: 'user', text: question, reply_to: null, action: null, desk: false, created_at },
      ...newest.items,
    ];
    queryClient.setQueryData<Thread>(THREAD_KEY, { ...cached, pages: [{ ...newest, items }, ...older] });
  }
  if (wasReading || !newest || !question) await queryClient.invalidateQueries(thread);
}
