import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui';
import { openTab } from '@/lib/open-tab';
import { useMe } from '@/session';
import { SuspendedNotice } from './SuspendedNotice';

export function NoBookings(): ReactElement {
  if (useMe().suspended) return <SuspendedNotice />;
  return (
    <EmptyState
      icon="tennisball-outline"
      title="No bookings yet – find a court"
      action={{ label: 'See free courts', onPress: () => openTab('/courts') }}
    />
  );
}
