import { zodResolver } from '@hookform/resolvers/zod';
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
  get,
  useForm,
  useFormState,
  useWatch,
} from 'react-hook-form';
import type { z } from 'zod';
import { asOneAction, errorMessage, isApiError } from '@/api';
import { revealFocusedField } from './reveal-field';

const schemas = new WeakMap<object, z.ZodType<FieldValues>>();

/** A missing, null and empty value are the same. */
function differs(a: unknown, b: unknown): boolean {
  return JSON.stringify(a ?? '') !== JSON.stringify(b ?? '');
}

export function useZodForm<Input extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<DefaultValues<Input>>,
): UseFormReturn<Input, unknown, Output> {
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  schemas.set(form.control, schema);
  return form;
}

/** The values that differ from what the form opened with. An edit sends only these, and so undoes nobody else's. */
export function changesIn<Input extends FieldValues, Output>(
  { control, formState: { defaultValues } }: UseFormReturn<Input, unknown, Output>,
  values: Output,
): Partial<Output> {
  const before = schemas.get(control)?.safeParse(defaultValues).data ?? defaultValues;
  const changed = Object.entries(values as object).filter(([name, value]) =>
    differs(value, get(before, name)),
  );
  return Object.fromEntries(changed) as Partial<Output>;
}

/** Validates, then saves. A refusal lands beside the field that it names, or else in `FormError`. */
export function submitForm<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  save: (values: Output) => unknown,
): () => Promise<void> {
  return () =>
    form.handleSubmit(async (values) => {
      try {
        await asOneAction(() => save(values));
      } catch (error) {
        const field = isApiError(error) ? error.field : undefined;
        const isShown = field !== undefined && get(form.getValues(), field) !== undefined;
        form.setError(
          isShown ? (field as Path<Input>) : 'root.server',
          { message: errorMessage(error) },
          { shouldFocus: isShown },
        );
        revealFocusedField();
      }
    }, revealFocusedField)();
}

export function useIsSubmitting<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
): boolean {
  return useFormState({ control: form.control }).isSubmitting;
}

/** Unlike the library's `isDirty`, this takes a missing, null and empty value to be the same. */
export function useIsDirty<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
): boolean {
  const { defaultValues } = useFormState({ control: form.control });
  return Object.entries(useWatch({ control: form.control })).some(([name, value]) =>
    differs(value, get(defaultValues, name)),
  );
}
