import { complexDetails, complexRoutes } from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { call } from '@/api';
import { useComplex } from '@/complex';
import {
  Button,
  FormError,
  FormText,
  Screen,
  submitForm,
  useDiscardPrompt,
  useIsDirty,
  useIsSubmitting,
  useZodForm,
} from '@/components/ui';
import { CurrencyField, TimeZoneField } from '@/regions';
import { useComplexChange } from '../hooks';

export function ComplexDetailsScreen(): ReactElement {
  const { name, time_zone, currency } = useComplex();
  const form = useZodForm(complexDetails, { name, time_zone, currency });
  const saving = useIsSubmitting(form);
  const { apply, prompt } = useComplexChange(() => form.reset(form.getValues()));
  useDiscardPrompt(useIsDirty(form));
  const save = submitForm(form, (body) =>
    apply((query) => call(complexRoutes.update, { query, body }), 'Details saved'),
  );

  return (
    <Screen
      title="Complex details"
      backTo="/admin"
      footer={<Button label="Save details" writes loading={saving} onPress={save} />}
    >
      <FormText form={form} name="name" label="Name" autoCapitalize="words" />
      <TimeZoneField form={form} name="time_zone" hint="Every day, hour and limit follows it." />
      <CurrencyField form={form} name="currency" hint="Changing it doesn't convert prices or credit." />
      <FormError form={form} />
      {prompt}
    </Screen>
  );
}
