import {
  type CSSProperties,
  type ReactElement,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { View } from 'react-native';
import { colors } from '@/theme';
import { END_PADDING, TIME_COLUMN_WIDTH } from '../grid-window';
import type { GridScrollerProps } from './scroller-props';

const HEADING_ROOM = 68;
const PINNED: CSSProperties = { position: 'sticky', zIndex: 1, background: colors.white };
const PINNED_COLUMN: CSSProperties = { ...PINNED, left: 0, flex: `0 0 ${TIME_COLUMN_WIDTH}px` };
const SCROLLER: CSSProperties = {
  position: 'absolute',
  inset: 0,
  overflow: 'auto',
  overscrollBehavior: 'contain',
  // A cell that takes the keyboard's focus stays clear of the pinned edges.
  scrollPadding: `${HEADING_ROOM}px 0 0 ${TIME_COLUMN_WIDTH}px`,
};

/** A browser scrolls one box both ways and pins its edges by itself. */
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
  const box = useRef<HTMLDivElement>(null);
  const [firstY] = useState(openingY);
  useLayoutEffect(() => {
    box.current?.scrollTo({ top: firstY });
  }, [firstY]);
  useImperativeHandle(ref, () => ({ scrollToY: (top) => box.current?.scrollTo({ top }) }), []);

  return (
    <div
      ref={box}
      role="group"
      aria-label={label}
      tabIndex={0}
      style={SCROLLER}
      onScroll={({ currentTarget }) => onScroll({ x: currentTarget.scrollLeft, y: currentTarget.scrollTop })}
    >
      <div style={{ width: TIME_COLUMN_WIDTH + content.width + END_PADDING, minWidth: '100%' }}>
        {/* The heading is pinned only inside this, so it leaves with the last row. */}
        <div>
          <div style={{ ...PINNED, top: 0, zIndex: 2, display: 'flex' }}>
            <div style={PINNED_COLUMN} />
            <div style={{ position: 'relative', display: 'flex' }}>{heading}</div>
          </div>
          <div style={{ display: 'flex' }}>
            <div style={PINNED_COLUMN}>{times}</div>
            <View style={content}>{children}</View>
          </div>
        </div>
        <div style={{ position: 'sticky', left: 0, width: 'fit-content' }}>{footer}</div>
      </div>
    </div>
  );
}
