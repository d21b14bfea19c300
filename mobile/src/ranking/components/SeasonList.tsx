import { type Season, formatDateWithYear } from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge, ListRow } from '@/components/ui';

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
          subtitle={`${formatDateWithYear(season.starts_on)} – ${formatDateWithYear(season.ends_on)}`}
          onPress={() => onPick(season)}
        >
          {season.active && <Badge label="Active" tone="success" />}
        </ListRow>
      ))}
    </View>
  );
}
