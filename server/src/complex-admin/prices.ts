import type { PriceRow } from '@sports-complex/contract';
import { catalogChanged, catalogIn } from '../complex';
import { missing } from '../core/errors';
import type { Write } from '../core/write';

/** Bookings keep the price at which they were made. */
export async function setPrices(tx: Write, rows: PriceRow[]): Promise<PriceRow[]> {
  const { resources } = await catalogIn(tx);
  if (rows.some(({ court_ids }) => court_ids.some((id) => resources.get(id)?.type !== 'court')))
    throw missing('court');
  await tx.db
    .updateTable('complex')
    .set({ prices: JSON.stringify(rows) })
    .execute();
  catalogChanged(tx);
  return rows;
}
