import { type Place, deskRoutes } from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { call, invalidate } from '@/api';
import {
  Button,
  Chip,
  ChipRow,
  FormChoice,
  FormDate,
  FormError,
  FormText,
  FormTime,
  Section,
  Sheet,
  Text,
  submitForm,
  toast,
  useIsSubmitting,
  useZodForm,
} from '@/components/ui';
import { useCalendar, useComplex, useToday } from '@/complex';
import { useStrandingPrompt } from '@/complex-admin';
import { DESK_TOPICS } from '../api';
import { type BlockForm, blockForm, blockFormFor, toNewBlock } from '../block-form';

const USUAL_REASONS = ['Maintenance', 'Rain', 'Holiday', 'Event', 'Class'];
const REPEATS: { value: BlockForm['repeat']; label: string }[] = [
  { value: 'once', label: 'One day' },
  { value: 'through', label: 'Several days' },
  { value: 'weekly', label: 'Every week' },
];

export function BlockSheet({ place, onClose }: { place?: Place; onClose(): void }): ReactElement {
  const { courts, kiosks } = useComplex();
  const calendar = useCalendar();
  const form = useZodForm(blockForm, blockFormFor(calendar, useToday(), place));
  const saving = useIsSubmitting(form);
  const repeat = useWatch({ control: form.control, name: 'repeat' });
  const { field: chosen, fieldState } = useController({ control: form.control, name: 'resource_ids' });
  const stranding = useStrandingPrompt();
  const save = submitForm(form, async (values) => {
    const body = toNewBlock(calendar, values);
    if (!(await stranding.guard((query) => call(deskRoutes.createBlock, { query, body })))) return;
    onClose();
    toast.success('Blocked');
    await invalidate(...DESK_TOPICS);
  });
  const toggle = (id: string): void =>
    chosen.onChange(
      chosen.value.includes(id) ? chosen.value.filter((other) => other !== id) : [...chosen.value, id],
    );

  return (
    <Sheet
      open
      tall
      title="Block a time"
      onClose={onClose}
      footer={<Button label="Block" writes loading={saving} onPress={save} />}
    >
      <FormText form={form} name="reason" label="Reason" hint="Members see this on the grid." />
      <ChipRow wrap>
        {USUAL_REASONS.map((reason) => (
          <Chip
            key={reason}
            label={reason}
            variant="tint"
            onPress={() => form.setValue('reason', reason, { shouldValidate: true })}
          />
        ))}
      </ChipRow>
      <Section
        title="Where"
        action={{ label: 'All courts', onPress: () => chosen.onChange(courts.map(({ id }) => id)) }}
      >
        <ChipRow wrap>
          {[...courts, ...kiosks].map(({ id, name }) => (
            <Chip key={id} label={name} selected={chosen.value.includes(id)} onPress={() => toggle(id)} />
          ))}
        </ChipRow>
        {fieldState.error && (
          <Text variant="small" tone="danger">
            {fieldState.error.message}
          </Text>
        )}
      </Section>
      <FormChoice form={form} name="repeat" label="How long" options={REPEATS} />
      <FormDate form={form} name="date" label={repeat === 'once' ? 'Day' : 'First day'} />
      {repeat !== 'once' && <FormDate form={form} name="last_date" label="Last day" />}
      <FormTime form={form} name="from" label={repeat === 'through' ? 'From, on the first day' : 'From'} />
      <FormTime form={form} name="to" label={repeat === 'through' ? 'Until, on the last day' : 'Until'} />
      <FormError form={form} />
      {stranding.prompt}
    </Sheet>
  );
}
