import { type StaffBooking, formatSpan, openingDateOf } from '@sports-complex/contract';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useCatalog, useMoney, useToday } from '@/complex';
import { Button, ListRow, QueryState, Sheet, ShortList, Text } from '@/components/ui';
import { useLetLapse, useStandingBooking } from '../hooks';
import { isDueToRenew } from '../until';
import { describeWeekly, describeWhatIsLeft } from '../wording';
import { EndSheet, RenewSheet } from './ChangeSheets';

const WEEKS_FIRST_LISTED = 3;

export function StandingSheet({ id, onClose }: { id: string; onClose(): void }): ReactElement {
  const [catalog, money, today] = [useCatalog(), useMoney(), useToday()];
  const query = useStandingBooking(id);
  const [change, setChange] = useState<'renew' | 'end'>();
  const letLapse = useLetLapse(onClose);
  const standing = query.data;
  if (standing && change === 'renew') return <RenewSheet standing={standing} onClose={onClose} />;
  if (standing && change === 'end') return <EndSheet standing={standing} onClose={onClose} />;

  function showAtDesk(week: StaffBooking): void {
    onClose();
    router.push(`/admin/desk?date=${openingDateOf(catalog, week.starts_at)}&booking=${week.id}`);
  }

  return (
    <Sheet
      open
      title={standing?.player_name ?? 'Standing booking'}
      onClose={onClose}
      footer={
        standing && (
          <View className="flex-row flex-wrap gap-2">
            {standing.weeks_left > 0 && (
              <Button label="End" variant="danger" className="grow" onPress={() => setChange('end')} />
            )}
            {isDueToRenew(standing) && (
              <Button
                label="Don't renew"
                variant="secondary"
                className="grow"
                writes
                loading={letLapse.isPending}
                onPress={() => letLapse.mutate(standing)}
              />
            )}
            <Button label="Renew" className="grow" onPress={() => setChange('renew')} />
          </View>
        )
      }
    >
      <QueryState query={query}>
        {(shown) => (
          <>
            <Text tone="muted">{`${describeWeekly(shown)}\n${describeWhatIsLeft(shown, today)}`}</Text>
            <ShortList items={shown.bookings} first={WEEKS_FIRST_LISTED}>
              {(week) => (
                <ListRow
                  dense
                  key={week.id}
                  title={formatSpan(catalog.calendar, week)}
                  subtitle={`${week.resource_name} · ${money(week.price_cents)}`}
                  onPress={() => showAtDesk(week)}
                />
              )}
            </ShortList>
          </>
        )}
      </QueryState>
    </Sheet>
  );
}
