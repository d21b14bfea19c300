import type { NewWatch } from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { Sheet } from '@/components/ui';
import { WatchChoice } from './WatchChoice';

/** Open while it is mounted. */
export function WatchSheet({ wanted, onClose }: { wanted: NewWatch; onClose(): void }): ReactElement {
  return (
    <Sheet open title="Watch this time" onClose={onClose}>
      <WatchChoice wanted={wanted} onDone={onClose} />
    </Sheet>
  );
}
