import type { LedgerEntry } from '@sports-complex/contract';
import type { Generated } from 'kysely';

type LedgerTable = Omit<LedgerEntry, 'id' | 'made_by_name'> & {
  id: Generated<string>;
  position: Generated<number>;
  user_id: string;
  made_by: string | null;
  /** The booking or registration paid for. */
  subject_id: string | null;
  /** Prefixed with the sender's id. */
  idempotency_key: string | null;
};

export type MoneyTables = {
  ledger: LedgerTable;
};
