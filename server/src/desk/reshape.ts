import { type DeskBooking, countOf, deskBooking } from '@sports-complex/contract';
import { announceEffectOf } from '../availability';
import { cancelBookings, isUpcomingAt, selectBookings } from '../bookings';
import { conflict } from '../core/errors';
import type { Write } from '../core/write';
import { fireWatches } from '../watches';

export type Consent = { staffId: string; cancelAffected: boolean };

export type Reshaping<T> = {
  apply(): Promise<T>;
  /** Asked after `apply`. Left out when the change can strand nothing. */
  stranded?: { why: string; among(upcoming: DeskBooking[]): Promise<DeskBooking[]> | DeskBooking[] };
};

export function consentOf(call: { actor: { id: string }; query?: { cancel_affected?: string } }): Consent {
  return { staffId: call.actor.id, cancelAffected: call.query?.cancel_affected === 'true' };
}

/** Every staff change to blocks, hours, courts or kiosks goes through here, so that none strands a booking unseen. */
export async function reshape<T>(tx: Write, consent: Consent, { apply, stranded }: Reshaping<T>): Promise<T> {
  const { result, freed } = await announceEffectOf(tx, async () => {
    const applied = await apply();
    if (!stranded) return applied;
    const bookings = await stranded.among(
      await selectBookings(tx.db).where(isUpcomingAt(tx.now)).orderBy('starts_at').execute(),
    );
    if (bookings.length > 0 && !consent.cancelAffected) {
      throw conflict(
        'bookings_affected',
        `This would cancel ${countOf(bookings.length, 'upcoming booking')}.`,
        {
          bookings: deskBooking.array().parse(bookings),
        },
      );
    }
    await cancelBookings(tx, bookings, { by: consent.staffId, reason: 'staff', why: stranded.why });
    return applied;
  });
  await fireWatches(tx, freed);
  tx.outdate('staff', 'desk');
  return result;
}
