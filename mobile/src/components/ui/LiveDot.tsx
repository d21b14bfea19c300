import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Pulse } from './Pulse';
import { useToneColor } from './Surface';
import { Text } from './Text';

export function LiveDot({ live }: { live: boolean }): ReactNode {
  const dot = (
    <View
      className="size-2 rounded-full"
      style={{ backgroundColor: useToneColor(live ? 'danger' : 'muted') }}
    />
  );
  return (
    <View className="flex-row items-center gap-1.5">
      {live ? <Pulse>{dot}</Pulse> : dot}
      <Text maxFontSizeMultiplier={1.2} variant="caption" weight="semibold" tone={live ? 'default' : 'muted'}>
        {live ? 'Live' : 'Reconnecting'}
      </Text>
    </View>
  );
}
