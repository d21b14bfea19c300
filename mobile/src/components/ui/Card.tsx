import type { ReactNode } from 'react';
import { View } from 'react-native';
import { classes } from '@/lib/classes';
import { Icon, type IconName, IconTile } from './Icon';
import { Pressable } from './Pressable';
import { useIsCramped } from './room';
import { Surface, useIsDark } from './Surface';
import { Text } from './Text';

const VARIANTS = {
  plain: { light: 'border-line bg-white', dark: 'border-white/10 bg-white/5' },
  outline: { light: 'border-primary-outline bg-white', dark: 'border-gold/40 bg-white/5' },
  primary: { light: 'border-primary bg-primary', dark: 'border-primary bg-primary' },
  highlight: { light: 'border-gold-outline bg-gold-tint', dark: 'border-gold/40 bg-gold/15' },
};

type CardProps = {
  onPress?: () => unknown;
  accessibilityLabel?: string;
  variant?: keyof typeof VARIANTS;
  className?: string;
  children?: ReactNode;
};

export function Card({
  onPress,
  accessibilityLabel,
  variant = 'plain',
  className,
  children,
}: CardProps): ReactNode {
  const dark = useIsDark();
  const look = classes(
    'gap-3 rounded-card border p-4',
    VARIANTS[variant][dark ? 'dark' : 'light'],
    className,
  );
  const content = <Surface dark={dark || variant === 'primary'}>{children}</Surface>;
  if (!onPress) {
    return (
      <View role={accessibilityLabel ? 'group' : undefined} aria-label={accessibilityLabel} className={look}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => void onPress()}
      className={classes(look, 'active:opacity-70')}
    >
      {content}
    </Pressable>
  );
}

type RowProps = CardProps & {
  title: string;
  subtitle?: string;
  subtitleLines?: number;
  /** Lower, for long lists and sheets. */
  dense?: boolean;
  icon?: IconName;
  leading?: ReactNode;
  trailing?: ReactNode;
};

export function ListRow({
  title,
  subtitle,
  subtitleLines,
  dense,
  icon,
  leading,
  trailing,
  children,
  ...card
}: RowProps): ReactNode {
  // What trails moves under the words rather than squeeze them. With large type the picture goes too.
  const isCramped = useIsCramped();
  return (
    <Card {...card} className={classes(dense && 'py-2.5', card.className)}>
      <View className="flex-row items-center gap-3">
        {!isCramped && (icon ? <IconTile name={icon} /> : leading)}
        <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1.5">
          <View className={classes('shrink grow', isCramped ? 'basis-full' : 'basis-[110px]')}>
            <Text weight="bold">{title}</Text>
            {subtitle ? (
              <Text variant="small" tone="muted" numberOfLines={subtitleLines}>
                {subtitle}
              </Text>
            ) : null}
            {children ? <View className="mt-1.5 gap-1.5">{children}</View> : null}
          </View>
          {trailing ? <View className="max-w-full flex-row items-center gap-3">{trailing}</View> : null}
        </View>
        {card.onPress && (
          <Icon name="chevron-forward" size={18} tone={card.variant === 'outline' ? 'primary' : 'muted'} />
        )}
      </View>
    </Card>
  );
}
