import { type Kiosk, KIOSK_PERIODS, complexRoutes, kioskFields } from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { call } from '@/api';
import {
  Button,
  FormNumber,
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

const PERIODS = KIOSK_PERIODS.map(({ name, from, to }) => `${name} ${from}–${to}`).join(' and ');

type Props = { open: boolean; kiosk: Kiosk | undefined; onClose(): void };

export function KioskSheet({ open, kiosk, onClose }: Props): ReactElement {
  const form = useZodForm(kioskFields, kiosk ?? { name: '', active: true });
  const saving = useIsSubmitting(form);
  const { apply, prompt } = useComplexChange(onClose);
  const save = submitForm(form, (body) =>
    apply(
      (query) =>
        kiosk
          ? call(complexRoutes.updateKiosk, { params: { id: kiosk.id }, query, body })
          : call(complexRoutes.createKiosk, { body }),
      `${body.name} saved`,
    ),
  );
  const remove = ({ id, name }: Kiosk): Promise<void> =>
    apply((query) => call(complexRoutes.removeKiosk, { params: { id }, query }), `${name} removed`);

  return (
    <Sheet
      open={open}
      title={kiosk ? 'Edit kiosk' : 'New kiosk'}
      onClose={onClose}
      footer={<Button label="Save kiosk" writes loading={saving} onPress={save} />}
    >
      <FormText form={form} name="name" label="Name" autoCapitalize="words" />
      <FormNumber form={form} name="capacity" label="Capacity (people)" />
      <FormMoney
        form={form}
        name="price_cents"
        label="Price per period"
        hint={`The periods are ${PERIODS}.`}
      />
      <FormToggle form={form} name="active" label="Open for booking" />
      <FormError form={form} />
      {kiosk && <RemoveButton name={kiosk.name} remove={() => remove(kiosk)} />}
      {prompt}
    </Sheet>
  );
}
