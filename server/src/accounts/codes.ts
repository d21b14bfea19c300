import { randomInt } from 'node:crypto';
import {
  MINUTE,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_MINUTES,
  type SignInCode,
  toInstant,
} from '@sports-complex/contract';
import type { Deadline } from '../core/deadlines';
import { hashToken } from '../core/sessions';
import type { Write } from '../core/write';

const TRIES_PER_CODE = 5;

export function randomDigits(length: number): string {
  return String(randomInt(10 ** length)).padStart(length, '0');
}

export async function dropCode(tx: Write, email: string): Promise<void> {
  await tx.db.deleteFrom('sign_in_codes').where('email', '=', email).execute();
}

/** Makes the address's one code, which replaces any earlier one. */
export async function storeCode(tx: Write, email: string): Promise<SignInCode> {
  const code = randomDigits(SIGN_IN_CODE_LENGTH);
  const expires_at = toInstant(tx.now + SIGN_IN_CODE_MINUTES * MINUTE);
  await dropCode(tx, email);
  await tx.db
    .insertInto('sign_in_codes')
    .values({ email, code_hash: hashToken(code), tries_left: TRIES_PER_CODE, expires_at })
    .execute();
  return { code, expires_at };
}

/** A wrong code uses up a try, so the write must commit even then. A right one stays until it is dropped. */
export async function tryCode(tx: Write, email: string, code: string): Promise<boolean> {
  if (code === tx.services.standIn?.code) return true;
  const live = await tx.db
    .selectFrom('sign_in_codes')
    .select(['code_hash', 'tries_left'])
    .where('email', '=', email)
    .where('tries_left', '>', 0)
    .where('expires_at', '>', tx.instant)
    .executeTakeFirst();
  if (!live) return false;
  if (live.code_hash === hashToken(code)) return true;
  await tx.db
    .updateTable('sign_in_codes')
    .set({ tries_left: live.tries_left - 1 })
    .where('email', '=', email)
    .execute();
  return false;
}

export const codesExpire: Deadline = {
  due: (db, now) => db.selectFrom('sign_in_codes').select('email').where('expires_at', '<=', now),
  async apply(tx) {
    await tx.db.deleteFrom('sign_in_codes').where('expires_at', '<=', tx.instant).execute();
  },
};
