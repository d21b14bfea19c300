import { formatMoney, parseMoney } from '@sports-complex/contract';
import { type ReactNode, useState } from 'react';
import { useComplex } from '@/complex';
import { TextField, type TextFieldProps } from './TextField';

/** The value is null while the text is empty or not a number. */
export type NumberFieldProps = Omit<TextFieldProps, 'value' | 'onChange'> & {
  value: number | null | undefined;
  onChange: (value: number | null) => void;
};

type Notation = { parse: (typed: string) => number | null; format: (value: number) => string };

function ParsedField({
  value = null,
  onChange,
  parse,
  format,
  ...field
}: NumberFieldProps & Notation): ReactNode {
  const [typed, setTyped] = useState('');
  // What was typed stays as it is ("40,5") unless the value has been changed from outside.
  const formatted = value === null ? '' : format(value);
  return (
    <TextField
      {...field}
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
    />
  );
}

export function NumberField(field: NumberFieldProps): ReactNode {
  return <ParsedField keyboardType="number-pad" {...field} parse={parseWhole} format={String} />;
}
