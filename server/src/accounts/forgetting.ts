import { DELETED_PLAYER_NAME } from '@sports-complex/contract';
import type { Write } from '../core/write';
import { endSessionsOf, readUser } from './account';
import { dropCode } from './codes';
import { profileChanged } from './profile';

/** The row stays, with nothing personal in it, for the matches and ledger entries that point at it. */
export async function forgetAccountOf(tx: Write, userId: string): Promise<void> {
  await dropCode(tx, (await readUser(tx.db, userId)).email);
  await endSessionsOf(tx, userId);
  await tx.db.deleteFrom('issued_codes').where('user_id', '=', userId).execute();
  await tx.db
    .updateTable('users')
    .set({
      name: DELETED_PLAYER_NAME,
      search_name: '',
      email: null,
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
