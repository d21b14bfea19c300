import { SPORT_NAMES, type Side, formatSets, otherSide, playersOn } from '@sports-complex/contract';
import type { Write } from '../core/write';
import { type Notice, notify } from '../notifications';
import type { StoredMatch } from './queries';

export function namesOf(match: StoredMatch, userIds: string[]): string {
  return userIds.map((id) => match.players.find((player) => player.id === id)?.name).join(' and ');
}

/** "Padel win over Ana (6–4, 6–2)", as that side sees it. */
export function describeFor(match: StoredMatch, side: Side): string {
  const outcome = side === match.winner ? 'win over' : 'loss to';
  const opponents = namesOf(match, playersOn(match, otherSide(side)));
  return `${SPORT_NAMES[match.sport]} ${outcome} ${opponents} (${formatSets(match.sets, side)})`;
}

/** Tells every player of the match but `except`, in words fit for their side. */
export function tellPlayers(
  tx: Write,
  match: StoredMatch,
  except: string | null,
  textFor: (side: Side) => string,
): Promise<void> {
  const notices = (['a', 'b'] as const).flatMap((side) =>
    playersOn(match, side)
      .filter((id) => id !== except)
      .map((user_id): Notice => ({
        user_id,
        kind: 'result',
        text: textFor(side),
        link: { type: 'match', id: match.id },
        named_user_ids: [...match.side_a, ...match.side_b],
      })),
  );
  tx.outdate('everyone', 'matches');
  return notify(tx, notices);
}
