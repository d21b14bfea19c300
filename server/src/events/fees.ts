import { type PaymentOutcome, holdsPlace } from '@sports-complex/contract';
import { forbidden, refused } from '../core/errors';
import type { Actor } from '../core/services';
import type { Write } from '../core/write';
import { type Bill, payInApp } from '../payments';
import { type Entry, membersOf, requireOwnEntry } from './records';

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

export function checkFeePayable(tx: Write, entry: Entry): void {
  const lapsed = entry.hold_expires_at !== null && entry.hold_expires_at <= tx.instant;
  if (entry.status === 'cancelled' || lapsed)
    throw refused('registration_cancelled', 'This registration was cancelled, so there is nothing to pay.');
  if (!holdsPlace(entry)) throw refused('no_place_yet', 'The fee is paid once a place opens up.');
  if (entry.fee_cents === 0) throw refused('nothing_to_pay', 'This event is free.');
}

/** Tells the screens that show what these registrations owe to read it again. */
export function feesChanged(tx: Write, entries: Entry[]): void {
  for (const user_id of entries.flatMap(membersOf)) tx.outdate({ user_id }, 'events', 'money');
  tx.outdate('staff', 'events', 'money');
}

export async function payForRegistration(
  tx: Write,
  actor: Actor,
  id: string,
  expected_cents?: number | null,
): Promise<PaymentOutcome> {
  const entry = await requireOwnEntry(tx.db, actor.id, id);
  if (entry.user_id !== actor.id) throw forbidden('The fee is paid by the player who registered.');
  if (entry.payment_status === 'paid') return { status: 'paid' };
  checkFeePayable(tx, entry);
  feesChanged(tx, [entry]);
  return payInApp(tx, feeBillOf(entry), { payer_id: actor.id, expected_cents });
}
