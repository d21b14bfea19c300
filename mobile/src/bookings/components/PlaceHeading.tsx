import type { ResourceType } from '@sports-complex/contract';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { IconTile, Text } from '@/components/ui';

type Props = { type: ResourceType; name: string; aside: ReactNode; muted?: boolean; children: ReactNode };

/** A court or kiosk at the top of a card. What stands beside a long name drops below it. */
export function PlaceHeading({ type, name, aside, muted, children }: Props): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <IconTile name={type === 'court' ? 'tennisball-outline' : 'flame-outline'} muted={muted} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="heading" className="shrink">
            {name}
          </Text>
          {aside}
        </View>
        {children}
      </View>
    </View>
  );
}

export function Price({ children }: { children: string }): ReactElement {
  return (
    <Text variant="title" tone="primary" tabular>
      {children}
    </Text>
  );
}
