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
import { errorMessage, isApiError } from '@/api';

export function useZodForm<Input extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<DefaultValues<Input>>,
): UseFormReturn<Input, unknown, Output> {
  return useForm({ resolver: zodResolver(schema), defaultValues });
}

/** Validates, then saves. A refusal lands beside the field that it names, or else in `FormError`. */
export function submitForm<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  save: (values: Output) => unknown,
): () => Promise<void> {
  return () =>
    form.handleSubmit(async (values) => {
      try {
        await save(values);
      } catch (error) {
        const field = isApiError(error) ? error.field : undefined;
        const isShown = field !== undefined && get(form.getValues(), field) !== undefined;
        form.setError(
          isShown ? (field as Path<Input>) : 'root.server',
          { message: errorMessage(error) },
          { shouldFocus: isShown },
        );
      }
    })();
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
  return Object.entries(useWatch({ control: form.control })).some(
    ([name, value]) => JSON.stringify(value ?? '') !== JSON.stringify(get(defaultValues, name) ?? ''),
  );
}
