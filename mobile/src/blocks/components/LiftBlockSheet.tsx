import { type Block, type BlockSeries, daysOf, formatDate, openingDateOf } from '@sports-complex/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useNow } from '@/api';
import { useCatalog } from '@/complex';
import { Button, Sheet, confirm } from '@/components/ui';
import type { Lifting } from '../api';
import { describePlaces, describeRepeat, describeSpan } from '../block-wording';
import { useLiftBlock, useSeries } from '../hooks';
import { BlockRow } from './BlockRow';

type LiftProps = Lifting & { label: string; what: string; isMain?: boolean; onLifted(): void };

/** Members can take the time at once, so a lifted block can't simply be put back. */
function LiftButton({ id, date, label, what, isMain, onLifted }: LiftProps): ReactElement {
  const lift = useLiftBlock(onLifted);
  async function ask(): Promise<void> {
    const message = `${what}. Members can then book that time.`;
    if (await confirm({ title: `${label}?`, message, confirmLabel: 'Yes, lift it', cancelLabel: 'Keep it' }))
      lift.mutate({ id, date });
  }
  return (
    <Button
      label={label}
      variant={isMain ? 'primary' : 'secondary'}
      writes
      loading={lift.isPending}
      onPress={ask}
    />
  );
}

function LiftSeriesButton({
  series,
  ...button
}: { series: BlockSeries } & Omit<LiftProps, 'id' | 'what'>): ReactElement {
  const catalog = useCatalog();
  const what = [
    `${describePlaces(catalog, series.resource_ids)}: ${describeSpan(catalog, series)}`,
    describeRepeat(catalog, series),
  ];
  return <LiftButton id={series.id} what={what.filter(Boolean).join('. ')} {...button} />;
}

/** From the desk, for what is blocked on the day on show. */
export function LiftBlockSheet({
  block,
  date,
  onClose,
}: {
  block: Block;
  date: string;
  onClose(): void;
}): ReactElement {
  const catalog = useCatalog();
  const hasEnded = Date.parse(block.ends_at) <= useNow();
  const series = useSeries(block.series_id);
  const days = series && daysOf(catalog, { starts_at: series.starts_at, ends_at: series.last_ends_at });
  const onThisDay = (ids: string[]): string => `${describePlaces(catalog, ids)}, on ${formatDate(date)}`;
  return (
    <Sheet open title="Blocked" onClose={onClose}>
      <BlockRow
        block={{
          ...block,
          resource_ids: [block.resource_id],
          last_starts_at: block.starts_at,
          last_ends_at: block.ends_at,
        }}
      />
      <LiftButton
        isMain
        id={block.id}
        date={date}
        label="Lift this one"
        what={onThisDay([block.resource_id])}
        onLifted={onClose}
      />
      {series && !hasEnded && series.resource_ids.length > 1 && (
        <LiftButton
          id={series.id}
          date={date}
          label="Lift it everywhere on this day"
          what={onThisDay(series.resource_ids)}
          onLifted={onClose}
        />
      )}
      {series && (days?.first !== date || days.last !== date) && (
        <LiftSeriesButton series={series} label="Lift all of it" onLifted={onClose} />
      )}
    </Sheet>
  );
}

/** From the list, for everything that was blocked together. */
export function LiftSeriesSheet({ series, onClose }: { series: BlockSeries; onClose(): void }): ReactElement {
  const catalog = useCatalog();
  const date = openingDateOf(catalog, Math.max(Date.parse(series.starts_at), useNow()));
  const hasParts =
    series.resource_ids.length > 1 ||
    daysOf(catalog, { ...series, ends_at: series.last_ends_at }).last > date;

  function showAtDesk(): void {
    onClose();
    router.push(`/admin/desk?date=${date}`);
  }

  return (
    <Sheet open title="Blocked" onClose={onClose}>
      <BlockRow block={series} />
      <LiftSeriesButton
        isMain
        series={series}
        label={hasParts ? 'Lift all of it' : 'Lift it'}
        onLifted={onClose}
      />
      {hasParts && <Button label="Lift a part at the desk" variant="secondary" onPress={showAtDesk} />}
    </Sheet>
  );
}
