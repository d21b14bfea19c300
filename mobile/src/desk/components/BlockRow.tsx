import { type Block, formatInstant, formatSpan, minutesIn } from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui';
import { useCalendar, useComplex } from '@/complex';

const MINUTES_IN_DAY = 24 * 60;

export function BlockRow({ block, onPress }: { block: Block; onPress?: () => void }): ReactElement {
  const { courts, kiosks } = useComplex();
  const calendar = useCalendar();
  const name = [...courts, ...kiosks].find(({ id }) => id === block.resource_id)?.name ?? 'Removed';
  const when =
    minutesIn(block) < MINUTES_IN_DAY
      ? formatSpan(calendar, block)
      : `${formatInstant(calendar, block.starts_at)} to ${formatInstant(calendar, block.ends_at)}`;
  return <ListRow icon="ban-outline" title={`${name} · ${block.reason}`} subtitle={when} onPress={onPress} />;
}
