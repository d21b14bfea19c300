import { type HouseRules, MAX_KIOSK_PERIODS, houseRules } from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { type UseFormReturn, useFieldArray } from 'react-hook-form';
import { useComplex } from '@/complex';
import {
  Button,
  Card,
  FieldRow,
  FormError,
  FormNumber,
  FormText,
  FormTime,
  Screen,
  Section,
  changesIn,
  submitForm,
  useDiscardPrompt,
  useIsDirty,
  useIsSubmitting,
  useZodForm,
} from '@/components/ui';
import { changeRules } from '../api';
import { useComplexChange } from '../hooks';

function KioskPeriods({ form }: { form: UseFormReturn<HouseRules, unknown, HouseRules> }): ReactElement {
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'kiosk_periods' });
  return (
    <Section title="Kiosk periods">
      {fields.map(({ id }, index) => (
        <Card key={id} accessibilityLabel={`Period ${index + 1}`}>
          <FormText form={form} name={`kiosk_periods.${index}.name`} label="Name" />
          <FieldRow>
            <FormTime form={form} name={`kiosk_periods.${index}.from`} label="From" />
            <FormTime form={form} name={`kiosk_periods.${index}.to`} label="Until" />
          </FieldRow>
          {fields.length > 1 && (
            <Button
              label="Remove this period"
              icon="trash-outline"
              variant="ghost"
              size="small"
              onPress={() => remove(index)}
            />
          )}
        </Card>
      ))}
      {fields.length < MAX_KIOSK_PERIODS && (
        <Button
          label="Add a period"
          icon="add"
          variant="secondary"
          size="small"
          onPress={() => append({ name: '', from: '', to: '' })}
        />
      )}
    </Section>
  );
}

export function RulesScreen(): ReactElement {
  const { rules, kiosks } = useComplex();
  const form = useZodForm(houseRules, rules);
  const saving = useIsSubmitting(form);
  const { apply } = useComplexChange((saved: HouseRules) => form.reset(saved));
  useDiscardPrompt(useIsDirty(form));
  const save = submitForm(form, (values) => apply(changeRules(changesIn(form, values)), 'Rules saved'));

  return (
    <Screen
      title="House rules"
      backTo="/admin"
      footer={
        <>
          <FormError form={form} />
          <Button label="Save rules" writes loading={saving} onPress={save} />
        </>
      }
    >
      <FormNumber
        form={form}
        name="days_ahead"
        label="Days ahead"
        hint="Members can book today and this many days after it."
      />
      <FormNumber
        form={form}
        name="max_upcoming"
        label="Upcoming bookings per member"
        hint="Kiosks and standing weeks don't count."
      />
      <FormNumber
        form={form}
        name="cancel_notice_hours"
        label="Notice to cancel (hours)"
        hint="Also to move. Bookings already made keep their deadline."
      />
      <FormNumber
        form={form}
        name="undo_minutes"
        label="Minutes to undo"
        hint="A new booking can be cancelled for this long, whatever the notice."
      />
      {kiosks.length > 0 && <KioskPeriods form={form} />}
    </Screen>
  );
}
