import { z } from 'zod';
import { asOneLine, id, instant } from './fields';
import { notificationKind } from './notifications';

export const DELETED_PLAYER_NAME = 'Deleted player';
export const MAX_NAME_LENGTH = 60;

export const role = z.enum(['player', 'staff']);
export type Role = z.output<typeof role>;

/** All that one member sees of another. `photo_url` is a path on the server. */
export const player = z.object({ id, name: z.string(), photo_url: z.string().nullable() });
export type Player = z.output<typeof player>;

/** A member as pickers list them. */
export const listedPlayer = player.extend({
  is_friend: z.boolean(),
  /** Tells two members of one name apart by their number. Staff get the phone and e-mail too. */
  detail: z.string().nullable(),
});
export type ListedPlayer = z.output<typeof listedPlayer>;

const EMAIL_MESSAGE = 'Enter an e-mail address such as name@example.com';
/** In any script, but with nothing that could make one address read as a list or as a name. */
const EMAIL = /^(?!\.|.*\.[.@])[^\s\p{Cc}\p{Cs}@<>()[\]\\,;:"]+@([a-z\dß-\ud7ff-]+\.)+[a-z\dß-\ud7ff-]{2,}$/u;

export const emailAddress = z
  .string(EMAIL_MESSAGE)
  .overwrite(asOneLine)
  .toLowerCase()
  .max(254, EMAIL_MESSAGE)
  .refine((address) => EMAIL.test(address), EMAIL_MESSAGE)
  .meta({ format: 'email' });

const PHONE_MESSAGE = 'Enter a phone number such as +1 555 010 0199';

/** Kept as it was typed, since only people dial it. */
export const phoneNumber = z
  .string(PHONE_MESSAGE)
  .overwrite((typed) => asOneLine(typed.normalize('NFKC')).replace(/\p{Pd}/gu, '-'))
  .max(30, PHONE_MESSAGE)
  .regex(/^[(+ ]*(\d[ ()./-]*){5,17}$/, PHONE_MESSAGE);

/** For a field that can be left empty, which makes it null. */
export function orBlank(field: z.ZodString): z.ZodType<string | null, string | null> {
  return z
    .string()
    .nullable()
    .transform((typed) => typed?.trim() || null)
    .pipe(field.nullable());
}

/** An account, as its owner and staff see it. */
export const user = player.extend({
  /** Counts up as people join. */
  number: z.int(),
  email: z.string(),
  phone: z.string().nullable(),
  role,
  push_token: z.string().nullable(),
  credit_cents: z.int(),
  has_password: z.boolean(),
  /** Stored in the inbox as read, and neither shown nor e-mailed. */
  muted_kinds: z.array(notificationKind),
  suspended: z.boolean(),
  deletion_requested: z.boolean(),
  created_at: instant,
});
export type User = z.output<typeof user>;

/** A member who is suspended, or has asked to be deleted, writes nothing that others would see. */
export function whyNotTakingPart(
  member: Pick<User, 'suspended' | 'deletion_requested'>,
): { code: string; message: string } | null {
  if (member.suspended) return { code: 'suspended', message: 'Your account is suspended. Ask at the desk.' };
  if (!member.deletion_requested) return null;
  return {
    code: 'deletion_requested',
    message: 'You asked for your data to be deleted, so you are hidden from other players.',
  };
}
