import type { ListedEvent, Registration } from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useWrite } from '@/api';
import { useMoney } from '@/complex';
import { Avatar, Badge, Button, Card, IconButton, Text, confirm } from '@/components/ui';
import { registrationsApi } from '../api';
import { STATUS_BADGES } from '../wording';

type Props = { event: ListedEvent; registration: Registration };

function namesOf({ event, registration: { user, partner, partner_accepted } }: Props): string {
  if (event.format === 'single') return user.name;
  if (!partner) return `${user.name}, with no partner yet`;
  return `${user.name} and ${partner.name}${partner_accepted ? '' : ' (not accepted yet)'}`;
}

export function RegistrantCard(props: Props): ReactElement {
  const { id, user, status, payment_status, fee_cents } = props.registration;
  const fee = useMoney()(fee_cents);
  const markPaid = useWrite(registrationsApi.markPaid, { outdates: ['events'], success: 'Marked as paid' });
  const remove = useWrite(registrationsApi.remove, { outdates: ['events'], success: 'Registration removed' });

  async function askToMarkPaid(): Promise<void> {
    if (await confirm({ title: `Has ${user.name} paid ${fee}?`, confirmLabel: 'Yes, paid' }))
      markPaid.mutate(id);
  }

  async function askToRemove(): Promise<void> {
    const sure = await confirm({
      title: `Remove ${user.name}?`,
      message:
        payment_status === 'paid' ? `They get a notice, and ${fee} back as credit.` : 'They get a notice.',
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
            {payment_status === 'paid' && <Badge label={`Paid ${fee}`} tone="primary" />}
            {payment_status === 'pending' && <Badge label={`Owes ${fee}`} tone="gold" />}
          </View>
        </View>
        <IconButton icon="trash-outline" label={`Remove ${user.name}`} writes onPress={askToRemove} />
      </View>
      {payment_status === 'pending' && (
        <Button
          label="Mark as paid"
          accessibilityLabel={`Mark as paid: ${user.name}`}
          variant="secondary"
          size="small"
          writes
          loading={markPaid.isPending}
          onPress={askToMarkPaid}
        />
      )}
    </Card>
  );
}
