import { formatDate, localDate, shiftDate } from '@sports-complex/contract';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Button, Chip, DateField, IconButton, Sheet } from '@/components/ui';
import type { DeskView } from '../useDeskView';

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

export function DayPicker({
  date,
  today,
  showDay,
}: Pick<DeskView, 'date' | 'today' | 'showDay'>): ReactElement {
  const [choosing, setChoosing] = useState(false);
  const isToday = date === today;
  const name = isToday ? `Today, ${formatDate(date)}` : formatDate(date);
  // The arrows stay put from day to day, so that they can be tapped again and again.
  return (
    <View className="flex-row items-center gap-1.5 lg:w-[290px]">
      <IconButton icon="arrow-back" label="Day before" onPress={() => showDay(shiftDate(date, -1))} />
      {!isToday && <Chip label="Today" variant="tint" onPress={() => showDay(today)} />}
      <View className="flex-1">
        <Chip label={name} accessibilityLabel={`${name}. Choose a day`} onPress={() => setChoosing(true)} />
      </View>
      <IconButton icon="arrow-forward" label="Day after" onPress={() => showDay(shiftDate(date, 1))} />
      {choosing && <DaySheet date={date} onDate={showDay} onClose={() => setChoosing(false)} />}
    </View>
  );
}
