import { formatMoney, parseMoney } from '@sports-complex/contract';
import { type ReactNode, useState } from 'react';
import { useComplex } from '@/complex';
import { TextField, type TextFieldProps } from './TextField';

/** The value is null while the text is empty or not a number. */
export type NumberFieldProps = Omit<TextFieldProps, 'value' | 'onChange'> & {
  value: number | null | undefined;
  onChange: (value: number | null) => void;
};

type Notation = {
  parse: (typed: string) => number | null;
  format: (value: number) => string;
  /** Why this text gave no value, where the form's own message wouldn't say. */
  explain?: (typed: string) => string | false;
};

function ParsedField({
  value = null,
  onChange,
  parse,
  format,
  explain,
  ...field
}: NumberFieldProps & Notation): ReactNode {
  const [typed, setTyped] = useState('');
  // What was typed stays as it is ("40,5") unless the value has been changed from outside.
  const formatted = value === null ? '' : format(value);
  return (
    <TextField
      {...field}
      error={field.error && ((value === null && explain?.(typed)) || field.error)}
      value={parse(typed) === value ? typed : formatted}
      onChangeText={(text) => {
        setTyped(text);
        onChange(parse(text));
      }}
    />
  );
}

function formatAmount(cents: number): string {
  return (cents / 100).toFixed(cents % 100 === 0 ? 0 : 2);
}

function explainAmount(typed: string): string | false {
  return /^\D*\d{1,3}\.\d{3}\D*$/.test(typed) && 'Leave the dot out for thousands, or give two decimals';
}

function parseWhole(typed: string): number | null {
  return /^\s*\d{1,9}\s*$/.test(typed) ? Number(typed) : null;
}

/** From here on, a separator or a zero too many is easy to miss. */
const LARGE_CENTS = 100_000;

/** Reads an amount as it is written in the complex's currency, and shows how it read a large one. */
export function MoneyField(field: NumberFieldProps): ReactNode {
  const { currency } = useComplex();
  const cents = field.value ?? 0;
  const reading = cents >= LARGE_CENTS && `That is ${formatMoney(cents, currency)}.`;
  return (
    <ParsedField
      keyboardType="decimal-pad"
      {...field}
      hint={[reading, field.hint].filter(Boolean).join(' ')}
      parse={(typed) => parseMoney(typed, currency)}
      format={formatAmount}
      explain={explainAmount}
    />
  );
}

export function NumberField(field: NumberFieldProps): ReactNode {
  return <ParsedField keyboardType="number-pad" {...field} parse={parseWhole} format={String} />;
}
