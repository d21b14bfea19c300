import { type Resource, type Sport, resourcesFor } from '@sports-complex/contract';
import type { Context } from '../ability';
import { type Clause, detailsOf, says, valuesOf } from '../understand';

export type CourtWish = { sport: Sport | null; resource_ids: string[] | null; covered?: boolean | null };

export const sportOf = (clause: Clause): Sport | null => valuesOf(clause, 'sport')[0] ?? null;

export function coverOf(clause: Clause): boolean | null {
  const [covered, outdoor] = [says(clause, 'covered'), says(clause, 'outdoor')];
  return covered === outdoor ? null : covered;
}

/** The sport and courts that are named. "Court 2" is the one of the sport that is named, or else of `likely`. */
export function courtsOf(
  clause: Clause,
  { catalog }: Context,
  likely: Sport | null = null,
): Required<CourtWish> {
  const byNumber = detailsOf(clause, 'number')
    .filter(
      ({ from }) =>
        clause.words[from - 1] === 'number' ||
        (clause.words[from - 1] === 'the' && clause.when.time?.kind === 'at'),
    )
    .map(({ value }) => catalog.courts.filter(({ name }) => name.endsWith(` ${value}`)).map(({ id }) => id));
  const named = [...valuesOf(clause, 'court'), ...byNumber.filter((ids) => ids.length > 0)];
  const courts = named.flat().map((id) => catalog.resources.get(id)!);
  const ofSport = courts.filter(({ sport }) => sport === (sportOf(clause) ?? likely));
  const meant = ofSport.length > 0 || (sportOf(clause) && courts.length > 1) ? ofSport : courts;
  const [only = null, other] = new Set(meant.map(({ sport }) => sport));
  return {
    sport: other ? null : (only ?? sportOf(clause)),
    resource_ids: named.length > 0 ? meant.map(({ id }) => id) : null,
    covered: coverOf(clause),
  };
}

/** The courts in use that fit a wish. */
export function courtsFor(
  { catalog }: Context,
  { sport, resource_ids, covered }: CourtWish,
): (Resource & { type: 'court' })[] {
  return resourcesFor(catalog, { sport, resource_ids }).flatMap((court) =>
    court.type === 'court' && court.covered === (covered ?? court.covered) ? court : [],
  );
}
