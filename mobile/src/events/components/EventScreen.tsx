import { isRegistrationOpen } from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { invalidate, isApiError, useNow } from '@/api';
import { Card, IconButton, Notice, QueryState, Screen, Section, Text } from '@/components/ui';
import { useWhyNotTakingPart } from '@/players';
import { useIsStaff } from '@/session';
import { useEvent } from '../hooks';
import { manageEvent } from '../navigation';
import { EventAlbum } from './EventAlbum';
import { EventSummary } from './EventSummary';
import { InviteCard } from './InviteCard';
import { RegisterBar } from './RegisterBar';
import { RegisteredList } from './RegisteredList';
import { RegistrationCard } from './RegistrationCard';

function Passage({ title, text }: { title: string; text: string }): ReactElement | null {
  if (!text) return null;
  return (
    <Section title={title}>
      <Card>
        <Text selectable>{text}</Text>
      </Card>
    </Section>
  );
}

type Props = { id: string; partnerId?: string; asksToPay?: boolean };

export function EventScreen({ id, partnerId, asksToPay }: Props): ReactElement {
  const query = useEvent(id);
  const isStaff = useIsStaff();
  const now = useNow();
  const obstacle = useWhyNotTakingPart();
  const shown = isApiError(query.error, 'not_found') ? undefined : query.data;
  const canRegister = shown && !shown.my_registration && isRegistrationOpen(shown, now);
  return (
    <Screen
      dark
      title="Event"
      backTo="/events"
      onRefresh={() => invalidate('events')}
      actions={
        isStaff &&
        shown && <IconButton icon="create-outline" label="Manage event" onPress={() => manageEvent(id)} />
      }
      footer={
        canRegister &&
        (obstacle ? <Notice message={obstacle} /> : <RegisterBar event={shown} partnerId={partnerId} />)
      }
    >
      <QueryState query={query}>
        {(event) => (
          <>
            <EventSummary event={event} />
            {!obstacle &&
              event.invites.map((invite) => <InviteCard key={invite.id} event={event} invite={invite} />)}
            {event.my_registration && (
              <RegistrationCard event={event} registration={event.my_registration} asksToPay={asksToPay} />
            )}
            <Passage title="About" text={event.description} />
            <Passage title="Rules" text={event.rules} />
            <RegisteredList people={event.registered} />
            <EventAlbum event={event} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
