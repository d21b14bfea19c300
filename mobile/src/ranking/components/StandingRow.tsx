import { type RankingRow, type Sport, countOf } from '@sports-complex/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Avatar, Text } from '@/components/ui';

const PODIUM = 3;

type Props = { row: RankingRow; sport: Sport; isMe: boolean; title?: string; className: string };

export function StandingRow({ row, sport, isMe, title = row.name, className }: Props): ReactElement {
  const record = `${row.wins} won · ${row.losses} lost`;
  return (
    <Pressable
      role="button"
      accessibilityHint={`Position ${row.position}, ${countOf(row.points, 'point')}`}
      onPress={() => router.push({ pathname: '/players/[id]', params: { id: row.user_id, sport } })}
      className={`flex-row items-center gap-3 px-4 py-3 active:opacity-70 ${isMe ? 'bg-gold/15' : 'bg-white/5'} ${className}`}
    >
      <Text
        weight="bold"
        tabular
        tone={isMe || row.position <= PODIUM ? 'gold' : 'muted'}
        className="min-w-6 text-center"
      >
        {row.position}
      </Text>
      <Avatar name={row.name} url={row.photo_url} size={38} />
      <View className="flex-1">
        <Text weight="semibold" tone={isMe ? 'gold' : 'default'} numberOfLines={1}>
          {title}
        </Text>
        <Text variant="caption" tone="muted" tabular>
          {isMe && title === row.name ? `You · ${record}` : record}
        </Text>
      </View>
      <Text variant="title" tone="gold" tabular>
        {row.points}
      </Text>
    </Pressable>
  );
}
