import type Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { classes } from '@/lib/classes';
import { Glyph } from './Glyph';
import { type Tone, useIsDark, useToneColor } from './Surface';

export type IconName = keyof typeof Ionicons.glyphMap;

export function Icon({
  name,
  size = 20,
  tone = 'default',
}: {
  name: IconName;
  size?: number;
  tone?: Tone;
}): ReactNode {
  return <Glyph aria-hidden name={name} size={size} color={useToneColor(tone)} />;
}

export function IconTile({ name, muted }: { name: IconName; muted?: boolean }): ReactNode {
  const lightFill = muted ? 'bg-taken' : 'bg-primary-tint';
  return (
    <View
      className={classes(
        'size-11 items-center justify-center rounded-[15px]',
        useIsDark() ? 'bg-white/10' : lightFill,
      )}
    >
      <Icon name={name} size={22} tone={muted ? 'muted' : 'primary'} />
    </View>
  );
}
