import { memo } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui';
import { MAX_GRID_FONT_SCALE } from '../cell-view';
import { ROW_HEIGHT } from '../grid-window';

export type Heading = { id: string; name: string; caption?: string };

type HeadingProps = Heading & { left: number; width: number; setsHeight: boolean };

/** Headings come and go with their columns, but for the tallest, which keeps the row's height. */
export function tallestOf(headings: Heading[]): Heading | undefined {
  const bulk = ({ name, caption = '' }: Heading): number =>
    name.length + 100 * caption.split('\n').filter(Boolean).length;
  return headings.reduce<Heading | undefined>(
    (most, next) => (most && bulk(most) >= bulk(next) ? most : next),
    undefined,
  );
}

export const ColumnHeading = memo(function ColumnHeading({
  name,
  caption,
  left,
  width,
  setsHeight,
}: HeadingProps) {
  return (
    <View
      style={{ left, width, position: setsHeight ? 'relative' : 'absolute' }}
      className="pb-2 pr-1.5 pt-1"
    >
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
          maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
          className="text-center"
        >
          {caption}
        </Text>
      ) : null}
    </View>
  );
});

/** Takes the times joined by spaces, so that a day with the same hours redraws none. */
export const RowHeadings = memo(function RowHeadings({ times }: { times: string }) {
  return times.split(' ').map((time, row) => (
    <View key={row} style={{ height: ROW_HEIGHT }} className="items-center justify-center pb-1.5 pl-1">
      <Text variant="small" weight="bold" tone="muted" tabular maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}>
        {time}
      </Text>
    </View>
  ));
});
