import { HOUR } from '@sports-complex/contract';
import { type ReactElement, useRef, useState } from 'react';
import { View } from 'react-native';
import { END_PADDING, GridScroller, type GridScrollerHandle, TIME_COLUMN_WIDTH } from '@/availability';
import { useMoney } from '@/complex';
import type { Scene } from '../moves';
import type { Mover } from '../useMover';
import { type Column, type Scale, yOf } from './layout';
import { Backdrop, ColumnName, HEADING_HEIGHT, HourNames, NowLine } from './Rulers';
import type { TileFaceProps } from './tiles';
import { TimelineColumn } from './TimelineColumn';

const MIN_COLUMN_WIDTH = 92;
const MAX_COLUMN_WIDTH = 220;

/** How many columns a timeline of this width shows at once. */
export function columnsFitting(width: number): number {
  return Math.floor((width - TIME_COLUMN_WIDTH - END_PADDING) / MIN_COLUMN_WIDTH);
}

type Props = Pick<TileFaceProps, 'onPress' | 'onLift'> &
  Pick<Mover, 'lifted' | 'landing'> & {
    scene: Scene;
    scale: Scale;
    columns: Column[];
    width: number;
    chosenId?: string;
  };

/** A day by the minute, with a column for each court. Only the columns in or near view are drawn. */
export function Timeline({ columns, width, ...shared }: Props): ReactElement {
  const { scene, scale, chosenId } = shared;
  const chosen = scene.day.bookings.find(({ id }) => id === chosenId);
  const money = useMoney();
  const scroller = useRef<GridScrollerHandle>(null);
  const [firstInView, setFirstInView] = useState(0);
  const isRunning = scale.from <= scene.now && scene.now <= scale.to;
  const [openingY] = useState(isRunning ? Math.max(0, yOf(scale, scene.now - 2 * HOUR)) : 0);

  const share = Math.floor((width - TIME_COLUMN_WIDTH - END_PADDING) / columns.length);
  const columnWidth = Math.min(MAX_COLUMN_WIDTH, Math.max(MIN_COLUMN_WIDTH, share));
  const drawn = columns
    .map((column, index) => ({ column, index, left: index * columnWidth }))
    .filter(
      ({ column, index }) =>
        (index >= firstInView - 1 && index <= firstInView + columnsFitting(width) + 1) ||
        // It is scrolled to, and a drag ends unheard if its block leaves the page.
        column.id === chosen?.resource_id,
    );

  return (
    <View className="flex-1">
      <GridScroller
        label="The desk's day"
        ref={scroller}
        content={{ width: columns.length * columnWidth, height: yOf(scale, scale.to) }}
        openingY={openingY}
        onScroll={({ x }) => x !== undefined && setFirstInView(Math.floor(x / columnWidth))}
        heading={
          <View style={{ width: columns.length * columnWidth, height: HEADING_HEIGHT }}>
            {drawn.map(({ column, left }) => (
              <ColumnName key={column.id} name={column.name} left={left} width={columnWidth} />
            ))}
          </View>
        }
        times={<HourNames scale={scale} calendar={scene.catalog.calendar} />}
      >
        <Backdrop scale={scale} open={scene.day.open} />
        {drawn.map(({ column, left }) => (
          <TimelineColumn
            key={column.id}
            {...shared}
            column={column}
            money={money}
            left={left}
            width={columnWidth}
          />
        ))}
        <NowLine scale={scale} now={scene.now} />
      </GridScroller>
    </View>
  );
}
