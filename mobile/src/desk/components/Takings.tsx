import type { DeskDay } from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useMoney } from '@/complex';
import { Button, Card, Section, Text, type Tone } from '@/components/ui';

function Totals({ day }: { day: DeskDay }): ReactElement[] {
  const money = useMoney();
  const toPayBack = day.refunds_owed.reduce((sum, { price_cents }) => sum + price_cents, 0);
  const totals: { label: string; cents: number; tone?: Tone }[] = [
    { label: 'Paid at the desk', cents: day.paid_at_desk_cents },
    { label: 'Paid in the app', cents: day.paid_in_app_cents },
    { label: 'Still owed', cents: day.unpaid_cents, tone: 'warning' },
  ];
  if (toPayBack > 0) totals.push({ label: 'Refunds due', cents: toPayBack, tone: 'danger' });
  return totals.map(({ label, cents, tone }) => (
    <View key={label} accessible className="flex-row flex-wrap items-center justify-between gap-x-3">
      <Text tone="muted">{label}</Text>
      <Text variant="heading" tone={tone} tabular>
        {money(cents)}
      </Text>
    </View>
  ));
}

export function TakingsCard({ day }: { day: DeskDay }): ReactElement {
  return (
    <Section title="The day's takings">
      <Card>
        <Totals day={day} />
      </Card>
    </Section>
  );
}

/** A wide screen has room to keep the takings in view. */
export function TakingsBar({ day, onList }: { day: DeskDay; onList(): void }): ReactElement {
  return (
    <View
      role="group"
      aria-label="The day's takings"
      className="flex-row flex-wrap items-center justify-center gap-x-10 border-t border-line px-5 py-1"
    >
      <Totals day={day} />
      <Button label="Who owes" icon="list" variant="ghost" size="small" onPress={onList} />
    </View>
  );
}
