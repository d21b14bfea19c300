import { SPORT_NAMES, formatSpan, watchRoutes } from '@sports-complex/contract';
import type { ReactNode } from 'react';
import { call, useWrite } from '@/api';
import { IconButton, ListRow, Section } from '@/components/ui';
import { useCalendar } from '@/complex';
import { useWatches } from '../hooks';

export function WatchList(): ReactNode {
  const calendar = useCalendar();
  const watches = useWatches();
  const remove = useWrite((id: string) => call(watchRoutes.remove, { params: { id } }), {
    outdates: ['watches'],
  });
  if (watches.length === 0) return null;
  return (
    <Section title="Watching">
      {watches.map((watch) => (
        <ListRow
          key={watch.id}
          icon="notifications-outline"
          title={SPORT_NAMES[watch.sport]}
          subtitle={formatSpan(calendar, watch)}
          trailing={
            <IconButton
              icon="close"
              label={`Stop watching ${formatSpan(calendar, watch)}`}
              writes
              onPress={() => remove.mutate(watch.id)}
            />
          }
        />
      ))}
    </Section>
  );
}
