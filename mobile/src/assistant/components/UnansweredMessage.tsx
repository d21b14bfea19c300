import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, Notice } from '@/components/ui';
import { type Outgoing, post, removeOutgoing } from '../outbox';
import { Bubble } from './Bubble';

export function UnansweredMessage({ message }: { message: Outgoing }): ReactElement {
  return (
    <View className="gap-2">
      <Bubble from="user" text={message.text} />
      {message.failure !== null && (
        <Notice tone="warning" message={message.failure}>
          <View className="flex-row flex-wrap gap-2">
            <Button size="small" icon="refresh" label="Retry" writes onPress={() => post(message)} />
            <Button size="small" variant="ghost" label="Discard" onPress={() => removeOutgoing(message.id)} />
          </View>
        </Notice>
      )}
    </View>
  );
}
