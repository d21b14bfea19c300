import { SPORT_NAMES, type Sport } from '@sports-complex/contract';
import { type ReactElement, useState } from 'react';
import { Button, Chip, ChipRow, ChoiceField, Sheet } from '@/components/ui';
import { useComplex } from '@/complex';
import { remember } from '@/lib/preferences';
import { type TimeRange, formatHour, formatRange, partsOfDay, widestRange } from '../time-range';

function hoursFrom(first: number, last: number): { value: string; label: string }[] {
  return Array.from({ length: last - first + 1 }, (_, index) => ({
    value: String(first + index),
    label: formatHour(first + index),
  }));
}

type Props = { sports: Sport[]; sport: Sport | null; range: TimeRange | null };

export function CourtFilters({ sports, sport, range }: Props): ReactElement {
  const widest = widestRange(useComplex().hours);
  const [open, setOpen] = useState(false);
  const { from, to } = range ?? widest;
  const close = (): void => setOpen(false);

  function pick(chosen: TimeRange | null): void {
    remember({ range: chosen });
    close();
  }

  return (
    <>
      <ChipRow className="px-5 py-3">
        <Chip
          label={formatRange(range)}
          accessibilityLabel={`Time range: ${formatRange(range)}`}
          icon="options-outline"
          variant="tint"
          onPress={() => setOpen(true)}
        />
        <Chip label="All" selected={sport === null} onPress={() => remember({ sport: null })} />
        {sports.map((option) => (
          <Chip
            key={option}
            label={SPORT_NAMES[option]}
            selected={sport === option}
            onPress={() => remember({ sport: option })}
          />
        ))}
      </ChipRow>
      <Sheet
        open={open}
        title="Time range"
        onClose={close}
        footer={<Button label="Show these times" onPress={close} />}
      >
        <ChipRow wrap>
          <Chip label="Any time" variant="tint" onPress={() => pick(null)} />
          {partsOfDay(widest).map((part) => (
            <Chip key={part.name} label={part.name} variant="tint" onPress={() => pick(part.range)} />
          ))}
        </ChipRow>
        <ChoiceField
          label="From"
          options={hoursFrom(widest.from, widest.to - 1)}
          value={String(from)}
          onChange={(hour) => remember({ range: { from: Number(hour), to: Math.max(to, Number(hour) + 1) } })}
        />
        <ChoiceField
          label="Until"
          options={hoursFrom(from + 1, widest.to)}
          value={String(to)}
          onChange={(hour) => remember({ range: { from, to: Number(hour) } })}
        />
      </Sheet>
    </>
  );
}
