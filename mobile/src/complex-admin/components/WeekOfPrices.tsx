import {
  type Catalog,
  type Court,
  MINUTE,
  type QuoteLine,
  WEEK_FROM_MONDAY,
  calendarFromOffsets,
  formatWeekday,
  openSpan,
  quoteOf,
  shiftDate,
} from '@sports-complex/contract';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { formatRange, widestRange } from '@/availability';
import { priceGroupsOf, useCatalog, useMoney } from '@/complex';
import { Card, Chip, ChipRow, Section, Text, type Tone } from '@/components/ui';
import { classes } from '@/lib/classes';

/** Any Monday will do, on clocks that never change. */
const A_MONDAY = '2024-01-01';
const STEADY_CLOCKS = calendarFromOffsets([]);

const CHARACTER_WIDTH = 6.6;
const BAND_PADDING = 8;

type Look = { fill: string; tone: Tone };
const OWN_PRICE: Look = { fill: 'bg-primary-tint', tone: 'primary' };
const CHEAPER: Look = { fill: 'bg-success-tint', tone: 'success' };
const DEARER: Look = { fill: 'bg-gold-soft', tone: 'gold' };
const DEAREST: Look = { fill: 'bg-gold', tone: 'ink' };

/** `from` counts minutes from the day's first midnight. */
type Band = QuoteLine & { from: number; time: string };

function weekOf(catalog: Catalog, court: Court): { name: string; bands: Band[] }[] {
  const steady = { ...catalog, calendar: STEADY_CLOCKS };
  return WEEK_FROM_MONDAY.map((_, index) => {
    const date = shiftDate(A_MONDAY, index);
    const open = openSpan(steady, date);
    const bands: Band[] = [];
    let start = Date.parse(open?.starts_at ?? date);
    for (const line of open ? quoteOf(steady, court, open).lines : []) {
      bands.push({ ...line, from: (start - Date.parse(date)) / MINUTE, time: STEADY_CLOCKS.timeOf(start) });
      start += line.minutes * MINUTE;
    }
    return { name: formatWeekday(date), bands };
  });
}

/** What an hour costs through the week, once all the rows are laid over the courts' own prices. */
export function WeekOfPrices(): ReactNode {
  const catalog = useCatalog();
  const money = useMoney();
  const groups = priceGroupsOf(catalog);
  const [shownId, setShownId] = useState<string>();
  const [dayWidth, setDayWidth] = useState(0);
  const group = groups.find(({ courts }) => courts.some(({ id }) => id === shownId)) ?? groups[0];
  if (!group) return null;

  const [court] = group.courts;
  const week = weekOf(catalog, court);
  const range = widestRange(catalog.hours);
  const widthOf = (minutes: number): number => (minutes / 60 / (range.to - range.from)) * dayWidth;
  const rates = [
    ...new Set(week.flatMap(({ bands }) => bands.map((band) => band.price_per_hour_cents))),
  ].sort((a, b) => a - b);
  const dearer = rates.filter((rate) => rate > court.price_per_hour_cents);
  function lookOf(rate: number): Look {
    if (dearer.includes(rate)) return dearer.length > 1 && rate === dearer.at(-1) ? DEAREST : DEARER;
    return rate === court.price_per_hour_cents ? OWN_PRICE : CHEAPER;
  }

  return (
    <Section title={`An hour's price, ${formatRange(range)}`}>
      <ChipRow wrap>
        {groups.map(({ name, courts: [{ id }] }) => (
          <Chip key={id} label={name} selected={id === court.id} onPress={() => setShownId(id)} />
        ))}
      </ChipRow>
      <Card className="gap-1">
        {week.map(({ name, bands }) => (
          <View
            key={name}
            accessible
            role="img"
            aria-label={`${name}: ${bands.map((band) => `${money(band.price_per_hour_cents)} from ${band.time}`).join(', ') || 'closed'}`}
            className="flex-row items-center"
          >
            <Text variant="small" weight="semibold" maxFontSizeMultiplier={1.2} className="w-10">
              {name}
            </Text>
            <View
              className="h-11 flex-1 justify-center"
              onLayout={({ nativeEvent }) => setDayWidth(nativeEvent.layout.width)}
            >
              {bands.length === 0 && (
                <Text variant="caption" tone="muted">
                  Closed
                </Text>
              )}
              {bands.map(({ from, minutes, time, price_per_hour_cents: rate }) => {
                const { fill, tone } = lookOf(rate);
                const ifFits = (text: string): string =>
                  text.length * CHARACTER_WIDTH + BAND_PADDING <= widthOf(minutes) ? text : '';
                const words = {
                  variant: 'caption',
                  tone,
                  numberOfLines: 1,
                  maxFontSizeMultiplier: 1.2,
                } as const;
                return (
                  <View
                    key={from}
                    className="absolute inset-y-0 pr-0.5"
                    style={{ left: widthOf(from - range.from * 60), width: widthOf(minutes) }}
                  >
                    <View
                      className={classes('flex-1 justify-center overflow-hidden rounded-lg pl-1.5', fill)}
                    >
                      <Text {...words} weight="bold">
                        {ifFits(money(rate))}
                      </Text>
                      <Text {...words} tabular>
                        {ifFits(time)}
                      </Text>
                    </View>
                  </View>
                );
              })}
            </View>
          </View>
        ))}
        <View className="mt-2 flex-row flex-wrap gap-x-4 gap-y-1">
          {rates.map((rate) => (
            <View key={rate} className="flex-row items-center gap-1.5">
              <View className={classes('size-3.5 rounded', lookOf(rate).fill)} />
              <Text variant="caption" tone="muted">
                {money(rate)}
                {rate === court.price_per_hour_cents && ", the court's own"}
              </Text>
            </View>
          ))}
        </View>
      </Card>
    </Section>
  );
}
