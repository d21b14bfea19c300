import {
  type DayState,
  type ResourceType,
  type Sport,
  formatDate,
  formatWeekday,
} from '@sports-complex/contract';
import { type ReactElement, memo, useEffect, useRef, useState } from 'react';
import { Pressable, ScrollView } from 'react-native';
import { Text } from '@/components/ui';
import { useToday } from '@/complex';
import { useBookableDates, useDayStates } from '../hooks';

const DAY_WIDTH = 56;
const GAP = 6;
const MARGIN = 20;

const MARKS: Record<DayState, string | null> = {
  open: null,
  full: 'Full',
  over: 'Over',
  closed: 'Closed',
};

type DayProps = {
  date: string;
  isToday: boolean;
  mark: string | null;
  selected: boolean;
  onPick: (date: string) => void;
};

const Day = memo(function Day({ date, isToday, mark, selected, onPick }: DayProps) {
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

type Props = {
  date: string;
  onChange: (date: string) => void;
  /** Whose grids say that a day is full. */
  type?: ResourceType;
  sport?: Sport | null;
};

/** The bookable days, for a screen's dark header. */
export function DateStrip({ date, onChange, type = 'court', sport }: Props): ReactElement {
  const dates = useBookableDates();
  const today = useToday();
  const states = useDayStates(type, date, sport);
  const scroller = useRef<ScrollView>(null);
  const [width, setWidth] = useState(0);
  const index = dates.indexOf(date);

  useEffect(() => {
    const centre = MARGIN + index * (DAY_WIDTH + GAP) + DAY_WIDTH / 2;
    if (width > 0) scroller.current?.scrollTo({ x: Math.max(0, centre - width / 2) });
  }, [index, width]);

  return (
    <ScrollView
      ref={scroller}
      horizontal
      role="tablist"
      aria-label="Day"
      showsHorizontalScrollIndicator={false}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={{ marginHorizontal: -MARGIN, flexGrow: 0 }}
      contentContainerStyle={{ gap: GAP, paddingHorizontal: MARGIN }}
    >
      {dates.map((day) => (
        <Day
          key={day}
          date={day}
          isToday={day === today}
          mark={MARKS[states[day] ?? 'open']}
          selected={day === date}
          onPick={onChange}
        />
      ))}
    </ScrollView>
  );
}
