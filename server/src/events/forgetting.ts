import type { Write } from '../core/write';
import { notify } from '../notifications';
import { noticesToMembers, refundNote } from './notices';
import { releasePlaces } from './places';
import { findEntries, isLive, membersOf, naming } from './records';

/** Frees a deleted player's places. Only a pair's registration stays, since it is the other player's too. */
export async function forgetEventsOf(tx: Write, userId: string): Promise<void> {
  const named = await findEntries(tx.db, (eb) =>
    eb.and([naming(userId)(eb), isLive(eb), eb('ends_at', '>', tx.instant)]),
  );
  const upcoming = named.filter((entry) => membersOf(entry).includes(userId));
  await releasePlaces(tx, upcoming, { by: null });
  const notices = upcoming.flatMap((entry) => {
    const text = `Your pair's registration for ${entry.title} was cancelled, because your partner has left.${refundNote(entry)}`;
    return noticesToMembers(entry, { kind: 'event_cancelled', text, urgent: true }, userId);
  });
  await notify(tx, notices);

  await tx.db
    .updateTable('registrations')
    .set({ partner_id: null })
    .where('partner_id', '=', userId)
    .where('partner_accepted', '=', false)
    .execute();
  await tx.db
    .deleteFrom('registrations')
    .where('user_id', '=', userId)
    .where('partner_accepted', '=', false)
    .execute();
  await tx.db.deleteFrom('event_photos').where('user_id', '=', userId).execute();
  tx.outdate('everyone', 'events');
}
