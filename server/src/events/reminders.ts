import { DAY, formatInstant, toInstant } from '@sports-complex/contract';
import { catalogIn } from '../complex';
import type { Deadline } from '../core/deadlines';
import type { Write } from '../core/write';
import { notify } from '../notifications';
import { noticesToMembers } from './notices';
import { findEntries } from './records';

/** A day before the start, unless that has passed. */
export function reminderTime(tx: Write, startsAt: string): string | null {
  const time = Date.parse(startsAt) - DAY;
  return time > tx.now ? toInstant(time) : null;
}

export const eventReminders: Deadline = {
  due: (db, now) => db.selectFrom('events').select('id').where('remind_at', '<=', now),
  async apply(tx) {
    const entries = await findEntries(tx.db, (eb) =>
      eb.and([
        eb('remind_at', '<=', tx.instant),
        eb('starts_at', '>', tx.instant),
        eb('status', '=', 'confirmed'),
      ]),
    );
    await tx.db.updateTable('events').set({ remind_at: null }).where('remind_at', '<=', tx.instant).execute();
    const { calendar } = await catalogIn(tx);
    await notify(
      tx,
      entries.flatMap((entry) =>
        noticesToMembers(entry, {
          kind: 'event_reminder',
          text: `${entry.title} starts on ${formatInstant(calendar, entry.starts_at)}.`,
        }),
      ),
    );
  },
};
