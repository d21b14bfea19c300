import {
  type Calendar,
  EVENT_TYPES,
  EVENT_TYPE_NAMES,
  type EventFields,
  SPORTS,
  SPORT_NAMES,
  formatDateWithYear,
} from '@sports-complex/contract';
import type { ReactElement, ReactNode } from 'react';
import { Controller, useFormState } from 'react-hook-form';
import { now } from '@/api';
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
  TimeField,
  changesIn,
  confirm,
  submitForm,
  useDiscardPrompt,
  useZodForm,
} from '@/components/ui';
import { useStrandingPrompt } from '@/stranding';
import { type EventDraft, NO_SPORT, blankDraft, draftOf, eventDraftSchema, movedTo } from '../event-form';
import { useCreateEvent, useEvent, useUpdateEvent } from '../hooks';

const TYPE_OPTIONS = EVENT_TYPES.map((value) => ({ value, label: EVENT_TYPE_NAMES[value] }));
const SPORT_OPTIONS = [
  { value: NO_SPORT, label: 'None' },
  ...SPORTS.map((value) => ({ value, label: SPORT_NAMES[value] })),
];
const FORMAT_OPTIONS = [
  { value: 'single', label: 'Single players' },
  { value: 'pair', label: 'Pairs' },
];

function confirmPastStart(calendar: Calendar, start: string): Promise<boolean> {
  return confirm({
    title: 'That start has passed',
    message: `It is set for ${formatDateWithYear(calendar.dateOf(start))} at ${calendar.timeOf(start)}, so nobody can register.`,
    confirmLabel: 'Save it anyway',
    cancelLabel: 'Change the date',
    destructive: true,
  });
}

type FormProps = {
  title: string;
  /** Left out for a new event. */
  event?: EventFields;
  onSave(fields: EventFields, changes: Partial<EventFields>): Promise<unknown>;
  children?: ReactNode;
};

function EventForm({ title, event, onSave, children }: FormProps): ReactElement {
  const calendar = useCalendar();
  const today = useToday();
  const form = useZodForm(
    eventDraftSchema(calendar, { isNew: !event }),
    event ? draftOf(event, calendar) : blankDraft(today),
  );
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  useDiscardPrompt(isDirty && !isSubmitting);
  const submit = submitForm(form, async (fields) => {
    const changes = changesIn(form, fields);
    const hasPassed = (!event || changes.starts_at) && Date.parse(fields.starts_at) <= now();
    if (!hasPassed || (await confirmPastStart(calendar, fields.starts_at))) await onSave(fields, changes);
  });

  function startField(name: 'starts_on' | 'starts_at', label: string, Input: typeof DateField): ReactElement {
    function move(value: string): void {
      for (const [field, moved] of Object.entries(movedTo(form.getValues(), { [name]: value }, calendar)))
        form.setValue(field as keyof EventDraft, moved, { shouldDirty: true });
      if (form.formState.isSubmitted) void form.trigger();
    }
    return (
      <Controller
        control={form.control}
        name={name}
        render={({ field, fieldState }) => (
          <Input label={label} value={field.value} error={fieldState.error?.message} onChange={move} />
        )}
      />
    );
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
        {startField('starts_on', 'Start date', DateField)}
        {startField('starts_at', 'Start time', TimeField)}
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
      {children}
    </Screen>
  );
}

export function NewEventScreen(): ReactElement {
  const create = useCreateEvent();
  return <EventForm title="New event" onSave={(fields) => create.mutateAsync(fields)} />;
}

export function EditEventScreen({ id }: { id: string }): ReactElement {
  const query = useEvent(id);
  const update = useUpdateEvent(id);
  const { guard, prompt } = useStrandingPrompt();
  if (query.data)
    return (
      <EventForm
        title="Edit event"
        event={query.data}
        onSave={(_, body) => guard((consent) => update.mutateAsync({ query: consent, body }))}
      >
        {prompt}
      </EventForm>
    );
  return (
    <Screen title="Edit event" backTo="/admin/events">
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}
