import type { ReactNode } from 'react';
import { Platform, ScrollView, View } from 'react-native';
import { classes } from '@/lib/classes';
import { Icon, type IconName } from './Icon';
import { Pressable } from './Pressable';
import { type Tone, useIsDark } from './Surface';
import { Text } from './Text';
import { type Disabling, useIsDisabled } from './useIsDisabled';

const LOOKS = {
  light: {
    plain: { fill: 'bg-field', tone: 'default' },
    tint: { fill: 'bg-primary-tint', tone: 'primary' },
    selected: { fill: 'bg-primary', tone: 'inverse' },
  },
  dark: {
    plain: { fill: 'bg-chrome-raised', tone: 'default' },
    tint: { fill: 'bg-chrome-raised', tone: 'primary' },
    selected: { fill: 'bg-gold', tone: 'ink' },
  },
} satisfies Record<string, Record<string, { fill: string; tone: Tone }>>;

/** Browsers call a button's on state "pressed"; phones call it "selected". */
const ON_STATE = Platform.OS === 'web' ? 'aria-pressed' : 'aria-selected';

type Props = Disabling & {
  label: string;
  onPress: () => unknown;
  selected?: boolean;
  icon?: IconName;
  variant?: 'plain' | 'tint';
  role?: 'button' | 'radio';
  accessibilityLabel?: string;
};

export function Chip(props: Props): ReactNode {
  const { label, onPress, selected, icon, variant = 'plain', role = 'button' } = props;
  const { fill, tone } = LOOKS[useIsDark() ? 'dark' : 'light'][selected ? 'selected' : variant];
  const disabled = useIsDisabled(props);
  const state = { [role === 'radio' ? 'aria-checked' : ON_STATE]: selected };
  return (
    <Pressable
      {...state}
      role={role}
      aria-label={props.accessibilityLabel ?? label}
      writes={props.writes}
      disabled={disabled}
      onPress={() => void onPress()}
      className={classes(
        'min-h-11 min-w-11 max-w-full flex-row items-center justify-center gap-1.5 rounded-control px-3.5 py-1 active:opacity-70',
        fill,
        disabled && 'opacity-50',
      )}
    >
      {icon && <Icon name={icon} size={16} tone={tone} />}
      <Text variant="small" weight="semibold" tone={tone} className="shrink">
        {label}
      </Text>
    </Pressable>
  );
}

export function ChipRow({
  wrap,
  className,
  children,
}: {
  wrap?: boolean;
  className?: string;
  children: ReactNode;
}): ReactNode {
  if (wrap) return <View className={classes('flex-row flex-wrap gap-2', className)}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="shrink-0 grow-0"
    >
      <View className={classes('flex-row gap-2', className)}>{children}</View>
    </ScrollView>
  );
}
