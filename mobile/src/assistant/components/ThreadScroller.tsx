import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { ScrollView, View } from 'react-native';

const NEAR_THE_END = 48;
const MARGIN = 12;

/** Where a reply lay when it first appeared. */
export type ReplyPlace = { id: string; y: number; height: number };

type Props = {
  firstId: string | undefined;
  lastId: string | undefined;
  reply: ReplyPlace | undefined;
  children: ReactNode;
};

/**
 * Follows the end of a thread unless the member has scrolled up, and holds its place when earlier
 * messages load. An inverted list would do this too, but screen readers on the web read one backwards.
 */
export function ThreadScroller({ firstId, lastId, reply, children }: Props): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const seen = useRef({ firstId, height: 0, viewHeight: 0, offset: 0, follows: true });

  useEffect(() => {
    seen.current.follows = true;
    scroller.current?.scrollToEnd({ animated: false });
  }, [lastId]);

  // A reply taller than the view is shown from its first line.
  useEffect(() => {
    if (!reply || reply.height + MARGIN <= seen.current.viewHeight) return;
    seen.current.follows = false;
    scroller.current?.scrollTo({ y: reply.y - MARGIN, animated: false });
  }, [reply]);

  function follow(): void {
    if (seen.current.follows) scroller.current?.scrollToEnd({ animated: false });
  }

  function onResize(_width: number, height: number): void {
    const before = seen.current;
    seen.current = { ...before, firstId, height };
    if (before.follows || before.firstId === firstId) return follow();
    scroller.current?.scrollTo({ y: before.offset + height - before.height, animated: false });
  }

  return (
    <ScrollView
      ref={scroller}
      className="flex-1"
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onLayout={({ nativeEvent }) => {
        seen.current.viewHeight = nativeEvent.layout.height;
        follow();
      }}
      onContentSizeChange={onResize}
      onScroll={({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
        const isNearTheEnd = contentSize.height - layoutMeasurement.height - contentOffset.y < NEAR_THE_END;
        // Growing content also leaves the end behind, but only the member scrolls up.
        if (isNearTheEnd || contentOffset.y < seen.current.offset) seen.current.follows = isNearTheEnd;
        seen.current.offset = contentOffset.y;
      }}
    >
      <View role="log" aria-label="Conversation" className="gap-3 px-5 py-4">
        {children}
      </View>
    </ScrollView>
  );
}
