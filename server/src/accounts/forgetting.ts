import { DELETED_PLAYER_NAME } from '@sports-complex/contract';
import type { Write } from '../core/write';
import { endSessionsOf } from './account';
import { dropCodes } from './codes';
import { forgetNetworksOf } from './networks';
import { profileChanged } from './profile';

/** The row stays, with nothing personal in it, for the matches and movements of money that point at it. */
export async function forgetAccountOf(tx: Write, userId: string): Promise<void> {
  const { email } = await tx.db
    .selectFrom('users')
    .select('email')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  await dropCodes(tx, email);
  await forgetNetworksOf(tx, userId);
  await endSessionsOf(tx, userId);
  await tx.db.deleteFrom('issued_codes').where('user_id', '=', userId).execute();
  await tx.db.deleteFrom('imported_rows').where('user_id', '=', userId).execute();
  await tx.db
    .updateTable('users')
    .set({
      name: DELETED_PLAYER_NAME,
      search_name: '',
      email: null,
      phone: null,
      password_hash: null,
      photo_url: null,
      push_token: null,
      muted_kinds: [],
      role: 'player',
      suspended: false,
      hidden: true,
      deleted: true,
    })
    .where('id', '=', userId)
    .execute();
  profileChanged(tx, userId);
}
