import { WEEKDAY_NAMES, WEEK_FROM_MONDAY } from '@sports-complex/contract';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { invalidate } from '@/api';
import { useComplex } from '@/complex';
import { ListRow, Notice, Screen, Text } from '@/components/ui';
import { describeHours } from '../week';
import { HoursSheet } from './HoursSheet';
import { ShorterSlotsNotice } from './ShorterSlotsNotice';

export function HoursScreen(): ReactElement {
  const { hours, time_zone } = useComplex();
  const [edited, setEdited] = useState<number>();
  return (
    <Screen title="Opening hours" backTo="/admin" onRefresh={() => invalidate('complex')}>
      {hours.length === 0 && (
        <Notice tone="warning" title="Nothing can be booked yet" message="Tap a day to set its hours." />
      )}
      <ShorterSlotsNotice />
      <View className="gap-2.5">
        {WEEK_FROM_MONDAY.map((weekday) => (
          <ListRow
            dense
            key={weekday}
            title={WEEKDAY_NAMES[weekday] ?? ''}
            subtitle={describeHours(hours.find((day) => day.weekday === weekday))}
            onPress={() => setEdited(weekday)}
          />
        ))}
      </View>
      <Text variant="small" tone="muted">
        Times are in {time_zone}. To close for a single date, block the courts instead.
      </Text>
      {edited !== undefined && <HoursSheet weekday={edited} onClose={() => setEdited(undefined)} />}
    </Screen>
  );
}
