import { DAY, MINUTE, toInstant } from '@sports-complex/contract';
import type { SelectQueryBuilder } from 'kysely';
import type { Chore } from '../core/chore';
import { LONGEST_SEND, MAIL_CONNECTIONS } from '../core/mailer';
import type { Services } from '../core/services';
import { noteTrouble } from '../core/troubles';
import { type Write, write } from '../core/write';
import type { Db, Tables } from '../db/schema';
import { type Failure, tryMail } from './send-mail';

/** One connection stays free for sign-in codes. */
const SENDERS = MAIL_CONNECTIONS - 1;
/** A mail that a process has taken is another's again after this long, as when the first was killed. */
const LEASE = LONGEST_SEND + 15_000;
const FIRST_DELAY = 15_000;
const LONGEST_DELAY = 10 * MINUTE;
const GIVE_UP_AFTER = DAY;
/** Counted in tries, so that a clock that jumps gives nothing up. */
const MAX_TRIES = GIVE_UP_AFTER / LONGEST_DELAY;
const MAX_SUBJECT_LENGTH = 110;

type Taken = { position: number; tries: number; email: string | null; text: string };

/** As much of the text as fits, in whole words: a full stop can't be told from that of "St.". */
function subjectOf(text: string): string {
  const letters = [...text];
  if (letters.length <= MAX_SUBJECT_LENGTH) return text;
  return `${letters
    .slice(0, MAX_SUBJECT_LENGTH)
    .join('')
    .replace(/[.,:;]?\s+\S*$/, '')}…`;
}

export function selectOutbox(
  db: Db,
): SelectQueryBuilder<Tables, 'outbox' | 'users' | 'notifications', object> {
  return db
    .selectFrom('outbox')
    .innerJoin('users', 'users.id', 'outbox.user_id')
    .innerJoin('notifications', (join) =>
      join
        .onRef('notifications.user_id', '=', 'outbox.user_id')
        .onRef('notifications.position', '=', 'outbox.position'),
    );
}

function nextDue(db: Db, now: number): Promise<Taken | undefined> {
  return (
    selectOutbox(db)
      .select(['outbox.position', 'tries', 'email', 'text'])
      // A time further off than any delay was set by a clock that has since been put right.
      .where((eb) => eb('due_at', '<=', toInstant(now)).or('due_at', '>', toInstant(now + 2 * LONGEST_DELAY)))
      .orderBy('tries')
      .orderBy('outbox.position')
      .limit(1)
      .executeTakeFirst()
  );
}

async function takeNext(tx: Write): Promise<Taken | undefined> {
  const mail = await nextDue(tx.db, tx.now);
  if (!mail) return undefined;
  await tx.db
    .updateTable('outbox')
    .set({ is_taken: true, due_at: toInstant(tx.now + LEASE) })
    .where('position', '=', mail.position)
    .execute();
  return mail;
}

async function settle(tx: Write, { position, tries }: Taken, failure: Failure | null): Promise<void> {
  if (!failure?.isFinal) await noteTrouble(tx, 'mail', failure?.fault ?? null);
  if (failure || tries > 0) tx.outdate('staff', 'upkeep');
  if (!failure) return void (await tx.db.deleteFrom('outbox').where('position', '=', position).execute());
  const isOver = failure.isFinal || tries + 1 >= MAX_TRIES;
  const delay = Math.min(FIRST_DELAY * 2 ** tries, LONGEST_DELAY);
  await tx.db
    .updateTable('outbox')
    .set({
      is_taken: false,
      tries: tries + 1,
      fault: failure.fault,
      due_at: isOver ? null : toInstant(tx.now + delay),
    })
    .where('position', '=', position)
    .execute();
}

async function sendInTurn(services: Services, stopping: AbortSignal): Promise<void> {
  while (!stopping.aborted) {
    const mail = await write(services, takeNext);
    if (!mail) return;
    const failure = mail.email
      ? await tryMail(services, { to: mail.email, subject: subjectOf(mail.text), text: mail.text })
      : { fault: 'The member has no e-mail address', isFinal: true };
    await write(services, (tx) => settle(tx, mail, failure));
  }
}

export const mailDelivery: Chore = {
  name: 'The delivery of mail',
  every: 1000,
  async run(services, stopping) {
    if (!(await nextDue(services.db, services.clock.now()))) return;
    await Promise.all(Array.from({ length: SENDERS }, () => sendInTurn(services, stopping)));
  },
};
