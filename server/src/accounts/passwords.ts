import { hash, verify } from '@node-rs/argon2';
import {
  HOUR,
  type LogInFields,
  type PasswordChange,
  type SignUpFields,
  type SignedIn,
  type User,
  toInstant,
} from '@sports-complex/contract';
import pLimit from 'p-limit';
import { type ApiError, conflict, notSignedIn, refused } from '../core/errors';
import type { Services } from '../core/services';
import { hashToken } from '../core/sessions';
import { type Write, write } from '../core/write';
import { type Account, endSessionsOf, findAccount, readUser, signIn } from './account';
import { checkGuess, wrongGuess } from './guesses';
import { createOwnAccount, writeSignUp } from './sign-ups';

const RESET_WINDOW = HOUR;

/** A crowd that signs in together waits here, where it holds up neither the processors nor the database. */
const inTurn = pLimit(3);

type Caller = { token: string; network: string };

/** Slow by design, so never call it inside a write. Keyboards differ in how they encode accents. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize());
}

function isPasswordOf(
  services: Services,
  { email, password_hash }: { email: string; password_hash?: string | null },
  password: string,
  network: string,
): Promise<boolean> {
  return checkGuess(services, { secret: 'password', email, version: password_hash, network }, async () =>
    password_hash ? verify(password_hash, password.normalize()) : false,
  );
}

function emailTaken({ claimed }: Account): ApiError {
  const message = claimed
    ? 'That e-mail already has an account. Sign in instead.'
    : 'The desk has already made an account with that e-mail. Sign in with a code to open it.';
  return conflict('email_taken', message, { field: 'email' });
}

export function signUp(
  services: Services,
  { password, ...fields }: SignUpFields,
  network: string,
): Promise<SignedIn> {
  return inTurn(async () => {
    const password_hash = await hashPassword(password);
    return writeSignUp(services, network, async (tx) => {
      const earlier = await findAccount(tx.db, fields.email);
      if (earlier) throw emailTaken(earlier);
      const { id } = await createOwnAccount(tx, { ...fields, password_hash }, network);
      return signIn(tx, id, network);
    });
  });
}

export function logIn(
  services: Services,
  { email, password }: LogInFields,
  network: string,
): Promise<SignedIn> {
  const wrong = wrongGuess('password', 'Wrong e-mail or password. Try again, or sign in with a code.');
  return inTurn(async () => {
    const password_hash = (await findAccount(services.db, email))?.password_hash;
    if (!(await isPasswordOf(services, { email, password_hash }, password, network))) throw wrong;
    return write(services, async (tx) => {
      const account = await findAccount(tx.db, email);
      // The password may have been ended while it was being checked.
      if (!account || account.password_hash !== password_hash) throw wrong;
      return signIn(tx, account.id, network);
    });
  });
}

export async function allowPasswordReset(tx: Write, token: string): Promise<void> {
  await tx.db
    .insertInto('password_resets')
    .values({ token_hash: hashToken(token), expires_at: toInstant(tx.now + RESET_WINDOW) })
    .execute();
}

async function checkMayChangePassword(
  services: Services,
  { token, network }: Caller,
  current?: string,
): Promise<void> {
  const { email, password_hash, resetUntil } = await services.db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.user_id')
    .leftJoin('password_resets', 'password_resets.token_hash', 'sessions.token_hash')
    .select(['email', 'password_hash', 'password_resets.expires_at as resetUntil'])
    .where('sessions.token_hash', '=', hashToken(token))
    .$narrowType<{ email: string }>()
    .executeTakeFirstOrThrow(notSignedIn);
  if (!password_hash || (resetUntil && Date.parse(resetUntil) > services.clock.now())) return;
  if (!current) {
    const message = 'Enter your current password. If you forgot it, sign in with a code first.';
    throw refused('password_required', message, 'current_password');
  }
  if (!(await isPasswordOf(services, { email, password_hash }, current, network))) {
    throw wrongGuess('password', 'That is not your current password.', 'current_password');
  }
}

export async function changePassword(
  services: Services,
  caller: Caller,
  change: PasswordChange,
): Promise<User> {
  const { token } = caller;
  await checkMayChangePassword(services, caller, change.current_password);
  const password_hash = await hashPassword(change.password);
  return write(services, async (tx) => {
    // Read again, since the session may have been ended while the password was being hashed.
    const { user_id, token_hash } = await tx.db
      .selectFrom('sessions')
      .select(['user_id', 'token_hash'])
      .where('token_hash', '=', hashToken(token))
      .executeTakeFirstOrThrow(notSignedIn);
    await tx.db.updateTable('users').set({ password_hash }).where('id', '=', user_id).execute();
    await tx.db.deleteFrom('password_resets').where('token_hash', '=', token_hash).execute();
    await endSessionsOf(tx, user_id, token);
    return readUser(tx.db, user_id);
  });
}
