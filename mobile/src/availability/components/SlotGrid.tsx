import type { Slot } from '@sports-complex/contract';
import {
  type ReactElement,
  type ReactNode,
  startTransition,
  useCallback,
  useEffect,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { View, useWindowDimensions } from 'react-native';
import { useNow } from '@/api';
import {
  END_PADDING,
  type Offset,
  ROW_HEIGHT,
  type Size,
  TIME_COLUMN_WIDTH,
  columnWidthFor,
  columnsToDraw,
  isIn,
  rangeInView,
} from '../grid-window';
import { useOpeningScroll } from '../useOpeningScroll';
import { type ColumnView, GridColumn } from './GridColumn';
import { ColumnHeading, type Heading, RowHeadings, tallestOf } from './GridHeadings';
import { GridScroller } from './GridScroller';

const ROWS_ABOVE_WANTED = 3;
/** Scrolling down is followed in steps of this many rows, so that most of it redraws nothing. */
const ROW_STEP = 3;
/** After a change, what is out of view waits this long, so that what is in view is on screen first. */
const CATCH_UP_MILLIS = 150;

type Views = { of(id: string): ColumnView };

/** Works each column out once, and only if it is asked for. */
function viewsBy(viewOf: Views['of']): Views {
  const known = new Map<string, ColumnView>();
  return {
    of(id) {
      const view = known.get(id) ?? viewOf(id);
      known.set(id, view);
      return view;
    },
  };
}

function useSettled(views: Views): Views | undefined {
  const [settled, setSettled] = useState<Views>();
  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setSettled(views)), CATCH_UP_MILLIS);
    return () => clearTimeout(timer);
  }, [views]);
  return settled;
}

type Props = {
  label: string;
  columns: Heading[];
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
  const [measured, setMeasured] = useState<Size>();
  const viewport = measured ?? screen;
  const width = columnWidthFor(viewport.width, columns.length, longestText);
  const currentRow = slots.findIndex(({ ends_at }) => Date.parse(ends_at) > now);
  const wantedRow = slots.findIndex(({ starts_at }) => starts_at === opensAt);
  const openingRow = Math.max(0, currentRow, wantedRow - ROWS_ABOVE_WANTED);
  const openingY = openingRow * ROW_HEIGHT;

  const offset = useRef<Offset>({ x: 0, y: openingY });
  const [firstColumn, setFirstColumn] = useState(0);
  const [firstRow, setFirstRow] = useState(openingRow);
  function follow(moved: Partial<Offset>): void {
    offset.current = { ...offset.current, ...moved };
    setFirstColumn(Math.floor(offset.current.x / width));
    setFirstRow(Math.floor(offset.current.y / ROW_HEIGHT / ROW_STEP) * ROW_STEP);
  }
  const scroller = useOpeningScroll(slots, openingY, offset);

  // Cells get one lasting handler, or each would be redrawn with every change to any of them.
  const latest = useRef(onPress);
  useLayoutEffect(() => {
    latest.current = onPress;
  });
  const press = useCallback((id: string, row: number) => latest.current(id, row), []);

  const views = useMemo(() => viewsBy(viewOf), [viewOf]);
  const settled = useSettled(views);
  const urgentRows =
    settled === views
      ? undefined
      : rangeInView(firstRow, viewport.height / ROW_HEIGHT + ROW_STEP - 1, slots.length);
  const inView = rangeInView(firstColumn, (viewport.width - TIME_COLUMN_WIDTH) / width, columns.length);
  const drawn = columnsToDraw(inView, columns.length);
  const tallest = tallestOf(columns);

  return (
    // A hidden tab measures zero, which says nothing about the room that it will have.
    <View
      className="flex-1"
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setMeasured(layout)}
    >
      <GridScroller
        label={label}
        content={{ width: columns.length * width, height: slots.length * ROW_HEIGHT }}
        ref={scroller}
        openingY={openingY}
        onScroll={follow}
        heading={columns.map(
          (column, index) =>
            (isIn(drawn, index) || column === tallest) && (
              <ColumnHeading
                key={column.id}
                {...column}
                left={index * width}
                width={width}
                setsHeight={column === tallest}
              />
            ),
        )}
        times={<RowHeadings times={slots.map(({ time }) => time).join(' ')} />}
        footer={footer && <View style={{ width: viewport.width - END_PADDING }}>{footer}</View>}
      >
        {columns.map(({ id }, index) => {
          if (!isIn(drawn, index)) return null;
          const column = { id, left: index * width, width, onPress: press };
          const earlier = settled?.of(id);
          if (urgentRows && isIn(inView, index))
            return (
              <GridColumn
                key={id}
                {...column}
                view={views.of(id)}
                urgentRows={urgentRows}
                earlier={earlier}
              />
            );
          return earlier && <GridColumn key={id} {...column} view={earlier} />;
        })}
      </GridScroller>
    </View>
  );
}
