import type { Season } from '@sports-complex/contract';
import { type ReactElement, useState } from 'react';
import { Button, QueryState, Screen, Text } from '@/components/ui';
import { useSeasons } from '../hooks';
import { SeasonList } from './SeasonList';
import { SeasonSheet } from './SeasonSheet';

export function SeasonsScreen(): ReactElement {
  const seasons = useSeasons();
  const [editing, setEditing] = useState<{ season?: Season }>();
  return (
    <Screen
      title="Seasons"
      backTo="/admin"
      onRefresh={seasons.refetch}
      footer={<Button label="Open the next season" writes onPress={() => setEditing({})} />}
    >
      <Text tone="muted">A season stays active, even past its end date, until you open the next.</Text>
      <QueryState
        query={seasons}
        empty={{
          icon: 'trophy-outline',
          title: 'No seasons yet',
          message: 'Open one to start the ranking.',
        }}
      >
        {(items) => <SeasonList seasons={items} onPick={(season) => setEditing({ season })} />}
      </QueryState>
      {editing && <SeasonSheet {...editing} onClose={() => setEditing(undefined)} />}
    </Screen>
  );
}
