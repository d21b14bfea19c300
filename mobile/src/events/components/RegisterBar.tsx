import type { ListedEvent, Player } from '@sports-complex/contract';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Button, Text } from '@/components/ui';
import { useMe } from '@/session';
import { useRegister, useSuggestedPartner } from '../hooks';
import { PickedPlayer } from './PickedPlayer';

export function RegisterBar({ event, partnerId }: { event: ListedEvent; partnerId?: string }): ReactElement {
  const me = useMe();
  const suggested = useSuggestedPartner(partnerId === me.id ? undefined : partnerId);
  const [picked, setPicked] = useState<Player | null>();
  const partner = picked === undefined ? (suggested.data ?? null) : picked;
  const register = useRegister(event);
  const isPair = event.format === 'pair';
  // An invite to a pair already holds a place, so registering again makes sense only with someone else.
  const inviters = isPair ? event.invites.map(({ user }) => user) : [];
  const joinsInviter = inviters.some(({ id }) => id === partner?.id);
  const pickLabel = inviters.length > 0 ? 'Play with someone else' : 'Pick a partner';
  return (
    <View className="gap-3">
      <PickedPlayer
        label={isPair ? pickLabel : 'Invite a partner'}
        player={partner}
        excludeIds={[me.id]}
        onChange={setPicked}
      />
      {partner && inviters.length > 0 && !joinsInviter && (
        <Text variant="small" tone="muted">
          This ends the invite from {inviters.map(({ name }) => name).join(' and ')}.
        </Text>
      )}
      {(partner || inviters.length === 0) && (
        <Button
          label={event.spots_left > 0 || joinsInviter ? 'Register' : 'Join the waitlist'}
          // With an invite on the page, accepting it is the main action.
          variant={event.invites.length > 0 ? 'outline' : 'gold'}
          writes
          loading={register.isPending || suggested.isLoading}
          onPress={() => register.mutate(partner?.id)}
        />
      )}
    </View>
  );
}
