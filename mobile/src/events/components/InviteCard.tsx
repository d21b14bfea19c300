import type { ListedEvent, Registration } from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useWrite } from '@/api';
import { Avatar, Button, Card, Text, toast } from '@/components/ui';
import { registrationsApi } from '../api';
import { STATUS_HEADLINES } from '../wording';

function whatAcceptingMeans(event: ListedEvent, invite: Registration): string {
  if (event.format === 'single')
    return event.spots_left > 0
      ? 'Accepting registers you too.'
      : 'The event is full, so accepting puts you on the waitlist.';
  return invite.status === 'waitlisted'
    ? 'You would be a pair on the waitlist.'
    : 'Accept to play as a pair.';
}

export function InviteCard({ event, invite }: { event: ListedEvent; invite: Registration }): ReactElement {
  const accept = useWrite(registrationsApi.accept, {
    outdates: ['events'],
    onSuccess: ({ status }) => toast.success(STATUS_HEADLINES[status]),
  });
  const decline = useWrite(registrationsApi.decline, { outdates: ['events'], success: 'Invite declined' });
  return (
    <Card variant="highlight">
      <View className="flex-row items-center gap-3">
        <Avatar name={invite.user.name} url={invite.user.photo_url} />
        <View className="flex-1">
          <Text variant="heading">{invite.user.name} invited you</Text>
          <Text variant="small" tone="muted">
            {whatAcceptingMeans(event, invite)}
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
          loading={decline.isPending}
          onPress={() => decline.mutate(invite.id)}
        />
        <Button
          label="Accept"
          variant="gold"
          size="small"
          className="flex-1"
          writes
          loading={accept.isPending}
          onPress={() => accept.mutate(invite.id)}
        />
      </View>
    </Card>
  );
}
