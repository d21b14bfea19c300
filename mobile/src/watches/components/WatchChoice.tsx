import {
  type NewWatch,
  SPORT_NAMES,
  type Watch,
  contains,
  formatSpan,
  watchRoutes,
} from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { call, useWrite } from '@/api';
import { Button, ListRow, Text, toast } from '@/components/ui';
import { useCalendar } from '@/complex';
import { useWatches } from '../hooks';

/** Starts watching a time, or stops if it is watched already. */
export function WatchChoice({ wanted, onDone }: { wanted: NewWatch; onDone(): void }): ReactElement {
  const calendar = useCalendar();
  const watch = useWatches().find((other) => other.sport === wanted.sport && contains(other, wanted));
  const toggle = useWrite<unknown, Watch | undefined>(
    (existing) =>
      existing
        ? call(watchRoutes.remove, { params: { id: existing.id } })
        : call(watchRoutes.create, { body: wanted }),
    {
      outdates: ['watches'],
      onSuccess(_, existing) {
        toast.success(existing ? 'No longer watching' : "You'll hear if it frees up");
        onDone();
      },
    },
  );
  return (
    <>
      <ListRow
        icon="notifications-outline"
        title={SPORT_NAMES[wanted.sport]}
        subtitle={formatSpan(calendar, watch ?? wanted)}
      />
      <Text tone="muted">You hear once, the moment that a court frees up in this time.</Text>
      <Button
        label={watch ? 'Stop watching' : 'Tell me if it frees up'}
        variant={watch ? 'secondary' : 'primary'}
        writes
        loading={toggle.isPending}
        onPress={() => toggle.mutate(watch)}
      />
    </>
  );
}
