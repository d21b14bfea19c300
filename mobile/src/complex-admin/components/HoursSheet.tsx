import { WEEKDAY_NAMES, openingHours } from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useComplex } from '@/complex';
import {
  FieldRow,
  FormChoice,
  FormNumber,
  FormSheet,
  FormTime,
  FormToggle,
  changesIn,
  useZodForm,
} from '@/components/ui';
import { setHours } from '../api';
import { useComplexChange } from '../hooks';
import { DAY_GROUPS, weekdaysIn, withHours } from '../week';

const USUAL_HOURS = { opens: '08:00', closes: '22:00', slot_minutes: 60 };

const group = z.enum(DAY_GROUPS);
const dayForm = z.discriminatedUnion('isOpen', [
  openingHours.omit({ weekday: true }).extend({ isOpen: z.literal(true), group }),
  z.object({ isOpen: z.literal(false), group }),
]);

type Props = { weekday: number; onClose(): void };

export function HoursSheet({ weekday, onClose }: Props): ReactElement {
  const { hours: week } = useComplex();
  const dayName = WEEKDAY_NAMES[weekday] ?? '';
  const current = week.find((day) => day.weekday === weekday);
  const form = useZodForm(dayForm, { ...(current ?? week[0] ?? USUAL_HOURS), isOpen: true, group: 'day' });
  const isOpen = useWatch({ control: form.control, name: 'isOpen' });
  const { apply, prompt } = useComplexChange(onClose);

  function save(day: z.output<typeof dayForm>): Promise<void> {
    // What a colleague has changed since the form opened stays.
    const hours = day.isOpen ? { ...day, ...current, ...changesIn(form, day) } : null;
    return apply(setHours(withHours(week, weekdaysIn(day.group, weekday), hours)), 'Hours saved');
  }

  return (
    <FormSheet form={form} title={dayName} onClose={onClose} submitLabel="Save hours" onSubmit={save}>
      <FormToggle form={form} name="isOpen" label="Open" />
      {isOpen && (
        <>
          <FieldRow>
            <FormTime form={form} name="opens" label="Opens" />
            <FormTime form={form} name="closes" label="Closes" hint="It can be after midnight." />
          </FieldRow>
          <FormNumber
            form={form}
            name="slot_minutes"
            label="Slot length (minutes)"
            hint="Games start this far apart. How long they last is set on each court."
          />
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
      {prompt}
    </FormSheet>
  );
}
