import { type StaffBooking, countOf, minutesIn, openingDateOf, quoteOf } from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { useCatalog, useMoney, useToday } from '@/complex';
import { FormSheet, ListRow, Text, toast, useZodForm } from '@/components/ui';
import { useStartStanding } from '../hooks';
import { untilForm, usualUntil } from '../until';
import { describeWeekly } from '../wording';
import { UntilField } from './UntilField';

/** Makes a booking the first week of a standing one. */
export function RepeatSheet({ booking, onClose }: { booking: StaffBooking; onClose(): void }): ReactElement {
  const [catalog, money, today] = [useCatalog(), useMoney(), useToday()];
  const { resource_id, starts_at, ends_at, user_id, guests, price_set_by_staff } = booking;
  const first_date = openingDateOf(catalog, starts_at);
  const from = first_date > today ? first_date : today;
  const form = useZodForm(untilForm, { until: usualUntil(from) });
  const start = useStartStanding();
  const resource = catalog.resources.get(resource_id);
  const { price_cents } = resource && !price_set_by_staff ? quoteOf(catalog, resource, booking) : booking;

  async function save({ until }: { until: string }): Promise<void> {
    const made = await start.mutateAsync({
      booking_id: booking.id,
      resource_id,
      starts_at,
      ends_at,
      until,
      guests,
      player_ids: booking.players.map(({ id }) => id).filter((id) => id !== user_id),
      price_cents: price_set_by_staff ? price_cents : undefined,
      expected_price_cents: price_cents,
      ...(user_id ? { user_id } : { walk_in_name: booking.player_name, walk_in_phone: booking.phone }),
    });
    if (!made) return;
    onClose();
    toast.success(`${countOf(made.bookings.length - 1, 'more week')} booked`);
  }

  const time = catalog.calendar.timeOf(starts_at);
  return (
    <FormSheet
      form={form}
      title="Every week"
      submitLabel={`Book · ${money(price_cents)} a week`}
      onSubmit={save}
      onClose={onClose}
    >
      <ListRow
        dense
        icon="repeat"
        title={booking.player_name}
        subtitle={describeWeekly({ ...booking, first_date, time, minutes: minutesIn(booking) })}
      />
      <UntilField form={form} name="until" from={from} />
      <Text variant="small" tone="muted">
        Each week is a booking of its own, with the same players. Any that clash are listed first.
      </Text>
    </FormSheet>
  );
}
