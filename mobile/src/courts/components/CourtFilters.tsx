import { SPORT_NAMES, formatShortLength } from '@sports-complex/contract';
import { type ReactElement, memo, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { formatRange } from '@/availability';
import { Chip, Icon } from '@/components/ui';
import type { FilterOptions, Filters } from '../filters';
import { FilterSheet } from './FilterSheet';

const CHIP_PADDING = 14;

type Props = { filters: Filters; options: FilterOptions; onChange(changes: Partial<Filters>): void };

type SportProps = Pick<FilterOptions, 'sports'> & Pick<Filters, 'sport'> & Pick<Props, 'onChange'>;

/** An arrow says that more follow, since the row can end just between two chips. */
function SportChips({ sports, sport, onChange }: SportProps): ReactElement {
  const [room, setRoom] = useState(0);
  const [needed, setNeeded] = useState(0);
  const [scrolled, setScrolled] = useState(0);
  return (
    <View className="flex-1">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={100}
        onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}
        onContentSizeChange={(width) => setNeeded(width)}
        onScroll={({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.x)}
      >
        <View className="flex-row gap-2 py-3 pl-5">
          {sports.map((option) => (
            <Chip
              key={option ?? 'all'}
              label={option ? SPORT_NAMES[option] : 'All'}
              selected={sport === option}
              // Each sport starts from its own usual length.
              onPress={() => option !== sport && onChange({ sport: option, minutes: null })}
            />
          ))}
        </View>
      </ScrollView>
      {needed - room - scrolled > CHIP_PADDING && (
        <View pointerEvents="none" className="absolute inset-y-0 -right-1 justify-center bg-white">
          <Icon name="chevron-forward" size={16} tone="muted" />
        </View>
      )}
    </View>
  );
}

function FilterBar({ filters, options, onChange }: Props): ReactElement {
  const [open, setOpen] = useState(false);
  const { sport, range, minutes, covered } = filters;
  const inForce = [minutes && formatShortLength(minutes), range && formatRange(range), covered && 'Covered'];
  const [first = formatRange(null), ...others] = inForce.filter((words) => typeof words === 'string');

  return (
    <View className="flex-row items-center gap-2 pr-5">
      <SportChips sports={options.sports} sport={sport} onChange={onChange} />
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
