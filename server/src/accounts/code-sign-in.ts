import {
  type CodeDelivery,
  type CodeFields,
  SIGN_IN_CODE_MINUTES,
  type SignedInByCode,
} from '@sports-complex/contract';
import { readCatalog } from '../complex';
import { refused } from '../core/errors';
import type { Services } from '../core/services';
import { defineThrottle } from '../core/throttle';
import { type Write, write } from '../core/write';
import { sendMailNow } from '../notifications';
import { type Account, endSessionsOf, findAccount, signIn } from './account';
import { deskCodeVersion, dropCodes, randomDigits, storeCode, tryCode } from './codes';
import { checkGuess, wrongGuess } from './guesses';
import { unlessKnown } from './networks';
import { allowPasswordReset } from './passwords';
import { createOwnAccount, writeSignUp } from './sign-ups';

const ASK_THE_DESK = 'Ask the desk for a sign-in code.';
const SAMPLE_PLAYER_FALLBACK_NAME = 'Sample Player';

const perAccount = {
  perSeconds: 3600,
  message: `That was too many codes for one hour. Use the last one that was sent. ${ASK_THE_DESK}`,
};
const limitCodesPerAsker = defineThrottle({ ...perAccount, times: 5, storedAs: 'codes-per-asker' });
const limitCodesPerAccount = defineThrottle({ ...perAccount, times: 15, storedAs: 'codes-per-account' });
/** Keeps one caller from mailing a long list of strangers, with room for a club on one Wi-Fi address. */
const limitCodesPerNetwork = defineThrottle({
  times: 300,
  perSeconds: 3600,
  storedAs: 'codes-per-address',
  message: `Too many codes were requested from this network. ${ASK_THE_DESK}`,
});

/** Answers the same whether or not the address has an account. */
export async function requestCode(services: Services, email: string, network: string): Promise<CodeDelivery> {
  const { mailer, standIn } = services;
  if (standIn) return { sent: false, message: `This is the demo, so the code is ${standIn.code}.` };
  if (!mailer) return { sent: false, message: `This complex doesn't send e-mail. ${ASK_THE_DESK}` };
  await limitCodesPerAsker(services, `${email} ${network}`);
  await limitCodesPerNetwork(services, network);
  await unlessKnown(services.db, { email, network }, limitCodesPerAccount(services, email));
  const { name } = await readCatalog(services);
  const code = randomDigits();
  const sent = await sendMailNow(services, {
    to: email,
    subject: `${code} is your sign-in code`,
    text: `Your code for ${name} is ${code}.\n\nIt works once, for ${SIGN_IN_CODE_MINUTES} minutes. If you didn't ask for it, ignore this message.\n`,
  });
  if (!sent) return { sent, message: `The e-mail could not be sent. ${ASK_THE_DESK}` };
  // Stored only now, so that a mail that failed doesn't end the code that came before it.
  await write(services, (tx) => storeCode(tx, email, 'mail', code));
  return { sent, message: `We sent a code to ${email}. It lasts ${SIGN_IN_CODE_MINUTES} minutes.` };
}

async function findOrCreateAccount(
  tx: Write,
  { email, name }: Omit<CodeFields, 'code'>,
  network: string,
): Promise<Account> {
  const account = await findAccount(tx.db, email);
  if (account) return account;
  if (name) return createOwnAccount(tx, { name, email, email_verified: true }, network);
  const sampleEmail = tx.services.standIn?.samplePlayerEmail;
  if (sampleEmail)
    return findOrCreateAccount(tx, { email: sampleEmail, name: SAMPLE_PLAYER_FALLBACK_NAME }, network);
  throw refused('name_required', 'Add your name to finish making your account.', 'name');
}

/** Whoever signed up with the address may not be its owner, so the first code locks them out. */
async function claimAccount(tx: Write, userId: string): Promise<void> {
  await tx.db
    .updateTable('users')
    .set({ email_verified: true, claimed: true, password_hash: null, push_token: null })
    .where('id', '=', userId)
    .execute();
  await endSessionsOf(tx, userId);
  tx.outdate('staff', 'members');
}

async function redeemCode(tx: Write, fields: CodeFields, network: string): Promise<SignedInByCode | null> {
  if (!(await tryCode(tx, fields.email, fields.code, network))) return null;
  await dropCodes(tx, fields.email);
  const { id, email_verified, password_hash } = await findOrCreateAccount(tx, fields, network);
  if (!email_verified) await claimAccount(tx, id);
  const session = await signIn(tx, id, network);
  await allowPasswordReset(tx, session.token);
  return { ...session, password_cleared: !email_verified && password_hash !== null };
}

export async function signInByCode(
  services: Services,
  fields: CodeFields,
  network: string,
): Promise<SignedInByCode> {
  const { email } = fields;
  const version = await deskCodeVersion(services.db, email);
  const session = await checkGuess(services, { secret: 'code', email, version, network }, () =>
    writeSignUp(services, network, (tx) => redeemCode(tx, fields, network)),
  );
  if (!session)
    throw wrongGuess('code', 'That code is wrong or no longer works. Check it, or get a new one.');
  return session;
}
