import { type Grid, type SlotChanged, applySlotChange } from '@sports-complex/contract';
import { queryClient } from '@/api';
import { onReady, onServerMessage } from '@/realtime';
import { GRIDS_KEY } from './api';
import { clearChangeLog, outdateFetches, recordChange } from './change-log';

function patchCachedGrids(message: SlotChanged): void {
  for (const query of queryClient.getQueryCache().findAll({ queryKey: GRIDS_KEY })) {
    const grid = query.state.data as Grid | undefined;
    const patched = grid && applySlotChange(grid, message);
    // setQueryData would also mark as fresh a grid that is waiting to be refetched.
    if (patched !== grid) query.setState({ data: patched });
  }
}

/** Feeds every cached grid from the socket, whichever screen is open. */
export function keepGridsLive(): void {
  onReady(clearChangeLog);
  onServerMessage((message) => {
    if (message.type === 'changed' && message.topics.includes('availability')) outdateFetches();
    if (message.type !== 'slot.changed') return;
    recordChange(message);
    patchCachedGrids(message);
  });
}
