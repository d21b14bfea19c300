import { type Block, type BlockSeries, openingDateOf } from '@sports-complex/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useNow } from '@/api';
import { useTimetable } from '@/availability';
import { Button, Sheet, Text } from '@/components/ui';
import { useBlocks, useLiftBlock } from '../api';
import { BlockRow } from './BlockRow';

function isSingle({ resource_ids, starts_at, last_starts_at }: BlockSeries): boolean {
  return resource_ids.length === 1 && starts_at === last_starts_at;
}

/** For one court at one time, from the grid. */
export function LiftBlockSheet({ block, onClose }: { block: Block; onClose(): void }): ReactElement {
  const lift = useLiftBlock(onClose);
  const series = useBlocks().data?.find(({ id }) => id === block.series_id);
  const hasEnded = Date.parse(block.ends_at) <= useNow();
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
      <Button label="Lift this one" writes disabled={lift.isPending} onPress={() => lift.mutate(block.id)} />
      {!hasEnded && !(series && isSingle(series)) && (
        <>
          <Text variant="small" tone="muted">
            Or lift every court and week that was blocked together with it.
          </Text>
          {series && <BlockRow block={series} />}
          <Button
            label="Lift all of it"
            variant="secondary"
            writes
            disabled={lift.isPending}
            onPress={() => lift.mutate(block.series_id)}
          />
        </>
      )}
    </Sheet>
  );
}

/** For everything that was blocked together, from the list. */
export function LiftSeriesSheet({ series, onClose }: { series: BlockSeries; onClose(): void }): ReactElement {
  const lift = useLiftBlock(onClose);
  const date = openingDateOf(useTimetable(), Math.max(Date.parse(series.starts_at), useNow()));

  function showAtDesk(): void {
    onClose();
    router.push(`/admin/desk?date=${date}`);
  }

  return (
    <Sheet open title="Blocked" onClose={onClose}>
      <BlockRow block={series} />
      <Button
        label={isSingle(series) ? 'Lift it' : 'Lift all of it'}
        writes
        loading={lift.isPending}
        onPress={() => lift.mutate(series.id)}
      />
      {!isSingle(series) && (
        <Button label="Lift a part at the desk" variant="secondary" onPress={showAtDesk} />
      )}
    </Sheet>
  );
}
