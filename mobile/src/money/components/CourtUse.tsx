import { type HourUse, WEEKDAY_NAMES } from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PinnedText, Section, Text, type Tone } from '@/components/ui';
import { classes } from '@/lib/classes';

const FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

function shadeOf(percent: number): { fill: string; tone: Tone } {
  if (percent >= 75) return { fill: 'bg-primary', tone: 'inverse' };
  if (percent >= 50) return { fill: 'bg-primary/70', tone: 'inverse' };
  if (percent >= 25) return { fill: 'bg-primary-outline', tone: 'ink' };
  return percent > 0 ? { fill: 'bg-primary-tint', tone: 'primary' } : { fill: 'bg-field', tone: 'muted' };
}

function percentFull(uses: HourUse[]): number {
  const sum = (field: 'booked_minutes' | 'open_minutes'): number =>
    uses.reduce((total, use) => total + use[field], 0);
  return Math.round((100 * sum('booked_minutes')) / sum('open_minutes'));
}

function formatHour(hour: number): string {
  return `${String(hour % 24).padStart(2, '0')}:00`;
}

function Cell({ use }: { use: HourUse | undefined }): ReactElement {
  if (!use) return <View className="flex-1" />;
  const percent = percentFull([use]);
  const { fill, tone } = shadeOf(percent);
  return (
    <View
      accessible
      role="img"
      aria-label={`${WEEKDAY_NAMES[use.weekday]} ${formatHour(use.hour)}, ${percent}% full`}
      className={classes('min-h-7 flex-1 items-center justify-center rounded-md', fill)}
    >
      <Text variant="caption" weight="semibold" tone={tone} tabular>
        {percent}
      </Text>
    </View>
  );
}

/** How much of the courts' open time was booked, by weekday and hour. */
export function CourtUse({ uses }: { uses: HourUse[] }): ReactElement {
  if (!uses.some(({ booked_minutes }) => booked_minutes > 0))
    return (
      <Section title="How full the courts were">
        <Text tone="muted">No court was booked.</Text>
      </Section>
    );
  const weekdays = FROM_MONDAY.filter((weekday) => uses.some((use) => use.weekday === weekday));
  const hours = [...new Set(uses.map(({ hour }) => hour))].sort((a, b) => a - b);
  return (
    <Section title={`How full the courts were · ${percentFull(uses)}%`}>
      <PinnedText>
        <View className="gap-0.5">
          <View className="flex-row gap-0.5 pb-1 pl-12">
            {weekdays.map((weekday) => (
              <Text
                key={weekday}
                variant="caption"
                tone="muted"
                numberOfLines={1}
                className="flex-1 text-center"
              >
                {WEEKDAY_NAMES[weekday]?.slice(0, 3)}
              </Text>
            ))}
          </View>
          {hours.map((hour) => (
            <View key={hour} className="flex-row items-center gap-0.5">
              <Text variant="caption" tone="muted" tabular className="w-12">
                {formatHour(hour)}
              </Text>
              {weekdays.map((weekday) => (
                <Cell key={weekday} use={uses.find((use) => use.weekday === weekday && use.hour === hour)} />
              ))}
            </View>
          ))}
        </View>
      </PinnedText>
    </Section>
  );
}
