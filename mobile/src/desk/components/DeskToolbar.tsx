import { formatDate, localDate, shiftDate } from '@sports-complex/contract';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useComplex } from '@/complex';
import { Button, Chip, ChipRow, DateField, IconButton, Sheet } from '@/components/ui';
import { type DeskFilter, filterOptions } from '../desk-filter';

type DaySheetProps = { date: string; onDate(date: string): void; onClose(): void };

function DaySheet({ date, onDate, onClose }: DaySheetProps): ReactElement {
  const [chosen, setChosen] = useState(date);
  function show(): void {
    onDate(chosen);
    onClose();
  }
  return (
    <Sheet
      open
      title="Choose a day"
      onClose={onClose}
      footer={<Button label="Show this day" disabled={!localDate.safeParse(chosen).success} onPress={show} />}
    >
      <DateField label="Day" value={chosen} onChange={setChosen} />
    </Sheet>
  );
}

type Props = {
  date: string;
  today: string;
  filter: DeskFilter;
  onDate(date: string): void;
  onFilter(filter: DeskFilter): void;
  onFind(): void;
};

export function DeskToolbar({ date, today, filter, onDate, onFilter, onFind }: Props): ReactElement {
  const { courts } = useComplex();
  const [choosing, setChoosing] = useState(false);
  const isToday = date === today;
  const name = isToday ? `Today, ${formatDate(date)}` : formatDate(date);
  return (
    <View className="gap-2 lg:flex-row lg:justify-between lg:gap-8">
      <View className="flex-row items-center gap-1.5 lg:w-[340px]">
        <IconButton icon="arrow-back" label="Day before" onPress={() => onDate(shiftDate(date, -1))} />
        {!isToday && <Chip label="Today" variant="tint" onPress={() => onDate(today)} />}
        <View className="flex-1">
          <Chip
            label={name}
            accessibilityLabel={`${name}. Choose a day`}
            icon={isToday ? 'calendar-outline' : undefined}
            onPress={() => setChoosing(true)}
          />
        </View>
        <IconButton icon="arrow-forward" label="Day after" onPress={() => onDate(shiftDate(date, 1))} />
      </View>
      <View className="-mx-5 shrink">
        <ChipRow className="px-5">
          <Chip
            label="Find"
            accessibilityLabel="Find a booking"
            icon="search"
            variant="tint"
            onPress={onFind}
          />
          {filterOptions(courts).map(({ value, label }) => (
            <Chip key={value} label={label} selected={value === filter} onPress={() => onFilter(value)} />
          ))}
        </ChipRow>
      </View>
      {choosing && <DaySheet date={date} onDate={onDate} onClose={() => setChoosing(false)} />}
    </View>
  );
}
