import type { ListedEvent, Registration } from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useMoney } from '@/complex';
import { Avatar, Button, Card, Text } from '@/components/ui';
import { useAcceptInvite, useDeclineInvite } from '../hooks';

function whatAcceptingMeans(event: ListedEvent, invite: Registration, fee: string): string {
  if (event.format === 'single')
    return event.spots_left > 0
      ? `Accepting registers you too${event.fee_cents > 0 ? `, for ${fee}` : ''}.`
      : 'The event is full, so accepting puts you on the waitlist.';
  return invite.status === 'waitlisted'
    ? 'You would be a pair on the waitlist.'
    : 'Accept to play as a pair.';
}

export function InviteCard({ event, invite }: { event: ListedEvent; invite: Registration }): ReactElement {
  const accept = useAcceptInvite(event);
  const decline = useDeclineInvite();
  const money = useMoney();
  return (
    <Card variant="highlight">
      <View className="flex-row items-center gap-3">
        <Avatar name={invite.user.name} url={invite.user.photo_url} />
        <View className="flex-1">
          <Text variant="heading">{invite.user.name} invited you</Text>
          <Text variant="small" tone="muted">
            {whatAcceptingMeans(event, invite, money(event.fee_cents))}
          </Text>
        </View>
      </View>
      <View className="flex-row gap-3">
        <Button
          label="Decline"
          variant="outline"
          size="small"
          className="flex-1"
          writes
          disabled={accept.isPending}
          loading={decline.isPending}
          onPress={() => decline.mutate(invite.id)}
        />
        <Button
          label="Accept"
          variant="gold"
          size="small"
          className="flex-1"
          writes
          disabled={decline.isPending}
          loading={accept.isPending}
          onPress={() => accept.mutate(invite.id)}
        />
      </View>
    </Card>
  );
}
