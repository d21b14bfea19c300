import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card, Icon, type IconName, IconTile, Text } from '@/components/ui';

type Props = {
  icon: IconName;
  title: string;
  detail?: string;
  /** What the card offered can no longer be had. */
  spent?: boolean;
  trailingIcon?: IconName;
  onPress(): void;
};

export function CardRow({
  icon,
  title,
  detail,
  spent,
  trailingIcon = 'chevron-forward',
  onPress,
}: Props): ReactElement {
  return (
    <Card
      variant={spent ? 'plain' : 'outline'}
      accessibilityLabel={detail ? `${title}. ${detail}` : title}
      onPress={onPress}
    >
      <View className="-m-1 flex-row items-center gap-3">
        <IconTile name={icon} muted={spent} />
        <View className="flex-1">
          <Text weight="bold" tone={spent ? 'muted' : 'default'} tabular>
            {title}
          </Text>
          {!!detail && (
            <Text variant="small" tone="muted" tabular>
              {detail}
            </Text>
          )}
        </View>
        <Icon name={trailingIcon} size={18} tone={spent ? 'muted' : 'primary'} />
      </View>
    </Card>
  );
}
