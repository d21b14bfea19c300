import { createHash } from 'node:crypto';
import { type Place, type StaffBooking, countOf, staffBooking } from '@sports-complex/contract';
import { announceEffectOf } from '../availability';
import { cancelBookings, findBookings, hasIdAmong, isUpcomingAt } from '../bookings';
import { conflict } from '../core/errors';
import type { Write } from '../core/write';
import { fireWatches } from '../watches';
import { followingHours } from './hours-change';
import { listToTellOf } from './to-tell';

/** `shown` limits the consent to the bookings that staff were shown. */
export type Consent = { staffId: string; cancelAffected: boolean; shown?: string };

type Upcoming = Place & Pick<StaffBooking, 'id'>;
export type Stranding = { why: string; among?(upcoming: Upcoming[]): Promise<Upcoming[]> | Upcoming[] };

export type Reshaping<T> = {
  /** The courts and kiosks that the change can touch. Left out for a change of the whole timetable. */
  resourceIds?: string[];
  apply(): Promise<T>;
  /** Left out when the change can strand nothing. `among` is asked after `apply`; without it, all are stranded. */
  stranded?: Stranding;
};

export function consentOf({
  actor,
  query,
}: {
  actor: { id: string };
  query?: { cancel_affected?: string; shown?: string };
}): Consent {
  return { staffId: actor.id, cancelAffected: query?.cancel_affected === 'true', shown: query?.shown };
}

async function findStranded(
  tx: Write,
  { among }: Stranding,
  resourceIds?: string[],
): Promise<StaffBooking[]> {
  const upcoming = await tx.db
    .selectFrom('bookings')
    .select(['id', 'resource_id', 'starts_at', 'ends_at'])
    .where(isUpcomingAt(tx.now))
    .$if(resourceIds !== undefined, (query) => query.where('resource_id', 'in', resourceIds ?? []))
    .execute();
  const ids = (among ? await among(upcoming) : upcoming).map(({ id }) => id);
  if (ids.length === 0) return [];
  return findBookings(tx.db, tx.now, (all) => all.where(hasIdAmong(ids)).orderBy('starts_at'));
}

function checkConsent({ cancelAffected, shown: agreed }: Consent, bookings: StaffBooking[]): void {
  // A digest, since a year of standing weeks would not fit in an address.
  const ids = bookings.map(({ id }) => id).sort();
  const shown = createHash('sha256').update(ids.join()).digest('base64url');
  if (cancelAffected && (agreed ?? shown) === shown) return;
  const message = `This would cancel ${countOf(bookings.length, 'upcoming booking')}.`;
  throw conflict('bookings_affected', message, { bookings: staffBooking.array().parse(bookings), shown });
}

/** Runs a change, and tells grids, watchers and the desk what it freed or took. */
export async function announcing<T>(
  tx: Write,
  resourceIds: string[] | undefined,
  change: () => Promise<T>,
): Promise<T> {
  const { result, freed } = await announceEffectOf(tx, change, resourceIds);
  await fireWatches(tx, freed);
  tx.outdate('staff', 'desk');
  return result;
}

/** Every staff change to blocks, hours, courts or kiosks goes through here, so that none strands a booking unseen. */
export function reshape<T>(
  tx: Write,
  consent: Consent,
  { resourceIds, apply, stranded }: Reshaping<T>,
): Promise<T> {
  return announcing(tx, resourceIds, async () => {
    const applied = await (resourceIds ? apply() : followingHours(tx, apply));
    const bookings = stranded ? await findStranded(tx, stranded, resourceIds) : [];
    if (!stranded || bookings.length === 0) return applied;
    checkConsent(consent, bookings);
    await cancelBookings(tx, bookings, { by: consent.staffId, reason: 'staff', why: stranded.why });
    await listToTellOf(tx, bookings, stranded.why);
    return applied;
  });
}
