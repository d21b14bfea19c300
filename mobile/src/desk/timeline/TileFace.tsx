import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MAX_GRID_FONT_SCALE } from '@/availability';
import { Pressable, Text } from '@/components/ui';
import { classes } from '@/lib/classes';
import { TileMarks } from './TileMarks';
import { TILE_LOOKS, type TileFaceProps, movableIn, titleLinesOf } from './tiles';

/** On a phone, a long press lifts a booking and a tap puts it down. */
export function TileFace({ tile, isChosen, onPress, onLift }: TileFaceProps): ReactElement {
  const { box, tone } = TILE_LOOKS[tile.look];
  const booking = movableIn(tile);
  const type = { variant: 'caption', tone, maxFontSizeMultiplier: MAX_GRID_FONT_SCALE } as const;
  return (
    <Pressable
      role="button"
      aria-label={tile.label}
      writes={tile.subject.kind === 'destination'}
      onPress={() => onPress(tile.subject)}
      onLongPress={booking && (() => onLift({ booking }))}
      style={{ top: tile.top + 1, height: tile.height - 2 }}
      className={classes(
        'absolute inset-x-0.5 overflow-hidden rounded-[10px] py-1 pl-1.5 pr-0.5 active:opacity-70',
        tile.look === 'free' && 'items-center justify-center opacity-40 active:bg-primary-tint',
        box,
        isChosen && 'border-2 border-primary',
      )}
    >
      <Text {...type} weight="semibold" numberOfLines={titleLinesOf(tile)}>
        {tile.look === 'free' ? '+' : tile.title}
      </Text>
      {tile.detail !== undefined && (
        <View className="flex-row gap-0.5">
          <Text {...type} className="shrink">
            {tile.detail}
          </Text>
          <TileMarks tile={tile} />
        </View>
      )}
    </Pressable>
  );
}
