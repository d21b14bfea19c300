import { type ReactNode, useState } from 'react';
import { View, useWindowDimensions } from 'react-native';
import { serverUrl } from '@/api';
import { classes } from '@/lib/classes';
import { Picture } from './Picture';
import { useIsDark } from './Surface';
import { Text } from './Text';

/** `url` is a path on the server, or a photo on this device that is not uploaded yet. */
function addressOf(url: string): string {
  return url.startsWith('/') ? serverUrl(url) : url;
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
      {url ? <Picture uri={addressOf(url)} label={name} fit="cover" /> : null}
    </View>
  );
}

const TALLEST = 9 / 16;
const WIDEST = 16 / 9;
const MAX_SCREEN_SHARE = 0.7;

/** Always shows the whole picture, in a frame of its own shape unless that is extreme. */
export function Photo({
  url,
  label,
  className,
}: {
  url: string;
  label: string;
  className?: string;
}): ReactNode {
  const [shape, setShape] = useState(4 / 3);
  const aspectRatio = Math.min(Math.max(shape, TALLEST), WIDEST);
  const maxWidth = useWindowDimensions().height * MAX_SCREEN_SHARE * aspectRatio;
  return (
    <View
      className={classes('w-full self-center overflow-hidden rounded-card bg-muted/20', className)}
      style={{ aspectRatio, maxWidth }}
    >
      <Picture
        uri={addressOf(url)}
        label={label}
        fit="contain"
        onLoad={({ width, height }) => height > 0 && setShape(width / height)}
      />
    </View>
  );
}
