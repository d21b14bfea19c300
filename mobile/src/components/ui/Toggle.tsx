import type { ReactNode } from 'react';
import { View } from 'react-native';
import { classes } from '@/lib/classes';
import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { useIsDark } from './Surface';
import { Text } from './Text';
import { type Disabling, useIsDisabled } from './useIsDisabled';

export type ToggleProps = Disabling & {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
};

/** The whole row is the switch, so that it is large enough for a thumb. */
export function Toggle(props: ToggleProps): ReactNode {
  const { label, description, value, onChange } = props;
  const disabled = useIsDisabled(props);
  const onFill = useIsDark() ? 'bg-gold' : 'bg-primary';
  return (
    <Pressable
      role="switch"
      aria-label={label}
      accessibilityHint={description}
      aria-checked={value}
      writes={props.writes}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className={classes('min-h-11 flex-row items-center gap-3 active:opacity-70', disabled && 'opacity-50')}
    >
      <View className="flex-1">
        <Text weight="semibold">{label}</Text>
        {description ? (
          <Text variant="small" tone="muted">
            {description}
          </Text>
        ) : null}
      </View>
      <View
        className={classes(
          'h-8 w-[52px] justify-center rounded-full px-1',
          value ? `items-end ${onFill}` : 'bg-muted/70',
        )}
      >
        <View className="size-6 items-center justify-center rounded-full bg-white">
          {value && <Icon name="checkmark" size={14} tone="ink" />}
        </View>
      </View>
    </Pressable>
  );
}
