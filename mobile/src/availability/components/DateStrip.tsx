import { type DayState, type Sport, formatDate, formatWeekday } from '@sports-complex/contract';
import { type ReactElement, memo, useDeferredValue, useEffect, useRef, useState } from 'react';
import { type NativeScrollEvent, ScrollView } from 'react-native';
import { Pressable, Text } from '@/components/ui';
import { useToday } from '@/complex';
import type { GridKind } from '../api';
import { useBookableDates, useDayState, useGrid } from '../hooks';

/** A complex may sell a year ahead, so days are drawn and loaded this many at a time. */
const BATCH = 15;
/** The strip glides to a picked day only once that day has been drawn. */
const GLIDE_DELAY = 200;
const DAY_WIDTH = 56;
const GAP = 6;
const MARGIN = 20;

const MARKS: Record<DayState, string | null> = {
  open: null,
  full: 'Full',
  over: 'Over',
  closed: 'Closed',
};

/** A day is full when no game of this kind fits. */
type Wanted = { sport?: Sport | null; minutes?: number | null; covered?: boolean };

type DayProps = Wanted & {
  type: GridKind;
  date: string;
  isToday: boolean;
  loads: boolean;
  selected: boolean;
  onPick: (date: string) => void;
};

const Day = memo(function Day({
  type,
  date,
  isToday,
  loads,
  selected,
  onPick,
  sport,
  minutes,
  covered,
}: DayProps) {
  const mark = MARKS[useDayState(type, date, { sport, minutes, covered }, loads)];
  const name = isToday ? 'Today' : formatWeekday(date);
  const day = Number(date.slice(8));
  return (
    <Pressable
      role="tab"
      aria-selected={selected}
      aria-label={mark ? `${name} ${day} ${mark}` : isToday ? `${name} ${day}` : formatDate(date)}
      onPress={() => onPick(date)}
      style={{ minWidth: DAY_WIDTH }}
      className={`min-h-[60px] items-center justify-center rounded-control px-1 active:opacity-70 ${selected ? 'bg-gold' : 'bg-chrome-raised'}`}
    >
      <Text variant="caption" weight="semibold" tone={selected ? 'ink' : 'muted'}>
        {name}
      </Text>
      <Text variant={mark ? 'heading' : 'title'} tabular tone={selected ? 'ink' : mark ? 'muted' : 'inverse'}>
        {day}
      </Text>
      {mark && (
        <Text variant="caption" tone={selected ? 'ink' : 'gold'} className="-mt-1">
          {mark}
        </Text>
      )}
    </Pressable>
  );
});

type Props = Wanted & {
  date: string;
  onChange: (date: string) => void;
  /** Whose grids say that a day is full. */
  type?: GridKind;
};

/** The bookable days, for a screen's dark header. */
export function DateStrip({ date, onChange, type = 'court', ...wanted }: Props): ReactElement {
  const dates = useBookableDates();
  const today = useToday();
  // The other days wait until the first has been loaded and drawn.
  const [hasFirst, setHasFirst] = useState(false);
  if (useGrid(type, date).isSuccess && !hasFirst) setHasFirst(true);
  const loads = useDeferredValue(hasFirst, false);
  const scroller = useRef<ScrollView>(null);
  const [width, setWidth] = useState(0);
  const index = dates.indexOf(date);

  const [reach, setReach] = useState(BATCH);
  const count = Math.max(reach, index + BATCH, Math.ceil(width / DAY_WIDTH) + 1);
  function reachFurther({ contentOffset, contentSize }: NativeScrollEvent): void {
    if (count < dates.length && contentOffset.x + 2 * width > contentSize.width) setReach(count + BATCH);
  }

  useEffect(() => {
    if (width === 0) return;
    const centre = MARGIN + index * (DAY_WIDTH + GAP) + DAY_WIDTH / 2;
    const timer = setTimeout(
      () => scroller.current?.scrollTo({ x: Math.max(0, centre - width / 2) }),
      GLIDE_DELAY,
    );
    return () => clearTimeout(timer);
  }, [index, width]);

  return (
    <ScrollView
      ref={scroller}
      horizontal
      role="tablist"
      aria-label="Day"
      showsHorizontalScrollIndicator={false}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      scrollEventThrottle={200}
      onScroll={({ nativeEvent }) => reachFurther(nativeEvent)}
      style={{ marginHorizontal: -MARGIN, flexGrow: 0 }}
      contentContainerStyle={{ gap: GAP, paddingHorizontal: MARGIN }}
    >
      {dates.slice(0, count).map((day) => (
        <Day
          key={day}
          date={day}
          isToday={day === today}
          type={type}
          {...wanted}
          loads={loads}
          selected={day === date}
          onPick={onChange}
        />
      ))}
    </ScrollView>
  );
}
