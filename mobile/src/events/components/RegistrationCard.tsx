import {
  type Calendar,
  type ListedEvent,
  type Registration,
  areInvitesOpen,
  formatInstant,
  isRegistrationOpen,
} from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useNow, useWrite } from '@/api';
import { useCalendar } from '@/complex';
import { Badge, Button, Card, Text, confirm } from '@/components/ui';
import { PlayerPicker } from '@/ranking';
import { useMe } from '@/session';
import { registrationsApi } from '../api';
import { STATUS_BADGES, STATUS_HEADLINES, isOver } from '../wording';
import { FeeStatus } from './FeeStatus';

type Props = { event: ListedEvent; registration: Registration };

function describePartner({ event, registration }: Props, myId: string): string | null {
  const { user, partner, partner_accepted } = registration;
  if (!partner) return event.format === 'pair' ? 'You need a partner.' : null;
  if (!partner_accepted) return `Waiting for ${partner.name} to accept.`;
  if (event.format === 'single') return `${partner.name} accepted your invite.`;
  return `You play with ${user.id === myId ? partner.name : user.name}.`;
}

function describePlace(
  { hold_expires_at, waitlist_position }: Registration,
  calendar: Calendar,
): string | null {
  if (hold_expires_at) return `The place is held until ${formatInstant(calendar, hold_expires_at)}.`;
  return waitlist_position
    ? `Number ${waitlist_position} in line. You'll get a notice if a place opens up.`
    : null;
}

function describeCancelling({ event, registration }: Props, now: number): string {
  const who =
    event.format === 'pair' && registration.partner_accepted ? 'You and your partner give' : 'You give';
  const place = `${who} up your place${registration.status === 'waitlisted' ? ' in line' : ''}.`;
  if (registration.payment_status !== 'paid') return place;
  const fee = isRegistrationOpen(event, now)
    ? 'The fee is refunded as credit.'
    : "Registration has closed, so the fee isn't refunded.";
  return `${place} ${fee}`;
}

export function RegistrationCard(props: Props): ReactElement {
  const { event, registration } = props;
  const me = useMe();
  const calendar = useCalendar();
  const now = useNow();
  const invite = useWrite((partnerId: string) => registrationsApi.invite(registration.id, partnerId), {
    outdates: ['events'],
    success: 'Invite sent',
  });
  const cancel = useWrite(registrationsApi.cancel, {
    outdates: ['events', 'me'],
    success: STATUS_HEADLINES.cancelled,
  });
  const details = [
    describePartner(props, me.id),
    !isOver(event, now) && describePlace(registration, calendar),
  ].filter(Boolean);

  async function askToCancel(): Promise<void> {
    const sure = await confirm({
      title: 'Cancel your registration?',
      message: describeCancelling(props, now),
      confirmLabel: 'Yes, cancel it',
      cancelLabel: 'Keep it',
      destructive: true,
    });
    if (sure) cancel.mutate(registration.id);
  }

  return (
    <Card variant="highlight">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="heading">
          {isOver(event, now) ? 'Your registration' : STATUS_HEADLINES[registration.status]}
        </Text>
        <Badge {...STATUS_BADGES[registration.status]} />
      </View>
      {details.length > 0 && <Text>{details.join(' ')}</Text>}
      <FeeStatus registration={registration} />
      {areInvitesOpen(event, now) && !registration.partner_accepted && (
        <PlayerPicker
          label={registration.partner ? 'Invite someone else' : 'Invite a partner'}
          excludeIds={[me.id]}
          onPick={(partner) => invite.mutate(partner.id)}
        />
      )}
      {!isOver(event, now) && (
        <Button
          label="Cancel registration"
          variant="ghost"
          size="small"
          writes
          loading={cancel.isPending}
          onPress={askToCancel}
        />
      )}
    </Card>
  );
}
