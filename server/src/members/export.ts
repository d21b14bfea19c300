import type { Calendar } from '@sports-complex/contract';
import { selectUsers } from '../accounts';
import type { Db } from '../db/schema';
import type { CsvFile } from '../http/csv';

const BATCH_SIZE = 1000;

/** Every member, under headings that the import reads. */
export function exportMembers(db: Db, calendar: Calendar, now: number): CsvFile {
  async function* batches(after = 0): CsvFile['batches'] {
    const members = await selectUsers(db)
      .where('member_number', '>', after)
      .orderBy('member_number')
      .limit(BATCH_SIZE)
      .execute();
    yield members.map((member) => [
      member.name,
      member.email,
      member.phone,
      (member.credit_cents / 100).toFixed(2),
      member.number,
      calendar.dateOf(member.created_at),
      member.suspended ? 'suspended' : member.role,
    ]);
    const last = members[BATCH_SIZE - 1];
    if (last) yield* batches(last.number);
  }
  return {
    filename: `members-${calendar.dateOf(now)}.csv`,
    headings: ['Name', 'E-mail', 'Phone', 'Credit', 'Member no.', 'Joined', 'Status'],
    batches: batches(),
  };
}
