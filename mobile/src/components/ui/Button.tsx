import type { ReactNode } from 'react';
import { ActivityIndicator, type View } from 'react-native';
import { classes } from '@/lib/classes';
import { Icon, type IconName } from './Icon';
import { Pressable } from './Pressable';
import { type Tone, useIsDark, useToneColor } from './Surface';
import { Text } from './Text';
import { type Disabling, useIsDisabled } from './useIsDisabled';

const GOLD = 'bg-gold active:bg-gold-pressed';

const VARIANTS = {
  primary: { light: 'bg-primary active:bg-primary-pressed', dark: GOLD, tone: 'inverse' },
  gold: { light: GOLD, dark: GOLD, tone: 'ink' },
  secondary: {
    light: 'bg-primary-tint active:opacity-70',
    dark: 'bg-white/10 active:opacity-70',
    tone: 'primary',
  },
  outline: {
    light: 'border border-primary-outline active:bg-primary-tint',
    dark: 'border border-white/25 active:bg-white/10',
    tone: 'primary',
  },
  ghost: { light: 'active:bg-primary-tint', dark: 'active:bg-white/10', tone: 'primary' },
  danger: {
    light: 'bg-danger-tint active:opacity-70',
    dark: 'bg-danger/20 active:opacity-70',
    tone: 'danger',
  },
} satisfies Record<string, { light: string; dark: string; tone: Tone }>;

type Props = Disabling & {
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof VARIANTS;
  size?: 'large' | 'small';
  icon?: IconName;
  loading?: boolean;
  /** Takes the keyboard's focus when it appears, so that Enter presses it. */
  autoFocus?: boolean;
  accessibilityLabel?: string;
  className?: string;
};

function focus(button: View | null): void {
  button?.focus();
}

export function Button(props: Props): ReactNode {
  const { label, onPress, variant = 'primary', size = 'large', icon, loading = false, className } = props;
  const dark = useIsDark();
  const disabled = useIsDisabled(props);
  // Purple is lost on the dark chrome, so the main button turns gold there.
  const look = VARIANTS[dark && variant === 'primary' ? 'gold' : variant];
  const color = useToneColor(look.tone);
  const large = size === 'large';
  return (
    <Pressable
      ref={props.autoFocus ? focus : undefined}
      role="button"
      aria-label={props.accessibilityLabel ?? label}
      aria-busy={loading}
      writes={props.writes}
      disabled={disabled || loading}
      onPress={() => void onPress()}
      className={classes(
        'flex-row items-center justify-center gap-2 rounded-control py-2',
        large ? 'min-h-14 px-5' : 'min-h-11 px-3.5',
        dark ? look.dark : look.light,
        disabled && 'opacity-50',
        className,
      )}
    >
      {loading ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        icon && <Icon name={icon} size={large ? 20 : 18} tone={look.tone} />
      )}
      <Text
        variant={large ? 'heading' : 'small'}
        weight={large ? 'bold' : 'semibold'}
        tone={look.tone}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}
