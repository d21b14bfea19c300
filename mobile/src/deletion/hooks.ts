import { type DeletionRequest, deletionRoutes } from '@sports-complex/contract';
import type { UseMutationResult } from '@tanstack/react-query';
import { type PagedQuery, call, usePagedQuery, useWrite } from '@/api';

export function useDeletionQueue(): PagedQuery<DeletionRequest> {
  return usePagedQuery(['members', 'deletions'], (cursor) =>
    call(deletionRoutes.queue, { query: { cursor } }),
  );
}

export function useCompleteDeletion(id: string): UseMutationResult<DeletionRequest, Error, void> {
  return useWrite(() => call(deletionRoutes.complete, { params: { id } }), {
    outdates: ['members', 'money'],
    success: 'Their data is deleted',
  });
}

export function useDeletionCount(): number {
  return useDeletionQueue().data?.length ?? 0;
}
