import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { serverUrl } from '@/api';
import { classes } from '@/lib/classes';
import { useIsDark } from './Surface';
import { Text } from './Text';

/** `url` is a path on the server, or a photo on this device that is not uploaded yet. */
function Picture({ url, label }: { url: string; label: string }): ReactNode {
  return (
    <Image
      source={{ uri: url.startsWith('/') ? serverUrl(url) : url }}
      accessibilityLabel={label}
      recyclingKey={url}
      contentFit="cover"
      style={StyleSheet.absoluteFill}
    />
  );
}

function initialsOf(name: string): string {
  const letters = name
    .trim()
    .split(/\s+/)
    .map((word) => Array.from(word)[0] ?? '');
  return `${letters[0]}${letters.length > 1 ? letters.at(-1) : ''}`.toUpperCase();
}

export function Avatar({
  name,
  url,
  size = 44,
}: {
  name: string;
  url: string | null | undefined;
  size?: number;
}): ReactNode {
  return (
    <View
      aria-hidden
      className={classes(
        'items-center justify-center overflow-hidden rounded-full',
        useIsDark() ? 'bg-primary' : 'bg-primary-tint',
      )}
      style={{ width: size, height: size }}
    >
      <Text
        weight="bold"
        tone="primary"
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
      >
        {initialsOf(name)}
      </Text>
      {url ? <Picture url={url} label={name} /> : null}
    </View>
  );
}

export function Photo({
  url,
  label,
  className,
}: {
  url: string;
  label: string;
  className?: string;
}): ReactNode {
  return (
    <View className={classes('aspect-[4/3] overflow-hidden rounded-card bg-muted/20', className)}>
      <Picture url={url} label={label} />
    </View>
  );
}
