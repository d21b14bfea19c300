import type { ChatMessage } from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui';

const LOOKS = {
  user: { box: 'self-end rounded-br-md bg-primary', tone: 'inverse', heading: null },
  assistant: { box: 'self-start rounded-bl-md bg-field', tone: 'default', heading: null },
} as const;

const DESK_LOOKS = {
  user: { ...LOOKS.user, heading: 'Sent to the desk' },
  assistant: { box: 'self-start rounded-bl-md bg-gold-tint', tone: 'default', heading: 'The desk' },
} as const;

type Props = { from: ChatMessage['role']; desk?: boolean; text: string };

export function Bubble({ from, desk, text }: Props): ReactElement {
  const { box, tone, heading } = (desk ? DESK_LOOKS : LOOKS)[from];
  return (
    <View className={`max-w-[88%] rounded-[20px] px-4 py-2.5 ${box}`}>
      {heading !== null && (
        <Text variant="label" tone={from === 'user' ? tone : 'warning'}>
          {heading}
        </Text>
      )}
      <Text tone={tone} selectable>
        {text}
      </Text>
    </View>
  );
}
