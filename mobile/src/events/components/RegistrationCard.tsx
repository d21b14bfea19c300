import {
  type Calendar,
  type ListedEvent,
  type Registration,
  areInvitesOpen,
  formatInstant,
  isRefundable,
} from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { now as exactNow, useNow } from '@/api';
import { useCalendar, useMoney } from '@/complex';
import { Badge, Button, Card, Text, confirm } from '@/components/ui';
import { PlayerPicker, useMayTakePart } from '@/players';
import { useMe } from '@/session';
import { useCancelRegistration, useInvitePartner } from '../hooks';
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

function describePlace({ event, registration }: Props, calendar: Calendar, now: number): string | null {
  const { hold_expires_at, waitlist_position } = registration;
  if (hold_expires_at) return `The place is held until ${formatInstant(calendar, hold_expires_at)}.`;
  if (!waitlist_position) return null;
  return Date.parse(event.starts_at) <= now
    ? 'It has started, so ask at the desk whether a place is free.'
    : `Number ${waitlist_position} in line. You'll get a notice if a place opens up.`;
}

/** What cancelling does, with what becomes of the reader's own money. */
function describeCancelling(
  { event, registration }: Props,
  { myId, refunds, money }: { myId: string; refunds: boolean; money(cents: number): string },
): string {
  const who =
    event.format === 'pair' && registration.partner_accepted ? 'You and your partner give' : 'You give';
  const place = `${who} up your place${registration.status === 'waitlisted' ? ' in line' : ''}.`;
  if (registration.paid_cents === 0) return place;
  if (!refunds) return `${place} It is too late for a refund of the ${money(registration.paid_cents)} paid.`;
  const mine = registration.payers.find(({ payer_id }) => payer_id === myId);
  return mine
    ? `${place} The ${money(mine.paid_cents)} that you paid returns to your credit.`
    : `${place} You paid nothing, so your credit stays as it is.`;
}

export function RegistrationCard(props: Props & { asksToPay?: boolean }): ReactElement {
  const { event, registration } = props;
  const me = useMe();
  const calendar = useCalendar();
  const money = useMoney();
  const now = useNow();
  const mayTakePart = useMayTakePart();
  const invite = useInvitePartner(registration.id);
  const cancel = useCancelRegistration(registration.id);
  const details = [
    describePartner(props, me.id),
    !isOver(event, now) && describePlace(props, calendar, now),
  ].filter(Boolean);

  async function askToCancel(): Promise<void> {
    const refunds = registration.paid_cents > 0 && isRefundable(event, registration, exactNow());
    const sure = await confirm({
      title: 'Cancel your registration?',
      message: describeCancelling(props, { myId: me.id, refunds, money }),
      confirmLabel: 'Yes, cancel it',
      cancelLabel: 'Keep it',
      destructive: true,
    });
    if (sure) cancel.mutate({ expects_refund: refunds });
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
      <FeeStatus {...props} />
      {areInvitesOpen(event, now) && !registration.partner_accepted && mayTakePart && (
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
