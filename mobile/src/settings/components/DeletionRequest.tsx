import { DELETION_DAYS } from '@sports-complex/contract';
import type { ReactNode } from 'react';
import { Button, Notice, confirm } from '@/components/ui';
import { useMe } from '@/session';
import { useRequestDeletion } from '../hooks';

export function DeletionRequest(): ReactNode {
  const { deletion_requested } = useMe();
  const request = useRequestDeletion();

  async function ask(): Promise<void> {
    const confirmed = await confirm({
      title: 'Delete your data?',
      message: `You leave the ranking at once, and can no longer challenge, join or post. Within ${DELETION_DAYS} days, staff pay out any credit, cancel your bookings and delete your account. This can't be undone.`,
      confirmLabel: 'Request deletion',
      cancelLabel: 'Keep my account',
      destructive: true,
    });
    if (confirmed) request.mutate();
  }

  if (deletion_requested) {
    return (
      <Notice
        tone="warning"
        title="Deletion requested"
        message={`You are out of the ranking and search, and results show you as a deleted player. Staff will delete your data within ${DELETION_DAYS} days of your request.`}
      />
    );
  }
  return (
    <Button
      writes
      label="Request data deletion"
      variant="danger"
      size="small"
      loading={request.isPending}
      onPress={ask}
    />
  );
}
