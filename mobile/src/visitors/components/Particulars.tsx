import {
  WEEK_FROM_MONDAY,
  countOf,
  formatChoices,
  formatShortLength,
  formatWeekdays,
} from '@sports-complex/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card, Section, Text } from '@/components/ui';
import { type PriceGroup, describeRowTime, priceGroupsOf, useCatalog, useMoney } from '@/complex';

function Line({ name, value }: { name: string; value: string }): ReactNode {
  return (
    <View className="flex-row justify-between gap-3">
      <Text variant="small" className="flex-1">
        {name}
      </Text>
      <Text variant="small" weight="semibold" tabular>
        {value}
      </Text>
    </View>
  );
}

/** "3 courts, 2 covered · 1 h or 1 h 30" */
function describeCourts({ courts }: PriceGroup): string {
  const covered = courts.filter((court) => court.covered).length;
  const cover = covered === courts.length ? ', covered' : `, ${covered} covered`;
  const lengths = [...new Set(courts.flatMap(({ lengths_minutes }) => lengths_minutes ?? []))].sort(
    (a, b) => a - b,
  );
  return [
    countOf(courts.length, 'court') + (covered > 0 ? cover : ''),
    formatChoices(lengths.map(formatShortLength)),
  ]
    .filter(Boolean)
    .join(' · ');
}

export function Prices(): ReactNode {
  const catalog = useCatalog();
  const money = useMoney();
  const groups = priceGroupsOf(catalog);
  const kiosks = catalog.kiosks.filter(({ active }) => active);
  if (groups.length + kiosks.length === 0) return null;
  return (
    <Section title="Prices">
      {groups.map((group) => (
        <Card key={group.courts[0].id} className="gap-1.5">
          <View>
            <Text weight="bold">{group.name}</Text>
            <Text variant="small" tone="muted">
              {describeCourts(group)}
            </Text>
          </View>
          {group.rows.map((row, index) => (
            <Line
              key={index}
              name={row.label ? `${row.label}: ${describeRowTime(row)}` : describeRowTime(row)}
              value={`${money(row.price_per_hour_cents)} / h`}
            />
          ))}
          <Line
            name={group.rows.length > 0 ? 'Other times' : 'At any time'}
            value={`${money(group.courts[0].price_per_hour_cents)} / h`}
          />
        </Card>
      ))}
      {kiosks.length > 0 && (
        <Card className="gap-1.5">
          <View>
            <Text weight="bold">Barbecue kiosks</Text>
            <Text variant="small" tone="muted">
              For{' '}
              {formatChoices(
                catalog.rules.kiosk_periods.map(({ name, from, to }) => `${name} (${from}–${to})`),
              )}
            </Text>
          </View>
          {kiosks.map(({ id, name, capacity, price_cents }) => (
            <Line
              key={id}
              name={`${name}, up to ${countOf(capacity, 'person', 'people')}`}
              value={money(price_cents)}
            />
          ))}
        </Card>
      )}
    </Section>
  );
}

export function Hours(): ReactNode {
  const { hours } = useCatalog();
  if (hours.length === 0) return null;
  const daysByHours = new Map<string, number[]>();
  for (const weekday of WEEK_FROM_MONDAY) {
    const day = hours.find((other) => other.weekday === weekday);
    const times = day ? `${day.opens}–${day.closes}` : 'Closed';
    daysByHours.set(times, [...(daysByHours.get(times) ?? []), weekday]);
  }
  return (
    <Section title="Opening hours">
      <Card className="gap-1.5">
        {[...daysByHours].map(([times, weekdays]) => (
          <Line key={times} name={formatWeekdays(weekdays)} value={times} />
        ))}
      </Card>
    </Section>
  );
}
