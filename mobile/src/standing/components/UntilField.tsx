import { MAX_STANDING_DAYS, shiftDate } from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { type FieldValues, type Path, type UseFormReturn, useController } from 'react-hook-form';
import { View } from 'react-native';
import { Chip, ChipRow, DateField } from '@/components/ui';
import { TERMS } from '../until';

type Props<Input extends FieldValues, Output> = {
  form: UseFormReturn<Input, unknown, Output>;
  name: Path<Input>;
  /** The day from which the usual terms count. */
  from: string;
  /** The day from which the year's limit counts, when that is earlier. */
  yearFrom?: string;
};

export function UntilField<I extends FieldValues, O>({
  form,
  name,
  from,
  yearFrom = from,
}: Props<I, O>): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name });
  const terms = TERMS.map(({ label, weeks }) => ({ label, until: shiftDate(from, 7 * weeks) })).filter(
    ({ until }) => until <= shiftDate(yearFrom, MAX_STANDING_DAYS),
  );
  return (
    <View className="gap-2">
      <DateField
        label="Until"
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
      <ChipRow wrap>
        {terms.map(({ label, until }) => (
          <Chip
            key={label}
            label={label}
            selected={until === field.value}
            onPress={() => field.onChange(until)}
          />
        ))}
      </ChipRow>
    </View>
  );
}
