import type { BlockSeries, NewBlock } from '@sports-complex/contract';
import { type UseMutationResult, useQuery } from '@tanstack/react-query';
import { type PagedQuery, usePagedQuery, useWrite } from '@/api';
import { type StrandingPrompt, useStrandingPrompt } from '@/stranding';
import { type Lifting, addingBlock, fetchSeries, liftBlock } from './api';

export function useBlocks(): PagedQuery<BlockSeries> {
  return usePagedQuery(['desk', 'blocks'], (cursor) => fetchSeries({ cursor }));
}

/** What is left of a series, once that is known. */
export function useSeries(series_id: string): BlockSeries | undefined {
  return useQuery({
    queryKey: ['desk', 'series', series_id],
    queryFn: () => fetchSeries({ series_id }),
    gcTime: 0,
  }).data?.items[0];
}

/** `add` gives null if staff keep the bookings in the way. */
export function useAddBlock(): Pick<StrandingPrompt, 'prompt'> & {
  add(block: NewBlock): Promise<NewBlock | null>;
} {
  const { guard, prompt } = useStrandingPrompt();
  const { mutateAsync } = useWrite((block: NewBlock) => guard(addingBlock(block)), {
    outdates: ['desk', 'bookings'],
    silent: true,
  });
  return { add: mutateAsync, prompt };
}

export function useLiftBlock(onSuccess: () => void): UseMutationResult<unknown, Error, Lifting> {
  return useWrite(liftBlock, { outdates: ['desk'], success: 'Block lifted', onSuccess });
}
