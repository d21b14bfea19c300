import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsOnline } from '@/api';
import { Icon } from './Icon';
import { PinnedText, Text } from './Text';

export function OfflineBanner({ detail = 'Showing what was last loaded' }: { detail?: string }): ReactNode {
  if (useIsOnline()) return null;
  return (
    <View
      accessible
      role="alert"
      className="flex-row flex-wrap items-center justify-center gap-x-2 bg-gold px-4 py-2"
    >
      <Icon name="cloud-offline-outline" size={16} tone="ink" />
      <PinnedText>
        <Text variant="small" weight="bold" tone="ink">
          Offline
        </Text>
        <Text variant="small" tone="ink" className="shrink">
          {detail}
        </Text>
      </PinnedText>
    </View>
  );
}
