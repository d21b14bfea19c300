import { type ReactElement, useEffect, useRef, useState } from 'react';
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
  opening,
  onScroll,
  children,
}: GridScrollerProps): ReactElement {
  const [scrollX] = useState(() => new Animated.Value(0));
  const rows = useRef<ScrollView>(null);
  const open = (): void => rows.current?.scrollTo({ y: opening.y, animated: false });
  const openedKey = useRef(opening.key);
  useEffect(() => {
    if (openedKey.current !== opening.key) open();
    openedKey.current = opening.key;
  });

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
          {heading}
        </View>
        <ScrollView
          ref={rows}
          nestedScrollEnabled
          scrollEventThrottle={16}
          onContentSizeChange={open}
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
