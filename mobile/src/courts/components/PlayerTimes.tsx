import type { Booking, CourtGrid, NewWatch } from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { openConfirm, useUsualCourtIds } from '@/bookings';
import { OpenGames } from '@/games';
import { useMe } from '@/session';
import { useWatches } from '@/watches';
import type { Filters } from '../filters';
import { TimeList } from './TimeList';

type Props = { grid: CourtGrid; filters: Filters; moving?: Booking; onWatch(wanted: NewWatch): void };

export function PlayerTimes({ grid, filters, moving, onWatch }: Props): ReactElement {
  const mayBook = !useMe().suspended;
  return (
    <ScrollView>
      <View className="gap-5 px-5 pb-5 pt-1">
        <TimeList
          grid={grid}
          filters={filters}
          moving={moving}
          usualCourtIds={useUsualCourtIds()}
          watches={useWatches()}
          onPick={mayBook ? (offer) => openConfirm(offer, moving?.id) : undefined}
          onWatch={mayBook && !moving ? onWatch : undefined}
        />
        {mayBook && !moving && (
          <View className="max-w-form">
            <OpenGames date={grid.date} sport={filters.sport} />
          </View>
        )}
      </View>
    </ScrollView>
  );
}
