import { type PaymentOutcome, holdsPlace } from '@sports-complex/contract';
import { forbidden, refused } from '../core/errors';
import type { Actor } from '../core/services';
import type { Write } from '../core/write';
import { type Bill, payInApp, refundAll, takePayments } from '../payments';
import { type Entry, requireEntry, requireOwnEntry } from './records';

export function feeBillOf({ id, user_id, fee_cents, paid_cents, title }: Entry): Bill {
  return {
    type: 'registration',
    id,
    owner_id: user_id,
    price_cents: fee_cents,
    paid_cents,
    description: title,
  };
}

function requireFeeDue(tx: Write, entry: Entry): void {
  const lapsed = entry.hold_expires_at !== null && entry.hold_expires_at <= tx.instant;
  if (entry.status === 'cancelled' || lapsed)
    throw refused('registration_cancelled', 'This registration was cancelled, so there is nothing to pay.');
  if (!holdsPlace(entry)) throw refused('no_place_yet', 'The fee is paid once a place opens up.');
  if (entry.fee_cents === 0) throw refused('nothing_to_pay', 'This event is free.');
}

export async function payForRegistration(tx: Write, actor: Actor, id: string): Promise<PaymentOutcome> {
  const entry = await requireOwnEntry(tx.db, actor.id, id);
  if (entry.user_id !== actor.id) throw forbidden('The fee is paid by the player who registered.');
  if (entry.payment_status === 'paid') return { status: 'paid' };
  requireFeeDue(tx, entry);
  tx.outdate('everyone', 'events');
  return payInApp(tx, feeBillOf(entry), { payer_id: actor.id });
}

export async function markFeePaid(tx: Write, id: string): Promise<Entry> {
  const entry = await requireEntry(tx.db, id);
  if (entry.payment_status === 'paid') return entry;
  requireFeeDue(tx, entry);
  await takePayments(tx, [
    { bill: feeBillOf(entry), amount_cents: entry.due_cents, method: 'other', made_by: null },
  ]);
  tx.outdate('everyone', 'events');
  return requireEntry(tx.db, id);
}

export async function refundFees(tx: Write, entries: Entry[], madeBy: string | null): Promise<void> {
  await refundAll(tx, entries.map(feeBillOf), madeBy);
}
