import { type ReactElement, useState } from 'react';
import { Button, IconButton, QueryState, Screen, confirm } from '@/components/ui';
import { useChat } from '../useChat';
import { Composer } from './Composer';
import { Messages } from './Messages';
import { type ReplyPlace, ThreadScroller } from './ThreadScroller';
import { TypingIndicator } from './TypingIndicator';
import { UnansweredMessage } from './UnansweredMessage';
import { Welcome } from './Welcome';

const CLEAR_QUESTION = {
  title: 'Clear this chat?',
  message: 'The messages are deleted and the assistant forgets them. Your bookings stay.',
  confirmLabel: 'Clear',
  destructive: true,
};

export function ChatScreen(): ReactElement {
  const { thread, unanswered, isWaiting, send, clear } = useChat();
  const [reply, setReply] = useState<ReplyPlace>();
  const newest = thread.data?.[0];
  const isEmpty = !newest && unanswered.length === 0;

  return (
    <Screen
      title="Assistant"
      scroll={false}
      actions={
        !isEmpty && (
          <IconButton
            icon="trash-outline"
            label="Clear chat"
            writes
            disabled={isWaiting}
            onPress={async () => (await confirm(CLEAR_QUESTION)) && clear()}
          />
        )
      }
      footer={<Composer prompts={newest?.action?.prompts ?? []} onSend={send} />}
    >
      <ThreadScroller
        reply={reply}
        firstId={thread.data?.at(-1)?.id}
        lastId={`${newest?.id}${unanswered.at(-1)?.id}`}
      >
        {thread.hasNextPage && (
          <Button
            variant="ghost"
            size="small"
            label="Show earlier messages"
            loading={thread.isFetchingNextPage}
            onPress={() => void thread.fetchNextPage()}
          />
        )}
        <QueryState query={thread}>
          {(messages) =>
            isEmpty ? (
              <Welcome onAsk={send} />
            ) : (
              <Messages
                messages={[...messages].reverse()}
                onLastLayout={(place) => setReply((known) => (known?.id === place.id ? known : place))}
              />
            )
          }
        </QueryState>
        {unanswered.map((message) => (
          <UnansweredMessage key={message.id} message={message} />
        ))}
        {isWaiting && <TypingIndicator />}
      </ThreadScroller>
    </Screen>
  );
}
