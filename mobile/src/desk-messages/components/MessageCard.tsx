import { type DeskMessage, type Fact, countOf, formatInstant, topicOf } from '@sports-complex/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useCalendar } from '@/complex';
import { Avatar, Button, Card, IconTile, Pressable, Text } from '@/components/ui';
import { useAddFact } from '@/facts';
import { useCloseMessage } from '../hooks';

function Sender({
  message: { user_id, name, photo_url, times_asked, created_at },
}: {
  message: DeskMessage;
}): ReactElement {
  const calendar = useCalendar();
  const look = 'min-h-11 flex-row items-center gap-3';
  const heading = (
    <>
      {name ? <Avatar name={name} url={photo_url} /> : <IconTile name="sparkles-outline" />}
      <View className="flex-1">
        <Text weight="bold">{name ?? `The assistant was asked ${countOf(times_asked, 'time')}`}</Text>
        <Text variant="small" tone="muted">
          {formatInstant(calendar, created_at)}
        </Text>
      </View>
    </>
  );
  if (!user_id) return <View className={look}>{heading}</View>;
  return (
    <Pressable
      role="link"
      className={`${look} active:opacity-70`}
      onPress={() => router.push(`/admin/members/${user_id}`)}
    >
      {heading}
    </Pressable>
  );
}

type Props = { message: DeskMessage; fact: Fact | undefined; onReply(): void; onEditFact(): void };

export function MessageCard({ message, fact, onReply, onEditFact }: Props): ReactElement {
  const { id, user_id, text, reply, status } = message;
  const closing = useCloseMessage(id);
  const adding = useAddFact();
  return (
    <Card variant={status === 'waiting' ? 'outline' : 'plain'} accessibilityLabel={text}>
      <Sender message={message} />
      <Text selectable>{text}</Text>
      {reply !== null && (
        <View className="gap-0.5 rounded-2xl bg-gold-tint px-4 py-2.5">
          <Text variant="label" tone="warning">
            The desk
          </Text>
          <Text selectable>{reply}</Text>
        </View>
      )}
      <View className="flex-row flex-wrap gap-2">
        {!!user_id && reply === null && (
          <Button size="small" variant="secondary" label="Reply" onPress={onReply} />
        )}
        {!user_id && !fact && (
          <Button size="small" variant="secondary" label="Answer with a fact" onPress={onEditFact} />
        )}
        {reply !== null && !fact && (
          <Button
            size="small"
            variant="secondary"
            icon="sparkles-outline"
            label={`Make it a fact: ${topicOf(text)}`}
            writes
            loading={adding.isPending}
            onPress={() => adding.mutate({ topic: topicOf(text), text: reply, question_id: id })}
          />
        )}
        {fact && (
          <Button
            size="small"
            variant="ghost"
            icon="checkmark"
            label={`Edit the fact: ${fact.topic}`}
            onPress={onEditFact}
          />
        )}
        {status === 'waiting' && (
          <Button
            size="small"
            variant="ghost"
            label="Needs no reply"
            writes
            loading={closing.isPending}
            onPress={() => closing.mutate()}
          />
        )}
      </View>
    </Card>
  );
}
