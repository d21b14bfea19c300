import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { QueryState, Section, Skeleton } from '@/components/ui';
import { useEvents } from '../hooks';
import { openEvent } from '../navigation';
import { EventRow } from './EventRow';

const SHOWN = 3;

export function LatestEvents(): ReactElement {
  const events = useEvents('upcoming');
  const hasMore = (events.data?.length ?? 0) > SHOWN;
  return (
    <Section
      title="Latest events"
      action={hasMore ? { label: 'See all', onPress: () => router.navigate('/events') } : undefined}
    >
      <QueryState
        query={events}
        skeleton={<Skeleton className="h-24" />}
        empty={{
          icon: 'calendar-outline',
          title: 'No events scheduled',
          message: 'Tournaments, clinics and socials will show here.',
        }}
      >
        {(items) =>
          items.slice(0, SHOWN).map((event) => <EventRow key={event.id} event={event} onOpen={openEvent} />)
        }
      </QueryState>
    </Section>
  );
}
