import { type DayRange, localDate, openingDateOf } from '@sports-complex/contract';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { invalidate, useNow } from '@/api';
import { useCatalog } from '@/complex';
import { Button, Chip, ChipRow, DateField, FieldRow, QueryState, Screen } from '@/components/ui';
import { useExport, useMoneyReport } from '../hooks';
import { NAMED_RANGES, type RangeName } from '../ranges';
import { CourtUse } from './CourtUse';
import { Outstanding } from './Outstanding';
import { Takings } from './Takings';

const COLUMN = 'max-w-full shrink grow basis-[320px] gap-5';

function Report({ range }: { range: DayRange }): ReactElement {
  const exporting = useExport();
  return (
    <QueryState query={useMoneyReport(range)}>
      {(report) => (
        <View className="flex-row flex-wrap gap-x-8 gap-y-5">
          <View className={COLUMN}>
            <Takings report={report} />
            <Button
              label="Export as CSV"
              icon="download-outline"
              variant="secondary"
              size="small"
              writes
              loading={exporting.isPending}
              onPress={() => exporting.mutate(range)}
            />
          </View>
          <View className={COLUMN}>
            <CourtUse uses={report.court_use} />
          </View>
          <View className={COLUMN}>
            <Outstanding report={report} />
          </View>
        </View>
      )}
    </QueryState>
  );
}

function faultIn(date: string): string | undefined {
  return localDate.safeParse(date).error?.issues[0]?.message;
}

export function MoneyScreen({ from, to = from }: Partial<DayRange>): ReactElement {
  const today = openingDateOf(useCatalog(), useNow());
  const [choice, setChoice] = useState<RangeName | DayRange>(
    from && to && (from !== today || to !== today) ? { from, to } : 'Today',
  );
  const isNamed = typeof choice === 'string';
  const range = isNamed ? NAMED_RANGES[choice](today) : choice;
  const fromFault = faultIn(range.from);
  const toFault =
    faultIn(range.to) ?? (range.to < range.from ? 'The last day is before the first' : undefined);
  return (
    <Screen wide title="Money" backTo="/admin" onRefresh={() => invalidate('money')}>
      <ChipRow wrap>
        {(Object.keys(NAMED_RANGES) as RangeName[]).map((name) => (
          <Chip key={name} label={name} selected={choice === name} onPress={() => setChoice(name)} />
        ))}
        <Chip
          label="Other days"
          icon="calendar-outline"
          selected={!isNamed}
          onPress={() => setChoice(range)}
        />
      </ChipRow>
      {!isNamed && (
        <View className="max-w-dialog">
          <FieldRow>
            <DateField
              label="First day"
              value={range.from}
              error={fromFault}
              onChange={(day) => setChoice({ ...range, from: day })}
            />
            <DateField
              label="Last day"
              value={range.to}
              error={toFault}
              onChange={(day) => setChoice({ ...range, to: day })}
            />
          </FieldRow>
        </View>
      )}
      {!fromFault && !toFault && <Report range={range} />}
    </Screen>
  );
}
