import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from './Button';
import { Text } from './Text';

type Props = { title: string; action?: { label: string; onPress: () => unknown }; children?: ReactNode };

export function Section({ title, action, children }: Props): ReactNode {
  return (
    <View className="gap-2.5">
      <View className="flex-row items-center justify-between gap-3">
        <Text role="heading" aria-level={2} variant="label" className="shrink">
          {title}
        </Text>
        {action && <Button {...action} variant="ghost" size="small" className="-my-3 -mr-3" />}
      </View>
      {children}
    </View>
  );
}
