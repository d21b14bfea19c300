import type { ComplexProfile } from '@sports-complex/contract';
import { catalogChanged, catalogIn, checkDetails } from '../complex';
import { refused } from '../core/errors';
import type { Write } from '../core/write';
import type { Consent } from '../desk';
import { hasMovements } from '../payments';
import { changeZone } from './zone';

export async function changeDetails(
  tx: Write,
  consent: Consent,
  changes: Partial<ComplexProfile>,
): Promise<ComplexProfile> {
  const before = await catalogIn(tx);
  const { address, phone, ...wanted } = { ...before, ...changes };
  const { time_zone, name, currency } = checkDetails(wanted);
  if (currency !== before.currency && (await hasMovements(tx.db))) {
    const message = `Money has been recorded in ${before.currency}, so the currency can't change.`;
    throw refused('currency_fixed', message, 'currency');
  }
  if (time_zone !== before.time_zone) await changeZone(tx, consent, time_zone);
  await tx.db.updateTable('complex').set({ name, currency, address, phone }).execute();
  catalogChanged(tx);
  return { name, time_zone, currency, address, phone };
}
