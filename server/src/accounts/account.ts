import type { Member, SignedIn, User } from '@sports-complex/contract';
import { type Insertable, type SelectQueryBuilder, type Selectable, sql } from 'kysely';
import { notSignedIn } from '../core/errors';
import { hashToken, openSession } from '../core/sessions';
import type { Write } from '../core/write';
import type { Db, Tables } from '../db/schema';
import { searchKey } from '../db/search-key';
import { grantCredit } from '../payments';
import { rememberNetwork } from './networks';

export type Account = Selectable<Tables['users']>;

export type NewAccount = Omit<Insertable<Tables['users']>, 'search_name' | 'created_at'>;

/** Accounts that are not deleted, as their owners and staff see them. */
export function selectUsers(db: Db): SelectQueryBuilder<Tables, 'users', Member & Omit<User, 'email'>> {
  return db
    .selectFrom('users')
    .select(['id', 'name', 'photo_url', 'email', 'role', 'push_token', 'credit_cents', 'muted_kinds'])
    .select([
      'member_number as number',
      'phone',
      'claimed',
      'suspended',
      'hidden as deletion_requested',
      'created_at',
    ])
    .select(sql<boolean>`password_hash is not null`.as('has_password'))
    .where('deleted', '=', false);
}

/** Whoever is signed in has an e-mail address. */
export function readUser(db: Db, userId: string): Promise<User> {
  return selectUsers(db)
    .where('id', '=', userId)
    .$narrowType<{ email: string }>()
    .executeTakeFirstOrThrow(notSignedIn);
}

export function findAccount(db: Db, email: string): Promise<Account | undefined> {
  return db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();
}

/** The staff who can be counted on: neither on their way out, nor yet to claim their account. */
export async function listActingStaff(db: Db): Promise<string[]> {
  const staff = await db
    .selectFrom('users')
    .select('id')
    .where((eb) => eb.and({ role: 'staff', hidden: false, claimed: true }))
    .execute();
  return staff.map(({ id }) => id);
}

export async function createAccount(tx: Write, fields: NewAccount): Promise<Account> {
  const account = await tx.db
    .insertInto('users')
    .values({ ...fields, search_name: searchKey(fields.name), created_at: tx.instant })
    .returningAll()
    .executeTakeFirstOrThrow();
  const amount_cents = tx.services.standIn?.welcomeCreditCents;
  if (amount_cents)
    await grantCredit(tx, [{ user_id: account.id, amount_cents, description: 'Demo credit' }], null);
  tx.outdate('staff', 'members');
  return account;
}

export async function signIn(tx: Write, userId: string, network: string): Promise<SignedIn> {
  await rememberNetwork(tx, userId, network);
  return { token: await openSession(tx, userId), user: await readUser(tx.db, userId) };
}

export async function signOut(tx: Write, userId: string, token: string): Promise<void> {
  await tx.db.deleteFrom('sessions').where('token_hash', '=', hashToken(token)).execute();
  tx.recheckAccess(userId);
}

export async function endSessionsOf(tx: Write, userId: string, keptToken = ''): Promise<void> {
  await tx.db
    .deleteFrom('sessions')
    .where('user_id', '=', userId)
    .where('token_hash', '<>', hashToken(keptToken))
    .execute();
  tx.recheckAccess(userId);
}
