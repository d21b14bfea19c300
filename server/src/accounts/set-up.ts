import type { SetUpFields, SignedIn } from '@sports-complex/contract';
import { catalogIn, openComplex } from '../complex';
import { type ApiError, conflict } from '../core/errors';
import type { Services } from '../core/services';
import { hashToken } from '../core/sessions';
import { type Write, write } from '../core/write';
import { searchKey } from '../db/search-key';
import { openFirstSeason } from '../ranking';
import { createAccount, endSessionsOf, findAccount, signIn } from './account';
import { randomDigits } from './codes';
import { checkGuess, wrongGuess } from './guesses';
import { hashPassword } from './passwords';

const SETUP_CODE_LENGTH = 8;

function alreadySetUp(): ApiError {
  return conflict('already_set_up', 'This complex is already set up. Sign in instead.');
}

/** The code that set-up asks for, or null once the complex is set up. */
export function setupCodeOf(services: Services): Promise<string | null> {
  return write(services, async (tx) => {
    if ((await catalogIn(tx)).isSetUp) return null;
    if (services.settings.SETUP_CODE) return services.settings.SETUP_CODE;
    const stored = await tx.db.selectFrom('setup_code').select('code').executeTakeFirst();
    if (stored) return stored.code;
    const code = randomDigits(SETUP_CODE_LENGTH);
    await tx.db.insertInto('setup_code').values({ code }).execute();
    return code;
  });
}

/** Hashed, so that the time taken to compare tells nothing. */
function comparable(code: string): string {
  return hashToken(code.normalize().replace(/\s/g, ''));
}

/** An account made earlier with the owner's address becomes theirs, so that nobody can block set-up. */
async function makeOwner(tx: Write, { name, email }: SetUpFields, password_hash: string): Promise<string> {
  const owner = { name, email, password_hash, role: 'staff' as const };
  const earlier = await findAccount(tx.db, email);
  if (!earlier) return (await createAccount(tx, owner)).id;
  await tx.db
    .updateTable('users')
    .set({ ...owner, search_name: searchKey(name), hidden: false })
    .where('id', '=', earlier.id)
    .execute();
  await tx.db.deleteFrom('deletion_requests').where('user_id', '=', earlier.id).execute();
  await endSessionsOf(tx, earlier.id);
  return earlier.id;
}

export async function setUp(services: Services, fields: SetUpFields, network: string): Promise<SignedIn> {
  const code = await setupCodeOf(services);
  if (code === null) throw alreadySetUp();
  const isRight = async (): Promise<boolean> => comparable(fields.setup_code) === comparable(code);
  if (!(await checkGuess(services, { secret: 'setup_code', email: '', network }, isRight))) {
    throw wrongGuess('setup_code', 'That is not the set-up code. The server prints it when it starts.');
  }
  const passwordHash = await hashPassword(fields.password);
  return write(services, async (tx) => {
    if ((await catalogIn(tx)).isSetUp) throw alreadySetUp();
    await openComplex(tx, fields.complex, { starter: fields.starter });
    await openFirstSeason(tx);
    await tx.db.deleteFrom('setup_code').execute();
    return signIn(tx, await makeOwner(tx, fields, passwordHash), network);
  });
}
