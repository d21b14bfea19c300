import {
  type Catalog,
  type NewWatch,
  type Span,
  contains,
  formatSpan,
  formatTimes,
  openSpan,
  openingDateOf,
  overlaps,
} from '@sports-complex/contract';
import { type ReactElement, useState } from 'react';
import { type DayPart, partsOn } from '@/availability';
import { Button, ChoiceField, ListRow, Text } from '@/components/ui';
import { useCatalog } from '@/complex';
import { useStartWatching, useStopWatching, useWatches } from '../hooks';
import { watchTitle } from '../watch-text';

/** The wanted time, then the parts of its day that it lies in, then the whole day. */
function reachesFrom(catalog: Catalog, { starts_at, ends_at }: Span): DayPart[] {
  const wanted = { starts_at, ends_at };
  const date = openingDateOf(catalog, starts_at);
  const open = openSpan(catalog, date);
  const parts = partsOn(catalog, date).filter((part) => overlaps(part, wanted));
  const all = [
    { ...wanted, name: formatTimes(catalog.calendar, wanted) },
    ...parts.map((part) => ({ ...part, name: `All ${part.name.toLowerCase()}` })),
    ...(open ? [{ ...open, name: 'All day' }] : []),
  ];
  return all.filter(
    (reach, index) => all.findIndex((other) => contains(other, reach) && contains(reach, other)) === index,
  );
}

/** Starts watching a time or its whole evening, or stops if it is watched already. */
export function WatchChoice({ wanted, onDone }: { wanted: NewWatch; onDone(): void }): ReactElement {
  const catalog = useCatalog();
  const reaches = reachesFrom(catalog, wanted);
  const [picked, setPicked] = useState(0);
  const { starts_at, ends_at } = reaches[picked] ?? wanted;
  const chosen = { sport: wanted.sport, minutes: wanted.minutes, starts_at, ends_at };
  const watch = useWatches().find((other) => other.sport === chosen.sport && contains(other, chosen));
  const [start, stop] = [useStartWatching(onDone), useStopWatching(onDone)];
  return (
    <>
      <ListRow
        icon="notifications-outline"
        title={watchTitle(watch ?? chosen)}
        subtitle={formatSpan(catalog.calendar, watch ?? chosen)}
      />
      {reaches.length > 1 && (
        <ChoiceField
          label="When"
          options={reaches.map(({ name }, value) => ({ value, label: name }))}
          value={picked}
          onChange={setPicked}
        />
      )}
      <Text tone="muted">You hear once, the moment that there is room for a game in this time.</Text>
      <Button
        label={watch ? 'Stop watching' : 'Tell me if it frees up'}
        variant={watch ? 'secondary' : 'primary'}
        writes
        loading={start.isPending || stop.isPending}
        onPress={() => (watch ? stop.mutate(watch.id) : start.mutate(chosen))}
      />
    </>
  );
}
