import {
  type DeskBooking,
  type DeskDay,
  deskRoutes,
  formatSpan,
  formatTimes,
} from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { call, useWrite } from '@/api';
import { Badge, Button, Card, ListRow, Section, Text } from '@/components/ui';
import { useCalendar, useMoney } from '@/complex';
import { DESK_TOPICS } from '../api';
import { paymentNote } from '../desk-cell';

type Props = { day: DeskDay; onOpen(booking: DeskBooking): void };

export function DayAccounts({ day, onOpen }: Props): ReactElement {
  const money = useMoney();
  const calendar = useCalendar();
  const payBack = useWrite((id: string) => call(deskRoutes.markPaidBack, { params: { id } }), {
    outdates: [...DESK_TOPICS],
  });
  const debts = day.bookings.filter(({ payment_status }) => payment_status === 'none');
  const totals = [
    { label: 'Paid at the desk', cents: day.paid_at_desk_cents },
    { label: 'Paid in the app', cents: day.paid_in_app_cents },
    { label: 'Still owed', cents: day.unpaid_cents },
  ];

  return (
    <View className="w-full max-w-2xl gap-5 self-center py-5 pl-4">
      <Section title="The day's takings">
        <Card>
          {totals.map(({ label, cents }) => (
            <View key={label} className="flex-row justify-between gap-3">
              <Text tone="muted">{label}</Text>
              <Text weight="bold" tabular>
                {money(cents)}
              </Text>
            </View>
          ))}
        </Card>
      </Section>
      {day.refunds_owed.length > 0 && (
        <Section title="To pay back">
          {day.refunds_owed.map((booking) => (
            <ListRow
              key={booking.id}
              title={`${booking.player_name} · ${money(booking.price_cents)}`}
              subtitle={`${booking.resource_name}, ${formatSpan(calendar, booking)}`}
              trailing={
                <Button
                  label="Paid back"
                  size="small"
                  variant="secondary"
                  writes
                  onPress={() => payBack.mutate(booking.id)}
                />
              }
            />
          ))}
        </Section>
      )}
      {debts.length > 0 && (
        <Section title="Still to pay">
          {debts.map((booking) => (
            <ListRow
              key={booking.id}
              title={booking.player_name}
              subtitle={`${booking.resource_name}, ${formatTimes(calendar, booking)}`}
              trailing={<Badge tone="gold" label={paymentNote(booking, money)} />}
              onPress={() => onOpen(booking)}
            />
          ))}
        </Section>
      )}
    </View>
  );
}
