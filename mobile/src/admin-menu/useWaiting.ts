import { useDeletionCount } from '@/deletion';
import { useWaitingMessageCount } from '@/desk-messages';
import { useDisputeCount } from '@/matches';
import { useUpkeepCount } from '@/upkeep';

/** How many things wait for staff on each page. */
export function useWaiting(): Partial<Record<string, number>> {
  return {
    '/admin/messages': useWaitingMessageCount(),
    '/admin/deletions': useDeletionCount(),
    '/admin/disputes': useDisputeCount(),
    '/admin/upkeep': useUpkeepCount(),
  };
}
