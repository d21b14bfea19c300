import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton, LoadMore, QueryState, Screen } from '@/components/ui';
import { PlayerRow, useFriends } from '@/players';
import { useSetFriend } from '../hooks';

export function FriendsScreen(): ReactElement {
  const friends = useFriends();
  const setFriend = useSetFriend();
  const findPlayer = (): void => router.push('/players');
  return (
    <Screen
      title="Friends"
      backTo="/ranking"
      onRefresh={friends.refetch}
      actions={<IconButton icon="person-add-outline" label="Add a friend" onPress={findPlayer} />}
    >
      <QueryState
        query={friends}
        empty={{
          icon: 'people-outline',
          title: 'No friends yet',
          message: 'Add the people you play with to see where they stand.',
          action: { label: 'Find a player', onPress: findPlayer },
        }}
      >
        {(players) => (
          <View className="gap-2">
            {players.map((player) => (
              <View key={player.id} className="flex-row items-center gap-2">
                <View className="flex-1">
                  <PlayerRow player={player} onPress={() => router.push(`/players/${player.id}`)} />
                </View>
                <IconButton
                  icon="person-remove-outline"
                  label={`Remove ${player.name} from friends`}
                  writes
                  disabled={setFriend.isPending}
                  onPress={() => setFriend.mutate({ id: player.id, isFriend: false })}
                />
              </View>
            ))}
            <LoadMore query={friends} />
          </View>
        )}
      </QueryState>
    </Screen>
  );
}
