import type { Slot } from '@sports-complex/contract';
import {
  type ReactElement,
  type ReactNode,
  memo,
  useCallback,
  useDeferredValue,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { View, useWindowDimensions } from 'react-native';
import { useNow } from '@/api';
import { Text } from '@/components/ui';
import { MAX_GRID_FONT_SCALE } from '../cell-view';
import { END_PADDING, type Offset, ROW_HEIGHT, columnWidthFor, placeInWindow } from '../grid-window';
import { useOpeningScroll } from '../useOpeningScroll';
import { type ColumnView, GridColumn } from './GridColumn';
import { GridScroller } from './GridScroller';

const ROWS_ABOVE_WANTED = 3;

const ColumnHeading = memo(function ColumnHeading({
  name,
  caption,
  width,
}: {
  name: string;
  caption?: string;
  width: number;
}) {
  return (
    <View style={{ width }} className="items-center pb-2 pr-1.5 pt-1">
      <Text
        variant="small"
        weight="bold"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
        className="text-center"
      >
        {name}
      </Text>
      {caption ? (
        <Text
          variant="caption"
          tone="muted"
          tabular
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
          className="text-center"
        >
          {caption}
        </Text>
      ) : null}
    </View>
  );
});

const RowHeading = memo(function RowHeading({ time }: { time: string }) {
  return (
    <View style={{ height: ROW_HEIGHT }} className="items-center justify-center pb-1.5 pl-1">
      <Text variant="small" weight="bold" tone="muted" tabular maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}>
        {time}
      </Text>
    </View>
  );
});

type Props = {
  label: string;
  columns: { id: string; name: string; caption?: string }[];
  slots: Slot[];
  /** An instant to open at, in place of now, if it is on this day. */
  opensAt?: string;
  /** The characters that a cell must have room for. */
  longestText: number;
  /** Called only for columns in or near view. */
  viewOf: (id: string) => ColumnView;
  onPress: (id: string, row: number) => void;
  /** Scrolls with the rows, under the last one. */
  footer?: ReactNode;
};

/** Columns by slots, filling its parent. It scrolls both ways under pinned names and times, and opens at the current slot. */
export function SlotGrid({
  label,
  columns,
  slots,
  opensAt,
  longestText,
  viewOf,
  onPress,
  footer,
}: Props): ReactElement {
  const now = useNow();
  const screen = useWindowDimensions();
  const [measured, setMeasured] = useState<number>();
  const viewportWidth = measured ?? screen.width;
  const columnWidth = columnWidthFor(viewportWidth, columns.length, longestText);
  const currentRow = slots.findIndex(({ ends_at }) => Date.parse(ends_at) > now);
  const wantedRow = slots.findIndex(({ starts_at }) => starts_at === opensAt);
  const openingY = ROW_HEIGHT * Math.max(0, currentRow, wantedRow - ROWS_ABOVE_WANTED);

  const offset = useRef<Offset>({ x: 0, y: openingY });
  const [first, setFirst] = useState(0);
  function follow(moved: Partial<Offset>): void {
    offset.current = { ...offset.current, ...moved };
    setFirst(Math.floor(offset.current.x / columnWidth));
  }
  const scroller = useOpeningScroll(slots, openingY, offset);

  // Cells get one lasting handler, or each would be redrawn with every change to any of them.
  const latest = useRef(onPress);
  useLayoutEffect(() => {
    latest.current = onPress;
  });
  const press = useCallback((id: string, row: number) => latest.current(id, row), []);

  // Columns out of view catch up once those in view are drawn.
  const laterViewOf = useDeferredValue<Props['viewOf'] | null>(viewOf, null);
  const sources = { in_view: viewOf, near: laterViewOf, away: null };

  return (
    // A hidden tab measures zero, which says nothing about the room that it will have.
    <View
      className="flex-1"
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setMeasured(layout.width)}
    >
      <GridScroller
        label={label}
        content={{ width: columns.length * columnWidth, height: slots.length * ROW_HEIGHT }}
        ref={scroller}
        openingY={openingY}
        onScroll={follow}
        heading={columns.map(({ id, name, caption }) => (
          <ColumnHeading key={id} name={name} caption={caption} width={columnWidth} />
        ))}
        times={slots.map(({ time }, row) => (
          <RowHeading key={row} time={time} />
        ))}
        footer={footer && <View style={{ width: viewportWidth - END_PADDING }}>{footer}</View>}
      >
        {columns.map(({ id }, index) => {
          const source =
            sources[placeInWindow(index, { first, viewportWidth, columnWidth, columns: columns.length })];
          return (
            source && (
              <GridColumn
                key={id}
                id={id}
                left={index * columnWidth}
                width={columnWidth}
                viewOf={source}
                onPress={press}
              />
            )
          );
        })}
      </GridScroller>
    </View>
  );
}
