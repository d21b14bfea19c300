import { type ComplexProfile, complexProfile } from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { useComplex } from '@/complex';
import {
  Button,
  FormError,
  FormText,
  Screen,
  changesIn,
  submitForm,
  useDiscardPrompt,
  useIsDirty,
  useIsSubmitting,
  useZodForm,
} from '@/components/ui';
import { CurrencyField, TimeZoneField } from '@/regions';
import { changeProfile } from '../api';
import { useComplexChange } from '../hooks';

export function ComplexDetailsScreen(): ReactElement {
  const { name, address, phone, time_zone, currency } = useComplex();
  const form = useZodForm(complexProfile, { name, address, phone, time_zone, currency });
  const saving = useIsSubmitting(form);
  const { apply, prompt } = useComplexChange((saved: ComplexProfile) => form.reset(saved));
  useDiscardPrompt(useIsDirty(form));
  const save = submitForm(form, (values) => apply(changeProfile(changesIn(form, values)), 'Details saved'));

  return (
    <Screen
      title="Complex details"
      backTo="/admin"
      footer={
        <>
          <FormError form={form} />
          <Button label="Save details" writes loading={saving} onPress={save} />
        </>
      }
    >
      <FormText form={form} name="name" label="Name" autoCapitalize="words" />
      <FormText form={form} name="address" label="Address" autoCapitalize="words" />
      <FormText
        form={form}
        name="phone"
        label="Phone"
        keyboardType="phone-pad"
        hint="Anyone can see the address and phone, with no account."
      />
      <TimeZoneField
        form={form}
        name="time_zone"
        hint="If it changes, upcoming bookings, blocks and events keep their times of day."
      />
      <CurrencyField
        form={form}
        name="currency"
        hint="Changing it converts no prices. It is fixed once any money has been recorded."
      />
      {prompt}
    </Screen>
  );
}
