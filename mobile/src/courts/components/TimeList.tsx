import {
  type Booking,
  type CourtGrid,
  type NewWatch,
  SPORT_NAMES,
  type Watch,
  contains,
} from '@sports-complex/contract';
import type { ReactNode } from 'react';
import { View, useWindowDimensions } from 'react-native';
import { useNow } from '@/api';
import { EmptyState, Section, Text } from '@/components/ui';
import { useCatalog } from '@/complex';
import { classes } from '@/lib/classes';
import { type Time, dayTimes } from '../day-times';
import type { Filters } from '../filters';
import { priceText } from '../price-text';
import { type TILE_WIDTHS, TimeTile } from './TimeTile';

/** From here on, the parts of the day stand side by side. */
const WIDE_ROOM = 960;
const PAGE_MARGINS = 32;
const MIN_TILE_WIDTH = 72;
const CHARACTER_WIDTH = 8.5;

function tilesPerRow(room: number, longestPrice: number): keyof typeof TILE_WIDTHS {
  const fitting = room / Math.max(MIN_TILE_WIDTH, longestPrice * CHARACTER_WIDTH);
  return ([6, 4, 3] as const).find((count) => count <= fitting) ?? 2;
}

type Props = {
  grid: CourtGrid;
  filters: Filters;
  usualCourtIds?: string[];
  moving?: Booking;
  /** Of the window's width, what other things take. */
  besideWidth?: number;
  /** Left out for someone who can't book. */
  onPick?: (offer: Time['offer']) => void;
  watches?: Watch[];
  /** Left out where nothing can be watched. */
  onWatch?: (wanted: NewWatch) => void;
};

/** The day's times at which a game fits, whichever the court. */
export function TimeList({
  grid,
  filters,
  usualCourtIds,
  moving,
  besideWidth = 0,
  onPick,
  watches,
  onWatch,
}: Props): ReactNode {
  const catalog = useCatalog();
  const now = useNow();
  const { width, fontScale } = useWindowDimensions();
  const { sport, minutes } = filters;
  const sections = dayTimes(catalog, grid, filters, { now, usualCourtIds, moving });
  if (!sport || sections.length === 0)
    return (
      <EmptyState icon="time-outline" title="No times left on this day" message="Pick another day above." />
    );

  const priceOf = ({ offer }: Time): string => priceText(offer.price_cents, catalog.currency, moving);
  const longestPrice = Math.max(
    0,
    ...sections.flatMap(({ times }) => times.map((time) => priceOf(time).length)),
  );
  const room = (width - besideWidth - PAGE_MARGINS) / fontScale;
  const isWide = room >= WIDE_ROOM;
  const perRow = tilesPerRow(isWide ? room / sections.length : room, longestPrice);

  const parts = sections.map(({ part: { name, ...span }, title, times, hasTaken, whyNone }) => {
    const isWatched = watches?.some((watch) => watch.sport === sport && contains(watch, span));
    return (
      <View key={name} className={classes(isWide && 'max-w-form flex-1')}>
        <Section title={title}>
          <View className="-m-1 flex-row flex-wrap items-stretch">
            {times.map((time, index) => {
              const detail = time.isLast ? `${priceOf(time)} · last` : priceOf(time);
              const words = [
                SPORT_NAMES[sport],
                time.offer.time,
                priceOf(time),
                time.isLast && 'last court',
                time.label,
              ];
              return (
                <TimeTile
                  key={index}
                  look={time.isDearer ? 'dearer' : 'plain'}
                  time={time.offer.time}
                  detail={detail}
                  label={words.filter(Boolean).join(', ')}
                  perRow={perRow}
                  onPress={onPick && (() => onPick(time.offer))}
                />
              );
            })}
            {onWatch && hasTaken && (
              <TimeTile
                look={isWatched ? 'watching' : 'watch'}
                icon={isWatched ? 'notifications' : 'notifications-outline'}
                detail={isWatched ? 'Watching' : 'Watch'}
                label={`${isWatched ? 'Watching' : 'Watch'} the ${name.toLowerCase()}`}
                perRow={perRow}
                onPress={() => onWatch({ sport, ...span, minutes })}
              />
            )}
            {times.length === 0 && (
              <Text tone="muted" className="flex-1 self-center px-1">
                {whyNone}
              </Text>
            )}
          </View>
        </Section>
      </View>
    );
  });
  return <View className={isWide ? 'flex-row gap-8' : 'gap-5'}>{parts}</View>;
}
