import { type DeletionRequest, deletionRoutes } from '@sports-complex/contract';
import type { UseMutationResult } from '@tanstack/react-query';
import { call, useWrite } from '@/api';

export function useRequestDeletion(): UseMutationResult<DeletionRequest, Error, void> {
  return useWrite(() => call(deletionRoutes.request), { outdates: ['me', 'ranking', 'challenges'] });
}
