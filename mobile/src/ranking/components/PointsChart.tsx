import { type PointsTotal, formatDate } from '@sports-complex/contract';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line, Polygon, Polyline } from 'react-native-svg';
import { useCalendar } from '@/complex';
import { Card, Text } from '@/components/ui';
import { colors } from '@/theme';

const HEIGHT = 132;
const INSET = 6;
const MOST_DOTS = 24;

/** One step for each result, from the total before the first. */
export function PointsChart({ history }: { history: PointsTotal[] }): ReactElement | null {
  const calendar = useCalendar();
  const [width, setWidth] = useState(0);
  const [first] = history;
  const last = history.at(-1);
  if (!first || !last) return null;

  const totals = [first.points - first.delta, ...history.map(({ points }) => points)];
  const top = Math.max(...totals, 1);
  const heightOf = (points: number): number => HEIGHT - INSET - (points / top) * (HEIGHT - 2 * INSET);
  const dots = totals.map((points, step) => ({
    x: INSET + (step / history.length) * (width - 2 * INSET),
    y: heightOf(points),
  }));
  const line = dots.map(({ x, y }) => `${x},${y}`).join(' ');
  const [since, until] = [first, last].map(({ at }) => formatDate(calendar.dateOf(at)));

  return (
    <Card>
      <View
        accessible
        role="img"
        aria-label={`Points went from ${totals[0]} to ${last.points} between ${since} and ${until}`}
        className="flex-row gap-2"
      >
        <View className="items-end justify-between" style={{ height: HEIGHT }}>
          {[top, 0].map((points) => (
            <Text key={points} variant="caption" tone="muted" tabular>
              {points}
            </Text>
          ))}
        </View>
        <View className="flex-1 gap-1" onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
          <Svg width="100%" height={HEIGHT}>
            {[0, top / 2, top].map((points) => (
              <Line
                key={points}
                x1={0}
                x2={width}
                y1={heightOf(points)}
                y2={heightOf(points)}
                stroke={colors.white}
                strokeOpacity={0.1}
              />
            ))}
            <Polygon
              points={`${INSET},${heightOf(0)} ${line} ${width - INSET},${heightOf(0)}`}
              fill={colors.gold}
              fillOpacity={0.12}
            />
            <Polyline
              points={line}
              fill="none"
              stroke={colors.gold}
              strokeWidth={2.5}
              strokeLinejoin="round"
            />
            {dots.slice(history.length > MOST_DOTS ? -1 : 1).map(({ x, y }, step) => (
              <Circle key={step} cx={x} cy={y} r={3.5} fill={colors.gold} />
            ))}
          </Svg>
          <View className="flex-row justify-between">
            <Text variant="caption" tone="muted">
              {since}
            </Text>
            <Text variant="caption" tone="muted">
              {until}
            </Text>
          </View>
        </View>
      </View>
    </Card>
  );
}
