import { type DeskBooking, type DeskDay, deskRoutes, formatSpan } from '@sports-complex/contract';
import { type ReactElement, useDeferredValue } from 'react';
import { View } from 'react-native';
import { call, useWrite } from '@/api';
import { useCalendar, useMoney } from '@/complex';
import { Button, ListRow, Section, ShortList, Text, confirm, useIsWide } from '@/components/ui';
import { DESK_TOPICS } from '../api';
import { BookingRow } from './BookingRow';
import { TakingsCard } from './Takings';

const DEBTS_FIRST_LISTED = 12;

function RefundRow({ booking }: { booking: DeskBooking }): ReactElement {
  const calendar = useCalendar();
  const price = useMoney()(booking.price_cents);
  const payBack = useWrite(() => call(deskRoutes.markPaidBack, { params: { id: booking.id } }), {
    outdates: [...DESK_TOPICS],
    success: `${price} paid back`,
  });

  async function ask(): Promise<void> {
    const title = `Have you given ${booking.player_name} ${price}?`;
    if (await confirm({ title, confirmLabel: 'Yes, paid back' })) payBack.mutate();
  }

  return (
    <ListRow
      dense
      title={`${booking.player_name} · ${price}`}
      subtitle={`${formatSpan(calendar, booking)} · ${booking.resource_name}`}
      trailing={
        <Button
          label="Pay back"
          size="small"
          variant="secondary"
          writes
          loading={payBack.isPending}
          onPress={ask}
        />
      }
    />
  );
}

type Props = { day: DeskDay; onOpen(booking: DeskBooking): void };

export function DayAccounts({ day: latest, onOpen }: Props): ReactElement {
  // It lies under the grid, whose change of day should not wait for it.
  const day = useDeferredValue(latest);
  const isWide = useIsWide();
  const debts = day.bookings.filter(({ payment_status }) => payment_status === 'none');
  return (
    <View className="gap-5">
      {!isWide && <TakingsCard day={day} />}
      {day.refunds_owed.length > 0 && (
        <Section title="To pay back">
          {day.refunds_owed.map((booking) => (
            <RefundRow key={booking.id} booking={booking} />
          ))}
        </Section>
      )}
      <Section title="Still to pay">
        {debts.length === 0 && <Text tone="muted">Nobody owes for this day.</Text>}
        <ShortList key={day.date} items={debts} first={DEBTS_FIRST_LISTED}>
          {(booking) => <BookingRow key={booking.id} booking={booking} onOpen={onOpen} />}
        </ShortList>
      </Section>
    </View>
  );
}
