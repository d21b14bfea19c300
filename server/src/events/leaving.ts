import type { Write } from '../core/write';
import { notify } from '../notifications';
import { noticeTo } from './notices';
import { releasePlaces } from './places';
import { findEntries, inviting, isLive, membersOf, naming, updateEntries } from './records';

/** For a suspension or a deletion. The notices name nobody, so that they outlast a deletion. */
export async function takeOutOfEvents(tx: Write, userIds: string[], by: string | null): Promise<void> {
  const named = await findEntries(tx.db, (eb) =>
    eb.and([naming(...userIds)(eb), isLive(eb), eb('ends_at', '>', tx.instant)]),
  );
  const entered = named.filter((entry) => membersOf(entry).some((id) => userIds.includes(id)));
  const invites = named.filter((entry) => !entered.includes(entry) && !entry.partner_accepted);
  await updateEntries(tx, invites, inviting(null));
  await notify(
    tx,
    invites.map(({ user_id, event_id, title, format }) =>
      noticeTo(user_id, event_id, {
        kind: 'event_invite',
        text: `The player whom you invited to ${title} can't take part.${format === 'pair' ? ' Pick another partner.' : ''}`,
        urgent: format === 'pair',
      }),
    ),
  );
  await releasePlaces(tx, entered, {
    by,
    toMembers: (title, userId) =>
      userIds.includes(userId)
        ? `The desk cancelled your registration for ${title}.`
        : `Your pair's registration for ${title} was cancelled, because your partner can't take part.`,
  });
}

/** Only a pair's registration stays, since it is the other player's too. */
export async function forgetEventsOf(tx: Write, userId: string): Promise<void> {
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
  await tx.db
    .updateTable('registrations')
    .set({ former_partner_id: null })
    .where('former_partner_id', '=', userId)
    .execute();
  await tx.db.deleteFrom('event_photos').where('user_id', '=', userId).execute();
  tx.outdate('everyone', 'events');
  tx.outdate('staff', 'money');
}

/** Where both accounts are in one event, the registration of the one that goes is cancelled and refunded. */
export async function mergeEventsOf(
  tx: Write,
  { from, into }: { from: string; into: string },
): Promise<void> {
  const named = await findEntries(tx.db, naming(from, into));
  const entriesOf = (userId: string) =>
    named.filter((entry) => entry.status !== 'cancelled' && membersOf(entry).includes(userId));
  const enteredIds = entriesOf(into).map(({ event_id }) => event_id);
  await releasePlaces(
    tx,
    entriesOf(from).filter(({ event_id }) => enteredIds.includes(event_id)),
    {
      by: null,
      toMembers: (title) => `Your registration for ${title} was cancelled, because a player was in it twice.`,
    },
  );
  const ownPartner = named.filter(({ user_id, partner_id }) =>
    [user_id, partner_id].every((id) => id === from || id === into),
  );
  await updateEntries(tx, ownPartner, { partner_id: null, partner_accepted: false });
  await tx.db.updateTable('registrations').set({ user_id: into }).where('user_id', '=', from).execute();
  await tx.db.updateTable('registrations').set({ partner_id: into }).where('partner_id', '=', from).execute();
  tx.outdate('everyone', 'events');
}
