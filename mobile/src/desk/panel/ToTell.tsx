import { countOf, formatSpan } from '@sports-complex/contract';
import type { ReactElement, ReactNode } from 'react';
import { useCalendar } from '@/complex';
import { Button, ChipRow, ListRow, LoadMore, Section } from '@/components/ui';
import { useMarkTold, useToTell } from '../hooks';
import { PhoneLink } from './PhoneLink';
import { type Call, byPerson } from './to-tell';

function CallRow({ call }: { call: Call }): ReactElement {
  const [first, ...later] = call;
  const told = useMarkTold();
  const more = later.length > 0 ? `, and ${countOf(later.length, 'later booking')}` : '';
  return (
    <ListRow
      dense
      variant="highlight"
      title={first.player_name}
      subtitle={`${first.resource_name}, ${formatSpan(useCalendar(), first)}${more}: cancelled (${first.why})`}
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
      {byPerson(toTell.data).map((call) => (
        <CallRow key={call[0].id} call={call} />
      ))}
      <LoadMore query={toTell} />
    </Section>
  );
}
