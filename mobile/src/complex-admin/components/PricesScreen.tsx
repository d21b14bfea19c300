import type { PriceRow } from '@sports-complex/contract';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { invalidate } from '@/api';
import { describeRowTime, nameCourts, useCatalog, useMoney } from '@/complex';
import { Button, EmptyState, ListRow, Screen, Section, Text, useIsWide } from '@/components/ui';
import { classes } from '@/lib/classes';
import { PriceRowSheet } from './PriceRowSheet';
import { WeekOfPrices } from './WeekOfPrices';

export function PricesScreen(): ReactElement {
  const catalog = useCatalog();
  const money = useMoney();
  const isWide = useIsWide();
  const [edited, setEdited] = useState<{ row?: PriceRow }>();

  if (!catalog.courts.some(({ active }) => active)) {
    const action = { label: 'Add a court', onPress: () => router.push('/admin/courts') };
    return (
      <Screen title="Prices" backTo="/admin">
        <EmptyState icon="pricetags-outline" title="No courts to price yet" action={action} />
      </Screen>
    );
  }

  return (
    <Screen title="Prices" backTo="/admin" wide={isWide} onRefresh={() => invalidate('complex')}>
      <View className={classes('gap-6', isWide && 'flex-row')}>
        <View className={classes(isWide && 'w-[340px]')}>
          <Section title="Peak and off-peak">
            {catalog.prices.map((row, index) => (
              <ListRow
                key={index}
                title={[row.label, `${money(row.price_per_hour_cents)} an hour`].filter(Boolean).join(' · ')}
                subtitle={`${nameCourts(catalog, row.court_ids)}\n${describeRowTime(row)}`}
                onPress={() => setEdited({ row })}
              />
            ))}
            <Text variant="small" tone="muted">
              {catalog.prices.length === 0
                ? 'Each court costs its own price at all hours. Add a price for evenings, weekends or quiet times.'
                : "Where two overlap, the one further down wins. A court's own price covers the rest. Bookings already made keep their price."}
            </Text>
            <Button label="Add a price" icon="add" writes onPress={() => setEdited({})} />
          </Section>
        </View>
        <View className={classes(isWide && 'flex-1')}>
          <WeekOfPrices />
        </View>
      </View>
      {edited && <PriceRowSheet {...edited} onClose={() => setEdited(undefined)} />}
    </Screen>
  );
}
