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
import { conflict, notSignedIn, refused } from '../core/errors';
import type { Services } from '../core/services';
import { hashToken } from '../core/sessions';
import { type Write, write } from '../core/write';
import { createAccount, endSessionsOf, findAccount, readUser, signIn } from './account';
import { checkGuess, wrongGuess } from './guesses';

const RESET_WINDOW = HOUR;

/** Slow by design, so never call it inside a write. Keyboards differ in how they encode accents. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize());
}

function isPasswordOf(
  services: Services,
  email: string,
  passwordHash: string | null | undefined,
  password: string,
): Promise<boolean> {
  return checkGuess(services, { secret: 'password', account: email }, async () =>
    passwordHash ? verify(passwordHash, password.normalize()) : false,
  );
}

export async function signUp(services: Services, { name, email, password }: SignUpFields): Promise<SignedIn> {
  const password_hash = await hashPassword(password);
  return write(services, async (tx) => {
    if (await findAccount(tx.db, email)) {
      throw conflict('email_taken', 'That e-mail already has an account. Sign in instead.', {
        field: 'email',
      });
    }
    const { id } = await createAccount(tx, { name, email, password_hash });
    return signIn(tx, id);
  });
}

export async function logIn(services: Services, { email, password }: LogInFields): Promise<SignedIn> {
  const wrong = wrongGuess('password', 'Wrong e-mail or password. Try again, or sign in with a code.');
  const checkedHash = (await findAccount(services.db, email))?.password_hash;
  if (!(await isPasswordOf(services, email, checkedHash, password))) throw wrong;
  return write(services, async (tx) => {
    const account = await findAccount(tx.db, email);
    // The password may have been ended while it was being checked.
    if (!account || account.password_hash !== checkedHash) throw wrong;
    return signIn(tx, account.id);
  });
}

export async function allowPasswordReset(tx: Write, token: string): Promise<void> {
  await tx.db
    .insertInto('password_resets')
    .values({ token_hash: hashToken(token), expires_at: toInstant(tx.now + RESET_WINDOW) })
    .execute();
}

async function checkMayChangePassword(services: Services, token: string, current?: string): Promise<void> {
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
  if (!(await isPasswordOf(services, email, password_hash, current))) {
    throw wrongGuess('password', 'That is not your current password.', 'current_password');
  }
}

export async function changePassword(
  services: Services,
  token: string,
  change: PasswordChange,
): Promise<User> {
  await checkMayChangePassword(services, token, change.current_password);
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
