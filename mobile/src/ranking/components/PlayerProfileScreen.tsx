import type { PlayerProfile, Sport } from '@sports-complex/contract';
import { router } from 'expo-router';
import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { invalidate } from '@/api';
import { Avatar, Button, EmptyState, QueryState, Screen, Text } from '@/components/ui';
import { useMayTakePart } from '@/players';
import { useMe } from '@/session';
import { useProfile, useSetFriend } from '../hooks';
import { SeasonRecord } from './SeasonRecord';

function Actions({ player, sport }: { player: PlayerProfile; sport?: Sport }): ReactElement {
  const setFriend = useSetFriend();
  const mayTakePart = useMayTakePart();
  return (
    <View className="flex-row flex-wrap gap-2">
      {mayTakePart && player.can_play && (
        <Button
          label="Challenge"
          variant="gold"
          size="small"
          icon="flash"
          writes
          className="grow"
          onPress={() =>
            router.push({ pathname: '/challenges/new', params: { to: player.id, ...(sport && { sport }) } })
          }
        />
      )}
      <Button
        label={player.is_friend ? 'Remove friend' : 'Add friend'}
        variant="secondary"
        size="small"
        icon={player.is_friend ? 'person-remove-outline' : 'person-add-outline'}
        writes
        className="grow"
        loading={setFriend.isPending}
        onPress={() => setFriend.mutate({ id: player.id, isFriend: !player.is_friend })}
      />
    </View>
  );
}

/** `children` go under the player's record. */
type Props = { id: string; sport?: Sport; seasonId?: string; children: ReactNode };

export function PlayerProfileScreen({ id, sport: linkedSport, seasonId, children }: Props): ReactElement {
  const isMe = useMe().id === id;
  const profile = useProfile(id, seasonId);
  const [sport, setSport] = useState(linkedSport);
  return (
    <Screen dark title="Player" backTo="/ranking" onRefresh={() => invalidate('ranking', 'matches')}>
      <QueryState query={profile}>
        {(player) => {
          const shown = player.standings.find((standing) => standing.sport === sport) ?? player.standings[0];
          const pastSeason = player.season?.active === false && player.season.name;
          const when = pastSeason ? `in ${pastSeason}` : 'this season';
          const advice = isMe
            ? 'Play a match to join the ranking'
            : 'Their points show here after a confirmed match.';
          return (
            <>
              <View className="items-center gap-3">
                <Avatar name={player.name} url={player.photo_url} size={88} />
                <Text variant="display" role="heading" className="max-w-full text-center">
                  {player.name}
                </Text>
              </View>
              {!isMe && <Actions player={player} sport={shown?.sport} />}
              {shown ? (
                <SeasonRecord when={when} standings={player.standings} shown={shown} onPickSport={setSport} />
              ) : (
                <EmptyState
                  icon="trophy-outline"
                  title={`Not ranked ${when}`}
                  message={pastSeason ? undefined : advice}
                />
              )}
              {children}
            </>
          );
        }}
      </QueryState>
    </Screen>
  );
}
