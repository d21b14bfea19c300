import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { EmptyState, LoadMore, QueryState, Segmented, usePullToRefresh } from '@/components/ui';
import type { When } from '../api';
import { useEvents } from '../hooks';
import { EventRow } from './EventRow';

const PERIODS: { value: When; label: string }[] = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
];

type Props = { banner?: ReactNode; emptyMessage: string; onOpen(id: string): void };

export function EventList({ banner, emptyMessage, onOpen }: Props): ReactElement {
  const [when, setWhen] = useState<When>('upcoming');
  const events = useEvents(when);
  const pull = usePullToRefresh(events.refetch);

  const empty =
    when === 'upcoming' ? (
      <EmptyState icon="calendar-outline" title="No events scheduled" message={emptyMessage} />
    ) : (
      <EmptyState
        icon="time-outline"
        title="No past events"
        message="Events and their photos stay here once they are over."
      />
    );

  return (
    <FlashList
      data={events.data}
      keyExtractor={(event) => event.id}
      renderItem={({ item }) => (
        <View className="pb-3">
          <EventRow event={item} onOpen={onOpen} />
        </View>
      )}
      contentContainerStyle={{ padding: 20 }}
      maintainVisibleContentPosition={{ disabled: true }}
      {...pull}
      ListHeaderComponent={
        <View className="gap-4 pb-4">
          {banner}
          <Segmented label="Which events" options={PERIODS} value={when} onChange={setWhen} />
        </View>
      }
      ListEmptyComponent={<QueryState query={events}>{() => empty}</QueryState>}
      ListFooterComponent={<LoadMore query={events} />}
    />
  );
}
