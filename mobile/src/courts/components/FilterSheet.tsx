import { formatShortLength } from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { type TimeRange, formatHour, partsOfDay, widestRange } from '@/availability';
import { Button, Chip, ChipRow, ChoiceField, Field, Sheet, Toggle } from '@/components/ui';
import { useComplex } from '@/complex';
import type { FilterOptions, Filters } from '../filters';

function hoursFrom(first: number, last: number): { value: number; label: string }[] {
  return Array.from({ length: last - first + 1 }, (_, index) => ({
    value: first + index,
    label: formatHour(first + index),
  }));
}

type Props = {
  filters: Filters;
  options: FilterOptions;
  onChange(changes: Partial<Filters>): void;
  onClose(): void;
};

export function FilterSheet({ filters, options, onChange, onClose }: Props): ReactElement {
  const widest = widestRange(useComplex().hours);
  const { from, to } = filters.range ?? widest;

  function pick(range: TimeRange | null): void {
    onChange({ range });
    onClose();
  }

  return (
    <Sheet
      open
      title="Filters"
      onClose={onClose}
      footer={<Button label="Show these times" onPress={onClose} />}
    >
      {options.lengths.length > 1 && (
        <ChoiceField
          label="Length"
          options={options.lengths.map((value) => ({
            value,
            label: value ? formatShortLength(value) : 'Any that fits',
          }))}
          value={filters.minutes}
          onChange={(minutes) => onChange({ minutes })}
        />
      )}
      {options.hasCover && (
        <Toggle
          label="Covered courts only"
          value={filters.covered}
          onChange={(covered) => onChange({ covered })}
        />
      )}
      <Field label="Time range">
        <ChipRow wrap>
          <Chip label="Any time" variant="tint" onPress={() => pick(null)} />
          {partsOfDay(widest).map((part) => (
            <Chip key={part.name} label={part.name} variant="tint" onPress={() => pick(part.range)} />
          ))}
        </ChipRow>
      </Field>
      <ChoiceField
        label="From"
        options={hoursFrom(widest.from, widest.to - 1)}
        value={from}
        onChange={(hour) => onChange({ range: { from: hour, to: Math.max(to, hour + 1) } })}
      />
      <ChoiceField
        label="Until"
        options={hoursFrom(from + 1, widest.to)}
        value={to}
        onChange={(hour) => onChange({ range: { from, to: hour } })}
      />
    </Sheet>
  );
}
