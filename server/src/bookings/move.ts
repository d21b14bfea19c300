import { type DeskBooking, type Place, contains, formatMoney, priceOf } from '@sports-complex/contract';
import { announceCells, loadOccupancy } from '../availability';
import { catalogIn } from '../complex';
import { forbidden, refused } from '../core/errors';
import type { Actor } from '../core/services';
import type { Write } from '../core/write';
import { notify } from '../notifications';
import { checkInTime } from './cancel';
import { describe, paymentFor, playersOf, reminderFor, updateBooking, vacate } from './changes';
import { holdsLapse } from './deadlines';
import { checkPlace, slotTaken } from './place-rules';
import { checkKioskLimit, loadStandings } from './player-rules';
import { readBooking } from './queries';

async function settleDifference(
  tx: Write,
  actor: Actor,
  moved: DeskBooking,
  difference: number,
): Promise<void> {
  if (moved.payment_status !== 'paid' || difference === 0) return;
  if (!moved.user_id) {
    throw refused(
      'price_differs',
      'This walk-in has paid, and the new slot has another price. Cancel and book again.',
    );
  }
  const terms = { user_id: moved.user_id, amount_cents: Math.abs(difference), made_by: actor.id };
  const payment = paymentFor(await catalogIn(tx), moved, terms);
  if (difference < 0) return tx.services.payments.refund(tx, [payment]);
  if ((await tx.services.payments.charge(tx, payment)).status === 'paid') return;
  const extra = formatMoney(difference, (await catalogIn(tx)).currency);
  throw refused(
    'not_enough_credit',
    `The new slot costs ${extra} more, and there is not enough credit. Ask the desk to add some.`,
  );
}

/** One step: any refusal rolls it back, so the old slot is lost only when the new one is won. */
export async function moveBooking(tx: Write, actor: Actor, id: string, place: Place): Promise<DeskBooking> {
  const booking = await readBooking(tx.db, actor, id, tx.now);
  const asStaff = actor.role === 'staff';
  if (!asStaff && booking.user_id !== actor.id) throw forbidden('Only the player who booked can move this.');
  if (booking.status === 'held')
    throw refused('held', "A hold can't be moved. Pay for it or switch to the desk first.");
  if (booking.status !== 'confirmed')
    throw refused('not_upcoming', `This booking is ${booking.status}, so it can't be moved.`);
  if (place.resource_id === booking.resource_id && contains(place, booking) && contains(booking, place))
    return booking;
  checkInTime(tx, actor, booking, 'moved');

  const catalog = await catalogIn(tx);
  const resource = checkPlace(catalog, booking.resource_type, place, tx.now, asStaff);
  if (booking.opponent_id && resource.sport !== booking.sport) {
    throw refused('other_sport', "A challenge's booking can move only to a court of the same sport.");
  }
  if (!asStaff && resource.type === 'kiosk') {
    const own = (await loadStandings(tx.db, [actor.id], tx.now)).get(actor.id)?.bookings ?? [];
    checkKioskLimit(
      catalog,
      own.filter((other) => other.id !== id),
      place,
    );
  }
  const price_cents = priceOf(resource, place);
  const renamed = { ...booking, resource_name: resource.name, sport: resource.sport };
  await settleDifference(tx, actor, { ...renamed, ...place }, price_cents - booking.price_cents);

  const occupancy = await loadOccupancy(tx.db, [place], tx.now);
  if (occupancy.statusOf(resource.id, place, id) !== 'free') throw slotTaken();
  if (occupancy.hasLapsedHolds) await holdsLapse.apply(tx);
  const moved = await updateBooking(tx, renamed, {
    ...place,
    price_cents,
    remind_at: reminderFor(tx, place.starts_at),
  });
  await vacate(tx, [booking]);
  announceCells(tx, [{ ...place, status: 'booked' }]);
  const text = `Your booking of ${describe(catalog, booking)} has moved to ${describe(catalog, moved)}.`;
  await notify(
    tx,
    playersOf(booking, actor.id).map((user_id) => ({
      user_id,
      kind: 'booking_made',
      text,
      link: { type: 'booking', id },
      urgent: true,
    })),
  );
  return moved;
}
