import type { ReactNode } from 'react';
import { View } from 'react-native';
import { classes } from '@/lib/classes';
import { Icon, type IconName } from './Icon';
import { Pressable } from './Pressable';
import { type Tone, useIsDark } from './Surface';
import { Text } from './Text';
import { type Disabling, useIsDisabled } from './useIsDisabled';

type Props = Disabling & {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  variant?: 'plain' | 'gold';
  tone?: Tone;
  badge?: number;
};

export function IconButton(props: Props): ReactNode {
  const { icon, label, onPress, variant = 'plain', tone, badge = 0 } = props;
  const plainFill = useIsDark() ? 'bg-chrome-raised' : 'bg-field';
  const disabled = useIsDisabled(props);
  const gold = variant === 'gold';
  return (
    <Pressable
      role="button"
      aria-label={label}
      writes={props.writes}
      disabled={disabled}
      onPress={() => void onPress()}
      className={classes(
        'size-11 items-center justify-center rounded-full active:opacity-70',
        gold ? 'bg-gold' : plainFill,
        disabled && 'opacity-50',
      )}
    >
      <Icon name={icon} size={22} tone={gold ? 'ink' : tone} />
      {badge > 0 && (
        <View className="absolute -right-1 -top-1 min-h-5 min-w-5 items-center justify-center rounded-full bg-gold px-1">
          <Text variant="caption" weight="bold" tone="ink" maxFontSizeMultiplier={1.2}>
            {badge > 99 ? '99+' : badge}
          </Text>
        </View>
      )}
    </Pressable>
  );
}
