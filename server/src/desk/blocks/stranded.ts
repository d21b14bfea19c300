import { overlaps } from '@sports-complex/contract';
import type { Write } from '../../core/write';
import type { Stranding } from '../reshape';

/** The upcoming bookings that these series of blocks lie over. */
export function strandedBy(tx: Write, why: string, seriesIds: string[]): Stranding {
  return {
    why,
    async among(upcoming) {
      const blocks = await tx.db
        .selectFrom('blocks')
        .select(['resource_id', 'starts_at', 'ends_at'])
        .where('series_id', 'in', seriesIds)
        .execute();
      const blocksOn = new Map<string, typeof blocks>(blocks.map(({ resource_id }) => [resource_id, []]));
      for (const block of blocks) blocksOn.get(block.resource_id)?.push(block);
      return upcoming.filter((booking) =>
        blocksOn.get(booking.resource_id)?.some((block) => overlaps(block, booking)),
      );
    },
  };
}
