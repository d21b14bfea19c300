import type { ReactNode } from 'react';
import { Field } from './Field';
import { PickerInput } from './PickerInput';
import type { PickerProps } from './picker-props';

export type DateFieldProps = Omit<PickerProps, 'mode'> & { hint?: string; className?: string };

function PickerField({ hint, className, ...picker }: DateFieldProps & PickerProps): ReactNode {
  return (
    <Field label={picker.label} error={picker.error} hint={hint} className={className}>
      <PickerInput {...picker} />
    </Field>
  );
}

export function DateField(props: DateFieldProps): ReactNode {
  return <PickerField {...props} mode="date" />;
}

export function TimeField(props: DateFieldProps): ReactNode {
  return <PickerField {...props} mode="time" />;
}
