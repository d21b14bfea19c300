import { type ReactElement, useImperativeHandle, useRef, useState } from 'react';
import { Animated, type NativeScrollEvent, type NativeSyntheticEvent, ScrollView, View } from 'react-native';
import { colors } from '@/theme';
import { END_PADDING, TIME_COLUMN_WIDTH } from '../grid-window';
import type { GridScrollerProps } from './scroller-props';

/** A vertical scroller inside a sideways one. The times ride the sideways offset on the UI thread. */
export function GridScroller({
  label,
  content,
  heading,
  times,
  footer,
  openingY,
  ref,
  onScroll,
  children,
}: GridScrollerProps): ReactElement {
  const [scrollX] = useState(() => new Animated.Value(0));
  const rows = useRef<ScrollView>(null);
  const scrollToY = (y: number): void => rows.current?.scrollTo({ y, animated: false });
  useImperativeHandle(ref, () => ({ scrollToY }));

  // A phone can't scroll to rows that it has not laid out yet. The footer's size changes too, and must move nothing.
  const laidOutHeight = useRef<number>(undefined);
  function openOnNewRows(): void {
    if (laidOutHeight.current !== content.height) scrollToY(openingY);
    laidOutHeight.current = content.height;
  }

  const followSideways = Animated.event([{ nativeEvent: { contentOffset: { x: scrollX } } }], {
    useNativeDriver: true,
    listener: ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) =>
      onScroll({ x: nativeEvent.contentOffset.x }),
  });
  const pinned = { transform: [{ translateX: scrollX }] };
  const pinnedColumn = { ...pinned, width: TIME_COLUMN_WIDTH, zIndex: 1, backgroundColor: colors.white };

  return (
    <Animated.ScrollView
      horizontal
      bounces={false}
      aria-label={label}
      scrollEventThrottle={16}
      onScroll={followSideways}
    >
      <View style={{ width: TIME_COLUMN_WIDTH + content.width + END_PADDING }}>
        <View className="flex-row">
          <Animated.View style={pinnedColumn} />
          <View className="flex-row">{heading}</View>
        </View>
        <ScrollView
          ref={rows}
          nestedScrollEnabled
          scrollEventThrottle={16}
          onContentSizeChange={openOnNewRows}
          onScroll={({ nativeEvent }) => onScroll({ y: nativeEvent.contentOffset.y })}
        >
          <View className="flex-row">
            <Animated.View style={pinnedColumn}>{times}</Animated.View>
            <View style={content}>{children}</View>
          </View>
          <Animated.View style={pinned}>{footer}</Animated.View>
        </ScrollView>
      </View>
    </Animated.ScrollView>
  );
}
