import { WEEKDAY_NAMES, complexRoutes, openingHours } from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { call } from '@/api';
import { useComplex } from '@/complex';
import {
  Button,
  FormChoice,
  FormError,
  FormNumber,
  FormTime,
  FormToggle,
  Sheet,
  Text,
  submitForm,
  useIsSubmitting,
  useZodForm,
} from '@/components/ui';
import { useComplexChange } from '../hooks';
import { DAY_GROUPS, weekdaysIn, withHours } from '../week';

const USUAL_HOURS = { opens: '08:00', closes: '22:00', slot_minutes: 60 };

const dayForm = openingHours
  .omit({ weekday: true })
  .extend({ isOpen: z.boolean(), group: z.enum(DAY_GROUPS) });

type Props = { open: boolean; weekday: number; onClose(): void };

export function HoursSheet({ open, weekday, onClose }: Props): ReactElement {
  const { hours: week } = useComplex();
  const dayName = WEEKDAY_NAMES[weekday] ?? '';
  const current = week.find((day) => day.weekday === weekday);
  const form = useZodForm(dayForm, { ...(current ?? week[0] ?? USUAL_HOURS), isOpen: true, group: 'day' });
  const isOpen = useWatch({ control: form.control, name: 'isOpen' });
  const saving = useIsSubmitting(form);
  const { apply, prompt } = useComplexChange(onClose);
  const save = submitForm(form, ({ isOpen, group, ...hours }) => {
    const items = withHours(week, weekdaysIn(group, weekday), isOpen ? hours : null);
    return apply((query) => call(complexRoutes.setHours, { query, body: { items } }), 'Hours saved');
  });

  return (
    <Sheet
      open={open}
      title={dayName}
      onClose={onClose}
      footer={<Button label="Save hours" writes loading={saving} onPress={save} />}
    >
      <FormToggle form={form} name="isOpen" label="Open" />
      {isOpen && (
        <>
          <View className="gap-2">
            <View className="flex-row gap-3">
              <View className="flex-1">
                <FormTime form={form} name="opens" label="Opens" />
              </View>
              <View className="flex-1">
                <FormTime form={form} name="closes" label="Closes" />
              </View>
            </View>
            <Text variant="small" tone="muted">
              Closing can be at or after midnight.
            </Text>
          </View>
          <FormNumber form={form} name="slot_minutes" label="Slot length (minutes)" />
        </>
      )}
      <FormChoice
        form={form}
        name="group"
        label="Apply to"
        options={[
          { value: 'day', label: `${dayName} only` },
          weekdaysIn('weekend', weekday).includes(weekday)
            ? { value: 'weekend', label: 'Sat and Sun' }
            : { value: 'weekdays', label: 'Mon to Fri' },
          { value: 'week', label: 'Every day' },
        ]}
      />
      <FormError form={form} />
      {prompt}
    </Sheet>
  );
}
