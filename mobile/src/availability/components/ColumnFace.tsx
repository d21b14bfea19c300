import { type ReactElement, memo, useEffect, useState } from 'react';
import { Animated, StyleSheet, Text, View } from 'react-native';
import { Icon, Pressable } from '@/components/ui';
import { colors } from '@/theme';
import {
  CELL_BOX,
  type CellView,
  type ColumnFaceProps,
  DETAIL_TYPE,
  LOOKS,
  MAX_GRID_FONT_SCALE,
  frameOf,
  isTall,
  linesOf,
} from '../cell-view';

const HIGHLIGHT_MILLIS = 1200;

function Highlight(): ReactElement {
  const [opacity] = useState(() => new Animated.Value(0.8));
  useEffect(() => {
    const fade = Animated.timing(opacity, { toValue: 0, duration: HIGHLIGHT_MILLIS, useNativeDriver: true });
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

type CellProps = CellView & Pick<ColumnFaceProps, 'width' | 'onPress'> & { highlight: number };

const Cell = memo(function Cell(cell: CellProps) {
  const { box, ink, type, tone } = LOOKS[cell.look];
  return (
    <Pressable
      role="button"
      aria-label={cell.label}
      disabled={cell.disabled}
      onPress={() => cell.onPress(cell.row)}
      style={frameOf(cell, cell.width)}
      className={`items-center overflow-hidden ${isTall(cell) ? 'pt-3' : 'justify-center'} ${CELL_BOX} ${box}`}
    >
      {cell.highlight > 0 && <Highlight key={cell.highlight} />}
      <View className="max-w-full flex-row items-center gap-1">
        {cell.icon && <Icon name={cell.icon} size={13} tone={tone} />}
        <Text
          numberOfLines={linesOf(cell)}
          maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
          className={`shrink text-center ${type} ${ink}`}
        >
          {cell.text}
        </Text>
      </View>
      {cell.detail ? (
        <Text
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
          className={`${DETAIL_TYPE} ${ink}`}
        >
          {cell.detail}
        </Text>
      ) : null}
    </Pressable>
  );
});

export function ColumnFace({ cells, left, width, highlightOf, onPress }: ColumnFaceProps): ReactElement {
  return (
    <View style={{ position: 'absolute', top: 0, bottom: 0, left, width }}>
      {cells.map((cell) => (
        <Cell key={cell.row} {...cell} width={width} highlight={highlightOf(cell)} onPress={onPress} />
      ))}
    </View>
  );
}
