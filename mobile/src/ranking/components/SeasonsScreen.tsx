import type { Season } from '@sports-complex/contract';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Badge, Button, EmptyState, ListRow, QueryState, Screen, Sheet, Text } from '@/components/ui';
import { useSeasons } from '../hooks';
import { formatSeasonDates } from '../wording';
import { SeasonForm } from './SeasonForm';

export function SeasonsScreen(): ReactElement {
  const seasons = useSeasons();
  const [edited, setEdited] = useState<Season>();
  const [open, setOpen] = useState(false);
  function edit(season?: Season): void {
    setEdited(season);
    setOpen(true);
  }
  return (
    <Screen
      title="Seasons"
      backTo="/admin"
      onRefresh={seasons.refetch}
      footer={<Button label="Open the next season" writes onPress={() => edit()} />}
    >
      <Text tone="muted">A season stays active, even past its end date, until you open the next.</Text>
      <QueryState query={seasons}>
        {(items) =>
          items.length === 0 ? (
            <EmptyState
              icon="trophy-outline"
              title="No seasons yet"
              message="Open one to start the ranking."
            />
          ) : (
            <View className="gap-2">
              {items.map((season) => (
                <ListRow
                  key={season.id}
                  icon="trophy-outline"
                  title={season.name}
                  subtitle={formatSeasonDates(season)}
                  trailing={season.active ? <Badge label="Active" tone="success" /> : undefined}
                  onPress={() => edit(season)}
                />
              ))}
            </View>
          )
        }
      </QueryState>
      <Sheet open={open} title={edited ? 'Edit season' : 'Next season'} onClose={() => setOpen(false)}>
        <SeasonForm key={edited?.id} season={edited} onSaved={() => setOpen(false)} />
      </Sheet>
    </Screen>
  );
}
