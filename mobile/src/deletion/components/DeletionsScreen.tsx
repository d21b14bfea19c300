import { DELETION_DAYS } from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { LoadMore, QueryState, Screen } from '@/components/ui';
import { useDeletionQueue } from '../hooks';
import { RequestCard } from './RequestCard';

export function DeletionsScreen(): ReactElement {
  const queue = useDeletionQueue();
  return (
    <Screen title="Deletion requests" backTo="/admin" onRefresh={queue.refetch}>
      <QueryState
        query={queue}
        empty={{
          icon: 'checkmark-done-outline',
          title: 'No requests waiting',
          message: `When a member asks for their data to be deleted, you have ${DELETION_DAYS} days to do it here.`,
        }}
      >
        {(requests) => requests.map((request) => <RequestCard key={request.id} request={request} />)}
      </QueryState>
      <LoadMore query={queue} />
    </Screen>
  );
}
