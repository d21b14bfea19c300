import { z } from 'zod';
import { done, id, instant } from './fields';
import { defineRoutes } from './route';

export const UNSENT_MAIL_LISTED = 100;

/** Null while the service works. `fault` is in the words of the mail server or the system. */
const trouble = z.object({ fault: z.string(), since: instant }).nullable();

/** A notice whose e-mail has failed at least once. It is in the member's inbox all the same. */
export const unsentMail = z.object({
  number: z.int(),
  user_id: id,
  name: z.string(),
  phone: z.string().nullable(),
  text: z.string(),
  fault: z.string(),
  /** False once the address was refused, or a day's tries have failed. */
  will_retry: z.boolean(),
});
export type UnsentMail = z.output<typeof unsentMail>;

export const upkeep = z.object({
  mail: z.object({ is_on: z.boolean(), trouble, unsent_count: z.int(), unsent: z.array(unsentMail) }),
  backups: z.object({ is_on: z.boolean(), trouble, last_at: instant.nullable() }),
});
export type Upkeep = z.output<typeof upkeep>;

export const upkeepRoutes = defineRoutes({
  read: {
    method: 'GET',
    path: '/admin/upkeep',
    summary: `Whether mail and backups work, with the newest ${UNSENT_MAIL_LISTED} mails that have not gone`,
    access: 'staff',
    reply: upkeep,
  },
  retryMail: {
    method: 'POST',
    path: '/admin/upkeep/mail/retry',
    summary: 'Try all unsent mail again now',
    access: 'staff',
    reply: done,
  },
  dismissMail: {
    method: 'POST',
    path: '/admin/upkeep/mail/dismiss',
    summary: 'Give up some unsent mail',
    access: 'staff',
    body: z.object({ numbers: z.array(z.int()).min(1).max(UNSENT_MAIL_LISTED) }),
    reply: done,
  },
  testMail: {
    method: 'POST',
    path: '/admin/upkeep/mail/test',
    summary: 'Send yourself a test mail',
    access: 'staff',
    reply: z.object({ sent: z.boolean() }),
  },
});
