import type { BlockSeries } from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { useTimetable } from '@/availability';
import { useComplex } from '@/complex';
import { Badge, ListRow } from '@/components/ui';
import { describePlaces, describeRepeat, describeSpan } from '../block-wording';

export function BlockRow({ block, onPress }: { block: BlockSeries; onPress?: () => void }): ReactElement {
  const places = describePlaces(useComplex(), block.resource_ids);
  const timetable = useTimetable();
  const repeat = describeRepeat(timetable.calendar, block);
  return (
    <ListRow
      icon="ban-outline"
      title={block.reason}
      subtitle={`${places}\n${describeSpan(timetable, block)}`}
      onPress={onPress}
    >
      {repeat && <Badge label={repeat} tone="primary" />}
    </ListRow>
  );
}
