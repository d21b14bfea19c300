import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import type { ImportReport, ImportRow } from '@sports-complex/contract';
import { sql } from 'kysely';
import { readCatalog } from '../complex';
import type { Services } from '../core/services';
import { type Write, write } from '../core/write';
import { searchKey } from '../db/search-key';
import { grantCredit } from '../payments';
import { readMemberFile } from './import-file';
import { Register, fingerprintOf, markExisting } from './import-matching';
import { readRow } from './import-rows';

/** Each batch is a write of its own, so that bookings go in between. A run that is cut short can be run again. */
const BATCH_SIZE = 250;

async function addMembers(tx: Write, staffId: string, rows: ImportRow[]): Promise<void> {
  const added = rows
    .filter(({ outcome }) => outcome === 'added')
    .map((row) => ({
      ...row,
      id: randomUUID(),
      search_name: searchKey(row.name),
      fingerprint: fingerprintOf(row),
    }));
  if (added.length === 0) return;
  await sql`
    with added as (
      select * from json_to_recordset(${JSON.stringify(added)})
        as added (id uuid, name text, search_name text, email text, phone text, fingerprint text)
    ), member as (
      insert into users (id, name, search_name, email, phone, claimed, created_at)
      select id, name, search_name, email, phone, false, ${tx.instant} from added
    )
    insert into imported_rows (fingerprint, user_id) select fingerprint, id from added`.execute(tx.db);
  const credits = added
    .filter(({ credit_cents }) => credit_cents > 0)
    .map(({ id, credit_cents }) => ({
      user_id: id,
      amount_cents: credit_cents,
      description: 'Opening credit',
    }));
  await grantCredit(tx, credits, staffId);
}

/** Adds the people of a file who aren't members yet. A preview says the same, and changes nothing. */
export async function importMembers(
  services: Services,
  staffId: string,
  { bytes, preview }: { bytes: Buffer; preview: boolean },
): Promise<ImportReport> {
  const file = readMemberFile(bytes);
  const { currency } = await readCatalog(services);
  const earlier = new Register();
  const rows: ImportRow[] = [];

  async function store(tx: Write, batch: ImportRow[]): Promise<ImportRow[]> {
    const marked = await markExisting(tx.db, batch, earlier, currency);
    await addMembers(tx, staffId, marked);
    if (rows.length + batch.length === file.rows.length) tx.outdate('staff', 'members', 'friends');
    return marked;
  }

  while (rows.length < file.rows.length) {
    // The embedded database answers without leaving this thread, so other calls need a turn made for them.
    await setImmediate();
    const batch = file.rows
      .slice(rows.length, rows.length + BATCH_SIZE)
      .map((row) => readRow(row, file, currency));
    const marked = preview
      ? markExisting(services.db, batch, earlier, currency)
      : write(services, (tx) => store(tx, batch));
    rows.push(...(await marked));
  }
  const used = Object.values(file.columns).flat();
  const ignored_columns = file.headings.filter((heading, place) => heading.trim() && !used.includes(place));
  return { rows, ignored_columns };
}
