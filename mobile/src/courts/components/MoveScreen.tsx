import { type Booking, formatSpan, minutesIn, openingDateOf, whyNotAllowed } from '@sports-complex/contract';
import { Redirect } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useNow } from '@/api';
import { useBooking } from '@/bookings';
import { Notice, QueryState, Screen, Text } from '@/components/ui';
import { useCatalog, useMoney } from '@/complex';
import { useMe } from '@/session';
import type { Filters } from '../filters';
import { CourtFinder } from './CourtFinder';

/** It starts from the booking's own day, sport and length, and leaves the Courts tab's filters alone. */
function NewPlace({ booking }: { booking: Booking }): ReactElement {
  const catalog = useCatalog();
  const money = useMoney();
  const [chosen, setChosen] = useState<Filters>({
    sport: booking.sport,
    minutes: minutesIn(booking),
    range: null,
    covered: false,
  });
  return (
    <CourtFinder
      linkedDate={openingDateOf(catalog, booking.starts_at)}
      chosen={chosen}
      onChoose={(changes) => setChosen((before) => ({ ...before, ...changes }))}
      moving={booking}
    >
      <Text variant="small" tone="primary" weight="semibold" className="bg-primary-tint px-5 py-2.5">
        Now {booking.resource_name}, {formatSpan(catalog.calendar, booking)} · {money(booking.price_cents)}
      </Text>
    </CourtFinder>
  );
}

export function MoveScreen({ id }: { id: string }): ReactElement {
  const catalog = useCatalog();
  const query = useBooking(id);
  const [me, now] = [useMe(), useNow()];
  const booking = query.data;
  const denial = booking && whyNotAllowed('move', booking, me, now);
  if (!booking || denial) {
    return (
      <Screen title="Pick a new slot" backTo="/bookings">
        <QueryState query={query}>{() => <Notice tone="warning" message={denial?.message} />}</QueryState>
      </Screen>
    );
  }
  if (booking.resource_type === 'court') return <NewPlace key={id} booking={booking} />;
  return (
    <Redirect
      href={{ pathname: '/kiosks', params: { move: id, date: openingDateOf(catalog, booking.starts_at) } }}
    />
  );
}
