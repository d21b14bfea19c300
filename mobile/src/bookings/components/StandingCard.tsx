import { type Booking, WEEKDAY_NAMES, formatDate, formatTimes, weekdayOf } from '@sports-complex/contract';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useCalendar } from '@/complex';
import { Badge, Card, Chip, ChipRow, Text } from '@/components/ui';
import { useMe } from '@/session';
import { NEXT_WEEKS } from '../api';
import { companyText } from '../booking-text';
import { useWeeksOf } from '../hooks';
import { PlaceHeading } from './PlaceHeading';

type Props = { standingId: string; nextWeeks: [Booking, ...Booking[]] };

/** A standing booking as one entry. Each week opens its own page, where it can be paid, moved or cancelled. */
export function StandingCard({ standingId, nextWeeks }: Props): ReactElement {
  const calendar = useCalendar();
  const [showsAll, setShowsAll] = useState(false);
  const allWeeks = useWeeksOf(standingId, showsAll).data;
  const weeks = (showsAll && allWeeks) || nextWeeks;
  const routineOf = (week: Booking): string =>
    `Every ${WEEKDAY_NAMES[weekdayOf(calendar.dateOf(week.starts_at))]}, ${formatTimes(calendar, week)}`;
  const isAlike = (a: Booking, b: Booking): boolean =>
    a.resource_id === b.resource_id && routineOf(a) === routineOf(b);
  // The desk may have moved a single week, even the first.
  const usual =
    nextWeeks.find((week) => nextWeeks.some((other) => other !== week && isAlike(other, week))) ??
    nextWeeks[0];
  const company = companyText({ ...usual, open_spots: 0 }, useMe().id);

  function labelOf(week: Booking): string {
    const day = formatDate(calendar.dateOf(week.starts_at));
    return isAlike(week, usual) ? day : `${day}, ${formatTimes(calendar, week)} · ${week.resource_name}`;
  }

  return (
    <Card>
      <PlaceHeading
        type={usual.resource_type}
        name={usual.resource_name}
        aside={<Badge label="Weekly" tone="primary" icon="repeat-outline" />}
      >
        <Text variant="small" weight="semibold" tabular>
          {routineOf(usual)}
        </Text>
        {company ? (
          <Text variant="small" tone="muted">
            {company}
          </Text>
        ) : null}
      </PlaceHeading>
      <ChipRow wrap>
        {weeks.map((week) => (
          <Chip
            key={week.id}
            label={labelOf(week)}
            variant="tint"
            onPress={() => router.push(`/bookings/${week.id}`)}
          />
        ))}
        {weeks === nextWeeks && weeks.length >= NEXT_WEEKS && (
          <Chip label="Later weeks" onPress={() => setShowsAll(true)} />
        )}
      </ChipRow>
    </Card>
  );
}
