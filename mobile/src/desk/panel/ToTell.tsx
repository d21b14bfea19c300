import { countOf, formatSpan } from '@sports-complex/contract';
import type { ReactElement, ReactNode } from 'react';
import { useCalendar, useMoney } from '@/complex';
import { Button, ChipRow, ListRow, LoadMore, Section, ShortList } from '@/components/ui';
import { useMarkTold, useToTell } from '../hooks';
import { PhoneLink } from './PhoneLink';
import { type Call, byPerson } from './to-tell';

const FIRST_LISTED = 3;

function CallRow({ call }: { call: Call }): ReactElement {
  const [first, ...later] = call;
  const told = useMarkTold();
  const money = useMoney();
  const owed = call.reduce((sum, { to_pay_back_cents }) => sum + to_pay_back_cents, 0);
  const refund = owed > 0 ? ` You owe them ${money(owed)}.` : '';
  const more = later.length > 0 ? `, and ${countOf(later.length, 'later booking')}` : '';
  return (
    <ListRow
      dense
      variant="highlight"
      title={first.player_name}
      subtitle={`${first.resource_name}, ${formatSpan(useCalendar(), first)}${more}: cancelled (${first.why}).${refund}`}
    >
      <ChipRow wrap>
        {first.phone !== null && <PhoneLink phone={first.phone} />}
        <Button
          label="Told"
          accessibilityLabel={`Told ${first.player_name}`}
          size="small"
          writes
          loading={told.isPending}
          onPress={() => told.mutate(call.map(({ id }) => id))}
        />
      </ChipRow>
    </ListRow>
  );
}

/** Those whose bookings a staff change cancelled, and whom no notice can reach. */
export function ToTell(): ReactNode {
  const toTell = useToTell();
  if (!toTell.data?.length) return null;
  return (
    <Section title="To tell">
      <ShortList items={byPerson(toTell.data)} first={FIRST_LISTED}>
        {(call) => <CallRow key={call[0].id} call={call} />}
      </ShortList>
      <LoadMore query={toTell} />
    </Section>
  );
}
