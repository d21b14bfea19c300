import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Badge, IconButton, ListRow, Sheet } from '@/components/ui';
import { useSeasons } from '../hooks';
import { formatSeasonDates } from '../wording';

/** Picks undefined for the active season, so that the view follows when staff open the next. */
export function SeasonPicker({
  onPick,
}: {
  onPick: (seasonId: string | undefined) => void;
}): ReactElement | null {
  const { data: seasons = [] } = useSeasons();
  const [open, setOpen] = useState(false);
  if (seasons.length < 2) return null;
  return (
    <>
      <IconButton icon="time-outline" label="Choose a season" onPress={() => setOpen(true)} />
      <Sheet open={open} title="Seasons" onClose={() => setOpen(false)}>
        <View className="gap-2">
          {seasons.map((season) => (
            <ListRow
              key={season.id}
              title={season.name}
              subtitle={formatSeasonDates(season)}
              trailing={season.active ? <Badge label="Active" tone="success" /> : undefined}
              onPress={() => {
                onPick(season.active ? undefined : season.id);
                setOpen(false);
              }}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
