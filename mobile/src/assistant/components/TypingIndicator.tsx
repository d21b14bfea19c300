import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Pulse } from '@/components/ui';

export function TypingIndicator(): ReactElement {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="The assistant is typing"
      className="self-start rounded-[20px] rounded-bl-md bg-field p-4"
    >
      <Pulse>
        <View className="flex-row gap-1.5">
          {[0, 1, 2].map((dot) => (
            <View key={dot} className="h-2 w-2 rounded-full bg-primary" />
          ))}
        </View>
      </Pulse>
    </View>
  );
}
