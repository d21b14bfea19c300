import type { StandingBooking } from '@sports-complex/contract';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useToday } from '@/complex';
import { Badge, ListRow, QueryState, Screen, Section } from '@/components/ui';
import { useStandingBookings } from '../hooks';
import { isDueToRenew } from '../until';
import { describeWeekly, describeWhatIsLeft, weekdaysOf } from '../wording';
import { StandingSheet } from './StandingSheet';

const ENDING = 'To renew';

function groupOf(standing: StandingBooking): string {
  return isDueToRenew(standing) ? ENDING : weekdaysOf(standing.first_date);
}

export function StandingScreen(): ReactElement {
  const today = useToday();
  const standing = useStandingBookings();
  const [openId, setOpenId] = useState<string>();
  return (
    <Screen title="Standing bookings" backTo="/admin" onRefresh={standing.refetch}>
      <QueryState
        query={standing}
        empty={{
          icon: 'repeat',
          title: 'No standing bookings',
          message: 'At the desk, tap a free time or a booking, and choose Every week.',
          action: { label: 'Open the desk', onPress: () => router.push('/admin/desk') },
        }}
      >
        {(all) =>
          [...new Set(all.map(groupOf))]
            .sort((a, b) => Number(b === ENDING) - Number(a === ENDING))
            .map((group) => (
              <Section key={group} title={group}>
                {all
                  .filter((one) => groupOf(one) === group)
                  .map((one) => (
                    <ListRow
                      dense
                      key={one.id}
                      title={one.player_name}
                      subtitle={describeWeekly(one)}
                      trailing={
                        <Badge
                          tone={group === ENDING ? 'gold' : 'primary'}
                          label={describeWhatIsLeft(one, today)}
                        />
                      }
                      onPress={() => setOpenId(one.id)}
                    />
                  ))}
              </Section>
            ))
        }
      </QueryState>
      {openId && <StandingSheet id={openId} onClose={() => setOpenId(undefined)} />}
    </Screen>
  );
}
