import type { DeskMessage, Fact } from '@sports-complex/contract';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { type PagedQuery, invalidate } from '@/api';
import { LoadMore, QueryState, Screen, Section } from '@/components/ui';
import { FactSheet, useFacts } from '@/facts';
import { useMessages } from '../hooks';
import { MessageCard } from './MessageCard';
import { ReplySheet } from './ReplySheet';

const NOTHING_WAITING = {
  icon: 'chatbubbles-outline',
  title: 'No messages waiting',
  message: "When the assistant can't help, members can write to you from its chat.",
} as const;

export function MessagesScreen(): ReactElement {
  const waiting = useMessages('waiting');
  const done = useMessages('done');
  const facts = useFacts().data;
  const [replying, setReplying] = useState<DeskMessage>();
  const [teaching, setTeaching] = useState<DeskMessage>();
  const factOf = ({ fact_id }: DeskMessage): Fact | undefined => facts?.find(({ id }) => id === fact_id);

  const listOf = (messages: PagedQuery<DeskMessage>): ReactElement => (
    <View className="gap-2.5">
      {messages.data?.map((message) => (
        <MessageCard
          key={message.id}
          message={message}
          fact={factOf(message)}
          onReply={() => setReplying(message)}
          onEditFact={() => setTeaching(message)}
        />
      ))}
      <LoadMore query={messages} />
    </View>
  );

  return (
    <Screen title="Messages" backTo="/admin" onRefresh={() => invalidate('desk_messages')}>
      <QueryState query={waiting} empty={NOTHING_WAITING}>
        {() => listOf(waiting)}
      </QueryState>
      {!!done.data?.length && <Section title="Done">{listOf(done)}</Section>}
      {replying && <ReplySheet message={replying} onClose={() => setReplying(undefined)} />}
      {teaching && (
        <FactSheet fact={factOf(teaching)} question={teaching} onClose={() => setTeaching(undefined)} />
      )}
    </Screen>
  );
}
