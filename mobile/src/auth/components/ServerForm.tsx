import type { ReactNode } from 'react';
import { z } from 'zod';
import { isServerAt, setServerAddress } from '@/api';
import { Button, FormText, submitForm, useIsSubmitting, useZodForm } from '@/components/ui';
import { parseServerAddress } from '../server-address';
import { AuthFrame } from './AuthFrame';

const fields = z.object({
  address: z
    .string()
    .transform(parseServerAddress)
    .pipe(z.string('Enter an address such as 192.168.1.20:3000')),
});

export function ServerForm({ current, onDone }: { current: string; onDone: () => void }): ReactNode {
  const form = useZodForm(fields, { address: current });
  const submit = submitForm(form, async ({ address }) => {
    const reached = await isServerAt(address);
    if (!reached)
      return form.setError('address', {
        message: 'No complex answers there. Check the address and your network.',
      });
    setServerAddress(address);
    onDone();
  });
  return (
    <AuthFrame title="Find your complex" subtitle="The front desk can tell you its address.">
      <FormText
        form={form}
        name="address"
        label="Server address"
        placeholder="192.168.1.20:3000"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={submit}
      />
      <Button label="Connect" variant="gold" loading={useIsSubmitting(form)} onPress={submit} />
    </AuthFrame>
  );
}
