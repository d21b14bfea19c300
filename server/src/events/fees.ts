import { type PaymentOutcome, holdsPlace } from '@sports-complex/contract';
import { forbidden, refused } from '../core/errors';
import type { Payment } from '../core/payment-service';
import type { Actor } from '../core/services';
import type { Write } from '../core/write';
import { type Entry, requireEntry, requireOwnEntry } from './records';

function paymentFor(entry: Entry, madeBy: string | null): Payment {
  return {
    user_id: entry.user_id,
    amount_cents: entry.fee_cents,
    subject_id: entry.id,
    description: entry.title,
    made_by: madeBy,
  };
}

function requireFeeDue(tx: Write, entry: Entry): void {
  const lapsed = entry.hold_expires_at !== null && entry.hold_expires_at <= tx.instant;
  if (entry.status === 'cancelled' || lapsed)
    throw refused('registration_cancelled', 'This registration was cancelled, so there is nothing to pay.');
  if (!holdsPlace(entry)) throw refused('no_place_yet', 'The fee is paid once a place opens up.');
  if (entry.fee_cents === 0) throw refused('nothing_to_pay', 'This event is free.');
}

async function recordPayment(tx: Write, entry: Entry): Promise<void> {
  await tx.db
    .updateTable('registrations')
    .set({ paid_cents: entry.fee_cents })
    .where('id', '=', entry.id)
    .execute();
  tx.outdate('everyone', 'events');
}

export async function payForRegistration(tx: Write, actor: Actor, id: string): Promise<PaymentOutcome> {
  const entry = await requireOwnEntry(tx.db, actor.id, id);
  if (entry.user_id !== actor.id) throw forbidden('The fee is paid by the player who registered.');
  if (entry.payment_status === 'paid') return { status: 'paid' };
  requireFeeDue(tx, entry);
  const outcome = await tx.services.payments.charge(tx, paymentFor(entry, actor.id));
  if (outcome.status === 'paid') await recordPayment(tx, entry);
  return outcome;
}

export async function markFeePaid(tx: Write, id: string): Promise<Entry> {
  const entry = await requireEntry(tx.db, id);
  if (entry.payment_status === 'paid') return entry;
  requireFeeDue(tx, entry);
  await recordPayment(tx, entry);
  return requireEntry(tx.db, id);
}

/** To credit, whether the fee was paid in the app or at the desk. */
export async function refundFees(tx: Write, entries: Entry[], madeBy: string | null): Promise<void> {
  const paid = entries.filter((entry) => entry.payment_status === 'paid');
  if (paid.length === 0) return;
  await tx.services.payments.refund(
    tx,
    paid.map((entry) => paymentFor(entry, madeBy)),
  );
  await tx.db
    .updateTable('registrations')
    .set({ refunded: true })
    .where(
      'id',
      'in',
      paid.map(({ id }) => id),
    )
    .execute();
}
