import { type BlockSeries, type NewBlock, type Page, blockRoutes } from '@sports-complex/contract';
import { call } from '@/api';
import type { Change } from '@/stranding';

/** `id` is that of one block or of a series. */
export type Lifting = { id: string; date?: string };

export function fetchSeries(query: { cursor?: string; series_id?: string }): Promise<Page<BlockSeries>> {
  return call(blockRoutes.list, { query });
}

export function addingBlock(body: NewBlock): Change<NewBlock> {
  return (query) => call(blockRoutes.create, { query, body });
}

export function liftBlock({ id, date }: Lifting): Promise<unknown> {
  return call(blockRoutes.lift, { params: { id }, query: { date } });
}
