import type { Tables } from '../db/schema';
import type { Write } from './write';

const MAX_FAULT_LENGTH = 300;

/** What staff are shown of an error: its first line, which comes from the mail server or the disk. */
export function faultOf(error: unknown): string {
  const message = error instanceof Error ? error.message : String(error);
  return message.split(/\p{Cc}/u, 1)[0]?.slice(0, MAX_FAULT_LENGTH) || 'No reason was given';
}

/** Keeps a service's latest fault for staff to see. Null says that it works again. */
export async function noteTrouble(
  tx: Write,
  service: Tables['troubles']['service'],
  fault: string | null,
): Promise<void> {
  const changed = await (fault
    ? tx.db
        .insertInto('troubles')
        .values({ service, fault, since: tx.instant })
        .onConflict((conflict) => conflict.column('service').doUpdateSet({ fault }))
        .returning('service')
        .execute()
    : tx.db.deleteFrom('troubles').where('service', '=', service).returning('service').execute());
  if (changed.length > 0) tx.outdate('staff', 'upkeep');
}
