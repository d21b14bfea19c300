import { type MemberBooking, formatSpan, openingDateOf } from '@sports-complex/contract';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useCatalog, useMoney } from '@/complex';
import {
  Badge,
  ListRow,
  LoadMore,
  QueryState,
  Section,
  Segmented,
  SkeletonList,
  Text,
} from '@/components/ui';
import { useMemberBookings } from '../hooks';

const WHENS = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
] as const;

function BookingRow({ booking }: { booking: MemberBooking }): ReactElement {
  const catalog = useCatalog();
  const money = useMoney();
  const { id, status, no_show, due_cents, paid_cents } = booking;
  const params = { date: openingDateOf(catalog, booking.starts_at), booking: id };
  const stands = status !== 'cancelled';
  return (
    <ListRow
      dense
      title={booking.resource_name}
      subtitle={formatSpan(catalog.calendar, booking)}
      trailing={
        <>
          {no_show && <Badge label="No-show" tone="danger" />}
          {!stands && <Badge label="Cancelled" />}
          {status === 'held' && <Badge label="Held" />}
          {stands && due_cents > 0 && <Badge label={`${money(due_cents)} to pay`} tone="gold" />}
          {stands && due_cents === 0 && paid_cents > 0 && <Badge label="Paid" tone="success" />}
        </>
      }
      onPress={stands ? () => router.push({ pathname: '/admin/desk', params }) : undefined}
    />
  );
}

export function MemberBookings({ id }: { id: string }): ReactElement {
  const [when, setWhen] = useState<'upcoming' | 'past'>('upcoming');
  const bookings = useMemberBookings(id, when);
  return (
    <Section title="Bookings">
      <Segmented label="Which bookings" options={WHENS} value={when} onChange={setWhen} />
      <QueryState query={bookings} skeleton={<SkeletonList rows={1} />}>
        {(items) =>
          items.length === 0 ? (
            <Text variant="small" tone="muted" className="py-2 text-center">
              No {when} bookings.
            </Text>
          ) : (
            items.map((booking) => <BookingRow key={booking.id} booking={booking} />)
          )
        }
      </QueryState>
      <LoadMore query={bookings} />
    </Section>
  );
}
