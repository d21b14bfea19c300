import { SEASON_DAYS, type Season, seasonDetails, shiftDate } from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useWrite } from '@/api';
import { useToday } from '@/complex';
import {
  Button,
  FormDate,
  FormError,
  FormText,
  Notice,
  submitForm,
  useIsSubmitting,
  useZodForm,
} from '@/components/ui';
import { saveSeason } from '../api';

/** With no `season`, it opens the next one. */
export function SeasonForm({ season, onSaved }: { season?: Season; onSaved: () => void }): ReactElement {
  const today = useToday();
  const form = useZodForm(
    seasonDetails,
    season ?? { name: '', starts_on: today, ends_on: shiftDate(today, SEASON_DAYS - 1) },
  );
  const save = useWrite(saveSeason, {
    outdates: ['ranking'],
    silent: true,
    success: season ? 'Season saved' : 'The new season is open',
    onSuccess: onSaved,
  });
  const submit = submitForm(form, async (body) => void (await save.mutateAsync({ id: season?.id, body })));
  const isSubmitting = useIsSubmitting(form);
  return (
    <View className="gap-4">
      <FormText form={form} name="name" label="Name" />
      <FormDate form={form} name="starts_on" label="Starts on" />
      <FormDate form={form} name="ends_on" label="Ends on" />
      {!season && (
        <Notice
          tone="warning"
          message="The active season ends at once and everyone starts from zero. Its ranking stays readable, but it can't be reopened."
        />
      )}
      <FormError form={form} />
      <Button label={season ? 'Save' : 'Open this season'} writes loading={isSubmitting} onPress={submit} />
    </View>
  );
}
