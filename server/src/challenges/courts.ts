import {
  type NewChallenge,
  SPORT_NAMES,
  type DayOffer,
  formatDaysAhead,
  formatInstant,
  lastBookableDate,
  offersOn,
  openingDateOf,
  resourcesFor,
} from '@sports-complex/contract';
import type { Scene } from '../bookings';
import { conflict, refused } from '../core/errors';

export type Proposal = Pick<NewChallenge, 'sport' | 'proposed_start' | 'court_id' | 'max_price_cents'>;

/**
 * The games that a challenge could become, whether or not they are free now: each court at its usual length,
 * for no more than the challenger was shown. Refuses if there is none.
 */
export function gamesFor({ catalog, now }: Scene, proposal: Proposal): DayOffer[] {
  const { sport, court_id, proposed_start, max_price_cents } = proposal;
  const filter = { sport, resource_ids: court_id ? [court_id] : null };
  if (resourcesFor(catalog, filter).length === 0) {
    throw court_id
      ? refused('not_in_use', `That court is not in use for ${SPORT_NAMES[sport]}.`, 'court_id')
      : refused('not_in_use', `No court is in use for ${SPORT_NAMES[sport]}.`, 'sport');
  }
  const field = 'proposed_start';
  const date = openingDateOf(catalog, proposed_start);
  if (Date.parse(proposed_start) <= now)
    throw refused('in_the_past', 'That slot has already started.', field);
  if (date > lastBookableDate(catalog, now))
    throw refused('too_far_ahead', `Bookings open ${formatDaysAhead(catalog.rules)}.`, field);

  const games = offersOn(catalog, [], { ...filter, date, now }).filter(
    ({ starts_at }) => starts_at === proposed_start,
  );
  if (games.length === 0) {
    const start = formatInstant(catalog.calendar, proposed_start);
    throw refused('outside_hours', `No game can start on ${start}.`, field);
  }
  const agreed = games.filter(({ price_cents }) => price_cents <= (max_price_cents ?? Infinity));
  if (agreed.length === 0) throw conflict('price_changed', 'The price for that time has gone up.');
  return agreed;
}
