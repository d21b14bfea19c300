import type { ReactNode } from 'react';
import { Linking, View } from 'react-native';
import { Icon, Pressable, Text } from '@/components/ui';
import { useComplex } from '@/complex';
import { classes } from '@/lib/classes';

/** The first number in it, without any extension or second number. */
function dialled(phone: string): string {
  return `tel:${/\+?[\d(][\d ().-]*/.exec(phone)?.[0].replace(/[^\d+]/g, '')}`;
}

export function Contact({ className }: { className?: string }): ReactNode {
  const { address, phone } = useComplex();
  if (!address && !phone) return null;
  return (
    <View className={classes('flex-row flex-wrap items-center gap-x-5', className)}>
      {address && (
        <View className="min-h-8 max-w-full flex-row items-center gap-1.5">
          <Icon name="location-outline" size={16} tone="muted" />
          <Text variant="small" tone="muted" selectable className="shrink">
            {address}
          </Text>
        </View>
      )}
      {phone && (
        <Pressable
          role="link"
          aria-label={`Call ${phone}`}
          onPress={() => void Linking.openURL(dialled(phone))}
          className="min-h-11 flex-row items-center gap-1.5 active:opacity-70"
        >
          <Icon name="call-outline" size={16} tone="primary" />
          <Text variant="small" weight="semibold" tone="primary">
            {phone}
          </Text>
        </Pressable>
      )}
    </View>
  );
}
