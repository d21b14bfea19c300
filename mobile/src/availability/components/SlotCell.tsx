import { type ReactElement, memo, useEffect, useState } from 'react';
import { Animated, Platform, Pressable, StyleSheet, View } from 'react-native';
import { Icon, type IconName, Text, type Tone } from '@/components/ui';
import { colors } from '@/theme';
import { ROW_HEIGHT } from '../grid-window';

const GAP = 6;
const HIGHLIGHT_MILLIS = 1200;
/** Cells have a fixed size, so their text grows only this far; the label says it all. */
export const MAX_GRID_FONT_SCALE = 1.25;

const LOOKS = {
  free: { box: 'border border-primary-outline bg-white', tone: 'primary' },
  held: { box: 'bg-gold-soft', tone: 'warning' },
  booked: { box: 'bg-taken', tone: 'muted' },
  tinted: { box: 'bg-primary-tint', tone: 'primary' },
  filled: { box: 'bg-primary', tone: 'inverse' },
  blocked: { box: 'border border-dashed border-muted bg-field', tone: 'muted' },
  past: { box: 'border border-line bg-white', tone: 'muted' },
} satisfies Record<string, { box: string; tone: Tone }>;

type CellLook = keyof typeof LOOKS;

/** Only plain values, so that a cell is redrawn only when what it shows changes. */
export type CellView = {
  look: CellLook;
  text: string;
  /** A second, smaller line. */
  detail?: string;
  icon?: IconName;
  /** For screen readers, after the column's name and the time. */
  label: string;
  disabled?: boolean;
};

function Highlight(): ReactElement {
  const [opacity] = useState(() => new Animated.Value(0.8));
  useEffect(() => {
    const fade = Animated.timing(opacity, {
      toValue: 0,
      duration: HIGHLIGHT_MILLIS,
      useNativeDriver: Platform.OS !== 'web',
    });
    fade.start();
    return () => fade.stop();
  }, [opacity]);
  return (
    <Animated.View
      testID="highlight"
      style={[StyleSheet.absoluteFill, { opacity, backgroundColor: colors.gold, pointerEvents: 'none' }]}
    />
  );
}

type Props = CellView & {
  column: number;
  row: number;
  width: number;
  onPress: (column: number, row: number) => void;
};

export const SlotCell = memo(function SlotCell({
  look,
  text,
  detail,
  icon,
  label,
  disabled,
  column,
  row,
  width,
  onPress,
}: Props) {
  const [shown, setShown] = useState({ look, changes: 0 });
  if (shown.look !== look) setShown({ look, changes: shown.changes + 1 });
  const { box, tone } = LOOKS[look];
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress(column, row)}
      style={{ left: column * width, top: row * ROW_HEIGHT, width: width - GAP, height: ROW_HEIGHT - GAP }}
      className={`absolute items-center justify-center overflow-hidden rounded-control px-1 active:opacity-60 ${box}`}
    >
      {shown.changes > 0 && look !== 'past' && <Highlight key={shown.changes} />}
      <View className="max-w-full flex-row items-center gap-1">
        {icon && <Icon name={icon} size={13} tone={tone} />}
        <Text
          variant={look === 'free' ? 'body' : look === 'blocked' ? 'caption' : 'small'}
          weight={look === 'free' ? 'bold' : look === 'past' ? 'regular' : 'semibold'}
          tone={tone}
          tabular
          numberOfLines={look === 'blocked' && !detail ? 2 : 1}
          maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
          className="shrink text-center"
        >
          {text}
        </Text>
      </View>
      {detail ? (
        <Text variant="caption" tone={tone} numberOfLines={1} maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}>
          {detail}
        </Text>
      ) : null}
    </Pressable>
  );
});
