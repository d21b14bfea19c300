import {
  type AcceptedOrder,
  type Place,
  type PlaceOrder,
  type Resource,
  contains,
  extraToSettle,
  formatMoney,
  isLengthening,
  priceKeptInStaffMove,
  quoteOf,
} from '@sports-complex/contract';
import { acceptOrder, announceCells, loadSurroundings } from '../availability';
import type { Catalog } from '../complex';
import { refused } from '../core/errors';
import type { Actor } from '../core/services';
import type { Write } from '../core/write';
import { notify } from '../notifications';
import { refundAbovePrice, takePayments } from '../payments';
import { afterChange, billOf, describe, noticesOf, reminderFor, vacate } from './changes';
import { holdsLapse } from './deadlines';
import { type Booker, checkLimit, checkMayBook, loadBookers } from './member-rules';
import { checkFreeToPlay, checkRoom } from './player-rules';
import { type Scene, checkAllowed, sceneIn } from './scene';
import { type BookingColumns, type StoredBooking, cancelTermsOf, promisedDeadlineOf } from './stored-booking';

export type Move = Place & Pick<PlaceOrder, 'price_cents' | 'expected_price_cents'>;

export function staysPut(booking: Place, place: Place): boolean {
  return place.resource_id === booking.resource_id && contains(place, booking) && contains(booking, place);
}

/** A booking keeps its sport for as long as it keeps its court. */
function sportOn(resource: Resource, booking: StoredBooking): StoredBooking['sport'] {
  return resource.id === booking.resource_id ? booking.sport : resource.sport;
}

function priceSetBy(actor: Actor, booking: StoredBooking, move: Move): number | undefined {
  return actor.role === 'staff' ? (move.price_cents ?? priceKeptInStaffMove(booking, move)) : undefined;
}

function checkMembersMove(
  catalog: Catalog,
  owner: Booker | undefined,
  booking: StoredBooking,
  to: Place,
  price: number,
): void {
  checkMayBook(owner);
  const startsToCount = booking.standing_id !== null && !isLengthening(booking, to);
  const others = owner.bookings.filter(({ id }) => id !== booking.id);
  if (booking.resource_type === 'kiosk' || startsToCount)
    checkLimit(catalog, others, booking.resource_type, to);
  const extra = extraToSettle(booking, price);
  if (extra <= owner.credit_cents) return;
  throw refused(
    'not_enough_credit',
    `That costs ${formatMoney(extra, catalog.currency)} more, and there is not enough credit. Ask the desk to add some.`,
  );
}

export async function judgeMove(
  scene: Scene,
  actor: Actor,
  booking: StoredBooking,
  move: Move,
): Promise<AcceptedOrder & { overLapsedHolds: boolean }> {
  const { db, now, catalog } = scene;
  const asStaff = actor.role === 'staff';
  checkAllowed(isLengthening(booking, move) ? 'lengthen' : 'move', booking, actor, now);
  if (booking.user_id && booking.opponent_id && !contains(booking, move))
    await checkFreeToPlay(
      scene,
      { ...move, id: booking.id },
      [booking.user_id, booking.opponent_id],
      actor.id,
    );
  const [occupancy, bookers] = await Promise.all([
    loadSurroundings(db, [move], now),
    loadBookers(db, { owners: asStaff ? [] : [actor.id] }, now),
  ]);
  const price_cents = priceSetBy(actor, booking, move);
  const order = { ...move, price_cents, resource_type: booking.resource_type, moving: booking };
  const accepted = acceptOrder(catalog, occupancy, order, {
    now,
    asStaff,
    checkMember(resource) {
      const sport = sportOn(resource, booking);
      if (booking.opponent_id && sport !== booking.sport)
        throw refused('other_sport', "A challenge's booking can move only to a court of the same sport.");
      if (sport !== booking.sport) checkRoom({ ...booking, sport });
      if (!asStaff)
        checkMembersMove(
          catalog,
          bookers.get(actor.id),
          booking,
          move,
          quoteOf(catalog, resource, move).price_cents,
        );
    },
  });
  return { ...accepted, overLapsedHolds: occupancy.hasLapsedHolds };
}

function termsAfter(
  catalog: Catalog,
  actor: Actor,
  booking: StoredBooking,
  to: Place,
): Partial<Pick<BookingColumns, 'cancel_notice_hours' | 'grace_until' | 'standing_id'>> {
  if (isLengthening(booking, to)) return {};
  if (actor.role !== 'staff') {
    const { cancel_notice_hours, grace_until: anew } = cancelTermsOf(catalog.rules, booking.created_at);
    const had = booking.grace_until;
    return { cancel_notice_hours, grace_until: had && anew && (had < anew ? had : anew), standing_id: null };
  }
  return to.starts_at < booking.starts_at ? { grace_until: promisedDeadlineOf(booking) } : {};
}

function newsOf(catalog: Catalog, before: StoredBooking, after: StoredBooking): string {
  const change =
    after.resource_id === before.resource_id && after.starts_at === before.starts_at
      ? `now ends at ${catalog.calendar.timeOf(after.ends_at)}`
      : `has moved to ${describe(catalog, after)}`;
  const price =
    after.price_cents === before.price_cents
      ? ''
      : ` It now costs ${formatMoney(after.price_cents, catalog.currency)}.`;
  return `Your booking of ${describe(catalog, before)} ${change}.${price}`;
}

/** One step: any refusal rolls it back, so the old slot is lost only when the new one is won. */
export async function moveBooking(
  tx: Write,
  actor: Actor,
  booking: StoredBooking,
  move: Move,
): Promise<StoredBooking> {
  const scene = await sceneIn(tx);
  const { catalog } = scene;
  const { resource, price_cents, overLapsedHolds } = await judgeMove(scene, actor, booking, move);
  if (overLapsedHolds) await holdsLapse.apply(tx);
  const place = { resource_id: resource.id, starts_at: move.starts_at, ends_at: move.ends_at };
  await tx.db
    .updateTable('bookings')
    .set({
      ...place,
      ...termsAfter(catalog, actor, booking, place),
      sport: sportOn(resource, booking),
      price_cents,
      price_set_by_staff: priceSetBy(actor, booking, move) !== undefined,
      remind_at:
        place.starts_at === booking.starts_at ? booking.remind_at : reminderFor(place.starts_at, tx.now),
      calendar_sequence: booking.calendar_sequence + 1,
    })
    .where('id', '=', booking.id)
    .execute();

  const bill = billOf(catalog, { ...booking, ...place, resource_name: resource.name, price_cents });
  const refunds = await refundAbovePrice(tx, [bill], actor.id);
  if (actor.role !== 'staff')
    await takePayments(tx, [
      { bill, amount_cents: extraToSettle(booking, price_cents), method: 'credit', made_by: actor.id },
    ]);

  const moved = await afterChange(tx, booking);
  await vacate(tx, [{ ...booking, by: actor.id }]);
  announceCells(tx, [{ ...place, status: 'booked' }]);
  const text = newsOf(catalog, booking, moved);
  await notify(
    tx,
    noticesOf(catalog, moved, { by: actor.id, kind: 'booking_made', urgent: true, text, refunds }),
  );
  return moved;
}
