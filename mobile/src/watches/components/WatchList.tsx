import { formatSpan } from '@sports-complex/contract';
import type { ReactNode } from 'react';
import { IconButton, ListRow, Section } from '@/components/ui';
import { useCalendar } from '@/complex';
import { useStopWatching, useWatches } from '../hooks';
import { watchTitle } from '../watch-text';

export function WatchList(): ReactNode {
  const calendar = useCalendar();
  const watches = useWatches();
  const remove = useStopWatching();
  if (watches.length === 0) return null;
  return (
    <Section title="Watching">
      {watches.map((watch) => (
        <ListRow
          key={watch.id}
          icon="notifications-outline"
          title={watchTitle(watch)}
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
