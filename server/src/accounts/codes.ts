import { randomInt } from 'node:crypto';
import {
  MINUTE,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_MINUTES,
  type SignInCode,
  toInstant,
} from '@sports-complex/contract';
import { sql } from 'kysely';
import type { Deadline } from '../core/deadlines';
import { hashToken } from '../core/sessions';
import type { Write } from '../core/write';
import type { Db, Tables } from '../db/schema';

/** For each network, so that a stranger's wrong tries don't use up the member's. */
const TRIES_PER_CODE = 5;

type Source = Tables['sign_in_codes']['source'];

export function randomDigits(length = SIGN_IN_CODE_LENGTH): string {
  return String(randomInt(10 ** length)).padStart(length, '0');
}

export async function dropCodes(tx: Write, email: string | null): Promise<void> {
  if (email) await tx.db.deleteFrom('sign_in_codes').where('email', '=', email).execute();
}

/** Replaces only the code from the same source, since anyone can ask for one by mail. */
export async function storeCode(
  tx: Write,
  email: string,
  source: Source,
  code = randomDigits(),
): Promise<SignInCode> {
  const expires_at = toInstant(tx.now + SIGN_IN_CODE_MINUTES * MINUTE);
  const fresh = { code_hash: hashToken(code), missed_from: [], expires_at };
  await tx.db
    .insertInto('sign_in_codes')
    .values({ email, source, ...fresh })
    .onConflict((conflict) => conflict.columns(['email', 'source']).doUpdateSet(fresh))
    .execute();
  return { code, expires_at };
}

/** Changes each time that the desk gives this address a code. */
export async function deskCodeVersion(db: Db, email: string): Promise<string | undefined> {
  const stored = await db
    .selectFrom('sign_in_codes')
    .select('code_hash')
    .where((eb) => eb.and({ email, source: 'desk' }))
    .executeTakeFirst();
  return stored?.code_hash;
}

/** A wrong code uses up a try, so the write must commit even then. A right one stays until it is dropped. */
export async function tryCode(tx: Write, email: string, code: string, network: string): Promise<boolean> {
  if (code === tx.services.standIn?.code) return true;
  const live = await tx.db
    .selectFrom('sign_in_codes')
    .select(['code_hash', 'missed_from'])
    .where('email', '=', email)
    .where('expires_at', '>', tx.instant)
    .execute();
  const open = live.filter(
    ({ missed_from }) => missed_from.filter((from) => from === network).length < TRIES_PER_CODE,
  );
  if (open.length === 0) return false;
  if (open.some(({ code_hash }) => code_hash === hashToken(code))) return true;
  await tx.db
    .updateTable('sign_in_codes')
    .set({ missed_from: sql`array_append(missed_from, ${network})` })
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
