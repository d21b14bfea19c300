import type { ReactNode } from 'react';
import { View } from 'react-native';
import { classes } from '@/lib/classes';
import { Icon, type IconName } from './Icon';
import { type Tone, useIsDark } from './Surface';
import { Text } from './Text';

const TONES = {
  neutral: { fill: 'bg-taken', ink: 'muted' },
  primary: { fill: 'bg-primary-tint', ink: 'primary' },
  gold: { fill: 'bg-gold-soft', ink: 'gold' },
  success: { fill: 'bg-success-tint', ink: 'success' },
  danger: { fill: 'bg-danger-tint', ink: 'danger' },
} satisfies Record<string, { fill: string; ink: Tone }>;

export function Badge({
  label,
  tone = 'neutral',
  icon,
}: {
  label: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
}): ReactNode {
  const { fill, ink } = TONES[tone];
  const dark = useIsDark();
  // The outer row lets it hug its text in a column, yet stay centred in a row.
  return (
    <View className="flex-row">
      <View
        className={classes(
          'shrink flex-row items-center gap-1 rounded-full px-2.5 py-1',
          dark ? 'bg-white/10' : fill,
        )}
      >
        {icon && <Icon name={icon} size={13} tone={ink} />}
        <Text variant="caption" weight="semibold" tone={ink} className="shrink">
          {label}
        </Text>
      </View>
    </View>
  );
}
