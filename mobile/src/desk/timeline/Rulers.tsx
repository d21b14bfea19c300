import type { Calendar, Span } from '@sports-complex/contract';
import { type ReactElement, type ReactNode, memo } from 'react';
import { View, type ViewStyle } from 'react-native';
import { MAX_GRID_FONT_SCALE } from '@/availability';
import { Text } from '@/components/ui';
import { colors } from '@/theme';
import { type Scale, frameOf, hoursOf, yOf } from './layout';

export const HEADING_HEIGHT = 34;

const ACROSS: ViewStyle = { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' };
const HOUR_LINE: ViewStyle = { ...ACROSS, height: 1, backgroundColor: colors.line };
const TYPE = { variant: 'caption', maxFontSizeMultiplier: MAX_GRID_FONT_SCALE } as const;

export const ColumnName = memo(function ColumnName(props: { name: string; left: number; width: number }) {
  const { name, left, width } = props;
  return (
    <Text
      {...TYPE}
      weight="bold"
      numberOfLines={2}
      style={{ left, width }}
      className="absolute bottom-0.5 px-1 text-center"
    >
      {name}
    </Text>
  );
});

const HourName = memo(function HourName({ time, top }: { time: string; top: number }) {
  return (
    <Text {...TYPE} weight="semibold" tone="muted" tabular style={{ top }} className="absolute right-2">
      {time}
    </Text>
  );
});

const HourLine = memo(function HourLine({ top }: { top: number }) {
  return <View style={[HOUR_LINE, { top }]} />;
});

export function HourNames({ scale, calendar }: { scale: Scale; calendar: Calendar }): ReactElement[] {
  return hoursOf(scale).map((hour, row) => (
    <HourName key={row} time={calendar.timeOf(hour)} top={yOf(scale, hour)} />
  ));
}

/** Grey outside the opening hours, with a line at each hour. */
export function Backdrop({ scale, open }: { scale: Scale; open: Span | null }): ReactElement {
  return (
    <View className="pointer-events-none absolute inset-0 bg-field">
      {open && <View style={[ACROSS, frameOf(scale, open), { backgroundColor: colors.white }]} />}
      {hoursOf(scale).map((hour, row) => (
        <HourLine key={row} top={yOf(scale, hour)} />
      ))}
    </View>
  );
}

export function NowLine({ scale, now }: { scale: Scale; now: number }): ReactNode {
  if (now < scale.from || now > scale.to) return null;
  return (
    <View testID="now" style={[ACROSS, { top: yOf(scale, now) - 1 }]} className="h-0.5 bg-danger/70">
      <View className="-top-[3px] size-2 rounded-full bg-danger" />
    </View>
  );
}
