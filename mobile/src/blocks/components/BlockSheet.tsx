import { type Place, countOf, formatDate, openingDateOf } from '@sports-complex/contract';
import type { ReactElement, ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { now, useNow } from '@/api';
import { useCatalog } from '@/complex';
import {
  Button,
  Chip,
  ChipRow,
  FieldRow,
  FormChoice,
  FormDate,
  FormSheet,
  FormText,
  FormTime,
  FormToggle,
  Text,
  toast,
  useZodForm,
} from '@/components/ui';
import { useEvents } from '@/events';
import {
  type BlockForm,
  type BlockedEvent,
  SHOWER_HOURS,
  blockForm,
  blockFormFor,
  eventBlock,
  missesTheHours,
  rainBlock,
  toNewBlock,
} from '../block-form';
import { describePlaces, describeSpan } from '../block-wording';
import { useAddBlock } from '../hooks';
import { ResourceChoice } from './ResourceChoice';

const USUAL_REASONS = ['Maintenance', 'Rain', 'Holiday', 'Class', 'Event'];
const REPEATS: { value: BlockForm['repeat']; label: string }[] = [
  { value: 'once', label: 'One day' },
  { value: 'through', label: 'Several days' },
  { value: 'weekly', label: 'Every week' },
];
const RAINS = [
  { label: `Rain, ${countOf(SHOWER_HOURS, 'hour')}`, hours: SHOWER_HOURS },
  { label: 'Rain, rest of the day', hours: undefined },
];

function RainButtons({ date, onPick }: { date: string; onPick(block: BlockForm | null): void }): ReactNode {
  const [catalog, time] = [useCatalog(), useNow()];
  if (date > openingDateOf(catalog, time) || !rainBlock(catalog, time)) return null;
  return (
    <ChipRow wrap>
      {RAINS.map(({ label, hours }) => (
        <Button
          key={label}
          label={label}
          icon="rainy-outline"
          size="small"
          variant="outline"
          className="grow"
          onPress={() => onPick(rainBlock(catalog, now(), hours))}
        />
      ))}
    </ChipRow>
  );
}

function EventChips({ onPick }: { onPick(event: BlockedEvent): void }): ReactElement {
  const { data: events = [] } = useEvents('upcoming');
  return (
    <ChipRow wrap>
      {events.map((event) => (
        <Chip key={event.id} label={event.title} icon="calendar-outline" onPress={() => onPick(event)} />
      ))}
    </ChipRow>
  );
}

function Summary({ values }: { values: unknown }): ReactNode {
  const catalog = useCatalog();
  const { data } = blockForm.safeParse(values);
  if (!data) return null;
  const block = toNewBlock(catalog, data);
  const weekly = block.repeat_weekly_until ? `, weekly until ${formatDate(block.repeat_weekly_until)}` : '';
  const tie = block.event_id ? ' It moves with the event, and is lifted if that is cancelled.' : '';
  return (
    <Text variant="small" tone="muted">
      {`${describePlaces(catalog, block.resource_ids)}: ${describeSpan(catalog, block)}${weekly}.${tie}`}
    </Text>
  );
}

type Props = { date: string; place?: Place; event?: BlockedEvent; onClose(): void };

export function BlockSheet({ date, place, event, onClose }: Props): ReactElement {
  const catalog = useCatalog();
  const form = useZodForm(blockForm, {
    ...blockFormFor(catalog, date, place),
    ...(event && eventBlock(catalog, event)),
  });
  const values = useWatch({ control: form.control });
  const { reason, repeat, all_day, from, to } = values;
  const times = repeat !== 'through' && !all_day && from && to ? ` · ${from}–${to}` : '';
  const { field: chosen, fieldState } = useController({ control: form.control, name: 'resource_ids' });
  const { add, prompt } = useAddBlock();

  async function save(valid: BlockForm): Promise<void> {
    if (missesTheHours(catalog, valid))
      return form.setError('from', { message: 'The complex is closed then, so this would block nothing' });
    if (!(await add(toNewBlock(catalog, valid)))) return;
    onClose();
    toast.success('Blocked');
  }

  function fill(filled: Partial<BlockForm> | null): void {
    form.reset({ ...form.getValues(), event_id: undefined, ...filled }, { keepDefaultValues: true });
  }

  return (
    <FormSheet
      form={form}
      tall
      title="Block a time"
      submitLabel={`Block${times}`}
      onSubmit={save}
      onClose={onClose}
    >
      {!place && !event && <RainButtons date={date} onPick={fill} />}
      <View className="gap-2">
        <FormText form={form} name="reason" label="Reason" hint="Members see the reason." />
        <ChipRow wrap>
          {USUAL_REASONS.map((usual) => (
            <Chip
              key={usual}
              label={usual}
              selected={usual === reason}
              onPress={() => fill({ reason: usual })}
            />
          ))}
        </ChipRow>
        {reason === 'Event' && <EventChips onPick={(picked) => fill(eventBlock(catalog, picked))} />}
      </View>
      <ResourceChoice value={chosen.value} onChange={chosen.onChange} error={fieldState.error?.message} />
      <FormChoice form={form} name="repeat" label="When" options={REPEATS} />
      <FieldRow>
        <FormDate form={form} name="date" label={repeat === 'once' ? 'Day' : 'First day'} />
        {repeat !== 'once' && <FormDate form={form} name="last_date" label="Last day" />}
      </FieldRow>
      <FormToggle form={form} name="all_day" label="All day" />
      {!all_day && (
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
      <Summary values={values} />
      {prompt}
    </FormSheet>
  );
}
