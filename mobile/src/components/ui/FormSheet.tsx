import { useIsMutating } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { Button } from './Button';
import { submitForm, useIsDirty, useIsSubmitting } from './form';
import { FormError } from './FormFields';
import { Sheet } from './Sheet';
import { SubmitContext } from './TextField';
import { useIsDisabled } from './useIsDisabled';

type Props<Input extends FieldValues, Output> = {
  form: UseFormReturn<Input, unknown, Output>;
  title: string;
  submitLabel: string;
  /** Gets the valid values, and closes the sheet once they are saved. What it throws is shown in the form. */
  onSubmit: (values: Output) => unknown;
  onClose: () => void;
  tall?: boolean;
  children: ReactNode;
};

/** A form in a sheet, open while it is mounted. Enter saves it, and it asks before dropping what was typed. */
export function FormSheet<Input extends FieldValues, Output>({
  form,
  submitLabel,
  onSubmit,
  children,
  ...sheet
}: Props<Input, Output>): ReactNode {
  const saving = useIsSubmitting(form);
  // A photo that is still on its way belongs in what is saved.
  const busy = useIsMutating() > 0;
  const waits = useIsDisabled({ writes: true, disabled: saving || busy });
  const submit = submitForm(form, onSubmit);
  return (
    <Sheet
      {...sheet}
      open
      unsaved={useIsDirty(form)}
      footer={
        <>
          <FormError form={form} />
          <Button label={submitLabel} writes disabled={busy} loading={saving} onPress={submit} />
        </>
      }
    >
      <SubmitContext value={waits ? undefined : submit}>{children}</SubmitContext>
    </Sheet>
  );
}
