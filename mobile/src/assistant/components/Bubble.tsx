import type { ChatMessage } from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui';

const LOOKS = {
  user: { box: 'self-end rounded-br-md bg-primary', tone: 'inverse' },
  assistant: { box: 'self-start rounded-bl-md bg-field', tone: 'default' },
} as const;

export function Bubble({ from, text }: { from: ChatMessage['role']; text: string }): ReactElement {
  const { box, tone } = LOOKS[from];
  return (
    <View className={`max-w-[88%] rounded-[20px] px-4 py-2.5 ${box}`}>
      <Text tone={tone} selectable>
        {text}
      </Text>
    </View>
  );
}
