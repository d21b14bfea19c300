import { formatLength, minutesIn } from '@sports-complex/contract';
import { type ReactNode, useState } from 'react';
import { Chip, ChipRow, Field } from '@/components/ui';
import type { PricedPlace } from '../moves';

/** Longer games are rare, and wait behind "Longer". */
const USUAL_MINUTES = 120;

type Props = { games: PricedPlace[]; chosen: PricedPlace; onChange(game: PricedPlace): void };

export function LengthChoice({ games, chosen: { ends_at: end }, onChange }: Props): ReactNode {
  const [listsAll, setListsAll] = useState(false);
  if (games.every(({ ends_at }) => ends_at === end)) return null;
  const listed = games.filter((game) => listsAll || game.ends_at <= end || minutesIn(game) <= USUAL_MINUTES);
  return (
    <Field label="Length">
      <ChipRow wrap>
        {listed.map((game) => (
          <Chip
            key={game.ends_at}
            label={formatLength(minutesIn(game))}
            selected={game.ends_at === end}
            onPress={() => onChange(game)}
          />
        ))}
        {listed.length < games.length && <Chip label="Longer" icon="add" onPress={() => setListsAll(true)} />}
      </ChipRow>
    </Field>
  );
}
