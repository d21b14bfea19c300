import { complexDetails, complexRoutes } from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { call } from '@/api';
import { useComplex } from '@/complex';
import {
  Button,
  FormError,
  FormText,
  Screen,
  goBack,
  submitForm,
  useIsSubmitting,
  useZodForm,
} from '@/components/ui';
import { useComplexChange } from '../hooks';

export function ComplexDetailsScreen(): ReactElement {
  const { name, time_zone, currency } = useComplex();
  const form = useZodForm(complexDetails, { name, time_zone, currency });
  const saving = useIsSubmitting(form);
  const { apply, prompt } = useComplexChange(() => goBack('/admin'));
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
      <FormText
        form={form}
        name="time_zone"
        label="Time zone"
        hint="Such as Europe/Lisbon. Every day, hour and limit follows it."
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormText
        form={form}
        name="currency"
        label="Currency"
        hint="Such as USD, EUR or BRL. Changing it doesn't convert prices or credit."
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormError form={form} />
      {prompt}
    </Screen>
  );
}
