import { type ListedEvent, type Place, blockRoutes } from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { call, invalidate } from '@/api';
import { useTimetable } from '@/availability';
import { useToday } from '@/complex';
import { useStrandingPrompt } from '@/stranding';
import {
  Chip,
  ChipRow,
  FieldRow,
  FormChoice,
  FormDate,
  FormSheet,
  FormText,
  FormTime,
  FormToggle,
  toast,
  useZodForm,
} from '@/components/ui';
import { useEvents } from '@/events';
import { DESK_TOPICS } from '../api';
import { type BlockForm, blockForm, blockFormFor, toNewBlock, whenOf } from '../block-form';
import { ResourceChoice } from './ResourceChoice';

const USUAL_REASONS = ['Maintenance', 'Rain', 'Holiday', 'Class', 'Event'];
const REPEATS: { value: BlockForm['repeat']; label: string }[] = [
  { value: 'once', label: 'One day' },
  { value: 'through', label: 'Several days' },
  { value: 'weekly', label: 'Every week' },
];

function EventChips({ onPick }: { onPick(event: ListedEvent): void }): ReactElement {
  const { data: events = [] } = useEvents('upcoming');
  return (
    <ChipRow wrap>
      {events.map((event) => (
        <Chip key={event.id} label={event.title} icon="calendar-outline" onPress={() => onPick(event)} />
      ))}
    </ChipRow>
  );
}

export function BlockSheet({ place, onClose }: { place?: Place; onClose(): void }): ReactElement {
  const timetable = useTimetable();
  const form = useZodForm(blockForm, blockFormFor(timetable.calendar, useToday(), place));
  const [reason, repeat, allDay] = useWatch({ control: form.control, name: ['reason', 'repeat', 'all_day'] });
  const { field: chosen, fieldState } = useController({ control: form.control, name: 'resource_ids' });
  const stranding = useStrandingPrompt();

  async function save(values: BlockForm): Promise<void> {
    const body = toNewBlock(timetable, values);
    if (!(await stranding.guard((query) => call(blockRoutes.create, { query, body })))) return;
    onClose();
    toast.success('Blocked');
    await invalidate(...DESK_TOPICS);
  }

  function takeFrom(event: ListedEvent): void {
    form.reset(
      { ...form.getValues(), ...whenOf(timetable.calendar, event), reason: event.title },
      { keepDefaultValues: true },
    );
  }

  return (
    <FormSheet form={form} tall title="Block a time" submitLabel="Block" onSubmit={save} onClose={onClose}>
      <View className="gap-2">
        <FormText form={form} name="reason" label="Reason" placeholder="Members see this" />
        <ChipRow wrap>
          {USUAL_REASONS.map((usual) => (
            <Chip
              key={usual}
              label={usual}
              selected={usual === reason}
              onPress={() => form.setValue('reason', usual, { shouldValidate: true })}
            />
          ))}
        </ChipRow>
        {reason === 'Event' && <EventChips onPick={takeFrom} />}
      </View>
      <ResourceChoice value={chosen.value} onChange={chosen.onChange} error={fieldState.error?.message} />
      <FormChoice form={form} name="repeat" label="When" options={REPEATS} />
      <FieldRow>
        <FormDate form={form} name="date" label={repeat === 'once' ? 'Day' : 'First day'} />
        {repeat !== 'once' && <FormDate form={form} name="last_date" label="Last day" />}
      </FieldRow>
      <FormToggle form={form} name="all_day" label="All day" />
      {!allDay && (
        <FieldRow>
          <FormTime
            form={form}
            name="from"
            label="From"
            hint={repeat === 'through' ? 'On the first day' : undefined}
          />
          <FormTime
            form={form}
            name="to"
            label="Until"
            hint={repeat === 'through' ? 'On the last day' : undefined}
          />
        </FieldRow>
      )}
      {stranding.prompt}
    </FormSheet>
  );
}
