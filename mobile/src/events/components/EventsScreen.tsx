import type { ReactElement } from 'react';
import { Screen } from '@/components/ui';
import { InboxButton, PushPermissionBanner } from '@/notifications';
import { openEvent } from '../navigation';
import { EventList } from './EventList';

export function EventsScreen(): ReactElement {
  return (
    <Screen tab title="Events" scroll={false} actions={<InboxButton />}>
      <EventList
        banner={<PushPermissionBanner />}
        emptyMessage="You'll get a notice when the next one is announced."
        onOpen={openEvent}
      />
    </Screen>
  );
}
