import type { ListedEvent, Player } from '@sports-complex/contract';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useWrite } from '@/api';
import { Button, toast } from '@/components/ui';
import { useMe } from '@/session';
import { registrationsApi } from '../api';
import { STATUS_HEADLINES } from '../wording';
import { PickedPlayer } from './PickedPlayer';

export function RegisterBar({ event }: { event: ListedEvent }): ReactElement {
  const me = useMe();
  const [partner, setPartner] = useState<Player | null>(null);
  const register = useWrite(() => registrationsApi.create(event.id, partner?.id), {
    outdates: ['events'],
    onSuccess: ({ status }) => toast.success(STATUS_HEADLINES[status]),
  });
  return (
    <View className="gap-3">
      <PickedPlayer
        label={event.format === 'pair' ? 'Pick a partner' : 'Invite a partner'}
        player={partner}
        excludeIds={[me.id]}
        onChange={setPartner}
      />
      <Button
        label={event.spots_left > 0 ? 'Register' : 'Join the waitlist'}
        // With an invite on the page, accepting it is the main action.
        variant={event.invites.length > 0 ? 'outline' : 'gold'}
        writes
        loading={register.isPending}
        onPress={() => register.mutate()}
      />
    </View>
  );
}
