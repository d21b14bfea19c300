import type { Player } from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { ListRow, Section } from '@/components/ui';
import { PlayerPicker, PlayerRow } from '@/players';
import { useMe } from '@/session';

const LABEL = 'Choose an opponent';

type Props = { opponent: Player | undefined; onPick: (player: Player) => void };

export function OpponentField({ opponent, onPick }: Props): ReactElement {
  const me = useMe();
  return (
    <Section title="Opponent">
      <PlayerPicker
        label={LABEL}
        excludeIds={[me.id]}
        onPick={onPick}
        opener={(open) =>
          opponent ? (
            <PlayerRow player={opponent} onPress={open} />
          ) : (
            <ListRow icon="person-add-outline" title={LABEL} variant="outline" onPress={open} />
          )
        }
      />
    </Section>
  );
}
