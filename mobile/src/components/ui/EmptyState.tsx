import type { ReactNode } from 'react';
import { View } from 'react-native';
import { classes } from '@/lib/classes';
import { Button } from './Button';
import { type IconName, IconTile } from './Icon';
import { useIsDark } from './Surface';
import { Text } from './Text';

type Props = {
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => unknown };
};

export function EmptyState({ icon, title, message, action }: Props): ReactNode {
  return (
    <View
      className={classes(
        'items-center gap-2 rounded-card border border-dashed px-5 py-6',
        useIsDark() ? 'border-white/25' : 'border-mist',
      )}
    >
      <IconTile name={icon} />
      <Text weight="bold" className="text-center">
        {title}
      </Text>
      {message ? (
        <Text variant="small" tone="muted" className="text-center">
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} variant="secondary" size="small" className="mt-1" />}
    </View>
  );
}
