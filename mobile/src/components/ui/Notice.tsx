import type { ReactNode } from 'react';
import { View } from 'react-native';
import { classes } from '@/lib/classes';
import { Icon, type IconName } from './Icon';
import { type Tone, useIsDark } from './Surface';
import { Text } from './Text';

const TONES = {
  info: { look: 'border-primary-outline bg-primary-tint', ink: 'primary', icon: 'information-circle' },
  warning: { look: 'border-gold-outline bg-gold-tint', ink: 'warning', icon: 'alert-circle' },
  danger: { look: 'border-danger/30 bg-danger-tint', ink: 'danger', icon: 'alert-circle' },
  success: { look: 'border-success/30 bg-success-tint', ink: 'success', icon: 'checkmark-circle' },
} satisfies Record<string, { look: string; ink: Tone; icon: IconName }>;

type Props = { tone?: keyof typeof TONES; title?: string; message?: string; children?: ReactNode };

export function Notice({ tone = 'info', title, message, children }: Props): ReactNode {
  const { look, ink, icon } = TONES[tone];
  const dark = useIsDark();
  return (
    <View className={classes('gap-3 rounded-card border p-4', dark ? 'border-white/10 bg-white/5' : look)}>
      <View
        accessible
        role={tone === 'danger' || tone === 'warning' ? 'alert' : undefined}
        className="flex-row gap-2"
      >
        <Icon name={icon} tone={ink} />
        <View className="flex-1 gap-0.5">
          {title ? (
            <Text weight="bold" tone={ink}>
              {title}
            </Text>
          ) : null}
          {message ? (
            <Text variant="small" tone={ink}>
              {message}
            </Text>
          ) : null}
        </View>
      </View>
      {children}
    </View>
  );
}
