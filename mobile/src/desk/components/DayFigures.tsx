import type { DeskDay } from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useCatalog, useMoney } from '@/complex';
import { Text } from '@/components/ui';
import { fullnessOf } from '../timeline/layout';

function Figure({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Text variant="small" tone="muted">
      {`${label} `}
      <Text variant="small" weight="bold" tabular>
        {value}
      </Text>
    </Text>
  );
}

export function DayFigures({ day }: { day: DeskDay }): ReactElement {
  const money = useMoney();
  return (
    <View role="group" aria-label="The day's figures" className="shrink flex-row flex-wrap gap-x-3">
      <Figure label="Taken" value={money(day.taken_cents)} />
      <Figure label="Owed" value={money(day.unpaid_cents)} />
      <Figure label="Full" value={`${fullnessOf(useCatalog(), day)}%`} />
    </View>
  );
}
