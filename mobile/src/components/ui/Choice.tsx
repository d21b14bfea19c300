import type { ReactNode } from 'react';
import { View } from 'react-native';
import { classes } from '@/lib/classes';
import { Chip } from './Chip';
import { Field } from './Field';
import { Pressable } from './Pressable';
import { useIsCramped } from './room';
import { useIsDark } from './Surface';
import { Text } from './Text';

export type ChoiceProps<T> = {
  label: string;
  options: readonly { value: T; label: string; disabled?: boolean }[];
  value: T | null | undefined;
  onChange: (value: T) => void;
};

export function Segmented<T>({ label, options, value, onChange }: ChoiceProps<T>): ReactNode {
  const dark = useIsDark();
  const stacks = useIsCramped() && options.length > 2;
  const chosenTone = dark ? 'ink' : 'inverse';
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={classes(
        'rounded-2xl p-1',
        !stacks && 'flex-row',
        dark ? 'bg-chrome-raised' : 'bg-primary-tint',
      )}
    >
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Pressable
            key={String(option.value)}
            role="radio"
            aria-checked={chosen}
            disabled={option.disabled}
            onPress={() => onChange(option.value)}
            className={classes(
              'min-h-11 items-center justify-center rounded-control px-2 py-1 active:opacity-70',
              !stacks && 'flex-1',
              chosen && (dark ? 'bg-gold' : 'bg-primary'),
              option.disabled && 'opacity-50',
            )}
          >
            <Text
              variant="small"
              weight="semibold"
              tone={chosen ? chosenTone : 'muted'}
              className="text-center"
            >
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

export function ChoiceField<T>({
  label,
  options,
  value,
  onChange,
  error,
}: ChoiceProps<T> & { error?: string }): ReactNode {
  return (
    <Field label={label} error={error}>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            role="radio"
            label={option.label}
            disabled={option.disabled}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </Field>
  );
}

export type ChoicesProps<T> = Pick<ChoiceProps<T>, 'label' | 'options'> & {
  value: readonly T[] | null | undefined;
  /** Gets the values in the order in which they were picked. */
  onChange: (values: T[]) => void;
  hint?: string;
  error?: string;
};

export function ChoicesField<T>({ options, value, onChange, ...field }: ChoicesProps<T>): ReactNode {
  const picked = value ?? [];
  return (
    <Field {...field}>
      <View role="group" aria-label={field.label} className="flex-row flex-wrap gap-2">
        {options.map((option) => {
          const isPicked = picked.includes(option.value);
          return (
            <Chip
              key={String(option.value)}
              label={option.label}
              icon={isPicked ? 'checkmark' : undefined}
              disabled={option.disabled}
              selected={isPicked}
              onPress={() =>
                onChange(
                  isPicked ? picked.filter((other) => other !== option.value) : [...picked, option.value],
                )
              }
            />
          );
        })}
      </View>
    </Field>
  );
}
