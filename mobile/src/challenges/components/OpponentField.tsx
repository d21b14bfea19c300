import type { Player } from '@sports-complex/contract';
import { type ReactElement, useState } from 'react';
import { ListRow, Section } from '@/components/ui';
import { PlayerPickerSheet, PlayerRow } from '@/ranking';
import { useMe } from '@/session';

type Props = { opponent: Player | undefined; onPick: (player: Player) => void };

export function OpponentField({ opponent, onPick }: Props): ReactElement {
  const me = useMe();
  const [picking, setPicking] = useState(false);
  const pick = (): void => setPicking(true);
  return (
    <Section title="Opponent">
      {opponent ? (
        <PlayerRow player={opponent} onPress={pick} />
      ) : (
        <ListRow icon="person-add-outline" title="Choose an opponent" variant="outline" onPress={pick} />
      )}
      <PlayerPickerSheet
        open={picking}
        title="Choose an opponent"
        excludeIds={[me.id]}
        onPick={onPick}
        onClose={() => setPicking(false)}
      />
    </Section>
  );
}
