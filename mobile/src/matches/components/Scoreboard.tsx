import { type Match, SPORT_NAMES, type Side, formatInstant, otherSide } from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useCalendar } from '@/complex';
import { Avatar, Icon, Text } from '@/components/ui';
import { playersOf, summaryOf } from '../sides';

/** With more sets than this, the names need the photos' room. */
const MOST_SETS_WITH_PHOTOS = 3;

function SideLine({ match, side }: { match: Match; side: Side }): ReactElement {
  return (
    <View className="flex-row items-center gap-1">
      <View className="flex-1 gap-2">
        {playersOf(match, side).map(({ id, name, photo_url }) => (
          <View key={id} className="flex-row items-center gap-2">
            {match.sets.length <= MOST_SETS_WITH_PHOTOS && <Avatar name={name} url={photo_url} size={32} />}
            <Text weight={side === match.winner ? 'bold' : 'regular'} numberOfLines={2} className="flex-1">
              {name}
            </Text>
          </View>
        ))}
      </View>
      {side === match.winner && <Icon name="trophy" size={14} tone="primary" />}
      {match.sets.map((set, index) => (
        <Text
          key={index}
          variant="title"
          tabular
          // Any larger, and the two lines of a set fall out of column.
          maxFontSizeMultiplier={1}
          tone={set[side] > set[otherSide(side)] ? 'primary' : 'muted'}
          className="min-w-6 text-center"
        >
          {set[side]}
        </Text>
      ))}
    </View>
  );
}

export function Scoreboard({ match }: { match: Match }): ReactElement {
  const calendar = useCalendar();
  return (
    <>
      <Text variant="small" tone="muted">
        {SPORT_NAMES[match.sport]}
        {match.challenge_id && ' challenge'} · {formatInstant(calendar, match.played_at)}
      </Text>
      <View accessible role="group" aria-label={summaryOf(match)} className="gap-3">
        <SideLine match={match} side="a" />
        <View className="h-px bg-muted/25" />
        <SideLine match={match} side="b" />
      </View>
      {match.dispute_reason !== '' && <Text variant="small">Disputed: “{match.dispute_reason}”</Text>}
    </>
  );
}
