import { offersOn, openingDateOf } from '@sports-complex/contract';
import { catalogIn } from '../complex';
import type { Actor } from '../core/services';
import type { Write } from '../core/write';
import { placeChallengeGame } from './place';
import type { StoredBooking } from './stored-booking';

type Order = { actor: Actor; opponent_id: string; courts: { id: string }[]; starts_at: string };

export async function placeBookingOnAny(
  tx: Write,
  { courts, starts_at, ...sides }: Order,
): Promise<StoredBooking> {
  const catalog = await catalogIn(tx);
  const search = {
    date: openingDateOf(catalog, starts_at),
    now: tx.now,
    resource_ids: courts.map(({ id }) => id),
  };
  const places = offersOn(catalog, [], search).filter((offer) => offer.starts_at === starts_at);
  return placeChallengeGame(tx, { ...sides, places });
}
