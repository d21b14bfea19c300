import type { BlockSeries } from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { useCatalog } from '@/complex';
import { Badge, ListRow } from '@/components/ui';
import { describePlaces, describeRepeat, describeSpan } from '../block-wording';

export function BlockRow({ block, onPress }: { block: BlockSeries; onPress?: () => void }): ReactElement {
  const catalog = useCatalog();
  const places = describePlaces(catalog, block.resource_ids);
  const repeat = describeRepeat(catalog, block);
  return (
    <ListRow
      icon="ban-outline"
      title={block.reason}
      subtitle={`${places}\n${describeSpan(catalog, block)}`}
      onPress={onPress}
    >
      {repeat && <Badge label={repeat} tone="primary" />}
    </ListRow>
  );
}
