import { HOUR, toInstant } from '@sports-complex/contract';
import { ApiError } from '../core/errors';
import type { Services } from '../core/services';
import { defineThrottle } from '../core/throttle';
import { type Write, write } from '../core/write';
import { notifyStaff } from '../notifications';
import { type Account, type NewAccount, createAccount } from './account';

const SIGN_UPS_PER_HOUR = 30;

class TooManySignUps extends ApiError {
  constructor() {
    const message =
      'Too many accounts were made from this network in the last hour. Try again later, or ask the desk to add you.';
    super(429, 'too_often', message);
  }
}

const limitWarnings = defineThrottle({
  times: 1,
  perSeconds: 3600,
  storedAs: 'sign-up-warnings',
  message: 'Staff have been told already.',
});

/** Makes the account that a caller asks for, unless their network has made too many. */
export async function createOwnAccount(tx: Write, fields: NewAccount, network: string): Promise<Account> {
  if (tx.services.settings.RATE_LIMITS === 'on') {
    const recent = await tx.db
      .selectFrom('known_networks')
      .select('user_id')
      .where('network', '=', network)
      .where('signed_up_at', '>', toInstant(tx.now - HOUR))
      .where('signed_up_at', '<=', tx.instant)
      .execute();
    if (recent.length >= SIGN_UPS_PER_HOUR) throw new TooManySignUps();
  }
  const account = await createAccount(tx, fields);
  await tx.db
    .insertInto('known_networks')
    .values({ user_id: account.id, network, signed_up_at: tx.instant })
    .execute();
  return account;
}

async function warnStaff(services: Services, network: string): Promise<void> {
  if (!(await limitWarnings.allows(services, network))) return;
  const text = `One network tried to make more than ${SIGN_UPS_PER_HOUR} accounts in an hour. Check the newest members, and suspend any that aren't real.`;
  await write(services, (tx) =>
    notifyStaff(tx, { kind: 'account', text, link: { type: 'members' }, urgent: true }),
  );
}

/** A write that may call `createOwnAccount`. Its refusal rolls the write back, so staff are told in another. */
export async function writeSignUp<T>(
  services: Services,
  network: string,
  change: (tx: Write) => Promise<T>,
): Promise<T> {
  try {
    return await write(services, change);
  } catch (error) {
    if (error instanceof TooManySignUps) await warnStaff(services, network);
    throw error;
  }
}
