import type { Slot } from '@sports-complex/contract';
import {
  type ReactElement,
  type ReactNode,
  memo,
  useCallback,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { View, useWindowDimensions } from 'react-native';
import { useNow } from '@/api';
import { Text } from '@/components/ui';
import { type CellView, MAX_GRID_FONT_SCALE } from '../cell-view';
import {
  END_PADDING,
  type Offset,
  ROW_HEIGHT,
  type Size,
  anchorAt,
  cellsInWindow,
  columnWidthFor,
} from '../grid-window';
import { useOpeningScroll } from '../useOpeningScroll';
import { GridScroller } from './GridScroller';
import { SlotCell } from './SlotCell';

type Column = { id: string; name: string };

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
    <View style={{ width }} className="items-center justify-end pb-2 pr-1.5 pt-1">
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
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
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

type Props<C extends Column> = {
  label: string;
  columns: C[];
  slots: Slot[];
  captionOf?: (column: C) => string;
  /** Called only for cells in or near view. `row` is the index in `slots`. */
  cellAt: (column: C, slot: Slot, row: number) => CellView;
  onPress: (column: C, slot: Slot, row: number) => void;
  /** Scrolls with the rows, under the last one. */
  footer?: ReactNode;
};

/** Columns by slots, filling its parent. It scrolls both ways under pinned names and times, and opens at the current slot. */
export function SlotGrid<C extends Column>({
  label,
  columns,
  slots,
  captionOf,
  cellAt,
  onPress,
  footer,
}: Props<C>): ReactElement {
  const now = useNow();
  const screen = useWindowDimensions();
  const [measured, setMeasured] = useState<Size>();
  const viewport = measured ?? screen;
  const columnWidth = columnWidthFor(viewport.width, columns.length);
  const openingY =
    ROW_HEIGHT *
    Math.max(
      0,
      slots.findIndex(({ ends_at }) => Date.parse(ends_at) > now),
    );

  const offset = useRef<Offset>({ x: 0, y: openingY });
  const [anchor, setAnchor] = useState(() => anchorAt({ x: 0, y: openingY }, columnWidth));
  function follow(moved: Partial<Offset>): void {
    offset.current = { ...offset.current, ...moved };
    const next = anchorAt(offset.current, columnWidth);
    if (next.row !== anchor.row || next.column !== anchor.column) setAnchor(next);
  }

  const scroller = useOpeningScroll(slots, openingY, offset);

  // Cells get one lasting handler, or each would be redrawn with every change to any of them.
  const latest = useRef({ columns, slots, onPress });
  useLayoutEffect(() => {
    latest.current = { columns, slots, onPress };
  });
  const press = useCallback((columnIndex: number, row: number) => {
    const column = latest.current.columns[columnIndex];
    const slot = latest.current.slots[row];
    if (column && slot) latest.current.onPress(column, slot, row);
  }, []);

  const cells = cellsInWindow(anchor, viewport, { columns: columns.length, rows: slots.length, columnWidth });
  return (
    // A hidden tab measures zero, which says nothing about the room that it will have.
    <View
      className="flex-1"
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setMeasured(layout)}
    >
      <GridScroller
        label={label}
        content={{ width: columns.length * columnWidth, height: slots.length * ROW_HEIGHT }}
        ref={scroller}
        openingY={openingY}
        onScroll={follow}
        heading={columns.map((column) => (
          <ColumnHeading
            key={column.id}
            name={column.name}
            caption={captionOf?.(column)}
            width={columnWidth}
          />
        ))}
        times={slots.map(({ time }, row) => (
          <RowHeading key={row} time={time} />
        ))}
        footer={footer && <View style={{ width: viewport.width - END_PADDING }}>{footer}</View>}
      >
        {cells.map(({ column: columnIndex, row }) => {
          const column = columns[columnIndex];
          const slot = slots[row];
          if (!column || !slot) return null;
          const view = cellAt(column, slot, row);
          return (
            <SlotCell
              key={`${column.id} ${row}`}
              startsAt={slot.starts_at}
              {...view}
              label={`${column.name}, ${slot.time}, ${view.label}`}
              column={columnIndex}
              row={row}
              width={columnWidth}
              onPress={press}
            />
          );
        })}
      </GridScroller>
    </View>
  );
}
