import { SPORT_NAMES, formatShortLength } from '@sports-complex/contract';
import { type ReactElement, memo, useState } from 'react';
import { View } from 'react-native';
import { formatRange } from '@/availability';
import { Chip, ChipRow } from '@/components/ui';
import type { FilterOptions, Filters } from '../filters';
import { FilterSheet } from './FilterSheet';

type Props = { filters: Filters; options: FilterOptions; onChange(changes: Partial<Filters>): void };

function FilterBar({ filters, options, onChange }: Props): ReactElement {
  const [open, setOpen] = useState(false);
  const { sport, range, minutes, covered } = filters;
  const inForce = [minutes && formatShortLength(minutes), range && formatRange(range), covered && 'Covered'];
  const [first = formatRange(null), ...others] = inForce.filter((words) => typeof words === 'string');

  return (
    <View className="flex-row items-center gap-2 pr-5">
      <View className="flex-1">
        <ChipRow className="py-3 pl-5">
          {options.sports.map((option) => (
            <Chip
              key={option ?? 'all'}
              label={option ? SPORT_NAMES[option] : 'All'}
              selected={sport === option}
              // Each sport starts from its own usual length.
              onPress={() => option !== sport && onChange({ sport: option, minutes: null })}
            />
          ))}
        </ChipRow>
      </View>
      <Chip
        label={others.length > 0 ? `${first} +${others.length}` : first}
        accessibilityLabel={`Filters: ${[first, ...others].join(', ')}`}
        icon="options-outline"
        variant="tint"
        onPress={() => setOpen(true)}
      />
      {open && (
        <FilterSheet filters={filters} options={options} onChange={onChange} onClose={() => setOpen(false)} />
      )}
    </View>
  );
}

/** The filters are worked out anew for each day, and nearly always come out the same. */
export const CourtFilters = memo(
  FilterBar,
  (before, after) => before.onChange === after.onChange && JSON.stringify(before) === JSON.stringify(after),
);
