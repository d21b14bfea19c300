import {
  SEASON_DAYS,
  type Season,
  type SeasonDetails,
  seasonDetails,
  shiftDate,
} from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { useToday } from '@/complex';
import { FormDate, FormSheet, FormText, Notice, changesIn, useZodForm } from '@/components/ui';
import { useEditSeason, useOpenSeason } from '../hooks';

/** With no `season`, it opens the next one. */
export function SeasonSheet({ season, onClose }: { season?: Season; onClose: () => void }): ReactElement {
  const today = useToday();
  const form = useZodForm(
    seasonDetails,
    season ?? { name: '', starts_on: today, ends_on: shiftDate(today, SEASON_DAYS - 1) },
  );
  const open = useOpenSeason();
  const edit = useEditSeason();

  async function save(details: SeasonDetails): Promise<void> {
    await (season
      ? edit.mutateAsync({ id: season.id, ...changesIn(form, details) })
      : open.mutateAsync(details));
    onClose();
  }

  return (
    <FormSheet
      form={form}
      title={season ? 'Edit season' : 'Next season'}
      submitLabel={season ? 'Save' : 'Open this season'}
      onSubmit={save}
      onClose={onClose}
    >
      {!season && (
        <Notice
          tone="warning"
          message="The active season ends at once and everyone starts from zero. Its ranking stays readable, but it can't be reopened."
        />
      )}
      <FormText form={form} name="name" label="Name" />
      <FormDate
        form={form}
        name="starts_on"
        label="Starts on"
        hint="Today or earlier. With an earlier day, the matches played since count in this season."
      />
      <FormDate form={form} name="ends_on" label="Ends on" />
    </FormSheet>
  );
}
