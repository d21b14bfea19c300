import type { ComponentProps, ReactNode } from 'react';
import {
  type FieldValues,
  type Path,
  type PathValue,
  type UseFormReturn,
  useController,
  useFormState,
} from 'react-hook-form';
import { ChoiceField, type ChoiceProps, ChoicesField, type ChoicesProps } from './Choice';
import { DateField, type DateFieldProps, TimeField } from './DateField';
import { Notice } from './Notice';
import { MoneyField, NumberField, type NumberFieldProps } from './NumberField';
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
};

function useWiring<Input extends FieldValues, Output>({ form, name }: Binding<Input, Output>): Wiring<Input> {
  const { field, fieldState } = useController({ control: form.control, name });
  return { value: field.value, onChange: field.onChange, error: fieldState.error?.message };
}

export function FormText<I extends FieldValues, O>({
  form,
  name,
  ...props
}: Bound<I, O, TextFieldProps>): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control: form.control, name });
  return (
    <TextField
      {...props}
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      error={fieldState.error?.message}
    />
  );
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

export function FormError<I extends FieldValues, O>({ form }: Pick<Binding<I, O>, 'form'>): ReactNode {
  const message = useFormState({ control: form.control }).errors.root?.server?.message;
  return message ? <Notice tone="danger" message={message} /> : null;
}
