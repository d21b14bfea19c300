import { type Court, SPORTS, SPORT_NAMES, complexRoutes, courtFields } from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { call } from '@/api';
import {
  Button,
  FormChoice,
  FormError,
  FormMoney,
  FormText,
  FormToggle,
  Sheet,
  submitForm,
  useIsSubmitting,
  useZodForm,
} from '@/components/ui';
import { useComplexChange } from '../hooks';
import { RemoveButton } from './RemoveButton';

const SPORT_OPTIONS = SPORTS.map((value) => ({ value, label: SPORT_NAMES[value] }));

type Props = { open: boolean; court: Court | undefined; onClose(): void };

export function CourtSheet({ open, court, onClose }: Props): ReactElement {
  const form = useZodForm(courtFields, court ?? { name: '', sport: 'padel', active: true });
  const saving = useIsSubmitting(form);
  const { apply, prompt } = useComplexChange(onClose);
  const save = submitForm(form, (body) =>
    apply(
      (query) =>
        court
          ? call(complexRoutes.updateCourt, { params: { id: court.id }, query, body })
          : call(complexRoutes.createCourt, { body }),
      `${body.name} saved`,
    ),
  );
  const remove = ({ id, name }: Court): Promise<void> =>
    apply((query) => call(complexRoutes.removeCourt, { params: { id }, query }), `${name} removed`);

  return (
    <Sheet
      open={open}
      title={court ? 'Edit court' : 'New court'}
      onClose={onClose}
      footer={<Button label="Save court" writes loading={saving} onPress={save} />}
    >
      <FormText form={form} name="name" label="Name" autoCapitalize="words" />
      <FormChoice form={form} name="sport" label="Sport" options={SPORT_OPTIONS} />
      <FormMoney
        form={form}
        name="price_per_hour_cents"
        label="Price per hour"
        hint="Bookings already made keep their price."
      />
      <FormToggle form={form} name="active" label="Open for booking" />
      <FormError form={form} />
      {court && <RemoveButton name={court.name} remove={() => remove(court)} />}
      {prompt}
    </Sheet>
  );
}
