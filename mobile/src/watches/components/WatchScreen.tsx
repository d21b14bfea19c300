import { newWatch } from '@sports-complex/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { EmptyState, Screen } from '@/components/ui';
import { WatchChoice } from './WatchChoice';

export function WatchScreen({ params }: { params: unknown }): ReactElement {
  const wanted = newWatch.omit({ minutes: true }).safeParse(params).data;
  return (
    <Screen title="Watch a time" backTo="/courts">
      {wanted ? (
        <WatchChoice wanted={wanted} onDone={() => router.dismissTo('/bookings')} />
      ) : (
        <EmptyState
          icon="notifications-outline"
          title="Tap a booked slot to watch it"
          action={{ label: 'Open the courts', onPress: () => router.dismissTo('/courts') }}
        />
      )}
    </Screen>
  );
}
