import { METHOD_NAMES, type MoneyReport, TILL_METHODS, totalTaken } from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useMoney } from '@/complex';
import { Card, Section } from '@/components/ui';
import { AmountLine } from './AmountLine';
import { Figure } from './Figure';

export function Takings({
  report: { taken_cents, taken_for_cents, staff },
}: {
  report: MoneyReport;
}): ReactElement {
  const money = useMoney();
  return (
    <>
      <Figure label="Taken" cents={totalTaken(taken_cents)}>
        <View className="gap-1">
          {TILL_METHODS.filter((method) => method !== 'other' || taken_cents.other !== 0).map((method) => (
            <AmountLine key={method} label={METHOD_NAMES[method]} cents={taken_cents[method]} />
          ))}
        </View>
      </Figure>
      {staff.length > 0 && (
        <>
          <Section title="Taken for">
            <Card>
              <AmountLine label="Bookings" cents={taken_for_cents.bookings} />
              <AmountLine label="Event fees" cents={taken_for_cents.fees} />
              <AmountLine label="Top-ups of credit" cents={taken_for_cents.top_ups} />
            </Card>
          </Section>
          <Section title="Taken by">
            <Card>
              {staff.map(({ id, name, taken_cents: own }) => (
                <AmountLine
                  key={id}
                  label={name ?? 'Not recorded'}
                  cents={totalTaken(own)}
                  detail={TILL_METHODS.filter((method) => own[method] !== 0)
                    .map((method) => `${METHOD_NAMES[method]} ${money(own[method])}`)
                    .join(' · ')}
                />
              ))}
            </Card>
          </Section>
        </>
      )}
    </>
  );
}
