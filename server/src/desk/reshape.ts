import { type DeskBooking, type Place, countOf, deskBooking } from '@sports-complex/contract';
import { sql } from 'kysely';
import { announceEffectOf } from '../availability';
import { cancelBookings, isUpcomingAt, selectBookings } from '../bookings';
import { conflict } from '../core/errors';
import type { Write } from '../core/write';
import { fireWatches } from '../watches';

export type Consent = { staffId: string; cancelAffected: boolean };

type Upcoming = Place & Pick<DeskBooking, 'id'>;
type Stranding = { why: string; among?(upcoming: Upcoming[]): Promise<Upcoming[]> | Upcoming[] };

export type Reshaping<T> = {
  /** The courts and kiosks that the change can touch, when that is not all of them. */
  resourceIds?: string[];
  apply(): Promise<T>;
  /** Left out when the change can strand nothing. `among` is asked after `apply`; without it, all are stranded. */
  stranded?: Stranding;
};

export function consentOf(call: { actor: { id: string }; query?: { cancel_affected?: string } }): Consent {
  return { staffId: call.actor.id, cancelAffected: call.query?.cancel_affected === 'true' };
}

async function findStranded(tx: Write, { among }: Stranding, resourceIds?: string[]): Promise<DeskBooking[]> {
  const upcoming = await tx.db
    .selectFrom('bookings')
    .select(['id', 'resource_id', 'starts_at', 'ends_at'])
    .where(isUpcomingAt(tx.now))
    .$if(resourceIds !== undefined, (query) => query.where('resource_id', 'in', resourceIds ?? []))
    .execute();
  const ids = (among ? await among(upcoming) : upcoming).map(({ id }) => id);
  if (ids.length === 0) return [];
  return selectBookings(tx.db)
    .where('bookings.id', '=', sql<string>`any(${ids}::uuid[])`)
    .orderBy('starts_at')
    .execute();
}

/** Every staff change to blocks, hours, courts or kiosks goes through here, so that none strands a booking unseen. */
export async function reshape<T>(
  tx: Write,
  consent: Consent,
  { resourceIds, apply, stranded }: Reshaping<T>,
): Promise<T> {
  async function applyAndCancel(): Promise<T> {
    const applied = await apply();
    if (!stranded) return applied;
    const bookings = await findStranded(tx, stranded, resourceIds);
    if (bookings.length > 0 && !consent.cancelAffected) {
      const message = `This would cancel ${countOf(bookings.length, 'upcoming booking')}.`;
      throw conflict('bookings_affected', message, { bookings: deskBooking.array().parse(bookings) });
    }
    await cancelBookings(tx, bookings, { by: consent.staffId, reason: 'staff', why: stranded.why });
    return applied;
  }
  const { result, freed } = await announceEffectOf(tx, applyAndCancel, resourceIds);
  await fireWatches(tx, freed);
  tx.outdate('staff', 'desk');
  return result;
}
