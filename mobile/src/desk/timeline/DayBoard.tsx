import { router } from 'expo-router';
import { type ComponentProps, type ReactElement, memo } from 'react';
import { View } from 'react-native';
import { Chip, ChipRow, EmptyState, useIsWide } from '@/components/ui';
import { type ColumnFilter, columnsOf, filtersFor, passes, scaleOf } from './layout';
import { Timeline, columnsFitting } from './Timeline';

type Props = Omit<ComponentProps<typeof Timeline>, 'columns' | 'scale'> & {
  filter: ColumnFilter;
  onFilter(filter: ColumnFilter): void;
};

function NothingToDraw({ hasCourts }: { hasCourts: boolean }): ReactElement {
  return (
    <View className="w-full max-w-form flex-1 self-center p-5">
      <EmptyState
        icon="calendar-clear-outline"
        title={hasCourts ? 'Closed on this day' : 'No courts to book'}
        action={
          hasCourts
            ? { label: 'Set opening hours', onPress: () => router.push('/admin/hours') }
            : { label: 'Add a court', onPress: () => router.push('/admin/courts') }
        }
      />
    </View>
  );
}

type FilterChipProps = Pick<Props, 'filter' | 'onFilter'> & { value: ColumnFilter; label: string };

const FilterChip = memo(function FilterChip({ value, label, filter, onFilter }: FilterChipProps) {
  return <Chip label={label} selected={value === filter} onPress={() => onFilter(value)} />;
});

/** The timeline, under a choice of sports when the courts don't all fit. */
export function DayBoard({ filter: wanted, onFilter, ...timeline }: Props): ReactElement {
  const { catalog, day } = timeline.scene;
  const scale = scaleOf(catalog, day, useIsWide());
  const columns = columnsOf(catalog, day);
  if (!scale || columns.length === 0) return <NothingToDraw hasCourts={columns.length > 0} />;

  const filters = filtersFor(columns);
  const offersChoice = filters.length > 2 && columns.length > columnsFitting(timeline.width);
  const filter = offersChoice && filters.some(({ value }) => value === wanted) ? wanted : 'all';
  return (
    <>
      {offersChoice && (
        <ChipRow className="px-4 pt-2 lg:pt-0">
          {filters.map(({ value, label }) => (
            <FilterChip key={value} value={value} label={label} filter={filter} onFilter={onFilter} />
          ))}
        </ChipRow>
      )}
      <Timeline
        key={filter}
        {...timeline}
        scale={scale}
        columns={columns.filter((column) => passes(column, filter))}
      />
    </>
  );
}
