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
import { type Account, createAccount, endSessionsOf, findAccount, signIn } from './account';
import { dropCode, storeCode, tryCode } from './codes';
import { checkGuess, wrongGuess } from './guesses';
import { allowPasswordReset } from './passwords';

const ASK_THE_DESK = 'Ask the desk for a sign-in code.';
const SAMPLE_PLAYER_FALLBACK_NAME = 'Sample Player';

const limitCodesPerAccount = defineThrottle({
  times: 5,
  perSeconds: 3600,
  storedAs: 'codes-per-account',
  message: `That was too many codes for one hour. Use the last one that was sent. ${ASK_THE_DESK}`,
});
/** Keeps one caller from mailing a long list of strangers, with room for a club on one Wi-Fi address. */
const limitCodesPerAddress = defineThrottle({
  times: 300,
  perSeconds: 3600,
  storedAs: 'codes-per-address',
  message: `Too many codes were requested from this network. ${ASK_THE_DESK}`,
});

/** Answers the same whether or not the address has an account. */
export async function requestCode(services: Services, email: string, ip: string): Promise<CodeDelivery> {
  const { mailer, standIn, log } = services;
  if (standIn) return { sent: false, message: `This is the demo, so the code is ${standIn.code}.` };
  if (!mailer) return { sent: false, message: `This complex doesn't send e-mail. ${ASK_THE_DESK}` };
  await limitCodesPerAccount(services, email);
  await limitCodesPerAddress(services, ip);
  const { name } = await readCatalog(services);
  const { code } = await write(services, (tx) => storeCode(tx, email));
  try {
    await mailer.send({
      senderName: name,
      to: email,
      subject: `${code} is your sign-in code`,
      text: `Your code for ${name} is ${code}.\n\nIt works once, for ${SIGN_IN_CODE_MINUTES} minutes. If you didn't ask for it, ignore this message.\n`,
    });
    return { sent: true, message: `We sent a code to ${email}. It lasts ${SIGN_IN_CODE_MINUTES} minutes.` };
  } catch (err) {
    log.warn({ err }, 'A sign-in code could not be e-mailed');
    return { sent: false, message: `The e-mail could not be sent. ${ASK_THE_DESK}` };
  }
}

async function findOrCreateAccount(tx: Write, email: string, name?: string | null): Promise<Account> {
  const account = await findAccount(tx.db, email);
  if (account) return account;
  if (name) return createAccount(tx, { name, email, email_verified: true });
  const sampleEmail = tx.services.standIn?.samplePlayerEmail;
  if (sampleEmail) return findOrCreateAccount(tx, sampleEmail, SAMPLE_PLAYER_FALLBACK_NAME);
  throw refused('name_required', 'Add your name to finish making your account.', 'name');
}

/** Whoever signed up with the address may not be its owner, so the first code locks them out. */
async function claimAccount(tx: Write, userId: string): Promise<void> {
  await tx.db
    .updateTable('users')
    .set({ email_verified: true, password_hash: null, push_token: null })
    .where('id', '=', userId)
    .execute();
  await endSessionsOf(tx, userId);
}

async function redeemCode(tx: Write, { email, code, name }: CodeFields): Promise<SignedInByCode | null> {
  if (!(await tryCode(tx, email, code))) return null;
  await dropCode(tx, email);
  const { id, email_verified } = await findOrCreateAccount(tx, email, name);
  if (!email_verified) await claimAccount(tx, id);
  const session = await signIn(tx, id);
  await allowPasswordReset(tx, session.token);
  return { ...session, password_cleared: !email_verified };
}

export async function signInByCode(services: Services, fields: CodeFields): Promise<SignedInByCode> {
  const session = await checkGuess(services, { secret: 'code', account: fields.email }, () =>
    write(services, (tx) => redeemCode(tx, fields)),
  );
  if (!session)
    throw wrongGuess('code', 'That code is wrong or no longer works. Check it, or get a new one.');
  return session;
}
