import { type Season, formatDate } from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge, ListRow } from '@/components/ui';

/** "1 Jan 2027" */
const withYear = (date: string): string => `${formatDate(date).slice(4)} ${date.slice(0, 4)}`;

export function SeasonList({
  seasons,
  onPick,
}: {
  seasons: Season[];
  onPick(season: Season): void;
}): ReactElement {
  return (
    <View className="gap-2">
      {seasons.map((season) => (
        <ListRow
          key={season.id}
          title={season.name}
          subtitle={`${withYear(season.starts_on)} – ${withYear(season.ends_on)}`}
          onPress={() => onPick(season)}
        >
          {season.active && <Badge label="Active" tone="success" />}
        </ListRow>
      ))}
    </View>
  );
}
