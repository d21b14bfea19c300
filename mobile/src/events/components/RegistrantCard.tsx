import { type ListedEvent, type Registration, formatInstant } from '@sports-complex/contract';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useNow } from '@/api';
import { useCalendar, useMoney } from '@/complex';
import { Avatar, Badge, Card, Chip, ChipRow, IconButton, Text, confirm } from '@/components/ui';
import { TakeSheet } from '@/money';
import { PlayerPicker } from '@/players';
import { useAddRegistrant, useRemoveRegistrant } from '../hooks';
import { STATUS_BADGES, isOver } from '../wording';

type Props = { event: ListedEvent; registration: Registration };

function namesOf({ event, registration: { user, partner, partner_accepted } }: Props): string {
  if (event.format === 'single') return user.name;
  if (!partner) return `${user.name}, with no partner yet`;
  return `${user.name} and ${partner.name}${partner_accepted ? '' : ' (not accepted yet)'}`;
}

function RegistrantActions({ event, registration }: Props): ReactElement | null {
  const { id, user, status, partner_accepted, paid_cents, due_cents } = registration;
  const add = useAddRegistrant(event.id);
  const [isTaking, setIsTaking] = useState(false);
  const isOn = !isOver(event, useNow());
  const hasMoney = paid_cents + due_cents > 0;
  const canBeSeated = isOn && status === 'waitlisted' && event.spots_left > 0;
  const lacksPartner = isOn && event.format === 'pair' && !partner_accepted;
  const moneyLabel = due_cents > 0 ? 'Take payment' : 'Payments';
  if (!hasMoney && !canBeSeated && !lacksPartner) return null;
  return (
    <ChipRow wrap>
      {hasMoney && (
        <Chip
          label={moneyLabel}
          accessibilityLabel={`${moneyLabel}: ${user.name}`}
          variant="tint"
          onPress={() => setIsTaking(true)}
        />
      )}
      {canBeSeated && !lacksPartner && (
        <Chip
          label="Give a place"
          accessibilityLabel={`Give a place: ${user.name}`}
          variant="tint"
          writes
          disabled={add.isPending}
          onPress={() => add.mutate({ user_id: user.id })}
        />
      )}
      {lacksPartner && (
        <PlayerPicker
          label={`${user.name}'s partner`}
          excludeIds={[user.id]}
          onPick={(partner) => add.mutate({ user_id: user.id, partner_id: partner.id })}
          opener={(open) => (
            <Chip
              label="Set the partner"
              accessibilityLabel={`Set the partner: ${user.name}`}
              variant="tint"
              writes
              onPress={open}
            />
          )}
        />
      )}
      {isTaking && (
        <TakeSheet
          bill={{ registration_id: id }}
          name={user.name}
          description={event.title}
          onClose={() => setIsTaking(false)}
        />
      )}
    </ChipRow>
  );
}

export function RegistrantCard(props: Props): ReactElement {
  const { id, user, status, paid_cents, due_cents, hold_expires_at } = props.registration;
  const calendar = useCalendar();
  const money = useMoney();
  const remove = useRemoveRegistrant();

  async function askToRemove(): Promise<void> {
    const refund = paid_cents > 0 ? ` ${money(paid_cents)} goes back as credit to whoever paid it.` : '';
    const sure = await confirm({
      title: `Remove ${user.name}?`,
      message: `They get a notice.${refund}`,
      confirmLabel: 'Remove',
      destructive: true,
    });
    if (sure) remove.mutate(id);
  }

  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <Avatar name={user.name} url={user.photo_url} />
        <View className="flex-1 gap-1">
          <Text weight="semibold">{namesOf(props)}</Text>
          <View className="flex-row flex-wrap gap-2">
            <Badge {...STATUS_BADGES[status]} />
            {paid_cents > 0 && <Badge label={`Paid ${money(paid_cents)}`} tone="primary" />}
            {due_cents > 0 && <Badge label={`Owes ${money(due_cents)}`} tone="gold" />}
          </View>
          {hold_expires_at ? (
            <Text variant="caption" tone="muted">
              Without a partner, the place goes on {formatInstant(calendar, hold_expires_at)}.
            </Text>
          ) : null}
        </View>
        <IconButton
          icon="trash-outline"
          label={`Remove ${user.name}`}
          writes
          disabled={remove.isPending}
          onPress={askToRemove}
        />
      </View>
      <RegistrantActions {...props} />
    </Card>
  );
}
