import {
  ASSISTANT_UNAVAILABLE_MESSAGE,
  type ChatMessage,
  type ServerMessage,
  assistantRoutes,
} from '@sports-complex/contract';
import { useEffect } from 'react';
import { type PagedQuery, call, invalidate, newId, usePagedQuery, useWrite } from '@/api';
import { onReady, onServerMessage } from '@/realtime';
import { useMe } from '@/session';
import { THREAD_KEY, addToThread, fetchThread } from './api';
import {
  type Outgoing,
  findOutgoing,
  markFailed,
  post,
  removeOutgoing,
  resendAwaited,
  useOutbox,
} from './outbox';

export type Chat = {
  /** Newest first. */
  thread: PagedQuery<ChatMessage>;
  /** Oldest first. */
  unanswered: Outgoing[];
  isWaiting: boolean;
  send(text: string): void;
  clear(): void;
};

function receive(message: ServerMessage): void {
  if (message.type === 'chat.reply') void addToThread(message, findOutgoing(message.reply_to)?.text);
  if (message.type === 'error' && message.reply_to) {
    markFailed(
      message.reply_to,
      message.code === 'server_error' ? ASSISTANT_UNAVAILABLE_MESSAGE : message.message,
    );
  }
}

export function useChat(): Chat {
  const { id: userId } = useMe();
  const thread = usePagedQuery(THREAD_KEY, fetchThread);
  const outbox = useOutbox(({ messages }) => messages);
  const stored = thread.data;
  const unanswered = outbox.filter(
    (message) => message.userId === userId && !stored?.some(({ id }) => id === message.id),
  );
  const clearing = useWrite(() => call(assistantRoutes.clear), {
    outdates: ['chat'],
    onSuccess: () => outbox.forEach(({ id }) => removeOutgoing(id)),
  });

  useEffect(() => onServerMessage(receive), []);
  useEffect(() => {
    // Replies and reconnections went unheard while the chat was closed.
    void invalidate('chat');
    resendAwaited(userId);
    return onReady(() => resendAwaited(userId));
  }, [userId]);
  useEffect(() => {
    for (const { id } of stored ?? []) if (findOutgoing(id)) removeOutgoing(id);
  }, [stored]);

  return {
    thread,
    unanswered,
    isWaiting: unanswered.some(({ failure }) => !failure),
    send: (text) => post({ id: newId(), userId, text }),
    clear: () => clearing.mutate(),
  };
}
