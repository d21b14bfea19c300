import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { PictureProps } from './picture-props';

export function Picture({ uri, label, fit, onLoad }: PictureProps): ReactNode {
  return (
    <Image
      source={{ uri }}
      accessibilityLabel={label}
      recyclingKey={uri}
      contentFit={fit}
      onLoad={({ source }) => onLoad?.(source)}
      style={StyleSheet.absoluteFill}
    />
  );
}
