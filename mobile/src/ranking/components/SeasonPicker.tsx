import { type ReactElement, useState } from 'react';
import { IconButton, Sheet } from '@/components/ui';
import { useSeasons } from '../hooks';
import { SeasonList } from './SeasonList';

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
        <SeasonList
          seasons={seasons}
          onPick={(season) => {
            onPick(season.active ? undefined : season.id);
            setOpen(false);
          }}
        />
      </Sheet>
    </>
  );
}
