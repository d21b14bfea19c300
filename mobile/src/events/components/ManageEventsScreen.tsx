import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button, Screen } from '@/components/ui';
import { manageEvent } from '../navigation';
import { EventList } from './EventList';

export function ManageEventsScreen(): ReactElement {
  return (
    <Screen
      title="Manage events"
      backTo="/admin"
      scroll={false}
      footer={<Button label="New event" icon="add" writes onPress={() => router.push('/admin/events/new')} />}
    >
      <EventList
        emptyMessage="Add a tournament, a clinic or a social, and members get a notice."
        onOpen={manageEvent}
      />
    </Screen>
  );
}
