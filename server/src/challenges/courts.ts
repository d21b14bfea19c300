import { type NewChallenge, SPORT_NAMES } from '@sports-complex/contract';
import type { Catalog } from '../complex';
import { refused } from '../core/errors';

/** The courts in use on which a challenge could be played. */
export function courtsFor(
  catalog: Catalog,
  { sport, court_id }: Pick<NewChallenge, 'sport' | 'court_id'>,
): Catalog['courts'] {
  const courts = catalog.courts.filter(
    (court) => court.active && court.sport === sport && (!court_id || court.id === court_id),
  );
  if (courts.length > 0) return courts;
  throw court_id
    ? refused('not_in_use', `That court is not in use for ${SPORT_NAMES[sport]}.`, 'court_id')
    : refused('not_in_use', `No court is in use for ${SPORT_NAMES[sport]}.`, 'sport');
}
