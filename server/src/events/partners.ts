import { areInvitesOpen, formatInstant } from '@sports-complex/contract';
import { sql } from 'kysely';
import { catalogIn } from '../complex';
import type { Deadline } from '../core/deadlines';
import { forbidden, missing, refused } from '../core/errors';
import type { Actor } from '../core/services';
import type { Write } from '../core/write';
import type { Db } from '../db/schema';
import { type Notice, notify } from '../notifications';
import { checkAsShown } from '../payments';
import { completePair, enter, registrationClosed, requireNotEntered, requirePartner } from './entering';
import { noticeTo, noticeToInviter, noticesToInvitee } from './notices';
import { lapseInvites } from './places';
import {
  type Entry,
  findEntries,
  findEntryOf,
  inviting,
  requireEntry,
  requireEvent,
  requireOwnEntry,
  updateEntries,
} from './records';

function requireInviteOpen(tx: Write, entry: Entry): void {
  if (entry.status === 'cancelled')
    throw refused('registration_cancelled', 'That registration was cancelled.');
  if (!areInvitesOpen(entry, tx.now)) throw registrationClosed();
}

/** For whoever was invited before another partner took their place. */
export function noticesToReplaced(entry: Entry): Notice[] {
  return noticesToInvitee(entry, {
    kind: 'event_invite',
    text: `${entry.user.name} picked another partner for ${entry.title}, so your invite has ended.`,
    named_user_ids: [entry.user_id],
  });
}

export async function invitePartner(tx: Write, actor: Actor, id: string, partnerId: string): Promise<Entry> {
  await lapseInvites(tx);
  const entry = await requireOwnEntry(tx.db, actor.id, id);
  if (entry.user_id !== actor.id) throw forbidden('Only the player who registered can pick the partner.');
  requireInviteOpen(tx, entry);
  if (entry.partner_id === partnerId) return entry;
  if (entry.partner_accepted) throw refused('partner_accepted', 'Your partner has already accepted.');
  await requirePartner(tx, entry.event_id, actor.id, partnerId);
  await updateEntries(tx, [entry], inviting(partnerId));
  const { calendar } = await catalogIn(tx);
  await notify(tx, [
    ...noticesToReplaced(entry),
    noticeTo(partnerId, entry.event_id, {
      kind: 'event_invite',
      text: `${entry.user.name} invited you to ${entry.title}, ${formatInstant(calendar, entry.starts_at)}.`,
      named_user_ids: [actor.id],
      urgent: true,
    }),
  ]);
  return requireEntry(tx.db, id);
}

async function requireInviteTo(tx: Write, actor: Actor, id: string): Promise<Entry> {
  await lapseInvites(tx);
  const entry = await requireEntry(tx.db, id);
  if (entry.partner_id === actor.id) return entry;
  if (entry.user_id === actor.id) throw forbidden('Only the invited partner can answer this invite.');
  if (entry.former_partner_id !== actor.id) throw missing('registration');
  requireInviteOpen(tx, entry);
  await requireNotEntered(tx, entry.event_id, actor.id);
  throw refused('invite_ended', 'That invite has ended.');
}

/** Answers with the registration that the partner is now in: the pair's, or their own in a single event. */
export async function acceptInvite(
  tx: Write,
  actor: Actor,
  id: string,
  shownFee?: number | null,
): Promise<Entry> {
  const entry = await requireInviteTo(tx, actor, id);
  const joined = entry.partner_accepted && (await findEntryOf(tx.db, entry.event_id, actor.id));
  if (joined) return joined;
  requireInviteOpen(tx, entry);
  await requireNotEntered(tx, entry.event_id, actor.id);
  const event = await requireEvent(tx.db, entry.event_id);
  if (event.format === 'single') {
    await checkAsShown(tx, event.fee_cents, shownFee);
    return enter(tx, event, actor.id);
  }
  await completePair(tx, event, entry, actor.id);
  await notify(tx, [noticeToInviter(entry, `accepted your invite to ${entry.title}`)]);
  return requireEntry(tx.db, id);
}

export async function declineInvite(tx: Write, actor: Actor, id: string): Promise<Entry> {
  const entry = await requireInviteTo(tx, actor, id);
  if (entry.status === 'cancelled') return entry;
  if (entry.partner_accepted)
    throw refused('partner_accepted', 'You have accepted. Cancel the registration instead.');
  await updateEntries(tx, [entry], inviting(null));
  await notify(tx, [
    noticeToInviter(entry, `declined your invite to ${entry.title}`, { needsAnother: true }),
  ]);
  return requireEntry(tx.db, id);
}

/** Those that hold a pair's place end with it, in `lapseInvites`. */
function closedInvites(db: Db, now: string) {
  return db
    .selectFrom('registrations')
    .innerJoin('events', 'events.id', 'registrations.event_id')
    .select('registrations.id')
    .where(
      sql<boolean>`partner_id is not null and not partner_accepted and status in ('confirmed', 'waitlisted')`,
    )
    .where('ends_at', '>', now)
    .where((eb) =>
      eb.or([eb('starts_at', '<=', now), eb('format', '=', 'single').and('registration_closes', '<', now)]),
    );
}

export const invitesClose: Deadline = {
  due: (db, now) => closedInvites(db, now),
  async apply(tx) {
    const closed = await findEntries(tx.db, (eb) =>
      eb('registrations.id', 'in', closedInvites(tx.db, tx.instant)),
    );
    await updateEntries(tx, closed, inviting(null));
    await notify(
      tx,
      closed.flatMap((entry) => [
        noticeToInviter(entry, `didn't answer your invite to ${entry.title} in time`),
        ...noticesToInvitee(entry, {
          kind: 'event_invite',
          text: `Your invite to ${entry.title} has ended, because registration has closed.`,
        }),
      ]),
    );
  },
};
