import { type RankingRow, countOf } from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar, Pressable, Text } from '@/components/ui';
import { type Table, openProfile } from '../open-profile';

const PODIUM = 3;

type Props = { row: RankingRow; table: Table; isMe: boolean; title?: string; className: string };

export function StandingRow({ row, table, isMe, title = row.name, className }: Props): ReactElement {
  const record = `${row.wins} won · ${row.losses} lost`;
  return (
    <Pressable
      role="button"
      accessibilityHint={`Position ${row.position}, ${countOf(row.points, 'point')}`}
      onPress={() => openProfile(row.user_id, table)}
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
