import type { EventDetail } from '@sports-complex/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { invalidate, useNow } from '@/api';
import { Button, LoadMore, QueryState, Screen, Section, Text, confirm } from '@/components/ui';
import { useEvent, useRegistrants, useRemoveEvent } from '../hooks';
import { isOver } from '../wording';
import { AddRegistrant } from './AddRegistrant';
import { EventSummary } from './EventSummary';
import { RegistrantCard } from './RegistrantCard';

const CANCELLING = {
  label: 'Cancel event',
  message:
    'Everyone in it gets a notice, paid fees go back as credit, and any courts blocked for it are freed.',
};
const REMOVING = {
  label: 'Remove event',
  message: 'It leaves the list, along with its photos. No fees are refunded.',
};

function EventTools({ event }: { event: EventDetail }): ReactElement {
  const over = isOver(event, useNow());
  const registrants = useRegistrants(event.id);
  const remove = useRemoveEvent();
  const { label, message } = over ? REMOVING : CANCELLING;

  async function askToRemove(): Promise<void> {
    if (
      await confirm({
        title: `${label}?`,
        message,
        confirmLabel: `Yes, ${label.toLowerCase()}`,
        cancelLabel: 'Keep it',
        destructive: true,
      })
    )
      remove.mutate(event.id);
  }

  return (
    <>
      <EventSummary event={event} />
      <View className="flex-row flex-wrap gap-3">
        <Button
          label="Edit event"
          icon="create-outline"
          variant="secondary"
          size="small"
          className="grow"
          writes
          onPress={() => router.push(`/admin/events/${event.id}/edit`)}
        />
        {!over && (
          <Button
            label="Block its courts"
            icon="ban-outline"
            variant="secondary"
            size="small"
            className="grow"
            writes
            onPress={() => router.push(`/admin/blocks?event_id=${event.id}`)}
          />
        )}
      </View>
      <Section title="Registrants">
        {!over && <AddRegistrant event={event} />}
        <QueryState query={registrants}>
          {(items) =>
            items.length === 0 ? (
              <Text tone="muted">Nobody has registered.</Text>
            ) : (
              items.map((registration) => (
                <RegistrantCard key={registration.id} event={event} registration={registration} />
              ))
            )
          }
        </QueryState>
        <LoadMore query={registrants} />
      </Section>
      <Button label={label} variant="danger" writes loading={remove.isPending} onPress={askToRemove} />
    </>
  );
}

export function ManageEventScreen({ id }: { id: string }): ReactElement {
  const query = useEvent(id);
  return (
    <Screen title="Manage event" backTo="/admin/events" onRefresh={() => invalidate('events')}>
      <QueryState query={query}>{(event) => <EventTools event={event} />}</QueryState>
    </Screen>
  );
}
