import {
  AUTO_CONFIRM_HOURS,
  type Booking,
  type Player,
  SPORT_NAMES,
  type Sport,
  formatSpan,
} from '@sports-complex/contract';
import { useIsMutating } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useController, useFormState } from 'react-hook-form';
import { useCalendar } from '@/complex';
import {
  Button,
  FormError,
  ListRow,
  Screen,
  Text,
  submitForm,
  useDiscardPrompt,
  useIsSubmitting,
  useZodForm,
} from '@/components/ui';
import { PhotoField } from '@/photos';
import { useMe } from '@/session';
import { useRecordMatch } from '../hooks';
import { type Lineup, type TypedSet, resultForm, rivalIn, withSideChanged } from '../result-form';
import { SetsField } from './SetsField';
import { SideField } from './SideField';

const idsOf = (players: Player[]): string[] => players.map(({ id }) => id);

type Props = { booking: Booking; sport: Sport; start: Lineup & { sets: TypedSet[] } };

export function ResultForm({ booking, sport, start }: Props): ReactElement {
  const me = useMe();
  const calendar = useCalendar();
  const form = useZodForm(resultForm, { ...start, photo_url: null });
  const { control } = form;
  const ours = useController({ control, name: 'side_a' });
  const theirs = useController({ control, name: 'side_b' });
  const sets = useController({ control, name: 'sets' });
  const photo = useController({ control, name: 'photo_url' });
  const rivalId = rivalIn(booking, me.id);
  const takenIds = idsOf([...ours.field.value, ...theirs.field.value]);
  const bothSides = {
    takenIds,
    bench: booking.players.filter(({ id }) => !takenIds.includes(id)),
    onChangeSide(player: Player): void {
      const lineup = { side_a: ours.field.value, side_b: theirs.field.value };
      const { side_a, side_b } = withSideChanged(lineup, player, [me.id, rivalId]);
      ours.field.onChange(side_a);
      theirs.field.onChange(side_b);
    },
  };
  const isSubmitting = useIsSubmitting(form);
  const isSending = useIsMutating() > 0;
  const { isDirty } = useFormState({ control });
  useDiscardPrompt(isDirty && !isSubmitting);
  const record = useRecordMatch();
  const submit = submitForm(form, async ({ side_a, side_b, ...result }) => {
    await record.mutateAsync({
      ...result,
      booking_id: booking.id,
      sport,
      side_a: idsOf(side_a),
      side_b: idsOf(side_b),
    });
  });

  return (
    <Screen
      title="Record result"
      backTo="/bookings"
      footer={
        <>
          <FormError form={form} />
          {/* It also waits for a photo that is still uploading. */}
          <Button label="Submit result" writes loading={isSubmitting || isSending} onPress={submit} />
        </>
      }
    >
      <ListRow
        icon="tennisball-outline"
        title={`${SPORT_NAMES[sport]} ${booking.challenge_id ? 'challenge' : 'match'}`}
        subtitle={`${booking.resource_name}\n${formatSpan(calendar, booking)}`}
      />
      <SideField
        title="Your side"
        addLabel="Add a partner"
        players={ours.field.value}
        fixedId={me.id}
        {...bothSides}
        onChange={ours.field.onChange}
      />
      <SideField
        title="Their side"
        addLabel="Add an opponent"
        players={theirs.field.value}
        fixedId={rivalId}
        {...bothSides}
        error={theirs.fieldState.error?.message}
        onChange={theirs.field.onChange}
      />
      <SetsField
        sets={sets.field.value}
        error={sets.fieldState.error?.message}
        onChange={sets.field.onChange}
      />
      <PhotoField label="Photo (optional)" url={photo.field.value} onChange={photo.field.onChange} />
      <Text variant="small" tone="muted">
        Points count when the other side confirms, or after {AUTO_CONFIRM_HOURS} hours with no answer.
      </Text>
    </Screen>
  );
}
