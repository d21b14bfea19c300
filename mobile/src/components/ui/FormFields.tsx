import { countOf } from '@sports-complex/contract';
import type { ComponentProps, ReactNode } from 'react';
import {
  type FieldValues,
  type Path,
  type PathValue,
  type RefCallBack,
  type UseFormReturn,
  useController,
  useFormState,
} from 'react-hook-form';
import { ChoiceField, type ChoiceProps, ChoicesField, type ChoicesProps } from './Choice';
import { DateField, type DateFieldProps, TimeField } from './DateField';
import { Notice } from './Notice';
import { MoneyField, NumberField, type NumberFieldProps } from './NumberField';
import { Text } from './Text';
import { TextField, type TextFieldProps } from './TextField';
import { Toggle, type ToggleProps } from './Toggle';

type Binding<Input extends FieldValues, Output> = {
  form: UseFormReturn<Input, unknown, Output>;
  name: Path<Input>;
};
type Bound<Input extends FieldValues, Output, Props> = Binding<Input, Output> &
  Omit<Props, 'value' | 'onChange' | 'error'>;
type Wiring<Input extends FieldValues> = {
  value: PathValue<Input, Path<Input>>;
  onChange: (value: unknown) => void;
  error?: string;
  /** Lets the form focus a field that is at fault, which scrolls it into view. */
  ref: RefCallBack;
};

function useWiring<Input extends FieldValues, Output>({ form, name }: Binding<Input, Output>): Wiring<Input> {
  const { field, fieldState } = useController({ control: form.control, name });
  return { value: field.value, onChange: field.onChange, error: fieldState.error?.message, ref: field.ref };
}

export function FormText<I extends FieldValues, O>({
  form,
  name,
  ...props
}: Bound<I, O, TextFieldProps>): ReactNode {
  const { value, onChange, ...wiring } = useWiring({ form, name });
  return <TextField {...props} {...wiring} value={value ?? ''} onChangeText={onChange} />;
}

export function FormMoney<I extends FieldValues, O>({
  form,
  name,
  ...props
}: Bound<I, O, ComponentProps<typeof MoneyField>>): ReactNode {
  return <MoneyField {...props} {...useWiring({ form, name })} />;
}

export function FormNumber<I extends FieldValues, O>({
  form,
  name,
  ...props
}: Bound<I, O, NumberFieldProps>): ReactNode {
  return <NumberField {...props} {...useWiring({ form, name })} />;
}

export function FormDate<I extends FieldValues, O>({
  form,
  name,
  ...props
}: Bound<I, O, DateFieldProps>): ReactNode {
  return <DateField {...props} {...useWiring({ form, name })} />;
}

export function FormTime<I extends FieldValues, O>({
  form,
  name,
  ...props
}: Bound<I, O, DateFieldProps>): ReactNode {
  return <TimeField {...props} {...useWiring({ form, name })} />;
}

export function FormChoice<I extends FieldValues, O>({
  form,
  name,
  ...props
}: Bound<I, O, ChoiceProps<unknown>>): ReactNode {
  return <ChoiceField {...props} {...useWiring({ form, name })} />;
}

export function FormChoices<I extends FieldValues, O>({
  form,
  name,
  ...props
}: Bound<I, O, ChoicesProps<unknown>>): ReactNode {
  return <ChoicesField {...props} {...useWiring({ form, name })} />;
}

export function FormToggle<I extends FieldValues, O>({
  form,
  name,
  ...props
}: Bound<I, O, ToggleProps>): ReactNode {
  const { value, onChange } = useWiring({ form, name });
  return <Toggle {...props} value={Boolean(value)} onChange={onChange} />;
}

/** Goes beside the button that saves, since the fields at fault may be scrolled out of sight. */
export function FormError<I extends FieldValues, O>({ form }: Pick<Binding<I, O>, 'form'>): ReactNode {
  const { root, ...faults } = useFormState({ control: form.control }).errors;
  const count = Object.keys(faults).length;
  if (root?.server?.message) return <Notice tone="danger" message={root.server.message} />;
  return (
    count > 0 && (
      <Text variant="small" tone="danger" className="text-center">
        {countOf(count, 'field')} above to correct
      </Text>
    )
  );
}
