import {
  daysBetween,
  EVENT_TYPES,
  EVENT_TYPE_NAMES,
  type EventFields,
  SPORTS,
  SPORT_NAMES,
  shiftDate,
} from '@sports-complex/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Controller, useFormState } from 'react-hook-form';
import { useWrite } from '@/api';
import { useCalendar, useToday } from '@/complex';
import {
  Button,
  DateField,
  FieldRow,
  FormChoice,
  FormDate,
  FormError,
  FormMoney,
  FormNumber,
  FormText,
  FormTime,
  QueryState,
  Screen,
  goBack,
  submitForm,
  useDiscardPrompt,
  useZodForm,
} from '@/components/ui';
import { eventsApi } from '../api';
import { type EventDraft, NO_SPORT, blankDraft, draftOf, eventDraftSchema, fieldsOf } from '../event-form';
import { useEvent } from '../hooks';

const TYPE_OPTIONS = EVENT_TYPES.map((value) => ({ value, label: EVENT_TYPE_NAMES[value] }));
const SPORT_OPTIONS = [
  { value: NO_SPORT, label: 'None' },
  ...SPORTS.map((value) => ({ value, label: SPORT_NAMES[value] })),
];
const FORMAT_OPTIONS = [
  { value: 'single', label: 'Single players' },
  { value: 'pair', label: 'Pairs' },
];

type FormProps = { title: string; draft: EventDraft; onSave(fields: EventFields): Promise<unknown> };

function EventForm({ title, draft, onSave }: FormProps): ReactElement {
  const calendar = useCalendar();
  const form = useZodForm(eventDraftSchema(calendar), draft);
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  useDiscardPrompt(isDirty && !isSubmitting);
  const submit = submitForm(form, async (values) => void (await onSave(fieldsOf(values, calendar))));

  /** The end and the closing of registration keep their distance from the start. */
  function moveToDay(day: string): void {
    const days = daysBetween(form.getValues('starts_on'), day);
    if (Number.isNaN(days)) return;
    for (const name of ['starts_on', 'ends_on', 'closes_on'] as const)
      form.setValue(name, shiftDate(form.getValues(name), days), { shouldDirty: true });
  }

  return (
    <Screen
      title={title}
      backTo="/admin/events"
      footer={
        <>
          <FormError form={form} />
          <Button label="Save event" writes loading={isSubmitting} onPress={submit} />
        </>
      }
    >
      <FormText form={form} name="title" label="Title" />
      <FormChoice form={form} name="type" label="Type" options={TYPE_OPTIONS} />
      <FormChoice form={form} name="sport" label="Sport" options={SPORT_OPTIONS} />
      <FieldRow>
        <Controller
          control={form.control}
          name="starts_on"
          render={({ field, fieldState }) => (
            <DateField
              label="Start date"
              value={field.value}
              error={fieldState.error?.message}
              onChange={moveToDay}
            />
          )}
        />
        <FormTime form={form} name="starts_at" label="Start time" />
      </FieldRow>
      <FieldRow>
        <FormDate form={form} name="ends_on" label="End date" />
        <FormTime form={form} name="ends_at" label="End time" />
      </FieldRow>
      <FieldRow>
        <FormDate form={form} name="closes_on" label="Register by" />
        <FormTime form={form} name="registration_closes" label="Closing time" />
      </FieldRow>
      <FormChoice form={form} name="format" label="Format" options={FORMAT_OPTIONS} />
      <FieldRow>
        <FormNumber form={form} name="capacity" label="Capacity" hint="A pair counts as one." />
        <FormMoney form={form} name="fee_cents" label="Fee" hint="Per registration; 0 is free." />
      </FieldRow>
      <FormText form={form} name="description" label="Description" multiline />
      <FormText form={form} name="rules" label="Rules" multiline />
    </Screen>
  );
}

export function NewEventScreen(): ReactElement {
  const today = useToday();
  const create = useWrite(eventsApi.create, {
    outdates: ['events'],
    silent: true,
    success: 'Event added',
    onSuccess: ({ id }) => router.replace(`/admin/events/${id}`),
  });
  return <EventForm title="New event" draft={blankDraft(today)} onSave={create.mutateAsync} />;
}

export function EditEventScreen({ id }: { id: string }): ReactElement {
  const calendar = useCalendar();
  const query = useEvent(id);
  const update = useWrite((fields: EventFields) => eventsApi.update(id, fields), {
    outdates: ['events'],
    silent: true,
    success: 'Event saved',
    onSuccess: () => goBack(`/admin/events/${id}`),
  });
  if (query.data)
    return <EventForm title="Edit event" draft={draftOf(query.data, calendar)} onSave={update.mutateAsync} />;
  return (
    <Screen title="Edit event" backTo="/admin/events">
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}
