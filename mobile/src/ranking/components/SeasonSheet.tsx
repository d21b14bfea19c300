import { SEASON_DAYS, type Season, seasonDetails, shiftDate } from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { useWrite } from '@/api';
import { useToday } from '@/complex';
import { FormDate, FormSheet, FormText, Notice, useZodForm } from '@/components/ui';
import { saveSeason } from '../api';

/** With no `season`, it opens the next one. */
export function SeasonSheet({ season, onClose }: { season?: Season; onClose: () => void }): ReactElement {
  const today = useToday();
  const form = useZodForm(
    seasonDetails,
    season ?? { name: '', starts_on: today, ends_on: shiftDate(today, SEASON_DAYS - 1) },
  );
  const save = useWrite(saveSeason, {
    outdates: ['ranking'],
    silent: true,
    success: season ? 'Season saved' : 'The new season is open',
    onSuccess: onClose,
  });
  return (
    <FormSheet
      form={form}
      title={season ? 'Edit season' : 'Next season'}
      submitLabel={season ? 'Save' : 'Open this season'}
      onSubmit={(body) => save.mutateAsync({ id: season?.id, body })}
      onClose={onClose}
    >
      {!season && (
        <Notice
          tone="warning"
          message="The active season ends at once and everyone starts from zero. Its ranking stays readable, but it can't be reopened."
        />
      )}
      <FormText form={form} name="name" label="Name" />
      <FormDate form={form} name="starts_on" label="Starts on" />
      <FormDate form={form} name="ends_on" label="Ends on" />
    </FormSheet>
  );
}
