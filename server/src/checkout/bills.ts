import { type BillRef, type DeskBill, type OwnBill, isAllowed } from '@sports-complex/contract';
import { billOf, checkNotCancelled, loadBooking, paymentChanged, readBooking } from '../bookings';
import { catalogIn, readCatalog } from '../complex';
import type { Actor, Services } from '../core/services';
import type { Write } from '../core/write';
import { checkFeePayable, feeBillOf, feesChanged, requireEntry, requireOwnEntry } from '../events';
import { type Bill, listPayments } from '../payments';

export type BillKey = Pick<Bill, 'type' | 'id'>;

export function keyOf({ booking_id, registration_id }: BillRef): BillKey {
  return booking_id
    ? { type: 'booking', id: booking_id }
    : { type: 'registration', id: String(registration_id) };
}

export type OpenBill = {
  bill: Bill;
  checkPayable(): void;
  /** Tells its screens that money has moved. Paying at the desk also confirms a hold. */
  changed(how?: 'desk'): Promise<unknown>;
};

/** A booking or a registration, so that the desk can treat both alike. */
export async function openBill(tx: Write, { type, id }: BillKey): Promise<OpenBill> {
  if (type === 'registration') {
    const entry = await requireEntry(tx.db, id);
    return {
      bill: feeBillOf(entry),
      checkPayable: () => checkFeePayable(tx, entry),
      changed: async () => feesChanged(tx, [entry]),
    };
  }
  const booking = await loadBooking(tx.db, id, tx.now);
  const isSettled = booking.due_cents === 0 && booking.status !== 'held';
  return {
    bill: billOf(await catalogIn(tx), booking),
    checkPayable: () => checkNotCancelled(booking),
    changed: (how) => paymentChanged(tx, booking, isSettled ? undefined : how),
  };
}

export async function readDeskBill({ db, clock }: Services, { type, id }: BillKey): Promise<DeskBill> {
  const thing = await (type === 'booking' ? loadBooking(db, id, clock.now()) : requireEntry(db, id));
  const [owner = null, payments] = await Promise.all([
    db
      .selectFrom('users')
      .select(['id', 'name', 'credit_cents'])
      .where('id', '=', thing.user_id)
      .executeTakeFirst(),
    listPayments(db, id),
  ]);
  return { ...thing, owner, payments };
}

/** What is due is only what this member may pay. */
export async function readOwnBill(services: Services, actor: Actor, { type, id }: BillKey): Promise<OwnBill> {
  if (type === 'registration') {
    const entry = await requireOwnEntry(services.db, actor.id, id);
    const due_cents = entry.user_id === actor.id ? entry.due_cents : 0;
    return { description: entry.title, due_cents, share_due_cents: 0 };
  }
  const now = services.clock.now();
  const booking = await readBooking(services.db, { ...actor, role: 'player' }, id, now);
  const own = booking.players.find((player) => player.id === actor.id);
  const hasShare =
    own && own.share_cents < booking.price_cents && isAllowed('pay_share', booking, actor, now);
  return {
    description: billOf(await readCatalog(services), booking).description,
    due_cents: isAllowed('pay', booking, actor, now) ? booking.due_cents : 0,
    share_due_cents: hasShare ? Math.max(0, own.share_cents - own.paid_cents) : 0,
  };
}
